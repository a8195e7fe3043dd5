import { extensionOf } from '@/domain/documents/evidence';
import { safeFileName } from '@/domain/export/fileName';

/** Windows drops a name's last dots and spaces, and keeps some names for devices. */
const segment = (name: string) =>
  safeFileName(name.normalize())
    .replace(/[. ]+$/, '')
    .replace(/^(?=(con|prn|aux|nul|com\d|lpt\d)(\.|$))/i, '_') || '_';

/** Gives out paths that stay inside the pack and differ even where upper and lower case are the same. */
export function pathGiver() {
  const taken = new Set<string>();
  return (...names: string[]): string => {
    const wanted = names.map(segment).join('/');
    const extension = extensionOf(wanted);
    const stem = wanted.slice(0, wanted.length - extension.length);
    let path = wanted;
    for (let copy = 2; taken.has(path.toLowerCase()); copy++) path = `${stem} (${copy})${extension}`;
    taken.add(path.toLowerCase());
    return path;
  };
}

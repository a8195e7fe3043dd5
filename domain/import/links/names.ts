import { present, unique } from '@/domain/collections';

import { isRefLike, splitLabel } from '../identifiers';
import { saysNothing } from '../vocabulary/values';
import { oneLine } from '../words';

const separators = /[;|,]| \/ /;

/** Quotes a name that would otherwise be read as a list, or as no name at all. */
export const asListEntry = (name: string): string =>
  separators.test(name) || namesIn(name, { isKnown: () => false, standsAlone: () => true })[0] !== name
    ? `"${name}"`
    : name;

const partsOf = (text: string, separator: RegExp | string) =>
  present(text.split(separator).map((part) => oneLine(part.trim())));

const seriesOf = (ref: string) => ref.replace(/\d[^]*/, '');

interface Knowledge {
  /** Whether a record has exactly this name or number. */
  isKnown(name: string): boolean;
  /** Whether unknown words between commas are names of their own. */
  standsAlone(part: string): boolean;
}

/** The names in a cell. Lines and semicolons part them; commas and slashes only where they part names. */
export function namesIn(text: string, { isKnown, standsAlone }: Knowledge): string[] {
  const isName = (part: string) => isRefLike(part) || splitLabel(part) !== undefined || isKnown(part);

  function split(entry: string): string[] {
    // Words in lower case rule out a list of numbers, and are quicker to find.
    const refs = /[a-z]{4}/.test(entry) ? [] : partsOf(entry, /[\s,/&+]+|\b(?:and|und)\b/);
    if (refs.length > 1 && refs.every(isRefLike) && unique(refs.map(seriesOf)).length === 1) return refs;
    if (!separators.test(entry)) return [entry];
    const parts = partsOf(entry, /,| \/ /);
    if (parts.length > 1 && parts.every(isName)) return parts;
    if (isName(entry)) return [entry];
    const listed = partsOf(entry, ',');
    return listed.every((part) => isName(part) || standsAlone(part)) ? listed : [entry];
  }

  return partsOf(text, '\n').flatMap((line) => {
    if (/^".+"$/.test(line)) return line.slice(1, -1);
    if (!splitLabel(line) && isKnown(line)) return line;
    return partsOf(line.replace(/^(?:[•*–-]|\d\d?[.)]) +/, ''), /[;|]/)
      .filter((entry) => !saysNothing(entry))
      .flatMap(split);
  });
}

import type { Wording } from './wording';

/** In the units of the 25 MB limit, and rounded up, so that no file shows as empty. */
export function fileSize(bytes: number, { number }: Wording): string {
  const kilobytes = Math.ceil(bytes / 1024);
  return kilobytes < 1000 ? `${number(kilobytes)} KB` : `${number(Math.ceil(kilobytes / 102.4) / 10)} MB`;
}

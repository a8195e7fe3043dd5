/** A title becomes part of a file's name, and must not turn into a path there. */
export const safeFileName = (name: string): string =>
  name
    .replace(/[\p{Cc}\\/:*?"<>|]+/gu, ' ')
    .replace(/^[.\s]+/, '')
    .trim()
    .slice(-150);

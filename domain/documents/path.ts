import { present } from '@/domain/collections';

/** Takes a path as it is typed or pasted: with either slash, and with stray spaces. */
export const folderNames = (path: string): string[] =>
  present(path.split(/[/\\]/).map((name) => name.trim()));

export const tidyPath = (path: string): string => folderNames(path).join('/');

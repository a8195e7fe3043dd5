import { cached, present, unique } from '@/domain/collections';
import { alphabetical, sortedBy } from '@/domain/lists/sorting';
import type { Records } from '@/domain/records/Records';
import { type Edit, edit } from '@/domain/writing/edit';

import type { Document } from './document';
import { folderNames } from './path';

export interface Folder {
  path: string;
  name: string;
  depth: number;
  /** Of the documents in it and below it. */
  count: number;
}

interface Branch {
  branches: Map<string, Branch>;
  documents: Document[];
  count: number;
}

const newBranch = (): Branch => ({ branches: new Map(), documents: [], count: 0 });

function grow(documents: readonly Document[]): Branch {
  const root = newBranch();
  const namesByPath = new Map<string, string[]>();
  for (const document of documents) {
    let branch = root;
    for (const name of cached(namesByPath, document.folder, folderNames)) {
      branch = cached(branch.branches, name, newBranch);
      branch.count += 1;
    }
    branch.documents.push(document);
  }
  return root;
}

/** The lines of the tree: in each folder its subfolders by the alphabet, then its documents in the order given. */
export function folderTree(
  documents: readonly Document[],
  isOpen: (path: string) => boolean = () => true,
): (Folder | Document)[] {
  const linesOf = (parent: Branch, above: string[]): (Folder | Document)[] => [
    ...sortedBy([...parent.branches], ([name]) => alphabetical(name)).flatMap(([name, branch]) => {
      const names = [...above, name];
      const folder = { path: names.join('/'), name, depth: above.length, count: branch.count };
      return isOpen(folder.path) ? [folder, ...linesOf(branch, names)] : [folder];
    }),
    ...parent.documents,
  ];
  return linesOf(grow(documents), []);
}

export const folderPaths = (records: Records): string[] =>
  sortedBy(present(unique(records.all('documents').map(({ folder }) => folder))), alphabetical);

export const liesIn = (path: string, folder: string): boolean => `${path}/`.startsWith(`${folder}/`);

/** Renames or moves a folder, with everything below it. */
export const moveFolder = (from: string, to: string, records: Records): Edit[] =>
  records
    .all('documents')
    .filter(({ folder }) => liesIn(folder, from))
    .map(({ id, folder }) => edit('documents', id, { folder: to + folder.slice(from.length) }));

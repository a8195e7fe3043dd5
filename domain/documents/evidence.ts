import { toggled } from '@/domain/collections';
import { sortedBy } from '@/domain/lists/sorting';
import type { StoredFile } from '@/domain/records/files';
import type { Records } from '@/domain/records/Records';
import { refOf } from '@/domain/records/titles';
import { type Edit, edit, type WriteContext } from '@/domain/writing/edit';

import type { Document } from './document';

export const evidenceFor = (id: string, records: Records): Document[] =>
  sortedBy(records.where('documents', 'linkedIds', id), refOf);

export const extensionOf = (fileName: string): string => /.(\.[a-z]{3,4})$/i.exec(fileName)?.[1] ?? '';

/** Each file becomes a document of its own, named after it and owned by whoever adds it. */
export const addEvidence =
  (id: string, files: readonly StoredFile[], folder: string) =>
  ({ actor, newId }: WriteContext): Edit[] =>
    files.map((file) =>
      edit('documents', newId(), {
        title: file.name.slice(0, file.name.length - extensionOf(file.name).length),
        folder,
        kind: 'evidence',
        ownerId: actor.id,
        attachments: [file],
        linkedIds: [id],
      }),
    );

export const toggleEvidence =
  (id: string, documentId: string) =>
  ({ records }: WriteContext): Edit[] =>
    records
      .getMany('documents', [documentId])
      .map(({ linkedIds }) => edit('documents', documentId, { linkedIds: toggled(linkedIds, id) }));

import { sourceByKind } from '@/domain/actions/action';
import { present, unique } from '@/domain/collections';
import { type Edit, edit } from '@/domain/writing/edit';

import type { Item, Job } from '../job';
import { Directory } from './Directory';

/**
 * An action's source and a document's subjects can be of several kinds, so a name alone gives no placeholder.
 * Their import notes the name instead, and these edits link the rows that now arrive under it.
 */
export function awaitedEdits(arriving: readonly Item[], { kind, records }: Job): Edit[] {
  const waiting = <K extends 'actions' | 'documents'>(holder: K) =>
    records.all(holder).filter(({ awaitedLinks }) => awaitedLinks);
  const source = sourceByKind[kind];
  const actions = source ? waiting('actions').filter(({ sourceId }) => !records.find(sourceId)) : [];
  const documents = waiting('documents');
  if (actions.length + documents.length === 0) return [];

  const rows = new Directory(
    kind,
    arriving.map(({ id, values }) => ({ ...values, id })),
  );
  const idsFor = (names: string) =>
    names.split('\n').flatMap((name) => {
      const [row, ...namesakes] = rows.find(name);
      return row && namesakes.length === 0 ? row.id : [];
    });

  return present([
    ...actions.map(({ id, awaitedLinks }) => {
      const [sourceId] = idsFor(awaitedLinks);
      return sourceId !== undefined && edit('actions', id, { sourceId, source });
    }),
    ...documents.map(({ id, awaitedLinks, linkedIds }) => {
      const added = idsFor(awaitedLinks).filter((other) => !linkedIds.includes(other));
      return added.length > 0 && edit('documents', id, { linkedIds: unique([...linkedIds, ...added]) });
    }),
  ]);
}

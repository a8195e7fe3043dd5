import { present } from '@/domain/collections';
import { Failure } from '@/domain/failure';
import type { AnyValues } from '@/domain/records/types';
import { type Conflict, conflictOf, planChoice } from '@/domain/sync/choice';
import { edited, synced, withdrawn } from '@/domain/sync/copy';

import type { SyncParts } from './parts';
import { retry } from './push';

/** What the user does about changes that the server did not take. */
export function createDecisions(parts: SyncParts, onQueued: () => void) {
  const { replica, context } = parts;
  const refusedOf = (ids: readonly string[]) =>
    replica.queuedCopies(ids).filter(({ queued }) => queued?.refusal);

  function currentConflict(id: string): Conflict | undefined {
    const copy = replica.queuedCopy(id);
    return copy && conflictOf(copy);
  }

  function chosenCopies(conflict: Conflict, values: AnyValues) {
    const { id, rev } = conflict.row;
    const current = currentConflict(id);
    if (current?.row.rev !== rev || current.mine !== conflict.mine)
      throw new Failure('conflicts.changedAgain');
    const copies = new Map([[id, synced(conflict.row)]]);
    for (const change of planChoice(conflict, values, context())) {
      const changedId = change.after.id;
      copies.set(changedId, edited(copies.get(changedId) ?? replica.copyOf(change.kind, changedId), change));
    }
    return [...copies.values()];
  }

  return {
    conflictOf: currentConflict,
    refusedOf,

    /** The chosen values become a new draft on top of the server's version. */
    resolve: (conflict: Conflict, values: AnyValues) =>
      replica.update(() => ({ copies: chosenCopies(conflict, values) })).then(onQueued),

    retry: (ids: readonly string[]) => retry(parts, ids).then(onQueued),

    discard: (ids: readonly string[]) =>
      replica.update(() => {
        const refused = refusedOf(ids);
        return {
          copies: present(refused.map(withdrawn)),
          removed: refused.filter((copy) => !withdrawn(copy)),
        };
      }),
  };
}

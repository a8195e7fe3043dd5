import type { PushResult, Row } from '@/domain/api/sync';
import { describe } from '@/domain/records/descriptions';
import type { Problem } from '@/domain/records/problem';
import { type Kind, type RecordOf, valueAt } from '@/domain/records/types';
import { sameAt } from '@/domain/records/values';
import { changesOnly } from '@/domain/writing/changedFields';
import type { Change, WriteContext } from '@/domain/writing/edit';

import { differencesOf } from './merge';

/** What is kept beside a record for as long as it differs from the server's. */
export interface Queued {
  /** The server's version that it was made from. Absent for a new record. */
  base?: RecordOf;
  /** Awaits its answer. `data` is set aside only when the record is edited again. */
  sent?: { changeId: string; data?: RecordOf };
  theirs?: Row;
  refusal?: Problem;
}

/** All that a device knows of one record. */
export interface Copy {
  kind: Kind;
  /** What the user sees: the draft while it is queued, and the server's version otherwise. */
  record: RecordOf;
  /** Of the server's version. Null until there is one. */
  rev: string | null;
  queued?: Queued;
}

export type SyncState = 'synced' | 'pending' | 'conflict' | 'refused';

export function syncStateOf(queued: Queued | undefined): SyncState {
  if (!queued) return 'synced';
  if (queued.theirs) return 'conflict';
  return queued.refusal ? 'refused' : 'pending';
}

export const sameContent = (kind: Kind, before: RecordOf, after: RecordOf): boolean =>
  changesOnly({ kind, before, after }, []);

export const synced = ({ collection, data, rev }: Row): Copy => ({ kind: collection, record: data, rev });

/** An edit also gives a refused change another try. */
export function edited(copy: Copy | undefined, { kind, after: record }: Change): Copy {
  if (!copy) return { kind, record, rev: null, queued: {} };
  const { base, sent, theirs }: Queued = copy.queued ?? { base: copy.record };
  return { ...copy, record, queued: { base, theirs, sent: sent && { data: copy.record, ...sent } } };
}

function confronted(copy: Copy, row: Row): Copy {
  const base = copy.queued?.base;
  const differs = differencesOf({ kind: copy.kind, base, mine: copy.record, theirs: row.data }).length > 0;
  return differs ? { ...copy, queued: { base, theirs: row } } : synced(row);
}

/** A pull never replaces a draft. */
export function pulled(copy: Copy | undefined, row: Row): Copy {
  if (!copy) return synced(row);
  if (copy.rev !== row.rev) return copy.queued ? confronted(copy, row) : synced(row);
  // The same version with another stamp is a draft whose place in the queue was damaged.
  const isStray = !copy.queued && copy.record.updatedAt !== row.data.updatedAt;
  return isStray ? { ...copy, queued: { base: row.data } } : copy;
}

function withNumberOf(row: Row, draft: RecordOf, sent: RecordOf): RecordOf {
  const field = describe(row.collection).numbering?.field;
  return field && sameAt(draft, sent, field) ? { ...draft, [field]: valueAt(row.data, field) } : draft;
}

/** What was edited while the change was under way stays queued, whatever the answer. */
export function answered(copy: Copy, result: PushResult): Copy {
  const { base, sent } = copy.queued ?? {};
  if (sent?.changeId !== result.changeId) return copy;
  const outdated = sent.data && !sameContent(copy.kind, sent.data, copy.record) ? sent.data : undefined;

  switch (result.outcome) {
    case 'conflict':
      return confronted(copy, result.row);
    case 'refused':
      return { ...copy, queued: outdated ? { base } : { base, refusal: result.reason } };
    case 'applied': {
      const { row } = result;
      if (!outdated) return synced(row);
      return { ...synced(row), record: withNumberOf(row, copy.record, outdated), queued: { base: row.data } };
    }
  }
}

/** Where the server holds internal values to be used up, as it may after a restore, they are worked out anew. */
export function retried(copy: Copy, context: WriteContext): Copy {
  const { kind, record, queued: { base, refusal } = {} } = copy;
  if (!refusal) return copy;
  const renewed =
    refusal.code === 'staleAssessment' &&
    describe(kind).settle?.({ kind, before: base, after: record }, context);
  return { ...copy, record: renewed ? ({ ...record, ...renewed } as RecordOf) : record, queued: { base } };
}

/** The server's version again. Nothing, if the server never had the record. */
export const withdrawn = ({ kind, rev, queued }: Copy): Copy | undefined =>
  queued?.base && { kind, record: queued.base, rev };

import type { MovePart } from '@/domain/api/move';
import { isHistoryEntry } from '@/domain/backup/history';
import { present } from '@/domain/collections';
import { describe, isKind } from '@/domain/records/descriptions';
import type { Problem, Verdict } from '@/domain/records/problem';
import type { Records } from '@/domain/records/Records';
import { type Entry, entryOf, type Kind, type RecordOf } from '@/domain/records/types';
import { parseRecord } from '@/domain/records/validation';

import { ApiError } from '../ApiError';
import type { Log } from '../storage/Store';
import { isReservedId } from '../sync/identity';
import type { Ledger } from '../sync/Ledger';
import { restamped, type Staged } from './staging';

const invalid = (kind: Kind, id: unknown, problem: Problem) =>
  new ApiError('moveInvalid', { problem: { ...problem, kind, id: typeof id === 'string' ? id : '' } });

function unreadable(what: string): never {
  throw new ApiError('moveInvalid', { detail: `${what} cannot be read.` });
}

function parseEntry(given: Partial<Entry> | null): Entry {
  if (!isKind(given?.kind)) return unreadable('A record');
  const { record, problem } = parseRecord(given.kind, given.record);
  if (problem) throw invalid(given.kind, given.record?.id, problem);
  return entryOf(
    given.kind,
    'recordedBeforeMove' in record ? { ...record, recordedBeforeMove: true } : record,
  );
}

/** Checks each item on its own, and marks the signatures, which the server did not witness. */
export const parsePart = ({ records, history }: MovePart): MovePart => ({
  records: records.map(parseEntry),
  history: history.every(isHistoryEntry) ? history : unreadable('An entry of the history'),
});

/** A rule that fails for the record both as new and as unchanged is about its state, not about a step. */
function brokenRule<K extends Kind>(kind: K, after: RecordOf<K>, records: Records): Verdict {
  const problemsAfter = (before?: RecordOf<K>) =>
    present(describe(kind).rules?.({ kind, before, after }, records) ?? []);
  return (
    problemsAfter().find(({ code }) => problemsAfter(after).some((other) => other.code === code)) ?? false
  );
}

function fitsKind(kind: Kind, id: string, ledger: Ledger): boolean {
  return (
    (ledger.rowOf(id)?.collection ?? kind) === kind &&
    !isReservedId(kind, id) &&
    (describe(kind).lifetime !== 'single' || id === kind)
  );
}

/** Adds a whole workspace, each record with its own history. People who are already there stay as they are. */
export async function carryIn(ledger: Ledger, { records, histories }: Staged, log: Log): Promise<void> {
  const people = new Set(ledger.records.all('users').map(({ id }) => id));
  const arriving = records.filter(({ kind, id }) => kind !== 'users' || !people.has(id));
  const ids = new Set<string>();
  const arrived = await ledger.mapWhileSaving(log, arriving, ({ kind, id, json }) => {
    if (ids.has(id) || !fitsKind(kind, id, ledger)) throw invalid(kind, id, { field: 'id', code: 'invalid' });
    ids.add(id);
    const entry = entryOf(kind, JSON.parse(json) as RecordOf);
    return ledger.add(entry, histories.get(id) ?? [], (stamped) => restamped(json, stamped));
  });

  // A rule may look at any other record, so the rules come last.
  const after = ledger.records;
  for (const { kind, record } of arrived) {
    const problem = !record.deleted && brokenRule(kind, record, after);
    if (problem) throw invalid(kind, record.id, problem);
  }
}

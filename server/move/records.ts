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

function verdictOn({ kind, record }: Entry, ledger: Ledger, after: Records): Verdict {
  const isOnlyOne =
    (ledger.rowOf(record.id)?.collection ?? kind) === kind && after.stored(kind).get(record.id) === record;
  const fitsKind =
    !isReservedId(kind, record.id) && (describe(kind).lifetime !== 'single' || record.id === kind);
  if (!isOnlyOne || !fitsKind) return { field: 'id', code: 'invalid' };
  return !record.deleted && brokenRule(kind, record, after);
}

/** Adds a whole workspace, each record with its own history. People who are already there stay as they are. */
export async function carryIn(ledger: Ledger, { records, histories }: Staged, log: Log): Promise<void> {
  const before = ledger.records;
  const arriving = records.filter(
    ({ entry }) => entry.kind !== 'users' || !before.get('users', entry.record.id),
  );
  const after = before.with(arriving.map(({ entry }) => entry));
  await ledger.mapWhileSaving(log, arriving, ({ entry, json }) => {
    const { kind, record } = entry;
    const problem = verdictOn(entry, ledger, after);
    if (problem) throw invalid(kind, record.id, problem);
    ledger.add(entry, histories.get(record.id) ?? [], (stamped) => restamped(json, stamped));
  });
}

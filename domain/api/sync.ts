import * as yup from 'yup';

import type { Instant } from '@/domain/calendar';
import type { HistoryEntry } from '@/domain/history/entry';
import { isId } from '@/domain/records/fields';
import type { Problem } from '@/domain/records/problem';
import { type Kind, type RecordOf, valueAt } from '@/domain/records/types';

import { id, instant } from './schemas';

export const protocol = 1;

/** A change of more than `bytes` travels alone. Past `mostBytes` the server answers `tooLarge`. */
export const pushLimits = { changes: 1_000, bytes: 1_000_000, mostBytes: 8_000_000 };

/** A page of the log ends with the version that takes it to either. */
export const pageLimits = { rows: 2_000, bytes: 2_000_000 };

/** One version of a record. `data.updatedAt` is its stamp, unique in the organisation and in commit order. */
export interface Row {
  collection: Kind;
  id: string;
  rev: string;
  data: RecordOf;
}

export interface PushedChange {
  /** A known one gets its first answer again, so a second try at a refused change needs a new one. */
  changeId: string;
  collection: Kind;
  id: string;
  /** Null for a new record. */
  baseRev: string | null;
  data: RecordOf;
}

/** A `baseRev` for a record that the server does not have is refused as `unknownRecord`. */
export type PushResult = { changeId: string } & (
  | { outcome: 'applied'; row: Row }
  | { outcome: 'conflict'; row: Row }
  | { outcome: 'refused'; reason: Problem }
);

/** Stands for the row of a change that was stored just as it was sent: all that the server has added to it. */
export type Receipt = { changeId: string; outcome: 'applied'; rev: string } & Pick<
  RecordOf,
  'updatedAt' | 'updatedBy'
>;

export function resultOf({ collection, id, data }: PushedChange, answer: PushResult | Receipt): PushResult {
  if (!('rev' in answer)) return answer;
  const { changeId, outcome, rev, updatedAt, updatedBy } = answer;
  return { changeId, outcome, row: { collection, id, rev, data: { ...data, updatedAt, updatedBy } } };
}

const hasChangeId = (change: unknown) =>
  typeof change === 'object' && change !== null && isId(valueAt(change, 'changeId'));

/** Whatever else is wrong with a change refuses that change alone. */
export const pushRequest = yup.object({
  protocol: yup.number().defined().oneOf([protocol], 'unsupportedProtocol'),
  anchor: id(),
  /** The sender takes a `Receipt` in place of a row that it already has. */
  receipts: yup.boolean(),
  changes: yup
    .array<object, PushedChange>()
    .defined()
    .max(pushLimits.changes, 'tooLarge')
    .test('changeIds', 'every change needs a changeId', (changes) => changes.every(hasChangeId)),
});

export const pullQuery = yup.object({
  since: instant(),
  anchor: id(),
  /** Also gives the versions that later ones have superseded. */
  history: yup.string().oneOf(['true', 'false']),
});

/** With `id`, one record's history. Without it, everyone's. */
export const historyQuery = yup.object({ id: id(), since: instant(), anchor: id() });

export type PushRequest = yup.InferType<typeof pushRequest>;
export type PullQuery = yup.InferType<typeof pullQuery>;
export type HistoryQuery = yup.InferType<typeof historyQuery>;

/** In the order of the changes. The status is 409 if any of them is a conflict. */
export interface PushReply {
  results: (PushResult | Receipt)[];
}

export interface Page {
  /** The `since` of the next call. Null only while nothing has been read. */
  next: Instant | null;
  more: boolean;
}

export interface Anchor {
  rev: string;
  at: Instant;
}

export interface PullReply extends Page {
  rows: Row[];
  /** With `more`, the log's newest version: the page leaves out what was superseded up to there. */
  anchor?: Anchor;
}

export interface HistoryReply extends Page {
  /** Each record's entries come oldest first, beginning with those that moved in with it. */
  entries: HistoryEntry[];
}

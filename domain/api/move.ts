import * as yup from 'yup';

import type { HistoryEntry } from '@/domain/history/entry';
import { kinds } from '@/domain/records/descriptions';
import type { Records } from '@/domain/records/Records';
import type { Entry } from '@/domain/records/types';

import { id } from './schemas';

/** Keep a part near `pushLimits.bytes`. All parts together may hold `bytes`. */
export const moveLimits = { parts: 10_000, bytes: 256_000_000 };

export const movePart = yup.object({
  records: yup.array<object, Entry>().defined(),
  /** Each record's entries oldest first, across the parts. */
  history: yup.array<object, HistoryEntry>().defined(),
});

export const moveFinishRequest = yup.object({
  /** How many were sent, numbered from 0. */
  parts: yup.number().defined().integer().min(1).max(moveLimits.parts),
  /** The officer's own person among the records. Their account becomes that person's, so nobody exists twice. */
  userId: id(),
});

export type MovePart = yup.InferType<typeof movePart>;
export type MoveFinishRequest = yup.InferType<typeof moveFinishRequest>;

export interface MoveStartReply {
  moveId: string;
}

/** The organisation's name and its people are there from the start. */
export const isUnused = (records: Records): boolean =>
  kinds.every(
    (kind) => kind === 'organisation' || kind === 'users' || records.stored(kind).stored.length === 0,
  );

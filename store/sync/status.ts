import { createStore } from 'zustand/vanilla';

import type { Transfer } from '@/lib/backend/serverBlobs';

export interface SyncStatus {
  pending: number;
  /** The ids of the records in each of these states, oldest first. */
  conflict: readonly string[];
  refused: readonly string[];
  /** The first sync has come to its end. */
  complete: boolean;
  /** Rows that the first sync has brought so far. */
  received: number;
  /** Why the last sync failed, if it did. */
  error: unknown;
  /** Sync fails, or edits have waited long enough to notice. Stays set for a moment once that is over. */
  delayed: boolean;
  transfer?: Transfer;
}

const noticeableMs = 1_000;
const lingerMs = 4_000;

const isBehind = ({ pending, error }: SyncStatus) => pending > 0 || error !== undefined;

export function createStatusStore() {
  const status = createStore<SyncStatus>(() => ({
    pending: 0,
    conflict: [],
    refused: [],
    complete: false,
    received: 0,
    error: undefined,
    delayed: false,
  }));

  let timer: ReturnType<typeof setTimeout> | undefined;
  status.subscribe((now, before) => {
    const delayed = isBehind(now);
    if (delayed !== isBehind(before)) {
      clearTimeout(timer);
      timer = setTimeout(() => status.setState({ delayed }), delayed ? noticeableMs : lingerMs);
    }
    if (now.error !== undefined && !now.delayed) status.setState({ delayed: true });
  });
  return status;
}

/** Every change that the server does not have. */
export const unsentIn = ({ pending, conflict, refused }: SyncStatus): number =>
  pending + conflict.length + refused.length;

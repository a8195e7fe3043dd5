import type { Range } from '../storage/Store';

const limits = { rows: 5_000, bytes: 4_000_000 };

export const pageAfter = (since: number): Range => ({ since, ...limits });

/** Whether a page with these texts ended at a limit, so that more may follow. */
export const isFull = (texts: readonly string[]): boolean =>
  texts.length >= limits.rows ||
  texts.reduce((bytes, text) => bytes + Buffer.byteLength(text), 0) >= limits.bytes;

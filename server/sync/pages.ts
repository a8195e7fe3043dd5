import type { Excerpt } from '../storage/model';
import type { Range } from '../storage/Store';

const limits = { rows: 5_000, bytes: 5_000_000 };

export interface Stamped {
  stamp: number;
  rev: string;
  text: string;
}

interface LogPage {
  items: Stamped[];
  more: boolean;
}

const isShown = (excerpt: Excerpt): excerpt is Excerpt & Stamped => excerpt.text !== null;

/** The next stretch of the log that has something to show. */
export async function pageAfter(since: number, read: (range: Range) => Promise<Excerpt[]>): Promise<LogPage> {
  const stretch = await read({ since, ...limits });
  const items = stretch.filter(isShown);
  const more =
    stretch.length >= limits.rows || stretch.reduce((bytes, { size }) => bytes + size, 0) >= limits.bytes;
  const last = stretch.at(-1);
  return last && more && items.length === 0 ? pageAfter(last.stamp, read) : { items, more };
}

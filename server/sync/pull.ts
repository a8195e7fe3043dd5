import type { HistoryQuery, HistoryReply, PullQuery, PullReply } from '@/domain/api/sync';

import type { Caller } from '../access';
import { ApiError } from '../ApiError';
import { Serialised } from '../endpoint';
import type { Excerpt } from '../storage/model';
import type { Log, Range } from '../storage/Store';
import { runAs } from '../transactions';
import { pageAfter } from './pages';

/** A device that has seen a rev which the log lacks is ahead of a server that was restored. */
export async function checkAnchor(log: Log, anchor: string | undefined) {
  if (anchor && !(await log.has(anchor))) throw new ApiError('unknownAnchor');
}

/** The page's texts, and the rest of its reply as JSON. */
const readPage = (
  caller: Caller,
  { since, anchor }: PullQuery,
  read: (log: Log, range: Range) => Promise<Excerpt[]>,
) =>
  runAs(caller, async ({ log }) => {
    const { items, more } = await pageAfter(since ? Date.parse(since) : 0, (range) => read(log, range));
    // After a push the anchor is on the page itself.
    if (!items.some(({ rev }) => rev === anchor)) await checkAnchor(log, anchor);
    const last = items.at(-1);
    const next = JSON.stringify(last ? new Date(last.stamp) : (since ?? null));
    return { texts: items.map(({ text }) => text), position: `"next":${next},"more":${more}` };
  });

export async function pull(caller: Caller, query: PullQuery) {
  const which = query.history === 'true' ? 'all' : 'current';
  const { texts, position } = await readPage(caller, query, (log, range) => log.rows(range, which));
  return new Serialised<PullReply>(`{"rows":[${texts.join()}],${position}}`);
}

export async function readHistory(caller: Caller, query: HistoryQuery) {
  const { texts, position } = await readPage(caller, query, (log, range) => log.history(range, query.id));
  const entries = texts.map((list) => list.slice(1, -1)).filter(Boolean);
  return new Serialised<HistoryReply>(`{"entries":[${entries.join()}],${position}}`);
}

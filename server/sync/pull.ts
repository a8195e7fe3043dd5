import {
  type HistoryQuery,
  type HistoryReply,
  pageLimits,
  type PullQuery,
  type PullReply,
} from '@/domain/api/sync';

import type { Caller } from '../access';
import { ApiError } from '../ApiError';
import { Serialised } from '../endpoint';
import type { Stretch } from '../storage/model';
import type { Log, Range } from '../storage/Store';
import { runAs } from '../transactions';

async function readPage(
  caller: Caller,
  { since, anchor }: PullQuery,
  read: (log: Log, range: Range) => Promise<Stretch>,
) {
  const range = { since: since ? Date.parse(since) : 0, anchor, ...pageLimits };
  const stretch = await runAs(caller, ({ log }) => read(log, range));
  if (!stretch.isAnchored) throw new ApiError('unknownAnchor');
  return { ...stretch, next: stretch.next === null ? (since ?? null) : new Date(stretch.next) };
}

const listing = <Reply>(name: string, items: string, rest: object) =>
  new Serialised<Reply>(`{"${name}":[${items}],${JSON.stringify(rest).slice(1)}`);

export async function pull(caller: Caller, query: PullQuery) {
  const which = query.history === 'true' ? 'all' : 'current';
  const { items, next, more, newest } = await readPage(caller, query, (log, range) => log.rows(range, which));
  if (!more) caller.ledgers.expectPush(caller);
  const anchor = more && newest ? { rev: newest.rev, at: new Date(newest.stamp) } : undefined;
  return listing<PullReply>('rows', items, { next, more, anchor });
}

export async function readHistory(caller: Caller, query: HistoryQuery) {
  const { items, next, more } = await readPage(caller, query, (log, range) => log.history(range, query.id));
  return listing<HistoryReply>('entries', items, { next, more });
}

import type { HistoryQuery, HistoryReply, Page, PullQuery, PullReply } from '@/domain/api/sync';

import type { Caller } from '../access';
import { ApiError } from '../ApiError';
import { Serialised } from '../endpoint';
import type { OrganisationTables } from '../storage/Store';
import { runAs } from '../transactions';
import { isFull, pageAfter } from './pages';

/** A device that has seen a rev which the log lacks is ahead of a server that was restored. */
export async function checkAnchor({ log }: OrganisationTables, anchor: string | undefined) {
  if (anchor && !(await log.has(anchor))) throw new ApiError('unknownAnchor');
}

const rangeOf = (since?: string) => pageAfter(since ? Date.parse(since) : 0);

function pageOf(texts: readonly string[], lastStamp: number | undefined, since?: string): Page {
  const next = lastStamp === undefined ? since : new Date(lastStamp).toISOString();
  return { next: next ?? null, more: isFull(texts) };
}

const withList = (page: Page, name: string, items: readonly string[]) =>
  `{"${name}":[${items.join()}],${JSON.stringify(page).slice(1)}`;

export const pull = (caller: Caller, { since, anchor, history }: PullQuery) =>
  runAs(caller, async (own) => {
    await checkAnchor(own, anchor);
    const versions = await own.log.rows(rangeOf(since), history === 'true' ? 'all' : 'current');
    const rows = versions.map(({ row }) => row);
    return new Serialised<PullReply>(withList(pageOf(rows, versions.at(-1)?.stamp, since), 'rows', rows));
  });

export const readHistory = (caller: Caller, { id, since, anchor }: HistoryQuery) =>
  runAs(caller, async (own) => {
    await checkAnchor(own, anchor);
    const versions = await own.log.history(rangeOf(since), id);
    const lists = versions.map(({ history }) => history);
    const entries = lists.map((list) => list.slice(1, -1)).filter(Boolean);
    return new Serialised<HistoryReply>(
      withList(pageOf(lists, versions.at(-1)?.stamp, since), 'entries', entries),
    );
  });

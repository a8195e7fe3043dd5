import type { HistoryQuery, HistoryReply, PullQuery, PullReply } from '@/domain/api/sync';

import type { Caller } from '../access';
import { ApiError } from '../ApiError';
import { Serialised } from '../endpoint';
import type { OrganisationTables } from '../storage/Store';
import { runAs } from '../transactions';
import { type LogPage, pageAfter } from './pages';

/** A device that has seen a rev which the log lacks is ahead of a server that was restored. */
export async function checkAnchor({ log }: OrganisationTables, anchor: string | undefined) {
  if (anchor && !(await log.has(anchor))) throw new ApiError('unknownAnchor');
}

const stampOf = (since?: string) => (since ? Date.parse(since) : 0);

function positionAfter({ items, more }: LogPage, since?: string): string {
  const last = items.at(-1);
  return `"next":${JSON.stringify(last ? new Date(last.stamp) : (since ?? null))},"more":${more}`;
}

export const pull = (caller: Caller, { since, anchor, history }: PullQuery) =>
  runAs(caller, async (own) => {
    await checkAnchor(own, anchor);
    const page = await pageAfter(stampOf(since), (range) =>
      own.log.rows(range, history === 'true' ? 'all' : 'current'),
    );
    const rows = page.items.map(({ text }) => text);
    return new Serialised<PullReply>(`{"rows":[${rows.join()}],${positionAfter(page, since)}}`);
  });

export const readHistory = (caller: Caller, { id, since, anchor }: HistoryQuery) =>
  runAs(caller, async (own) => {
    await checkAnchor(own, anchor);
    const page = await pageAfter(stampOf(since), (range) => own.log.history(range, id));
    const entries = page.items.map(({ text: list }) => list.slice(1, -1)).filter(Boolean);
    return new Serialised<HistoryReply>(`{"entries":[${entries.join()}],${positionAfter(page, since)}}`);
  });

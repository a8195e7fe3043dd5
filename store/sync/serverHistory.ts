import pLimit from 'p-limit';

import type { HistoryQuery, HistoryReply } from '@/domain/api/sync';
import { present } from '@/domain/collections';
import { type HistoryEntry, historyEntry } from '@/domain/history/entry';
import type { Role } from '@/domain/permissions/actor';
import { isOutOfReach } from '@/lib/backend/Backend';
import type { Database } from '@/lib/storage/Database';
import type { History } from '@/lib/storage/HistoryLog';

import type { SyncParts } from './parts';

const prefix = 'serverHistory/';

/** The server's history, fetched when it is needed and then kept, with this device's unsent edits on top. */
export function createServerHistory({ replica, backend }: SyncParts, database: Database, role: Role) {
  const { ledger } = replica;
  const oneAtATime = pLimit(1);

  // What is kept can be fetched again, so neither damage nor a full device is worth an error.
  const kept = <Value>(name: string) =>
    database
      .getItem(prefix + name)
      .then((text) => JSON.parse(text ?? '') as Value)
      .catch(() => undefined);
  const keep = (name: string, value: object) =>
    database.setItem(prefix + name, JSON.stringify(value)).catch(() => undefined);

  function unsent(id: string): HistoryEntry | undefined {
    const copy = replica.queuedCopy(id);
    return copy && historyEntry({ kind: copy.kind, before: copy.queued?.base, after: copy.record }, role);
  }

  async function* pages(query: HistoryQuery): AsyncGenerator<HistoryReply> {
    let page: HistoryReply | undefined;
    do {
      const since = page?.next ?? query.since;
      const anchor = ledger.position.cursor.anchor?.rev;
      page = await backend.call('GET /sync/history', { ...query, since, anchor });
      yield page;
    } while (page.more);
  }

  async function recorded(id: string): Promise<HistoryEntry[]> {
    const rev = ledger.revOf(id);
    if (!rev) return [];
    const known = await kept<{ rev: string; entries: HistoryEntry[] }>(`of/${id}`);
    if (known?.rev === rev) return known.entries;
    try {
      const entries: HistoryEntry[] = [];
      for await (const page of pages({ id })) entries.push(...page.entries);
      await keep(`of/${id}`, { rev, entries });
      return entries;
    } catch (error) {
      if (known && isOutOfReach(error)) return known.entries;
      throw error;
    }
  }

  async function everything(onGap?: () => void): Promise<HistoryEntry[]> {
    const read: HistoryReply[] = [];
    for (let page; (page = await kept<HistoryReply>(`all/${read.length}`));) read.push(page);
    const since = read.at(-1)?.next ?? undefined;
    // Only the anchor tells of a restore, so nothing newer than it is kept.
    const anchorAt = ledger.position.cursor.anchor?.at ?? '';
    try {
      for await (const page of since === anchorAt ? [] : pages({ since })) {
        if (page.next && page.next !== since && page.next <= anchorAt) await keep(`all/${read.length}`, page);
        read.push(page);
      }
    } catch (error) {
      if (!onGap || !isOutOfReach(error)) throw error;
      onGap();
    }
    return read.flatMap((page) => page.entries);
  }

  const history: History = {
    of: async (id) => present([...(await recorded(id)), unsent(id)]),
    async *all(onGap) {
      const entries = await oneAtATime(() => everything(onGap));
      yield entries.concat(present([...ledger.queue.keys()].map(unsent)));
    },
  };

  const forget = () =>
    oneAtATime(async () =>
      database.removeMany((await database.getAllKeys()).filter((key) => key.startsWith(prefix))),
    );

  return { history, forget };
}

import type { PullReply, Row } from '@/domain/api/sync';
import { withBlanks } from '@/domain/records/blanks';
import { isKind } from '@/domain/records/descriptions';
import { pulled } from '@/domain/sync/copy';
import { anchorAfter, type Cursor } from '@/domain/sync/cursor';
import { rewind } from '@/domain/sync/rewind';
import type { Backend } from '@/lib/backend/Backend';

import type { SyncParts } from './parts';

export const readable = (row: Row): Row => ({ ...row, data: withBlanks(row.collection, row.data) });

/** The log from a cursor on. The next page is under way while the caller works on this one. */
async function* pagesFrom(backend: Backend, from: Cursor, history?: 'true') {
  const ask = ({ since, anchor }: Cursor) =>
    backend.call('GET /sync/pull', { since, anchor: anchor?.rev, history });
  let cursor = from;
  let asked: Promise<PullReply> | undefined = ask(cursor);
  while (asked) {
    const { rows, next, more, anchor }: PullReply = await asked;
    cursor = { since: next ?? cursor.since, anchor: anchor ?? anchorAfter(cursor.anchor, rows) };
    asked = more ? ask(cursor) : undefined;
    // Its failure is met at the top of the loop, unless the caller has given up by then.
    asked?.catch(() => undefined);
    yield { rows: rows.filter((row) => isKind(row.collection)).map(readable), cursor, more };
  }
}

export async function pull({ replica, backend, status }: SyncParts): Promise<void> {
  const start = replica.ledger.position.cursor;
  for await (const { rows, cursor, more } of pagesFrom(backend, start)) {
    if (rows.length === 0 && start.complete && cursor.since === start.since) continue;
    await replica.update(() => ({
      copies: rows.map((row) => pulled(replica.copyOf(row.collection, row.id), row)),
      cursor: { ...cursor, complete: start.complete || !more },
    }));
    if (!start.complete) status.setState(({ received }) => ({ received: received + rows.length }));
  }
}

/** For a server that was restored from a backup: reads its whole log, and queues what it has lost. */
export async function reconcile({ replica, backend }: SyncParts): Promise<void> {
  const pages: Row[][] = [];
  for await (const { rows } of pagesFrom(backend, {}, 'true')) pages.push(rows);
  await replica.update(() => rewind(replica.allCopies(), replica.ledger.position.cursor, pages.flat()));
}

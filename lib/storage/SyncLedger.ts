import { withBlanks } from '@/domain/records/blanks';
import { kinds } from '@/domain/records/descriptions';
import type { Kind } from '@/domain/records/types';
import { type Steps, within } from '@/domain/steps';
import type { Copy, Queued } from '@/domain/sync/copy';
import type { Cursor } from '@/domain/sync/cursor';

import type { Database, Staged } from './Database';
import { Shards } from './Shards';
import type { WorkspaceStorage } from './WorkspaceStorage';

interface Rev {
  id: string;
  rev: string | null;
}

interface QueueItem {
  id: string;
  kind: Kind;
  order: number;
  queued: Queued;
}

interface Position {
  cursor: Cursor;
  /** The record kinds and the damaged shards. When they change, everything is pulled again. */
  readWith: string;
}

const positionKey = 'sync/position';
const mostFormerRevs = 200;

function revive({ queued, ...item }: QueueItem): QueueItem {
  const { base, theirs } = queued;
  return {
    ...item,
    queued: {
      ...queued,
      base: base && withBlanks(item.kind, base),
      theirs: theirs && { ...theirs, data: withBlanks(item.kind, theirs.data) },
    },
  };
}

/** One that is absent or damaged costs no more than pulling everything. */
const readPosition = (database: Database): Promise<Position> =>
  database
    .getItem(positionKey)
    .then((text) => JSON.parse(text ?? '') as Position)
    .catch(() => ({ cursor: {}, readWith: '' }));

/** What sync keeps beside the records: each one's rev, the queue and the cursor. */
export class SyncLedger {
  /** Oldest first. */
  readonly queue: Map<string, QueueItem>;
  private nextOrder: number;

  private constructor(
    private readonly revShards: Shards<Rev>,
    private readonly queueShards: Shards<QueueItem>,
    public position: Position,
  ) {
    const items = queueShards.items().sort((one, other) => one.order - other.order);
    this.queue = new Map(items.map((item) => [item.id, item]));
    this.nextOrder = (items.at(-1)?.order ?? 0) + 1;
  }

  static async open(storage: WorkspaceStorage): Promise<SyncLedger> {
    const { database } = storage;
    const keys = await database.getAllKeys();
    const [revs, queue, stored] = await Promise.all([
      Shards.open<Rev>(database, keys, 'sync/revs'),
      Shards.open<QueueItem>(database, keys, 'sync/queue', revive),
      readPosition(database),
    ]);
    for (const key of queue.damaged) storage.damagedQueue.add(key);
    const readWith = [...kinds, ...storage.damaged.map(({ key }) => key), ...revs.damaged].join();
    const cursor = stored.readWith === readWith ? stored.cursor : { ...stored.cursor, since: undefined };
    return new SyncLedger(revs, queue, { ...stored, cursor, readWith });
  }

  revOf(id: string): string | null {
    return this.revShards.get(id)?.rev ?? null;
  }

  /** For the same transaction as the copies' records. `removed` are ids that leave the device altogether. */
  *stage(copies: readonly Copy[], removed: readonly string[], cursor?: Cursor): Steps<Staged[]> {
    const revs: Rev[] = [];
    const items: QueueItem[] = [];
    const settled = [...removed];
    const formerRevs = [...(this.position.cursor.formerRevs ?? [])];

    for (const { kind, record, rev, queued } of copies) {
      const { id } = record;
      const [formerRev, item] = [this.revOf(id), this.queue.get(id)];
      if (rev !== formerRev) revs.push({ id, rev });
      if (rev !== formerRev && formerRev) formerRevs.push(formerRev);
      if (queued === item?.queued) continue;
      if (queued) items.push({ id, kind, order: item?.order ?? this.nextOrder++, queued });
      else settled.push(id);
    }

    const position = {
      ...this.position,
      cursor: { ...this.position.cursor, formerRevs: formerRevs.slice(-mostFormerRevs), ...cursor },
    };
    const own: Staged = {
      entries: { [positionKey]: JSON.stringify(position) },
      stored: () => {
        this.position = position;
        for (const id of settled) this.queue.delete(id);
        for (const item of items) this.queue.set(item.id, item);
      },
    };
    return [
      yield* within([0, 0.5], this.revShards.stage(revs)),
      yield* within([0.5, 1], this.queueShards.stage(items, settled)),
      own,
    ];
  }
}

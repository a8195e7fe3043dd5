import type { StoreApi } from 'zustand/vanilla';

import { present } from '@/domain/collections';
import { kinds } from '@/domain/records/descriptions';
import type { Isms } from '@/domain/records/Records';
import { entryOf, type Kind, type RecordOf } from '@/domain/records/types';
import { type Copy, edited, syncStateOf } from '@/domain/sync/copy';
import type { Cursor } from '@/domain/sync/cursor';
import type { Change } from '@/domain/writing/edit';
import type { OnProgress } from '@/lib/pause';
import type { SyncLedger } from '@/lib/storage/SyncLedger';
import type { WorkspaceStorage } from '@/lib/storage/WorkspaceStorage';

import type { InTurn } from '../writer';
import type { SyncStatus } from './status';

interface Update {
  copies: Copy[];
  removed?: Copy[];
  cursor?: Cursor;
}

interface ReplicaParts {
  storage: WorkspaceStorage;
  ledger: SyncLedger;
  isms: StoreApi<Isms>;
  status: StoreApi<SyncStatus>;
  inTurn: InTurn;
}

const entryFor = ({ kind, record }: Copy) => entryOf(kind, record);

/** The device's copies of the organisation's records. A record, its rev and its place in the queue change as one. */
export function createReplica({ storage, ledger, isms, status, inTurn }: ReplicaParts) {
  const table = (kind: Kind) => isms.getState().records.stored(kind);
  const copyFor = (kind: Kind, record: RecordOf): Copy => ({
    kind,
    record,
    rev: ledger.revOf(record.id),
    queued: ledger.queue.get(record.id)?.queued,
  });

  function copyOf(kind: Kind, id: string): Copy | undefined {
    const record = table(kind).get(id);
    return record && copyFor(kind, record);
  }

  function queuedCopy(id: string): Copy | undefined {
    const item = ledger.queue.get(id);
    return item && copyOf(item.kind, id);
  }

  function publish() {
    const ids = { conflict: [] as string[], refused: [] as string[] };
    for (const { id, queued } of ledger.queue.values()) {
      const state = syncStateOf(queued);
      if (state === 'conflict' || state === 'refused') ids[state].push(id);
    }
    const pending = ledger.queue.size - ids.conflict.length - ids.refused.length;
    status.setState({ ...ids, pending, complete: ledger.position.cursor.complete === true });
  }

  async function store({ copies, removed = [], cursor }: Update, onProgress?: OnProgress) {
    const entries = copies.filter(({ kind, record }) => record !== table(kind).get(record.id)).map(entryFor);
    const removedIds = removed.map(({ record }) => record.id);
    const alongside = ledger.stage(copies, removedIds, cursor);
    await storage.save(entries, [], { alongside, removed: removed.map(entryFor), onProgress });
    return entries;
  }

  // A draft whose shard was damaged is gone, and must not be counted as pending for ever.
  for (const id of ledger.queue.keys()) if (!queuedCopy(id)) ledger.queue.delete(id);
  publish();

  return {
    ledger,
    copyOf,
    queuedCopy,
    queuedCopies: (ids: readonly string[]) => present(ids.map(queuedCopy)),
    allCopies: () => kinds.flatMap((kind) => table(kind).stored.map((record) => copyFor(kind, record))),
    stateOf: (id: string) => syncStateOf(ledger.queue.get(id)?.queued),

    /** Stores and queues the changes of a write, within that write's turn. */
    async enqueue(changes: readonly Change[], onProgress: OnProgress) {
      const copies = changes.map((change) => edited(copyOf(change.kind, change.after.id), change));
      await store({ copies }, onProgress);
      publish();
    },

    /** `plan` runs when it is its turn, so it sees every edit that was made while a reply was under way. */
    update: (plan: () => Update): Promise<Copy[]> =>
      inTurn(async () => {
        const update = plan();
        if (update.copies.length === 0 && !update.removed && !update.cursor) return [];
        const entries = await store(update);
        if (update.removed) isms.setState({ records: storage.readRecords() });
        else if (entries.length > 0) isms.setState(({ records }) => ({ records: records.with(entries) }));
        publish();
        return update.copies;
      }),
  };
}

export type Replica = ReturnType<typeof createReplica>;

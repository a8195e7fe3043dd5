import { groupBy } from '@/domain/collections';
import { causeOf, Failure } from '@/domain/failure';
import type { HistoryEntry } from '@/domain/history/entry';
import { withBlanks } from '@/domain/records/blanks';
import { kinds } from '@/domain/records/descriptions';
import { Records } from '@/domain/records/Records';
import { type Entry, entryOf, type Kind, type RecordOf } from '@/domain/records/types';
import { type Steps, within } from '@/domain/steps';
import { inSlices, type OnProgress } from '@/lib/pause';

import type { Database, Staged } from './Database';
import { HistoryLog } from './HistoryLog';
import { Shards } from './Shards';

export const storageVersion = 1;

interface SaveOptions {
  /** Further parts of the same transaction. */
  alongside?: Steps<Staged[]>;
  removed?: readonly Entry[];
  onProgress?: OnProgress;
}

/** The database of one workspace: its records in shards by kind, and their history beside them. */
export class WorkspaceStorage {
  /** Keys of the sync queue, which the ledger reports when it opens. */
  readonly damagedQueue = new Set<string>();

  private constructor(
    readonly database: Database,
    readonly history: HistoryLog,
    private readonly shards: ReadonlyMap<Kind, Shards<RecordOf>>,
  ) {}

  static async open(database: Database): Promise<WorkspaceStorage> {
    const [version, keys] = await Promise.all([database.getItem('version'), database.getAllKeys()]);
    if (Number(version) > storageVersion) throw new Failure('errors.storageNewer');
    if (version === null) await database.setItem('version', String(storageVersion));

    // A field that a stored record lacks is blank, so adding a field needs no migration.
    const openKind = async (kind: Kind) =>
      [
        kind,
        await Shards.open<RecordOf>(database, keys, `records/${kind}`, (stored) => withBlanks(kind, stored)),
      ] as const;
    return new WorkspaceStorage(
      database,
      new HistoryLog(database, keys),
      new Map(await Promise.all(kinds.map(openKind))),
    );
  }

  readRecords(): Records {
    return new Records().with(
      [...this.shards].flatMap(([kind, shards]) => shards.items().map((record) => entryOf(kind, record))),
    );
  }

  /** Damage to a page of the history shows only once it has been read. */
  get damaged(): { part: Kind | 'history' | 'queue'; key: string }[] {
    return [
      ...[...this.shards].flatMap(([part, shards]) => shards.damaged.map((key) => ({ part, key }))),
      ...[...this.history.damaged].map((key) => ({ part: 'history' as const, key })),
      ...[...this.damagedQueue].map((key) => ({ part: 'queue' as const, key })),
    ];
  }

  /** Stores all of it in one transaction, or none. Calls must not overlap. */
  async save(
    entries: readonly Entry[],
    history: readonly HistoryEntry[],
    options: SaveOptions = {},
  ): Promise<void> {
    try {
      const parts = await inSlices(
        this.stage(entries, await this.history.stage(history), options),
        options.onProgress,
      );
      await this.database.setMany(Object.fromEntries(parts.flatMap((part) => Object.entries(part.entries))));
      for (const part of parts) part.stored?.();
    } catch (error) {
      if (error instanceof Failure) throw error;
      throw new Failure('errors.storageWrite', { cause: causeOf(error) }, { cause: error });
    }
  }

  private *stage(
    entries: readonly Entry[],
    history: Steps<Staged>,
    { alongside, removed = [] }: SaveOptions,
  ): Steps<Staged[]> {
    const parts = [
      yield* within([0, 0.15], history),
      ...(alongside ? yield* within([0.15, 0.2], alongside) : []),
    ];
    const byKind = groupBy(entries, (entry) => entry.kind);
    let done = 0.2;
    for (const [kind, shards] of this.shards) {
      const records = byKind.get(kind)?.map(({ record }) => record) ?? [];
      const removedIds = removed.filter((entry) => entry.kind === kind).map(({ record }) => record.id);
      // The last fifth is left for the disk.
      const share = (0.6 * records.length) / (entries.length || 1);
      parts.push(yield* within([done, done + share], shards.stage(records, removedIds)));
      done += share;
    }
    return parts;
  }
}

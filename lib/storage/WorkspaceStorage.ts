import { groupBy } from '@/domain/collections';
import { causeOf, Failure } from '@/domain/failure';
import type { HistoryEntry } from '@/domain/history/entry';
import { withBlanks } from '@/domain/records/blanks';
import { kinds } from '@/domain/records/descriptions';
import { Records } from '@/domain/records/Records';
import { type Entry, entryOf, type Kind, type RecordOf } from '@/domain/records/types';

import type { Database, Staged } from './Database';
import { HistoryLog } from './HistoryLog';
import { Shards } from './Shards';

export const storageVersion = 1;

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
    alongside: readonly Staged[] = [],
    removed: readonly Entry[] = [],
  ): Promise<void> {
    try {
      const parts = [await this.history.stage(history), ...alongside];
      const byKind = groupBy(entries, (entry) => entry.kind);
      for (const [kind, shards] of this.shards) {
        const removedIds = removed.filter((entry) => entry.kind === kind).map(({ record }) => record.id);
        parts.push(shards.stage(byKind.get(kind)?.map(({ record }) => record) ?? [], removedIds));
      }
      await this.database.setMany(Object.fromEntries(parts.flatMap((part) => Object.entries(part.entries))));
      for (const part of parts) part.stored?.();
    } catch (error) {
      throw new Failure('errors.storageWrite', { cause: causeOf(error) }, { cause: error });
    }
  }
}

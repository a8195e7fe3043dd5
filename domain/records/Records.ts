import type { Day } from '@/domain/calendar';
import { groupBy } from '@/domain/collections';

import { Table } from './Table';
import { type Entry, entryOf, type FieldName, type Kind, type RecordOf } from './types';

const emptyTable = new Table<RecordOf>();
const isDeleted = (record: RecordOf) => record.deleted;

/** The tables that some work has read. To miss an id is to have read them all. */
export type Consulted = Map<Kind | 'all', object>;

/** Every record of a workspace at one moment. Reading passes over deleted records unless it says `stored`. */
export class Records {
  constructor(
    private readonly tables: ReadonlyMap<Kind, Table<RecordOf>> = new Map(),
    /** Shared by the snapshots that grew out of one another. */
    readonly lineage: object = {},
    private readonly notes: readonly Consulted[] = [],
  ) {}

  /** The same array until a record of the kind changes. */
  all<K extends Kind>(kind: K): readonly RecordOf<K>[] {
    return this.stored(kind).live;
  }

  get<K extends Kind>(kind: K, id: string | null | undefined): RecordOf<K> | undefined {
    const record = id ? this.stored(kind).get(id) : undefined;
    return record?.deleted ? undefined : record;
  }

  getMany<K extends Kind>(kind: K, ids: readonly (string | null)[]): RecordOf<K>[] {
    return ids.map((id) => this.get(kind, id)).filter((record) => record !== undefined);
  }

  /** For links that may lead to several kinds. */
  find(id: string | null | undefined): Entry | undefined {
    const entry = this.findStored(id);
    return entry?.record.deleted ? undefined : entry;
  }

  findStored(id: string | null | undefined): Entry | undefined {
    if (!id) return undefined;
    for (const [kind, table] of this.tables) {
      const record = table.get(id);
      if (!record) continue;
      this.consult(kind);
      return entryOf(kind, record);
    }
    this.consult('all');
    return undefined;
  }

  /** The records whose field is the value or lists it, from an index: the other direction of a link. */
  where<K extends Kind>(kind: K, field: FieldName<K>, value: string): readonly RecordOf<K>[] {
    const found = this.stored(kind).where(field, value);
    return found.some(isDeleted) ? found.filter((record) => !record.deleted) : found;
  }

  stored<K extends Kind>(kind: K): Table<RecordOf<K>> {
    return this.consult(kind) as Table<RecordOf<K>>;
  }

  with(entries: Iterable<Entry>): Records {
    this.consult('all');
    const tables = new Map(this.tables);
    for (const [kind, group] of groupBy(entries, (entry) => entry.kind)) {
      tables.set(kind, this.stored(kind).with(group.map((entry) => entry.record)));
    }
    return new Records(tables, this.lineage);
  }

  /** The same records, which note each table that is read from them. */
  noting(consulted: Consulted): Records {
    return new Records(this.tables, this.lineage, [...this.notes, consulted]);
  }

  stillHas(consulted: Consulted): boolean {
    return [...consulted].every(([kind, table]) => this.consult(kind) === table);
  }

  private consult(kind: Kind | 'all'): object {
    const found = kind === 'all' ? this.tables : (this.tables.get(kind) ?? emptyTable);
    for (const note of this.notes) note.set(kind, found);
    return found;
  }
}

/** The records and the day on which they are read: all that any computed value depends on. */
export interface Isms {
  readonly records: Records;
  readonly today: Day;
}

import { addToGroup, cached } from '@/domain/collections';

import { type Stamp, valueAt } from './types';
import { idsIn } from './values';

const none: readonly never[] = [];
const maxRecentRows = 200;

/** Rows by id, with an index for each field that has been asked about. */
class Layer<Row extends Stamp> {
  private readonly indexes = new Map<string, Map<string, Row[]>>();

  private listed?: readonly Row[];

  constructor(readonly rows: ReadonlyMap<string, Row> = new Map()) {}

  get list(): readonly Row[] {
    return (this.listed ??= [...this.rows.values()]);
  }

  where(field: string, value: string): readonly Row[] {
    return cached(this.indexes, field, this.buildIndex).get(value) ?? none;
  }

  with(rows: Iterable<Row>): Layer<Row> {
    const merged = new Map(this.rows);
    for (const row of rows) merged.set(row.id, row);
    return new Layer(merged);
  }

  private readonly buildIndex = (field: string) => {
    const index = new Map<string, Row[]>();
    for (const row of this.rows.values())
      for (const value of idsIn(valueAt(row, field))) addToGroup(index, value, row);
    return index;
  };
}

/**
 * The immutable rows of one kind, deleted ones included. Recent writes lie in a small layer above the rest,
 * so a save neither copies the table nor rebuilds its indexes.
 */
export class Table<Row extends Stamp> {
  private storedRows?: readonly Row[];
  private liveRows?: readonly Row[];

  constructor(
    private readonly settled = new Layer<Row>(),
    private readonly recent = new Layer<Row>(),
  ) {}

  get(id: string): Row | undefined {
    return this.recent.rows.get(id) ?? this.settled.rows.get(id);
  }

  /** In the order in which they were first added. */
  get stored(): readonly Row[] {
    if (this.storedRows) return this.storedRows;
    const rows = [...this.settled.list];
    for (const row of this.recent.list) {
      const earlier = this.settled.rows.get(row.id);
      rows[earlier ? rows.indexOf(earlier) : rows.length] = row;
    }
    return (this.storedRows = rows);
  }

  get live(): readonly Row[] {
    return (this.liveRows ??= this.stored.filter((row) => !row.deleted));
  }

  /** The rows whose field is the value or lists it. */
  where(field: string, value: string): readonly Row[] {
    const settled = this.settled.where(field, value);
    if (this.recent.rows.size === 0) return settled;
    const recent = this.recent.where(field, value);
    return settled.length === 0
      ? recent
      : settled.filter((row) => !this.recent.rows.has(row.id)).concat(recent);
  }

  with(rows: Iterable<Row>): Table<Row> {
    const recent = this.recent.with(rows);
    if (this.settled.rows.size === 0) return new Table(recent);
    return recent.rows.size > maxRecentRows
      ? new Table(this.settled.with(recent.rows.values()))
      : new Table(this.settled, recent);
  }
}

import { addToGroup, cached } from '@/domain/collections';
import { Table } from '@/domain/records/Table';
import { type RecordOf, valueAt } from '@/domain/records/types';
import { idsIn } from '@/domain/records/values';

type Index = Map<string, RecordOf[]>;

const valuesOf = (row: RecordOf | undefined, field: string) => idsIn(row && valueAt(row, field));

function enter(index: Index, field: string, row: RecordOf) {
  for (const value of valuesOf(row, field)) addToGroup(index, value, row);
}

/**
 * A table that is changed in place. A push checks a thousand changes, each upon the last, which is too
 * many to copy rows and indexes for each as the app's immutable table does.
 */
export class WorkingTable extends Table<RecordOf> {
  isChanged = false;
  private all?: readonly RecordOf[];

  constructor(
    private readonly rows = new Map<string, RecordOf>(),
    private readonly indexes = new Map<string, Index>(),
  ) {
    super();
  }

  override get(id: string) {
    return this.rows.get(id);
  }

  override get stored() {
    return (this.all ??= [...this.rows.values()]);
  }

  override where(field: string, value: string): readonly RecordOf[] {
    return cached(this.indexes, field, () => this.indexOn(field)).get(value) ?? [];
  }

  override with(rows: Iterable<RecordOf>) {
    return new Table<RecordOf>().with([...this.stored, ...rows]);
  }

  /** Sets or removes a row. */
  put(id: string, row: RecordOf | undefined): void {
    const old = this.rows.get(id);
    for (const [field, index] of this.indexes) {
      for (const value of valuesOf(old, field))
        index.set(value, index.get(value)?.filter((each) => each !== old) ?? []);
      if (row) enter(index, field, row);
    }
    if (row) this.rows.set(id, row);
    else this.rows.delete(id);
    this.all = undefined;
    this.isChanged = true;
  }

  /** The same rows as another object, from which nothing has been derived yet. */
  renewed(): WorkingTable {
    return new WorkingTable(this.rows, this.indexes);
  }

  private indexOn(field: string): Index {
    const index: Index = new Map();
    for (const row of this.rows.values()) enter(index, field, row);
    return index;
  }
}

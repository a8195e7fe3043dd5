import { present } from '@/domain/collections';
import { Failure } from '@/domain/failure';
import type { Records } from '@/domain/records/Records';
import type { Kind } from '@/domain/records/types';
import type { Wording } from '@/domain/wording/wording';

import { type Source, type Table, textAt } from '../table';
import { takesSeveralColumns, targetsOf } from '../targets';
import { excerpt, wordKey } from '../words';
import { proposeColumns } from './columns';
import { namesOfKind } from './headerNames';
import { headersAt, matchColumn, proposeHeaderRow } from './headerRow';

/** Where the records stand in a source, and what each column holds. */
export interface Layout {
  table: Table;
  /** An index into the table's rows, or `noHeader`. */
  headerRow: number;
  /** The name of each column's target, or null for a column that is ignored. */
  columns: readonly (string | null)[];
}

export function layoutOf(
  kind: Kind,
  table: Table,
  records: Records,
  headerRow = proposeHeaderRow(kind, table),
): Layout {
  return { table, headerRow, columns: proposeColumns(kind, table, headerRow, records) };
}

/** The sheet with the most of the register's columns and rows. A fitting name counts as twice the columns. */
export function proposeLayout(kind: Kind, source: Source, records: Records): Layout {
  const names = namesOfKind(kind).map(wordKey);
  const scoreOf = ({ table, columns }: Layout) =>
    present(columns).length ** 2 *
    Math.log(table.rows.length + 1) *
    (names.some((name) => wordKey(table.name).includes(name)) ? 4 : 1);
  const [best] = source.tables
    .filter((table) => table.rows.length > 0)
    .map((table) => layoutOf(kind, table, records, source.fixed ? 0 : undefined))
    .sort((one, other) => scoreOf(other) - scoreOf(one));
  if (!best) throw new Failure('importing.errors.empty');
  return best;
}

/** A target that takes only one column leaves the column that it had. */
export function withColumn(kind: Kind, layout: Layout, index: number, name: string | null): Layout {
  const isShared = targetsOf(kind).some(
    (target) => target.name === name && takesSeveralColumns(kind, target),
  );
  const others = layout.columns.map((other) => (other === name && !isShared ? null : other));
  return { ...layout, columns: others.map((other, at) => (at === index ? name : other)) };
}

const letterOf = (index: number): string =>
  (index >= 26 ? letterOf(Math.floor(index / 26) - 1) : '') + String.fromCharCode(65 + (index % 26));

export interface ShownColumn {
  index: number;
  /** Its header, or else its letter. */
  name: string;
  target: string | null;
  examples: string[];
}

/** The columns that hold anything. */
export function shownColumns({ table, headerRow, columns }: Layout, { t }: Wording): ShownColumn[] {
  const body = table.rows.slice(headerRow + 1);
  return headersAt(table, headerRow).flatMap(({ text, group }, index, headers) => {
    const first = body.findIndex((row) => textAt(row, index));
    if (first < 0) return [];
    const values = present(body.slice(first, first + 20).map((row) => textAt(row, index)));
    const letter = t('importing.column', { letter: letterOf(index) });
    const isRepeated = headers.some((other, at) => at !== index && other.text === text);
    const name = excerpt(text && isRepeated ? `${text} (${group || letter})` : text) || letter;
    return { index, name, target: columns[index] ?? null, examples: [...new Set(values)].slice(0, 3) };
  });
}

/** The filled columns whose header does not say what they are read as. */
export function guessedColumns(kind: Kind, layout: Layout, wording: Wording): string[] {
  const headers = headersAt(layout.table, layout.headerRow);
  return shownColumns(layout, wording).flatMap((column) => {
    const header = headers[column.index];
    const target = targetsOf(kind).find(({ name }) => name === column.target);
    if (!header || !target) return [];
    const label = target.label(wording);
    const extent = matchColumn(kind, target, header)?.extent ?? 'part';
    return extent !== 'part' || wordKey(column.name).includes(wordKey(label))
      ? []
      : `${column.name} → ${label}`;
  });
}

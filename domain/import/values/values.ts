import { cached, unique } from '@/domain/collections';
import { blanksOf, type Fields } from '@/domain/records/fields';

import { type Item, type Job, leaveOut } from '../job';
import type { SourceCell } from '../table';
import { namesOnScaleOf, partsOf, type Target, targetsOf } from '../targets';
import { excerpt, oneLine } from '../words';
import { createReader } from './readers';

/** Rows within a record, such as an asset's details: "name: value" to a line. An indented line continues one. */
function rowsReader(target: Target, fields: Fields, job: Job) {
  const parts = partsOf(fields).map((field) => ({
    field,
    read: cellReader({ ...target, name: `${target.name}.${field.name}`, field }, () => [], job),
  }));
  function rowIn(line: string) {
    const texts = line.replaceAll('\n  ', '\n').split(': ');
    const values = parts.map(({ field, read }, index) => {
      const text = texts
        .slice(index, index < parts.length - 1 ? index + 1 : undefined)
        .join(': ')
        .trim();
      const value = text ? read(text) : null;
      return [field.name, value === null ? field.blank : value] as const;
    });
    return values.some(([, value]) => value === undefined)
      ? undefined
      : { ...blanksOf(fields), ...Object.fromEntries(values) };
  }
  return (cell: SourceCell) => {
    const rows = String(cell)
      .split(/\n+(?! {2})/)
      .map(rowIn);
    return rows.includes(undefined) ? undefined : rows;
  };
}

function cellReader(
  target: Target,
  cellsOf: (name: string) => SourceCell[],
  job: Job,
): (cell: SourceCell) => unknown {
  const { type } = target.field;
  if (type === 'text') return String;
  if (type === 'line') return (cell) => oneLine(String(cell));
  if (target.field.type === 'rows') return rowsReader(target, target.field.fields, job);
  const isSettled = (cell: SourceCell) => type === 'number' && typeof cell === 'number';
  const cells = namesOnScaleOf(job.kind, target)
    .flatMap(cellsOf)
    .filter((cell) => !isSettled(cell));
  const read = createReader(target, cells.map(String), job);
  const known = new Map<string, unknown>();
  return (cell) => (isSettled(cell) ? cell : cached(known, String(cell), read));
}

/** Turns an item's cells into values, all but the links. */
export function createValueReader(items: readonly Item[], job: Job): (item: Item) => void {
  const distinct = new Map<string, SourceCell[]>();
  const cellsOf = (name: string) =>
    cached(distinct, name, () => unique(items.map(({ cells }) => cells[name] ?? '')));
  const columns = targetsOf(job.kind)
    .filter(({ name, field }) => !('targets' in field) && items.some((item) => name in item.cells))
    .map((target) => ({ target, read: cellReader(target, cellsOf, job) }));

  return (item) => {
    for (const { target, read } of columns) {
      const cell = item.cells[target.name];
      if (cell === undefined) continue;
      const value = read(cell);
      if (value === undefined) leaveUnanswered(item, target, job);
      else if (value !== null) item.values[target.name] = value;
    }
  };
}

export function leaveUnanswered(item: Item, target: Target, { wording }: Job): void {
  const value = excerpt(String(item.cells[target.name]));
  leaveOut(
    item,
    'refused',
    wording.t('importing.refused.unanswered', { field: target.label(wording), value }),
  );
}

import { present, unique } from '@/domain/collections';
import { annexACatalogue, annexARefOf } from '@/domain/controls/annexA';
import { isShown } from '@/domain/frameworks/chosen';
import { textIn } from '@/domain/import/job';
import { withCatalogue } from '@/domain/import/links/Directory';
import { asListEntry } from '@/domain/import/links/names';
import { columnsOf, partsOf, type Target, titleFieldOf } from '@/domain/import/targets';
import { oneLine } from '@/domain/import/words';
import type { Selection } from '@/domain/lists/list';
import { select } from '@/domain/lists/select';
import type { Field } from '@/domain/records/fields';
import type { Isms, Records } from '@/domain/records/Records';
import { type Entry, type FieldName, type Kind, type RecordOf, valueAt } from '@/domain/records/types';
import { idsIn } from '@/domain/records/values';
import { inSteps, type Steps } from '@/domain/steps';
import { valueInWords } from '@/domain/wording/values';
import type { Wording } from '@/domain/wording/wording';

import { type Column, computedColumns } from './computed';
import { type Cell, instantCell, isoText, type Sheet } from './sheet';

/** Beyond these, a cell lists numbers alone. */
const mostTitles = 20;

function nameOf({ kind, record }: Entry, withTitle: boolean): string {
  if (kind === 'controls') {
    const { ref, catalogue } = record;
    const isPlain = !catalogue || (catalogue === annexACatalogue && annexARefOf(record) === ref);
    return isPlain ? ref : withCatalogue(ref, catalogue);
  }
  const ref = textIn(record, 'ref');
  return oneLine(unique(present([ref, (withTitle || !ref) && textIn(record, titleFieldOf(kind))])).join(' '));
}

function valueOf({ name, backlink }: Target, record: RecordOf, records: Records): unknown {
  if (!backlink)
    return name.split('.').reduce<unknown>((values, part) => valueAt(values as object, part), record);
  return records.where(backlink.kind, backlink.field as FieldName<Kind>, record.id).map(({ id }) => id);
}

function cellOf(field: Field, value: unknown, records: Records, wording: Wording): Cell {
  if (value === null) return null;
  if (field.type === 'choices')
    return idsIn(value)
      .map((option) => wording.option(field.labels, option))
      .join('\n');
  if (field.type === 'rows') {
    const lineOf = (row: object) =>
      partsOf(field.fields)
        .map((part) => cellOf(part, valueAt(row, part.name), records, wording) ?? '')
        .map((cell) => (typeof cell === 'object' ? isoText(cell) : cell))
        .join(': ');
    return (value as object[])
      .map((row) => lineOf(row).replace(/: $/, '').replaceAll('\n', '\n  '))
      .join('\n');
  }
  if (typeof value === 'number') return value;
  if (field.type === 'date') return { day: value as string };
  if (field.type === 'instant') return instantCell(value as string);
  if (!('targets' in field)) return valueInWords(field, value, wording, records);
  const linked = present(idsIn(value).map((id) => records.find(id)));
  return linked
    .map((entry) =>
      asListEntry(
        nameOf(entry, linked.length <= mostTitles) || wording.label(entry.kind, entry.record, records),
      ),
    )
    .join('\n');
}

/** A list as it is filtered and sorted, with every field, in a form that the import reads back. */
export function* registerSheet<K extends Kind>(
  selection: Selection<K>,
  isms: Isms,
  wording: Wording,
): Steps<Sheet> {
  const { kind } = selection.list;
  const { records } = isms;
  const columns: Column<K>[] = [
    ...columnsOf(kind)
      .filter(({ field }) => isShown(field, records))
      .map((target) => ({
        label: target.label(wording),
        cell: (record: RecordOf) => cellOf(target.field, valueOf(target, record, records), records, wording),
      })),
    ...computedColumns(kind, isms, wording),
  ];
  return {
    name: wording.t(`${kind as Kind}.many`),
    header: columns.map((column) => column.label),
    rows: yield* inSteps(select(selection, isms), [0, 1], (record) =>
      columns.map((column) => column.cell(record)),
    ),
  };
}

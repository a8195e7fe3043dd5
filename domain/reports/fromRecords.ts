import type { Day, Instant } from '@/domain/calendar';
import { unique } from '@/domain/collections';
import { type ListSpec, selection } from '@/domain/lists/list';
import { select } from '@/domain/lists/select';
import { compareNaturally } from '@/domain/lists/sorting';
import { fieldOf } from '@/domain/records/descriptions';
import { refOf } from '@/domain/records/titles';
import { type FieldName, type Kind, type RecordOf, valueAt, type Values } from '@/domain/records/types';
import { valueInWords } from '@/domain/wording/values';
import type { TextKey } from '@/locales';

import { type ColumnOf, dayCell, figures, heading, momentCell, paragraph } from './blocks';
import type { Block, Cell, Column, Fact } from './model';
import type { ReportSource } from './report';

/** What the list shows under the source's filters, in the same order. */
export const listed = <K extends Kind>(list: ListSpec<K>, { isms, filters }: ReportSource) =>
  select(selection(list, filters), isms);

/** Without a test, it counts them all. */
export type Count<Item> = readonly [label: TextKey, test?: (item: Item) => boolean];

export const counts = <Item>(
  items: readonly Item[],
  { wording: { t, number } }: ReportSource,
  wanted: readonly Count<Item>[],
): Block =>
  figures(wanted.map(([label, test]) => [t(label), number((test ? items.filter(test) : items).length)]));

/** Columns, facts and sections for the fields of one kind, labelled and worded as its form does. */
export function fieldsFor<K extends Kind>(kind: K, { isms, wording }: ReportSource) {
  const label = (name: FieldName<K>) => wording.field(kind, name);
  const words = (values: Values<K>, name: FieldName<K>) =>
    valueInWords(fieldOf(kind, name), valueAt(values, name), wording, isms.records);

  function column(name: FieldName<K>, place: Column['place']): ColumnOf<Values<K>> {
    const field = fieldOf(kind, name);
    const cell = (value: unknown): Cell => {
      if (field.type === 'date') return dayCell(value as Day | null);
      if (field.type === 'instant') return momentCell(value as Instant | null);
      if (typeof value === 'number') return value;
      return valueInWords(field, value, wording, isms.records);
    };
    return [label(name), place, (values) => cell(valueAt(values, name))];
  }

  return {
    label,
    column,
    fact: (values: Values<K>, name: FieldName<K>): Fact => [label(name), words(values, name)],
    section: (values: Values<K>, name: FieldName<K>): Block[] => [
      heading(label(name)),
      paragraph(words(values, name)),
    ],
  };
}

/** Numbers and titles, one record to a line. */
export const labelsOf = <K extends Kind>(
  kind: K,
  named: readonly RecordOf<K>[],
  { isms, wording }: ReportSource,
): string =>
  unique(named)
    .map((record) => wording.label(kind, record, isms.records))
    .sort(compareNaturally)
    .join('\n');

/** Numbers alone, for records that another report spells out. */
export const refsOf = (named: readonly RecordOf[]): string =>
  unique(named.map(refOf)).sort(compareNaturally).join(', ');

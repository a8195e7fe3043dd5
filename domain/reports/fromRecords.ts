import type { Day, Instant } from '@/domain/calendar';
import { unique } from '@/domain/collections';
import { instantCell } from '@/domain/export/sheet';
import { compareNaturally } from '@/domain/lists/sorting';
import { fieldOf } from '@/domain/records/descriptions';
import { refOf } from '@/domain/records/titles';
import { type FieldName, type Kind, type RecordOf, valueAt, type Values } from '@/domain/records/types';
import { valueInWords } from '@/domain/wording/values';

import { type ColumnOf, dayCell, heading, paragraph } from './blocks';
import type { Block, Cell, Column, Fact } from './model';
import type { ReportSource } from './report';

/** Columns, facts and sections for the fields of one kind, labelled and worded as its form does. */
export function fieldsFor<K extends Kind>(kind: K, { isms, wording }: ReportSource) {
  const label = (name: FieldName<K>) => wording.field(kind, name);
  const words = (values: Values<K>, name: FieldName<K>) =>
    valueInWords(fieldOf(kind, name), valueAt(values, name), wording, isms.records);

  function column(name: FieldName<K>, place: Column['place']): ColumnOf<Values<K>> {
    const field = fieldOf(kind, name);
    const cell = (value: unknown): Cell => {
      if (field.type === 'date') return dayCell(value as Day | null);
      if (field.type === 'instant' && value) return instantCell(value as Instant);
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
  listed: readonly RecordOf<K>[],
  { isms, wording }: ReportSource,
): string =>
  unique(listed)
    .map((record) => wording.label(kind, record, isms.records))
    .sort(compareNaturally)
    .join('\n');

/** Numbers alone, for records that another report spells out. */
export const refsOf = (listed: readonly RecordOf[]): string =>
  unique(listed.map(refOf)).sort(compareNaturally).join(', ');

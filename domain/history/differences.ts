import { dequal } from 'dequal/lite';

import { present } from '@/domain/collections';
import { named, type NamedField } from '@/domain/records/descriptions';
import type { Records } from '@/domain/records/Records';
import { type AnyValues, type Kind, valueAt } from '@/domain/records/types';
import { idsIn, sameAt } from '@/domain/records/values';
import { valueInWords } from '@/domain/wording/values';
import type { Wording } from '@/domain/wording/wording';

/** One changed field, in words. Of a list, it names only what left and what came. */
export interface Difference {
  label: string;
  before: string;
  after: string;
  isList: boolean;
}

export interface Comparison {
  kind: Kind;
  fields: readonly NamedField[];
  before: object;
  after: object;
}

/** The values that differ from their field's blank one. */
export function filledValues(fields: readonly NamedField[], values: object): AnyValues {
  const filled: Record<string, unknown> = {};
  for (const { name, blank } of fields) {
    const value = valueAt(values, name);
    if (!dequal(value, blank)) filled[name] = value;
  }
  return filled;
}

/** Unlike the present, the past still names the records that have been deleted since. */
export function pastValueInWords(
  field: NamedField,
  value: unknown,
  wording: Wording,
  records: Records,
): string {
  if (!('targets' in field)) return valueInWords(field, value, wording, records);
  return present(idsIn(value).map((id) => records.findStored(id)))
    .map(({ kind, record }) => wording.label(kind, record, records))
    .join('\n');
}

function itemsOnlyIn(one: unknown, other: unknown): unknown {
  if (!Array.isArray(one) || !Array.isArray(other)) return one;
  const others = new Set<unknown>(other);
  return one.filter((item) =>
    typeof item === 'string' ? !others.has(item) : !other.some((each) => dequal(each, item)),
  );
}

export function differencesOf(comparison: Comparison, wording: Wording, records: Records): Difference[] {
  const walk = ({ kind, fields, before, after }: Comparison, path: string, labels: string[]): Difference[] =>
    fields.flatMap((field) => {
      if (field.internal || sameAt(before, after, field.name)) return [];
      const [old, now] = [valueAt(before, field.name), valueAt(after, field.name)];
      const trail = present([...labels, wording.field(kind, path + field.name)]);
      if (field.type === 'group') {
        const parts = { kind, fields: named(field.fields), before: old as object, after: now as object };
        return walk(parts, `${path}${field.name}.`, trail);
      }
      return {
        label: trail.join(' › '),
        before: pastValueInWords(field, itemsOnlyIn(old, now), wording, records),
        after: pastValueInWords(field, itemsOnlyIn(now, old), wording, records),
        isList: Array.isArray(field.blank),
      };
    });
  return walk(comparison, '', []);
}

import { unique } from '@/domain/collections';
import { topLevelKinds } from '@/domain/lists/candidates';
import { describe, fieldsOf, type NamedField } from '@/domain/records/descriptions';
import { type LinkField, linkFieldsOf, mayLeadTo } from '@/domain/records/links';
import type { Records } from '@/domain/records/Records';
import { type AnyValues, type Kind, type RecordOf, valueAt } from '@/domain/records/types';
import { idsIn, isFilled } from '@/domain/records/values';
import { type Edit, edit } from '@/domain/writing/edit';

/** The records that a bulk edit is about. */
export interface Batch {
  kind: Kind;
  chosen: readonly RecordOf[];
}

const sharedNames = [
  'status',
  'applicable',
  'implStatus',
  'treatment',
  'due',
  'reviewDate',
  'classification',
  'active',
];

/** The fields for which one value makes sense on many records. */
export const settableFields = (kind: Kind): NamedField[] =>
  fieldsOf(kind).filter(
    ({ name, managed }) => !managed && (name === describe(kind).ownerField || sharedNames.includes(name)),
  );

const reasonNames: Partial<Record<string, readonly string[]>> = {
  applicable: ['justification'],
};

/** The fields that say why a value was chosen, and are asked for along with it. */
export const reasonFields = (kind: Kind, field: NamedField): NamedField[] =>
  fieldsOf(kind).filter(({ name }) => reasonNames[field.name]?.includes(name));

/** An empty reason leaves each record its own, unless that one argued for the opposite answer. */
export function setAll({ kind, chosen }: Batch, field: NamedField, values: AnyValues): Edit[] {
  const value = values[field.name];
  const reasons = reasonFields(kind, field);
  return chosen.map((record) => {
    const isReversed = typeof value === 'boolean' && valueAt(record, field.name) === !value;
    const given = reasons
      .filter(({ name }) => isReversed || isFilled(values[name]))
      .map(({ name, blank }) => [name, values[name] ?? blank]);
    return edit(kind, record.id, { [field.name]: value, ...Object.fromEntries(given) });
  });
}

/** A list of links between the chosen records and others. `holder` is the kind that stores it. */
export interface Linkage {
  holder: Kind;
  field: LinkField;
}

export const linkagesOf = (kind: Kind): Linkage[] =>
  unique([kind, ...topLevelKinds]).flatMap((holder) =>
    linkFieldsOf(holder)
      .filter((field) => field.type === 'links' && !field.managed)
      .filter((field) => holder === kind || (mayLeadTo(field, kind) && !describe(holder).lifetime))
      .map((field) => ({ holder, field })),
  );

/** Adds links, and keeps those that exist. */
export function linkAll(
  { kind, chosen }: Batch,
  { holder, field: { name } }: Linkage,
  otherIds: readonly string[],
  records: Records,
): Edit[] {
  const holders = holder === kind ? chosen : records.getMany(holder, otherIds);
  const added = holder === kind ? otherIds : chosen.map(({ id }) => id);
  return holders.map((record) =>
    edit(holder, record.id, { [name]: unique([...idsIn(valueAt(record, name)), ...added]) }),
  );
}

export const deleteAll = ({ kind, chosen }: Batch): Edit[] =>
  chosen.map(({ id }) => edit(kind, id, { deleted: true }));

import { describe, fieldsOf, named } from '@/domain/records/descriptions';
import type { Fields } from '@/domain/records/fields';
import { type AnyValues, type Entry, valueAt } from '@/domain/records/types';

/** What names the original, or records what happened to it. None of that is true of a copy. */
const ownToOriginal = [
  'ref',
  'externalId',
  'status',
  'implStatus',
  'closedReason',
  'conclusion',
  'assessedOn',
  'raisedOn',
  'completedOn',
  'effective',
  'verifiedBy',
  'verifiedOn',
  'reports',
  'attachments',
];

const withoutManagedParts = (fields: Fields, row: AnyValues) =>
  Object.fromEntries(named(fields).map(({ name, managed, blank }) => [name, managed ? blank : row[name]]));

/** The values with which a copy of the record starts. */
export function duplicateOf({ kind, record }: Entry, retitle: (title: string) => string): AnyValues {
  const copied = fieldsOf(kind).filter(({ name, managed }) => !managed && !ownToOriginal.includes(name));
  return Object.fromEntries(
    copied.map((field) => {
      const value = valueAt(record, field.name);
      if (field.type === 'rows')
        return [field.name, (value as AnyValues[]).map((row) => withoutManagedParts(field.fields, row))];
      return [field.name, field.name === describe(kind).titleField && value ? retitle(String(value)) : value];
    }),
  );
}

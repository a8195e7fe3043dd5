import { shallowCopy } from '@/domain/collections';
import { blankValues, fieldsOf, kinds } from '@/domain/records/descriptions';
import type { Kind, RecordOf, Stamp } from '@/domain/records/types';

const blankStamp: Stamp = { id: '', updatedAt: '', updatedBy: '', deleted: false };

const templates = new Map(
  kinds.map((kind) => [kind, Object.fromEntries([blankValues(kind), blankStamp].flatMap(Object.entries))]),
);

/** With every key from the start: an object that gains its last ones later is several times slower to use. */
export const blankRecord = (kind: Kind): Record<string, unknown> => shallowCopy(templates.get(kind) ?? {});

/** A field is blank where the release that wrote the record did not know it yet. */
export const withBlanks = (kind: Kind, record: RecordOf): RecordOf =>
  fieldsOf(kind).every(({ name }) => name in record) ? record : Object.assign(blankRecord(kind), record);

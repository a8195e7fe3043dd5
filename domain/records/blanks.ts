import { blankValues, fieldsOf } from '@/domain/records/descriptions';
import type { Kind, RecordOf } from '@/domain/records/types';

/** A field is blank where the release that wrote the record did not know it yet. */
export const withBlanks = (kind: Kind, record: RecordOf): RecordOf =>
  fieldsOf(kind).every(({ name }) => name in record) ? record : { ...blankValues(kind), ...record };

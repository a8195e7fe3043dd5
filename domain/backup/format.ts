import { dequal } from 'dequal/lite';

import { type Instant, isInstant } from '@/domain/calendar';
import { fieldsOf } from '@/domain/records/descriptions';
import { isId } from '@/domain/records/fields';
import { type AnyValues, type Kind, type RecordOf, valueAt } from '@/domain/records/types';
import { isEmpty } from '@/domain/records/values';

export const backupFormat = 'bergfried-backup';

export const backupVersion = 1;

/** Files are cut into parts of this size, and a backup is written and sealed in parts of about this size. */
export const partBytes = 1024 * 1024;

/** The workspace that a backup was made of, by whom, and when. */
export interface Origin {
  id: string;
  createdAt: Instant;
  userId: string;
  exportedAt: Instant;
}

export const isMoment = (value: unknown): value is Instant => typeof value === 'string' && isInstant(value);

export const parseOrigin = ({ id, createdAt, userId, exportedAt }: AnyValues): Origin | undefined =>
  isId(id) && isMoment(createdAt) && isId(userId) && isMoment(exportedAt)
    ? { id, createdAt, userId, exportedAt }
    : undefined;

/** Reading fills in what is left out here. Defaults are written out, since a later release may change them. */
export function withoutEmptyFields(kind: Kind, record: RecordOf): AnyValues {
  const { id, updatedAt, updatedBy, deleted } = record;
  const values: Record<string, unknown> = { id, updatedAt, updatedBy, deleted };
  for (const { name, blank } of fieldsOf(kind)) {
    const value = valueAt(record, name);
    if (!(isEmpty(value) && dequal(value, blank))) values[name] = value;
  }
  return values;
}

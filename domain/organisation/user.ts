import { roles } from '@/domain/permissions/actor';
import type { Description } from '@/domain/records/description';
import { choice, flag, line, preset, required } from '@/domain/records/fields';
import type { Records } from '@/domain/records/Records';
import type { RecordOf } from '@/domain/records/types';

export const userFields = {
  displayName: required(line()),
  function: line(),
  /** Names the person's part in the ISMS. Rights come from their account, never from this field. */
  role: preset(choice('users.roles', roles), 'riskOwner'),
  active: flag(true),
};

export type User = RecordOf<'users'>;

export const users: Description<'users'> = {
  fields: userFields,
  titleField: 'displayName',
  lifetime: 'permanent',
};

export const nameOf = (id: string | null | undefined, records: Records): string =>
  (id ? records.stored('users').get(id)?.displayName : undefined) ?? '';

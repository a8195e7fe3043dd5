import { type ListSpec, optionsOf } from '@/domain/lists/list';
import { commonSorts } from '@/domain/lists/sorting';
import { describe, kinds } from '@/domain/records/descriptions';
import type { Records } from '@/domain/records/Records';
import { answerOf } from '@/domain/wording/values';

import { type User, userFields } from './user';

export const userList: ListSpec<'users'> = {
  kind: 'users',
  facets: {
    role: { label: 'users.fields.role', values: optionsOf(userFields.role), of: (user) => user.role },
    active: {
      label: 'users.fields.active',
      values: { labels: 'answers', options: ['yes', 'no'] },
      of: (user) => answerOf(user.active),
    },
  },
  sorts: {
    name: { label: 'users.byName', key: (user) => (user.active ? 0 : 1) },
    changed: commonSorts('users').changed,
  },
};

/** How many records name the person as their owner or as responsible. */
export const ownedCount = ({ id }: User, records: Records): number =>
  kinds.reduce((sum, kind) => {
    const { ownerField } = describe(kind);
    return sum + (ownerField ? records.where(kind, ownerField, id).length : 0);
  }, 0);

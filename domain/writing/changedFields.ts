import { blankValues, fieldsOf, type NamedField } from '@/domain/records/descriptions';
import { sameAt } from '@/domain/records/values';

import type { Change } from './edit';

/** The fields that a change set. For a new record, those that are not blank. */
export const changedFields = ({ kind, before, after }: Change): NamedField[] =>
  fieldsOf(kind).filter(({ name }) => !sameAt(before ?? blankValues(kind), after, name));

export const changesOnly = (change: Change, names: readonly string[]): boolean =>
  change.before?.deleted === change.after.deleted &&
  changedFields(change).every(({ name }) => names.includes(name));

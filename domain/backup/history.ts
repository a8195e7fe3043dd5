import type { HistoryEntry } from '@/domain/history/entry';
import { roles } from '@/domain/permissions/actor';
import { fieldsOf, isKind } from '@/domain/records/descriptions';
import { isId } from '@/domain/records/fields';
import type { AnyValues, Kind } from '@/domain/records/types';
import { fieldProblem } from '@/domain/records/validation';

import { isMoment } from './format';

const events = new Set<unknown>(['created', 'changed', 'deleted', 'restored']);

export const isObject = (value: unknown): value is AnyValues => typeof value === 'object' && value !== null;

function isChangeOf(kind: Kind, [name, values]: [string, unknown]): boolean {
  const field = fieldsOf(kind).find((each) => each.name === name);
  return (
    field !== undefined &&
    Array.isArray(values) &&
    values.length === 2 &&
    values.every((value) => !fieldProblem({ ...field, required: false }, value))
  );
}

export function isHistoryEntry(data: unknown): data is HistoryEntry {
  if (!isObject(data)) return false;
  const { kind, id, at, by, role, event, fields } = data;
  return (
    isKind(kind) &&
    isId(id) &&
    isMoment(at) &&
    isId(by) &&
    roles.some((each) => each === role) &&
    events.has(event) &&
    isObject(fields) &&
    Object.entries(fields).every((change) => isChangeOf(kind, change))
  );
}

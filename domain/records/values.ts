import { dequal } from 'dequal/lite';

import { valueAt } from './types';

/** Spaces alone count as nothing. */
export function isEmpty(value: unknown): boolean {
  if (typeof value === 'string') return !/\S/.test(value);
  return Array.isArray(value) ? value.length === 0 : value === null || value === undefined;
}

export const isFilled = (value: unknown): boolean => !isEmpty(value);

export const sameAt = (one: object, other: object, name: string): boolean =>
  dequal(valueAt(one, name), valueAt(other, name));

/** The ids in a link field, whether it holds one or many. */
export function idsIn(value: unknown): readonly string[] {
  if (typeof value === 'string') return [value];
  return Array.isArray(value) ? (value as string[]) : [];
}

import { ValidationError } from 'yup';

import { isInstant } from '@/domain/calendar';
import { derived } from '@/domain/collections';
import { problems as problemTexts } from '@/locales/problems';

import { blankRecord } from './blanks';
import { fieldsOf, type NamedField } from './descriptions';
import { isId } from './fields';
import type { Problem, ProblemCode } from './problem';
import { quickCheckOf } from './quickCheck';
import { type AnyValues, type Kind, type RecordOf, valueAt } from './types';
import { isEmpty, isFilled } from './values';

const isProblemCode = (message: string): message is ProblemCode => Object.hasOwn(problemTexts, message);

/** Most values are blank, and passing over the schema for those makes bulk writes several times quicker. */
function surelyGood({ blank, required, schema }: NamedField): (value: unknown) => boolean {
  const passesQuickly = quickCheckOf(schema);
  if (required) return (value) => isFilled(value) && passesQuickly(value);
  return (value) => value === blank || passesQuickly(value);
}

/** Fields come in many shapes, which makes them slow to read a million times. */
const quickChecksOf = derived((fields: readonly NamedField[]) =>
  fields.map((field) => ({ field, name: field.name, isGood: surelyGood(field) })),
);

export function fieldProblem(field: NamedField, value: unknown): Problem | undefined {
  if (surelyGood(field)(value)) return undefined;
  if (field.required && isEmpty(value)) return { field: field.name, code: 'required' };
  try {
    field.schema.validateSync(value, { strict: true });
    return undefined;
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const limit = error.params?.max ?? error.params?.min;
    return {
      field: field.name,
      code: isProblemCode(error.message) ? error.message : 'invalid',
      ...(typeof limit === 'number' && { values: { limit } }),
    };
  }
}

/** Checks each field on its own. Values that `before` already held are known to be good. */
export function fieldProblems(kind: Kind, values: object, before?: object): Problem[] {
  const problems: Problem[] = [];
  for (const { field, name, isGood } of quickChecksOf(fieldsOf(kind))) {
    const value = valueAt(values, name);
    if ((before && value === valueAt(before, name)) || isGood(value)) continue;
    const problem = fieldProblem(field, value);
    if (problem) problems.push(problem);
  }
  return problems;
}

const stampChecks = Object.entries({
  id: isId,
  updatedAt: (value: unknown) => typeof value === 'string' && isInstant(value),
  updatedBy: isId,
  deleted: (value: unknown) => typeof value === 'boolean',
});

type Parsed<K extends Kind> =
  { record: RecordOf<K>; problem?: undefined } | { record?: undefined; problem: Problem };

/** Reads a record from a file or the network. Missing fields are blank and unknown ones are left out. */
export function parseRecord<K extends Kind>(kind: K, data: unknown, stamp = data): Parsed<K> {
  if (typeof data !== 'object' || data === null) return { problem: { code: 'invalid' } };
  const given = data as AnyValues;
  const record = blankRecord(kind);
  for (const name in given)
    if (given[name] !== undefined && Object.hasOwn(record, name)) record[name] = given[name];
  for (const [name, isValid] of stampChecks) {
    record[name] = (stamp as AnyValues)[name];
    if (!isValid(record[name])) return { problem: { field: name, code: 'invalid' } };
  }
  const [problem] = fieldProblems(kind, record);
  return problem ? { problem } : { record: record as unknown as RecordOf<K> };
}

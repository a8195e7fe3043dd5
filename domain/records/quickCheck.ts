import type { Schema, SchemaDescription, SchemaFieldDescription } from 'yup';

import { derived } from '@/domain/collections';

type Check = (value: unknown) => boolean;

/** A yup test that shows its predicate in the schema's description, where the quick check finds it. */
export const satisfying = (message: string, holds: Check) => ({
  name: 'satisfying',
  exclusive: true,
  message,
  params: { holds },
  test: holds,
});

const cannotTell: Check = () => false;

const typeChecks: Readonly<Record<string, Check>> = {
  string: (value) => typeof value === 'string',
  number: Number.isFinite,
  boolean: (value) => typeof value === 'boolean',
  array: Array.isArray,
  object: (value) => typeof value === 'object' && !Array.isArray(value),
};

const sizeOf = (value: unknown) => (typeof value === 'number' ? value : (value as string | unknown[]).length);

function checkForTest({ name, params = {} }: SchemaDescription['tests'][number]): Check {
  const [min, max] = [Number(params.min), Number(params.max)];
  const checks: Record<string, Check> = {
    min: (value) => sizeOf(value) >= min,
    max: (value) => sizeOf(value) <= max,
    integer: Number.isInteger,
    // The check of an object's members allows no others in any case.
    noUnknown: () => true,
    satisfying: params.holds as Check,
  };
  return checks[name ?? ''] ?? cannotTell;
}

function checkForMembers(fields: Record<string, SchemaFieldDescription>): Check {
  const members = Object.entries(fields).map(([name, field]) => ({ name, check: checkFor(field) }));
  return (value) =>
    Object.keys(value as object).length === members.length &&
    members.every(({ name, check }) => check(Reflect.get(value as object, name)));
}

function checkFor(rules: SchemaFieldDescription | SchemaFieldDescription[]): Check {
  if (!('tests' in rules) || rules.notOneOf.length > 0) return cannotTell;
  const checks = [typeChecks[rules.type] ?? cannotTell, ...rules.tests.map(checkForTest)];
  if (rules.oneOf.length > 0) checks.push((value) => rules.oneOf.includes(value));
  if ('fields' in rules) checks.push(checkForMembers(rules.fields));
  if ('innerType' in rules && rules.innerType) {
    const isItem = checkFor(rules.innerType);
    checks.push((value) => (value as unknown[]).every(isItem));
  }
  // Of all tests, only those of our own are asked about null.
  const own = rules.tests.filter(({ name }) => name === 'satisfying').map(checkForTest);
  const takesNull = rules.nullable && !checks.includes(cannotTell) && own.every((check) => check(null));
  const passesAll = checks.reduce((earlier, next) => (value) => earlier(value) && next(value));
  return (value) => (value === null ? takesNull : passesAll(value));
}

/**
 * A quick yes, worked out from the schema's own description: running yup on every good value would be most of a
 * restore's time. A no means "ask yup", and is the answer for every rule that is not known here.
 */
export const quickCheckOf = derived((schema: Schema) => checkFor(schema.describe()));

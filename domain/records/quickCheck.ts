import type { Schema } from 'yup';

type Check = (value: unknown) => boolean;

/** By instance: refining a schema makes a new one, which so inherits no check that would be too lax for it. */
const checks = new WeakMap<Schema, Check>();

/** Gives a schema a quick way to say yes. Running yup on every good value would be most of a restore's time. */
export function withQuickCheck<S extends Schema>(schema: S, check: Check): S {
  checks.set(schema, check);
  return schema;
}

export const passesQuickly = (schema: Schema, value: unknown): boolean =>
  checks.get(schema)?.(value) ?? false;

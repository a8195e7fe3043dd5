import * as yup from 'yup';

import { type Day, type Instant, isDay, isInstant } from '@/domain/calendar';
import { mapValues } from '@/domain/collections';
import type { FrameworkId } from '@/domain/frameworks/fields';
import type { TextGroup } from '@/locales';

import { satisfying } from './quickCheck';
import type { Kind } from './types';

export const fieldLimits = { line: 2_000, text: 50_000, links: 10_000, rows: 500 };

export type Scale = 'likelihood' | 'impact' | 'need';

type FieldShape =
  | { type: 'line' | 'text' | 'date' | 'instant' | 'number' | 'flag' | 'answer' | 'files' }
  | { type: 'rating'; scale: Scale; steps: number }
  | { type: 'choice' | 'choices'; labels: TextGroup; options: readonly string[] }
  | { type: 'link' | 'links'; targets: readonly Kind[] | 'any' }
  | { type: 'rows' | 'group'; fields: Fields };

/** One field of a record. The messages of its schema are the codes in `locales/problems.ts`. */
export type Field<Value = unknown> = FieldShape & {
  schema: yup.Schema;
  blank: Value;
  required?: boolean;
  /** Written by a rule or a command, so no form, import or bulk edit offers it. */
  managed?: boolean;
  /** Follows from other fields, so no history or conflict shows it either. */
  internal?: boolean;
  /** Shown only while this framework is chosen, and stored either way. */
  framework?: FrameworkId;
};

export type Fields = Readonly<Record<string, Field>>;

export type ValuesOfFields<F extends Fields> = { readonly [Name in keyof F]: F[Name]['blank'] };

export const blanksOf = <F extends Fields>(fields: F) =>
  mapValues(fields, (field) => field.blank) as ValuesOfFields<F>;

export const isId = (value: unknown): value is string =>
  typeof value === 'string' && /^[\w.:-]{1,100}$/.test(value);

const textUpTo = (limit: number) => yup.string().defined().max(limit, 'tooLong');

const nullOr = (code: string, isValid: (text: string) => boolean) =>
  yup
    .string()
    .nullable()
    .test(satisfying(code, (value) => value === null || (typeof value === 'string' && isValid(value))));

const objectOf = (fields: Fields) =>
  yup
    .object(mapValues(fields, (field) => field.schema))
    .defined()
    .noUnknown();

function distinctItems(isItem: (item: unknown) => boolean) {
  const areGood = (items: unknown) =>
    Array.isArray(items) && items.every(isItem) && (items.length < 2 || new Set(items).size === items.length);
  return yup.array().defined().max(fieldLimits.links, 'tooMany').test(satisfying('invalid', areGood));
}

export const line = (): Field<string> => ({ type: 'line', schema: textUpTo(fieldLimits.line), blank: '' });

export const text = (): Field<string> => ({ type: 'text', schema: textUpTo(fieldLimits.text), blank: '' });

export const date = (): Field<Day | null> => ({
  type: 'date',
  schema: nullOr('notADate', isDay),
  blank: null,
});

export const instant = (): Field<Instant | null> => ({
  type: 'instant',
  schema: nullOr('notAnInstant', isInstant),
  blank: null,
});

export function number({ min = -1e15, max = 1e15, whole = false } = {}): Field<number | null> {
  const schema = yup
    .number()
    .typeError('notANumber')
    .min(min, 'tooSmall')
    .max(max, 'tooLarge')
    .nullable()
    .defined();
  return {
    type: 'number',
    schema: whole ? schema.integer('notWhole') : schema,
    blank: null,
  };
}

export const flag = (blank = false): Field<boolean> => ({
  type: 'flag',
  schema: yup.boolean().defined(),
  blank,
});

/** Yes, no, or not decided yet. */
export const answer = (): Field<boolean | null> => ({
  type: 'answer',
  schema: yup.boolean().nullable().defined(),
  blank: null,
});

export function rating(scale: Scale): Field<number | null> {
  const steps = scale === 'need' ? 4 : 5;
  return { ...number({ min: 1, max: steps, whole: true }), type: 'rating', scale, steps };
}

export function choice<const Option extends string>(
  labels: TextGroup,
  options: readonly Option[],
): Field<Option | null> {
  return {
    type: 'choice',
    labels,
    options,
    schema: yup.string().oneOf(options).nullable().defined(),
    blank: null,
  };
}

export function choices<const Option extends string>(
  labels: TextGroup,
  options: readonly Option[],
): Field<readonly Option[]> {
  const known = new Set<unknown>(options);
  return { type: 'choices', labels, options, schema: distinctItems((item) => known.has(item)), blank: [] };
}

const orAny = (targets: Kind[]) => (targets.length > 0 ? targets : 'any');

/** The id of a record of one of the kinds, or of any kind if none is named. */
export const link = (...targets: Kind[]): Field<string | null> => ({
  type: 'link',
  targets: orAny(targets),
  schema: nullOr('invalid', isId),
  blank: null,
});

export const links = (...targets: Kind[]): Field<readonly string[]> => ({
  type: 'links',
  targets: orAny(targets),
  schema: distinctItems(isId),
  blank: [],
});

export const group = <F extends Fields>(fields: F): Field<ValuesOfFields<F>> => ({
  type: 'group',
  fields,
  schema: objectOf(fields),
  blank: blanksOf(fields),
});

export const rows = <F extends Fields>(
  fields: F,
  most = fieldLimits.rows,
): Field<readonly ValuesOfFields<F>[]> => ({
  type: 'rows',
  fields,
  schema: yup.array(objectOf(fields)).defined().max(most, 'tooMany'),
  blank: [],
});

/** The field always holds a value, and starts with this one. */
export const preset = <Value>(field: Field<Value | null>, blank: NoInfer<Value>): Field<Value> => ({
  ...field,
  schema: field.schema.nonNullable('required') as yup.Schema,
  blank,
});

export const required = <Value>(field: Field<Value>): Field<Value> => ({ ...field, required: true });

export const managed = <Value>(field: Field<Value>): Field<Value> => ({ ...field, managed: true });

export const internal = <Value>(field: Field<Value>): Field<Value> => ({ ...managed(field), internal: true });

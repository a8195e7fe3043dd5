import fc from 'fast-check';
import { expect, test } from 'vitest';
import * as yup from 'yup';

import { fieldsOf, kinds } from './descriptions';
import { blanksOf, fieldLimits, type Fields } from './fields';
import { quickCheckOf } from './quickCheck';

const passesQuickly = (schema: yup.Schema, value: unknown) => quickCheckOf(schema)(value);

const samples = [
  ...[undefined, null, true, false, {}, [], [null], ['a'], ['a', 'a'], ['no id']],
  ...[-1, 0, 1, 2.5, 4, 5, 6, 26, 1e16, NaN, Infinity],
  ...['', '3', 'no id', '2027-02-28', '2027-02-29', '2027-01-08T09:00:00.000Z'],
  ...[2_000, 2_001, 50_001].map((length) => 'x'.repeat(length)),
  Array.from({ length: 10_001 }, (_, index) => String(index)),
];

/** A good item, and that item with one member added or replaced, each alone and in lists. */
function itemsOf(fields: Fields) {
  const good = blanksOf(fields);
  const altered = [...Object.keys(fields), 'unknown'].flatMap((name) =>
    samples.map((value) => ({ ...good, [name]: value })),
  );
  return [...[good, ...altered].flatMap((item) => [item, [item]]), Array(fieldLimits.rows + 1).fill(good)];
}

test('a quick check agrees with its schema on any JSON', () => {
  const value = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.integer({ min: -2, max: 70 }),
    fc.constantFrom(...samples),
  );
  fc.assert(
    fc.property(fc.constantFrom(...kinds.flatMap(fieldsOf)), value, ({ schema }, given) => {
      expect(passesQuickly(schema, given)).toBe(schema.isValidSync(given, { strict: true }));
    }),
    { seed: 1, numRuns: 3_000 },
  );
});

test('a rule that the quick check does not know is left to yup', () => {
  const refuseAll = () => false;
  expect(passesQuickly(yup.string().email(), 'a@example.org')).toBe(false);
  expect(passesQuickly(yup.number().moreThan(1), 1)).toBe(false);
  expect(passesQuickly(yup.string().notOneOf(['a']), 'a')).toBe(false);
  expect(passesQuickly(yup.string().nullable().test(refuseAll), null)).toBe(false);
});

test('a quick check lets nothing through that its schema refuses', () => {
  const passed = kinds.flatMap((kind) =>
    fieldsOf(kind).flatMap((field) =>
      [
        ...samples,
        ...('options' in field ? field.options : []),
        ...('fields' in field ? itemsOf(field.fields) : []),
      ]
        .filter((value) => passesQuickly(field.schema, value))
        .map((value) => ({
          field: `${kind}.${field.name}`,
          value,
          valid: field.schema.isValidSync(value, { strict: true }),
        })),
    ),
  );
  expect(passed.length).toBeGreaterThan(500);
  expect(passed.filter(({ valid }) => !valid)).toEqual([]);
});

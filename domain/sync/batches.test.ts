import { expect, test } from 'vitest';

import { bodyOf } from '@/domain/api/json';

import { inBatches } from './batches';

const lengthsOf = (texts: string[]) =>
  [...inBatches(texts.map((text) => ({ text })))].map((batch) => batch.length);

test('any text travels in ASCII and arrives unchanged, in a batch and in a part of one', () => {
  const items = ['Größe „🔥“', '\0\n\u007f\u2028\ud800', '\\u00e4 "'].map((text) => ({ text }));
  const [whole] = inBatches(items);
  const body = bodyOf({ whole, part: whole.slice(1), absent: undefined });
  expect(body).toMatch(/^[ -~]+$/);
  expect(JSON.parse(body)).toStrictEqual({ whole: items, part: items.slice(1) });
});

test('a batch holds at most 1,000 items', () => {
  expect(lengthsOf(Array(2_001).fill(''))).toEqual([1_000, 1_000, 1]);
});

test('a batch holds at most 1 MB as it travels, and a larger item travels alone', () => {
  const large = '€'.repeat(75_000);
  expect(lengthsOf([large, large, large, large.repeat(3), ''])).toEqual([2, 1, 1, 1]);
});

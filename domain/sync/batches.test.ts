import { expect, test } from 'vitest';

import { inBatches } from './batches';

const lengthsOf = (texts: string[]) =>
  [...inBatches(texts.map((text) => ({ text })))].map((batch) => batch.length);

test('a batch holds at most 1,000 items', () => {
  expect(lengthsOf(Array(2_001).fill(''))).toEqual([1_000, 1_000, 1]);
});

test('a batch holds at most 1 MB in UTF-8, and a larger item travels alone', () => {
  const large = '€'.repeat(150_000);
  expect(lengthsOf([large, large, large, large.repeat(3), ''])).toEqual([2, 1, 1, 1]);
});

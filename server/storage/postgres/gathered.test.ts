import { expect, test } from 'vitest';

import { gathered } from './gathered';

test('nobody joins a query that has begun, and a failed one stops no later one', async () => {
  const later = [];
  const ask = gathered(async (keys: string[]) => {
    if (!keys.includes('first')) return keys;
    later.push(ask('third'), ask('fourth'));
    throw new Error(keys.join());
  });
  await expect(Promise.all([ask('first'), ask('second')])).rejects.toThrow(/^first,second$/);
  expect(await Promise.all(later)).toEqual(Array(2).fill(['third', 'fourth']));
});

test('queries that never answer hold up no later one', async () => {
  const ask = gathered(([key]) => (key === 'lost' ? new Promise(() => {}) : Promise.resolve(key)));
  for (let count = 0; count < 2; count++) {
    void ask('lost');
    await new Promise(setImmediate);
  }
  expect(await ask('later')).toBe('later');
});

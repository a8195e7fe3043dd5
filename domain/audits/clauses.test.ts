import { expect, test } from 'vitest';

import { clauseNumbers, clausesInShort } from './clauses';

test('a chapter that is chosen whole goes by its own number', () => {
  expect(clausesInShort(['10.2', '5.1', '5.2', '5.3', '6.1'])).toBe('5, 6.1, 10.2');
  expect(clausesInShort(clauseNumbers)).toBe('4, 5, 6, 7, 8, 9, 10, A');
  expect(clausesInShort([])).toBe('');
});

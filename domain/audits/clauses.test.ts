import { expect, test } from 'vitest';

import { wordingFor } from '@/domain/wording/wording';

import { clauseNumbers, clausesInShort } from './clauses';

test('a chapter that is chosen whole goes by its own name', () => {
  const wording = wordingFor('en');
  expect(clausesInShort(['10.2', '5.1', '5.2', '5.3', '6.1'], wording)).toBe('5, 6.1, 10.2');
  expect(clausesInShort(clauseNumbers, wording)).toBe('4, 5, 6, 7, 8, 9, 10, Annex A');
  expect(clausesInShort([], wording)).toBe('');
});

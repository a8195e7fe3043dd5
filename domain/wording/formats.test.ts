import { expect, test } from 'vitest';

import { wordingFor } from './wording';

test.each([
  ['de', '31.12.2027', '2027-12-31'],
  ['de', ' 1.3.27', '2027-03-01'],
  ['de', '5. März 2027', '2027-03-05'],
  ['en', '05/03/2027', '2027-03-05'],
  ['en', '5 Mar 2027', '2027-03-05'],
  ['en', '2027-03-05', '2027-03-05'],
  ['en', '12/31/2027', undefined],
  ['de', '30.02.2027', undefined],
  ['en', 'soon', undefined],
])('in %s, the typed date "%s" is %s', (language, typed, day) => {
  expect(wordingFor(language).readDate(typed)).toBe(day);
});

test.each([
  ['de', '12,5', 12.5],
  ['de', '12.5', 12.5],
  ['de', '1.250,5', 1250.5],
  ['en', '12,5', 12.5],
  ['en', '1,250', 1250],
  ['en', '-0.125', -0.125],
  ['en', '1e3', undefined],
])('in %s, the typed number "%s" is %s', (language, typed, value) => {
  expect(wordingFor(language).readNumber(typed)).toBe(value);
});

test('what users wrote stays text inside a message', () => {
  const title = '{{count}} $t(common.save) <b>';
  expect(wordingFor('en').t('deletion.title', { title })).toBe(`Delete “${title}”?`);
});

import { expect, test } from 'vitest';

import { pathGiver } from './paths';

test.each([
  [['Evidence', '..', '../../a.pdf'], 'Evidence/_/a.pdf'],
  [['Evidence', 'C:\\Temp', 'a\nb?.pdf'], 'Evidence/C Temp/a b .pdf'],
  [['Evidence', 'Misc.', 'CON', 'nul.pdf'], 'Evidence/Misc/_CON/_nul.pdf'],
  [['Nachweise', 'Prüfung §8', 'Łódź.pdf'], 'Nachweise/Prüfung §8/Łódź.pdf'],
])('%j lies at %s', (names, path) => {
  expect(pathGiver()(...names)).toBe(path);
});

test('no file takes the place of another, whatever their case', () => {
  const pathFor = pathGiver();
  expect(['Scan.pdf', 'scan.PDF', 'Scan.pdf'].map((name) => pathFor(name))).toEqual([
    'Scan.pdf',
    'scan (2).PDF',
    'Scan (3).pdf',
  ]);
});

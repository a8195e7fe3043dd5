import { expect, test } from 'vitest';

import { Scenario } from '@/dev/Scenario';
import type { Kind } from '@/domain/records/types';
import { criteriaOf } from '@/domain/risks/criteria';
import { wordingFor } from '@/domain/wording/wording';
import { importInto } from '@/test/support/importing';

function column(kind: Kind, field: string, cells: string[], options: Parameters<typeof importInto>[2] = {}) {
  const rows = cells.map((cell, index) => `Row ${index}\t${cell}`);
  const result = importInto(
    kind,
    [`Title\t${wordingFor('en').field(kind, field)}`, ...rows].join('\n'),
    options,
  );
  return {
    ...result,
    values: result.records.map((record) => record[field]),
    asked: result.open.map(({ text }) => text),
  };
}

test.each([
  '2026-12-31',
  '31.12.2026',
  '31.12.26',
  '31/12/2026',
  '12/31/2026',
  '2026/12/31',
  '20261231',
  '31 Dec 2026',
  '31-Dec-26',
  '31. Dezember 2026',
  'Thursday, December 31st, 2026',
  '46387',
  '31.12.2026 23:30',
])('%s is the last day of 2026', (text) =>
  expect(column('measures', 'due', [text]).values).toEqual(['2026-12-31']),
);

test('the order of day and month comes from the column, or else from one question', () => {
  expect(column('measures', 'due', ['01/02/2027', '01/13/2027']).values).toEqual([
    '2027-01-02',
    '2027-01-13',
  ]);
  const cells = ['01/02/2027', '03/04/2027'];
  expect(column('measures', 'due', cells)).toMatchObject({
    values: [],
    asked: ['Due date: how are values like “01/02/2027” meant?'],
  });
  expect(column('measures', 'due', cells, { answers: { 'due/spelling': 'dayFirst' } }).values).toEqual([
    '2027-02-01',
    '2027-04-03',
  ]);
});

test('periods and impossible dates are asked about', () => {
  const cells = ['Q2/2027', 'Februar 2028', '2027'];
  expect(column('measures', 'due', [...cells, '31.02.2027']).asked).toHaveLength(2);
  expect(column('measures', 'due', cells, { answers: { 'due/period': 'last' } }).values).toEqual([
    '2027-06-30',
    '2028-02-29',
    '2027-12-31',
  ]);
});

test.each(['1234.5', '1234,5', '1,234.5', '1.234,5', '1 234,5', "1'234.5", '1.2345e3'])(
  '%s is 1234.5',
  (text) => expect(column('objectives', 'target', [text]).values).toEqual([1234.5]),
);

test('1.234 is read as its column is written, or else asked about', () => {
  expect(column('objectives', 'target', ['1.234', '2,5']).values).toEqual([1234, 2.5]);
  expect(column('objectives', 'target', ['1.234', '2.5']).values).toEqual([1.234, 2.5]);
  expect(column('objectives', 'target', ['1.234', '2']).asked).toHaveLength(1);
});

test('an unknown word is asked about once', () => {
  const cells = ['parked', 'Parked', 'ERLEDIGT'];
  expect(column('measures', 'status', cells).asked).toEqual(['Status: what does “parked” mean?']);
  expect(column('measures', 'status', cells, { answers: { 'status=parked': 'inProgress' } }).values).toEqual([
    'inProgress',
    'inProgress',
    'done',
  ]);
});

test.each(['6', '0', '2.5', '2-3', '4 times a year', '#N/A'])('the rating %s is asked about', (text) => {
  expect(column('risks', 'likelihood', ['3', text])).toMatchObject({
    values: [3],
    asked: [`Likelihood: what does “${text}” mean?`],
  });
});

test('a longer scale is asked for once, and each of its steps can still be changed', () => {
  const cells = ['4', '8', '10'];
  expect(column('risks', 'impact', cells).asked).toEqual(['Impact: which scale does the file use?']);
  const answers = { 'impact/top': 10, 'impact=8': 5 };
  expect(column('risks', 'impact', cells, { answers }).values).toEqual([2, 5, 5]);
});

test('a shorter scale is offered if no rating of a long list reaches our highest step', () => {
  const cells = [...'12312312'];
  expect(column('risks', 'impact', cells)).toMatchObject({
    values: cells.map(Number),
    questions: [{ key: 'impact/top', answer: 5 }],
  });
  expect(column('risks', 'impact', cells, { answers: { 'impact/top': 3 } }).values.join('')).toBe('13513513');
  const rows = cells.map((cell, index) => `Risk ${index};${cell};5`);
  expect(importInto('risks', ['Risk;Likelihood;Impact', ...rows].join('\n')).questions).toEqual([]);
});

test.each(['(next 1-3 years)', '(1-2 low, 3 medium, 4-5 high)', '(Q1-4)', 'in Europe'])(
  '“Likelihood %s” states no scale',
  (note) =>
    expect(importInto('risks', `Risk;Likelihood ${note}\nFlood;2`)).toMatchObject({
      records: [{ likelihood: 2 }],
      questions: [],
    }),
);

test("the organisation's own words for its steps need no question", () => {
  const scenario = new Scenario();
  scenario.set('criteria', 'criteria', {
    impact: { ...criteriaOf(scenario.records).impact, step5: { label: 'High', definition: '' } },
  });
  expect(column('risks', 'impact', ['high'], { scenario })).toMatchObject({ values: [5], questions: [] });
});

test('a source with its date is proposed, and a pending date is empty', () => {
  const { records, open } = importInto(
    'actions',
    'Action;Source;Due\nWrite it down;Internal audit 2026-09;Pending',
  );
  expect(open).toEqual([]);
  expect(records).toMatchObject([{ source: 'audit', due: null }]);
});

test("one number beyond our scale puts the scale's other numbers in question, in all its columns", () => {
  const text = 'Asset;C;I\nPayroll;5;4';
  expect(importInto('assets', text, { answers: { 'need=5': 4, 'need=4': 3 } }).records).toMatchObject([
    { c: 4, i: 3 },
  ]);
});

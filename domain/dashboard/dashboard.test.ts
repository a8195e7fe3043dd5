import { expect, test } from 'vitest';

import { Scenario } from '@/dev/Scenario';
import { mapValues } from '@/domain/collections';
import { select } from '@/domain/lists/select';
import { completeYear } from '@/test/support/completeYear';

import { countOf, figures, openByPhase, overdueFigures, totalOf } from './figures';
import { heatMaps } from './heatMap';
import { overdueWork } from './overdue';

const countsOf = (isms) => mapValues(figures, (_selection, figure) => countOf(figure, isms));
const totals = (isms) => mapValues(openByPhase, (parts) => totalOf(parts, isms));

function oneOfEachOpen() {
  const { scenario, audit } = completeYear();
  scenario.add('risks', { title: 'Unrated' });
  scenario.add('risks', { likelihood: 5, impact: 5, closedReason: 'Gone' });
  scenario.add('controls', { ref: 'X.1' });
  scenario.add('controls', { ref: 'X.2', applicable: true, implStatus: 'partial' });
  scenario.add('assets', { name: 'Printer', kind: 'secondary' });
  scenario.add('measures', { title: 'Late', due: '2027-01-07' });
  scenario.add('documents', { title: 'Old', reviewDate: '2027-01-07' });
  scenario.add('incidents', { title: 'Outage' });
  scenario.add('incidents', { title: 'Over', status: 'closed' });
  scenario.add('audits', { date: '2027-05-01' });
  scenario.add('reviews', { date: '2027-06-01' });
  scenario.add('objectives', { text: 'Unmeasured' });
  scenario.add('findings', { auditId: audit.id, text: 'No action' });
  scenario.add('actions', { text: 'Later still', due: '2027-01-01' });
  return scenario.isms;
}

test('a fresh install counts nothing', () => {
  expect(new Set(Object.values(countsOf(new Scenario().isms)))).toEqual(new Set([0]));
});

test('each phase counts what is open in it, and each number is the length of its list', () => {
  const isms = oneOfEachOpen();
  expect(totals(isms)).toEqual({ plan: 3, do: 5, check: 3, act: 3 });
  expect(countsOf(isms)).toMatchObject({ highRisks: 1, implementedControls: 1, applicableControls: 2 });
  expect(countsOf(isms)).toEqual(mapValues(figures, (selection) => select(selection, isms).length));
});

test('overdue work is listed as it is counted, the oldest first', () => {
  const isms = oneOfEachOpen();
  expect(overdueWork(isms).map(({ kind }) => kind)).toEqual(['actions', 'measures']);
  expect(totalOf(overdueFigures, isms)).toBe(2);
});

test.each([
  ['firstRating', { likelihood: 4, impact: 4, level: 'high' }],
  ['residual', { likelihood: 2, impact: 3, level: 'low' }],
])('the %s heat map leaves out closed risks and counts the unrated', (rating, cell) => {
  const isms = oneOfEachOpen();
  const { cells, unrated } = heatMaps[rating](isms);
  expect(cells.filter(({ count }) => count > 0)).toMatchObject([cell]);
  expect(unrated.count).toBe(1);
  for (const { count, selection } of [...cells, unrated]) expect(select(selection, isms)).toHaveLength(count);
});

import { expect, test } from 'vitest';

import { Scenario } from '@/dev/Scenario';
import { selection } from '@/domain/lists/list';
import { count } from '@/domain/lists/select';
import { wordingFor } from '@/domain/wording/wording';

import { chartOf } from './chart';
import { seriesInWords } from './inWords';
import { objectiveList } from './list';
import { measurementsOf, progressAt, progressOf, trendOf } from './progress';

function measured(values: Record<string, number>) {
  const scenario = new Scenario();
  const objective = scenario.add('objectives', {
    text: 'Click rate',
    direction: 'atMost',
    target: 5,
    baseline: 20,
    unit: '%',
  });
  for (const [date, value] of Object.entries(values))
    scenario.add('measurements', { objectiveId: objective.id, date, value });
  return { scenario, objective, measurements: measurementsOf(objective, scenario.records) };
}

test.each([
  ['atMost', 5, 20, 10, 'notMet', 67],
  ['atMost', 5, 20, 25, 'notMet', 0],
  ['atMost', 5, 20, 2, 'met', 100],
  ['atMost', 5, null, 5, 'met', null],
  ['atMost', 0, null, 1, 'notMet', null],
  ['atLeast', 80, null, 20, 'notMet', 25],
  ['atLeast', 80, 60, 70, 'notMet', 50],
  ['atLeast', 99.9, null, 99.8, 'notMet', 99],
  ['atLeast', 95, 99, 90, 'notMet', null],
  ['atLeast', 95, 95, 95, 'met', null],
  ['atLeast', 95, null, null, 'unmeasured', null],
  ['atLeast', null, null, 3, 'noTarget', null],
] as const)(
  '%s %s from %s, now at %s, is %s at %s per cent',
  (direction, target, baseline, value, state, percent) => {
    expect(progressAt({ direction, target, baseline }, value)).toEqual({ state, percent });
  },
);

test('the latest measurement is the one with the latest date', () => {
  const { scenario, objective } = measured({ '2026-12-01': 10, '2026-06-01': 17 });
  expect(progressOf(objective, scenario.records).percent).toBe(67);
  expect(trendOf(objective, scenario.records)).toBe('better');
});

test('a measurement stays current for the review interval', () => {
  const { scenario } = measured({ '2026-12-01': 10 });
  const unmeasured = selection(objectiveList, { measured: 'no' });
  expect(count(unmeasured, scenario.on('2027-12-01').isms)).toBe(0);
  expect(count(unmeasured, scenario.on('2027-12-02').isms)).toBe(1);
});

test('a risk owner measures their own objectives and no others', () => {
  const { scenario, objective } = measured({});
  const own = scenario.add('objectives', { text: 'Patching', ownerId: scenario.actor.id });
  scenario.as({ mode: 'server', role: 'riskOwner' });
  const measure = (objectiveId: string) =>
    scenario.add('measurements', { objectiveId, date: '2027-01-08', value: 0 });
  expect(measure(own.id).value).toBe(0);
  expect(() => measure(objective.id)).toThrow('forbidden');
});

test('the chart spaces its points by time, on a round scale that holds the target', () => {
  const { objective, measurements } = measured({ '2026-01-01': 20, '2026-01-02': 12.5, '2026-01-05': 20 });
  const { points, ticks, targetY } = chartOf(measurements, 5);
  expect(ticks.map(({ value }) => value)).toEqual([5, 10, 15, 20]);
  expect(points).toMatchObject([
    { x: 0, y: 1 },
    { x: 0.25, y: 0.5 },
    { x: 1, y: 1 },
  ]);
  expect(targetY).toBe(0);
  expect(seriesInWords(objective, measurements, wordingFor('en'))).toBe(
    'Chart of 3 measurements: from 20 % on 1 Jan 2026 to 20 % on 5 Jan 2026, target at most 5 %',
  );
});

test.each([0, -3, 0.001, 1e15])(
  'a single value of %s on its target lies in the middle of the chart',
  (value) => {
    const [point] = chartOf(measured({ '2026-01-01': value }).measurements, value).points;
    expect(point?.x).toBe(0.5);
    expect(point?.y).toBeGreaterThan(0.3);
    expect(point?.y).toBeLessThan(0.7);
  },
);

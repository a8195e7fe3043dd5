import { afterEach, expect, test, vi } from 'vitest';

import { Scenario } from '@/dev/Scenario';
import { dayOf } from '@/domain/calendar';
import { createFormats } from '@/domain/wording/formats';

import { measureStatus } from './measure';

afterEach(() => vi.unstubAllEnvs());

test('a measure due on 15 March is not overdue at 23:30 that day in Los Angeles', () => {
  vi.stubEnv('TZ', 'America/Los_Angeles');
  const measure = new Scenario().add('measures', { title: 'Patch', due: '2027-03-15' });
  expect(createFormats('en').date(measure.due)).toBe('15 Mar 2027');
  expect(measureStatus(measure, dayOf('2027-03-16T06:30:00.000Z'))).toBe('planned');
  expect(measureStatus(measure, dayOf('2027-03-16T07:00:00.000Z'))).toBe('overdue');
});

test('an overdue measure is in progress again once its date is moved', () => {
  const scenario = new Scenario();
  const measure = scenario.add('measures', { title: 'Patch', status: 'inProgress', due: '2027-01-10' });
  expect(measureStatus(measure, '2027-01-11')).toBe('overdue');
  expect(measureStatus(scenario.set('measures', measure.id, { due: '2027-02-01' }), '2027-01-11')).toBe(
    'inProgress',
  );
});

test('finishing a recurring measure dates it and plans one next round for the same risks', () => {
  const scenario = new Scenario();
  const worker = scenario.add('users', { displayName: 'Worker' });
  const { id } = scenario.add('measures', {
    title: 'Test restore',
    recurrence: 'monthly',
    due: '2026-10-31',
    responsibleId: worker.id,
  });
  const risk = scenario.add('risks', { measureIds: [id] });

  scenario.as({ id: worker.id, role: 'auditor', mode: 'server' });
  for (const status of ['done', 'planned', 'done']) scenario.set('measures', id, { status });

  const [finished, next, ...more] = scenario.records.all('measures');
  expect(finished.completedOn).toBe('2027-01-08');
  expect(next).toMatchObject({
    title: 'Test restore',
    status: 'planned',
    due: '2027-01-31',
    previousRoundId: id,
  });
  expect(more).toEqual([]);
  expect(scenario.get('risks', risk.id).measureIds).toEqual([id, next.id]);
});

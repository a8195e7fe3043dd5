import { afterEach, expect, test, vi } from 'vitest';

import { Scenario } from '@/dev/Scenario';
import { dayOf } from '@/domain/calendar';
import { requestTreatment } from '@/domain/risks/signing';
import { createFormats } from '@/domain/wording/formats';
import { edit } from '@/domain/writing/edit';
import { planUndo } from '@/domain/writing/undo';

import { measureStatus } from './measure';

/** Answers with the next round. */
function finish(id: string, scenario: Scenario) {
  scenario.set('measures', id, { status: 'done' });
  return scenario.records.where('measures', 'previousRoundId', id)[0];
}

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

test.each([
  ['monthly', ['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30', '2027-05-31']],
  ['monthly', ['2027-01-30', '2027-02-28', '2027-03-30']],
  ['monthly', ['2027-01-28', '2027-02-28', '2027-03-28']],
  ['yearly', ['2028-02-29', '2029-02-28', '2030-02-28', '2031-02-28', '2032-02-29']],
] as const)('a short month does not shift later rounds: %s, %j', (recurrence, days) => {
  const scenario = new Scenario();
  let round = scenario.add('measures', { title: 'Patch', recurrence, due: days[0] });
  for (const day of days.slice(1)) {
    round = finish(round.id, scenario);
    expect(round.due).toBe(day);
  }
});

test('a due date that was moved by hand sets a new rhythm', () => {
  const scenario = new Scenario();
  const first = scenario.add('measures', { title: 'Patch', recurrence: 'monthly', due: '2027-01-31' });
  const { id } = scenario.set('measures', finish(first.id, scenario).id, { due: '2027-02-15' });
  expect(finish(id, scenario).due).toBe('2027-03-15');
});

test('a next round answers no request for treatment, and such a request keeps nobody from finishing', () => {
  const scenario = new Scenario();
  const worker = scenario.add('users', { displayName: 'Worker' });
  const { id } = scenario.add('measures', { title: 'Drill', recurrence: 'yearly', responsibleId: worker.id });
  const risk = scenario.add('risks', { measureIds: [id] });
  scenario.write([requestTreatment(risk, 'Drills are not enough', scenario.actor)]);

  scenario.as({ id: worker.id, role: 'auditor', mode: 'server' }).set('measures', id, { status: 'done' });
  expect(scenario.get('risks', risk.id)).toMatchObject({
    measureIds: [id, expect.any(String)],
    treatmentRequest: 'Drills are not enough',
  });
});

test('whoever finished a recurring measure can undo that, but cannot otherwise unlink its next round', () => {
  const scenario = new Scenario();
  const worker = scenario.add('users', { displayName: 'Worker' });
  const { id } = scenario.add('measures', { title: 'Drill', recurrence: 'yearly', responsibleId: worker.id });
  const risk = scenario.add('risks', { measureIds: [id] });
  scenario.as({ id: worker.id, role: 'auditor', mode: 'server' });
  const changes = scenario.write([edit('measures', id, { status: 'done' })]);

  expect(() => scenario.set('risks', risk.id, { measureIds: [id] })).toThrow('forbidden');
  scenario.write(planUndo(changes, scenario.records).edits);
  expect(scenario.records.all('measures')).toMatchObject([{ status: 'planned' }]);
  expect(scenario.get('risks', risk.id).measureIds).toEqual([id]);
});

test('a next round follows the links that were changed in the same save', () => {
  const scenario = new Scenario();
  const { id } = scenario.add('measures', { title: 'Drill', recurrence: 'yearly' });
  const [left, joined] = [scenario.add('risks', { measureIds: [id] }), scenario.add('risks')];
  scenario.write([
    edit('measures', id, { status: 'done' }),
    edit('risks', left.id, { measureIds: [] }),
    edit('risks', joined.id, { measureIds: [id] }),
  ]);
  expect(scenario.records.all('risks').map(({ measureIds }) => measureIds.length)).toEqual([0, 2]);
});

test('finishing two recurring measures of one risk at once links both next rounds', () => {
  const scenario = new Scenario();
  const ids = ['Drill', 'Restore'].map(
    (title) => scenario.add('measures', { title, recurrence: 'yearly' }).id,
  );
  const risk = scenario.add('risks', { measureIds: ids });
  scenario.write([requestTreatment(risk, 'More', scenario.actor)]);
  scenario.write(ids.map((id) => edit('measures', id, { status: 'done' })));
  expect(scenario.get('risks', risk.id)).toMatchObject({
    measureIds: scenario.records.all('measures').map(({ id }) => id),
    treatmentRequest: 'More',
  });
});

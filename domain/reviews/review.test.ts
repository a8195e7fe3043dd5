import { expect, test } from 'vitest';

import { Scenario } from '@/dev/Scenario';
import { raiseFromDecision } from '@/domain/actions/raise';
import { canUndo } from '@/domain/writing/undo';

import { factsOf } from './facts';
import { finalise } from './finalising';

function reviewed(scenario = new Scenario(), date = '2027-01-08') {
  const review = scenario.add('reviews', { date, decisions: [{ text: 'Hire', actionId: null }] });
  const stored = () => scenario.get('reviews', review.id);
  function fact(name: string) {
    const figure = factsOf(stored(), scenario.isms).figures.find((each) => each.name === name);
    return [figure?.current, figure?.previous];
  }
  return {
    scenario,
    review,
    stored,
    fact,
    sign: () => scenario.write((context) => [finalise(review, context)]),
  };
}

test('the facts cover the time since the last review, beside the period before', () => {
  const { scenario, stored, fact } = reviewed();
  for (const date of ['2025-06-01', '2026-01-10', '2026-01-11', '2026-06-01', '2027-01-08', '2027-01-09']) {
    const audit = scenario.add('audits', { date, status: 'done' });
    scenario.add('findings', { auditId: audit.id, text: 'Gap' });
    scenario.add('incidents', { title: 'Outage', awareAt: new Date(`${date}T23:30`).toISOString() });
  }
  expect(fact('auditsDone')).toEqual([5, null]);

  scenario.add('reviews', { date: '2026-01-10' });
  expect(factsOf(stored(), scenario.isms).since).toBe('2026-01-11');
  for (const name of ['auditsDone', 'nonconformities', 'incidents']) expect(fact(name)).toEqual([3, 2]);
  expect(fact('nonconformitiesOpen')).toEqual([6, null]);
});

test('only a scope version that differs from the one before counts as a change', () => {
  const { scenario, fact } = reviewed();
  scenario.set('scope', 'scope', { statement: 'Grid', issuesExt: 'NIS2' });
  scenario.set('scope', 'scope', { statement: 'Grid and billing' });
  expect([fact('scopeChanges')[0], fact('issueChanges')[0], fact('partyChanges')[0]]).toEqual([1, 0, 0]);
});

test('finalising freezes the facts, and the next review stands beside them', () => {
  const { scenario, fact, sign } = reviewed();
  scenario.add('risks', { likelihood: 4, impact: 4 });
  sign();
  scenario.add('risks', { likelihood: 5, impact: 5 });
  expect(fact('risksHigh')).toEqual([1, null]);
  expect(reviewed(scenario, '2028-01-08').fact('risksHigh')).toEqual([2, 1]);
});

test.each([
  { title: 'Other' },
  { finalisedAt: null },
  { decisions: [] },
  { deleted: true },
  { facts: { since: null, figures: [] } },
])('a finalised review refuses %j', (values) => {
  const { scenario, review, sign } = reviewed();
  expect(canUndo(sign())).toBe(false);
  expect(() => scenario.set('reviews', review.id, values)).toThrow('frozen');
});

test('a decision of a finalised review can still raise its action', () => {
  const { scenario, review, stored, sign } = reviewed();
  sign();
  scenario.write((context) => raiseFromDecision(stored(), 0, context));
  expect(scenario.records.all('actions')).toMatchObject([
    { id: stored().decisions[0]?.actionId, text: 'Hire', source: 'review', sourceId: review.id },
  ]);
});

test('a decision is an earlier one only for the reviews after it', () => {
  const { scenario, stored, fact } = reviewed();
  scenario.write((context) => raiseFromDecision(stored(), 0, context));
  expect(fact('decisionsOpen')[0]).toBe(0);
  expect(reviewed(scenario, '2027-07-01').fact('decisionsOpen')[0]).toBe(1);

  scenario.add('actions', { text: 'From minutes on paper', source: 'review' });
  expect(fact('decisionsOpen')[0]).toBe(1);
});

test('"Acting as" decides who finalises in standalone mode', () => {
  const { scenario, stored, sign } = reviewed();
  for (const role of ['auditor', 'riskOwner'] as const) {
    scenario.as({ role });
    expect(sign).toThrow('cannotFinalise');
  }
  scenario.as({ role: 'management' });
  sign();
  expect(stored()).toMatchObject({ finalisedBy: scenario.actor.id, finalisedRole: 'management' });
});

test('a review cannot be finalised before its date', () => {
  expect(reviewed(new Scenario(), '2027-01-09').sign).toThrow('notHeldYet');
});

test('an event that is entered after its period was finalised counts once, in the next review', () => {
  const { scenario, fact, sign } = reviewed();
  const addAudit = (date: string) => scenario.add('audits', { date, status: 'done' });
  const first = addAudit('2026-11-01');
  sign();
  addAudit('2026-12-01');
  addAudit('2027-03-01');

  const second = reviewed(scenario.on('2028-01-08'), '2028-01-08');
  second.sign();
  const third = reviewed(scenario, '2029-01-08');
  expect([fact, second.fact, third.fact].map((of) => of('auditsDone')[0])).toEqual([1, 2, 0]);

  scenario.set('audits', first.id, { deleted: true });
  addAudit('2028-03-01');
  expect(third.fact('auditsDone')).toEqual([1, 2]);
});

import { expect, test } from 'vitest';

import { Scenario } from '@/dev/Scenario';
import { findingState } from '@/domain/audits/state';
import { type Filters, selection } from '@/domain/lists/list';
import { count } from '@/domain/lists/select';
import type { WriteContext } from '@/domain/writing/edit';

import { actionList } from './list';
import { raiseFollowUp, raiseFromFinding, raiseFromIncident, type Raising } from './raise';

function audited(type: 'nonconformity' | 'opportunity' = 'nonconformity') {
  const scenario = new Scenario();
  const audit = scenario.add('audits', { date: '2027-01-08' });
  const finding = scenario.add('findings', { auditId: audit.id, type, text: 'Old accounts' });
  function raise(how = (context: WriteContext): Raising => raiseFromFinding(finding, context)) {
    const edits = how(scenario.context);
    scenario.write(edits);
    return scenario.get('actions', edits[0].id);
  }
  return {
    scenario,
    finding,
    raise,
    state: () => findingState(finding, scenario.records),
    listed: (filters: Filters) => count(selection(actionList, filters), scenario.isms),
  };
}

test('a nonconformity raises a corrective action that links back', () => {
  const { finding, raise, state } = audited();
  expect(state()).toBe('needsAction');
  expect(raise()).toMatchObject({
    source: 'audit',
    sourceId: finding.id,
    kind: 'corrective',
    raisedOn: '2027-01-08',
  });
  expect(state()).toBe('open');
});

test('an opportunity needs no action, and raises an improvement', () => {
  const { raise, state } = audited('opportunity');
  expect(state()).toBe('noted');
  expect(raise().kind).toBe('improvement');
});

test('raising twice gives one action, until someone has worked on it', () => {
  const { scenario, raise } = audited();
  const first = raise();
  expect(raise()).toBe(first);
  scenario.set('actions', first.id, { due: '2027-02-01' });
  expect(raise().ref).toBe('CA-002');
});

test('an ineffective action keeps its finding open until a follow-up proves effective', () => {
  const { scenario, raise, state, listed } = audited();
  const action = scenario.set('actions', raise().id, {
    status: 'done',
    rootCause: 'No process',
    effective: false,
  });
  expect(state()).toBe('open');
  scenario.set('actions', action.id, { status: 'verified' });
  expect([state(), listed({ open: 'yes' }), listed({ flag: 'noFollowUp' })]).toEqual(['open', 1, 1]);

  const followUp = raise((context) => raiseFollowUp(action, context));
  expect([state(), listed({ open: 'yes' }), listed({ flag: 'noFollowUp' })]).toEqual(['open', 1, 0]);
  scenario.set('actions', followUp.id, { status: 'verified', rootCause: 'No trigger', effective: true });
  expect([state(), listed({ open: 'yes' })]).toEqual(['closed', 0]);

  scenario.set('actions', followUp.id, { deleted: true });
  expect(state()).toBe('open');
});

test('ineffective actions that follow each other close nothing', () => {
  const { scenario, raise, state } = audited();
  const failed = { text: 'Try', status: 'verified', rootCause: 'Unknown', effective: false } as const;
  const first = raise();
  const second = scenario.add('actions', { ...failed, followsActionId: first.id });
  scenario.set('actions', first.id, { ...failed, followsActionId: second.id });
  expect(state()).toBe('open');
});

test('done needs the root cause, and verified needs the result and notes who and when', () => {
  const { scenario, raise } = audited();
  const { id } = raise();
  expect(() => scenario.set('actions', id, { status: 'done' })).toThrow('needsRootCause');
  expect(scenario.set('actions', id, { status: 'done', rootCause: 'No process' }).completedOn).toBe(
    '2027-01-08',
  );
  expect(() => scenario.set('actions', id, { status: 'verified' })).toThrow('needsEffectiveness');
  expect(scenario.on('2027-03-01').set('actions', id, { status: 'verified', effective: true })).toMatchObject(
    {
      verifiedBy: scenario.actor.id,
      verifiedOn: '2027-03-01',
    },
  );
  expect(scenario.set('actions', id, { status: 'open' })).toMatchObject({
    effective: null,
    verifiedOn: null,
  });
});

test('the work and its check each fall overdue the day after their date', () => {
  const { scenario, raise, listed } = audited();
  const { id } = scenario.set('actions', raise().id, { due: '2027-01-08', verifyOn: '2027-01-09' });
  expect(listed({ status: 'overdue' })).toBe(0);
  scenario.on('2027-01-09');
  expect(listed({ status: 'overdue' })).toBe(1);
  scenario.set('actions', id, { status: 'done', rootCause: 'No process' });
  expect([listed({ status: 'overdue' }), listed({ flag: 'checkLate' })]).toEqual([0, 0]);
  scenario.on('2027-01-10');
  expect(listed({ flag: 'checkLate' })).toBe(1);
});

test('a risk owner who raises an action from an incident becomes responsible for it', () => {
  const { scenario, raise } = audited();
  const incident = scenario.as({ mode: 'server', role: 'riskOwner' }).add('incidents', { title: 'Outage' });
  expect(raise((context) => raiseFromIncident(incident, context))).toMatchObject({
    source: 'incident',
    sourceId: incident.id,
    responsibleId: scenario.actor.id,
  });
});

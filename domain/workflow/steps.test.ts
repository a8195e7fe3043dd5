import { expect, test } from 'vitest';

import { Scenario } from '@/dev/Scenario';
import { completeYear } from '@/test/support/completeYear';

import { nextStep, stepNames, stepProgress } from './steps';

const stepsIn = (state, { isms }) => stepNames.filter((name) => stepProgress(name, isms).state === state);

test('an empty workspace has started none of the eleven steps, and begins with the scope', () => {
  const scenario = new Scenario();
  expect(stepsIn('notStarted', scenario)).toHaveLength(11);
  expect(nextStep(scenario.isms).name).toBe('scope');
});

test('when thirteen months pass, assessment, acceptance, audit and review are no longer done', () => {
  const { scenario } = completeYear();
  expect(nextStep(scenario.isms)).toBeUndefined();
  scenario.on('2028-02-08');
  expect(stepsIn('inProgress', scenario)).toEqual(['assessment', 'acceptance', 'audit', 'review']);
  expect(stepsIn('done', scenario)).toHaveLength(7);
});

test.each([
  ['scope', 'frameworkChosen', 'scope', { frameworks: [] }],
  ['assets', 'assetsLinked', 'secondary', { primaryIds: [] }],
  ['assets', 'assetsOwned', 'primary', { ownerId: null }],
  ['threats', 'primariesThreatened', 'secondary', { primaryIds: [] }],
  ['threats', 'vulnerabilityLinked', 'vulnerability', { assetIds: [] }],
  ['treatment', 'residualsRated', 'risk', { resImpact: null }],
  ['treatment', 'treatmentsHaveMeasures', 'risk', { measureIds: [] }],
  ['acceptance', 'risksAccepted', 'risk', { closedReason: 'The only risk is gone' }],
  ['soa', 'controlsJustified', 'control', { justification: '' }],
  ['objectives', 'measurementsLogged', 'measurement', { deleted: true }],
  ['audit', 'auditDone', 'audit', { kind: 'supplier' }],
  ['audit', 'nonconformitiesActedOn', 'action', { deleted: true }],
  ['improvement', 'actionsOnTime', 'improvement', { due: '2027-01-07' }],
])('%s falls back and says that it lacks %s', (step, gap, name, values) => {
  const { scenario, change } = completeYear();
  change(name, values);
  expect(stepProgress(step, scenario.isms)).toMatchObject({ state: 'inProgress', gaps: [{ name: gap }] });
});

test('a retained risk needs no measure, and an audit may find nothing', () => {
  const { scenario, change } = completeYear();
  change('risk', { treatment: 'retain', measureIds: [] });
  change('finding', { deleted: true });
  expect(stepsIn('inProgress', scenario)).toEqual(['acceptance']);
});

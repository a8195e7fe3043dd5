import { expect, test } from 'vitest';

import { grundschutzScenario, tablesOf, verdictOn, withAllFrameworks } from '@/test/support/frameworks';

import { checkResults } from './documents/checkResults';
import { implementationPlan } from './documents/implementationPlan';
import { modelling } from './documents/modelling';
import { protectionNeeds } from './documents/protectionNeeds';
import { answer, requirementsOf } from './requirements';

const servers = { section: 'SYS.1 Servers', catalogue: 'Basic' };

function modelled() {
  const { scenario, serverId } = grundschutzScenario();
  withAllFrameworks(scenario).set('assets', serverId, { modules: [servers] });
  const requirements = () => requirementsOf(scenario.get('assets', serverId), scenario.records);
  const give = (...statuses) =>
    scenario.write(statuses.map((status, index) => answer(requirements()[index], status)));
  return {
    scenario,
    serverId,
    requirements,
    give,
    standings: () => requirements().map(({ standing }) => standing),
  };
}

test('answers outlast taking the module or the framework away, and a new requirement applies at once', () => {
  const { scenario, serverId, give, standings } = modelled();
  give('yes', 'no');
  scenario.set('assets', serverId, { modules: [] });
  scenario.set('scope', 'scope', { frameworks: [] });
  expect(standings()).toEqual([]);

  withAllFrameworks(scenario).set('assets', serverId, { modules: [{ ...servers, catalogue: '' }] });
  scenario.add('controls', { ref: 'SYS.1.4', ...servers });
  expect(standings()).toEqual(['yes', 'no', 'unanswered', 'unanswered']);
});

test('a requirement has one answer for each asset, dated when it is given', () => {
  const { scenario, serverId, requirements, give } = modelled();
  const [{ id, control }, other] = requirements();
  give('no');
  scenario.on('2027-02-01');
  expect(scenario.set('requirementChecks', id, { note: 'Soon' }).checkedOn).toBe('2027-01-08');
  expect(scenario.set('requirementChecks', id, { status: 'yes' }).checkedOn).toBe('2027-02-01');
  expect(() => scenario.add('requirementChecks', { assetId: serverId, controlId: control.id })).toThrow(
    'invalid',
  );
  expect(() => scenario.set('requirementChecks', id, { controlId: other.control.id })).toThrow('invalid');
});

test('a risk owner answers only for their own assets', () => {
  const { scenario, serverId, give, standings } = modelled();
  scenario.as({ mode: 'server', role: 'riskOwner' });
  expect(() => give('yes')).toThrow('forbidden');
  scenario.as({ role: 'officer' }).set('assets', serverId, { ownerId: scenario.actor.id });
  scenario.as({ role: 'riskOwner' });
  give('yes');
  expect(standings()[0]).toBe('yes');
});

test('the checks, A.4 and A.6 agree on what is open', () => {
  const { scenario, requirements, give } = modelled();
  expect(verdictOn('grundschutz.answered', scenario)).toEqual(['open', 'Server']);
  give('dispensable', 'no', 'partly');
  const measure = scenario.add('measures', { title: 'Collect logs', due: '2027-03-01' });
  scenario.set('requirementChecks', requirements()[2].id, { measureIds: [measure.id] });

  expect(verdictOn('grundschutz.answered', scenario)).toEqual(['met']);
  expect(verdictOn('grundschutz.dispensable', scenario)).toEqual(['open', 'SYS.1.1 Access – Server']);
  expect(verdictOn('grundschutz.planned', scenario)).toEqual(['open', 'SYS.1.2 Updates – Server']);
  expect(tablesOf(checkResults, scenario)[0]).toMatchObject([{ Yes: 0, Partly: 1, No: 1, 'Not needed': 1 }]);
  expect(tablesOf(implementationPlan, scenario)[0]).toMatchObject([
    { Requirement: 'Logging', Measure: 'M-001 Collect logs' },
    { Requirement: 'Updates', Measure: 'No measure' },
  ]);
});

test('a module that its catalogue no longer holds is pointed out', () => {
  const { scenario, serverId } = modelled();
  scenario.set('assets', serverId, { modules: [servers, { ...servers, section: 'SYS.9 Fax' }] });
  expect(verdictOn('grundschutz.modulesExist', scenario)).toEqual(['open', 'Server']);
  expect(tablesOf(modelling, scenario)).toMatchObject([
    [{ Requirements: 3 }, { Requirements: 'No longer in the catalogue' }],
    [],
    [{ Module: 'NET.1 Networks' }],
  ]);
});

test('A.2 prints steps 1 and 2 as normal, and a high need calls for a rated risk', () => {
  const { scenario, serverId } = modelled();
  const data = scenario.add('assets', { name: 'Data', c: 1, i: 2, a: 4 });
  scenario.set('assets', serverId, { primaryIds: [data.id] });
  expect(tablesOf(protectionNeeds, scenario)[0][0]).toMatchObject({
    Confidentiality: 'Normal',
    Integrity: 'Normal',
    Availability: 'Very high',
    'Rationale for availability': 'Maximum principle: AS-002 Data',
  });
  expect(verdictOn('grundschutz.rationales', scenario)).toEqual(['open', 'Data']);

  const risk = scenario.add('risks', { assetId: serverId });
  expect(verdictOn('grundschutz.analysed', scenario)).toEqual(['open', 'Server', 'Data']);
  scenario.set('risks', risk.id, { likelihood: 2, impact: 4 });
  expect(verdictOn('grundschutz.analysed', scenario)).toEqual(['met']);
});

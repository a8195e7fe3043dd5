import { expect, test } from 'vitest';

import { tablesOf, verdictOn, withAllFrameworks } from '@/test/support/frameworks';

import { securityConcept } from './securityConcept';

function operator() {
  const scenario = withAllFrameworks();
  scenario.set('scope', 'scope', { networks: 'Fibre', tkgCatalogue: 'Telecom' });
  const router = scenario.add('assets', { name: 'Router', criticalComponent: true });
  const control = scenario.add('controls', { ref: 'T.1', catalogue: 'Telecom' });
  scenario.add('controls', { ref: 'X.1', catalogue: 'Other' });
  scenario.add('measures', { title: 'Lifeguard' });
  scenario.add('risks', { title: 'Outage', assetId: router.id });
  return {
    scenario,
    router,
    control,
    measure: scenario.add('measures', { title: 'Second path', controlIds: [control.id] }),
    tapping: scenario.add('risks', { title: 'Tapping', tkgConcerns: ['secrecy'] }),
    pool: scenario.add('risks', { title: 'Pool closes' }),
  };
}

test('the security concept holds what concerns the network, and nothing else of the ISMS', () => {
  expect(tablesOf(securityConcept, operator().scenario)).toMatchObject([
    [{ Name: 'Router' }],
    [{ Risk: 'Outage' }, { Risk: 'Tapping' }],
    [{ Identifier: 'T.1', Measures: 'M-002' }],
    [{ Title: 'Second path' }],
  ]);
});

test.each([
  ['assets', 'router', { criticalComponent: false }, 'Router'],
  ['risks', 'tapping', { tkgConcerns: [] }, 'Tapping'],
  ['controls', 'control', { catalogue: 'Other', title: 'Redundancy' }, 'Redundancy'],
  ['measures', 'measure', { controlIds: [] }, 'Second path'],
] as const)(
  'one of the %s that leaves the concept counts until the next submission',
  (kind, name, values, title) => {
    const { scenario, ...held } = operator();
    scenario.set('scope', 'scope', { submittedOn: '2027-01-08' });
    scenario.on('2027-02-01').set(kind, held[name].id, values);
    expect(verdictOn('tkg.unchanged', scenario)).toEqual(['open', title]);

    scenario.set('scope', 'scope', { submittedOn: '2027-02-01' });
    scenario.on('2027-03-01').set(kind, held[name].id, { description: 'No longer part of the network' });
    expect(verdictOn('tkg.unchanged', scenario)).toEqual(['met']);
  },
);

test('only what the concept holds counts as changed since submission, deletions included', () => {
  const { scenario, measure, tapping, pool } = operator();
  expect(verdictOn('tkg.unchanged', scenario)).toEqual(['noData']);

  scenario.on('2027-02-01').set('scope', 'scope', { submittedOn: '2027-01-08', issuesInt: 'Few staff' });
  scenario.set('risks', pool.id, { impact: 2 });
  expect(verdictOn('tkg.unchanged', scenario)).toEqual(['met']);

  scenario.set('scope', 'scope', { networks: 'Fibre and radio' });
  scenario.set('risks', tapping.id, { deleted: true });
  scenario.set('measures', measure.id, { status: 'done' });
  expect(verdictOn('tkg.unchanged', scenario)).toEqual(['open', 'Context & scope', 'Tapping', 'Second path']);

  scenario.set('scope', 'scope', { submittedOn: '2027-02-01' });
  expect(verdictOn('tkg.unchanged', scenario)).toEqual(['met']);
});

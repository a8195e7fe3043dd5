import { expect, test } from 'vitest';

import { Scenario } from '@/dev/Scenario';
import { edit } from '@/domain/writing/edit';
import { languages, textsIn } from '@/locales';
import { completeYear } from '@/test/support/completeYear';

import { iso27001Checks, rules } from './iso27001';
import { keepOutside, withdrawAnswer } from './outsideAnswer';
import { metCount, readinessOf, resultOf } from './results';

const result = (id, scenario) =>
  resultOf(
    iso27001Checks.find((check) => check.id === id),
    scenario.isms,
  );

/** The record to change, how, and the record that then fails if it is another. */
const faults = {
  issuesNamed: ['scope', { issuesExt: '  ' }],
  climateDecided: ['scope', { climateRelevant: null }],
  partiesNamed: ['scope', { parties: [{ name: 'Customers', requirement: '' }] }],
  scopeStated: ['scope', { interfaces: '' }],
  scopeExclusionsJustified: ['scope', { exclusions: 'The canteen' }],
  scopeApproved: ['scope', { statement: 'The gas grid' }],
  policyApproved: ['policy', { version: '2' }],
  rolesNamed: ['manager', { active: false }, null],
  nothingWithLeavers: ['owner', { active: false }, 'risk'],
  risksOwned: ['risk', { ownerId: null }],
  risksRated: ['risk', { impact: null }],
  keyAssetsAssessed: ['risk', { assetId: null }, 'primary'],
  optionsChosen: ['risk', { treatment: null }],
  treatmentsHaveMeasures: ['doneMeasure', { deleted: true }, 'risk'],
  measuresPlanned: ['measure', { due: null }],
  residualsPlausible: ['risk', { resLikelihood: 5, resImpact: 5 }],
  risksAccepted: ['risk', { resLikelihood: 3, resImpact: 2 }],
  closedRisksAccepted: ['risk', { impact: 5, closedReason: 'Tired of it' }],
  annexADecided: ['control', { applicable: null }],
  exclusionsJustified: ['control', { applicable: false, justification: ' ' }],
  inclusionsJustified: ['control', { justification: '' }],
  exclusionsUnused: ['control', { applicable: false }],
  controlsHaveMeasures: ['doneMeasure', { deleted: true }, 'control'],
  implementationShown: ['doneMeasure', { status: 'planned' }, 'control'],
  soaReleased: ['control', { implStatus: 'partial' }, null],
  objectivesPlanned: ['objective', { plan: '' }],
  competenceShown: ['competence', { reviewDate: '2027-01-07' }],
  awarenessShown: ['awareness', { address: '' }],
  documentsControlled: ['policy', { ownerId: null }],
  documentsReviewed: ['policy', { reviewDate: '2027-01-07' }],
  assessmentsCurrent: ['risk', { assessedOn: '2026-01-07' }],
  measuresOnTime: ['measure', { due: '2027-01-07' }],
  measuresDated: ['doneMeasure', { completedOn: null }],
  objectivesMeasured: ['measurement', { date: '2026-01-07' }, 'objective'],
  auditConcluded: ['audit', { conclusion: '' }],
  clausesAudited: ['audit', { date: '2024-01-07' }, null],
  auditorImpartial: ['auditor', { role: 'officer' }, 'audit'],
  reviewFinalised: ['manager', { role: 'riskOwner' }, null],
  improvementRaised: ['improvement', { raisedOn: '2026-01-07' }],
  nonconformitiesActedOn: ['action', { deleted: true }, 'finding'],
  causesNamed: ['action', { rootCause: '' }],
  effectivenessChecked: ['action', { status: 'done', verifyOn: '2027-01-07' }],
  failuresFollowedUp: ['action', { effective: false }],
};

const year = completeYear();

test('a complete year meets every check, and each check has a fault below', () => {
  const ids = iso27001Checks.map(({ id }) => id);
  expect(ids.filter((id) => result(id, year.scenario).state !== 'met')).toEqual([]);
  expect(ids.toSorted()).toEqual(Object.keys(rules).sort());
  expect(ids.filter((id) => !faults[id])).toEqual(['criteriaApproved']);
});

// Past the write path, which refuses some of these, though two merged edits can still bring them about.
test.each(Object.entries(faults))(
  '%s opens, and lists what fails it',
  (id, [name, values, failing = name]) => {
    const { records, today } = year.scenario.isms;
    const { kind, record } = records.find(year[name].id);
    const found = result(id, {
      isms: { records: records.with([{ kind, record: { ...record, ...values } }]), today },
    });
    expect(found.state).toBe('open');
    if (failing) expect(found.failing.map((entry) => entry.record.id)).toContain(year[failing].id);
  },
);

test('changed criteria need a new approval', () => {
  const { scenario } = completeYear();
  scenario.set('criteria', 'criteria', { acceptThreshold: 4 });
  expect(result('criteriaApproved', scenario).state).toBe('open');
});

test('an empty workspace shows no progress', () => {
  const results = readinessOf(new Scenario().isms);
  expect(results.length).toBe(iso27001Checks.length);
  expect(metCount(results)).toBe(0);
});

test('a lower residual needs a measure, and an avoided risk may be closed unsigned', () => {
  const { scenario, change } = completeYear();
  change('risk', { measureIds: [] });
  expect(result('residualsPlausible', scenario).state).toBe('open');
  change('risk', { treatment: 'avoid', closedReason: 'Site given up' });
  expect(result('closedRisksAccepted', scenario).state).toBe('met');
  expect(result('risksAccepted', scenario).state).toBe('noData');
});

test('what has no record is named: identifiers and clauses', () => {
  const { scenario, change, audit } = completeYear();
  scenario.write([edit('controls', 'A.8.34', { deleted: true })]);
  change('audit', { clauses: audit.clauses.filter((clause) => !['7.4', 'A.5'].includes(clause)) });
  expect(result('annexADecided', scenario)).toMatchObject({ state: 'open', missing: ['A.8.34'] });
  expect(result('clausesAudited', scenario)).toMatchObject({ state: 'open', missing: ['7.4'] });
});

test('only the officer can answer a check with a reference, and can take that back', () => {
  const scenario = new Scenario().as({ mode: 'server', role: 'management' });
  expect(() => scenario.write([keepOutside('competenceShown', 'Files')])).toThrow('forbidden');
  scenario.as({ role: 'officer' });
  expect(() => scenario.write([keepOutside('competenceShown', ' ')])).toThrow('required');

  for (const reference of ['Personnel files', 'The training portal']) {
    scenario.write([keepOutside('competenceShown', reference)]);
    expect(result('competenceShown', scenario)).toMatchObject({ state: 'met', answer: { reference } });
    scenario.write([withdrawAnswer('competenceShown')]);
    expect(result('competenceShown', scenario).state).toBe('noData');
  }
});

test.each(languages)('no text in %s calls anything compliant', (language) => {
  expect(Object.values(textsIn(language)).filter((text) => /compliant|konform(?!ität)/i.test(text))).toEqual(
    [],
  );
});

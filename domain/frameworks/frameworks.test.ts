import { describe, expect, test } from 'vitest';

import { Scenario } from '@/dev/Scenario';
import { assetList } from '@/domain/assets/list';
import { keysOf, pick } from '@/domain/collections';
import { registerSheet } from '@/domain/export/registerSheet';
import { selection } from '@/domain/lists/list';
import { select } from '@/domain/lists/select';
import { readinessOf } from '@/domain/readiness/results';
import { kinds } from '@/domain/records/descriptions';
import { reportCatalogue } from '@/domain/reports/catalogue';
import { composeReport } from '@/domain/reports/report';
import { scopeVersionsOf } from '@/domain/scope/scope';
import { atOnce } from '@/domain/steps';
import { wordingFor } from '@/domain/wording/wording';
import { sampleValues } from '@/test/server/support/samples';
import { withAllFrameworks } from '@/test/support/frameworks';
import { importInto } from '@/test/support/importing';

import { chosenFrameworkIds, fieldsAddedBy, shownFieldsOf } from './chosen';
import { frameworkIds } from './fields';
import { chosenFrameworks } from './frameworks';

const wording = wordingFor('en');

const inView = ({ records, isms }: Scenario) => [
  ...kinds.flatMap((kind) => shownFieldsOf(kind, records).map(({ name }) => wording.field(kind, name))),
  ...readinessOf(isms).map(({ check }) => wording.t(check.clause)),
  ...reportCatalogue(records).map(({ title }) => wording.t(title)),
  ...chosenFrameworks(records).flatMap(({ offers }) => offers),
];

const brought = {
  iso27001: [wording.t('clauses.4.1'), 'annexA', 'clausePicker'],
  iso27005: ['Risk source', 'Protection goals hit', 'ISO/IEC 27005', 'Risk scenarios'],
  iso31000: ['Objective affected', 'Impact 1: loss up to', 'ISO 31000', 'Risk summary for management'],
  iso27019: ['IT or OT', 'Remote maintenance', 'ISO/IEC 27019', 'OT inventory'],
  grundschutz: [
    'Modules',
    'BSI IT-Grundschutz',
    'A.1 Structure analysis',
    'A.6 Implementation plan',
    'requirementChecks',
  ],
  tkg: [
    'Contact in the EU',
    'Critical component',
    '§ 167 TKG (formerly § 109(6))',
    'Security concept (§ 166 TKG)',
  ],
};

describe.each(frameworkIds)('%s', (id) => {
  const others = frameworkIds.filter((other) => other !== id);

  test('adds its fields, checks, reports and offers when chosen, and no record but a scope version', () => {
    const scenario = new Scenario();
    scenario.set('scope', 'scope', { frameworks: others });
    const { length } = scenario.entries;
    expect(inView(scenario).filter((each) => brought[id].includes(each))).toEqual([]);

    withAllFrameworks(scenario);
    expect(inView(scenario)).toEqual(expect.arrayContaining(brought[id]));
    expect(scenario.entries).toHaveLength(length + 1);
  });

  test('loses nothing when deselected, even if the records are edited meanwhile', () => {
    const scenario = withAllFrameworks();
    scenario.add('objectives', { text: 'Stay on line' });
    const audit = scenario.add('audits', { date: '2027-01-08', clauses: ['4.1'] });
    const edits = {
      scope: { statement: 'All' },
      criteria: { reviewMonths: 6 },
      assets: { name: 'Router' },
      risks: { title: 'Outage' },
    };
    const filled = keysOf(edits).map((kind) => {
      const values = pick(
        sampleValues(kind, scenario.context),
        fieldsAddedBy(id, kind).map(({ name }) => name),
      );
      scenario.set(kind, kind, { ...values, ...(kind === 'assets' && { name: 'Switch' }) });
      return { kind, values };
    });

    scenario.set('scope', 'scope', { frameworks: others });
    for (const { kind, values } of filled)
      expect(scenario.set(kind, kind, edits[kind])).toMatchObject(values);
    expect(scenario.get('audits', audit.id).clauses).toEqual(['4.1']);
  });
});

test('ISO/IEC 27001 counts as chosen until something is', () => {
  expect(chosenFrameworkIds(new Scenario().records)).toEqual(['iso27001']);
});

test('a scope version freezes the fields of a framework', () => {
  const scenario = withAllFrameworks();
  for (const networks of ['Copper', 'Fibre']) scenario.set('scope', 'scope', { networks });
  expect(scopeVersionsOf(scenario.records).map(({ networks }) => networks)).toEqual(['Fibre', 'Copper', '']);
});

test('search, exports, reports and the import pass over the fields of a deselected framework', () => {
  const scenario = withAllFrameworks();
  const { id } = scenario.add('assets', { name: 'Relay', technology: 'ot', zone: 'Substation' });
  const sightings = () => {
    const { isms, records } = scenario;
    return [
      select(selection(assetList, { q: 'Substation' }), isms),
      atOnce(registerSheet(selection(assetList), isms, wording)),
      reportCatalogue(records).map((report) => composeReport(report, { isms, wording })),
    ].map((output) => JSON.stringify(output).includes('Substation'));
  };
  const importZone = () => importInto('assets', 'Number,Name,Zone\nAS-001,Relay,Office', { scenario });
  expect(sightings()).toEqual([true, true, true]);

  scenario.set('scope', 'scope', { frameworks: ['iso27001'] });
  expect(sightings()).toEqual([false, false, false]);
  importZone();
  expect(scenario.get('assets', id).zone).toBe('Substation');

  withAllFrameworks(scenario);
  importZone();
  expect(scenario.get('assets', id).zone).toBe('Office');
});

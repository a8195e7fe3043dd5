import { describe, expect, test } from 'vitest';

import { Scenario } from '@/dev/Scenario';
import { soaSubject } from '@/domain/approvals/approval';
import { wordingFor } from '@/domain/wording/wording';
import { languages } from '@/locales';
import { withAllFrameworks } from '@/test/support/frameworks';
import { reportScenario } from '@/test/support/reportScenario';

import { subjectsOf } from './approved';
import { reportCatalogue } from './catalogue';
import { acceptanceLog } from './definitions/acceptanceLog';
import { assetInventory } from './definitions/assetInventory';
import { auditProgramme } from './definitions/auditProgramme';
import { auditReport } from './definitions/auditReport';
import { changesReport } from './definitions/changes';
import { incidentRegisterReport } from './definitions/incidentRegister';
import { objectivesReport } from './definitions/objectives';
import { reviewMinutes } from './definitions/reviewMinutes';
import { riskRegisterReport } from './definitions/riskRegister';
import { soaReport } from './definitions/soa';
import { treatmentPlan } from './definitions/treatmentPlan';
import type { Report } from './model';
import { composeReport, type ReportDefinition, type ReportSource } from './report';
import { sheetsOf } from './sheets';

const compose = (definition: ReportDefinition, { isms }: Scenario, own: Partial<ReportSource> = {}) =>
  composeReport(definition, { isms, wording: wordingFor('en'), ...own });

function rowsOf(report: Report, sheet = 0) {
  const { header, rows } = sheetsOf(report)[sheet]!;
  return rows.map((row) => Object.fromEntries(header.map((label, index) => [label, row[index]])));
}

const figuresOf = ({ blocks }: Report) =>
  blocks.filter((block) => block.type === 'figures').map((block) => Object.fromEntries(block.figures));

describe.each([...reportCatalogue(withAllFrameworks().records), changesReport])('$title', (definition) => {
  test.each(languages)('has labels and names, and no id or raw value, in %s', (language) => {
    const { scenario } = reportScenario();
    const report = compose(definition, scenario, {
      wording: wordingFor(language),
      subjectId: subjectsOf(definition, scenario.records)?.[0]?.record.id,
      changes: { since: '2026-01-01', entries: scenario.history },
    });

    expect(report.blocks).not.toEqual([]);
    expect(JSON.stringify(report)).not.toMatch(/-4000-8000-|undefined|NaN|\[object|\{\{|"label":""/);
    for (const { header } of sheetsOf(report)) expect(header).toEqual([...new Set(header)]);
  });

  test('is a draft in an empty workspace', () => {
    expect(compose(definition, new Scenario()).edition).toBe('Draft · 8 Jan 2027');
  });
});

test('a draft’s cover says why it is one', () => {
  const { scenario, control } = reportScenario();
  const reason = (definition: ReportDefinition) => new Map(compose(definition, scenario).about).get('Status');
  expect(reason(riskRegisterReport)).toBe('Extract from the live records, which has no version number');
  expect(reason(soaReport)).toBe('Not approved yet');
  scenario.as({ role: 'management' }).approve(soaSubject);
  expect(reason(soaReport)).toBe('Version 1 stands, but could not be read on this device');
  scenario.set('controls', control.id, { justification: 'The insurer demands it' });
  expect(reason(soaReport)).toBe('Changed since version 1 was approved');
});

describe('the SoA', () => {
  test('sorts identifiers naturally, totals each catalogue, and never prints undecided as no', () => {
    const scenario = new Scenario();
    for (const ref of ['A.8.1', 'A.5.10', 'A.5.2']) scenario.add('controls', { ref, catalogue: 'Annex A' });
    scenario.add('controls', {
      ref: 'A.5.1',
      catalogue: 'Annex A',
      applicable: false,
      justification: 'None here',
    });
    scenario.add('controls', { ref: '1', catalogue: 'Own', applicable: true, implStatus: 'implemented' });
    const report = compose(soaReport, scenario);

    expect(rowsOf(report).map((row) => `${row.Identifier} ${row.Applicable}`)).toEqual([
      'A.5.1 No',
      'A.5.2 Undecided',
      'A.5.10 Undecided',
      'A.8.1 Undecided',
    ]);
    expect(figuresOf(report)).toMatchObject([
      { Controls: '4', Applicable: '0', 'Not applicable': '1', Undecided: '3' },
      { Controls: '1', Applicable: '1', Implemented: '1' },
    ]);
  });

  test('reaches risks and evidence through measures, and still prints when the only one is deleted', () => {
    const { scenario, measure } = reportScenario();
    expect(rowsOf(compose(soaReport, scenario))).toMatchObject([
      { Measures: 'M-001 Keep offline backups', Risks: 'R-001', Evidence: 'D-001 Restore log' },
    ]);
    scenario.set('measures', measure.id, { deleted: true });
    expect(rowsOf(compose(soaReport, scenario))).toMatchObject([{ Measures: '', Risks: '', Evidence: '' }]);
  });
});

test('the inventory shows inherited needs and their origin', () => {
  const { scenario, data } = reportScenario();
  const server = () => rowsOf(compose(assetInventory, scenario)).find((row) => row.Name === 'File server');
  expect(server()).toMatchObject({
    C: 4,
    I: 3,
    A: 4,
    'Origin of the need': 'C, A: from AS-001 Customer data\nI: from AS-002 Grid plans',
  });
  scenario.set('assets', data.id, { deleted: true });
  expect(server()).toMatchObject({ C: 3, I: 3, A: 3 });
});

describe('the risk register', () => {
  const { scenario } = reportScenario();
  scenario.add('risks', { title: 'Unrated' });
  scenario.add('risks', { title: 'Gone', likelihood: 4, impact: 4, closedReason: 'Sold' });

  test('leaves closed risks out of its heat maps, and counts unrated ones', () => {
    const [first, residual] = compose(riskRegisterReport, scenario).blocks.find(
      (block) => block.type === 'matrices',
    )!.matrices;
    expect(first?.rows[1]?.[3]).toEqual({ text: '1', level: 'high', caption: 'High' });
    expect(residual?.rows[3]?.[2]).toEqual({ text: '1', level: 'low', caption: 'Low' });
    expect(first?.note).toBe('Not rated: 1');
  });

  test('follows the list’s filter and says so', () => {
    const report = compose(riskRegisterReport, scenario, { filters: { state: 'accepted' } });
    expect(rowsOf(report)).toMatchObject([{ Number: 'R-001', 'Before treatment': 16, Residual: 6 }]);
    expect(report.about).toContainEqual(['Filter', 'State: Accepted']);
    expect(report.edition).toBe('Draft · 8 Jan 2027 · filtered');
  });
});

test('the treatment plan shows what is overdue, and counts a shared measure once', () => {
  const { scenario, measure } = reportScenario();
  scenario.add('risks', { title: 'Fire', measureIds: [measure.id] });
  scenario.add('risks', { title: 'Flood' });
  const report = compose(treatmentPlan, scenario);
  expect(rowsOf(report).map((row) => row.Status)).toEqual(['Overdue', 'Overdue', null]);
  expect(figuresOf(report)).toMatchObject([{ Measures: '1', Overdue: '1' }]);
});

test('the acceptance log keeps the values as signed, and says whether they still hold', () => {
  const { scenario, risk } = reportScenario();
  const log = () => rowsOf(compose(acceptanceLog, scenario));
  expect(log()).toMatchObject([{ Status: 'In force', 'Signed by': 'Erika Example', Role: 'ISMS officer' }]);
  scenario.set('criteria', 'criteria', { acceptThreshold: 4 });
  expect(log()).toMatchObject([{ Status: 'Renewal due', Threshold: 6 }]);
  scenario.set('risks', risk.id, { resImpact: 1 });
  expect(log()).toMatchObject([{ Status: 'Superseded', Residual: 6 }]);
  scenario.set('risks', risk.id, { deleted: true });
  expect(log()).toMatchObject([{ Number: 'R-001', Note: 'The risk has been deleted' }]);
});

test('an objective shows its progress and trend', () => {
  expect(rowsOf(compose(objectivesReport, reportScenario().scenario))).toMatchObject([
    {
      Direction: 'At most',
      'Target value': 5,
      'Latest value': 10,
      Unit: '%',
      Progress: '67 % reached',
      Trend: 'Improving',
    },
  ]);
});

test('the programme shows which audit covers a clause in each year', () => {
  const { scenario } = reportScenario();
  scenario.add('audits', { date: '2027-05-03', clauses: ['8.1'] });
  const row = rowsOf(compose(auditProgramme, scenario), 1).find(
    ({ Clause }) => Clause === '8.1 Daily operation',
  );
  expect(row).toMatchObject({ 2026: 'Done: AU-001', 2027: 'Planned: AU-002' });
});

test('an audit report lists each finding with its grade and action', () => {
  const { scenario, audit } = reportScenario();
  expect(rowsOf(compose(auditReport, scenario, { subjectId: audit.id }))).toMatchObject([
    { Grade: 'Minor', Actions: 'CA-001 Test a restore each quarter\nŁukasz Wójcik · 1 Feb 2027' },
  ]);
});

test('the minutes hold the attendees, ten inputs and the decisions', () => {
  const { scenario, review } = reportScenario();
  const { blocks } = compose(reviewMinutes, scenario, { subjectId: review.id });
  expect(blocks.filter((block) => block.type === 'subheading')).toHaveLength(10);
  expect(JSON.stringify(blocks)).toMatch(/Gül Şahin \(Management\).*Buy a second tape library/);
});

test('the incident register shows the reports due and sent', () => {
  expect(rowsOf(compose(incidentRegisterReport, reportScenario().scenario), 1)).toMatchObject([
    { Report: 'Early report', Status: 'Sent late', Reference: '4711' },
    { Report: 'Notification', Status: 'Overdue' },
    { Report: 'Final report', Due: 'Not running yet', Status: 'Still to send' },
  ]);
});

test('the changes say what was approved, accepted and measured', () => {
  const { scenario } = reportScenario();
  scenario.as({ role: 'management' }).approve(soaSubject, 'For stage 1');
  const changes = { since: '2026-01-01', entries: scenario.history };
  const lines = rowsOf(compose(changesReport, scenario, { changes }))
    .map((row) => [row.Record, row.Change, row.After].join(' | '))
    .join('\n');
  expect(lines).toContain('Statement of applicability | Version 1 approved | For stage 1');
  expect(lines).toMatch(/R-001 .* \| Residual score 6 accepted \| \w/);
  expect(lines).toMatch(/O-001 .* \| Created \| 10 %/);
});

test('changes read newest first, with the old and the new value in words', () => {
  const { scenario, measure, managerId } = reportScenario();
  scenario.set('measures', measure.id, { responsibleId: managerId });
  scenario.set('measures', measure.id, { deleted: true });
  const changes = { since: '2027-01-01', entries: scenario.history.slice(-2) };
  expect(rowsOf(compose(changesReport, scenario, { changes }))).toMatchObject([
    { Record: 'M-001 Keep offline backups', Change: 'Deleted', By: 'Erika Example' },
    { Change: 'Responsible person', Before: 'Łukasz Wójcik', After: 'Gül Şahin' },
  ]);
});

import { describe, expect, test } from 'vitest';

import { Scenario } from '@/dev/Scenario';
import { accept } from '@/domain/risks/signing';
import { stateOf } from '@/domain/risks/state';
import { planUndo } from '@/domain/writing/undo';
import { importInto, readable } from '@/test/support/importing';

import { withColumn } from './layout/layout';

describe('links', () => {
  const files = {
    assets: 'ID,Name,Type\nAST-1,Payroll,Information\nAST-2,Mail server,Server',
    risks: 'ID,Risk,Assets,Owner,Likelihood,Impact,Actions\nR-1,Phishing,AST-2;AST-1,Tom Lee,4,4,TP-1',
    measures:
      'ID,Action,Risk IDs,Owner,Status\nTP-1,Train staff,R-1,Tom Lee,Done\nTP-2,Filter mail,R-1,,Open',
  };

  test.each([
    ['assets', 'risks', 'measures'],
    ['assets', 'measures', 'risks'],
    ['risks', 'assets', 'measures'],
    ['risks', 'measures', 'assets'],
    ['measures', 'assets', 'risks'],
    ['measures', 'risks', 'assets'],
  ] as const)('are the same after %s, %s and %s', (...order) => {
    const scenario = new Scenario();
    for (const kind of order) importInto(kind, files[kind], { scenario });
    expect(readable(scenario, 'risks')).toMatchObject([
      {
        title: 'Phishing',
        assetId: 'Mail server',
        furtherAssetIds: ['Payroll'],
        measureIds: ['Train staff', 'Filter mail'],
      },
    ]);
    expect(scenario.records.where('assets', 'ref', 'AST-2')).toMatchObject([{ kind: 'secondary' }]);
    expect(readable(scenario, 'measures')).toMatchObject([
      { status: 'done', completedOn: null },
      { status: 'planned' },
    ]);
    expect(scenario.records.all('users')).toHaveLength(2);
  });

  const audited = {
    audits: 'ID;Title;Date;Status\nIA-1;Spring audit;2.3.2026;Done',
    findings: 'ID;Audit;Finding\nNC-1;IA-1;No visitor log',
    actions: 'ID;Action;Finding ID\nCAPA-1;Start a log;NC-1',
    documents: 'Title;Evidence for\nVisitor log;CAPA-1, NC-1',
  };

  test.each([
    ['audits', 'findings', 'actions', 'documents'],
    ['documents', 'actions', 'findings', 'audits'],
  ] as const)('are the same after %s, %s, %s and %s', (...order) => {
    const scenario = new Scenario();
    for (const kind of order) importInto(kind, audited[kind], { scenario });
    expect(readable(scenario, 'audits')).toMatchObject([{ ref: 'IA-1', date: '2026-03-02', status: 'done' }]);
    expect(readable(scenario, 'findings')).toMatchObject([{ auditId: 'Spring audit' }]);
    expect(readable(scenario, 'actions')).toMatchObject([{ sourceId: 'No visitor log', source: 'audit' }]);
    expect(readable(scenario, 'documents')).toMatchObject([{ linkedIds: ['Start a log', 'No visitor log'] }]);
    for (const kind of order) expect(importInto(kind, audited[kind], { scenario }).changes).toEqual([]);
  });

  test('that were awaited are undone with the import that made them, and made again', () => {
    const { scenario, remarks } = importInto('actions', audited.actions);
    expect(remarks('new')).toEqual([expect.stringContaining('NC-1 not found')]);
    const { changes } = importInto('findings', audited.findings, { scenario });
    scenario.write(planUndo(changes, scenario.records).edits);
    expect(scenario.records.all('actions')).toMatchObject([{ sourceId: null }]);
    importInto('findings', audited.findings, { scenario });
    expect(readable(scenario, 'actions')).toMatchObject([{ sourceId: 'No visitor log' }]);
  });

  test('that every row needs and no column names are asked for once', () => {
    const text = 'ID;Finding\nNC-1;No visitor log\nNC-2;No restore test';
    expect(importInto('findings', text).open).toMatchObject([{ key: 'auditId' }]);
    const { records, scenario } = importInto('findings', text, { answers: { auditId: true } });
    expect(records).toMatchObject([{ auditId: 'file' }, { auditId: 'file' }]);
    expect(importInto('findings', text, { scenario }).questions).toEqual([]);
  });

  test('by name stay with their asset when its file numbers it differently', () => {
    const { scenario } = importInto('risks', 'Risk;Asset\nOutage;ERP\nLeak;CRM');
    const { remarks } = importInto('assets', 'ID;Name\nAS-001;Firewall\nAS-002;ERP', { scenario });
    expect(remarks('changed')).toEqual(['3: “CRM” had this number and gets the next free one.']);
    expect(readable(scenario, 'risks')).toMatchObject([{ assetId: 'ERP' }, { assetId: 'CRM' }]);
    expect(readable(scenario, 'assets').map(({ ref, name }) => `${ref} ${name}`)).toEqual([
      'AS-002 ERP',
      'AS-003 CRM',
      'AS-001 Firewall',
    ]);
  });

  test('that are not created are named', () => {
    const { records, remarks } = importInto('risks', 'Risk;Owner\nOutage;Tom Lee', {
      answers: { users: false },
    });
    expect(records).toMatchObject([{ ownerId: null }]);
    expect(remarks('new')).toEqual(['2: Risk owner: not linked to Tom Lee.']);
  });

  test('to a name that two records have are asked about', () => {
    const scenario = new Scenario();
    scenario.add('assets', { name: 'Router' });
    const second = scenario.add('assets', { name: 'Router' });
    const [question] = importInto('risks', 'Risk;Asset\nOutage;Router', { scenario }).open;
    expect(question?.options.map(({ label }) => label)).toEqual([
      'AS-001 Router',
      'AS-002 Router',
      'Leave empty',
    ]);
    importInto('risks', 'Risk;Asset\nOutage;Router', { scenario, answers: { [question!.key]: second.id } });
    expect(scenario.records.all('risks')).toMatchObject([{ assetId: second.id }]);
  });

  test('of a refused row create nothing', () => {
    const { remarks, scenario } = importInto(
      'assets',
      'Name;Primary assets;Owner\nServer;A, B, C, D;Tom Lee',
    );
    expect(remarks('refused')).toEqual([expect.stringMatching(/^2: Primary assets: .* at most three/)]);
    expect([scenario.records.all('assets').length, scenario.records.all('users').length]).toEqual([0, 1]);
  });
});

describe('importing again', () => {
  const file = (impact: number, title = 'Power cut') =>
    `ID;Risk;Owner;Likelihood;Impact;Residual likelihood;Residual impact;Measures;Status\nR-1;${title};;2;${impact};1;2;UPS;Accepted`;

  test('updates, and keeps what was added in the app', () => {
    const { scenario } = importInto('risks', file(3));
    const [risk] = scenario.records.all('risks');
    const measureIds = [...risk!.measureIds, scenario.add('measures', { title: 'Generator' }).id];
    scenario.set('risks', risk!.id, { ownerId: scenario.actor.id, measureIds });
    const again = importInto('risks', file(4), { scenario });
    expect(again.counts).toEqual({ changed: 1 });
    expect(again.records).toMatchObject([
      { impact: 4, ownerId: 'Erika Example', measureIds: ['UPS', 'Generator'] },
    ]);
  });

  test('makes no signature, and ends one only on request', () => {
    const { scenario } = importInto('risks', file(3));
    const state = () => stateOf(scenario.records.all('risks')[0]!, scenario.records);
    expect(state()).toBe('inTreatment');
    scenario.write((context) => [accept(scenario.records.all('risks')[0]!, 'Small enough', context)]);

    expect(importInto('risks', file(5, 'Power cut at night'), { scenario }).records).toMatchObject([
      { impact: 3, title: 'Power cut at night' },
    ]);
    expect(state()).toBe('accepted');
    importInto('risks', file(5), { scenario, answers: { accepted: true } });
    expect(state()).toBe('assessed');
  });

  test('asks before another register with the same numbers replaces this one', () => {
    const second = (sameNumber: string) =>
      importInto('risks', file(5, 'Burglary'), {
        scenario: importInto('risks', file(3)).scenario,
        answers: { sameNumber },
      });
    expect(second('').open).toMatchObject([
      { text: expect.stringContaining('R-1 is “Power cut” here and “Burglary”') },
    ]);
    expect(second('add').records).toMatchObject([
      { ref: 'R-1', impact: 3 },
      { ref: 'R-002', title: 'Burglary' },
    ]);
    expect(second('update').records).toMatchObject([{ ref: 'R-1', title: 'Burglary' }]);
  });

  test('works after undoing, with nothing left of the first try', () => {
    const { scenario, changes } = importInto(
      'risks',
      'ID;Risk;Description;Asset;Owner\nR-1;Flood;Wrong;AST-1;Tom Lee',
    );
    scenario.write(planUndo(changes, scenario.records).edits);
    expect([...scenario.records.all('risks'), ...scenario.records.all('assets')]).toEqual([]);
    const again = importInto('risks', 'ID;Risk;Asset\nR-1;Flood;AST-1', { scenario });
    expect(again.counts).toEqual({ new: 1 });
    expect(again.records).toMatchObject([{ ref: 'R-1', description: '', assetId: 'AST-1', ownerId: null }]);
  });
});

describe('rows', () => {
  test('that repeat a record add their links to it', () => {
    const { records, counts } = importInto('risks', 'ID;Risk;Measure\nR-1;Fire;Alarm\nR-1;Fire;Sprinkler');
    expect(counts).toEqual({ new: 1, skipped: 1 });
    expect(records).toMatchObject([{ measureIds: ['Alarm', 'Sprinkler'] }]);
  });

  test('with more cells than the header are refused', () => {
    const { remarks, counts } = importInto('measures', 'ID,Title,Owner\nM-1,Plan, test,Tom\nM-2,Train,Mia');
    expect(counts).toEqual({ new: 1, refused: 1 });
    expect(remarks('refused')).toEqual([expect.stringMatching(/^2: It has more cells/)]);
  });

  test('that look like headings can be taken in', () => {
    const text = 'Title;Owner;Due\nNetwork\nPatch;Tom;1.2.2027\nScan;Mia;1.3.2027';
    expect(importInto('measures', text).counts).toEqual({ new: 2, skipped: 1 });
    expect(importInto('measures', text, { answers: { headings: true } }).counts).toEqual({ new: 3 });
  });

  test('of a single column keep their commas', () => {
    const { records } = importInto('threats', 'Fire\nDust, dirt and rust\nFlood\nStorm');
    expect(records.map(({ title }) => title)).toEqual(['Fire', 'Dust, dirt and rust', 'Flood', 'Storm']);
  });
});

test('a number and a name make one link, and the highest of several impacts holds', () => {
  const text = 'Risk;Asset ID;Asset name;Impact C;Impact I;Impact A;Likelihood\nOutage;A-01;ERP;1;-;4;3';
  const { records, scenario } = importInto('risks', text);
  expect(records).toMatchObject([{ assetId: 'ERP', furtherAssetIds: [], impact: 4, likelihood: 3 }]);
  expect(scenario.records.all('assets')).toMatchObject([{ ref: 'A-01', name: 'ERP' }]);
});

test('columns that the app lacks can be kept as details or in the description', () => {
  const text = 'Name;Description;Site;Serial\nRouter;Core;Bonn;4711';
  const { layout } = importInto('assets', text);
  const chosen = withColumn('assets', withColumn('assets', layout, 2, 'fields'), 3, 'description');
  expect(importInto('assets', text, { layout: chosen }).records).toMatchObject([
    { description: 'Core\nSerial: 4711', fields: [{ name: 'Site', value: 'Bonn' }] },
  ]);
});

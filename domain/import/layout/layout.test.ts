import { expect, test } from 'vitest';

import { importInto } from '@/test/support/importing';

import { tableOf } from '../table';

const risksIn = (...lines: string[]) => importInto('risks', lines.join('\n'));

test('a summary does not win over the register by its name', () => {
  const tables = [
    tableOf('All of Annex', [
      ['Ref', 'Name', 'Applicable', 'Justification', 'Status'],
      ['A.5.1', 'Our first title', 'Yes', 'Needed', 'Implemented'],
    ]),
    tableOf('SoA summary', [
      ['Theme', 'Implemented'],
      ['First', 12],
    ]),
  ];
  expect(importInto('controls', { name: 'file', tables }).records).toMatchObject([{ ref: 'A.5.1' }]);
});

test('a header with alternatives or a symbol is read without them', () => {
  expect(
    risksIn('Asset or area;Threat / cause;A=Auftreten;F=Folgen', 'Depot;Flood;2;4').records,
  ).toMatchObject([{ assetId: 'Depot', threatId: 'Flood', likelihood: 2, impact: 4 }]);
});

test('sentences are no people, and scores no assets', () => {
  const { ignored } = risksIn(
    'Risiko;Plan and owner;Wert',
    'Flood;Move the racks upstairs before the autumn, Tom;4,5',
  );
  expect(ignored).toEqual(['Plan and owner', 'Wert']);
});

test('an impact that differs in every row is no rating', () => {
  const rows = [...'abcdefghijklm'].map((letter) => `Outage ${letter};Delay at ${letter}`);
  expect(risksIn('Risk;Impact', ...rows)).toMatchObject({ ignored: ['Impact'], questions: [] });
});

test('remarks join a description whose header is less plain, and do not push it out', () => {
  const { records } = risksIn('Title;Description of risk;Remarks', 'Flood;The cellar fills;Seen in May');
  expect(records).toMatchObject([{ description: 'The cellar fills\nRemarks: Seen in May' }]);
});

test('a column of a framework that is not chosen names that framework', () => {
  expect(importInto('assets', 'Name;Zone\nRelay;Substation')).toMatchObject({
    ignored: ['Zone'],
    frameworks: { ignored: ['iso27019'], imported: [] },
  });
});

test('without a clear title, a header that mentions one wins over the first text', () => {
  const text = 'ID;Requirement;Corrective action agreed\nCAPA-1;Clause six;Write the objectives down';
  expect(importInto('actions', text).records).toMatchObject([{ text: 'Write the objectives down' }]);
});

test('the number and name of another kind do not name the row', () => {
  const { records } = risksIn(
    'Control ref;Control name;Gap description',
    '8.13;Backups;Nobody tests the restore',
    '8.14;Spares;There is one line only',
  );
  expect(records).toMatchObject([{ ref: 'R-001', title: 'Nobody tests the restore' }, { ref: 'R-002' }]);
});

test('identifiers come from the column that most rows fill', () => {
  const text =
    'Clause;Section;Control;Applicable\nB.1 First theme;;;\n;1.1;One;Yes\n;1.2;Two;Yes\n;1.3;Three;Yes';
  const { records, counts } = importInto('controls', text);
  expect(counts).toEqual({ new: 3, skipped: 1 });
  expect(records[0]).toMatchObject({ ref: '1.1', title: 'One', section: 'B.1 First theme' });
});

test('further texts join the description, and a treatment in sentences gives measures', () => {
  const { records } = risksIn(
    'Title;Scenario;Recommended treatment;Notes',
    'Flood;The river rises;Move the racks upstairs before the autumn;Seen twice',
  );
  expect(records).toMatchObject([
    {
      description: 'The river rises\nNotes: Seen twice',
      measureIds: ['Move the racks upstairs before the autumn'],
    },
  ]);
});

test('of the impacts under one heading, the highest holds', () => {
  const { records } = risksIn(';Auswirkung;;;Eintritt', 'Risiko;Zeit;Geld;Ruf;', 'Streik;2;5;3;1');
  expect(records).toMatchObject([{ impact: 5, likelihood: 1 }]);
});

test('a scale that a header states is stretched to ours, also for the residual risk', () => {
  const { records, questions } = risksIn(
    'Risk;Likelihood (1-3);Impact 1 to 10;Residual likelihood',
    'Flood;3;4;2',
  );
  expect(records).toMatchObject([{ likelihood: 5, impact: 2, resLikelihood: 3 }]);
  expect(questions).toHaveLength(5);
  expect(risksIn('Risk;Likelihood (1-5)', 'Flood;3').questions).toEqual([]);
});

test('a status with a remark is proposed, unless the remark is another status', () => {
  const text = 'Title;Status\nPatch;In progress – waiting for parts\nScan;Done (partly)';
  expect(importInto('measures', text).questions).toMatchObject([
    { answer: 'inProgress' },
    { answer: undefined },
  ]);
});

test.each([
  ['Chance/Bedrohung', 'Bedrohung', 'Chance'],
  ['Threat or opportunity', 'T', 'O'],
])('a column that picks from its header “%s” names no records', (header, one, other) => {
  const { ignored, scenario } = risksIn(`Risk;${header}`, `Flood;${one}`, `New site;${other}`);
  expect(ignored).toEqual([header]);
  expect(scenario.records.all('threats')).toEqual([]);
});

test.each(['Si;Pi;Sr;Pr', 'SI;PI;SR;PR', "Si;Pi;Si';Pi'", 'I;L;I_r;L_r', 'Schaden;EW;Schaden′;EW′'])(
  '%s are the ratings before and after treatment',
  (headers) => {
    expect(risksIn(`Risk;Auswirkung;${headers}`, 'Flood;Archive is lost;4;3;2;1').records).toMatchObject([
      { impact: 4, likelihood: 3, resImpact: 2, resLikelihood: 1 },
    ]);
  },
);

test('without a first rating of their letter, Sr and Pr are no ratings', () => {
  expect(risksIn('Risk;Sr;Pr;Likelihood;Impact', 'Flood;1;2;3;4').ignored).toEqual(['Sr', 'Pr']);
  expect(risksIn('Risk;L;I;IR', 'Flood;1;2;2').ignored).toEqual(['IR']);
});

test("a control's owner and description are not the risk's", () => {
  const { ignored } = risksIn('Risk;Control description;Control owner', 'Flood;Water sensors;Tom Lee');
  expect(ignored).toEqual(['Control description', 'Control owner']);
});

test('a heading says whose name and description stand below it', () => {
  const { records, ignored } = risksIn(
    ';Asset;;Threat;Vulnerability;Assessment;',
    'Risk ID;Name;Owner;Description;Description;Likelihood;Risk',
    'R1;Depot;Tom Lee;Flood;No barrier;2;High',
  );
  expect(records).toMatchObject([
    { title: '', assetId: 'Depot', threatId: 'Flood', vulnerabilityId: 'No barrier' },
  ]);
  expect(ignored).toEqual(['Owner', 'Risk']);
});

test('beside its number and name, the description of a threat describes the risk', () => {
  expect(risksIn('Threat ID;Threat;Threat description', 'T-1;Flood;The river rises').records).toMatchObject([
    { threatId: 'Flood', description: 'The river rises' },
  ]);
});

test.each(['Action description', 'Description'])('“%s” is the text of an action', (header) => {
  const text = `ID;Resources;${header};Owner role\nX-1;Two days;Write the checklist;Head of HR`;
  expect(importInto('actions', text).records).toMatchObject([
    { text: 'Write the checklist', responsibleId: 'Head of HR' },
  ]);
});

test('notes do not stand in for a title whose header is unknown', () => {
  expect(importInto('measures', 'Nr.;Vorhaben;Bemerkung\n1;Türcode ändern;Eilt').records).toMatchObject([
    { title: 'Türcode ändern', description: 'Eilt' },
  ]);
});

test('the values tell a treatment from measures', () => {
  const under = (value: string) => risksIn('Risk;Mitigation strategy', `Flood;${value}`).records;
  expect(under('Transfer')).toMatchObject([{ treatment: 'share', measureIds: [] }]);
  expect(under('Raise the racks')).toMatchObject([{ treatment: null, measureIds: ['Raise the racks'] }]);
});

test('the reasons for and against a control may stand in two columns', () => {
  const text =
    'ID;Applicable;Justification for inclusion;Justification for exclusion\nX.1;Yes;Needed;\nX.2;No;;No vans';
  expect(importInto('controls', text).records).toMatchObject([
    { justification: 'Needed' },
    { applicable: false, justification: 'Justification for exclusion: No vans' },
  ]);
});

test('a date of another sort is not the day on which an action was raised', () => {
  const { ignored } = importInto('actions', 'Action;Meeting date\nWrite it down;2026-10-08');
  expect(ignored).toEqual(['Meeting date']);
});

test("an asset's classification proposes its confidentiality, unless that is rated", () => {
  expect(importInto('assets', 'Asset;Classification;C\nPayroll;Public;3').ignored).toEqual([
    'Classification',
  ]);
  expect(importInto('assets', 'Asset;Data classification\nPayroll;Confidential').records).toMatchObject([
    { c: 3 },
  ]);
});

test('a German compound says whose person it is', () => {
  expect(risksIn('Risiko;Maßnahmenverantwortlicher', 'Brand;Jan Roth').ignored).toEqual([
    'Maßnahmenverantwortlicher',
  ]);
});

test('a mitigated rating is the residual one, wherever it stands', () => {
  expect(risksIn('Risk;Mitigated impact;Unmitigated impact', 'Flood;2;4').records).toMatchObject([
    { impact: 4, resImpact: 2 },
  ]);
});

test('per cent and money are no steps of a scale', () => {
  expect(risksIn('Risiko;Wahrscheinlichkeit (%);Schadenshöhe in T€', 'Brand;5;4').open).toHaveLength(2);
});

test('a header that is merged over two rows ends in the lower', () => {
  expect(risksIn('Risk;Impact', 'Risk;Impact', 'Flood;4').counts).toEqual({ new: 1 });
});

test("the nonconformity and the remarks join in an action's note", () => {
  const text = 'Action;Description of nonconformity;Remarks\nCollect badges;Leavers kept them;Urgent';
  expect(importInto('actions', text).records).toMatchObject([{ note: 'Leavers kept them\nRemarks: Urgent' }]);
});

import { expect, test } from 'vitest';

import { Scenario } from '@/dev/Scenario';
import { annexARefs, completeAnnexA } from '@/domain/controls/annexA';
import { importInto } from '@/test/support/importing';

const titles = (records: Record<string, unknown>[]) => records.map(({ ref, title }) => `${ref} ${title}`);

test('5.1, 5.10 and 5.2 are three controls, and a justification outlasts the next import', () => {
  const text = 'Ref;Title;Justification\n5.1;A;\n5.10;B;\n5.2;C;';
  const { scenario } = importInto('controls', text);
  scenario.set('controls', scenario.records.where('controls', 'ref', '5.10')[0]!.id, {
    applicable: false,
    justification: 'No such site',
  });
  const again = importInto('controls', text, { scenario });
  expect(again.counts).toEqual({ unchanged: 3 });
  expect(again.records).toMatchObject([
    { ref: '5.1' },
    { ref: '5.10', applicable: false, justification: 'No such site' },
    { ref: '5.2' },
  ]);
});

test('a dropped zero is named, overwrites nothing, and is repaired on request', () => {
  const text = '5.1;A\n5.9;B\n5.1;C';
  const { records, remarks } = importInto('controls', text);
  expect(titles(records)).toEqual(['5.1 A', '5.9 B']);
  expect(remarks('refused')).toEqual([
    '3: 5.1 is already used in line 1. A spreadsheet may have dropped a zero from 5.10.',
  ]);
  expect(titles(importInto('controls', text, { answers: { suggestions: true } }).records)).toEqual([
    '5.1 A',
    '5.9 B',
    '5.10 C',
  ]);
});

test.each([
  ['05. Feb', '5.2'],
  ['2-May', '5.2'],
  ['Mai 13', '5.13'],
  ['05.02.2027', '5.2'],
  ['2027-02-05', '5.2'],
])('the identifier %s was probably %s', (damaged, meant) => {
  const { remarks } = importInto('controls', `Nr.;Titel\n5.1;A\n${damaged};B`);
  expect(remarks('refused')).toEqual([expect.stringContaining(`(${damaged}). It was probably ${meant}.`)]);
});

test('a row without an identifier is named by its line, and an unknown column by its header', () => {
  const { counts, remarks, ignored } = importInto(
    'controls',
    'Ref,Title,Colour\nX-1,One,red\n,Two,green\nX-3,Three,blue',
  );
  expect(counts).toEqual({ new: 2, refused: 1 });
  expect(remarks('refused')).toEqual(['3: “Identifier” is missing.']);
  expect(ignored).toEqual(['Colour']);
});

test('an exclusion without a justification is refused, and the other rows are imported', () => {
  const { counts, remarks } = importInto('controls', 'Ref;Title;Applicable\nX-1;One;yes\nX-2;Two;no');
  expect(counts).toEqual({ new: 1, refused: 1 });
  expect(remarks('refused')).toEqual([expect.stringMatching(/^3: Justification: /)]);
});

test.each([
  ['A.', undefined],
  ['', undefined],
  ['A ', undefined],
  ['', 'ISO 27001:2022'],
])('titles for "%s5.1" in the catalogue %s land on the 93 identifiers', (prefix, catalogue) => {
  const scenario = new Scenario();
  scenario.write(completeAnnexA);
  const text = annexARefs.map((ref) => `${ref.replace('A.', prefix)};Own words for ${ref}`).join('\n');
  const { counts, records } = importInto('controls', text, { scenario, catalogue });
  expect(counts).toEqual({ changed: 93 });
  expect(titles(records)).toEqual(annexARefs.map((ref) => `${ref} Own words for ${ref}`));
});

test('catalogues that share identifiers live side by side', () => {
  const { scenario } = importInto('controls', 'Ref;Title\n1.1;Keep an inventory\n1.2;Remove strangers', {
    catalogue: 'First',
  });
  const { counts, records } = importInto('controls', 'Ref;Title\n1.1;Lock the doors\n1.2;Escort guests', {
    scenario,
  });
  expect(counts).toEqual({ new: 2 });
  expect(records.map(({ catalogue }) => catalogue)).toEqual(['First', 'First', 'file', 'file']);
});

test('withdrawn entries are counted and left out unless asked for', () => {
  const text =
    'ID;Text\nV1.1;Deleted files are wiped. This takes a day.\nV1.2;[GELÖSCHT, DUPLIKAT]\nV1.3;ENTFALLEN';
  const { records, switches } = importInto('controls', text);
  expect(titles(records)).toEqual(['V1.1 Deleted files are wiped.']);
  expect(switches).toEqual([{ key: 'withdrawn', on: false, names: ['V1.2', 'V1.3'] }]);
  expect(importInto('controls', text, { answers: { withdrawn: true } }).counts).toEqual({ new: 3 });
});

test.each(['2010-01-02', '10.01.2002'])('after 10.1.1, the date %s was 10.1.2', (date) => {
  const { records } = importInto('controls', `ID;Title\n10.1.1;One\n${date};Two`, {
    answers: { suggestions: true },
  });
  expect(records).toMatchObject([{ ref: '10.1.1' }, { ref: '10.1.2' }]);
});

test('“Annex A.5.1” is A.5.1, in an SoA and in a link', () => {
  const { records, scenario } = importInto('controls', 'ID;Title\nAnnex A.5.1;Our first title');
  expect(records).toMatchObject([{ ref: 'A.5.1', catalogue: 'ISO/IEC 27001' }]);
  expect(
    importInto('measures', 'Title\tControls\nWrite it\tAnhang A 5.1; Annex A.5.2', { scenario }).records,
  ).toMatchObject([{ controlIds: ['A.5.1', 'A.5.2'] }]);
});

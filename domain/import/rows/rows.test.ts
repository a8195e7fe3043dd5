import { expect, test } from 'vitest';

import { importInto } from '@/test/support/importing';

const controlsIn = (...lines: string[]) => importInto('controls', lines.join('\n'));

test('a copy of the header is skipped, though the header has changed since', () => {
  const text = 'ID;TASK;OWNER;DUE;Status\n1;Patch;Tom;;open\nID;Task;Owner;Due;\n2;Task;Mia;;done';
  const { counts, remarks } = importInto('measures', text);
  expect(counts).toEqual({ new: 2, skipped: 1 });
  expect(remarks('skipped')).toEqual(['3: Repeats the header.']);
});

test('the unused rows of a numbered template make no records', () => {
  const { counts, remarks } = importInto('risks', 'ID;Risk;Score\nR-1;Flood;6\nR-2;;0');
  expect(counts).toEqual({ new: 1, skipped: 1 });
  expect(remarks('skipped')).toEqual(['3: The assigned columns give nothing but a number.']);
});

test.each(['3', '3.', '3.0'])('chapter %s is a heading, also with its aim beside it', (chapter) => {
  const { records } = controlsIn(
    'No.;Title;Description;Applicable;Justification',
    `${chapter};Doors;Keep strangers out;;`,
    '3.1;Locks;Lock them;Yes;Needed',
    '3.2;Keys;Count them;Yes;Needed',
  );
  expect(records).toMatchObject([{ ref: '3.1', section: `${chapter} Doors` }, { ref: '3.2' }]);
});

test('a status excludes a control if the row gives a reason and does not say otherwise', () => {
  const { records, open } = controlsIn(
    'ID;Applicable;Status;Justification',
    'X.1;;Excluded;No vans',
    'X.2;;Not applicable;',
    'X.3;Yes;n/a;Needed',
    'X.4;;n/a;n/a',
  );
  expect(open).toEqual([]);
  expect(records.map(({ applicable }) => applicable)).toEqual([false, null, true, null]);
});

test('a legend and signatures below a numbered table are left out, unless they are asked for', () => {
  const text = 'ID;Risk\nR-1;Flood\n\nS-1;Fire\n;Theft\n\n1;Rare\nApproved by;Mia Jones';
  expect(importInto('risks', text).counts).toEqual({ new: 3, skipped: 2 });
  expect(importInto('risks', text, { answers: { below: true } }).counts).toEqual({ new: 5 });
});

test('a chapter is known above numbers with a decimal comma', () => {
  expect(controlsIn('Nr.;Titel;Anwendbar', '5;Thema;', '5,1;Titel eins;ja').counts).toEqual({
    new: 1,
    skipped: 1,
  });
});

test.each([
  ['without a number', ';Theft;Ada;1;1'],
  ['with few cells', ';Theft;Tom;;'],
  ['with another sort of number', 'own-1;Theft;Ada;1;1'],
  ['with a name for a number', 'theft;Theft;Ada;2;1'],
  ['under a heading', 'Added later\n;Theft;Ada;1;1'],
])('a record that is appended after an empty line is imported, %s', (_, appended) => {
  const text = `ID;Risk;Owner;Likelihood;Impact\nR-1;Flood;Tom;2;3\nR-2;Fire;Mia;2;4\n\n${appended}\n\nRare;Once a decade`;
  expect(importInto('risks', text).records.map(({ title }) => title)).toEqual(['Flood', 'Fire', 'Theft']);
});

test('a record that resembles an example above the header is no copy of the header', () => {
  const text = 'Server;Example;IT;Bonn;high\n\nType;Name;Owner;Site;Integrity\nServer;Mail;IT;Bonn;high';
  expect(importInto('assets', text).counts).toEqual({ new: 1 });
});

test('a record may begin with a word for a total', () => {
  const text = 'Bereich;Risiko;Eigentümer;Wert\nGesamt;Flut;Tom;6\nIT;Brand;Mia;4\nGesamt;2 Risiken;;10';
  const { counts, remarks } = importInto('risks', text);
  expect(counts).toEqual({ new: 2, skipped: 1 });
  expect(remarks('skipped')).toEqual(['4: A row of totals.']);
});

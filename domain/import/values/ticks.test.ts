import { expect, test } from 'vitest';

import { importInto } from '@/test/support/importing';

const controlsIn = (...lines: string[]) => importInto('controls', lines.join('\n'));

test.each(['Nicht anwendbar', 'Excluded (Y/N)', 'Entbehrlich?'])('a tick under “%s” excludes', (header) => {
  const { records } = controlsIn(
    `ID;${header};Justification`,
    'X.1;x;No vans',
    'X.2;no;Needed',
    'X.3;;Unsure',
  );
  expect(records.map(({ applicable }) => applicable)).toEqual([false, true, null]);
});

test('a header that offers both answers turns nothing round', () => {
  expect(controlsIn('ID;Applicable / not applicable', 'X.1;yes').records).toMatchObject([
    { applicable: true },
  ]);
});

test('a tick under “Inactive” is not active', () => {
  expect(importInto('users', 'Name;Inactive\nTom Lee;x').records.at(-1)).toMatchObject({ active: false });
});

test('a header that denies a name is not that name', () => {
  expect(controlsIn('ID;Not implemented', 'X.1;yes').ignored).toEqual(['Not implemented']);
});

test('options may have a column each', () => {
  const { records } = controlsIn(
    'ID;Implemented;Partly;Not implemented;Legal;Contractual',
    'X.1;;x;;x;x',
    'X.2;yes;no;no;no;yes',
  );
  expect(records).toMatchObject([
    { implStatus: 'partial', inclusionReasons: ['law', 'contract'] },
    { implStatus: 'implemented', inclusionReasons: ['contract'] },
  ]);
});

test('a tick under “Erledigt” is done', () => {
  expect(importInto('measures', 'Maßnahme;Erledigt\nTürcode ändern;x').records).toMatchObject([
    { status: 'done' },
  ]);
});

test('yes and no under an unknown header are no status, even beside a remark', () => {
  const rows = [1, 2, 3, 4, 5].map((number) => `X.${number};Title ${number};yes`);
  expect(controlsIn('ID;Title;Level', ...rows, 'X.6;Title 6;weekly').ignored).toEqual(['Level']);
});

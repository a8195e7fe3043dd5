import { expect, test } from 'vitest';

import { importInto } from '@/test/support/importing';

test.each(['Legally required', 'Evidence required', 'Datenschutzrelevant'])(
  'a no under “%s” excludes no control',
  (header) =>
    expect(importInto('controls', `ID;Title;${header};Justification\nX.1;Locks;no;Theft`)).toMatchObject({
      records: [{ applicable: null }],
      ignored: [header],
    }),
);

test.each(['Risk classification', 'Verfügbarkeitseinstufung'])('“%s” rates no confidentiality', (header) =>
  expect(importInto('assets', `Name;Owner;${header}\nMail;Tom;high`).ignored).toEqual([header]),
);

test('a running number without a header is no rating', () => {
  const text = ';Risk ID;Risk;Likelihood;Impact\n1;R-1;Flood;2;3\n2;R-2;Fire;2;3';
  expect(importInto('risks', text).ignored).toEqual(['Column A']);
});

test('a column that mixes measures and people makes no measures', () => {
  const text = 'Risk;Treatment / owner\nFlood;Move the servers to the second floor | Tom';
  expect(importInto('risks', text).ignored).toEqual(['Treatment / owner']);
});

test('the preview names the columns that only their values speak for', () => {
  const text = 'Asset ID;Maker;Asset owner\nL-1;Acme;Tom\nL-2;Bolt;Mia';
  expect(importInto('assets', text).guessed).toEqual(['Maker → Name']);
});

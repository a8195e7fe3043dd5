import { expect, test } from 'vitest';

import { importInto } from '@/test/support/importing';

const catalogue = (title: string, controls: object[]) =>
  JSON.stringify({
    catalog: {
      metadata: { title },
      groups: [
        {
          id: 'XY',
          title: 'Doors',
          groups: [{ id: 'XY.1', title: 'Keys', props: [{ name: 'label', value: '1' }], controls }],
        },
      ],
    },
  });

test('reads nested controls with their labels, statements, parameters and group', () => {
  const statement = {
    name: 'statement',
    parts: [
      { props: [{ name: 'label', value: 'a.' }], prose: 'Count keys {{ insert: param, often }};' },
      {
        props: [{ name: 'label', value: 'b.' }],
        prose: 'Tell {{ insert: param, whom }}, see [XY-2](#xy-2).',
      },
    ],
  };
  const { records, counts } = importInto(
    'controls',
    catalogue('House rules', [
      {
        id: 'xy-1',
        title: 'Key count',
        params: [
          { id: 'often', label: 'frequency' },
          { id: 'whom', select: { choice: ['the porter', 'the owner'] } },
        ],
        props: [
          { name: 'label', value: 'XY-01', class: 'zero-padded' },
          { name: 'label', value: 'XY-1' },
        ],
        parts: [statement, { name: 'guidance', prose: 'Left out.' }],
        controls: [
          { id: 'XY.K-01', title: 'XY.K-01', parts: [{ name: 'statement', prose: 'Spare keys are sealed' }] },
        ],
      },
      { id: 'XY.L', title: 'Locks', props: [{ name: 'label', value: 'Locks (XY.L)' }] },
      { id: 'xy-3', title: 'Moat', props: [{ name: 'status', value: 'withdrawn' }] },
    ]),
  );
  expect(counts).toEqual({ new: 3, skipped: 1 });
  expect(records).toMatchObject([
    {
      ref: 'XY-1',
      externalId: 'xy-1',
      catalogue: 'House rules',
      description: 'a. Count keys [frequency];\nb. Tell [the porter | the owner], see XY-2.',
    },
    { ref: 'XY.K-01', title: 'Spare keys are sealed', section: 'XY.1 Keys' },
    { ref: 'XY.L', title: 'Locks' },
  ]);
});

test('a new edition keeps each decision with its control, whatever its number now is', () => {
  const edition = (title: string, ...names: string[]) =>
    catalogue(
      title,
      names.map((name, index) => ({
        id: `XY.1.${index + 1}`,
        title: name,
        props: [{ name: 'alt-identifier', value: `stable-${name}` }],
      })),
    );
  const { scenario } = importInto('controls', edition('Rules 2026', 'Bolt', 'Chain', 'Latch'));
  for (const { id, title } of scenario.records.all('controls'))
    scenario.set('controls', id, { justification: `About ${title}` });

  const { records, counts, gone } = importInto('controls', edition('Rules 2027', 'Bolt', 'Latch', 'Alarm'), {
    scenario,
  });
  expect(counts).toEqual({ unchanged: 1, changed: 1, new: 1 });
  expect(gone).toMatchObject([{ title: 'Chain' }]);
  expect(records).toMatchObject([
    { ref: 'XY.1.1', justification: 'About Bolt' },
    { ref: 'XY.1.2 (until 2027-01-08)', justification: 'About Chain' },
    { ref: 'XY.1.2', justification: 'About Latch' },
    { ref: 'XY.1.3', title: 'Alarm', justification: '' },
  ]);
});

test.each([
  ['controls', '{"profile": {}}', 'oscalProfile'],
  ['controls', '{"component-definition": {}}', 'oscalModel'],
  ['controls', '{"records": []}', 'notOscal'],
  ['risks', catalogue('Rules', []), 'onlyControls'],
] as const)('%s refuse %s', (kind, json, cause) => {
  expect(() => importInto(kind, json)).toThrow(`importing.errors.${cause}`);
});

import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';

import { Scenario } from '@/dev/Scenario';
import { targetsOf } from '@/domain/import/targets';
import { type Selection, selection } from '@/domain/lists/list';
import { describe, fieldsOf, named } from '@/domain/records/descriptions';
import type { Field } from '@/domain/records/fields';
import type { Kind } from '@/domain/records/types';
import { riskList } from '@/domain/risks/list';
import { wordingFor } from '@/domain/wording/wording';
import { edit } from '@/domain/writing/edit';
import { planWrite } from '@/domain/writing/plan';
import { type Language, languages } from '@/locales';
import { withAllFrameworks } from '@/test/support/frameworks';
import { importInto, readable, sourceOf } from '@/test/support/importing';

import type { SpreadsheetFormat } from './formats';
import { registerFile } from './registerFile';

const whole = (kind: Kind) => selection({ kind, facets: {}, sorts: {} });

const exported = async (
  scenario: Scenario,
  list: Selection,
  format: SpreadsheetFormat,
  language: Language = 'en',
) => (await registerFile(list, format, scenario.isms, wordingFor(language))).parts[0];

test('an export brings the fields of a framework that is not chosen, and the preview names it', async () => {
  const scenario = new Scenario();
  scenario.set('scope', 'scope', { frameworks: ['iso27019', 'grundschutz'] });
  scenario.add('assets', { name: 'Relay', zone: 'Substation' });
  expect(
    importInto('assets', await sourceOf(await exported(scenario, whole('assets'), 'csv'))),
  ).toMatchObject({
    records: [{ zone: 'Substation' }],
    frameworks: { imported: ['iso27019'], ignored: [] },
  });
});

test('a title =1+1 stays text and comes back unchanged', async () => {
  const scenario = withAllFrameworks();
  scenario.add('measures', { title: '=1+1', due: '2027-03-15' });
  const [csv, xlsx] = [
    await exported(scenario, whole('measures'), 'csv'),
    await exported(scenario, whole('measures'), 'xlsx'),
  ];
  expect(strFromU8(csv)).toContain("M-001,'=1+1,");
  const sheet = strFromU8(unzipSync(xlsx)['xl/worksheets/sheet1.xml']!);
  expect(sheet).not.toContain('<f>');
  expect(sheet).toMatch(/state="frozen".*<v>46461<\/v>/);
  for (const bytes of [csv, xlsx])
    expect(importInto('measures', await sourceOf(bytes)).records).toMatchObject([{ title: '=1+1' }]);
});

test("an export is filtered, sorted and in the user's language", async () => {
  const scenario = withAllFrameworks();
  for (const [title, impact] of [
    ['Sturm', 4],
    ['Staub', 1],
    ['Feuer', 5],
  ] as const)
    scenario.add('risks', { title, likelihood: 4, impact });
  const lines = strFromU8(await exported(scenario, selection(riskList, { level: 'high' }), 'csv', 'de'))
    .trim()
    .split('\r\n');
  expect(lines).toEqual([
    expect.stringMatching(/^Nummer;Titel;/),
    expect.stringMatching(/^R-003;Feuer;.*;20;Hoch;;;Bewertet$/),
    expect.stringMatching(/^R-001;Sturm;/),
  ]);
});

test('a text that Excel would cut off is refused by name', async () => {
  const scenario = withAllFrameworks();
  scenario.add('threats', { title: 'Long', description: 'x'.repeat(40_000) });
  await expect(exported(scenario, whole('threats'), 'xlsx')).rejects.toMatchObject({
    values: { column: 'Description', row: 2 },
  });
});

const registers: Kind[] = [
  'users',
  'assets',
  'threats',
  'vulnerabilities',
  'controls',
  'measures',
  'risks',
  'objectives',
  'incidents',
  'assetTemplates',
  'audits',
  'findings',
  'reviews',
  'actions',
  'documents',
];

const awkward = [
  '=1+1',
  '-5',
  "'@x",
  'Größe',
  'R&D <b>',
  '"a"',
  'b, c',
  'd; e',
  'SRV01',
  '5.10',
  'n/a',
  'Summe',
  '€ 👩‍🔬',
  'f | g',
];
const words = fc.array(fc.constantFrom(...awkward), { minLength: 1, maxLength: 3 });
const moments = fc.integer({ min: 0, max: 3_000 }).map((days) => new Date(2020, 0, days, 9, days % 60));

function valuesFor(field: Field, scenario: Scenario): fc.Arbitrary<unknown> {
  if (field.managed) return fc.constant(field.blank);
  switch (field.type) {
    case 'line':
    case 'text':
      return words.map((parts) => parts.join(field.type === 'line' ? ' ' : '\n'));
    case 'date':
    case 'instant':
      return moments.map((moment) => moment.toISOString().slice(0, field.type === 'date' ? 10 : undefined));
    case 'number':
      return fc.integer({ min: -2e6, max: 2e6 }).map((thousandths) => thousandths / 1_000);
    case 'rating':
      return fc.integer({ min: 1, max: field.steps });
    case 'flag':
    case 'answer':
      return fc.boolean();
    case 'choice':
      return fc.constantFrom(...field.options);
    case 'choices':
      return fc.subarray([...field.options]);
    case 'link':
    case 'links': {
      const linked: readonly Kind[] = field.targets === 'any' ? ['risks', 'measures'] : field.targets;
      const ids = fc.shuffledSubarray(
        linked.flatMap((kind) => scenario.records.all(kind).map(({ id }) => id)),
      );
      return ids.map((some) => (field.type === 'link' ? (some[0] ?? null) : some));
    }
    case 'group':
    case 'rows': {
      const parts = Object.fromEntries(
        named(field.fields).map((part) => [part.name, valuesFor(part, scenario)]),
      );
      const row = fc.record(parts, { noNullPrototype: true });
      return field.type === 'group' ? row : fc.array(row, { maxLength: 2 });
    }
    default:
      return fc.constant(field.blank);
  }
}

/** Tries random records of every register, and keeps those that the rules allow. */
function workspace(draw: fc.GeneratorValue): Scenario {
  const scenario = withAllFrameworks();
  for (const kind of registers) {
    const fields = fieldsOf(kind).filter(({ name }) =>
      targetsOf(kind).some((target) => target.name.split('.')[0] === name),
    );
    for (let count = 0; count < 4; count += 1) {
      const filled = fields.filter((field) => field.name !== 'ref' && (field.required || draw(fc.boolean)));
      const values = Object.fromEntries(
        filled.map((field) => [field.name, draw(() => valuesFor(field, scenario))]),
      );
      if (kind === 'controls') Object.assign(values, { ref: `X.${count}`, externalId: `x-${count}` });
      else if (!describe(kind).numbering) values[describe(kind).titleField!] += ` no. ${count}`;
      const edits = [edit(kind, scenario.newId(), values)];
      if (planWrite(edits, scenario.context).problems.length === 0) scenario.write(edits);
    }
  }
  return scenario;
}

function contents(scenario: Scenario, kind: Kind) {
  const inOrder = (value: unknown) =>
    Array.isArray(value) ? value.map((each) => JSON.stringify(each)).sort() : value;
  const records = readable(scenario, kind).map((record) =>
    Object.fromEntries(Object.entries(record).map(([name, value]) => [name, inOrder(value)])),
  );
  return records.sort((one, other) => (JSON.stringify(one) < JSON.stringify(other) ? -1 : 1));
}

test(
  'importing the exports into an empty workspace gives the same values and links',
  { timeout: 60_000 },
  async () => {
    const orders = fc.shuffledSubarray(registers, { minLength: registers.length });
    const property = fc.asyncProperty(
      fc.gen(),
      orders,
      fc.constantFrom('csv', 'xlsx'),
      fc.constantFrom(...languages),
      async (draw, order, format, language) => {
        const [original, scenario] = [workspace(draw), new Scenario()];
        for (const kind of order) {
          const { open, remarks } = importInto(
            kind,
            await sourceOf(await exported(original, whole(kind), format, language)),
            { scenario },
          );
          expect([...open, ...remarks('refused'), ...remarks('skipped')], kind).toEqual([]);
        }
        for (const kind of registers)
          expect(contents(scenario, kind), kind).toEqual(contents(original, kind));
      },
    );
    await fc.assert(property, { seed: 27_001, numRuns: 6, endOnFailure: true });
  },
);

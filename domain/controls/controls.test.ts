import { expect, test } from 'vitest';

import { Scenario } from '@/dev/Scenario';
import { linkCandidates } from '@/domain/lists/candidates';
import { selection } from '@/domain/lists/list';
import { select } from '@/domain/lists/select';
import { refOf } from '@/domain/records/titles';

import { annexARefOf, annexARefs, completeAnnexA, missingAnnexARefs } from './annexA';
import { controlFromWords } from './control';
import { controlList } from './list';
import { tallyControls } from './progress';

const listed = (scenario: Scenario, filters = {}) =>
  select(selection(controlList, filters), scenario.isms).map(refOf);

test('identifiers sort naturally in the list and the picker', () => {
  const scenario = new Scenario();
  for (const ref of ['A.8.1', 'A.5.10', 'A.5.2', 'A.5.1']) scenario.add('controls', { ref });
  const inOrder = ['A.5.1', 'A.5.2', 'A.5.10', 'A.8.1'];
  expect(listed(scenario)).toEqual(inOrder);
  expect(linkCandidates(['controls'], '', scenario.records).map(({ record }) => refOf(record))).toEqual(
    inOrder,
  );
});

test('catalogues stand one after the other and may share an identifier', () => {
  const scenario = new Scenario();
  scenario.add('controls', { ref: '1.1', catalogue: 'Suppliers' });
  scenario.add('controls', { ref: '1.2', catalogue: 'Applications' });
  scenario.add('controls', { ref: '1.1', catalogue: 'Applications' });
  expect(listed(scenario)).toEqual(['1.1', '1.2', '1.1']);
  expect(listed(scenario, { catalogue: 'Suppliers' })).toEqual(['1.1']);
});

test('an exclusion needs a justification, and spaces are none', () => {
  const exclude = (justification: string) =>
    new Scenario().add('controls', { ref: 'A.8.28', applicable: false, justification });
  expect(() => exclude(' \n ')).toThrow('controls.justification: exclusionNeedsReason');
  expect(exclude('We develop no software.').applicable).toBe(false);
});

test('an applicable control is flagged until it has a reason and a measure that exists', () => {
  const scenario = new Scenario();
  const { id } = scenario.add('controls', { ref: 'A.5.1', applicable: true });
  scenario.add('controls', { ref: 'A.5.2' });
  expect(listed(scenario, { flag: 'noReason' })).toEqual(['A.5.1']);

  scenario.set('controls', id, { inclusionReasons: ['law'] });
  const measure = scenario.add('measures', { title: 'Write the policy', controlIds: [id] });
  expect(listed(scenario, { flag: 'noReason,noMeasure' })).toEqual([]);

  scenario.set('measures', measure.id, { deleted: true });
  expect(listed(scenario, { flag: 'noMeasure' })).toEqual(['A.5.1']);
});

test('only an applicable control has an implementation status, in the tally and in the filter', () => {
  const scenario = new Scenario();
  [true, false, null].forEach((applicable, index) =>
    scenario.add('controls', {
      ref: `${index}`,
      applicable,
      justification: 'Because',
      implStatus: 'implemented',
    }),
  );
  expect(tallyControls(scenario.records.all('controls'))).toMatchObject({
    implemented: 1,
    excluded: 1,
    undecided: 1,
  });
  expect(listed(scenario, { status: 'implemented' })).toEqual(['0']);
});

test('within Annex A, 5.1 and A.5.1 are the same control', () => {
  const scenario = new Scenario();
  scenario.add('controls', { ref: '5.1', catalogue: 'ISO 27002' });
  expect(() => scenario.add('controls', { ref: 'A.5.1', catalogue: 'ISO 27002' })).toThrow('identifierTaken');
  expect(annexARefOf({ ref: '5.1', catalogue: 'Suppliers' })).toBeUndefined();
  expect(annexARefOf({ ref: 'A.5.38', catalogue: '' })).toBeUndefined();
});

test('completing Annex A adds what is missing, once, without titles, to the catalogue that holds the rest', () => {
  const scenario = new Scenario();
  scenario.add('controls', { ref: '5.1', title: 'Our policy', catalogue: 'Anhang A' });
  scenario.add('controls', { ref: '5.2', catalogue: 'Suppliers' });

  const added = scenario.write(completeAnnexA);
  expect(annexARefs).toHaveLength(93);
  expect(added).toHaveLength(92);
  expect(added[0]?.after).toMatchObject({ ref: 'A.5.2', title: '', catalogue: 'Anhang A' });
  expect(missingAnnexARefs(scenario.records)).toEqual([]);
  expect(scenario.write(completeAnnexA)).toEqual([]);
});

test.each([
  ['A.5.1 Our policy', 'A.5.1', 'Our policy'],
  ['SYS.1.1.A1: Zugriffsschutz', 'SYS.1.1.A1', 'Zugriffsschutz'],
  ['V2.1 – Passwords', 'V2.1', 'Passwords'],
  ['A.5.1', 'A.5.1', ''],
  ['Clean desk', 'Clean desk', ''],
])('the words "%s" make a control', (words, ref, title) => {
  expect(controlFromWords(words)).toEqual({ ref, title });
});

import { expect, test } from 'vitest';

import { Scenario } from '@/dev/Scenario';
import { fieldsOf, kinds } from '@/domain/records/descriptions';
import { wordingFor } from '@/domain/wording/wording';
import { languages } from '@/locales';

import { chosenValues, differencesOf } from './merge';

const base = new Scenario().add('risks', { title: 'Flood', likelihood: 2, measureIds: ['a', 'b', 'c'] });

const between = (mine: object, theirs: object) =>
  differencesOf({ kind: 'risks', base, mine: { ...base, ...mine }, theirs: { ...base, ...theirs } });

test('each field is preselected from the side that changed it, and from mine where both did', () => {
  expect(between({ title: 'Mine', impact: 3 }, { title: 'Theirs', likelihood: null })).toMatchObject([
    { name: 'title', preselected: 'mine', contested: true },
    { name: 'likelihood', preselected: 'theirs', contested: false },
    { name: 'impact', preselected: 'mine', contested: false },
  ]);
});

test('a list gets the additions and removals of both sides, unless one side is chosen', () => {
  const differences = between({ measureIds: ['b', 'c', 'mine'] }, { measureIds: ['a', 'b', 'theirs'] });
  expect(chosenValues(differences)).toEqual({ measureIds: ['b', 'theirs', 'mine'] });
  expect(chosenValues(differences, { measureIds: 'theirs' })).toEqual({ measureIds: ['a', 'b', 'theirs'] });
});

test('rows are merged by what they hold', () => {
  const [staff, customers, state] = ['Staff', 'Customers', 'State'].map((name) => ({
    name,
    requirement: '',
  }));
  const scope = new Scenario().set('scope', 'scope', { parties: [staff!] });
  const mine = { ...scope, parties: [{ requirement: '', name: 'Staff' }, customers] };
  const theirs = { ...scope, parties: [staff!, state!] };
  expect(chosenValues(differencesOf({ kind: 'scope', base: scope, mine, theirs }))).toEqual({
    parties: [staff, state, customers],
  });
});

test('internal fields and a number that the server gave are not offered, but a typed number is', () => {
  expect(between({ state: 'closed', assessmentId: 'x' }, { ref: 'R-099' })).toEqual([]);
  expect(chosenValues(between({ ref: 'IT-1' }, {}))).toEqual({ ref: 'IT-1' });
});

test.each(languages)('every field that the chooser can offer has a label in %s', (language) => {
  const { field } = wordingFor(language);
  const unlabelled = kinds.flatMap((kind) =>
    fieldsOf(kind)
      .filter(({ name, internal }) => !internal && !field(kind, name))
      .map(({ name }) => `${kind}.${name}`),
  );
  expect(unlabelled).toEqual([]);
});

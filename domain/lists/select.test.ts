import { expect, test } from 'vitest';

import { Scenario } from '@/dev/Scenario';
import { riskList } from '@/domain/risks/list';

import { linkCandidates } from './candidates';
import { joinValues, selection, splitValues } from './list';
import { count, facetCounts, select } from './select';

const scenario = new Scenario();
const asset = scenario.add('assets', { name: 'Leitstraße 4' });
scenario.add('risks', { title: 'Zutrittsprüfung fehlt', likelihood: 2, impact: 2, assetId: asset.id });
scenario.add('risks', { title: 'Unrated (C++)' });
scenario.add('risks', { title: 'Fire', likelihood: 4, impact: 5, ownerId: scenario.actor.id });

const titles = (filters) => select(selection(riskList, filters), scenario.isms).map(({ title }) => title);

test('the first sort is the default, and records without a key come last', () => {
  expect(titles({})).toEqual(['Fire', 'Zutrittsprüfung fehlt', 'Unrated (C++)']);
  expect(titles({ sort: 'title' })).toEqual(['Fire', 'Unrated (C++)', 'Zutrittsprüfung fehlt']);
  expect(titles({ sort: 'constructor' })).toEqual(titles({}));
});

test('filters widen within a facet and narrow across facets', () => {
  expect(titles({ level: 'high,low' })).toHaveLength(2);
  expect(titles({ level: 'high,low', owner: 'none' })).toEqual(['Zutrittsprüfung fehlt']);
  expect(count(selection(riskList, { level: 'none' }), scenario.isms)).toBe(1);
  expect(
    Object.fromEntries(
      facetCounts(selection(riskList, { level: 'high', owner: 'none' }), 'level', scenario.isms),
    ),
  ).toEqual({ low: 1, none: 1 });
  expect(splitValues(joinValues(['Acme, Inc.', 'b']))).toEqual(['Acme, Inc.', 'b']);
});

test.each(['PRÜFUNG', 'pruefung', 'prufung', 'fehlt zutritt', 'leitstrasse', 'r-001'])(
  'searching for "%s" finds the risk',
  (q) => {
    expect(titles({ q })).toEqual(['Zutrittsprüfung fehlt']);
  },
);

test('a search is taken literally', () => {
  expect(titles({ q: '(c++)' })).toEqual(['Unrated (C++)']);
  expect(titles({ q: '.*' })).toEqual([]);
});

test('the picker sorts identifiers naturally and offers nobody who has left', () => {
  for (const ref of ['A.8.1', 'A.5.10', 'A.5.2', 'A.5.1']) scenario.add('controls', { ref });
  scenario.add('users', { displayName: 'Gone', active: false });
  expect(linkCandidates(['controls'], '', scenario.records).map(({ record }) => record.ref)).toEqual([
    'A.5.1',
    'A.5.2',
    'A.5.10',
    'A.8.1',
  ]);
  expect(linkCandidates(['users'], '', scenario.records).map(({ record }) => record.displayName)).toEqual([
    'Erika Example',
  ]);
});

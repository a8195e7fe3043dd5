import { expect, test } from 'vitest';

import { Scenario } from '@/dev/Scenario';
import { refOf } from '@/domain/records/titles';

import { topLevelKinds } from './candidates';
import { findEverywhere } from './everywhere';

const scenario = new Scenario();
scenario.add('controls', { ref: 'A.5.10' });
scenario.add('controls', { ref: 'A.5.1' });
scenario.add('measures', { title: 'Rotate keys', description: 'After each Prüfung, see R-002' });
scenario.add('measures', { title: 'Jährliche Prüfung' });
scenario.add('risks', { title: 'Prüfung fällt aus' });
scenario.add('risks', { title: 'Prüfung' });
scenario.add('risks', { title: 'Prüfung, deleted', deleted: true });

const find = (query: string, limit?: number) =>
  findEverywhere(query, topLevelKinds, scenario.records, limit).map(({ record }) => refOf(record));

test('the whole title comes first, then its start, then its words, then other texts', () => {
  expect(find('PRUEFUNG')).toEqual(['R-002', 'R-001', 'M-002', 'M-001']);
  expect(find('prufung', 1)).toEqual(['R-002']);
});

test.each([
  ['R-002', ['R-002', 'M-001']],
  ['r2', ['R-002']],
  ['5.1', ['A.5.1', 'A.5.10']],
  ['  ', []],
  ['(.*', []],
])('“%s” finds %j', (query, refs) => {
  expect(find(query)).toEqual(refs);
});

test('a title that comes from a linked record follows it', () => {
  const { id } = scenario.add('threats', { title: 'Flood' });
  const { ref } = scenario.add('risks', { threatId: id });
  expect(find('flood')).toEqual(['T-001', ref]);
  scenario.set('threats', id, { title: 'Storm' });
  expect([find('flood'), find('storm')]).toEqual([[], ['T-001', ref]]);
});

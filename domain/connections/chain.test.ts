import { expect, test } from 'vitest';

import { Scenario } from '@/dev/Scenario';
import { titleOf } from '@/domain/records/titles';
import type { Entry } from '@/domain/records/types';

import { chainOf } from './chain';
import { layOutChain } from './layout';

function setUp() {
  const scenario = new Scenario();
  const add = scenario.add.bind(scenario);
  const copies = add('controls', { ref: '1', title: 'Copies' });
  const logins = add('controls', { ref: '2', title: 'Logins' });
  const tapes = add('measures', { title: 'Tapes', controlIds: [copies.id] });
  const tokens = add('measures', { title: 'Tokens', controlIds: [logins.id] });
  const assetId = add('assets', { name: 'Files' }).id;
  const risk = add('risks', { title: 'Ransom', assetId, measureIds: [tapes.id, tokens.id] });
  add('documents', { title: 'Restore log', linkedIds: [tapes.id] });

  /** Each edge as text, with `..` for an indirect one. */
  function drawn(start: Entry<'risks' | 'controls'>) {
    const name = (box: readonly Entry[] = []) =>
      box.map(({ kind, record }) => titleOf(kind, record, scenario.records)).join('+') || 'gap';
    return layOutChain(chainOf(start, scenario.records), 3).flatMap(({ above, boxes, edges }) =>
      edges.map(
        ({ from, to, isDirect }) => `${name(above[from])} ${isDirect ? '->' : '..'} ${name(boxes[to])}`,
      ),
    );
  }
  return { scenario, risk, logins, tokens, drawn };
}

test('evidence on a measure hangs under the controls of that measure alone', () => {
  const { risk, drawn } = setUp();
  expect(drawn({ kind: 'risks', record: risk })).toEqual([
    'Files -> Ransom',
    'Ransom -> Tapes',
    'Ransom -> Tokens',
    'Tapes -> Copies',
    'Tokens -> Logins',
    'Copies .. Restore log',
  ]);
});

test('a control leads back to its risks, and those that find no room share a box', () => {
  const { scenario, logins, tokens, drawn } = setUp();
  for (const title of ['Theft', 'Fraud', 'Spying']) scenario.add('risks', { title, measureIds: [tokens.id] });
  expect(drawn({ kind: 'controls', record: logins })).toEqual([
    'Files -> Ransom',
    'Ransom -> Tokens',
    'Theft -> Tokens',
    'Fraud+Spying -> Tokens',
    'Tokens -> Logins',
    'Logins .. gap',
  ]);
});

test('a deleted measure leaves a gap', () => {
  const { scenario, logins, tokens, drawn } = setUp();
  scenario.set('measures', tokens.id, { deleted: true });
  expect(drawn({ kind: 'controls', record: logins }).slice(-2)).toEqual(['gap .. Logins', 'Logins .. gap']);
});

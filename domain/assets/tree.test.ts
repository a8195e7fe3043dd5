import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { Scenario } from '@/dev/Scenario';
import { timelineOf } from '@/domain/history/timeline';
import { type Filters, selection } from '@/domain/lists/list';
import { count, select } from '@/domain/lists/select';
import { riskList } from '@/domain/risks/list';
import { wordingFor } from '@/domain/wording/wording';

import { dropEdits, dropFor, markOn } from './drop';
import { assetList } from './list';
import { moveEdits, neighbourOf } from './order';
import { type AssetRow, treeRows } from './tree';

const inOrder = (scenario: Scenario, filters?: Filters) =>
  select(selection(assetList, filters), scenario.isms);
const rowsOf = (scenario: Scenario, filters?: Filters, folded: string[] = []) =>
  treeRows(inOrder(scenario), inOrder(scenario, filters), new Set(folded), scenario.records);
const outline = (...view: Parameters<typeof rowsOf>) =>
  rowsOf(...view)
    .map((row) => (row.type === 'unlinked' ? '|' : row.asset.name))
    .join(' ');

/** Primaries in capitals: A x y B x C | z. */
function estate() {
  const scenario = new Scenario();
  const [a, b] = ['A', 'B', 'C'].map((name) => scenario.add('assets', { name }).id) as [string, string];
  for (const [name, primaryIds] of Object.entries({ x: [a, b], y: [a], z: [] }))
    scenario.add('assets', { name, kind: 'secondary', primaryIds });
  return scenario;
}

function drag(scenario: Scenario, from: number, to: number, quarter = 2) {
  const rows = rowsOf(scenario);
  const lifted = rows[from] as AssetRow;
  const hover = { row: rows[to] ?? rows.at(-1)!, quarter, downwards: to > from, beyond: to >= rows.length };
  const drop = dropFor(lifted, hover, scenario.records);
  const changes = scenario.write(drop ? dropEdits(drop, scenario.records) : []);
  const marks = rows.flatMap((row, index) => {
    const mark = drop && markOn(row, lifted, drop);
    return mark ? `${index} ${mark}` : [];
  });
  return { changes, marks };
}

describe('the tree', () => {
  test('an asset’s neighbours are those on its own level', () => {
    const { records } = estate();
    const around = records
      .all('assets')
      .map((asset) => [neighbourOf(asset, 'before', records), asset, neighbourOf(asset, 'after', records)])
      .map((three) => three.map((asset) => asset?.name ?? '-').join(''));
    expect(around).toEqual(['-AB', 'ABC', 'BC-', '-xy', 'xy-', '-z-']);
  });

  test('a secondary with two risks under three primaries shows three times and counts once', () => {
    const scenario = new Scenario();
    const primaryIds = ['A', 'B', 'C'].map((name) => scenario.add('assets', { name }).id);
    const { id } = scenario.add('assets', { name: 'x', kind: 'secondary', primaryIds });
    scenario.add('risks', { assetId: id });
    scenario.add('risks', { assetId: id });

    expect(outline(scenario)).toBe('A x B x C x');
    expect(count(selection(assetList), scenario.isms)).toBe(4);
    expect(count(selection(riskList), scenario.isms)).toBe(2);
  });

  test('a filter keeps the primaries above what it finds, and a group folds', () => {
    const scenario = estate();
    expect(outline(scenario)).toBe('A x y B x C | z');
    expect(rowsOf(scenario, { q: 'y' })).toMatchObject([
      { matches: false, children: 1 },
      { asset: { name: 'y' } },
    ]);
    expect(outline(scenario, { flag: 'orphaned' })).toBe('| z');
    expect(outline(scenario, {}, [inOrder(scenario)[0]!.id])).toBe('A B x C | z');
  });
});

describe('dropping', () => {
  test.each([
    ['a secondary onto a primary links', 7, 5, 2, 'A x y B x C z', ['5 target']],
    ['a primary onto a secondary links', 5, 2, 2, 'A x y B x C y | z', ['2 target']],
    ['a secondary among another primary’s links to it', 7, 4, 2, 'A x y B x z C', ['3 target']],
    ['a secondary among the unlinked leaves one primary', 1, 6, 2, 'A y B x C | z', ['6 target']],
    ['a secondary onto its sibling reorders', 2, 1, 2, 'A y x B x C | z', ['1 before']],
    ['a primary onto a primary takes its place', 0, 3, 2, 'B x A x y C | z', ['4 after']],
    ['a primary at a row’s upper edge goes before it', 0, 5, 0, 'B x A x y C | z', ['5 before']],
    ['onto a link that exists does nothing', 3, 1, 2, 'A x y B x C | z', []],
  ])('%s', (_name, from, to, quarter, expected, expectedMarks) => {
    const scenario = estate();
    const { changes, marks } = drag(scenario, from, to, quarter);
    expect(outline(scenario)).toBe(expected);
    expect(marks).toEqual(expectedMarks);
    expect(changes).toHaveLength(expectedMarks.length);
  });

  test('a primary below the last row moves to the end', () => {
    const scenario = estate();
    drag(scenario, 7, 5);
    drag(scenario, 0, 99, 3);
    expect(outline(scenario)).toBe('B x C z A x y');
  });

  test('a fourth link is refused in either direction', () => {
    const scenario = estate();
    drag(scenario, 1, 5);
    scenario.add('assets', { name: 'D' });
    expect(drag(scenario, 1, 7)).toEqual({ changes: [], marks: ['7 refused'] });
    expect(drag(scenario, 7, 1)).toEqual({ changes: [], marks: ['1 refused', '4 refused', '6 refused'] });
  });
});

describe('the order', () => {
  const idsOf = (scenario: Scenario) => inOrder(scenario).map(({ id }) => id);

  function move(scenario: Scenario, from: number, to: number, side: 'before' | 'after') {
    const assets = [...inOrder(scenario)];
    const [moved] = assets.splice(from % assets.length, 1);
    const at = to % assets.length;
    scenario.write(moveEdits(moved!, side, assets[at]!, scenario.records));
    assets.splice(side === 'after' ? at + 1 : at, 0, moved!);
    expect(idsOf(scenario)).toEqual(assets.map(({ id }) => id));
  }

  test('follows any moves, also of imported assets, and a new asset comes last', () => {
    const moves = fc.array(fc.tuple(fc.nat(9), fc.nat(9), fc.constantFrom('before', 'after')), {
      maxLength: 12,
    });
    fc.assert(
      fc.property(moves, (steps) => {
        const scenario = estate();
        for (const ref of ['SRV-2', 'SRV-10']) scenario.add('assets', { name: ref, ref });
        for (const [from, to, side] of steps) move(scenario, from, to, side);
        const expected = [...idsOf(scenario), scenario.add('assets', { name: 'New' }).id];
        expect(idsOf(scenario)).toEqual(expected);
      }),
      { seed: 7, numRuns: 40 },
    );
  });

  test('leaves no empty line in the asset’s history', () => {
    const scenario = estate();
    const record = inOrder(scenario)[0]!;
    move(scenario, 0, 1, 'after');
    const history = scenario.history.filter(({ id }) => id === record.id);
    const timeline = timelineOf({ kind: 'assets', record }, history, scenario.records, wordingFor('en'));
    expect(timeline).toMatchObject([{ event: 'created' }]);
  });

  test('survives a hundred moves into the same gap', () => {
    const scenario = estate();
    for (let round = 0; round < 100; round++) move(scenario, 2, 0, 'after');
  });
});

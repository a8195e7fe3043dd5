import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { demoScenario } from '@/dev/demo/demoScenario';
import { Scenario } from '@/dev/Scenario';
import { daysLater } from '@/domain/calendar';
import { mapValues } from '@/domain/collections';
import { countOf, figures } from '@/domain/dashboard/figures';
import { selection } from '@/domain/lists/list';
import { select } from '@/domain/lists/select';
import { allTasks } from '@/domain/myWork/tasks';
import { readinessOf } from '@/domain/readiness/results';
import { stepNames, stepProgress } from '@/domain/workflow/steps';

import { fieldsOf, kinds } from './descriptions';
import { Records } from './Records';
import { perRecord, remembered } from './remembered';

test('a save computes only the saved record again, and a change to what was looked up computes all', () => {
  const scenario = new Scenario();
  const asset = scenario.add('assets', { name: 'Server' });
  const [fire] = ['Fire', 'Flood'].map((title) => scenario.add('risks', { title, assetId: asset.id }));
  const compute = vi.fn((risk, { records }) => `${risk.title} at ${records.find(risk.assetId).record.name}`);
  const labels = perRecord('risks', compute);
  const before = scenario.isms;
  expect(labels(before)).toEqual(['Fire at Server', 'Flood at Server']);

  scenario.add('measures', { title: 'Unrelated' });
  scenario.set('risks', fire.id, { description: 'Not in the label' });
  expect(labels(scenario.isms)).toBe(labels(before));
  expect(compute).toHaveBeenCalledTimes(3);

  scenario.set('assets', asset.id, { name: 'Cellar' });
  expect(labels(scenario.isms)).toEqual(['Fire at Cellar', 'Flood at Cellar']);
  expect(labels(before)).toEqual(['Fire at Server', 'Flood at Server']);
});

test('work that was left half done goes on with the next snapshot', () => {
  const scenario = new Scenario();
  const threats = Array.from({ length: 300 }, (_, at) => scenario.add('threats', { title: `No. ${at}` }));
  const compute = vi.fn(({ title }) => title);
  const titles = perRecord('threats', compute);
  titles.inSteps(scenario.isms).next();
  scenario.set('threats', threats[0].id, { title: 'First' });
  expect(titles(scenario.isms)).toEqual(['First', ...threats.slice(1).map(({ title }) => title)]);
  expect(compute).toHaveBeenCalledTimes(301);
});

test('a record that was missing is found once it arrives, also through work within work', () => {
  const inner = remembered(({ records }) => records.find('late')?.kind);
  const outer = remembered((source) => inner(source));
  const { records } = new Scenario();
  expect([inner({ records }), outer({ records })]).toEqual([undefined, undefined]);
  expect(outer({ records: records.with([{ kind: 'threats', record: { id: 'late' } }]) })).toBe('threats');
});

const computedFrom = (isms) => ({
  readiness: readinessOf(isms).map(({ check, state, failing }) => [check.id, state, failing.length]),
  steps: stepNames.map((name) => stepProgress(name, isms).gaps.map((gap) => [gap.name, gap.failing.length])),
  tasks: allTasks(isms).map(({ key, personId, roles }) => [key, personId, roles]),
  figures: mapValues(figures, (_selection, figure) => countOf(figure, isms)),
  lists: Object.values(figures).flatMap(({ list }) =>
    Object.keys(list.sorts).map((sort) =>
      select(selection(list, { sort, q: 'st' }), isms)
        .map(({ id }) => id)
        .join(),
    ),
  ),
});

test('after any changes, what is remembered equals what is computed afresh', async () => {
  const demo = (await demoScenario()).isms;
  const entriesIn = (records) =>
    kinds.flatMap((kind) => records.stored(kind).stored.map((record) => ({ kind, record })));
  const used = kinds.filter((kind) => demo.records.all(kind).length > 0);
  const change = fc.record({
    kind: fc.constantFrom(...used),
    at: fc.nat(),
    from: fc.nat(),
    deleted: fc.boolean(),
    days: fc.constantFrom(0, 0, 0, 0, 0, 400),
  });

  fc.assert(
    fc.property(fc.array(change, { minLength: 12 }), (changes) => {
      let { records } = demo;
      for (const { kind, at, from, deleted, days } of changes) {
        const { stored } = records.stored(kind);
        const [own, other] = [stored[at % stored.length], stored[from % stored.length]];
        const taken = fieldsOf(kind).filter(
          ({ name }, index) => name !== 'ref' && (from >> (index % 24)) % 2,
        );
        const values = Object.fromEntries(taken.map(({ name }) => [name, other[name]]));
        records = records.with([{ kind, record: { ...own, ...values, deleted } }]);
        const today = daysLater(demo.today, days);
        const afresh = new Records().with(structuredClone(entriesIn(records)));
        expect(computedFrom({ records, today })).toEqual(computedFrom({ records: afresh, today }));
      }
    }),
    { seed: 27001, numRuns: 4 },
  );
}, 30_000);

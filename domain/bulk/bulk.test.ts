import { expect, test } from 'vitest';

import { Scenario } from '@/dev/Scenario';
import { fieldOf } from '@/domain/records/descriptions';
import { entryOf } from '@/domain/records/types';
import { accept } from '@/domain/risks/signing';
import { stateOf } from '@/domain/risks/state';
import { planUndo } from '@/domain/writing/undo';

import { duplicateOf } from './duplicate';
import { previewBulk } from './preview';
import { type Batch, deleteAll, linkagesOf, linkAll, setAll, settableFields } from './steps';

const set = (scenario: Scenario, batch: Batch, name: string, value: unknown, reasons = {}) =>
  previewBulk(setAll(batch, fieldOf(batch.kind, name), { [name]: value, ...reasons }), scenario.context);

function acceptedRisk(scenario: Scenario) {
  const ratings = { likelihood: 2, impact: 2, resLikelihood: 1, resImpact: 2 };
  const risk = scenario.add('risks', {
    title: 'Fire',
    ownerId: scenario.actor.id,
    treatment: 'retain',
    ...ratings,
  });
  scenario.write((context) => [accept(risk, 'Low enough', context)]);
  return risk;
}

test('each register offers its own owner, status and due date', () => {
  expect(settableFields('measures').map(({ name }) => name)).toEqual(['responsibleId', 'due', 'status']);
  expect(settableFields('risks').map(({ name }) => name)).toEqual(['ownerId', 'treatment']);
});

test('one justification excludes many controls, and one undo brings back each one’s own', () => {
  const scenario = new Scenario();
  const chosen = [
    scenario.add('controls', { ref: '1' }),
    scenario.add('controls', { ref: '2', applicable: true, justification: 'By contract' }),
  ];
  const { edits } = set(scenario, { kind: 'controls', chosen }, 'applicable', false, {
    justification: 'No site',
  });
  const changes = scenario.write(edits);
  const decisions = () =>
    scenario.records.all('controls').map((each) => [each.applicable, each.justification]);
  expect(decisions()).toEqual([
    [false, 'No site'],
    [false, 'No site'],
  ]);

  scenario.write(planUndo(changes, scenario.records).edits);
  expect(decisions()).toEqual([
    [null, ''],
    [true, 'By contract'],
  ]);
});

test('a reason to include a control never becomes the reason to exclude it', () => {
  const scenario = new Scenario();
  const included = scenario.add('controls', { ref: '1', applicable: true, justification: 'By contract' });
  const prepared = scenario.add('controls', { ref: '2', justification: 'No site' });
  expect(
    set(scenario, { kind: 'controls', chosen: [included, prepared] }, 'applicable', false),
  ).toMatchObject({
    edits: [{ id: prepared.id }],
    refused: [{ id: included.id, code: 'exclusionNeedsReason' }],
  });
});

test('other people’s records are named, and those that already hold the value are not counted', () => {
  const scenario = new Scenario();
  const responsibleId = scenario.actor.id;
  const own = scenario.add('measures', { title: 'Own', responsibleId });
  const done = scenario.add('measures', { title: 'Done', responsibleId, status: 'done' });
  const other = scenario.add('measures', { title: 'Other' });
  scenario.as({ mode: 'server', role: 'riskOwner' });
  expect(set(scenario, { kind: 'measures', chosen: [own, done, other] }, 'status', 'done')).toMatchObject({
    edits: [{ id: own.id }],
    refused: [{ id: other.id, code: 'forbidden' }],
  });
});

test('the acceptances that a new owner would end are named beforehand', () => {
  const scenario = new Scenario();
  const chosen = [acceptedRisk(scenario), scenario.add('risks', { title: 'Flood' })];
  const owner = scenario.add('users', { displayName: 'Olga' });
  const { unaccepted } = set(scenario, { kind: 'risks', chosen }, 'ownerId', owner.id);
  expect(unaccepted).toMatchObject([{ record: { title: 'Fire' } }]);
});

test('links are added on whichever side stores them, and a deletion names who loses one', () => {
  const scenario = new Scenario();
  const controls = ['1', '2', '3'].map((ref) => scenario.add('controls', { ref }));
  const ids = controls.map(({ id }) => id);
  const measure = scenario.add('measures', { title: 'Train', controlIds: ids.slice(0, 2) });
  const batch = { kind: 'controls', chosen: controls.slice(1) } as const;
  const linkage = linkagesOf('controls').find(({ holder }) => holder === 'measures')!;

  scenario.write(linkAll(batch, linkage, [measure.id], scenario.records));
  expect(scenario.get('measures', measure.id).controlIds).toEqual(ids);
  expect(previewBulk(deleteAll(batch), scenario.context).unlinked).toMatchObject([
    { record: { id: measure.id } },
  ]);
});

const copyOf = (...entry: Parameters<typeof entryOf>) =>
  duplicateOf(entryOf(...entry), (title) => `${title} 2`);

test('a copy of a risk has a number of its own, and is neither accepted nor closed', () => {
  const scenario = new Scenario();
  const risk = scenario.set('risks', acceptedRisk(scenario).id, { closedReason: 'Site sold' });
  const copy = scenario.add('risks', copyOf('risks', risk));
  expect(copy).toMatchObject({ ref: 'R-002', title: 'Fire 2', likelihood: 2 });
  expect(stateOf(copy, scenario.records)).toBe('assessed');
});

test('a copy of a review is not finalised, and its decisions have raised nothing', () => {
  const scenario = new Scenario();
  const actionId = scenario.add('actions', { text: 'Hire' }).id;
  const review = scenario.add('reviews', { date: '2027-01-08', decisions: [{ text: 'Hire', actionId }] });
  const copy = scenario.add('reviews', copyOf('reviews', { ...review, finalisedAt: scenario.context.now }));
  expect(copy).toMatchObject({ finalisedAt: null, decisions: [{ text: 'Hire', actionId: null }] });
});

import { expect, test } from 'vitest';

import { Scenario } from '@/dev/Scenario';
import { accept, requestTreatment } from '@/domain/risks/signing';

function team() {
  const scenario = new Scenario();
  const [me, other] = ['Me', 'Other'].map((displayName) => scenario.add('users', { displayName }));
  const rating = { likelihood: 4, impact: 4, resLikelihood: 3, resImpact: 4 };
  const measure = scenario.add('measures', { title: 'Patch', responsibleId: other.id });
  const mine = scenario.add('risks', { ...rating, ownerId: me.id, measureIds: [measure.id] });
  const theirs = scenario.add('risks', { ...rating, ownerId: other.id });
  const document = scenario.add('documents', { title: 'Log', ownerId: other.id });
  return {
    me,
    other,
    mine,
    theirs,
    measure,
    document,
    as: (role) => scenario.as({ id: me.id, role, mode: 'server' }),
  };
}

test('a risk owner edits their own risks and the measures on them, and gains none by claiming it', () => {
  const { me, other, mine, theirs, measure, as } = team();
  const owner = as('riskOwner');
  expect(owner.set('risks', mine.id, { impact: 5 }).impact).toBe(5);
  expect(owner.set('measures', measure.id, { status: 'done' }).status).toBe('done');
  expect(() => owner.set('risks', theirs.id, { ownerId: me.id })).toThrow('forbidden');
  expect(() => owner.set('risks', mine.id, { ownerId: other.id })).toThrow('officerOnly');
  expect(() => owner.set('risks', mine.id, { deleted: true })).toThrow('officerOnly');
});

test('one owner cannot accept another owner’s risk, nor sign in another’s name', () => {
  const { other, mine, theirs, as } = team();
  const owner = as('riskOwner');
  expect(() => owner.write((context) => [accept(theirs, 'Fine', context)])).toThrow('notYourRisk');
  expect(() =>
    owner.write((context) => [
      accept(mine, 'Fine', { ...context, actor: { ...context.actor, id: other.id } }),
    ]),
  ).toThrow('notYourSignature');
  expect(owner.write((context) => [accept(mine, 'Fine', context)])).toHaveLength(1);
});

test('management may request treatment of a risk that it may not edit', () => {
  const { theirs, as } = team();
  const management = as('management');
  expect(management.write(({ actor }) => [requestTreatment(theirs, 'Too high', actor)])).toHaveLength(1);
  expect(() => management.set('risks', theirs.id, { impact: 1 })).toThrow('forbidden');
});

test('only management raises the threshold', () => {
  const { as } = team();
  expect(() => as('officer').set('criteria', 'criteria', { acceptThreshold: 8 })).toThrow('managementOnly');
  expect(as('management').set('criteria', 'criteria', { acceptThreshold: 8 }).acceptThreshold).toBe(8);
  expect(as('officer').set('criteria', 'criteria', { acceptThreshold: 4 }).acceptThreshold).toBe(4);
});

test('whoever may edit a record may link it to any document, and nothing more', () => {
  const { mine, theirs, document, as } = team();
  const owner = as('riskOwner');
  expect(owner.set('documents', document.id, { linkedIds: [mine.id] }).linkedIds).toEqual([mine.id]);
  expect(() => owner.set('documents', document.id, { linkedIds: [mine.id, theirs.id] })).toThrow('forbidden');
  expect(() => owner.set('documents', document.id, { linkedIds: [], title: 'Mine' })).toThrow('forbidden');
});

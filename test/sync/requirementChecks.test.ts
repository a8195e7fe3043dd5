import { expect, test } from 'vitest';

import { checkIdOf } from '@/domain/frameworks/grundschutz/requirementCheck';

import { team } from './team';

test('two devices that answer the same requirement conflict, and end with one record', async () => {
  const { tablet, laptop } = await team();
  const pair = { assetId: crypto.randomUUID(), controlId: crypto.randomUUID() };
  const id = checkIdOf(pair);
  await laptop.set('assets', pair.assetId, { name: 'Server' });
  await laptop.set('controls', pair.controlId, { ref: 'SYS.1.1' });
  await laptop.sync();
  await tablet.sync();

  await laptop.set('requirementChecks', id, { ...pair, status: 'yes' });
  await tablet.set('requirementChecks', id, { ...pair, status: 'no' });
  await laptop.sync();
  await tablet.sync();
  expect(tablet.stateOf(id)).toBe('conflict');

  await tablet.resolve(id, { status: 'mine' });
  await tablet.sync();
  await laptop.sync();
  expect(laptop.workspace.isms.getState().records.all('requirementChecks')).toMatchObject([{ status: 'no' }]);
});

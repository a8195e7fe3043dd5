import { expect, test } from 'vitest';

import { edit } from '@/domain/writing/edit';
import { planWrite } from '@/domain/writing/plan';
import { smallIsms } from '@/test/support/backups';
import { deviceWith } from '@/test/support/failingDevice';

async function planned() {
  const { device, app } = await deviceWith(smallIsms());
  const { writer } = app.workspace;
  const edits = [
    edit('risks', 'planned', { title: 'Flood', likelihood: 2, impact: 3 }),
    edit('incidents', 'noted', { title: 'Water in the cellar' }),
  ];
  return { device, app, writer, plan: planWrite(edits, writer.context()) };
}

const later = (moment: string, minutes: number) =>
  new Date(Date.parse(moment) + minutes * 60_000).toISOString();

test('a plan that still holds is written as it was shown, with the time of writing', async () => {
  const { device, app, writer, plan } = await planned();
  const now = later(plan.context.now, 20);
  device.clock.moveTo(now);
  await writer.write(plan);

  expect(app.records.get('risks', 'planned')).toEqual({
    ...plan.records.get('risks', 'planned'),
    updatedAt: now,
  });
  expect(app.records.get('incidents', 'noted')).toMatchObject({ recordedAt: now });
  expect(await app.workspace.history.of('planned')).toMatchObject([{ event: 'created', at: now }]);
});

test('a plan is made again after another write', async () => {
  const { app, writer, plan } = await planned();
  await writer.write([edit('risks', 'between', { title: 'Fire' })]);
  await writer.write(plan);

  const { ref } = plan.records.get('risks', 'planned')!;
  expect(app.records.get('risks', 'between')).toMatchObject({ ref });
  expect(app.records.get('risks', 'planned')!.ref).not.toBe(ref);
});

test('a plan is made again on another day', async () => {
  const { device, app, writer, plan } = await planned();
  device.clock.moveTo(later(plan.context.now, 24 * 60));
  await writer.write(plan);

  expect(writer.context().today).not.toBe(plan.context.today);
  expect(app.records.get('risks', 'planned')).toMatchObject({ assessedOn: writer.context().today });
});

test.each([
  [{ readOnly: true }, 'readOnly'],
  [{ mode: 'server', role: 'auditor' }, 'forbidden'],
] as const)('a plan is refused once the actor is %j', async (change, code) => {
  const { app, writer, plan } = await planned();
  app.workspace.actor.setState(change);
  await expect(writer.write(plan)).rejects.toThrow(code);
});

test('a plan that could not be stored leaves nothing, and can be written again', async () => {
  const { device, app, writer, plan } = await planned();
  device.failAfter(0);
  await expect(writer.write(plan)).rejects.toThrow('errors.storageWrite');
  expect(app.records).toBe(plan.context.records);

  device.failAfter(1);
  await writer.write(plan);
  expect((await device.start()).records.get('risks', 'planned')).toMatchObject({ title: 'Flood' });
});

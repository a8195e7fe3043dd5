import { expect, test } from 'vitest';

import type { Row } from '@/domain/api/sync';
import { groupBy } from '@/domain/collections';
import type { Risk } from '@/domain/risks/risk';
import { sameContent } from '@/domain/sync/copy';

import type { Device } from '../support/Device';
import { Users } from './Users';
import { prepare, World } from './World';

/** `SEEDS=10000 npx vitest run test/simulation` for a long run. */
const seeds = Number(process.env.SEEDS ?? 100);
const steps = 40;

async function play(world: World, users: Users) {
  const times = (count: number, step: (device: Device) => unknown) =>
    Array.from({ length: count }, () => step);
  const atAnyMoment = [
    ...times(8, (device) => users.edit(device)),
    ...times(3, (device) => users.resolveConflicts(device)),
    ...times(1, (device) => users.sign(device)),
    ...times(1, (device) => world.skewClocks(device)),
    ...times(1, world.repeatRequest),
    ...times(1, world.backUp),
    ...times(1, () => world.chance(0.6) && world.restore()),
  ];
  const anything = [
    ...atAnyMoment,
    ...times(8, (device) => device.sync()),
    ...times(1, (device) => world.crash(device)),
  ];
  world.meanwhile = async () =>
    void (await world.pick(atAnyMoment)(world.pick(world.devices.filter((each) => !world.isDying(each)))));
  for (let step = 0; step < steps; step += 1) await world.pick(anything)(world.pick(world.devices));

  world.calm = true;
  for (const device of world.devices) {
    await device.sync();
    await users.resolveConflicts(device);
    await device.workspace.sync!.retry(device.status.refused);
    await device.sync();
  }
  for (const device of world.devices) await device.sync();
}

function check(world: World, users: Users, log: Row[]) {
  const current = new Map(log.map(({ id, data }) => [id, data]));

  for (const device of world.devices) {
    expect(device.status, 'nothing is left over').toMatchObject({
      pending: 0,
      conflict: [],
      refused: [],
      error: undefined,
    });
    const held = (['organisation', 'users', 'risks', 'acceptances'] as const).flatMap((kind) =>
      device.records.stored(kind).stored.map((record) => [record.id, record]),
    );
    expect(Object.fromEntries(held), 'all copies are equal').toEqual(Object.fromEntries(current));
  }
  for (const [id, { measureIds, notes }] of users.saved) {
    const risk = current.get(id) as Risk;
    expect({ ...risk, measureIds: [...risk.measureIds].sort() }, 'no edit is lost').toMatchObject({
      ...notes,
      measureIds,
    });
  }
  for (const [id, signer] of users.signers)
    expect(current.get(id), 'a signature is sent by its signer').toMatchObject({
      acceptedBy: signer,
      updatedBy: signer,
    });

  const repeats = [...groupBy(log, ({ id }) => id).values()].flatMap((rows) =>
    rows.slice(1).filter((row, index) => sameContent(row.collection, rows[index]!.data, row.data)),
  );
  expect(repeats, 'no edit is applied twice').toEqual([]);
  if (!world.wasRestored) expect(users.selfConflicts, 'nobody meets their own edit').toBe(0);
  expect(
    new Set([...users.saved.keys()].map((id) => (current.get(id) as Risk).ref)).size,
    'numbers are unique',
  ).toBe(users.saved.size);
}

test(
  `three devices end up with every edit, in ${seeds} seeded runs`,
  { timeout: seeds * 2_000 },
  async () => {
    const setUp = await prepare();
    const met = { conflicts: 0, restores: 0 };
    for (let seed = 1; seed <= seeds; seed += 1) {
      const world = new World(setUp, seed);
      const users = new Users(world);
      try {
        for (const device of world.devices) await device.restart();
        await play(world, users);
        check(world, users, (await setUp.reader.call('GET /sync/pull', { history: 'true' })).rows);
      } catch (cause) {
        throw new Error(`Seed ${seed} failed`, { cause });
      }
      met.conflicts += users.conflicts;
      met.restores += Number(world.wasRestored);
      // Lets the timers of this run's devices run out, so that their memory is freed.
      await new Promise(setImmediate);
    }
    expect(met.conflicts).toBeGreaterThan(seeds);
    expect(met.restores).toBeGreaterThan(seeds / 4);
  },
);

import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, beforeEach, describe, test as base, vi } from 'vitest';

import { memoryStore } from '@/dev/server/memoryStore';
import { databaseUrl, postgresStore, startServer } from '@/test/support/server';
import { testClock } from '@/test/support/services';

import { syncing } from './syncing';

vi.setConfig({ testTimeout: 120_000, hookTimeout: 120_000 });

export const start = '2027-01-08T09:00:00.000Z';

export const goodPassword = 'lantern walrus quietly hums';

function contractTest(openStore) {
  const clock = {
    ...testClock(start),
    pass: ({ seconds = 0, minutes = 0, days = 0 }) =>
      clock.moveTo(new Date(clock.now().getTime() + ((days * 24 * 60 + minutes) * 60 + seconds) * 1000)),
  };
  let server: Awaited<ReturnType<typeof startServer>>;
  beforeAll(async () => void (server = await startServer({ store: await openStore(), now: clock.now })));
  afterAll(() => server.close());
  beforeEach(() => clock.moveTo(start));

  const newOrganisation = () => server.addOrganisation({ suffix: `-${randomUUID()}` });
  return base.extend({
    clock,
    organisation: async ({}, provide) => provide({ ...(await newOrganisation()), origin: server.origin }),
    officer: async ({ organisation }, provide) => provide(syncing(await organisation.signInAs('officer'))),
    owner: async ({ organisation }, provide) => provide(syncing(await organisation.signInAs('riskOwner'))),
    /** The officer of another organisation. */
    stranger: async ({}, provide) => provide(syncing(await (await newOrganisation()).signInAs('officer'))),
  });
}

/** Runs the same tests over HTTP on both stores, each test in an organisation of its own. */
export function onBothStores(define: (test: ReturnType<typeof contractTest>) => void) {
  describe('in memory', () => define(contractTest(memoryStore)));
  describe.skipIf(!databaseUrl)('on PostgreSQL', () => define(contractTest(postgresStore)));
}

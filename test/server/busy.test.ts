import { expect, onTestFinished, test, vi } from 'vitest';

import { identify, signedIn } from '@/server/access';
import { operator } from '@/server/accounts/organisations';
import { Ledger } from '@/server/sync/Ledger';
import { push } from '@/server/sync/push';
import { writeIn } from '@/server/transactions';
import { databaseUrl, directServer, postgresStore, startServer } from '@/test/support/server';

import { adding, syncing } from './support/syncing';

vi.setConfig({ testTimeout: 120_000 });

test.skipIf(!databaseUrl)('writers who wait for one organisation hold up no other', async () => {
  const server = await startServer({ store: await postgresStore() });
  const stranger = syncing(await (await server.addOrganisation()).signInAs('officer'));
  let release;
  const held = new Promise((resolve) => (release = resolve));
  const writers = Array.from({ length: 30 }, () =>
    writeIn(operator(server.context), server.organisationId, () => held),
  );
  onTestFinished(async () => {
    release();
    await Promise.all(writers).finally(server.close);
  });

  expect((await stranger.save(adding('risks', { title: 'Flood' }))).data.title).toBe('Flood');
});

test('pushes that wait together share a transaction, and one that was signed out fails alone', async () => {
  const server = await directServer();
  const [officer, owner] = [syncing(await server.signInAs('officer')), await server.signInAs('riskOwner')];
  const visits = await Promise.all([owner, officer].map(({ token }) => identify(server.context, '', token)));
  const pushBoth = () =>
    Promise.allSettled(
      visits.map((visit) => push(signedIn(visit), { protocol: 1, changes: [adding('risks', {})] })),
    );
  const transactions = vi.spyOn(server.store, 'transaction');

  await pushBoth();
  expect(transactions).toHaveBeenCalledOnce();
  await owner.call('POST /auth/logout');
  visits.reverse();
  expect(await pushBoth()).toMatchObject([
    { status: 'fulfilled' },
    { reason: { reply: { error: 'signedOut' } } },
  ]);
  expect((await officer.all('risks')).map(({ data }) => [data.ref, data.updatedBy])).toEqual([
    ['R-001', owner.userId],
    ['R-002', officer.userId],
    ['R-003', officer.userId],
  ]);
});

test('the records are read once a device has caught up, and not again for its first push', async () => {
  const officer = syncing(await (await directServer()).signInAs('officer'));
  const read = vi.spyOn(Ledger.prototype, 'read');
  onTestFinished(() => read.mockRestore());

  await officer.pull();
  await expect.poll(() => read).toHaveBeenCalledOnce();
  await officer.save(adding('risks', {}));
  await officer.pull();
  expect(read).toHaveBeenCalledOnce();
});

import { expect, test } from 'vitest';

import { pageLimits } from '@/domain/api/sync';
import { accept } from '@/domain/risks/signing';
import { edit } from '@/domain/writing/edit';

import { pdfOf, storedPdf } from '../support/files';
import { team } from './team';

test('what a restored server lost is sent again, files included', async () => {
  const { server, tablet, deviceOf, id } = await team();
  await tablet.set('risks', id, { title: 'In the backup' });
  await tablet.sync();
  const backup = server.store.snapshot();
  const bytes = pdfOf(100);
  const hash = await tablet.workspace.blobs.put(bytes);
  await tablet.set('risks', id, { title: 'After it' });
  await tablet.add('documents', { title: 'Policy', attachments: [storedPdf('Policy.pdf', bytes)] });
  await tablet.sync();

  server.store.restore(backup);
  await tablet.sync();
  const newcomer = await deviceOf('auditor');
  expect(tablet.status).toMatchObject({ pending: 0, conflict: [], error: undefined });
  expect(newcomer.get('risks', id).title).toBe('After it');
  expect(await newcomer.workspace.blobs.get(hash)).toEqual(bytes);
});

test('a lost version meets an edit made after the restore as a conflict', async () => {
  const { server, tablet, laptop, id } = await team();
  const backup = server.store.snapshot();
  await tablet.set('risks', id, { title: 'Lost' });
  await tablet.sync();
  server.store.restore(backup);
  await laptop.set('risks', id, { impact: 5 });
  await laptop.sync();
  await tablet.sync();

  expect(tablet.stateOf(id)).toBe('conflict');
  await tablet.resolve(id);
  expect(tablet.get('risks', id)).toMatchObject({ title: 'Lost', impact: 5 });
});

test('a restore between two pages hides no record that the first page left out as superseded', async () => {
  const { server, tablet, laptop } = await team();
  const { id } = await laptop.add('threats', { title: 'In the backup' });
  await laptop.workspace.writer.write(
    Array.from({ length: pageLimits.rows }, (_, n) => edit('threats', `t${n}`, { title: 'Threat' })),
  );
  await laptop.sync();
  const backup = server.store.snapshot();
  await laptop.set('threats', id, { title: 'After it' });
  await laptop.sync();

  tablet.once('GET /sync/pull', (pass) => pass().finally(() => server.store.restore(backup)));
  await tablet.sync();
  expect(tablet.get('threats', id)).toMatchObject({ title: 'In the backup' });
  expect(tablet.status).toMatchObject({ pending: 0, conflict: [], error: undefined });
});

test('somebody else’s lost signature waits for its signer', async () => {
  const { server, tablet, deviceOf, versionsOf, id } = await team();
  const manager = await deviceOf('management');
  const backup = server.store.snapshot();
  const [signed] = await manager.workspace.writer.write((context) => [
    accept(manager.get('risks', id), 'Bearable', context),
  ]);
  const signature = signed!.after.id;
  await manager.sync();
  await tablet.sync();

  server.store.restore(backup);
  await tablet.sync();
  expect(tablet.workspace.sync!.refusedOf([signature])[0]?.queued?.refusal).toEqual({ code: 'awaitsSigner' });
  expect(await versionsOf(signature)).toEqual([]);

  await manager.sync();
  await tablet.sync();
  expect(tablet.stateOf(signature)).toBe('synced');
  expect(tablet.get('acceptances', signature).updatedBy).toBe(server.logins.management.userId);
});

test('restoring an old backup and then the right one overwrites nothing that the right one holds', async () => {
  const { server, tablet, laptop, id } = await team();
  const old = server.store.snapshot();
  await laptop.set('risks', id, { description: 'Never seen on the tablet' });
  await laptop.sync();
  await tablet.add('threats', { title: 'Fire' });
  tablet.once('GET /sync/pull', () => Promise.resolve({ status: 503, body: undefined }));
  await tablet.sync();
  const right = server.store.snapshot();

  server.store.restore(old);
  await tablet.set('risks', id, { title: 'Between the restores' });
  await tablet.sync();
  server.store.restore(right);
  await tablet.sync();
  await tablet.resolve(id);
  expect(tablet.get('risks', id)).toMatchObject({
    title: 'Between the restores',
    description: 'Never seen on the tablet',
  });
});

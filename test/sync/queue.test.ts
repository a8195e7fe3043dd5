import { expect, test, vi } from 'vitest';

import { soaSubject } from '@/domain/approvals/approval';
import { edit } from '@/domain/writing/edit';
import { approvedRecords, prepareApproval } from '@/store/approvals';

import { Device, lost } from '../support/Device';
import { pdfOf, storedPdf } from '../support/files';
import { team } from './team';

test('edits made offline outlive a restart and reach a colleague', async () => {
  const { tablet, laptop, id } = await team();
  tablet.offline = true;
  await tablet.set('risks', id, { title: 'Ransomware on billing' });
  const added = await tablet.add('risks', { title: 'Flood' });
  await tablet.restart();
  expect(tablet.status).toMatchObject({ pending: 2, error: { code: 'unreachable' } });

  tablet.offline = false;
  await tablet.sync();
  await laptop.sync();
  expect(tablet.status).toMatchObject({ pending: 0, error: undefined });
  expect(laptop.get('risks', id).title).toBe('Ransomware on billing');
  expect(laptop.get('risks', added.id)).toEqual(tablet.get('risks', added.id));
});

test('a save is synced without being asked', async () => {
  const { tablet, id, versionsOf } = await team();
  tablet.workspace.sync!.start();
  await tablet.sync();
  await tablet.set('risks', id, { title: 'Saved' });
  await vi.waitFor(async () => expect(await versionsOf(id)).toHaveLength(2), 10_000);
});

test('a change whose reply was lost is applied once, and the edit on top of it follows', async () => {
  const { tablet, id, versionsOf } = await team();
  await tablet.set('risks', id, { title: 'First' });
  tablet.once('POST /sync/push', (pass) => pass().then(lost));
  await tablet.sync();
  await tablet.set('risks', id, { title: 'Second' });
  await tablet.restart();

  expect(await versionsOf(id)).toMatchObject([
    { title: 'Ransomware' },
    { title: 'First' },
    { title: 'Second' },
  ]);
  expect(tablet.stateOf(id)).toBe('synced');
});

test('a number that is taken is replaced, even in an edit made while the record was under way', async () => {
  const { tablet, laptop } = await team();
  await laptop.add('risks');
  await laptop.sync();
  const { id, ref } = await tablet.add('risks');
  tablet.once('POST /sync/push', (pass) => tablet.set('risks', id, { title: 'Meanwhile' }).then(pass));
  await tablet.sync();

  expect(ref).toBe('R-002');
  expect(tablet.get('risks', id)).toMatchObject({ ref: 'R-003', title: 'Meanwhile' });
  expect((await tablet.workspace.history.of(id)).map(({ fields }) => fields)).toEqual([
    {},
    { title: ['', 'Meanwhile'] },
  ]);
});

test('a refused change is parked with its reason, holds up nothing, and can be discarded', async () => {
  const { tablet, laptop, id } = await team();
  await laptop.add('controls', { ref: 'A.5.1', title: 'Theirs' });
  await laptop.sync();
  const twin = await tablet.add('controls', { ref: 'A.5.1', title: 'Mine' });
  await tablet.set('risks', id, { title: 'Behind it' });
  await tablet.restart();

  expect(tablet.workspace.sync!.refusedOf([twin.id])[0]?.queued?.refusal?.code).toBe('identifierTaken');
  expect(tablet.status).toMatchObject({ pending: 0, refused: [twin.id] });

  await tablet.workspace.sync!.discard([twin.id]);
  await tablet.restart();
  expect(tablet.records.stored('controls').stored).toMatchObject([{ title: 'Theirs' }]);
  expect(tablet.status.refused).toEqual([]);
});

test('mending a refused record sends it again', async () => {
  const { tablet, laptop } = await team();
  await laptop.add('controls', { ref: 'A.5.1', title: 'Theirs' });
  await laptop.sync();
  const { id } = await tablet.add('controls', { ref: 'A.5.1', title: 'Mine' });
  await tablet.sync();
  await tablet.set('controls', id, { ref: 'A.5.2' });
  await tablet.sync();
  expect(tablet.stateOf(id)).toBe('synced');
});

test('an early change that rests on one in a later push gets through', async () => {
  const { tablet } = await team();
  const second = await tablet.add('controls', { ref: 'A.2', title: 'Second' });
  await tablet.sync();
  const first = await tablet.add('controls', { ref: 'A.1', title: 'First' });
  await tablet.workspace.writer.write(
    Array.from({ length: 1_200 }, (_, n) => edit('threats', `t${n}`, { title: 'Threat' })),
  );
  await tablet.set('controls', second.id, { ref: 'A.3' });
  await tablet.set('controls', first.id, { ref: 'A.2' });
  await tablet.sync();
  expect(tablet.status).toMatchObject({ pending: 0, refused: [], error: undefined });
});

test('behind a proxy that takes only small bodies, the one change that is too large holds up no other', async () => {
  const { server, laptop } = await team();
  const device = await new Device(async (route, request) =>
    JSON.stringify(request).length > 10_000 ? { status: 413, body: '' } : server.transport(route, request),
  ).signIn(server.logins.officer);
  for (const length of [6_000, 20_000, 6_001, 6_002])
    await device.set('threats', `t${length}`, { title: 'Fire', description: 'x'.repeat(length) });
  await device.sync();
  await laptop.sync();
  expect(device.status).toMatchObject({ pending: 0, refused: ['t20000'], error: undefined });
  expect(laptop.records.all('threats').map(({ id }) => id)).toEqual(['t6000', 't6001', 't6002']);
});

test('a file goes before its record, and a colleague fetches it once', async () => {
  const { tablet, laptop, versionsOf } = await team();
  const bytes = pdfOf(1_000);
  const hash = await tablet.workspace.blobs.put(bytes);
  const { id } = await tablet.add('documents', {
    title: 'Policy',
    attachments: [storedPdf('Policy.pdf', bytes)],
  });
  tablet.once('PUT /attachments/:hash', lost);
  await tablet.sync();
  expect(await versionsOf(id)).toEqual([]);

  await tablet.sync();
  expect(await laptop.workspace.blobs.get(hash)).toEqual(bytes);
  expect(await laptop.workspace.blobs.get('0'.repeat(64))).toBeUndefined();
  laptop.offline = true;
  expect(await laptop.workspace.blobs.get(hash)).toEqual(bytes);
});

test('an approval takes its snapshot along', async () => {
  const { tablet, deviceOf } = await team();
  await tablet.add('controls', { ref: 'A.1', title: 'Approved' });
  await tablet.sync();
  const manager = await deviceOf('management');
  const { writer, blobs } = manager.workspace;
  await writer.write(await prepareApproval(soaSubject, '', manager.records, blobs));
  await manager.sync();
  await tablet.sync();

  const approved = await approvedRecords(tablet.records.all('approvals')[0]!, tablet.workspace.blobs);
  expect(approved.all('controls')).toMatchObject([{ title: 'Approved' }]);
});

test('a file that the server does not take parks its record alone', async () => {
  const { tablet, id } = await team();
  const bytes = new TextEncoder().encode('<html>');
  await tablet.workspace.blobs.put(bytes);
  const document = await tablet.add('documents', {
    title: 'Page',
    attachments: [storedPdf('Page.pdf', bytes)],
  });
  await tablet.set('risks', id, { title: 'Behind it' });
  await tablet.sync();
  expect(tablet.status).toMatchObject({ pending: 0, refused: [document.id] });
});

test('history comes from the server, is kept for offline use, and has unsent edits on top', async () => {
  const { tablet, laptop, id } = await team();
  await laptop.set('risks', id, { title: 'Theirs' });
  await laptop.sync();
  await tablet.sync();
  const { history } = tablet.workspace;
  await Promise.all([history.of(id), history.all().next()]);

  tablet.offline = true;
  await tablet.set('risks', id, { title: 'Mine' });
  const entries = await history.of(id);
  expect(entries.map(({ fields }) => fields.title)).toEqual([
    undefined,
    ['Ransomware', 'Theirs'],
    ['Theirs', 'Mine'],
  ]);
  expect((await history.all().next()).value).toEqual(expect.arrayContaining(entries));
});

test('damaged shards cost nothing that the server or another shard still has', async () => {
  const { tablet, id } = await team();
  const threat = await tablet.add('threats', { title: 'Fire' });
  await tablet.sync();
  await tablet.set('risks', id, { title: 'Unsent' });
  const stored = tablet.services.databases.get(tablet.workspace.info.database)!;
  for (const key of ['records/threats/0', 'sync/queue/0', 'sync/position'])
    stored.set(key, stored.get(key)!.slice(0, 20));

  await tablet.restart();
  await tablet.sync();
  expect(tablet.get('threats', threat.id).title).toBe('Fire');
  expect((await tablet.workspace.history.of(id)).at(-1)?.fields.title).toEqual(['Ransomware', 'Unsent']);
  expect(tablet.stateOf(id)).toBe('synced');
});

test('a reply that comes after another tab took over is not written', async () => {
  const { tablet, id } = await team();
  await tablet.set('risks', id, { title: 'Sent' });
  const stored = tablet.services.databases.get(tablet.workspace.info.database)!;
  let atTakeOver;
  tablet.once('POST /sync/push', async (pass) => {
    await tablet.workspace.close();
    atTakeOver = new Map(stored);
    return pass();
  });
  await tablet.sync();
  expect(stored).toEqual(atTakeOver);
});

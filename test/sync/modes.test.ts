import { expect, test } from 'vitest';

import { Scenario } from '@/dev/Scenario';
import { accept } from '@/domain/risks/signing';

import { Device, lost } from '../support/Device';
import { pdfOf, storedPdf } from '../support/files';
import { directServer } from '../support/server';
import { rating, team } from './team';

const bytes = pdfOf(100);
const policy = storedPdf('Policy.pdf', bytes);

/** A standalone workspace whose user has just signed in to an empty organisation. */
async function newcomer() {
  const scenario = new Scenario();
  const server = await directServer({ scenario, now: () => scenario.now });
  const device = new Device(server.transport);
  await device.launch.createStandalone({ organisation: 'Waterworks', user: 'Sam Solo' });
  const { id } = await device.add('risks', rating);
  const risk = await device.set('risks', id, { title: 'Flood' });
  await device.workspace.writer.write((context) => [accept(risk, 'Bearable', context)]);
  await device.workspace.blobs.put(bytes);
  await device.add('documents', { title: 'Policy', attachments: [policy] });
  const { info } = device.workspace;
  await device.signIn(server.logins.officer);
  const { readForMove, moveToServer } = device.stores.modeChanges;
  const move = async () =>
    moveToServer(await readForMove(info), device.workspace.sync!, { userId: info.userId });
  return { server, device, info, id, move };
}

test('a standalone workspace moves in with its history and files, even if the last reply is lost', async () => {
  const { server, device, info, id, move } = await newcomer();
  device.once('POST /moves/:moveId/finish', (pass) => pass().then(lost));
  await move();
  await device.opened();
  expect(device.workspace.info).toMatchObject({ mode: 'server', userId: info.userId });
  expect(device.get('risks', id).title).toBe('Flood');
  expect(device.services.databases.get(info.database)?.size).toBe(0);

  const colleague = await new Device(server.transport).signIn(server.logins.auditor);
  expect(colleague.records.all('acceptances')).toMatchObject([
    { signerName: 'Sam Solo', recordedBeforeMove: true },
  ]);
  expect(await colleague.workspace.history.of(id)).toMatchObject([
    { event: 'created' },
    { event: 'changed' },
  ]);
  expect(await colleague.workspace.blobs.get(policy.hash)).toEqual(bytes);
});

test('a move that loses one of its parts changes nothing, and can be made again', async () => {
  const { server, device, id, move } = await newcomer();
  const colleague = await new Device(server.transport).signIn(server.logins.auditor);
  device.once('PUT /moves/:moveId/parts/:index', lost);
  await expect(move()).rejects.toThrow('unreachable');
  await colleague.sync();
  expect(colleague.records.all('risks')).toEqual([]);

  await move();
  await colleague.sync();
  expect(colleague.get('risks', id).title).toBe('Flood');
});

test('a damaged workspace moves in as far as it can be read, and its bytes are kept', async () => {
  const { device, info, id, move } = await newcomer();
  const stored = device.services.databases.get(info.database)!;
  const cutOff = stored.get('records/documents/0')!.slice(0, -1);
  stored.set('records/documents/0', cutOff);
  await move();
  await device.opened();
  expect(device.get('risks', id).title).toBe('Flood');
  expect(stored.get('records/documents/0')).toBe(cutOff);
  expect(device.launch.standalone).toEqual(info);
});

test('a move never overwrites colleagues’ work, and the standalone workspace is still there', async () => {
  const { server, device, id, move } = await newcomer();
  const colleague = await new Device(server.transport).signIn(server.logins.riskOwner);
  await colleague.add('threats', { title: 'Fire' });
  await colleague.sync();

  await expect(move()).rejects.toThrow('organisationNotEmpty');
  await device.launch.leaveServer();
  expect(device.workspace.info.mode).toBe('standalone');
  expect(device.get('risks', id).title).toBe('Flood');
});

test('a server workspace is copied to standalone whole, or not at all', async () => {
  const { tablet, laptop, id } = await team();
  await laptop.workspace.blobs.put(bytes);
  await laptop.add('documents', { title: 'Policy', attachments: [policy] });
  await laptop.set('risks', id, { title: 'Theirs' });
  await laptop.sync();
  const copy = () => tablet.stores.modeChanges.copyToStandalone(tablet.workspace);

  tablet.once('GET /attachments/:hash', lost);
  await expect(copy()).rejects.toThrow('unreachable');
  expect(tablet.workspace.info.mode).toBe('server');

  await copy();
  tablet.offline = true;
  await tablet.restart();
  expect(tablet.workspace.info.mode).toBe('standalone');
  expect(await tablet.workspace.history.of(id)).toHaveLength(2);
  expect(await tablet.workspace.blobs.get(policy.hash)).toEqual(bytes);
});

test('a backup made offline says what it lacks', async () => {
  const { tablet, laptop } = await team();
  await laptop.workspace.blobs.put(bytes);
  await laptop.add('documents', { title: 'Policy', attachments: [policy] });
  await laptop.sync();
  await tablet.sync();
  tablet.offline = true;
  let size = 0;
  tablet.services.files.save = async ({ parts }) => {
    for await (const part of parts) size += part.length;
  };

  const gaps = await tablet.stores.backups.getState().exportFrom(tablet.workspace);
  expect(gaps).toMatchObject({ serverOutOfReach: true, missingFiles: ['Policy.pdf (D-001)'] });
  expect(size).toBeGreaterThan(0);
});

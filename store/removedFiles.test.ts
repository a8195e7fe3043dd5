import { expect, test } from 'vitest';

import { collect } from '@/test/support/backups';
import { Device, lost } from '@/test/support/Device';
import { pdfOf, pickedFile, storedPdf } from '@/test/support/files';
import { directServer } from '@/test/support/server';

import { prepareApproval } from './approvals';
import { eraseRemovedFiles, findRemovedFiles } from './removedFiles';

const names = ['current', 'replaced', 'approved', 'deleted', 'drafted', 'unsaved'];
const bytes = Object.fromEntries(names.map((name, index) => [name, pdfOf(100 + index)]));
const file = (name: string) => storedPdf(`${name}.pdf`, bytes[name]);

async function deviceWithEachKindOfFile(transport = lost) {
  const device = new Device(transport);
  await device.launch.createStandalone({ organisation: 'Example Utilities', user: 'Erika Example' });
  const { blobs, drafts, writer } = device.workspace;
  await Promise.all(Object.values(bytes).map(blobs.put));

  const { id } = await device.add('documents', { title: 'Plan', attachments: [file('approved')] });
  await writer.write(await prepareApproval({ kind: 'documents', id }, '', device.records, blobs));
  for (const name of ['replaced', 'current'])
    await device.set('documents', id, { attachments: [file(name)] });
  const old = await device.add('documents', { title: 'Old', attachments: [file('deleted')] });
  await device.set('documents', old.id, { deleted: true });
  drafts.getState().keep('documents/new', { values: { attachments: [file('drafted')] }, backlinks: [] });
  return device;
}

const hasReplacedFile = async ({ workspace }: Device) =>
  Boolean(await workspace.blobs.get(file('replaced').hash));

test('a file counts as removed once no record, deleted record, approved version or draft names it', async () => {
  const { workspace } = await deviceWithEachKindOfFile();
  expect(await findRemovedFiles(workspace)).toEqual({
    hashes: [file('replaced').hash, file('unsaved').hash],
    named: [file('replaced')],
  });
});

test('a file that an undo brings back after it was offered is not erased', async () => {
  const device = await deviceWithEachKindOfFile();
  const { hashes } = await findRemovedFiles(device.workspace);
  const [{ id }] = device.records.all('documents');
  await device.set('documents', id, { attachments: [file('replaced')] });

  expect(await eraseRemovedFiles(device.workspace, hashes)).toBe(1);
  const isStored = (name: string) => device.workspace.blobs.has(file(name).hash);
  expect(await Promise.all(['replaced', 'current', 'unsaved'].map(isStored))).toEqual([true, true, false]);
});

test('with a damaged shard, none is offered for erasing', async () => {
  const device = await deviceWithEachKindOfFile();
  await device.workspace.storage.database.setItem('records/documents/0', '[{"id":');
  await expect(findRemovedFiles((await device.restart()).workspace)).rejects.toThrow('files.removed.damaged');
});

test('a file that only the history names comes back from a backup', async () => {
  const device = await deviceWithEachKindOfFile();
  let backup;
  device.services.files.save = async ({ parts }) => void (backup = Buffer.concat(await collect(parts)));
  const { exportFrom, prepareRestore } = device.stores.backups.getState();
  await exportFrom(device.workspace);
  await (await prepareRestore(pickedFile('backup.json', backup))).apply();
  expect(await hasReplacedFile(device)).toBe(true);
});

test('it also moves to a server, and is copied back from there', async () => {
  const { transport, logins } = await directServer();
  const device = await (await deviceWithEachKindOfFile(transport)).signIn(logins.officer);
  const { readForMove, moveToServer } = device.stores.modeChanges;
  await moveToServer(await readForMove(device.launch.standalone!), device.workspace.sync!, {});

  const colleague = await new Device(transport).signIn(logins.auditor);
  await colleague.stores.modeChanges.copyToStandalone(colleague.workspace);
  expect(colleague.workspace.sync).toBeUndefined();
  expect(await hasReplacedFile(colleague)).toBe(true);
});

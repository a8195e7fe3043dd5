import { expect, test } from 'vitest';

import { hashOf } from '@/dev/memoryStorage';
import { Scenario } from '@/dev/Scenario';
import { isBackupDue } from '@/domain/backup/rules';
import { kinds } from '@/domain/records/descriptions';
import type { Records } from '@/domain/records/Records';
import { collect, policyPdf, restoreInMemory, smallIsms } from '@/test/support/backups';
import { deviceWith } from '@/test/support/failingDevice';
import { pickedFile, storedPdf } from '@/test/support/files';
import { team } from '@/test/sync/team';

const contentOf = (records: Records) => kinds.map((kind) => records.stored(kind).stored);

function otherIsms() {
  const scenario = smallIsms({ organisation: 'Other Waterworks' });
  scenario.add('risks', { title: 'Flood' });
  return scenario;
}

test('a restore that is cut off at any write leaves the old workspace or the new one, whole, and nothing else', async () => {
  const outcomes = new Set<boolean>();
  for (let writes = 0, wasCutOff = true; wasCutOff; writes += 1) {
    const { device, app } = await deviceWith(smallIsms());
    device.failAfter(writes);
    const wasReported = await app.restore(otherIsms()).then(
      () => true,
      () => false,
    );
    wasCutOff = device.hasFailed();
    outcomes.add(wasReported);

    const { records, workspace } = await device.start();
    expect(contentOf(records)).toEqual(contentOf((wasReported ? otherIsms() : smallIsms()).records));
    expect(await workspace.blobs.has(hashOf(policyPdf))).toBe(true);
    expect(device.workspaceDatabases()).toEqual([workspace.info.database]);
  }
  expect(outcomes).toEqual(new Set([false, true]));
});

test('full storage is named as the cause', async () => {
  const { device, app } = await deviceWith(smallIsms());
  device.failAfter(3);
  await expect(app.restore(otherIsms())).rejects.toMatchObject({
    key: 'backup.errors.notStored',
    values: { cause: 'Disk full' },
  });
});

test('a backup that is previewed and not applied leaves nothing behind', async () => {
  const { device, app } = await deviceWith(smallIsms());
  await (await app.prepare(otherIsms())).discard();

  expect(device.workspaceDatabases()).toEqual([app.workspace.info.database]);
  expect(app.records.all('risks')).toHaveLength(1);
});

test('a reset that is cut off at any write keeps everything or leaves nothing', async () => {
  for (let writes = 0, wasCutOff = true; wasCutOff; writes += 1) {
    const { device, app } = await deviceWith(smallIsms());
    const { workspace } = app;
    device.failAfter(writes);
    await app.backups
      .getState()
      .reset(workspace)
      .catch(() => {});
    wasCutOff = device.hasFailed();

    const next = await device.start();
    const isKept = next.launch.getState().stage.name === 'open';
    expect(isKept && !wasCutOff).toBe(false);
    expect(device.workspaceDatabases()).toEqual(isKept ? [workspace.info.database] : []);
    expect(await workspace.blobs.has(hashOf(policyPdf))).toBe(isKept);
  }
});

test('a year-old backup restored on the first day of a trial leaves seven days', async () => {
  const { app } = await deviceWith(smallIsms({ today: '2026-01-08' }));
  expect(app.licence.getState().standing).toMatchObject({ daysLeft: 7 });
});

test('once read-only, a backup goes only into an empty app, which stays read-only', async () => {
  const { device, app } = await deviceWith(new Scenario());
  device.clock.moveTo('2027-01-20T09:00:00');

  await app.restore(smallIsms());
  expect(app.workspace.actor.getState().readOnly).toBe(true);
  await expect(app.restore(otherIsms())).rejects.toThrow('backup.obstacles.readOnly');
  expect(app.records.all('risks')).toHaveLength(1);
});

test('in server mode a backup fetches history and files, and a restore never replaces the shared records', async () => {
  const { tablet, laptop, id } = await team();
  await laptop.workspace.blobs.put(policyPdf);
  await laptop.add('documents', { title: 'Policy', attachments: [storedPdf('Policy.pdf', policyPdf)] });
  await laptop.set('risks', id, { title: 'Theirs' });
  await laptop.sync();
  await tablet.sync();
  let bytes = Buffer.alloc(0);
  tablet.services.files.save = async ({ parts }) => void (bytes = Buffer.concat(await collect(parts)));
  const { exportFrom, prepareRestore } = tablet.stores.backups.getState();
  await exportFrom(tablet.workspace);

  const { storage, gaps } = await restoreInMemory(bytes);
  expect(gaps).toEqual({ missingFiles: [], unreadable: 0 });
  expect(await storage.history.of(id)).toHaveLength(2);
  const restore = await prepareRestore(pickedFile('backup.json', bytes));
  await expect(restore.apply()).rejects.toThrow('backup.obstacles.shared');
});

test('the date of the last backup survives a restart, and a full device can still make one', async () => {
  const { device, app } = await deviceWith(smallIsms());
  device.clock.moveTo('2027-01-10T12:00:00Z');
  await app.backups.getState().exportFrom(app.workspace);
  expect((await device.start()).backups.getState().lastBackupAt).toBe('2027-01-10T12:00:00.000Z');

  device.failAfter(0);
  await app.backups.getState().exportFrom(app.workspace);
  expect(device.saved).toHaveLength(2);
});

test('a backup is due after 30 days, unless there is nothing to lose', () => {
  const since = new Date('2027-01-08T09:00:00').toISOString();
  expect(isBackupDue(since, smallIsms().on('2027-02-07').isms)).toBe(false);
  expect(isBackupDue(since, smallIsms().on('2027-02-08').isms)).toBe(true);
  expect(isBackupDue(since, new Scenario().on('2027-02-08').isms)).toBe(false);
});

import { readFileSync } from 'node:fs';

import { expect, onTestFinished, test, vi } from 'vitest';

import { memoryStorage } from '@/dev/memoryStorage';
import { runSql, scratchSchema } from '@/dev/server/scratchSchema';
import { soaSubject } from '@/domain/approvals/approval';
import { standingApproval } from '@/domain/approvals/standing';
import { stateOf } from '@/domain/risks/state';
import { encryptedDatabase } from '@/lib/storage/encryptedDatabase';
import { createContext } from '@/server/context';
import { openPostgres } from '@/server/storage/postgres/openPostgres';
import { approvedRecords } from '@/store/approvals';
import { type Transport, withoutHttp } from '@/test/support/apiClient';
import { collect } from '@/test/support/backups';
import { nodeCipher } from '@/test/support/cipher';
import { Device, lost } from '@/test/support/Device';
import { pickedFile } from '@/test/support/files';
import { databaseUrl, testParts } from '@/test/support/server';

// Each fixture here holds the same workspace, with a record of every kind that the first release knew.

vi.setConfig({ testTimeout: 60_000 });

const fixture = (name: string) => readFileSync(`test/fixtures/${name}`);
const written = JSON.parse(fixture('backup-1.json').toString());
const sections = Object.keys(written);
const writtenKinds = sections.slice(sections.indexOf('organisation'), sections.indexOf('history'));

async function deviceHolding(name: string, transport: Transport = lost) {
  const device = new Device(transport);
  const { databases, blobs } = JSON.parse(fixture(name).toString());
  for (const [database, items] of Object.entries<Record<string, string>>(databases)) {
    await device.services.openDatabase(database).setMany(items);
    for (const bytes of Object.values<string>(blobs[database] ?? {}))
      await device.services.openBlobStore(database).put(Buffer.from(bytes, 'base64'));
  }
  return device.restart();
}

async function deviceRestoredFrom(name: string, passphrase?: string, device = new Device(lost)) {
  await device.launch.start();
  const { prepareRestore } = device.stores.backups.getState();
  const restore = await prepareRestore(pickedFile(name, fixture(name)), { passphrase });
  expect(restore.gaps).toEqual({ missingFiles: [], unreadable: 0 });
  await restore.apply();
  return device.restart();
}

async function expectWhole(device: Device) {
  const { records } = device;
  const { storage, history, blobs, sync } = device.workspace;
  expect(storage.damaged).toEqual([]);

  expect(writtenKinds).toHaveLength(24);
  for (const kind of writtenKinds) {
    expect(written[kind], kind).not.toEqual([]);
    for (const { updatedAt, ...record } of written[kind]) {
      // A server stamps records with its own clock.
      const stamp = sync ? {} : { updatedAt };
      expect(records.findStored(record.id)).toMatchObject({ kind, record: { ...record, ...stamp } });
    }
  }

  const risk = device.get('risks', 'risk');
  expect(risk).toMatchObject({ ref: 'R-001', description: 'R&D <b>Größe</b> ≥ 5 €\n"Second" line 🔐' });
  expect(stateOf(risk, records)).toBe('accepted');
  expect(device.get('risks', 'withdrawn').deleted).toBe(true);

  expect((await history.of('risk'))[1]).toMatchObject({ event: 'changed', fields: { likelihood: [3, 4] } });
  const entries = (await collect(history.all())).flat();
  for (const entry of written.history) expect(entries).toContainEqual(expect.objectContaining(entry));

  const attachment = await blobs.get(device.get('documents', 'policy').attachments[0]!.hash);
  expect(Buffer.from(attachment!).toString()).toBe('%PDF-1.7');

  const approval = standingApproval(soaSubject, records);
  expect(approval).toMatchObject({ version: 1, note: 'First release', signerName: 'Max Manager' });
  expect((await approvedRecords(approval!, blobs)).get('measures', 'measure')?.title).toBe('Fit an alarm');
  expect(device.get('measures', 'measure').title).toBe('Fit a smoke alarm');
}

async function expectWorkGoesOn(device: Device) {
  const { id } = await device.add('risks', { title: 'Flood' });
  await device.restart();
  expect(device.get('risks', id)).toMatchObject({ ref: 'R-003', title: 'Flood' });
}

test('a standalone workspace of the first release opens whole', async () => {
  const device = await deviceHolding('storage-1-standalone.json');
  await expectWhole(device);
  await expectWorkGoesOn(device);
});

test("a device's copy of a server opens whole while offline, and keeps its pending edit", async () => {
  const device = await deviceHolding('storage-1-server.json');
  await expectWhole(device);
  expect(device.status.pending).toBe(1);
  expect(device.get('threats', 'threat').description).toBe('Typed while offline');
});

test('on a device that lacks the key the cause is named, and a backup can be restored', async () => {
  const [disk, cipher] = [memoryStorage(), await nodeCipher(Buffer.alloc(32))];
  const { databases } = JSON.parse(fixture('storage-1-encrypted.json').toString());
  for (const [name, items] of Object.entries(databases)) await disk.openDatabase(name).setMany(items);
  const device = new Device(lost, {
    openDatabase: (name) => encryptedDatabase(disk.openDatabase(name), async () => cipher),
  });

  await expect(device.restart()).rejects.toMatchObject({
    cause: { error: { key: 'errors.storageUnreadable' } },
  });
  await expectWhole(await deviceRestoredFrom('backup-1.json', undefined, device));
});

test('a backup of the first release is restored whole', async () => {
  const device = await deviceRestoredFrom('backup-1.json');
  await expectWhole(device);
  await expectWorkGoesOn(device);
});

test('a protected backup of the first release is restored whole, and only with its passphrase', async () => {
  await expect(deviceRestoredFrom('backup-1-protected.json', 'another')).rejects.toMatchObject({
    key: 'backup.errors.wrongPassphrase',
  });
  await expectWhole(await deviceRestoredFrom('backup-1-protected.json', 'only for testing: Größe'));
});

test.skipIf(!databaseUrl)(
  "a server's database opens whole, and takes the edit that was pending",
  async () => {
    const { url, drop } = await scratchSchema(databaseUrl!);
    onTestFinished(async () => void (await drop()));
    await runSql(url, fixture('database-3.sql').toString());
    const store = await openPostgres(url);
    onTestFinished(store.close);
    const server = withoutHttp(
      createContext({ ...testParts, store, now: () => new Date('2027-01-08T10:00Z') }),
    );

    const tablet = await deviceHolding('storage-1-server.json', server);
    expect(tablet.status).toMatchObject({ pending: 0, conflict: [], refused: [], error: undefined });

    const laptop = await new Device(server).signIn({ username: 'officer', password: 'only-for-testing' });
    await expectWhole(laptop);
    expect(laptop.get('threats', 'threat').description).toBe('Typed while offline');
    await expectWorkGoesOn(laptop);
    expect(laptop.status).toMatchObject({ pending: 0, refused: [] });
  },
);

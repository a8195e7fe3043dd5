import { randomBytes } from 'node:crypto';

import { expect, test } from 'vitest';

import { memoryDatabase } from '@/dev/memoryStorage';
import { smallIsms } from '@/test/support/backups';
import { nodeCipher } from '@/test/support/cipher';

import { encryptedDatabase } from './encryptedDatabase';
import { WorkspaceStorage } from './WorkspaceStorage';

const cipher = await nodeCipher(randomBytes(32));

async function filled() {
  const disk = new Map<string, string>();
  const database = encryptedDatabase(memoryDatabase(disk), async () => cipher);
  const { entries, history } = smallIsms();
  await (await WorkspaceStorage.open(database)).save(entries, history);
  return { disk, database };
}

test('records, history and single values are unreadable on disk, and read back whole', async () => {
  const { disk, database } = await filled();
  await database.setItem('signIn', 'a bearer token');

  const onDisk = [...disk.values()].map((value) => value + atob(value)).join();
  expect(onDisk).not.toMatch(/Ransomware|bearer|created/);
  expect((await WorkspaceStorage.open(database)).readRecords().all('risks')).toEqual(
    smallIsms().records.all('risks'),
  );
  expect(await database.getMany(['signIn', 'absent'])).toEqual({ signIn: 'a bearer token', absent: null });
});

test.each<[string, (disk: Map<string, string>) => string]>([
  ['was altered', (disk) => `AAAA${disk.get('records/risks/0')!.slice(4)}`],
  ['came from another key', (disk) => disk.get('records/measures/0')!],
  ['was never encrypted', () => '[{"id":"planted"}]'],
])('a value that %s is a damaged shard, and its bytes stay', async (_, spoil) => {
  const { disk, database } = await filled();
  const spoilt = spoil(disk);
  disk.set('records/risks/0', spoilt);
  const storage = await WorkspaceStorage.open(database);

  expect(storage.damaged).toEqual([{ part: 'risks', key: 'records/risks/0' }]);
  expect(storage.readRecords().all('measures')).toHaveLength(1);
  await storage.save(smallIsms().entries, []);
  expect(disk.get('records/risks/0')).toBe(spoilt);
});

test('a keystore that does not answer is an error, not damage', async () => {
  const { disk } = await filled();
  const locked = encryptedDatabase(memoryDatabase(disk), () => Promise.reject(new Error('Keychain locked')));
  await expect(WorkspaceStorage.open(locked)).rejects.toThrow('Keychain locked');
});

test('the later of two writes wins, though it is encrypted sooner', async () => {
  const database = encryptedDatabase(memoryDatabase(), async () => ({
    ...cipher,
    seal: (plain, place) =>
      new Promise((resolve) => setTimeout(() => resolve(cipher.seal(plain, place)), plain.length)),
  }));
  await Promise.all([database.setItem('drafts', 'a long first draft'), database.setItem('drafts', 'last')]);
  expect(await database.getItem('drafts')).toBe('last');
});

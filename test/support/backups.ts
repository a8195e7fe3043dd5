import { memoryBlobStore, memoryDatabase } from '@/dev/memoryStorage';
import { Scenario } from '@/dev/Scenario';
import { readBackup, sealBackup, writeBackup } from '@/lib/backup';
import type { Bytes } from '@/lib/blobs/BlobStore';
import { WorkspaceStorage } from '@/lib/storage/WorkspaceStorage';

import { nodeCipher } from './cipher';
import { pdfOf, pickedFile, storedPdf } from './files';

export const policyPdf = pdfOf(300);

/** A few linked records with a change, a deletion and an attachment. */
export function smallIsms(options?: ConstructorParameters<typeof Scenario>[0]) {
  const scenario = new Scenario(options);
  const measure = scenario.add('measures', { title: 'Second factor', due: '2027-03-15' });
  const risk = scenario.add('risks', {
    title: 'Ransomware',
    likelihood: 4,
    impact: 4,
    measureIds: [measure.id],
  });
  scenario.set('risks', risk.id, { description: 'R&D <b>Größe</b> ≥ 5 €\n"Second" line 🔐' });
  scenario.set('risks', scenario.add('risks', { title: 'Withdrawn' }).id, { deleted: true });
  scenario.add('documents', {
    title: 'Policy',
    attachments: [storedPdf('Policy.pdf', policyPdf)],
    linkedIds: [risk.id],
  });
  return scenario;
}

export async function collect<Item>(items: Iterable<Item> | AsyncIterable<Item>) {
  const collected: Item[] = [];
  for await (const item of items) collected.push(item);
  return collected;
}

export async function backupOf(
  { records, history, actor, now }: Scenario,
  { files = [policyPdf], passphrase = '', salt = 'salt' } = {},
) {
  const blobs = memoryBlobStore();
  await Promise.all(files.map(blobs.put));
  const origin = {
    id: 'origin',
    userId: actor.id,
    createdAt: now.toISOString(),
    exportedAt: now.toISOString(),
  };
  const parts = writeBackup({ origin, records, history: [history], blobs });
  return Buffer.concat(
    await collect(passphrase ? sealBackup(parts, { passphrase, createCipher: nodeCipher }, salt) : parts),
  );
}

export async function restoreInMemory(bytes: Bytes | string, passphrase = '') {
  const target = { storage: await WorkspaceStorage.open(memoryDatabase()), blobs: memoryBlobStore() };
  const file = pickedFile('backup.json', Buffer.from(bytes));
  return { ...target, ...(await readBackup(file, target, { passphrase, createCipher: nodeCipher })) };
}

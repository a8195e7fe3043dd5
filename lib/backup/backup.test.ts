import { beforeAll, describe, expect, test } from 'vitest';

import { hashOf, memoryBlobStore } from '@/dev/memoryStorage';
import { partBytes } from '@/domain/backup/format';
import { entryOf } from '@/domain/records/types';
import { backupOf, collect, policyPdf, restoreInMemory, smallIsms } from '@/test/support/backups';
import { nodeCipher } from '@/test/support/cipher';
import { pdfOf, storedPdf } from '@/test/support/files';

import { readBackup } from './readBackup';

const textOf = async () => (await backupOf(smallIsms())).toString();

test('a backup is plain JSON, and brings back every record, the history and the files', async () => {
  const scenario = smallIsms();
  const bytes = await backupOf(scenario);
  const { storage, blobs, gaps, origin } = await restoreInMemory(bytes);

  expect(JSON.parse(bytes.toString())).toMatchObject({ format: 'bergfried-backup', version: 1 });
  const stored = storage.readRecords();
  expect(scenario.entries.map(({ record }) => stored.findStored(record.id))).toEqual(scenario.entries);
  expect(new Set((await collect(storage.history.all())).flat())).toEqual(new Set(scenario.history));
  expect(await blobs.get(hashOf(policyPdf))).toEqual(policyPdf);
  expect(gaps).toEqual({ missingFiles: [], unreadable: 0 });
  expect(origin.userId).toBe(scenario.actor.id);
});

test.each([
  ['on one line', (text: string) => JSON.stringify(JSON.parse(text))],
  ['indented', (text: string) => JSON.stringify(JSON.parse(text), null, 2)],
  ['with every object on a line of its own', (text: string) => text.replace(/\{[^{}]*\}/g, '\n$&\n')],
  ['by a Windows editor', (text: string) => `\ufeff${text.replaceAll('\n', '\r\n')}`],
])('it reads the same once saved %s', async (_, rewrite) => {
  const { records } = await restoreInMemory(rewrite(await textOf()));
  expect(records.stored('risks').stored).toEqual(smallIsms().records.stored('risks').stored);
});

test('a file of several parts keeps its hash, and a missing or altered one is named', async () => {
  const scenario = smallIsms();
  const large = pdfOf(2 * partBytes + 1);
  scenario.add('documents', {
    title: 'Audit',
    attachments: [storedPdf('Report.pdf', large), storedPdf('Lost.pdf', pdfOf(99))],
  });
  const text = (await backupOf(scenario, { files: [policyPdf, large] })).toString();
  const { blobs, gaps } = await restoreInMemory(text.replace('"data":"JVBER', '"data":"AAAAA'));

  expect(await blobs.has(hashOf(large))).toBe(true);
  expect(gaps.missingFiles).toEqual(['Policy.pdf (D-001)', 'Lost.pdf (D-002)']);
});

test('a malformed record or history entry is kept in the file, and the rest can be restored', async () => {
  const scenario = smallIsms();
  const risk = scenario.add('risks', { title: 'Garbled' });
  scenario.records = scenario.records.with([entryOf('risks', { ...risk, impact: 77 })]);
  scenario.history.push({ ...scenario.history[0]!, at: 'never' });
  const bytes = await backupOf(scenario);
  const { records, gaps } = await restoreInMemory(bytes);

  expect(JSON.parse(bytes.toString()).unreadable[0].record.title).toBe('Garbled');
  expect(records.all('risks').map(({ title }) => title)).toEqual(['Ransomware']);
  expect(gaps.unreadable).toBe(2);
});

test.each<[string, string, (text: string) => string]>([
  ['an empty file', 'notABackup', () => ''],
  ['an HTML file', 'notABackup', () => '<!doctype html><title>Sign in</title>'],
  ['other JSON', 'notABackup', () => '{"version":1,"risks":[{"id":"1"}]}'],
  ['a truncated file', 'truncated', (text) => text.slice(0, text.length / 2)],
  ['a newer version', 'newer', (text) => text.replace('"version":1', '"version":2')],
  ['an unknown list', 'damaged', (text) => text.replace('"risks":[', '"risky":[')],
  ['an id used twice', 'damaged', (text) => text.replace(/^.*Ransomware.*\n/m, '$&$&')],
  ['a history entry without its time', 'damaged', (text) => text.replace('"at":', '"ta":')],
  ['a file above the limit', 'damaged', (text) => text.replace('"size":300,"start"', '"size":1e12,"start"')],
  ['no workspace', 'damaged', (text) => text.replace(/"workspace":\{.*?\},/, '')],
  ['text after the end', 'damaged', (text) => `${text}{}`],
])('%s is refused as %s', async (_, cause, spoil) => {
  await expect(restoreInMemory(spoil(await textOf()))).rejects.toThrow(`backup.errors.${cause}`);
});

test('an invalid value is named by list, field and position', async () => {
  const text = (await textOf()).replace('"title":"Withdrawn"', '"likelihood":6');
  await expect(restoreInMemory(text)).rejects.toMatchObject({ values: { place: 'risks.likelihood, 2' } });
});

test.each([
  ['spaces', '', ' ', 1],
  ['brackets', '{"format":"bergfried-backup","version":1,"risks":', '[', 1],
  ['one text', '{"format":"bergfried-backup","version":1,"risks":["', 'a', 68],
])(
  'ten gigabytes of %s are refused early',
  async (_, head, filler, mostParts) => {
    let bytesRead = 0;
    const read = async ({ start, length } = { start: 0, length: 0 }) => {
      bytesRead += length;
      return Buffer.from((start === 0 ? head : '').padEnd(length, filler));
    };
    const target = { storage: { save: async () => {} }, blobs: memoryBlobStore() };
    const reading = readBackup({ name: 'huge.json', size: 1e10, read }, target, {
      passphrase: '',
      createCipher: nodeCipher,
    });

    await expect(reading).rejects.toThrow(/notABackup|damaged/);
    expect(bytesRead).toBeLessThanOrEqual(mostParts * partBytes);
  },
  30_000,
);

describe('with a passphrase', { timeout: 30_000 }, () => {
  const passphrase = 'Zwölf Boxkämpfer';
  const large = pdfOf(2 * partBytes);
  const scenario = smallIsms();
  scenario.add('documents', { title: 'Audit', attachments: [storedPdf('Report.pdf', large)] });
  const sealedWith = async (salt: string) =>
    (await backupOf(scenario, { files: [policyPdf, large], passphrase, salt })).toString();
  let text: string;
  beforeAll(async () => void (text = await sealedWith('one')), 30_000);

  function withParts(change: (parts: string[]) => unknown[]) {
    const file = JSON.parse(text);
    return restoreInMemory(JSON.stringify({ ...file, sealed: change(file.sealed) }), passphrase);
  }

  test('nothing can be read without it, and everything with it, however its umlauts are encoded', async () => {
    expect(text).not.toMatch(/Ransomware|Example Utilities|Policy\.pdf/);
    await expect(restoreInMemory(text)).rejects.toThrow('needsPassphrase');
    await expect(restoreInMemory(text, 'Zwölf Boxkämpfe')).rejects.toThrow('wrongPassphrase');

    const { records, gaps } = await restoreInMemory(text, passphrase.normalize('NFD'));
    expect(records.all('risks')).toEqual(scenario.records.all('risks'));
    expect(gaps.missingFiles).toEqual([]);
  });

  test('a missing end is noticed, though the file is whole JSON', () =>
    expect(withParts((parts) => parts.slice(0, -1))).rejects.toThrow('truncated'));

  test('parts cannot change places', () =>
    expect(withParts(([first, second, third]) => [first, third, second])).rejects.toThrow('damaged'));

  test('a part of another backup does not fit', async () => {
    const foreign = JSON.parse(await sealedWith('other')).sealed[1];
    await expect(withParts(([first, , third]) => [first, foreign, third])).rejects.toThrow('damaged');
  });

  test('records cannot be added in the clear', () =>
    expect(restoreInMemory(JSON.stringify({ ...JSON.parse(text), risks: [{}] }), passphrase)).rejects.toThrow(
      'damaged',
    ));
});

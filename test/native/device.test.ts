import { afterEach, expect, jest, test } from '@jest/globals';
import { viewDocument } from '@react-native-documents/viewer';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { setItemAsync } from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';

import { openBlobStore } from '@/lib/blobs/openBlobStore';
import { deviceFiles } from '@/lib/files/deviceFiles';
import { pdfOf } from '@/test/support/files';

// The file system is Expo's own mock.
jest.mock('expo-secure-store', () => ({ getItemAsync: async () => null, setItemAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ requestCameraPermissionsAsync: async () => ({ granted: false }) }));
jest.mock('@react-native-documents/viewer', () => ({ viewDocument: jest.fn() }));

const bytes = pdfOf(100);
const outgoing = {
  name: '../R&D: plan.pdf',
  mime: 'application/pdf',
  parts: [bytes.slice(0, 40), bytes.slice(40)],
};

afterEach(() => void jest.useRealTimers());

test('attachments are encrypted on disk, under one key that goes into the keystore', async () => {
  const blobs = openBlobStore('workspace');
  const [hash] = await Promise.all([blobs.put(bytes), blobs.put(pdfOf(50))]);
  const onDisk = new File(Paths.document, 'blobs', 'workspace', hash);

  expect(setItemAsync).toHaveBeenCalledTimes(1);
  expect(onDisk.textSync()).not.toContain('%PDF');
  expect([...(await blobs.get(hash))!]).toEqual([...bytes]);

  onDisk.write(pdfOf(128));
  expect(await blobs.get(hash)).toBeUndefined();
  await blobs.put(bytes);
  expect(await blobs.get(hash)).toHaveLength(100);
});

test('attachments are listed by their hashes, and removed one by one', async () => {
  const blobs = openBlobStore('another');
  expect(await blobs.hashes()).toEqual([]);
  const [kept, removed] = [await blobs.put(bytes), await blobs.put(pdfOf(50))];
  await blobs.remove([removed]);
  expect(await blobs.hashes()).toEqual([kept]);
});

test('a shared or viewed copy is whole, and is removed afterwards', async () => {
  jest.useFakeTimers();
  await deviceFiles.save(outgoing);
  await deviceFiles.view(outgoing);
  const { uri } = jest.mocked(viewDocument).mock.lastCall![0] as { uri: string };
  const copies = [new File(jest.mocked(shareAsync).mock.lastCall![0]), new File(uri)];

  for (const copy of copies) expect([...copy.bytesSync()]).toEqual([...bytes]);
  expect(decodeURIComponent(copies[0]!.name)).toBe('R&D  plan.pdf');
  jest.runAllTimers();
  expect(copies.map(({ exists }) => exists)).toEqual([false, false]);
});

test('an export that fails halfway leaves no file', async () => {
  function* parts() {
    yield bytes;
    throw new Error('Cancelled');
  }
  await expect(deviceFiles.save({ ...outgoing, parts: parts() })).rejects.toThrow('Cancelled');
  expect(new Directory(Paths.cache, 'exports').list()).toEqual([]);
});

test('a picked file is read in ranges until its copy is removed', async () => {
  const copy = new File(Paths.cache, 'DocumentPicker', 'copy.json');
  copy.create({ intermediates: true });
  copy.write(bytes);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: copy.uri, name: 'backup.json', lastModified: 0 }],
  });
  const picked = (await deviceFiles.pick())[0]!;

  expect(picked).toMatchObject({ name: 'backup.json', size: 100 });
  expect([...(await picked.read({ start: 20, length: 3 }))]).toEqual([20, 21, 22]);
  deviceFiles.removeCopies();
  await expect(picked.read({ start: 0, length: 1 })).rejects.toThrow('errors.fileUnreadable');
});

test('a camera that may not be used is named as the cause', () =>
  expect(deviceFiles.takePhoto()).rejects.toThrow('files.cameraDenied'));

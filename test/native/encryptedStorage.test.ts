import { beforeAll, expect, jest, test } from '@jest/globals';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import aes from 'expo-crypto/build/aes/ExpoCryptoAES';
import { File, Paths } from 'expo-file-system';
import { getItemAsync } from 'expo-secure-store';

import { openBlobStore } from '@/lib/blobs/openBlobStore';
import { openDatabase } from '@/lib/storage/openDatabase';
import { createStores, startStores } from '@/store/stores';
import onDevice from '@/test/fixtures/storage-1-encrypted.json';
import inBrowser from '@/test/fixtures/storage-1-standalone.json';
import { testServices } from '@/test/support/services';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('expo-secure-store', () => ({ getItemAsync: jest.fn() }));

beforeAll(async () => {
  jest.mocked(getItemAsync).mockImplementation(async (name) => onDevice.keystore[name]);
  for (const [name, items] of Object.entries(onDevice.databases))
    await createAsyncStorage(name).setMany(items);
  for (const [path, bytes] of Object.entries(onDevice.files)) {
    const file = new File(Paths.document, path);
    file.create({ intermediates: true });
    file.write(new Uint8Array(Buffer.from(bytes, 'base64')));
  }
});

async function expectWhatABrowserStores() {
  for (const [name, items] of Object.entries(inBrowser.databases))
    expect(await openDatabase(name).getMany(Object.keys(items))).toEqual(items);
  for (const [name, blobs] of Object.entries(inBrowser.blobs))
    for (const [hash, bytes] of Object.entries(blobs))
      expect(Buffer.from((await openBlobStore(name).get(hash))!).toString('base64')).toBe(bytes);
}

test("a device's encrypted storage of the first release opens with the key in its keystore", async () => {
  await expectWhatABrowserStores();

  const stores = createStores(testServices({ openDatabase, openBlobStore }));
  await startStores(stores);
  const { storage, isms } = stores.launch.getState().stage.workspace;
  expect(storage.damaged).toEqual([]);
  expect(isms.getState().records.get('risks', 'risk').description).toContain('<b>Größe</b> ≥ 5 €');
});

test('it also opens where deciphering adds 16 unused bytes, as before Android 10', async () => {
  const decrypt = aes.decryptAsync.bind(aes);
  const padded = jest
    .spyOn(aes, 'decryptAsync')
    .mockImplementation(async (...given) =>
      Uint8Array.of(...(await decrypt(...given)), ...new Uint8Array(16)),
    );

  await expectWhatABrowserStores();
  expect(padded).toHaveBeenCalled();
});

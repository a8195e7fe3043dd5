import { fromBase64 } from '@exodus/bytes/base64.js';
import { AESEncryptionKey } from 'expo-crypto';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItemAsync, setItemAsync } from 'expo-secure-store';
import pLimit from 'p-limit';

import type { Cipher } from './Cipher';
import { createCipher } from './createCipher';

const keyName = 'bergfried.storageKey';
const options = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

async function storageKey(): Promise<string> {
  const known = await getItemAsync(keyName, options);
  if (known) return known;
  const created = await (await AESEncryptionKey.generate()).encoded('base64');
  await setItemAsync(keyName, created, options);
  return created;
}

const inTurn = pLimit(1);
let cipher: Cipher | undefined;

/** The key lives in the system's keystore. Callers take turns, so that a first launch makes only one. */
export const keystoreCipher = (): Promise<Cipher> =>
  inTurn(async () => (cipher ??= await createCipher(fromBase64(await storageKey()))));

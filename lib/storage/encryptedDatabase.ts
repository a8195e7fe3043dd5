import { toBase64 } from '@exodus/bytes/base64.js';
import pLimit from 'p-limit';

import type { Cipher } from '@/lib/crypto/Cipher';
import { readBase64, utf8 } from '@/lib/crypto/encoding';

import type { Database } from './Database';

async function convertEach<From, To>(
  entries: Record<string, From>,
  convert: (key: string, value: From) => Promise<To>,
) {
  const converting = Object.entries(entries).map(
    async ([key, value]) => [key, await convert(key, value)] as const,
  );
  return Object.fromEntries(await Promise.all(converting));
}

/** Encrypts every value, bound to its key. */
export function encryptedDatabase(database: Database, getCipher: () => Promise<Cipher>): Database {
  // A short value is encrypted sooner than a long one, and must not overtake it.
  const inTurn = pLimit(1);

  const seal = async (key: string, value: string) =>
    toBase64(await (await getCipher()).seal(utf8(value), key));

  async function open(key: string, stored: string | null) {
    if (stored === null) return null;
    const sealed = readBase64(stored);
    const plain = sealed && (await (await getCipher()).open(sealed, key));
    // No reader can parse this, so it counts as damaged rather than absent, and still holds the stored bytes.
    return plain ? new TextDecoder().decode(plain) : `undecryptable ${JSON.stringify(stored)}`;
  }

  return {
    getItem: (key) => inTurn(async () => open(key, await database.getItem(key))),
    setItem: (key, value) => inTurn(async () => database.setItem(key, await seal(key, value))),
    getMany: (keys) => inTurn(async () => convertEach(await database.getMany(keys), open)),
    setMany: (entries) => inTurn(async () => database.setMany(await convertEach(entries, seal))),
    removeItem: (key) => inTurn(() => database.removeItem(key)),
    removeMany: (keys) => inTurn(() => database.removeMany(keys)),
    getAllKeys: () => inTurn(() => database.getAllKeys()),
    clear: () => inTurn(() => database.clear()),
  };
}

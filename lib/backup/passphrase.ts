import { toBase64 } from '@exodus/bytes/base64.js';
import { scryptAsync } from '@noble/hashes/scrypt.js';

import { isObject } from '@/domain/backup/history';
import { Failure } from '@/domain/failure';
import { isId } from '@/domain/records/fields';
import type { Bytes } from '@/lib/blobs/BlobStore';
import type { CreateCipher } from '@/lib/crypto/Cipher';
import { readBase64 } from '@/lib/crypto/encoding';

import { damagedAt, type Item } from './item';
import { writeJson } from './writeJson';

export interface Lock {
  passphrase: string;
  createCipher: CreateCipher;
}

/** Takes 32 MB, which a phone can spare. It belongs to the format's version, so no file can ask for more. */
const scryptCost = { N: 2 ** 15, r: 8, p: 3, dkLen: 32 };

const cipherFor = async ({ passphrase, createCipher }: Lock, salt: string) =>
  createCipher(await scryptAsync(passphrase.normalize(), salt, scryptCost));

/**
 * Encrypts a backup part by part. Each part is bound to its position and, by the salt, to this file.
 * A missing end shows because the JSON inside does not close.
 */
export async function* sealBackup(
  parts: AsyncIterable<Bytes>,
  lock: Lock,
  salt: string,
): AsyncGenerator<Bytes> {
  const cipher = await cipherFor(lock, salt);
  async function* sealed() {
    let position = 0;
    for await (const part of parts) yield [{ data: toBase64(await cipher.seal(part, String(position++))) }];
  }
  yield* writeJson({ encryption: { salt } }, { sealed: sealed() });
}

/** From the item that holds the salt, the way to open each item that follows it. */
export async function unsealer(salt: Item, lock: Lock) {
  if (salt.key !== 'salt' || !isId(salt.value)) throw damagedAt(salt);
  if (!lock.passphrase) throw new Failure('backup.errors.needsPassphrase');
  const cipher = await cipherFor(lock, salt.value);
  let position = 0;

  return async (item: Item): Promise<Bytes> => {
    const sealed = item.section === 'sealed' && isObject(item.value) && readBase64(item.value.data);
    if (!sealed) throw damagedAt(item);
    const plain = await cipher.open(sealed, String(position));
    if (!plain) throw position === 0 ? new Failure('backup.errors.wrongPassphrase') : damagedAt(item);
    position += 1;
    return plain;
  };
}

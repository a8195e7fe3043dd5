import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

import type { CreateCipher } from '@/lib/crypto/Cipher';

/** Node's AES-GCM, in the layout that expo-crypto writes. */
export const nodeCipher: CreateCipher = async (key) => ({
  async seal(plain, place) {
    const nonce = randomBytes(12);
    const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(Buffer.from(place));
    return Buffer.concat([nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
  },
  async open(sealed, place) {
    try {
      const cipher = createDecipheriv('aes-256-gcm', key, sealed.subarray(0, 12), { authTagLength: 16 });
      cipher.setAAD(Buffer.from(place)).setAuthTag(sealed.subarray(-16));
      return Buffer.concat([cipher.update(sealed.subarray(12, -16)), cipher.final()]);
    } catch {
      return undefined;
    }
  },
});

import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

import type { Bytes } from '@/lib/blobs/BlobStore';

import type { CreateCipher } from './Cipher';
import { utf8 } from './encoding';

export const createCipher: CreateCipher = async (keyBytes) => {
  const key = await AESEncryptionKey.import(keyBytes);
  return {
    async seal(plain, place) {
      const sealed = await aesEncryptAsync(plain, key, { additionalData: utf8(place) });
      return (await sealed.combined()) as Bytes;
    },
    async open(sealed, place) {
      try {
        const options = { additionalData: utf8(place) };
        return (await aesDecryptAsync(AESSealedData.fromCombined(sealed), key, options)) as Bytes;
      } catch {
        return undefined;
      }
    },
  };
};

import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

import type { Bytes } from '@/lib/blobs/BlobStore';

import type { CreateCipher } from './Cipher';
import { utf8 } from './encoding';

const nonceAndTagBytes = 12 + 16;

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
        const plain = (await aesDecryptAsync(AESSealedData.fromCombined(sealed), key, options)) as Bytes;
        // expo-crypto hands over its whole buffer, which before Android 10 ends in 16 unused bytes.
        return plain.subarray(0, sealed.length - nonceAndTagBytes);
      } catch {
        return undefined;
      }
    },
  };
};

import type { CreateCipher } from '@/lib/crypto/Cipher';
import { seal, unseal } from '@/server/auth/sealing';

/** Node's AES-GCM, which the server writes in the same layout as expo-crypto. */
export const nodeCipher: CreateCipher = async (key) => ({
  seal: async (plain, place) => seal(key, plain, place),
  open: async (sealed, place) => unseal(key, sealed, place),
});

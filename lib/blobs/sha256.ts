import { toHex } from '@exodus/bytes/hex.js';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

import type { Bytes } from './BlobStore';

export const sha256 = async (bytes: Bytes): Promise<string> =>
  toHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)));

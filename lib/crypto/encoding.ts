import { fromBase64 } from '@exodus/bytes/base64.js';

import type { Bytes } from '@/lib/blobs/BlobStore';

export const utf8 = (text: string): Bytes => new TextEncoder().encode(text);

/** Undefined for anything that is not Base64. */
export function readBase64(text: unknown): Bytes | undefined {
  try {
    return typeof text === 'string' ? fromBase64(text) : undefined;
  } catch {
    return undefined;
  }
}

import type { Bytes } from '@/lib/blobs/BlobStore';

/** AES-256-GCM under one key. What was sealed for one `place` opens for no other, so it cannot be moved. */
export interface Cipher {
  /** Answers with a random 12-byte nonce, the ciphertext and the 16-byte tag, in this order. */
  seal(plain: Bytes, place: string): Promise<Bytes>;
  /** Undefined if the key or the place is another, or a byte was changed. */
  open(sealed: Bytes, place: string): Promise<Bytes | undefined>;
}

export type CreateCipher = (key: Uint8Array) => Promise<Cipher>;

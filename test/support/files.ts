import { hashOf } from '@/dev/memoryStorage';
import type { StoredFile } from '@/domain/records/files';
import type { Bytes } from '@/lib/blobs/BlobStore';
import type { PickedFile } from '@/lib/files/Files';

/** Begins like a PDF. No two megabytes of it are alike, so a part out of place changes the hash. */
export function pdfOf(size: number): Bytes {
  const bytes = new Uint8Array(size);
  for (let index = 0; index < size; index += 1) bytes[index] = index % 251;
  bytes.set(new TextEncoder().encode('%PDF-1.7\n'));
  return bytes;
}

export const onePixelPng = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

export const storedPdf = (name: string, bytes: Bytes): StoredFile => ({
  name,
  mime: 'application/pdf',
  size: bytes.length,
  hash: hashOf(bytes),
});

export const pickedFile = (name: string, bytes: Bytes): PickedFile => ({
  name,
  size: bytes.length,
  read: async (range) => (range ? bytes.subarray(range.start, range.start + range.length) : bytes),
});

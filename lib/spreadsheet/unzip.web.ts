import { unzipRaw } from 'unzipit';

import type { Bytes } from '@/lib/blobs/BlobStore';

import type * as onDevice from './unzip';

const endRecord = { signature: 0x504b0506, commentLengthAt: 20, length: 22 };

/** Some web applications append a line break to their downloads, which the library takes for damage. */
function withoutTrailer(bytes: Bytes): Bytes {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const start = bytes
    .subarray(0, 1 - endRecord.length)
    .findLastIndex((_, at) => view.getUint32(at) === endRecord.signature);
  return bytes.subarray(
    0,
    start + endRecord.length + view.getUint16(start + endRecord.commentLengthAt, true),
  );
}

/** The browser's own inflater is several times quicker than one in JavaScript. */
export const unzip: typeof onDevice.unzip = async (bytes, isWanted) => {
  const { entries } = await unzipRaw(withoutTrailer(bytes));
  const files = entries
    .filter(({ name }) => isWanted(name))
    .map(async (entry) => [entry.name, new Uint8Array(await entry.arrayBuffer())] as const);
  return Object.fromEntries(await Promise.all(files));
};

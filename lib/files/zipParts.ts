import { Zip, ZipPassThrough } from 'fflate';

import type { Bytes } from '@/lib/blobs/BlobStore';

export interface ZipEntry {
  path: string;
  bytes: Bytes;
}

/** A ZIP file, piece by piece, holding one entry at a time. PDFs, workbooks and images need no compressing. */
export async function* zipParts(entries: AsyncIterable<ZipEntry>): AsyncGenerator<Bytes> {
  const written: Bytes[] = [];
  const zip = new Zip((error, part) => {
    if (error) throw error;
    written.push(part);
  });
  for await (const { path, bytes } of entries) {
    const entry = new ZipPassThrough(path);
    zip.add(entry);
    entry.push(bytes, true);
    yield* written.splice(0);
  }
  zip.end();
  yield* written;
}

import { backupFormat, backupVersion, partBytes } from '@/domain/backup/format';
import type { Bytes } from '@/lib/blobs/BlobStore';
import { utf8 } from '@/lib/crypto/encoding';

/** A list, handed over a few items at a time. */
export type Batches = Iterable<Iterable<unknown>> | AsyncIterable<Iterable<unknown>>;

/** One JSON object, a part at a time: the format, then `head`, then each list with an item a line. */
export async function* writeJson(head: object, lists: Record<string, Batches>): AsyncGenerator<Bytes> {
  let text = JSON.stringify({ format: backupFormat, version: backupVersion, ...head }).slice(0, -1);
  for (const [name, batches] of Object.entries(lists)) {
    text += `,\n"${name}":[`;
    let separator = '\n';
    for await (const batch of batches) {
      for (const item of batch) {
        text += separator + JSON.stringify(item);
        separator = ',\n';
        if (text.length < partBytes) continue;
        yield utf8(text);
        text = '';
      }
    }
    text += ']';
  }
  yield utf8(`${text}}\n`);
}

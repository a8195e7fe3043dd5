import { partBytes } from '@/domain/backup/format';
import type { PickedFile } from '@/lib/files/Files';
import { type OnProgress, pause } from '@/lib/pause';

import type { Item } from './item';
import { ItemParser } from './ItemParser';
import { type Lock, unsealer } from './passphrase';

/** About as much as can be checked between two frames. */
const sliceBytes = partBytes / 2;

async function* itemsAsWritten(file: PickedFile, onProgress?: OnProgress): AsyncGenerator<Item[], undefined> {
  const parser = new ItemParser();
  for (let start = 0, length = 0; start < file.size; start += length) {
    // One part tells whether this is a backup. After that, fewer reads mean less waiting.
    length = Math.min((start === 0 ? 1 : 4) * partBytes, file.size - start);
    const bytes = await file.read({ start, length });
    for (let at = 0; at < length; at += sliceBytes) {
      if (at > 0) await pause();
      const items = parser.write(bytes.subarray(at, at + sliceBytes));
      if (items.length > 0) yield items;
    }
    onProgress?.((start + length) / file.size);
  }
  yield parser.end();
}

/** The items of a backup, a part of the file at a time, and decrypted if the file begins with a salt. */
export async function* readItems(
  file: PickedFile,
  lock: Lock,
  onProgress?: OnProgress,
): AsyncGenerator<Item[]> {
  const batches = itemsAsWritten(file, onProgress);
  const first = (await batches.next()).value ?? [];
  if (first[0]?.section !== 'encryption') {
    yield first;
    return yield* batches;
  }

  const unseal = await unsealer(first[0], lock);
  const parser = new ItemParser();
  async function* opened(items: Item[]) {
    for (const item of items) yield parser.write(await unseal(item));
  }
  yield* opened(first.slice(1));
  for await (const items of batches) yield* opened(items);
  yield parser.end();
}

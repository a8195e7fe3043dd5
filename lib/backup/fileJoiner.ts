import { isObject } from '@/domain/backup/history';
import { maxFileBytes } from '@/domain/records/files';
import type { Bytes } from '@/lib/blobs/BlobStore';
import { readBase64 } from '@/lib/crypto/encoding';

import { damagedAt, type Item } from './item';

const isFileSize = (size: unknown): size is number =>
  typeof size === 'number' && Number.isInteger(size) && size > 0 && size <= maxFileBytes;

/** Takes the parts of files in their order, and answers with a file's bytes on its last part. */
export function fileJoiner() {
  let bytes = new Uint8Array();
  let filled = 0;

  return (item: Item): Bytes | undefined => {
    const { size, start, data } = isObject(item.value) ? item.value : {};
    const part = readBase64(data);
    if (!part || !isFileSize(size) || start !== filled) throw damagedAt(item);
    if (filled === 0) bytes = new Uint8Array(size);
    if (part.length === 0 || size !== bytes.length || filled + part.length > size) throw damagedAt(item);
    bytes.set(part, filled);
    filled = (filled + part.length) % size;
    return filled === 0 ? bytes : undefined;
  };
}

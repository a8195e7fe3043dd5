import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { ensureString } from 'ensure-string';

import { fileTypeOf } from '@/domain/documents/fileType';
import { Failure } from '@/domain/failure';
import type { Source } from '@/domain/import/table';
import type { Bytes } from '@/lib/blobs/BlobStore';

import { readText } from './readText';
import { readXlsx } from './readXlsx';
import { isZip, whole } from './shares';

// Expo's TextDecoder knows only UTF-8, and Node 20's misreads Windows-1252.
Object.assign(globalThis, { TextDecoder });

/** Goes by a file's content, whatever its name ends in. */
export async function readBytes(name: string, bytes: Bytes, share = whole): Promise<Source> {
  if (isZip(bytes)) return { name, tables: await readXlsx(bytes, share) };
  const signature = String.fromCharCode(...bytes.subarray(0, 4));
  if (signature === '\xd0\xcf\x11\xe0') throw new Failure('importing.errors.oldExcel');
  if (fileTypeOf(bytes)) throw new Failure('importing.errors.notATable');
  return readText(name, ensureString(bytes));
}

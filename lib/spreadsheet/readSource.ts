import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { ensureString } from 'ensure-string';

import { fileTypeOf } from '@/domain/documents/fileType';
import { causeOf, Failure } from '@/domain/failure';
import { readOscal } from '@/domain/import/oscal';
import { importLimits, type Source, tableOf } from '@/domain/import/table';
import type { Bytes } from '@/lib/blobs/BlobStore';
import type { PickedFile } from '@/lib/files/Files';

import { readCsv } from './csv';

// Expo's TextDecoder knows only UTF-8, and Node 20's misreads Windows-1252.
Object.assign(globalThis, { TextDecoder });

/** Pasted rows, or the content of a text file. */
export function readText(name: string, text: string): Source {
  const start = text.slice(0, 2_000).trimStart();
  if (/^(\[\s*)?\{\s*["}]/.test(start)) return readOscal(text);
  const isBinary = (start.match(/(?!\s)\p{Cc}/gu)?.length ?? 0) > 4 + start.length / 50;
  if (isBinary || /^<(\?xml|!doctype|html|table)/i.test(start))
    throw new Failure('importing.errors.notATable');
  return { name, tables: [tableOf(name, readCsv(text))] };
}

async function readBytes(name: string, bytes: Bytes): Promise<Source> {
  const signature = String.fromCharCode(...bytes.subarray(0, 4));
  if (signature === 'PK\x03\x04') return { name, tables: await (await import('./readXlsx')).readXlsx(bytes) };
  if (signature === '\xd0\xcf\x11\xe0') throw new Failure('importing.errors.oldExcel');
  if (fileTypeOf(bytes)) throw new Failure('importing.errors.notATable');
  return readText(name, ensureString(bytes));
}

/** Goes by a file's content, whatever its name ends in. */
export async function readSource(file: PickedFile): Promise<Source> {
  const limit = importLimits.megabytes;
  if (file.size > limit * 2 ** 20) throw new Failure('importing.errors.tooLarge', { limit });
  try {
    return await readBytes(file.name.replace(/\.\w+$/, ''), await file.read());
  } catch (cause) {
    throw cause instanceof Failure
      ? cause
      : new Failure('importing.errors.damaged', { cause: causeOf(cause) }, { cause });
  }
}

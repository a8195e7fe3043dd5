import { Failure } from '@/domain/failure';
import { readOscal } from '@/domain/import/oscal';
import { type Source, tableOf } from '@/domain/import/table';

import { readCsv } from './csv';

/** Pasted rows, or the content of a text file. */
export function readText(name: string, text: string): Source {
  const start = text.slice(0, 2_000).trimStart();
  if (/^(\[\s*)?\{\s*["}]/.test(start)) return readOscal(text);
  const isBinary = (start.match(/(?!\s)\p{Cc}/gu)?.length ?? 0) > 4 + start.length / 50;
  if (isBinary || /^<(\?xml|!doctype|html|table)/i.test(start))
    throw new Failure('importing.errors.notATable');
  return { name, tables: [tableOf(name, readCsv(text))] };
}

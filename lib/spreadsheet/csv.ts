import Papa from 'papaparse';

import { groupBy } from '@/domain/collections';
import { type Cell, isoText, type Sheet } from '@/domain/export/sheet';
import { Failure } from '@/domain/failure';
import { maxLines, tooManyRows } from '@/domain/import/table';
import { inSteps, type Steps } from '@/domain/steps';
import type { Bytes } from '@/lib/blobs/BlobStore';
import type { Language } from '@/locales';

const delimiters = ['\t', ';', ',', '|'];

/** A spreadsheet would run such a text as a formula. An apostrophe before it keeps it text. */
const formulaLike = /^'*[=+\-@\t\r]/;

const firstRows = (text: string, delimiter: string) =>
  Papa.parse<string[]>(text.slice(0, 200_000), {
    delimiter,
    newline: '\n',
    preview: 200,
    skipEmptyLines: 'greedy',
  });

/** The delimiter that gives the most rows of one length. Papa Parse's own guess is misled by title rows. */
function delimiterOf(text: string): string {
  const scores = delimiters.map((delimiter) => {
    const { data, errors } = firstRows(text, delimiter);
    const parted = data.filter((row) => row.length > 1);
    const below = data.length - data.findIndex((row) => row.length > 1);
    // In a single column, a comma here and there is part of the text.
    if (parted.length < Math.min(2, data.length) || parted.length <= below / 2) return 0;
    const alike = Math.max(
      0,
      ...[...groupBy(parted, (row) => row.length).values()].map((rows) => rows.length),
    );
    // A share, because a wrong delimiter breaks cells with several lines into more rows.
    return (alike - (errors.length > 0 ? 0.5 : 0)) / data.length;
  });
  return delimiters[scores.indexOf(Math.max(...scores))] ?? '\t';
}

/** CSV, TSV or rows copied from a spreadsheet. */
export function readCsv(content: string): string[][] {
  const [, declared] = /^"?sep=(.)/i.exec(content) ?? [];
  let text = content.replace(/\r\n?/g, '\n').replace(/^"?sep=.*\n/i, '');
  if (text.startsWith('```')) text = text.replace(/^```\w*$/gm, '');
  const delimiter = declared ?? delimiterOf(text);

  // With a space after each delimiter, a quote would not be seen as the start of its cell.
  const [, ...cells] = firstRows(text, delimiter).data.find((row) => row.length > 1) ?? [];
  if (cells.length > 0 && cells.every((cell) => cell.startsWith(' ')))
    text = text.replaceAll(`${delimiter} "`, (found, at: number) =>
      text[at + found.length] === '"' ? found : `${delimiter}"`,
    );

  const { data, errors, meta } = Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    preview: maxLines,
    fastMode: false,
  });
  if (errors[0]) throw new Failure('importing.errors.quotes', { line: (errors[0].row ?? 0) + 1 });
  if (meta.truncated && /[^\s;,|]/.test(text.slice(meta.cursor))) throw tooManyRows();
  return data.map((row) =>
    row.map((cell) => (cell.startsWith("'") && formulaLike.test(cell) ? cell.slice(1) : cell)),
  );
}

function cellText(cell: Cell, language: Language): string {
  if (cell === null) return '';
  if (typeof cell === 'string') return formulaLike.test(cell) ? `'${cell}` : cell;
  if (typeof cell === 'object') return isoText(cell);
  // With a fourth decimal place, nobody can read 1.234 as a thousand and more.
  const digits = String(cell).replace(/\.\d{3}$/, '$&0');
  return language === 'de' ? digits.replace('.', ',') : digits;
}

/** As Excel opens it in that language: UTF-8 with a byte order mark, and semicolons beside decimal commas. */
export function* writeCsv({ header, rows }: Sheet, language: Language): Steps<Bytes> {
  const delimiter = language === 'de' ? ';' : ',';
  const lines = yield* inSteps([header, ...rows], [0, 1], (row) =>
    Papa.unparse([row.map((cell) => cellText(cell, language))], { delimiter }),
  );
  return new TextEncoder().encode(`\ufeff${lines.join('\r\n')}\r\n`);
}

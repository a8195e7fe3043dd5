import write, { type CellObject } from 'write-excel-file/universal-single-thread';

import { palettes } from '@/constants/colors';
import type { Cell, Sheet } from '@/domain/export/sheet';
import { Failure } from '@/domain/failure';
import type { Bytes } from '@/lib/blobs/BlobStore';
import type { Language } from '@/locales';

const dateFormats: Record<Language, string> = { en: 'dd/mm/yyyy', de: 'dd.mm.yyyy' };
const widths = { least: 10, most: 60, filterButton: 4, rowsMeasured: 500 };

function bodyCell(cell: Cell, language: Language): CellObject | null {
  if (cell === null || cell === '') return null;
  if (typeof cell === 'string') return { value: cell, alignVertical: 'top', wrap: true };
  if (typeof cell === 'number') return { value: cell, alignVertical: 'top' };
  return {
    value: new Date(`${cell.day}T${cell.time ?? '00:00'}:00Z`),
    format: dateFormats[language] + (cell.time ? ' hh:mm' : ''),
    alignVertical: 'top',
  };
}

function lengthOf(cell: Cell | undefined): number {
  if (cell === null || cell === undefined) return 0;
  if (typeof cell === 'object') return cell.time ? 16 : 10;
  return String(cell)
    .split('\n')
    .reduce((longest, line) => Math.max(longest, line.length), 0);
}

function columnsOf({ header, rows }: Sheet) {
  const measured = rows.slice(0, widths.rowsMeasured);
  return header.map((label, index) => {
    const needed = measured.map((row) => lengthOf(row[index]) + 2);
    return {
      width: Math.min(widths.most, Math.max(widths.least, label.length + widths.filterButton, ...needed)),
    };
  });
}

/** Excel takes 31 characters, none of `\ / ? * : [ ]`, and no name twice. */
function sheetNames(sheets: readonly Sheet[]): string[] {
  const taken = new Set(['']);
  return sheets.map(({ name }, index) => {
    const allowed = name
      .replace(/[\s\\/?*:[\]']+/g, ' ')
      .slice(0, 31)
      .trim();
    const distinct = taken.has(allowed.toLowerCase())
      ? `${allowed.slice(0, 26)} ${index + 1}`.trim()
      : allowed;
    taken.add(distinct.toLowerCase());
    return distinct;
  });
}

const longestCell = 32_767;

/** Excel would call the file damaged and cut the text off. */
function refuseLongCells({ header, rows, titles = [] }: Sheet): void {
  rows.forEach((row, index) => {
    const column = header[row.findIndex((cell) => typeof cell === 'string' && cell.length > longestCell)];
    if (column !== undefined)
      throw new Failure('exporting.cellTooLong', {
        column,
        row: titles.length + index + 2,
        limit: longestCell,
      });
  });
}

/** A workbook with typed cells and a frozen header that filters. Text is never taken for a formula. */
export async function writeXlsx(sheets: readonly Sheet[], language: Language): Promise<Bytes> {
  sheets.forEach(refuseLongCells);
  const names = sheetNames(sheets);
  const workbook = write(
    sheets.map((sheet, index) => {
      const titles = (sheet.titles ?? []).map((value): CellObject[] => [{ value, fontWeight: 'bold' }]);
      const header = sheet.header.map((value): CellObject => ({
        value,
        fontWeight: 'bold',
        backgroundColor: palettes.light['accent-tint'],
      }));
      const data = [
        ...titles,
        header,
        ...sheet.rows.map((row) => row.map((cell) => bodyCell(cell, language))),
      ];
      return {
        sheet: names[index],
        data,
        columns: columnsOf(sheet),
        orientation: 'landscape' as const,
        stickyRowsCount: titles.length + 1,
        autoFilter: {
          from: { row: titles.length + 1, column: 1 },
          to: { row: data.length, column: header.length },
        },
      };
    }),
  );
  return new Uint8Array(await workbook.toArrayBuffer());
}

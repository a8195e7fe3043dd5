import { Failure } from '@/domain/failure';

export const importLimits = {
  megabytes: 50,
  unpackedMegabytes: 250,
  parts: 20_000,
  rows: 100_000,
  columns: 700,
};

/** Room for titles and headers above a table of the greatest length. */
export const maxLines = importLimits.rows + 100;

/** Only a workbook has numbers. Its dates arrive as ISO text. */
export type SourceCell = string | number;

export interface Row {
  /** Counted as a spreadsheet counts its rows. */
  line: number;
  cells: readonly SourceCell[];
}

export interface Table {
  name: string;
  /** Without the empty ones. */
  rows: readonly Row[];
}

/** What was read from a file or pasted. */
export interface Source {
  name: string;
  tables: readonly Table[];
  /** The format fixes the columns, so there is nothing to choose. */
  fixed?: boolean;
}

export const textAt = (row: Row | undefined, column: number): string => String(row?.cells[column] ?? '');

export const filledCells = (row: Row): string[] => row.cells.filter((cell) => cell !== '').map(String);

const plainText = /^[ -~¡-ÿ\n]*$/;

function tidy(cell: SourceCell): SourceCell {
  if (typeof cell === 'number' || cell === '') return cell;
  if (plainText.test(cell)) return cell.trim();
  return cell
    .normalize()
    .replace(/\r\n?|\v/g, '\n')
    .replace(/[\u00a0\u202f]/g, ' ')
    .replace(/(?![\n\t])[\p{Cc}\u200b\ufeff]/gu, '')
    .trim();
}

export const tooManyRows = () => new Failure('importing.errors.tooManyRows', { limit: importLimits.rows });

export const tooManyColumns = () =>
  new Failure('importing.errors.tooManyColumns', { limit: importLimits.columns });

export function tableOf(name: string, grid: readonly (readonly SourceCell[])[]): Table {
  if (grid.some((cells) => cells.findLastIndex((cell) => cell !== '') >= importLimits.columns))
    throw tooManyColumns();
  const rows = grid
    .map((cells, index) => ({ line: index + 1, cells: cells.slice(0, importLimits.columns).map(tidy) }))
    .filter((row) => row.cells.some((cell) => cell !== ''));
  if (rows.length > maxLines) throw tooManyRows();
  return { name, rows };
}

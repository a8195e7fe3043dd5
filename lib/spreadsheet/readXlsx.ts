import { strToU8, unzipSync, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/universal';

import { Failure } from '@/domain/failure';
import { importLimits, type SourceCell, type Table, tableOf } from '@/domain/import/table';
import type { Bytes } from '@/lib/blobs/BlobStore';
import { pause } from '@/lib/pause';

import type { Share } from './shares';
import { type Place, sheetLooks } from './workbookXml';

const isXml = (name: string) => /\.(xml|rels)$/.test(name);

function unpack(bytes: Bytes) {
  let [size, parts] = [0, 0];
  // A filter that takes nothing reads only the archive's table of contents.
  unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (++parts > importLimits.parts) throw new Failure('importing.errors.tooManyParts');
      if (isXml(name)) size += originalSize;
      return false;
    },
  });
  const limit = importLimits.unpackedMegabytes;
  if (size > limit * 2 ** 20) throw new Failure('importing.errors.tooLargeUnpacked', { limit });
  return unzipSync(bytes, { filter: ({ name }) => isXml(name) });
}

/** A spreadsheet shows 15 digits, and hides the binary noise beyond them. */
const asShown = (value: number) => Number(value.toPrecision(15));

function cellOf(value: unknown): SourceCell {
  if (typeof value === 'number') return Number.isInteger(value) ? value : asShown(value);
  if (!(value instanceof Date)) return String(value ?? '');
  const toTheMinute = new Date(Math.round(value.getTime() / 60_000) * 60_000);
  return toTheMinute.toISOString().slice(0, 16).replace('T', ' ').replace(' 00:00', '');
}

/** A cell that is merged downwards holds for each of its rows. One merged sideways is a title or a group. */
function fillDown(grid: SourceCell[][], [from, to]: readonly Place[]): void {
  if (!from || !to) return;
  const [top, column] = from;
  const value = grid[top]?.[column];
  if (value !== undefined) for (const row of grid.slice(top + 1, to[0] + 1)) row[column] = value;
}

export async function readXlsx(bytes: Bytes, share: Share): Promise<Table[]> {
  const files = unpack(bytes);
  if (!files['xl/workbook.xml']) throw new Failure('importing.errors.notATable');
  await pause();
  const looks = sheetLooks(files, share);
  if (share[1] > 1) for (const { path, xml } of looks) files[path] = strToU8(xml);
  // Given compressed parts, the reader asks for a Worker, which Hermes lacks.
  const uncompressed = zipSync(files, { level: 0 });
  await pause();
  const sheets = await readWorkbook(uncompressed);
  await pause();

  // A sheet that holds only a chart has no data.
  return sheets.map(({ sheet, data = [] }, index) => {
    // The rows of the earlier shares come as empty ones.
    const first = data.findIndex((row) => row.some((value) => value !== null));
    const grid = data.map((row, at) => (at < first ? [] : row.map(cellOf)));
    for (const [row, column] of looks[index]?.percentages ?? []) {
      const cells = grid[row];
      if (typeof cells?.[column] === 'number') cells[column] = `${asShown(cells[column] * 100)} %`;
    }
    for (const range of looks[index]?.merged ?? []) fillDown(grid, range);
    return tableOf(sheet, grid);
  });
}

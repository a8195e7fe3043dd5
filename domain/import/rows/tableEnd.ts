import { isRefLike } from '../identifiers';
import { usualFill } from '../layout/headerRow';
import { filledCells, type Row, textAt } from '../table';

const rowsCompared = 50;

/**
 * The line from which a legend or signatures follow a numbered table: after its last number and an empty line,
 * and with a first row that is unlike the records.
 */
export function lineBelowTable(body: readonly Row[], refColumn: number): number {
  const isNumbered = (row: Row) => isRefLike(textAt(row, refColumn).toUpperCase());
  const hasPrefix = (row?: Row) => /^\D/.test(textAt(row, refColumn));
  const first = body.find(isNumbered);
  if (!first) return Infinity;
  const last = body.findLastIndex((row) => isNumbered(row) && (hasPrefix(row) || !hasPrefix(first)));
  const records = body.slice(Math.max(0, last - rowsCompared), last + 1);
  const few = Math.max(2, usualFill(records) / 2);

  const isKnownValue = (cell: unknown, column: number) =>
    cell !== '' && records.some((row) => row.cells[column] === cell);
  const isLikeRecords = (row: Row) =>
    (!textAt(row, refColumn) && filledCells(row).length > few) || row.cells.some(isKnownValue);

  const start = body.find((row, index) => {
    if (index <= last || body[index - 1]?.line === row.line - 1) return false;
    const belowHeading = filledCells(row).length === 1 ? body[index + 1] : undefined;
    return !isLikeRecords(belowHeading ?? row);
  });
  return start?.line ?? Infinity;
}

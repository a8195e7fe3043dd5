import { derived, present } from '@/domain/collections';
import type { Kind } from '@/domain/records/types';

import { isRefLike, splitLabel } from '../identifiers';
import { filledCells, type Row, type Table, textAt } from '../table';
import { type Target, targetsOf } from '../targets';
import { shareOf } from '../words';
import { type HeaderMatch, isKnownHeader, matchHeader } from './headerNames';

export const noHeader = -1;

/** How far down a header is looked for. */
export const headerDepth = 30;

export interface Header {
  text: string;
  /** What stands over this column and its neighbours, such as "Residual risk". */
  group: string;
}

const widthOf = derived((rows: readonly Row[]) =>
  rows.reduce((most, row) => Math.max(most, row.cells.length), 0),
);

/** How many cells an ordinary row fills. */
export function usualFill(rows: readonly Row[]): number {
  const fills = rows.slice(0, 200).map((row) => filledCells(row).length);
  return fills.sort((one, other) => one - other)[fills.length >> 1] ?? 0;
}

/** A header may take two rows: groups above, and their parts below. */
export function headersAt({ rows }: Table, index: number): Header[] {
  const [above, row] = [rows[index - 1], rows[index]];
  const isJoined = above && row && above.line === row.line - 1 && above.cells.slice(1).some(Boolean);
  let group = '';
  return Array.from({ length: widthOf(rows) }, (_, column) => {
    const [upper, own] = [isJoined ? textAt(above, column) : '', textAt(row, column)];
    if (upper || !own) group = own && own !== upper ? upper : '';
    return { text: own || upper, group };
  });
}

export function matchColumn(kind: Kind, target: Target, { text, group }: Header): HeaderMatch | undefined {
  const alone = matchHeader(kind, target, text);
  const grouped = group && target.field.type === 'rating' && matchHeader(kind, target, `${group} ${text}`);
  if (!grouped) return alone;
  // Of "EW" under "Risk after treatment", the name that explains more of both wins.
  return { score: 0.7 + 0.3 * grouped.score, extent: alone?.extent ?? grouped.extent };
}

const looksLikeData = (text: string) =>
  isRefLike(text) || /^\d[\d.,/: -]*$/.test(text) || splitLabel(text) !== undefined;

/** Matching loosely is slow, so a row that could not reach `toBeat` even then scores nothing. */
function headerScore(kind: Kind, top: Table, index: number, toBeat: number): number {
  const headers = headersAt(top, index);
  const known = headers.filter(({ text }) => isKnownHeader(kind, text)).length;
  if (known === 0 || known + headers.length / 4 < toBeat) return 0;
  const likely = headers.filter(({ text }) =>
    targetsOf(kind).some((target) => matchHeader(kind, target, text)),
  ).length;
  return known + likely / 4 - headers.filter(({ text }) => looksLikeData(text)).length * 1.25;
}

/** Words above a column of numbers, dates or identifiers. */
function standsOut(row: Row, below: readonly Row[]): boolean {
  const isDataColumn = (column: number) =>
    shareOf(present(below.map((each) => textAt(each, column))), looksLikeData) > 0.7;
  return (
    !filledCells(row).some(looksLikeData) && row.cells.some((cell, column) => cell && isDataColumn(column))
  );
}

/** The row that names the most fields, or else the first full row if it differs from those below. */
export function proposeHeaderRow(kind: Kind, table: Table): number {
  const top = { ...table, rows: table.rows.slice(0, headerDepth) };
  const fill = usualFill(table.rows);
  const fills = (count: number) => count > fill / 2;
  let best = 0;
  const scores = top.rows.map((_, index) => {
    const isFull = fills(headersAt(top, index).filter(({ text }) => text).length);
    const score = isFull ? headerScore(kind, top, index, best) : 0;
    best = Math.max(best, score);
    return score;
  });
  const first = top.rows.findIndex((row) => fills(filledCells(row).length));
  // A header that is merged downwards stands in each of its rows.
  if (best >= 2) return scores.findIndex((score, index) => score === best && scores[index + 1] !== best);
  // One known word far down is a value, such as an asset that is called "System".
  if (best > 0 && scores.indexOf(best) <= first + 1) return scores.indexOf(best);
  const row = top.rows[first];
  return row && standsOut(row, top.rows.slice(first + 1)) ? first : noHeader;
}

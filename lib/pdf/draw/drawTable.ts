import { dequal } from 'dequal/lite';

import { cached } from '@/domain/collections';
import type { Cell, Table } from '@/domain/reports/model';
import { printedTable, type Run } from '@/domain/reports/printed';
import type { Wording } from '@/domain/wording/wording';

import { cellPadding, colors } from '../theme';
import type { Line } from './Canvas';
import { placeColumns } from './columns';
import { type Flow, heightOf, keptTogether } from './Flow';

const rowsBetweenPauses = 250;
/** No more rows than this fit in the height that is kept together. */
const rowsOfShortTable = 6;

/** Names, dates and statuses recur down a column, so each is set once. */
function setterFor(flow: Flow, room: number) {
  const known = new Map<string, Line[]>();
  return ({ text, style, tone }: Run) =>
    cached(known, `${style} ${tone} ${text}`, () => flow.lines(text, style, room, tone));
}

export async function drawTable(flow: Flow, table: Table, wording: Wording): Promise<void> {
  const { rows, groupColumns = 0 } = table;
  if (rows.length === 0) return flow.write(wording.t('reports.noEntries'), 'label');
  const printed = printedTable(table, wording);
  const columns = placeColumns(flow, printed, table).map((column) => ({
    ...column,
    set: setterFor(flow, column.room),
  }));
  const header = columns.map(({ label, x, room }) => ({ x, lines: flow.lines(label, 'header', room) }));
  const headerHeight = heightOf(header) + 2 * cellPadding.y;
  const continued = flow.section && wording.t('reports.continued', { section: flow.section });

  const stacksOf = (row: readonly Cell[], from = 0) => {
    const cells = printed.cellsOf(row).slice(from);
    return columns.slice(from).map(({ x, set }, at) => ({ x, lines: cells[at]?.flatMap(set) ?? [] }));
  };
  const heightOfRows = (some: typeof rows) =>
    some.reduce((sum, row) => sum + flow.startOf(stacksOf(row), cellPadding.y), 0);
  const groupOf = (index: number) => rows[index]?.slice(0, groupColumns);
  const columnsRepeatedIn = (index: number) =>
    dequal(groupOf(index), groupOf(index - 1)) ? groupColumns : 0;

  function drawHeader() {
    flow.canvas.box(
      { x: flow.left, y: flow.y, width: flow.width, height: headerHeight },
      colors['accent-tint'],
      4,
    );
    flow.row(header, cellPadding.y);
  }

  function carryOn() {
    if (continued) {
      flow.write(continued, 'remark');
      flow.y += cellPadding.y;
    }
    drawHeader();
  }

  // A short table stays whole. In a longer one, neither the first row nor the last stands alone on its page.
  const isShort = rows.length <= rowsOfShortTable && heightOfRows(rows) <= keptTogether;
  flow.reserve(headerHeight + heightOfRows(isShort ? rows : rows.slice(0, 2)));
  drawHeader();
  for (const [index, row] of rows.entries()) {
    const page = flow.canvas;
    if (index > 1 && index === rows.length - 2) flow.reserve(heightOfRows(rows.slice(index)), carryOn);
    const stacks = stacksOf(row, columnsRepeatedIn(index));
    flow.reserve(flow.startOf(stacks, cellPadding.y), carryOn);
    const namesGroupAgain = flow.canvas !== page && stacks.length < columns.length;
    flow.row(namesGroupAgain ? stacksOf(row) : stacks, cellPadding.y, carryOn);
    flow.rule((columns[columnsRepeatedIn(index + 1)]?.x ?? 0) - cellPadding.x);
    // Lets the screen draw and answer during a long table.
    if ((index + 1) % rowsBetweenPauses === 0) await new Promise((resume) => setTimeout(resume));
  }
}

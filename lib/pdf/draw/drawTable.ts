import type { Table } from '@/domain/reports/model';
import { printedTable, type Run } from '@/domain/reports/printed';
import type { Wording } from '@/domain/wording/wording';

import { cellPadding, colors } from '../theme';
import { type Flow, heightOf } from './Flow';

const rowsMeasured = 400;
const rowsBetweenPauses = 250;
/** A column asks for at most this much to keep its words whole. */
const widestClaim = 96;

const sum = (numbers: readonly number[]) => numbers.reduce((total, each) => total + each, 0);

/** Each column gets what keeps its words whole, and then its share of the rest. */
function measureColumns(flow: Flow, { columns, cellsOf }: ReturnType<typeof printedTable>, { rows }: Table) {
  const step = Math.ceil(rows.length / rowsMeasured);
  const sample = rows.filter((_, index) => index % step === 0 || index === rows.length - 1).map(cellsOf);
  const unwrapped = ({ text, style, tone }: Run) =>
    flow.lines(text, style, Infinity, tone).reduce((widest, line) => Math.max(widest, line.width), 0);

  const claims = columns.map(({ label, share }, index) => {
    const runs = sample.flatMap((cells) => cells[index] ?? []);
    const needs = runs.map((run) => (share === 0 ? unwrapped(run) : flow.widestWord(run.text, run.style)));
    const least = Math.max(flow.widestWord(label, 'header'), Math.min(widestClaim, Math.max(...needs)));
    const isBlank = runs.every((run) => run.text.length < 2);
    return { label, least: Math.ceil(least) + 1 + 2 * cellPadding.x, share: isBlank ? share / 10 : share };
  });

  const claimed = sum(claims.map((claim) => claim.least));
  const shares = sum(claims.map((claim) => claim.share));
  const spare = flow.width - claimed;
  let edge = flow.left;
  return claims.map(({ label, least, share }) => {
    const width = least + spare * (spare > 0 && shares > 0 ? share / shares : least / claimed);
    edge += width;
    return { label, x: edge - width + cellPadding.x, room: width - 2 * cellPadding.x };
  });
}

export async function drawTable(flow: Flow, table: Table, wording: Wording): Promise<void> {
  if (table.rows.length === 0) return flow.write(wording.t('reports.noEntries'), 'label');
  const printed = printedTable(table, wording);
  const columns = measureColumns(flow, printed, table);
  const header = columns.map(({ label, x, room }) => ({ x, lines: flow.lines(label, 'header', room) }));
  const headerHeight = heightOf(header) + 2 * cellPadding.y;

  function drawHeader() {
    flow.canvas.box(
      { x: flow.left, y: flow.y, width: flow.width, height: headerHeight },
      colors['accent-tint'],
      4,
    );
    flow.row(header, cellPadding.y);
  }

  for (const [index, row] of table.rows.entries()) {
    const cells = printed.cellsOf(row);
    const stacks = columns.map(({ x, room }, at) => ({
      x,
      lines: cells[at]?.flatMap(({ text, style, tone }) => flow.lines(text, style, room, tone)) ?? [],
    }));
    if (index === 0) {
      flow.reserve(headerHeight + flow.startOf(stacks, cellPadding.y));
      drawHeader();
    }
    flow.row(stacks, cellPadding.y, drawHeader);
    flow.rule();
    // Lets the screen draw and answer during a long table.
    if ((index + 1) % rowsBetweenPauses === 0) await new Promise((resume) => setTimeout(resume));
  }
}

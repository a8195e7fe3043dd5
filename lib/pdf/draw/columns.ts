import type { Table } from '@/domain/reports/model';
import type { printedTable } from '@/domain/reports/printed';

import { cellPadding } from '../theme';
import type { Flow } from './Flow';

const rowsMeasured = 400;
/** A column asks for at most this much to keep its words whole. */
const widestClaim = 96;

const sum = (numbers: readonly number[]) => numbers.reduce((total, each) => total + each, 0);
const padded = (width: number) => Math.ceil(width) + 1 + 2 * cellPadding.x;

/** `least` keeps a column's words whole, and `most` its lines. */
function claimsOf(flow: Flow, { columns, cellsOf }: ReturnType<typeof printedTable>, { rows }: Table) {
  const step = Math.ceil(rows.length / rowsMeasured);
  const sample = rows.filter((_, index) => index % step === 0 || index === rows.length - 1).map(cellsOf);

  return columns.map(({ label, share }, index) => {
    const header = flow.widest(label, 'header');
    const runs = sample
      .flatMap((cells) => cells[index] ?? [])
      .map(({ text, style, tone }) => flow.widest(text, style, tone));
    const line = Math.max(...runs.map((run) => run.line));
    const word = share === 0 ? line : Math.max(...runs.map((run) => run.word));
    return {
      label,
      share,
      least: padded(Math.max(header.word, Math.min(word, widestClaim))),
      most: padded(Math.max(header.line, Math.min(line, flow.width / 2))),
    };
  });
}

/**
 * Each column gets what keeps its words whole, and its share of the rest. Those that then have more than they fill
 * hand it to those that would wrap.
 */
export function placeColumns(flow: Flow, printed: ReturnType<typeof printedTable>, table: Table) {
  const claims = claimsOf(flow, printed, table);
  const claimed = sum(claims.map((claim) => claim.least));
  const shares = sum(claims.map((claim) => claim.share));
  const spare = flow.width - claimed;
  const shared = claims.map(({ label, share, least, most }) => {
    const width = least + spare * (spare > 0 && shares > 0 ? share / shares : least / claimed);
    return { label, width, excess: width - most };
  });

  const unused = sum(shared.map(({ excess }) => Math.max(excess, 0)));
  const lacking = sum(shared.map(({ excess }) => Math.max(-excess, 0)));
  const handed = Math.min(unused, lacking);
  let edge = flow.left;
  return shared.map(({ label, width, excess }) => {
    const own = width - (handed && (excess * handed) / (excess > 0 ? unused : lacking));
    edge += own;
    return { label, x: edge - own + cellPadding.x, room: own - 2 * cellPadding.x };
  });
}

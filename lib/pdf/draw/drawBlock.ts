import type { Block, Fact } from '@/domain/reports/model';
import type { Wording } from '@/domain/wording/wording';

import { cellPadding, colors, factLabelWidth, margins } from '../theme';
import { drawMatrices } from './drawMatrices';
import { drawTable } from './drawTable';
import { type Flow, heightOf } from './Flow';

const gap = 12;
const shortLine = /^.{1,200}$/;

const factStacks = (flow: Flow, [label, value]: Fact) => [
  { x: flow.left, lines: flow.lines(label, 'label', factLabelWidth - gap) },
  { x: flow.left + factLabelWidth, lines: flow.lines(value, 'paragraph', flow.width - factLabelWidth) },
];

export function drawFacts(flow: Flow, facts: readonly Fact[]): void {
  const rows = facts.map((fact) => factStacks(flow, fact));
  flow.reserve(rows.slice(0, 3).reduce((height, row) => height + flow.startOf(row, cellPadding.y), 0));
  for (const row of rows) {
    flow.row(row, cellPadding.y);
    flow.rule();
  }
}

function drawFigures(flow: Flow, figures: readonly Fact[]): void {
  const [between, padding] = [8, 9];
  const width = (flow.width + between) / figures.length - between;
  const stacks = figures.map(([label, value], index) => ({
    x: flow.left + index * (width + between) + padding,
    lines: [
      ...flow.lines(value, 'figure', width - 2 * padding),
      ...flow.lines(label, 'remark', width - 2 * padding),
    ],
  }));
  const height = heightOf(stacks) + 2 * padding;
  flow.reserve(height);
  for (const { x } of stacks) flow.canvas.box({ x: x - padding, y: flow.y, width, height }, colors.drawer, 7);
  flow.row(stacks, padding);
}

export async function drawBlock(
  flow: Flow,
  block: Block,
  next: Block | undefined,
  wording: Wording,
): Promise<void> {
  switch (block.type) {
    case 'heading':
    case 'subheading':
      if (!flow.holdsHeading && flow.y > margins.top) flow.y += gap / 2;
      flow.section = block.text;
      return flow.keepWithNext(flow.lines(block.text, block.type));
    case 'paragraph':
    case 'remark':
      // A short lead-in moves on with its heading, or the two would end a page without their subject.
      if (
        flow.holdsHeading &&
        shortLine.test(block.text) &&
        (next?.type === 'table' || next?.type === 'matrices')
      )
        return flow.keepWithNext([...flow.lines(block.text, block.type), ...flow.lines('', 'note')]);
      flow.write(block.text, block.type);
      break;
    case 'facts':
      drawFacts(flow, block.facts);
      break;
    case 'figures':
      drawFigures(flow, block.figures);
      break;
    case 'matrices':
      drawMatrices(flow, block.matrices);
      break;
    case 'table':
      await drawTable(flow, block, wording);
  }
  flow.y += gap;
}

import type { Matrix } from '@/domain/reports/model';

import { colors, matrixCell, type StyleName } from '../theme';
import type { Flow } from './Flow';

const pitch = { x: matrixCell.width + matrixCell.gap, y: matrixCell.height + matrixCell.gap };
const axisRoom = 30;
const titleRoom = 22;

function drawMatrix(flow: Flow, { title, up, across, rows }: Matrix, x: number): void {
  const { canvas } = flow;
  const [left, top] = [x + axisRoom, flow.y + titleRoom];
  const foot = top + rows.length * pitch.y;
  const centre = (text: string, style: StyleName, centreX: number, centreY: number) => {
    for (const line of flow.lines(text, style))
      canvas.text(line, centreX - line.width / 2, centreY - line.height / 2);
  };

  for (const line of flow.lines(title, 'subheading')) canvas.text(line, x, flow.y);
  rows.forEach((cells, row) => {
    const y = top + row * pitch.y;
    centre(String(rows.length - row), 'remark', left - 8, y + matrixCell.height / 2);
    centre(String(row + 1), 'remark', left + row * pitch.x + matrixCell.width / 2, foot + 6);
    cells.forEach(({ text, level, caption }, column) => {
      const box = { ...matrixCell, x: left + column * pitch.x, y };
      canvas.box(box, colors[`heat-${level}`], 4);
      centre(text, 'count', box.x + box.width / 2, y + 11);
      centre(caption, 'level', box.x + box.width / 2, y + 23);
    });
  });
  centre(across, 'remark', left + (rows.length * pitch.x) / 2, foot + 19);
  for (const line of flow.lines(up, 'remark')) canvas.uprightText(line, x + 5, (top + foot) / 2);
}

export function drawMatrices(flow: Flow, matrices: readonly Matrix[]): void {
  const room = flow.width / matrices.length;
  const height = titleRoom + Math.max(...matrices.map(({ rows }) => rows.length)) * pitch.y + axisRoom;
  const notes = matrices.map(({ note }, index) => ({
    x: flow.left + index * room,
    lines: flow.lines(note, 'remark', room - axisRoom),
  }));
  flow.reserve(height + flow.startOf(notes));
  matrices.forEach((matrix, index) => drawMatrix(flow, matrix, flow.left + index * room));
  flow.y += height;
  flow.row(notes);
}

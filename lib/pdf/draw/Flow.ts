import type { PDFDocument } from '@cantoo/pdf-lib';

import type { Tone } from '@/domain/reports/model';

import { colors, margins, type StyleName, type TextStyle, textStyles, toneColors } from '../theme';
import { Canvas, type Line, tagInset } from './Canvas';
import type { Typeface } from './Typeface';

/** Lines below one another. */
interface Stack {
  x: number;
  lines: readonly Line[];
}

export const heightOf = (stacks: readonly Stack[]): number =>
  Math.max(...stacks.map(({ lines }) => lines.reduce((sum, line) => sum + line.height, 0)));

/** Rows up to this height move to the next page whole. Taller ones are split. */
export const keptTogether = 130;
const belowHeading = 3;

/** Fills pages from top to bottom. */
export class Flow {
  readonly pages: Canvas[] = [];
  readonly left = margins.left;
  readonly width: number;
  readonly bottom: number;
  canvas: Canvas;
  y = margins.top;
  /** The latest heading. */
  section = '';
  private headings: Line[] = [];

  constructor(
    private readonly document: PDFDocument,
    private readonly faces: Record<TextStyle['face'], Typeface>,
    readonly size: { width: number; height: number },
  ) {
    this.width = size.width - margins.left - margins.right;
    this.bottom = size.height - margins.bottom;
    this.canvas = this.addPage();
  }

  lines(text: string, style: StyleName, room = this.width, tone?: Tone): Line[] {
    const { face, size, leading, color } = textStyles[style];
    const typeface =
      face === 'display' && !this.faces.display.covers(text) ? this.faces.strong : this.faces[face];
    const tag = tone && toneColors(tone);
    const inset = tag ? 2 * tagInset : 0;
    return typeface.wrap(text, (room - inset) / size).map(({ hex, width }) => ({
      hex,
      font: typeface.font,
      spare: typeface.spare,
      size,
      color: tag?.ink ?? color,
      tint: tag?.tint,
      width: width * size + inset,
      height: leading,
    }));
  }

  /** The widths of a text's longest word and longest line, if nothing wraps. */
  widest(text: string, style: StyleName, tone?: Tone) {
    const { face, size } = textStyles[style];
    const { word, line } = this.faces[face].widest(text);
    const inset = tone ? 2 * tagInset : 0;
    return { word: word * size + inset, line: line * size + inset };
  }

  newPage(): void {
    this.canvas.flush();
    this.canvas = this.addPage();
    this.y = margins.top;
  }

  /** A heading waits for what follows it, so that it never ends a page. */
  keepWithNext(heading: readonly Line[]): void {
    this.headings.push(...heading);
  }

  get holdsHeading(): boolean {
    return this.headings.length > 0;
  }

  /** Turns the page unless this much still fits below any waiting headings. */
  reserve(height: number, onNewPage?: () => void): void {
    const headings = { x: this.left, lines: this.headings.splice(0) };
    const gap = headings.lines.length > 0 ? belowHeading : 0;
    if (this.y + heightOf([headings]) + gap + height > this.bottom) {
      this.newPage();
      onNewPage?.();
    }
    if (headings.lines.length > 0) this.row([headings]);
    this.y += gap;
  }

  /** How much of a row must fit on the page where it starts. */
  startOf(stacks: readonly Stack[], padding = 0): number {
    return Math.min(heightOf(stacks), keptTogether) + 2 * padding;
  }

  write(text: string, style: StyleName, room = this.width): void {
    this.row([{ x: this.left, lines: this.lines(text, style, room) }]);
  }

  rule(x = this.left): void {
    this.canvas.box({ x, y: this.y, width: this.left + this.width - x, height: 0.6 }, colors.line);
  }

  /** Draws stacks side by side, over as many pages as they need. `onNewPage` repeats a table's header. */
  row(stacks: readonly Stack[], padding = 0, onNewPage?: () => void): void {
    let rest = stacks;
    do {
      this.reserve(this.startOf(rest, padding), onNewPage);
      const top = this.y + padding;
      rest = rest.map((stack) => this.drawWhatFits(stack, top));
      this.y += padding;
    } while (rest.some(({ lines }) => lines.length > 0));
  }

  private drawWhatFits({ x, lines }: Stack, top: number): Stack {
    let y = top;
    let drawn = 0;
    for (const line of lines) {
      if (y + line.height > this.bottom) break;
      this.canvas.text(line, x, y);
      y += line.height;
      drawn += 1;
    }
    this.y = Math.max(this.y, y);
    return { x, lines: lines.slice(drawn) };
  }

  private addPage(): Canvas {
    const canvas = new Canvas(this.document.addPage([this.size.width, this.size.height]));
    this.pages.push(canvas);
    return canvas;
  }
}

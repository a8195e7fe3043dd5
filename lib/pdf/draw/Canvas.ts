import type { PDFFont, PDFName, PDFPage } from '@cantoo/pdf-lib';
import { strToU8, zlibSync } from 'fflate';

import { cached } from '@/domain/collections';

/** One line of set text. */
export interface Line {
  /** Glyph numbers. Those in brackets are the spare font's. */
  hex: string;
  font: PDFFont;
  spare: PDFFont;
  size: number;
  color: string;
  /** The ground of a tag. */
  tint?: string;
  width: number;
  height: number;
}

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export const tagInset = 3.5;

const round = (length: number) => Math.round(length * 100) / 100;

const components = new Map<string, string>();
const parseColor = (color: string) =>
  [1, 3, 5].map((at) => (parseInt(color.slice(at, at + 2), 16) / 255).toFixed(3)).join(' ');
const componentsOf = (color: string) => cached(components, color, parseColor);

/**
 * Draws on one page, measuring from its top left. It writes the page's operators itself, because pdf-lib's
 * `drawText` lays each string out anew and keeps every operator as an object until the document is saved.
 */
export class Canvas {
  private operators: string[] = [];
  private readonly fontNames = new Map<PDFFont, PDFName>();
  private readonly height: number;

  constructor(readonly page: PDFPage) {
    this.height = page.getHeight();
  }

  text(line: Line, x: number, y: number): void {
    if (line.tint) this.box({ x, y, width: line.width, height: line.height }, line.tint, 3);
    const baseline = this.height - y - line.height / 2 - line.size / 3;
    this.show(line, `${round(line.tint ? x + tagInset : x)} ${round(baseline)} Td`);
  }

  /** Reads from bottom to top, centred on the point. */
  uprightText(line: Line, x: number, y: number): void {
    this.show(line, `0 1 -1 0 ${round(x + line.size / 3)} ${round(this.height - y - line.width / 2)} Tm`);
  }

  box({ x, y, width, height }: Box, color: string, radius = 0): void {
    const paint = componentsOf(color);
    const inner = [x + radius, this.height - y - height + radius, width - 2 * radius, height - 2 * radius];
    const path = `${inner.map(round).join(' ')} re`;
    // A thick outline with round joins gives the corners their radius.
    this.operators.push(
      radius ? `${paint} rg ${paint} RG 1 j ${2 * radius} w ${path} B` : `${paint} rg ${path} f`,
    );
  }

  /** Compresses what was drawn into the page, lightly: the usual level takes as long as the layout. */
  flush(): void {
    const { context } = this.page.doc;
    const content = zlibSync(strToU8(this.operators.join('\n')), { level: 1 });
    this.page.node.addContentStream(context.register(context.stream(content, { Filter: 'FlateDecode' })));
    this.operators = [];
  }

  private select(font: PDFFont, size: number): string {
    const name = cached(this.fontNames, font, () => this.page.node.newFontDictionary('Font', font.ref));
    return `${name.asString()} ${size} Tf`;
  }

  private show({ hex, font, spare, size, color }: Line, position: string): void {
    const own = this.select(font, size);
    const glyphs = hex.replace(
      /\((\w+)\)/g,
      (_, rare: string) => `> Tj ${this.select(spare, size)} <${rare}> Tj ${own} <`,
    );
    this.operators.push(`BT ${componentsOf(color)} rg ${own} ${position} <${glyphs}> Tj ET`);
  }
}

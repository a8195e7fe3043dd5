import type { PDFFont } from '@cantoo/pdf-lib';

import { cached, derived } from '@/domain/collections';

import type { TextStyle } from '../theme';
import { lookalikeOf } from './lookalikes';

/** The spare font prints the rarer letters and symbols, which the others lack. */
export type FontFiles = Record<TextStyle['face'] | 'spare', Uint8Array>;

/** As a `Line` holds them, with their width at a size of 1. */
interface Glyphs {
  hex: string;
  width: number;
}

const nothing: Glyphs = { hex: '', width: 0 };
const joined = (one: Glyphs, other: Glyphs): Glyphs => ({
  hex: one.hex + other.hex,
  width: one.width + other.width,
});

const codePointsOf = derived((font: PDFFont) => new Set<number | undefined>(font.getCharacterSet()));
const has = (font: PDFFont, letter: string) => codePointsOf(font).has(letter.codePointAt(0));

const lineBreak = /\r\n|[\n\r\v\f\u2028\u2029]/;
const invisible = /[\p{Cc}\p{Default_Ignorable_Code_Point}]/u;
/** A line may end after spaces, a hyphen or a slash, but not before a dash or inside R-012 or § 166 TKG. */
const unbreakable = /[ \t]+|(?:§ (?:\d\w* (?=[A-Z]))?|[^ \t/-]|-(?=\d)| (?=[–·] ))+[/-]*|[/-]+/g;

/**
 * Sets text glyph by glyph and without ligatures, so that it prints and copies as it was typed.
 * Each word is measured once: the font's own layout would take seconds over a long table.
 */
export class Typeface {
  private readonly known = new Map<string, Glyphs>();

  constructor(
    readonly font: PDFFont,
    readonly spare: PDFFont,
  ) {}

  covers(text: string): boolean {
    return [...text].every((letter) => has(this.font, letter));
  }

  widest(text: string): { word: number; line: number } {
    const widest = { word: 0, line: 0 };
    for (const paragraph of text.split(lineBreak)) {
      let line = 0;
      for (const word of paragraph.match(unbreakable) ?? []) {
        const { width } = this.set(word);
        line += width;
        widest.word = Math.max(widest.word, width);
      }
      widest.line = Math.max(widest.line, line);
    }
    return widest;
  }

  wrap(text: string, room: number): Glyphs[] {
    const paragraphs = text.normalize().trimEnd().split(lineBreak);
    return paragraphs.flatMap((paragraph) => this.wrapParagraph(paragraph, room));
  }

  private wrapParagraph(paragraph: string, room: number): Glyphs[] {
    const lines: Glyphs[] = [];
    let line = nothing;
    let space = nothing;
    const add = (piece: Glyphs) => {
      const fits = line.width + space.width + piece.width <= room;
      if (!fits && line !== nothing) lines.push(line);
      line = fits ? joined(joined(line, space), piece) : piece;
      space = nothing;
    };

    for (const word of paragraph.match(unbreakable) ?? []) {
      const glyphs = this.set(word);
      if (word[0] === ' ' || word[0] === '\t') space = glyphs;
      else if (glyphs.width <= room) add(glyphs);
      else for (const letter of word) add(this.set(letter));
    }
    return [...lines, line];
  }

  private set(word: string): Glyphs {
    return cached(this.known, word, this.measure);
  }

  private readonly measure = (word: string): Glyphs => {
    const letters = [...word];
    if (letters.length > 1) return letters.map((letter) => this.set(letter)).reduce(joined);
    if (word === '\t') return this.set('    ');
    if (invisible.test(word)) return nothing;
    const font = [this.font, this.spare].find((each) => has(each, word));
    if (!font) return this.set(lookalikeOf(word));
    const hex = font.encodeText(word).asString();
    return { hex: font === this.spare ? `(${hex})` : hex, width: font.widthOfTextAtSize(word, 1) };
  };
}

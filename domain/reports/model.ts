import type { Cell as SheetCell } from '@/domain/export/sheet';
import type { StoredFile } from '@/domain/records/files';
import type { Level } from '@/domain/risks/rating';
import type { Language } from '@/locales';

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger';

interface Phrase {
  text: string;
  /** What a spreadsheet holds instead of the text. */
  value?: number | null;
}

/** A word on a tint. The word alone carries the meaning, so it survives a greyscale printer. */
export interface Tag extends Phrase {
  tone: Tone;
  /** Printed beneath it. */
  note?: string;
}

export type Cell = SheetCell | Phrase | Tag;

export const isPhrase = (cell: Cell): cell is Phrase | Tag =>
  typeof cell === 'object' && cell !== null && 'text' in cell;

export const isTag = (cell: Cell): cell is Tag => isPhrase(cell) && 'tone' in cell;

export interface Column {
  label: string;
  /**
   * A spreadsheet has room for every column, and a page has not. A number is a share of the page's spare width,
   * so 0 fits the content. `beneath` and `labelled` print in small type in the column before; `sheet` does not print.
   */
  place: number | 'beneath' | 'labelled' | 'sheet';
}

export interface Table {
  type: 'table';
  /** Of its sheet in a workbook. */
  name: string;
  columns: readonly Column[];
  rows: readonly (readonly Cell[])[];
  /** This many leading columns name a group of rows, and a page need not repeat them. */
  groupColumns?: number;
}

export type Fact = readonly [label: string, value: string];

export interface Matrix {
  title: string;
  note: string;
  /** The names of the axes, whose steps count from 1 at the lower left. */
  up: string;
  across: string;
  /** From the top. The caption names the level, which greyscale would hide. */
  rows: readonly (readonly { text: string; level: Level; caption: string }[])[];
}

export type Block =
  | { type: 'heading' | 'subheading' | 'paragraph' | 'remark'; text: string }
  | { type: 'facts'; facts: readonly Fact[] }
  | { type: 'figures'; figures: readonly Fact[] }
  | { type: 'matrices'; matrices: readonly Matrix[] }
  | Table;

/** A finished report: all of it in words, and none of it in any format. */
export interface Report {
  language: Language;
  organisation: string;
  logo: StoredFile | undefined;
  title: string;
  /** The record that it is about, if any. */
  subject: string;
  purpose: string;
  /** Date, version, approver and filter. */
  about: readonly Fact[];
  /** The short form of `about`, for the foot of each page. */
  edition: string;
  landscape: boolean;
  blocks: readonly Block[];
}

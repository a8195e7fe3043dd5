import { present } from '@/domain/collections';
import { isFilled } from '@/domain/records/values';
import type { Wording } from '@/domain/wording/wording';

import { orDash } from './blocks';
import { type Cell, isPhrase, isTag, type Table, type Tone } from './model';

/** One paragraph in a printed cell. */
export interface Run {
  text: string;
  style: 'cell' | 'key' | 'note' | 'tag';
  tone?: Tone;
}

const unbroken = (text: string) => text.replaceAll(' ', '\u00a0');

function inWords(cell: Cell, { number, date }: Wording): string {
  if (cell === null) return '';
  if (typeof cell === 'string') return cell;
  if (typeof cell === 'number') return number(cell);
  return isPhrase(cell) ? cell.text : present([unbroken(date(cell.day)), cell.time]).join(', ');
}

/** A table as a page shows it, with the minor columns folded into the main ones. */
export function printedTable({ columns }: Table, wording: Wording) {
  function cellsOf(row: readonly Cell[]): Run[][] {
    const cells: Run[][] = [];
    columns.forEach(({ label, place }, index) => {
      if (place === 'sheet') return;
      const cell = row[index] ?? null;
      const text = inWords(cell, wording);
      const addNote = (note: string) => cells.at(-1)?.push({ text: note, style: 'note' });

      if (typeof place !== 'number') {
        if (isFilled(text)) addNote(place === 'labelled' ? `${label}: ${text}` : text);
      } else if (isTag(cell)) {
        cells.push([{ text, style: 'tag', tone: cell.tone }]);
        if (cell.note) addNote(cell.note);
      } else {
        cells.push([{ text: orDash(text), style: index === 0 && place === 0 ? 'key' : 'cell' }]);
      }
    });
    return cells;
  }

  return {
    columns: columns.flatMap(({ label, place }) =>
      typeof place === 'number' ? [{ label, share: place }] : [],
    ),
    cellsOf,
  };
}

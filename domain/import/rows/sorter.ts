import { present } from '@/domain/collections';

import { isRefLike } from '../identifiers';
import { type Item, type Job, labelOf, leaveOut, textIn } from '../job';
import { usualFill } from '../layout/headerRow';
import { filledCells, type Row, textAt } from '../table';
import { hasField, titleFieldOf } from '../targets';
import { isTotalWord, isWithdrawnWord } from '../vocabulary/values';
import { headline, oneLine, shareOf } from '../words';
import { createGatherer } from './cells';
import { lineBelowTable } from './tableEnd';

/** "[Withdrawn: moved to AC-2]" or "ENTFALLEN", but not "Deleted files are kept". */
const marksWithdrawal = (text: string) => isWithdrawnWord(/^[[(](\p{L}+)/u.exec(text)?.[1] ?? text);

/** The share of filled columns in which two rows agree, if they begin alike. */
function agreement(row: Row, other: Row): number {
  const agrees = (column: number) =>
    textAt(row, column).toLowerCase() === textAt(other, column).toLowerCase();
  if (!agrees(row.cells.findIndex((cell) => cell !== ''))) return 0;
  const columns = Array.from(
    { length: Math.max(row.cells.length, other.cells.length) },
    (_, column) => column,
  );
  return shareOf(
    columns.filter((column) => textAt(row, column) || textAt(other, column)),
    agrees,
  );
}

/** "Gesamt" may also be the scope of a risk, whose row is full and has words in it. */
function isTotal(row: Row, first: string, fill: number): boolean {
  if (/\d/.test(first) || !isTotalWord(first)) return false;
  const others = filledCells(row).slice(1);
  return others.length < fill / 2 || others.every((text) => /\d/.test(text));
}

/** Tells records from the rows between them. It takes the rows in order, because a heading holds for those below. */
export function createSorter(job: Job): (row: Row, next: Row | undefined) => Item {
  const { kind, layout, inquiry, wording } = job;
  const { table, headerRow, columns } = layout;
  const gather = createGatherer(job);
  const title = titleFieldOf(kind);
  const header = table.rows[headerRow];
  const top = table.rows.slice(0, headerRow + 1);
  const body = table.rows.slice(headerRow + 1);
  const fill = usualFill(body);
  const belowTable = lineBelowTable(body, columns.indexOf('ref'));
  const naming = ['ref', 'refAndTitle', title, 'description', 'threatId', 'vulnerabilityId'];
  const firstNaming = columns.findIndex((name) => name !== null && naming.includes(name));
  const firstUsed = columns.findIndex(Boolean);
  // Merged cells that were saved as CSV name each section once. A table of several catalogues has no such outline.
  const sections = present(body.map((row) => textAt(row, columns.indexOf('section'))));
  const isOutline = new Set(sections).size === sections.length && !columns.includes('catalogue');
  let section = '';

  const isNamed = (cells: Item['cells']) => naming.some((name) => name in cells);
  // Someone who adds or renames a column seldom does so in the copies of the header further down.
  const repeatsTop = (row: Row) => top.some((other) => agreement(row, other) >= (other === header ? 0.7 : 1));

  function isHeading(row: Row, cells: Item['cells'], next: Row | undefined): boolean {
    const start = row.cells.findIndex((cell) => cell !== '');
    const { length } = row.cells.filter((cell) => cell !== '');
    const ref = textIn(cells, 'ref');
    // In a wide table, a chapter may state its aim beside its number and title.
    if (length > (fill > 4 && title in cells && 'description' in cells ? 3 : 2)) return false;
    if (!isNamed(cells))
      return start < firstNaming && (length === 1 || (columns[start] ?? 'section') === 'section');
    const isChapter =
      ref &&
      next &&
      textIn(gather(next), 'ref')
        .replace(',', '.')
        .startsWith(ref.replace(/(\.0?)?$/, '.'));
    return (
      isChapter ||
      (length === 1 &&
        start <= firstUsed &&
        (ref ? !isRefLike(ref) && !(title in cells) && columns.length > 1 : fill >= 3))
    );
  }

  function isWithdrawn(row: Row, cells: Item['cells']): boolean {
    const isStatus = (column: number) => !columns[column] || columns[column] === 'implStatus';
    return (
      marksWithdrawal(textIn(cells, title)) ||
      marksWithdrawal(textIn(cells, 'description')) ||
      row.cells.some((_, column) => isStatus(column) && isWithdrawnWord(textAt(row, column)))
    );
  }

  function reasonToSkip(row: Row, { cells, label }: Item, next: Row | undefined) {
    const first = String(row.cells.find((cell) => cell !== ''));
    if (repeatsTop(row) && !isRefLike(textIn(cells, 'ref'))) return 'repeatedHeader';
    if (isTotal(row, first, fill)) return 'total';
    if (row.line >= belowTable) return !inquiry.allows('below', label) && 'below';
    if (isHeading(row, cells, next) && !(title in cells && inquiry.allows('headings', label))) {
      section = headline((labelOf(kind, cells) || first).replace(/: [^]{40,}/, ''));
      return 'heading';
    }
    if (kind !== 'controls') return !(title in cells) && Object.keys(cells).join() === 'ref' && 'onlyNumber';
    return isWithdrawn(row, cells) && !inquiry.allows('withdrawn', label) && 'withdrawn';
  }

  return (row, next) => {
    const cells = gather(row);
    const label = (labelOf(kind, cells) || oneLine(filledCells(row).join(' · '))).slice(0, 200);
    const item: Item = { line: row.line, label, cells, values: {}, id: '', remarks: [] };
    const skipped = reasonToSkip(row, item, next);
    const lacking = kind === 'controls' ? !('ref' in cells) && 'ref' : !isNamed(cells) && title;

    if (skipped) leaveOut(item, 'skipped', wording.t(`importing.skipped.${skipped}`));
    else if (header && row.cells.slice(header.cells.length).some(Boolean))
      leaveOut(item, 'refused', wording.t('importing.refused.tooManyCells'));
    else if (lacking)
      leaveOut(
        item,
        'refused',
        wording.t('importing.refused.missing', { field: wording.field(kind, lacking) }),
      );

    if (isOutline && 'section' in cells && skipped !== 'heading' && skipped !== 'repeatedHeader')
      section = textIn(cells, 'section');
    if (section && hasField(kind, 'section')) cells.section ??= section;
    return item;
  };
}

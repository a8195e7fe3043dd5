import { present } from '@/domain/collections';

import { isRefLike } from '../identifiers';
import { type Item, type Job, labelOf, leaveOut, textIn } from '../job';
import { usualFill } from '../layout/headerRow';
import { filledCells, type Row, textAt } from '../table';
import { hasField, titleFieldOf } from '../targets';
import { isTotalWord, isWithdrawnWord } from '../vocabulary/values';
import { headline, oneLine, shareOf } from '../words';
import { createGatherer } from './cells';

/** "[Withdrawn: moved to AC-2]" or "ENTFALLEN", but not "Deleted files are kept". */
const marksWithdrawal = (text: string) => isWithdrawnWord(/^[[(](\p{L}+)/u.exec(text)?.[1] ?? text);

/** Someone who adds or renames a column seldom does so in the copies of the header further down. */
function repeats(row: Row, other: Row): boolean {
  const agrees = (column: number) =>
    textAt(row, column).toLowerCase() === textAt(other, column).toLowerCase();
  if (!agrees(row.cells.findIndex((cell) => cell !== ''))) return false;
  const columns = Array.from(
    { length: Math.max(row.cells.length, other.cells.length) },
    (_, column) => column,
  );
  return (
    shareOf(
      columns.filter((column) => textAt(row, column) || textAt(other, column)),
      agrees,
    ) > 0.7
  );
}

/** A numbered table ends at the first empty line after its last number. A legend or signatures may follow. */
function lastLineOf(body: readonly Row[], refColumn: number): number {
  const isNumbered = (row: Row) => isRefLike(textAt(row, refColumn));
  const hasPrefix = (row?: Row) => /^\D/.test(textAt(row, refColumn));
  const first = body.find(isNumbered);
  const last = body.findLastIndex((row) => isNumbered(row) && (hasPrefix(row) || !hasPrefix(first)));
  const end = body.find((row, index) => index >= last && body[index + 1]?.line !== row.line + 1);
  return first && end ? end.line : Infinity;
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
  const lastLine = lastLineOf(body, columns.indexOf('ref'));
  const naming = ['ref', 'refAndTitle', title, 'description', 'threatId', 'vulnerabilityId'];
  const firstNaming = columns.findIndex((name) => name !== null && naming.includes(name));
  const firstUsed = columns.findIndex(Boolean);
  // Merged cells that were saved as CSV name each section once. A table of several catalogues has no such outline.
  const sections = present(body.map((row) => textAt(row, columns.indexOf('section'))));
  const isOutline = new Set(sections).size === sections.length && !columns.includes('catalogue');
  let section = '';

  const isNamed = (cells: Item['cells']) => naming.some((name) => name in cells);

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
    if (top.some((other) => repeats(row, other))) return 'repeatedHeader';
    if (!/\d/.test(first) && isTotalWord(first)) return 'total';
    if (row.line > lastLine) return !inquiry.allows('below', label) && 'below';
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

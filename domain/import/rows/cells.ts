import { groupBy, present } from '@/domain/collections';
import type { Kind } from '@/domain/records/types';

import { isRefLike, splitLabel } from '../identifiers';
import { type Item, type Job, textIn } from '../job';
import { matchHeader } from '../layout/headerNames';
import { shownColumns } from '../layout/layout';
import type { Row } from '../table';
import { targetsOf, titleFieldOf } from '../targets';
import { splitQuantity } from '../values/numbers';
import { tickReader } from '../values/ticks';
import { isNotApplicable, isOpenRiskWord, saysNothing } from '../vocabulary/values';
import { oneLine } from '../words';

type Cells = Item['cells'];

/** What people write into one cell and the app keeps in several fields, or the other way round. */
const rearrangements: Partial<Record<Kind, (cells: Cells) => Cells>> = {
  users: ({ firstName, ...cells }) => ({
    ...cells,
    displayName: present([firstName, cells.displayName]).join(' '),
  }),
  objectives(cells) {
    const [target, baseline] = [splitQuantity(cells.target), splitQuantity(cells.baseline)];
    return {
      direction: target.bound,
      unit: target.unit || baseline.unit,
      ...cells,
      target: target.amount,
      baseline: baseline.amount,
    };
  },
  // Many an SoA says in its status column that a control is excluded. Without a reason, it stays undecided.
  controls: (cells) =>
    'justification' in cells &&
    isNotApplicable(textIn(cells, 'implStatus')) &&
    !saysNothing(textIn(cells, 'justification'))
      ? { applicable: 'no', ...cells }
      : cells,
  // So that a status column can say which risks are closed.
  risks: (cells) => (isOpenRiskWord(textIn(cells, 'closedReason')) ? { ...cells, closedReason: '' } : cells),
};

function withLabelSplit(kind: Kind, { refAndTitle, ...cells }: Cells): Cells {
  const text = String(refAndTitle);
  const { ref, title } =
    splitLabel(text) ?? (isRefLike(text) ? { ref: text, title: '' } : { ref: '', title: text });
  return { ref, [titleFieldOf(kind)]: title, ...cells };
}

/** The columns of one target give a line each, except for a linked record's number and its name. */
function joined(parts: string[], isLink: boolean): string {
  const [refs, names] = [
    parts.filter(isRefLike),
    parts.filter((part) => !isRefLike(part) && !saysNothing(part)),
  ];
  return isLink && refs.length === 1 && names.length === 1 ? `${refs[0]}: ${names[0]}` : parts.join('\n');
}

/** Gathers a row's filled cells under the names of their targets. */
export function createGatherer({ kind, layout, wording }: Job): (row: Row) => Cells {
  const byTarget = groupBy(shownColumns(layout, wording), (column) => column.target);
  const sources = targetsOf(kind).flatMap((target) =>
    (byTarget.get(target.name) ?? []).map(({ index, name }, place, { length }) => {
      const { type } = target.field;
      const isDetail = type === 'rows' && matchHeader(kind, target, name)?.extent !== 'whole';
      return {
        index,
        name: target.name,
        type,
        isDetail,
        readTick: tickReader(target.field, name, length === 1),
        caption: isDetail || (type === 'text' && place > 0) ? `${name}: ` : '',
      };
    }),
  );

  return (row) => {
    let cells: Cells = {};
    for (const { index, name, type, caption, isDetail, readTick } of sources) {
      const given = row.cells[index] ?? '';
      const cell = readTick?.(given) ?? given;
      if (cell === '') continue;
      const content = isDetail || type === 'rating' ? oneLine(String(cell)) : cell;
      const part = caption ? caption + content : content;
      cells[name] = name in cells ? joined([textIn(cells, name), String(part)], type === 'link') : part;
    }
    if ('refAndTitle' in cells) cells = withLabelSplit(kind, cells);
    cells = rearrangements[kind]?.(cells) ?? cells;
    if (!/\d/.test(textIn(cells, 'ref')) && saysNothing(textIn(cells, 'ref'))) cells.ref = '';
    for (const name in cells) if (cells[name] === '') delete cells[name];
    return cells;
  };
}

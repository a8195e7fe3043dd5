import { linkFieldsOf } from '@/domain/records/links';
import type { Kind } from '@/domain/records/types';

import { beforeItBecameADate, isLost, refKey, withDroppedZero } from '../identifiers';
import { type Item, type Job, labelOf, leaveOut, textIn } from '../job';
import { isList, targetsOf, titleFieldOf } from '../targets';
import { nameKey } from '../words';

/** What tells apart records of one title that have no number: a risk's asset and threat, an audit's date. */
export const distinguishingFields = (kind: Kind): string[] => [
  ...linkFieldsOf(kind)
    .filter(({ type, targets }) => type === 'link' && !targets.includes('users') && !targets.includes(kind))
    .map(({ name }) => name),
  ...targetsOf(kind)
    .filter(({ field }) => field.required && (field.type === 'date' || field.type === 'instant'))
    .map(({ name }) => name),
];

/**
 * Finds identifiers that are damaged or used twice. Rows that repeat a record and contradict it in nothing,
 * as merged cells do, add their lists to it.
 */
export function createRepeatCheck({ kind, inquiry, wording: { t } }: Job): (item: Item) => void {
  const lists = new Set(targetsOf(kind).flatMap((target) => (isList(kind, target) ? target.name : [])));
  const naming = [titleFieldOf(kind), ...distinguishingFields(kind)];
  const seen = new Map<string, Item>();
  let previous = '';

  const keyOf = ({ cells }: Item) =>
    'ref' in cells
      ? `${textIn(cells, 'catalogue')}\t${refKey(textIn(cells, 'ref'))}`
      : naming.map((name) => nameKey(textIn(cells, name))).join('\n');

  function checkDamage(item: Item): void {
    const ref = textIn(item.cells, 'ref');
    const first = seen.get(keyOf(item));
    const undated = beforeItBecameADate(ref, previous);
    const suggestion = undated ?? withDroppedZero(ref, previous, first !== undefined);
    previous = suggestion ?? ref;
    if (isLost(ref)) return leaveOut(item, 'refused', t('importing.refused.lost', { ref }));
    if (!suggestion) return;

    if (inquiry.allows('suggestions', `${ref} → ${suggestion}`)) {
      item.cells.ref = suggestion;
      item.label = labelOf(kind, item.cells);
    } else if (undated) leaveOut(item, 'refused', t('importing.refused.becameDate', { ref, suggestion }));
    else {
      if (first) leaveOut(item, 'refused', t('importing.refused.duplicate', { ref, line: first.line }));
      item.remarks.push(t('importing.remarks.droppedZero', { suggestion }));
    }
  }

  function checkRepeat(item: Item): void {
    const key = keyOf(item);
    const first = seen.get(key);
    const cells = first
      ? Object.entries(item.cells).filter(([name, cell]) => first.cells[name] !== cell && name !== 'ref')
      : [];
    if (first && cells.every(([name]) => lists.has(name) || !(name in first.cells))) {
      for (const [name, cell] of cells)
        first.cells[name] = name in first.cells ? `${first.cells[name]}\n${cell}` : cell;
      leaveOut(item, 'skipped', t('importing.skipped.joined', { line: first.line }));
    } else if (first && 'ref' in item.cells) {
      leaveOut(
        item,
        'refused',
        t('importing.refused.duplicate', { ref: textIn(item.cells, 'ref'), line: first.line }),
      );
    } else seen.set(key, item);
  }

  return (item) => {
    if ('ref' in item.cells) checkDamage(item);
    if (!item.left) checkRepeat(item);
  };
}

import { type Day, dayOf } from '@/domain/calendar';
import { annexACatalogue, annexARefOf } from '@/domain/controls/annexA';
import { blankValues, describe, fieldOf, fieldsOf } from '@/domain/records/descriptions';
import type { Records } from '@/domain/records/Records';
import type { AnyValues, Kind, RecordOf } from '@/domain/records/types';
import { sameAt } from '@/domain/records/values';

import { annexSpelling, isRefLike, splitLabel } from '../identifiers';
import { textIn } from '../job';
import { hasField, titleFieldOf } from '../targets';

const isNaming = (kind: Kind, name: string) => name === 'ref' || name === titleFieldOf(kind);

export const canStandIn = (kind: Kind): boolean =>
  fieldsOf(kind).every(({ name, required, type }) => !required || isNaming(kind, name) || type === 'date');

/** An audit cannot be without a date, so its placeholder has the day on which it was made. */
export const madeUpDates = (kind: Kind, day: Day): AnyValues =>
  Object.fromEntries(
    fieldsOf(kind).flatMap(({ name, required, type }) => (required && type === 'date' ? [[name, day]] : [])),
  );

export const annexCatalogueIn = (records: Records): string =>
  records.all('controls').find(annexARefOf)?.catalogue ?? annexACatalogue;

/** A record of which a link gives only the name or the number. Its own file fills it in later. */
export function placeholderFor(kind: Kind, name: string, records: Records): AnyValues {
  if (kind === 'controls') {
    const [, qualified, catalogue] = /^(.{1,100}?) \[(.+)\]$/.exec(name) ?? [];
    if (qualified) return { ref: qualified, catalogue };
    const { ref, title } = splitLabel(name) ?? { ref: name, title: '' };
    const annexRef = annexSpelling(ref);
    return { ref: annexRef ?? ref, title, catalogue: annexRef ? annexCatalogueIn(records) : '' };
  }
  const titleField = titleFieldOf(kind);
  if (!hasField(kind, 'ref')) return { [titleField]: name };
  if (isRefLike(name)) return { ref: name, [titleField]: fieldOf(kind, titleField).required ? name : '' };
  const { ref, title } = splitLabel(name) ?? { ref: '', title: name };
  return { ref, [titleField]: title };
}

/** Holds nothing but a number, a name and the links that other files gave it. */
export function isBare(kind: Kind, record: RecordOf): boolean {
  return fieldsOf(kind).every(({ name, type, internal, required }) => {
    if (internal || type === 'links' || isNaming(kind, name)) return true;
    const given = required ? madeUpDates(kind, dayOf(new Date(record.updatedAt))) : blankValues(kind);
    return sameAt(record, given, name);
  });
}

/** Bare, and one of its number and its name was made up by the app. */
export function isPlaceholder(kind: Kind, record: RecordOf): boolean {
  const ref = textIn(record, 'ref');
  const hasOwnNumber = /-\d{3,}$/.test(ref) && ref.startsWith(`${describe(kind).numbering?.prefix}-`);
  return (hasOwnNumber || ref === textIn(record, titleFieldOf(kind))) && isBare(kind, record);
}

/** A number is never used twice, so the deleted record that holds it comes back, emptied. */
export const revival = (kind: Kind): AnyValues => ({
  ...Object.fromEntries(
    fieldsOf(kind).flatMap(({ name, type, blank, managed }) =>
      managed || type === 'files' ? [] : [[name, blank]],
    ),
  ),
  deleted: false,
});

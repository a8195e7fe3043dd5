import { describe, isKind } from '@/domain/records/descriptions';
import { createNumberer, isNumberTaken } from '@/domain/records/numbering';
import type { Records } from '@/domain/records/Records';
import { type Kind, type RecordOf, valueAt } from '@/domain/records/types';
import { isEmpty, sameAt } from '@/domain/records/values';
import type { Change } from '@/domain/writing/edit';

/** A kind's name is the id of its single record, and names such as `constructor` would trip up readers. */
export const isReservedId = (kind: Kind, id: string): boolean =>
  (isKind(id) && id !== kind) || id in Object.prototype;

/** A version near the largest number would leave none for those that follow. */
const isBeyondCounting = (number: unknown) => typeof number === 'number' && number > 1_000_000;

/** Devices number on their own. Where two chose the same, the later record gets the next free one and keeps it. */
export function createRenumberer(atStart: Records) {
  const withNextNumber = createNumberer(atStart);
  return ({ kind, before, after }: Change, records: Records): RecordOf => {
    const field = describe(kind).numbering?.field;
    if (!field || (before && sameAt(before, after, field))) return after;
    const isFree = (record: RecordOf) =>
      !isEmpty(valueAt(record, field)) && !isNumberTaken(kind, record, records);

    if (before && !isFree(after)) return { ...after, [field]: valueAt(before, field) };
    let record = isBeyondCounting(valueAt(after, field)) ? withNextNumber(kind, after) : after;
    while (!isFree(record)) record = withNextNumber(kind, after);
    return record;
  };
}

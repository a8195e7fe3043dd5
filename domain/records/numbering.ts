import { cached } from '@/domain/collections';

import type { Numbering } from './description';
import { describe } from './descriptions';
import type { Records } from './Records';
import { type Kind, type RecordOf, valueAt } from './types';
import { sameAt } from './values';

function countIn(value: unknown, { prefix }: Numbering): number {
  if (typeof value === 'number') return value;
  if (typeof value !== 'string' || !prefix || !value.startsWith(`${prefix}-`)) return 0;
  const count = Number(value.slice(prefix.length + 1));
  return Number.isInteger(count) && count < 1e9 ? count : 0;
}

/** Deleted records count too, so that a number is never used twice. */
function peersOf(kind: Kind, record: RecordOf, { within }: Numbering, records: Records) {
  const table = records.stored(kind);
  return within ? table.where(within, String(valueAt(record, within))) : table.stored;
}

export function isNumberTaken(kind: Kind, record: RecordOf, records: Records): boolean {
  const { numbering } = describe(kind);
  if (!numbering) return false;
  const value = valueAt(record, numbering.field);
  const peers =
    typeof value === 'string'
      ? records.stored(kind).where(numbering.field, value)
      : peersOf(kind, record, numbering, records);
  return peers.some((peer) => peer.id !== record.id && sameAt(peer, record, numbering.field));
}

/** Hands out the numbers that follow the highest in `records`. */
export function createNumberer(records: Records) {
  const highest = new Map<string, number>();
  return <K extends Kind>(kind: K, record: RecordOf<K>): RecordOf<K> => {
    const { numbering } = describe(kind);
    if (!numbering) return record;
    const { field, prefix, within } = numbering;
    const series = within ? `${kind}/${String(valueAt(record, within))}` : kind;
    const findHighest = () =>
      peersOf(kind, record, numbering, records).reduce(
        (most, peer) => Math.max(most, countIn(valueAt(peer, field), numbering)),
        0,
      );
    const count = cached(highest, series, findHighest) + 1;
    highest.set(series, count);
    return { ...record, [field]: prefix ? `${prefix}-${String(count).padStart(3, '0')}` : count };
  };
}

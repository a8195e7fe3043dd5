import naturalCompare from 'string-natural-compare';

import { cached, derived, groupBy, pickAt } from '@/domain/collections';
import type { Records } from '@/domain/records/Records';
import { perRecordOfAnyKind } from '@/domain/records/remembered';
import { refOf, titleOf } from '@/domain/records/titles';
import type { Kind, RecordOf } from '@/domain/records/types';

import type { Sort } from './list';

/** A.5.2 comes before A.5.10. */
export const compareNaturally = (one: string, other: string): number => naturalCompare(one, other);

const compareKeys = (one: number | string, other: number | string) =>
  typeof one === 'number' && typeof other === 'number'
    ? one - other
    : compareNaturally(String(one), String(other));

/** Splitting off the dots files Ä beside A. */
export const alphabetical = (text: string): string => text.toLowerCase().normalize('NFD');

export function sortedBy<Item>(
  items: readonly Item[],
  keyOf: (item: Item) => number | string | null,
  descending = false,
): Item[] {
  const groups = groupBy(items, keyOf);
  const keys = [...groups.keys()].filter((key) => key !== null).sort(compareKeys);
  if (descending) keys.reverse();
  // `flatMap` would take as long as the sorting.
  const sorted: Item[] = [];
  for (const key of [...keys, null]) for (const item of groups.get(key) ?? []) sorted.push(item);
  return sorted;
}

const numberKeys = perRecordOfAnyKind(
  (kind, record, records) => refOf(record) || alphabetical(titleOf(kind, record, records)),
);

const naturalOrder = derived((keys: readonly string[]): readonly number[] =>
  keys.map((_key, at) => at).sort((one, other) => compareNaturally(keys[one] ?? '', keys[other] ?? '')),
);

/** The positions in `records.all`, by number or identifier, or by title for kinds that have neither. */
export const numberOrder = (kind: Kind, records: Records) => naturalOrder(numberKeys(kind, records));

const inOrders = derived((_order: readonly number[]) => new WeakMap<object, readonly RecordOf[]>());

export function inNumberOrder<K extends Kind>(kind: K, records: Records): readonly RecordOf<K>[] {
  const [all, order] = [records.all(kind), numberOrder(kind, records)];
  return cached(inOrders(order), all, () => pickAt(all, order)) as typeof all;
}

const byNumber = { label: 'list.sorts.number' } as const;

export const commonSorts = <K extends Kind>(kind: K) =>
  ({
    number: byNumber,
    title: {
      label: 'list.sorts.title',
      key: (record, { records }) => alphabetical(titleOf(kind, record, records)),
    },
    changed: { label: 'list.sorts.changed', key: (record) => Date.parse(record.updatedAt), descending: true },
  }) satisfies Record<string, Sort<K>>;

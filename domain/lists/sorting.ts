import naturalCompare from 'string-natural-compare';

import { cached, groupBy } from '@/domain/collections';
import type { Records } from '@/domain/records/Records';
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

const numberOrders = new WeakMap<object, readonly RecordOf[]>();

/** By number or identifier, or by title for kinds that have neither. */
export function inNumberOrder<K extends Kind>(kind: K, records: Records): readonly RecordOf<K>[] {
  const all = records.all(kind);
  const keyOf = (record: RecordOf<K>) => refOf(record) || alphabetical(titleOf(kind, record, records));
  return cached(numberOrders, all, () =>
    [...all].sort((one, other) => compareNaturally(keyOf(one), keyOf(other))),
  ) as typeof all;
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

import { cached, derived } from '@/domain/collections';
import type { Isms } from '@/domain/records/Records';
import type { Kind, RecordOf } from '@/domain/records/types';

import { type Facet, type ListSpec, noValue, type Selection, splitValues } from './list';
import { search } from './search';
import { inNumberOrder, sortedBy } from './sorting';

const orders = derived((_isms: Isms) => new Map<string, readonly RecordOf[]>());

export const sortNameOf = <K extends Kind>({ list, filters }: Selection<K>): string =>
  filters.sort && Object.hasOwn(list.sorts, filters.sort) ? filters.sort : (Object.keys(list.sorts)[0] ?? '');

function sorted<K extends Kind>(list: ListSpec<K>, name: string, isms: Isms): readonly RecordOf<K>[] {
  const byNumber = inNumberOrder(list.kind, isms.records);
  const sort = list.sorts[name];
  if (!sort?.key) return byNumber;
  const inOrder = () => sortedBy(byNumber, (record) => sort.key?.(record, isms) ?? null, sort.descending);
  return cached(orders(isms), `${list.kind}/${name}`, inOrder) as typeof byNumber;
}

function valuesOf<K extends Kind>(facet: Facet<K>, record: RecordOf<K>, isms: Isms): readonly string[] {
  const found = facet.of(record, isms);
  if (!found?.length) return [noValue];
  return typeof found === 'string' ? [found] : found;
}

function narrowed<K extends Kind>(
  candidates: readonly RecordOf<K>[],
  { list, filters }: Selection<K>,
  isms: Isms,
) {
  let found = candidates;
  for (const [name, facet] of Object.entries(list.facets)) {
    const wanted = new Set(splitValues(filters[name]));
    const isWanted = (value: string) => wanted.has(value);
    if (wanted.size > 0) found = found.filter((record) => valuesOf(facet, record, isms).some(isWanted));
  }
  return filters.q ? search(list.kind, found, filters.q, isms.records) : found;
}

/** The records of a selection, in the order that its list shows them. */
export function select<K extends Kind>(selection: Selection<K>, isms: Isms): readonly RecordOf<K>[] {
  const inOrder = sorted(selection.list, sortNameOf(selection), isms);
  // Reading the records in the order in which they lie in memory takes a good third less time.
  const found = narrowed(isms.records.all(selection.list.kind), selection, isms);
  if (found.length === inOrder.length) return inOrder;
  const wanted = new Set(found);
  return inOrder.filter((record) => wanted.has(record));
}

export const count = <K extends Kind>(selection: Selection<K>, isms: Isms): number =>
  narrowed(isms.records.all(selection.list.kind), selection, isms).length;

/** How many records each value of a facet would show, given the other filters. */
export function facetCounts<K extends Kind>(
  { list, filters }: Selection<K>,
  name: string,
  isms: Isms,
): Map<string, number> {
  const counts = new Map<string, number>();
  const facet = list.facets[name];
  if (!facet) return counts;
  for (const record of narrowed(
    isms.records.all(list.kind),
    { list, filters: { ...filters, [name]: undefined } },
    isms,
  )) {
    for (const value of valuesOf(facet, record, isms)) counts.set(value, (counts.get(value) ?? 0) + 1);
  }
  return counts;
}

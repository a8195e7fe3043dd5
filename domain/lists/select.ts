import { cached, derived, mapValues, pickAt } from '@/domain/collections';
import type { Isms } from '@/domain/records/Records';
import { perRecord } from '@/domain/records/remembered';
import type { Kind, RecordOf } from '@/domain/records/types';

import { type Facet, type ListSpec, noValue, type Selection, splitValues } from './list';
import { searchTest } from './search';
import { numberOrder, sortedBy } from './sorting';

// Records are handled by their position in `records.all`, beside which their keys and facet values lie.

type Positions = readonly number[];
type FacetValues = string | readonly string[];

const orNoValue = (found: ReturnType<Facet<Kind>['of']>): FacetValues => (found?.length ? found : noValue);

const columnsOf = derived(({ kind, facets, sorts }: ListSpec<Kind>) => ({
  facets: mapValues(facets, (facet) =>
    perRecord(kind, (record, isms: Isms) => orNoValue(facet.of(record, isms))),
  ),
  sorts: mapValues(sorts, (sort) =>
    perRecord(kind, (record, isms: Isms) => sort.key?.(record, isms) ?? null),
  ),
}));

export const sortNameOf = <K extends Kind>({ list, filters }: Selection<K>): string =>
  filters.sort && Object.hasOwn(list.sorts, filters.sort) ? filters.sort : (Object.keys(list.sorts)[0] ?? '');

const orders = derived((_byNumber: Positions) => new WeakMap<object, Positions>());

function orderOf(selection: Selection, isms: Isms): Positions {
  const { list } = selection;
  const name = sortNameOf(selection);
  const byNumber = numberOrder(list.kind, isms.records);
  const keys = columnsOf(list).sorts[name]?.(isms) ?? [];
  return cached(orders(byNumber), keys, () =>
    sortedBy(byNumber, (at) => keys[at] ?? null, list.sorts[name]?.descending),
  );
}

function narrowed(positions: Positions, { list, filters }: Selection, isms: Isms): Positions {
  let found = positions;
  for (const [name, column] of Object.entries(columnsOf(list).facets)) {
    const wanted = splitValues(filters[name]);
    if (wanted.length === 0) continue;
    const values = column(isms);
    const isWanted = (value: FacetValues = noValue): boolean =>
      typeof value === 'string' ? wanted.includes(value) : value.some(isWanted);
    found = found.filter((at) => isWanted(values[at]));
  }
  return filters.q ? found.filter(searchTest(list.kind, filters.q, isms.records)) : found;
}

/** The records of a selection, in the order that its list shows them. */
export const select = <K extends Kind>(selection: Selection<K>, isms: Isms): readonly RecordOf<K>[] =>
  pickAt(isms.records.all(selection.list.kind), narrowed(orderOf(selection, isms), selection, isms));

const positionsIn = derived((all: readonly RecordOf[]) => all.map((_record, at) => at));

const unsorted = (selection: Selection, isms: Isms) =>
  narrowed(positionsIn(isms.records.all(selection.list.kind)), selection, isms);

export const count = (selection: Selection, isms: Isms): number => unsorted(selection, isms).length;

/** How many records each value of a facet would show, given the other filters. */
export function facetCounts({ list, filters }: Selection, name: string, isms: Isms): Map<string, number> {
  const counts = new Map<string, number>();
  const values = columnsOf(list).facets[name]?.(isms);
  if (!values) return counts;
  const add = (value: FacetValues = noValue): unknown =>
    typeof value === 'string' ? counts.set(value, (counts.get(value) ?? 0) + 1) : value.forEach(add);
  for (const at of unsorted({ list, filters: { ...filters, [name]: undefined } }, isms)) add(values[at]);
  return counts;
}

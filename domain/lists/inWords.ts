import { present, unique } from '@/domain/collections';
import type { Isms, Records } from '@/domain/records/Records';
import type { Kind } from '@/domain/records/types';
import type { Wording } from '@/domain/wording/wording';

import { type Facet, noValue, type Selection, splitValues } from './list';
import { facetCounts } from './select';
import { alphabetical, sortedBy } from './sorting';

function valueLabel({ values }: Facet<Kind>, value: string, wording: Wording, records: Records): string {
  if (value === noValue) return wording.t('common.none');
  if (values === 'text') return value;
  if (typeof values === 'object') return wording.option(values.labels, value) || value;
  const record = records.stored(values).get(value);
  return record ? wording.title(values, record, records) : '–';
}

/** What a facet offers: fixed options in their own order, found values by the alphabet. */
export function facetChoices(selection: Selection, name: string, isms: Isms, wording: Wording) {
  const facet = selection.list.facets[name];
  if (!facet) return [];
  const counts = facetCounts(selection, name, isms);
  const fixed = typeof facet.values === 'object' ? facet.values.options : [];
  const choices = unique([...fixed, ...counts.keys(), ...splitValues(selection.filters[name])]).map(
    (value) => ({
      value,
      label: valueLabel(facet, value, wording, isms.records),
      count: counts.get(value) ?? 0,
    }),
  );
  return fixed.length > 0
    ? choices
    : sortedBy(choices, ({ value, label }) => (value === noValue ? null : alphabetical(label)));
}

/** Such as "Level: High, Medium". Empty if the filter is not set. */
export function filterInWords(
  facet: Facet<Kind>,
  filter: string | undefined,
  wording: Wording,
  records: Records,
): string {
  const labels = splitValues(filter).map((value) => valueLabel(facet, value, wording, records));
  return labels.length > 0 ? `${wording.t(facet.label)}: ${labels.join(', ')}` : '';
}

/** Everything that narrows a list, as a report states it. */
export const filtersInWords = ({ list, filters }: Selection, wording: Wording, records: Records): string[] =>
  present([
    ...Object.entries(list.facets).map(([name, facet]) =>
      filterInWords(facet, filters[name], wording, records),
    ),
    filters.q && `${wording.t('common.search')}: ${filters.q}`,
  ]);

import { cached, derived, pickAt } from '@/domain/collections';
import { shownFieldsOf } from '@/domain/frameworks/chosen';
import type { NamedField } from '@/domain/records/descriptions';
import type { Records } from '@/domain/records/Records';
import { titleOf } from '@/domain/records/titles';
import { type Kind, type RecordOf, valueAt } from '@/domain/records/types';

import { inNumberOrder, numberOrder } from './sorting';
import { textIndex } from './textIndex';
import { holdsAll, searchPatterns } from './words';

const searchedTypes: readonly NamedField['type'][] = ['line', 'text', 'link'];

const lookUps = derived((records: Records) => {
  const [fields, titles] = [new Map<Kind, NamedField[]>(), new Map<string, string>()];
  const searchedIn = (kind: Kind) =>
    shownFieldsOf(kind, records).filter(({ type, internal }) => searchedTypes.includes(type) && !internal);
  function titleFor(id: string) {
    const linked = records.find(id);
    return linked ? titleOf(linked.kind, linked.record, records) : '';
  }
  return {
    fieldsOf: (kind: Kind) => cached(fields, kind, searchedIn),
    linkedTitle: (id: string) => cached(titles, id, titleFor),
  };
});

/** A record's own texts and the titles of what it links. */
function searchTextOf(kind: Kind, record: RecordOf, records: Records): string {
  const { fieldsOf, linkedTitle } = lookUps(records);
  const texts: string[] = [];
  for (const { name, type } of fieldsOf(kind)) {
    const value = valueAt(record, name) as string | null;
    if (value) texts.push(type === 'link' ? linkedTitle(value) : value);
  }
  return texts.join('\n');
}

export const searchTexts = textIndex(searchTextOf);

/** Says whether the record at a position in `records.all` holds every word. */
export function searchTest(kind: Kind, query: string, records: Records): (at: number) => boolean {
  const isMatch = new Uint8Array(records.all(kind).length);
  for (const at of searchTexts.holding(searchPatterns(query), kind, records)) isMatch[at] = 1;
  return (at) => isMatch[at] === 1;
}

/** The records of a kind that hold every word, in the order of their numbers. */
export const findIn = <K extends Kind>(kind: K, query: string, records: Records): readonly RecordOf<K>[] =>
  query
    ? pickAt(records.all(kind), numberOrder(kind, records).filter(searchTest(kind, query, records)))
    : inNumberOrder(kind, records);

/** The same among a few records, which may be deleted ones. */
export function search<K extends Kind>(
  kind: K,
  candidates: readonly RecordOf<K>[],
  query: string,
  records: Records,
): readonly RecordOf<K>[] {
  const words = searchPatterns(query);
  if (words.length === 0) return candidates;
  return candidates.filter((record) => holdsAll(words, searchTextOf(kind, record, records)));
}

import { cached, derived, pickAt } from '@/domain/collections';
import { shownFieldsOf } from '@/domain/frameworks/chosen';
import type { NamedField } from '@/domain/records/descriptions';
import type { Records } from '@/domain/records/Records';
import { perRecordOfAnyKind } from '@/domain/records/remembered';
import { titleOf } from '@/domain/records/titles';
import { type Kind, type RecordOf, valueAt } from '@/domain/records/types';
import type { Steps } from '@/domain/steps';

import { inNumberOrder, numberOrder } from './sorting';

const spellings: Readonly<Record<string, string>> = {
  ae: '(?:ae|ä)',
  oe: '(?:oe|ö)',
  ue: '(?:ue|ü)',
  ss: '(?:ss|ß)',
  ä: '(?:ä|ae)',
  ö: '(?:ö|oe)',
  ü: '(?:ü|ue)',
  ß: '(?:ß|ss)',
  a: '[aäàáâ]',
  o: '[oöòóô]',
  u: '[uüùúû]',
  e: '[eèéêë]',
};

const maxWords = 12;

/** One pattern for each word, forgiving case and umlauts. */
export function searchPatterns(query: string): RegExp[] {
  const words =
    query
      .normalize()
      .toLowerCase()
      .match(/\S{1,100}/g) ?? [];
  return words.slice(0, maxWords).map((word) => {
    const literal = word.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
    return new RegExp(
      literal.replace(/[aou]e|ss|[äöüßaoue]/g, (letters) => spellings[letters] ?? letters),
      'i',
    );
  });
}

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

/** A record's own texts and the titles of what it links, in one: that is several times quicker to search. */
function searchTextOf(kind: Kind, record: RecordOf, records: Records): string {
  const { fieldsOf, linkedTitle } = lookUps(records);
  const texts: string[] = [];
  for (const { name, type } of fieldsOf(kind)) {
    const value = valueAt(record, name) as string | null;
    if (value) texts.push(type === 'link' ? linkedTitle(value) : value);
  }
  return texts.join('\n');
}

const searchTexts = perRecordOfAnyKind(searchTextOf);

export function* readTextsAhead(kinds: readonly Kind[], records: Records): Steps<void> {
  for (const kind of kinds) yield* searchTexts.inSteps(kind, records);
}

export const holdsAll = (words: readonly RegExp[], text = ''): boolean =>
  words.every((word) => word.test(text));

/** Where the last search found nothing. With one more letter, those texts need not be read again. */
const lastMisses = new WeakMap<readonly string[], { source: string; misses: Uint8Array }>();

/** Says whether the record at a position in `records.all` holds every word. */
export function searchTest(kind: Kind, query: string, records: Records): (at: number) => boolean {
  const words = searchPatterns(query);
  const texts = searchTexts(kind, records);
  const source = words.map((word) => word.source).join(' ');
  const last = lastMisses.get(texts);
  const misses = last && source.startsWith(last.source) ? last.misses.slice() : new Uint8Array(texts.length);
  lastMisses.set(texts, { source, misses });
  return (at) => !(misses[at] ||= Number(!holdsAll(words, texts[at])));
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

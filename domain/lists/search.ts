import { cached } from '@/domain/collections';
import { shownFieldsOf } from '@/domain/frameworks/chosen';
import type { Records } from '@/domain/records/Records';
import { titleOf } from '@/domain/records/titles';
import { type Kind, type RecordOf, valueAt } from '@/domain/records/types';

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

/** One pattern for each word, forgiving case and umlauts. Matching in place needs no index to build or keep. */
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

const namesOfType = (kind: Kind, records: Records, ...types: string[]) =>
  shownFieldsOf(kind, records)
    .filter((field) => types.includes(field.type) && !field.internal)
    .map((field) => field.name);

/** Keeps the records that hold every word, in a text of their own or in the title of what they link. */
export function search<K extends Kind>(
  kind: K,
  candidates: readonly RecordOf<K>[],
  query: string,
  records: Records,
) {
  const texts = namesOfType(kind, records, 'line', 'text');
  const links = namesOfType(kind, records, 'link');

  return searchPatterns(query).reduce((remaining, pattern) => {
    const holdsWord = (text: string) => text !== '' && pattern.test(text);
    const titleMatches = new Map<string, boolean>();
    const matchesTitle = (id: string) => {
      const linked = records.find(id);
      return linked !== undefined && pattern.test(titleOf(linked.kind, linked.record, records));
    };
    const leadsToMatch = (id: unknown) => typeof id === 'string' && cached(titleMatches, id, matchesTitle);
    return remaining.filter(
      (record) =>
        texts.some((name) => holdsWord(valueAt(record, name) as string)) ||
        links.some((name) => leadsToMatch(valueAt(record, name))),
    );
  }, candidates);
}

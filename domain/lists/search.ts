import { derived } from '@/domain/collections';
import { shownFieldsOf } from '@/domain/frameworks/chosen';
import { kinds } from '@/domain/records/descriptions';
import { type LinkField, mayLeadTo } from '@/domain/records/links';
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

/** Of the records that a link may lead to, the ids of those whose title matches. */
function matchingTargets(link: LinkField, pattern: RegExp, records: Records): Set<unknown> {
  const ids = new Set<unknown>();
  for (const kind of kinds.filter((each) => mayLeadTo(link, each)))
    for (const target of records.all(kind))
      if (pattern.test(titleOf(kind, target, records))) ids.add(target.id);
  return ids;
}

/** What the last word found in a list. With one more letter, only that needs to be read again. */
const lastFinds = derived(
  (_records: Records) => new WeakMap<object, { source: string; found: readonly RecordOf[] }>(),
);

/** Keeps the records that hold every word, in a text of their own or in the title of what they link. */
export function search<K extends Kind>(
  kind: K,
  candidates: readonly RecordOf<K>[],
  query: string,
  records: Records,
) {
  const fields = shownFieldsOf(kind, records).filter(({ internal }) => !internal);
  const texts = fields.filter(({ type }) => type === 'line' || type === 'text').map(({ name }) => name);
  const links = fields.filter((field): field is LinkField => field.type === 'link');

  return searchPatterns(query).reduce((remaining, pattern) => {
    const last = lastFinds(records).get(remaining);
    const possible = (
      last && pattern.source.startsWith(last.source) ? last.found : remaining
    ) as typeof remaining;
    if (pattern.source === last?.source) return possible;

    const holdsWord = (text: string) => text !== '' && pattern.test(text);
    const leads = links
      .map((link) => ({ name: link.name, ids: matchingTargets(link, pattern, records) }))
      .filter(({ ids }) => ids.size > 0);
    const found = possible.filter(
      (record) =>
        texts.some((name) => holdsWord(valueAt(record, name) as string)) ||
        leads.some(({ name, ids }) => ids.has(valueAt(record, name))),
    );
    lastFinds(records).set(remaining, { source: pattern.source, found });
    return found;
  }, candidates);
}

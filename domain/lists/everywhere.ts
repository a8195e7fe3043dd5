import { groupBy, pickAt } from '@/domain/collections';
import type { Records } from '@/domain/records/Records';
import { refOf, titleOf } from '@/domain/records/titles';
import { type Entry, entryOf, type Kind, type RecordOf } from '@/domain/records/types';
import type { Steps } from '@/domain/steps';

import { searchTexts } from './search';
import { textIndex } from './textIndex';
import { holdsAll, searchPatterns } from './words';

const titles = textIndex(titleOf);
const refs = textIndex((_kind, record) => refOf(record));

/** Reads what a search may need, so that the first one finds it ready. */
export function* readAhead(kinds: readonly Kind[], records: Records): Steps<void> {
  for (const index of [titles, refs, searchTexts])
    for (const kind of kinds) yield* index.readAhead(kind, records);
}

/** "r12", "R-012" and "12" all find R-012, and "5.1" finds A.5.1 but not A.5.10. */
function numberPattern(query: string): RegExp | undefined {
  const [, letters, digits] = /^([a-z]{0,8})[\s.-]?(\d[\d.]{0,20})$/i.exec(query.trim()) ?? [];
  if (!digits) return undefined;
  const number = digits.replace(/^0+(?=\d)/, '').replaceAll('.', '\\.');
  return new RegExp(`^${letters || '[a-z]*'}[ .-]?0*${number}$`, 'i');
}

const ranks = ['whole', 'start', 'within'] as const;

/** Groups the things whose title holds the words by how well it matches. */
function ranked<Item>(items: readonly Item[], titleFor: (item: Item) => string, words: readonly RegExp[]) {
  const start = new RegExp(words.map((word) => word.source).join('\\s+'), 'iy');
  const groups = groupBy(items, (item) => {
    const title = titleFor(item);
    start.lastIndex = 0;
    if (!start.test(title)) return 'within';
    return start.lastIndex === title.length ? 'whole' : 'start';
  });
  return (rank: (typeof ranks)[number]) => groups.get(rank) ?? [];
}

/** Those whose label holds every word, the best match first. */
export function findByLabel<Item extends { label: string }>(query: string, items: readonly Item[]): Item[] {
  const words = searchPatterns(query);
  const found = items.filter(({ label }) => holdsAll(words, label));
  return ranks.flatMap(ranked(found, ({ label }) => label, words));
}

/** Positions by number, by title, and then by any text. What is not asked for is not searched. */
function* bestFirst(query: string, kinds: readonly Kind[], records: Records): Generator<[Kind, number[]]> {
  const [number, words] = [numberPattern(query), searchPatterns(query)];
  if (number) for (const kind of kinds) yield [kind, refs.holding([number], kind, records)];
  const byTitle = kinds.map((kind) => {
    const texts = titles.textsOf(kind, records);
    return { kind, having: ranked(titles.holding(words, kind, records), (at) => texts[at] ?? '', words) };
  });
  for (const rank of ranks) for (const { kind, having } of byTitle) yield [kind, having(rank)];
  for (const kind of kinds) yield [kind, searchTexts.holding(words, kind, records)];
}

/** The best matches among records of the given kinds. */
export function findEverywhere(query: string, kinds: readonly Kind[], records: Records, limit = 50): Entry[] {
  if (query.trim() === '') return [];
  const found = new Map<RecordOf, Entry>();
  for (const [kind, positions] of bestFirst(query, kinds, records)) {
    for (const record of pickAt(records.all(kind), positions.slice(0, limit)))
      found.set(record, entryOf(kind, record));
    if (found.size >= limit) break;
  }
  return [...found.values()].slice(0, limit);
}

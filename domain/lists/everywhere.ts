import { cached, groupBy } from '@/domain/collections';
import type { Records } from '@/domain/records/Records';
import { perRecordOfAnyKind } from '@/domain/records/remembered';
import { refOf, titleOf } from '@/domain/records/titles';
import { type Entry, entryOf, type Kind, type RecordOf } from '@/domain/records/types';
import type { Steps } from '@/domain/steps';

import { holdsAll, readTextsAhead, searchPatterns, searchTest } from './search';

const titlesOf = perRecordOfAnyKind(titleOf);

/** Reads what a search may need, so that the first one finds it ready. */
export function* readAhead(kinds: readonly Kind[], records: Records): Steps<void> {
  for (const kind of kinds) yield* titlesOf.inSteps(kind, records);
  yield* readTextsAhead(kinds, records);
}

/** "r12", "R-012" and "12" all find R-012, and "5.1" finds A.5.1 but not A.5.10. */
function numberPattern(query: string): RegExp | undefined {
  const [, letters, digits] = /^([a-z]{0,8})[\s.-]?(\d[\d.]{0,20})$/i.exec(query.trim()) ?? [];
  if (!digits) return undefined;
  const number = digits.replace(/^0+(?=\d)/, '').replaceAll('.', '\\.');
  return new RegExp(`^${letters || '[a-z]*'}[\\s.-]?0*${number}$`, 'i');
}

const ranks = ['number', 'wholeTitle', 'titleStart', 'title'] as const;

type Rank = (typeof ranks)[number];

function rankingFor(query: string) {
  const words = searchPatterns(query);
  const number = numberPattern(query);
  const start = new RegExp(`^${words.map((word) => word.source).join('\\s+')}`, 'i');

  return (title = '', record?: RecordOf): Rank | undefined => {
    if (record && number?.test(refOf(record))) return 'number';
    if (!holdsAll(words, title)) return undefined;
    const begins = start.exec(title)?.[0];
    if (!begins) return 'title';
    return begins === title ? 'wholeTitle' : 'titleStart';
  };
}

/** Those whose label holds every word, the best match first. */
export function findByLabel<Item extends { label: string }>(query: string, items: readonly Item[]): Item[] {
  const rankOf = rankingFor(query);
  const found = groupBy(items, ({ label }) => rankOf(label));
  return ranks.flatMap((rank) => found.get(rank) ?? []);
}

/** The best matches among records of the given kinds: by number and title, and then by any of their texts. */
export function findEverywhere(query: string, kinds: readonly Kind[], records: Records, limit = 50): Entry[] {
  if (query.trim() === '') return [];
  const rankOf = rankingFor(query);
  const ranked = new Map<Rank, Entry[]>();
  for (const kind of kinds) {
    const titles = titlesOf(kind, records);
    records.all(kind).forEach((record, at) => {
      const rank = rankOf(titles[at], record);
      const peers = rank && cached(ranked, rank, () => []);
      if (peers && peers.length < limit) peers.push(entryOf(kind, record));
    });
  }
  const found = ranks.flatMap((rank) => ranked.get(rank) ?? []).slice(0, limit);

  const byTitle = new Set<RecordOf>(found.map(({ record }) => record));
  for (const kind of kinds) {
    if (found.length === limit) break;
    const holdsWords = searchTest(kind, query, records);
    records.all(kind).forEach((record, at) => {
      if (found.length < limit && holdsWords(at) && !byTitle.has(record)) found.push(entryOf(kind, record));
    });
  }
  return found;
}

import { addToGroup, cached, derived, groupBy } from '@/domain/collections';
import { fieldsOf } from '@/domain/records/descriptions';
import type { Records } from '@/domain/records/Records';
import { refOf, titleOf } from '@/domain/records/titles';
import { type Entry, entryOf, type Kind, type RecordOf, valueAt } from '@/domain/records/types';
import { inSteps, type Steps } from '@/domain/steps';

import { searchPatterns } from './search';

const titlesByKind = derived((_records: Records) => new Map<Kind, string[]>());
const textsByList = new WeakMap<readonly RecordOf[], string[]>();

/** The titles and texts of a kind's records, by position. Each is read when it is first asked for, and then kept. */
function cardsOf(kind: Kind, records: Records) {
  const all = records.all(kind);
  const fields = fieldsOf(kind).filter(
    ({ type, internal }) => (type === 'line' || type === 'text') && !internal,
  );
  // A title may come from linked records, and so change while this kind does not.
  const titles = cached(titlesByKind(records), kind, () => new Array<string>(all.length));
  const texts = cached(textsByList, all, () => new Array<string>(all.length));
  return {
    all,
    title: (record: RecordOf, at: number) => (titles[at] ??= titleOf(kind, record, records)),
    /** Every text in one, which is several times quicker to search than the fields. */
    text: (record: RecordOf, at: number) =>
      (texts[at] ??= fields.map(({ name }) => valueAt(record, name)).join('\n')),
  };
}

/** Reads what a search may need, so that the first one finds it ready. */
export function* readAhead(kinds: readonly Kind[], records: Records): Steps<void> {
  const cards = kinds.map((kind) => cardsOf(kind, records));
  for (const { all, title } of cards) yield* inSteps(all, [0, 0.5], title);
  for (const { all, text } of cards) yield* inSteps(all, [0.5, 1], text);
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

  return (title: string, record?: RecordOf): Rank | undefined => {
    if (record && number?.test(refOf(record))) return 'number';
    if (!words.every((word) => word.test(title))) return undefined;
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
  const cards = kinds.map((kind) => ({ kind, ...cardsOf(kind, records) }));
  const rankOf = rankingFor(query);
  const ranked = new Map<Rank, Entry[]>();
  for (const { kind, all, title } of cards) {
    all.forEach((record, at) => {
      const rank = rankOf(title(record, at), record);
      if (rank) addToGroup(ranked, rank, entryOf(kind, record));
    });
  }
  const found = ranks.flatMap((rank) => ranked.get(rank)?.slice(0, limit) ?? []).slice(0, limit);

  const words = searchPatterns(query);
  const byTitle = new Set<RecordOf>(found.map(({ record }) => record));
  for (const { kind, all, title, text } of cards) {
    all.forEach((record, at) => {
      if (found.length >= limit) return;
      const holdsWords = words.every((word) => word.test(text(record, at)) || word.test(title(record, at)));
      if (holdsWords && !byTitle.has(record)) found.push(entryOf(kind, record));
    });
  }
  return found;
}

import { addToGroup, cached, derived, groupBy } from '@/domain/collections';
import { fieldsOf } from '@/domain/records/descriptions';
import type { Records } from '@/domain/records/Records';
import { refOf, titleOf } from '@/domain/records/titles';
import { type Entry, entryOf, type Kind, type RecordOf, valueAt } from '@/domain/records/types';

import { searchPatterns } from './search';

interface Card {
  record: RecordOf;
  ref: string;
  title: string;
  /** Every text in one, which is several times quicker to search than the fields. */
  text: string;
}

const cardByRecord = new WeakMap<RecordOf, Card>();
const cardsByKind = derived((_records: Records) => new Map<Kind, Card[]>());

/** What is searched of a kind. After a write, only the records that changed are read again. */
export function cardsOf(kind: Kind, records: Records): Card[] {
  const fields = fieldsOf(kind).filter(
    ({ type, internal }) => (type === 'line' || type === 'text') && !internal,
  );
  const cardFor = (record: RecordOf) => {
    // A title may come from linked records, and so change while this one does not.
    const title = titleOf(kind, record, records);
    const known = cardByRecord.get(record);
    if (known?.title === title) return known;
    const text = [title, ...fields.map(({ name }) => valueAt(record, name))].join('\n');
    const card = { record, ref: refOf(record), title, text };
    cardByRecord.set(record, card);
    return card;
  };
  return cached(cardsByKind(records), kind, () => records.all(kind).map(cardFor));
}

/** "r12", "R-012" and "12" all find R-012, and "5.1" finds A.5.1 but not A.5.10. */
function numberPattern(query: string): RegExp | undefined {
  const [, letters, digits] = /^([a-z]{0,8})[\s.-]?(\d[\d.]{0,20})$/i.exec(query.trim()) ?? [];
  if (!digits) return undefined;
  const number = digits.replace(/^0+(?=\d)/, '').replaceAll('.', '\\.');
  return new RegExp(`^${letters || '[a-z]*'}[\\s.-]?0*${number}$`, 'i');
}

const ranks = ['number', 'wholeTitle', 'titleStart', 'title', 'elsewhere'] as const;

type Rank = (typeof ranks)[number];

function rankingFor(query: string) {
  const words = searchPatterns(query);
  const number = numberPattern(query);
  const start = new RegExp(`^${words.map((word) => word.source).join('\\s+')}`, 'i');
  const holdsWords = (text: string) => words.every((word) => word.test(text));

  return ({ ref, title, text }: Omit<Card, 'record'>): Rank | undefined => {
    if (number?.test(ref)) return 'number';
    if (!holdsWords(text)) return undefined;
    if (!holdsWords(title)) return 'elsewhere';
    const begins = start.exec(title)?.[0];
    if (!begins) return 'title';
    return begins === title ? 'wholeTitle' : 'titleStart';
  };
}

/** Those whose label holds every word, the best match first. */
export function findByLabel<Item extends { label: string }>(query: string, items: readonly Item[]): Item[] {
  const rankOf = rankingFor(query);
  const found = groupBy(items, ({ label }) => rankOf({ ref: '', title: label, text: label }));
  return ranks.flatMap((rank) => found.get(rank) ?? []);
}

/** The best matches among records of the given kinds. */
export function findEverywhere(query: string, kinds: readonly Kind[], records: Records, limit = 50): Entry[] {
  if (query.trim() === '') return [];
  const rankOf = rankingFor(query);
  const found = new Map<Rank, Entry[]>();
  for (const kind of kinds) {
    for (const card of cardsOf(kind, records)) {
      const rank = rankOf(card);
      if (rank) addToGroup(found, rank, entryOf(kind, card.record));
    }
  }
  return ranks.flatMap((rank) => found.get(rank)?.slice(0, limit) ?? []).slice(0, limit);
}

import { addToGroup } from '@/domain/collections';
import type { Records } from '@/domain/records/Records';
import { refOf, titleOf } from '@/domain/records/titles';
import { type Entry, entryOf, type Kind } from '@/domain/records/types';

import { search, searchPatterns } from './search';

/** "r12", "R-012" and "12" all find R-012, and "5.1" finds A.5.1 but not A.5.10. */
function numberPattern(query: string): RegExp | undefined {
  const [, letters, digits] = /^([a-z]{0,8})[\s.-]?(\d[\d.]{0,20})$/i.exec(query.trim()) ?? [];
  if (!digits) return undefined;
  const number = digits.replace(/^0+(?=\d)/, '').replaceAll('.', '\\.');
  return new RegExp(`^${letters || '[a-z]*'}[\\s.-]?0*${number}$`, 'i');
}

const ranks = ['number', 'wholeTitle', 'titleStart', 'title', 'elsewhere'] as const;

/** The best matches among records of the given kinds. */
export function findEverywhere(query: string, kinds: readonly Kind[], records: Records, limit = 50): Entry[] {
  const words = searchPatterns(query);
  if (words.length === 0) return [];
  const number = numberPattern(query);
  const start = new RegExp(`^${words.map((word) => word.source).join('\\s+')}`, 'i');

  function rankOf(title: string) {
    if (!words.every((word) => word.test(title))) return 'elsewhere';
    const begins = start.exec(title)?.[0];
    if (!begins) return 'title';
    return begins === title ? 'wholeTitle' : 'titleStart';
  }

  const found = new Map<(typeof ranks)[number], Entry[]>();
  for (const kind of kinds) {
    const all = records.all(kind);
    const numbered = new Set(number && all.filter((record) => number.test(refOf(record))));
    for (const record of numbered) addToGroup(found, 'number', entryOf(kind, record));
    for (const record of search(kind, all, query, records)) {
      if (!numbered.has(record))
        addToGroup(found, rankOf(titleOf(kind, record, records)), entryOf(kind, record));
    }
  }
  return ranks.flatMap((rank) => found.get(rank)?.slice(0, limit) ?? []).slice(0, limit);
}

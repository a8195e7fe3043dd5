import { describe, kinds } from '@/domain/records/descriptions';
import type { LinkField } from '@/domain/records/links';
import type { Records } from '@/domain/records/Records';
import { type Entry, entryOf } from '@/domain/records/types';

import { findIn } from './search';

/** The kinds whose records stand on their own, rather than inside another's screen. */
export const topLevelKinds = kinds.filter(
  (kind) => !describe(kind).parentField && describe(kind).lifetime !== 'frozen',
);

const hasLeft = (entry: Entry) => entry.kind === 'users' && !entry.record.active;

/** What a link field may be set to. People who have left keep their links and get no new ones. */
export const linkCandidates = (targets: LinkField['targets'], query: string, records: Records): Entry[] =>
  (targets === 'any' ? topLevelKinds : targets)
    .flatMap((kind) => findIn(kind, query, records).map((record) => entryOf(kind, record)))
    .filter((entry) => !hasLeft(entry));

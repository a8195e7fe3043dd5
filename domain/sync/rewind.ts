import type { Row } from '@/domain/api/sync';

import { type Copy, pulled } from './copy';
import { anchorAfter, type Cursor } from './cursor';

const lastById = (rows: readonly Row[]) => new Map(rows.map((row) => [row.id, row]));

/**
 * After the server was restored from a backup, turns the versions that it lost into drafts or conflicts.
 * Up to the last rev that the device knows, `log` is the past that both share. No clock takes part.
 */
export function rewind(copies: readonly Copy[], { formerRevs = [] }: Cursor, log: readonly Row[]) {
  const known = new Set([...formerRevs, ...copies.map(({ rev }) => rev)]);
  const shared = log.slice(0, log.findLastIndex(({ rev }) => known.has(rev)) + 1);
  const sharedRevs = new Set(shared.map(({ rev }) => rev));
  const [ancestors, current] = [lastById(shared), lastById(log)];
  const isLost = ({ rev }: Copy) => rev !== null && !sharedRevs.has(rev);

  function rewound(copy: Copy): Copy {
    const [ancestor, row] = [ancestors.get(copy.record.id), current.get(copy.record.id)];
    const draft = isLost(copy)
      ? { ...copy, rev: ancestor?.rev ?? null, queued: { base: ancestor?.data } }
      : { ...copy, queued: { base: copy.queued?.base } };
    return row ? pulled(draft, row) : draft;
  }

  // Lost revs are forgotten, since a later restore could bring them back as a past that is no longer this one.
  const cursor: Cursor = {
    since: undefined,
    anchor: anchorAfter(undefined, log.slice(-1)),
    formerRevs: formerRevs.filter((rev) => sharedRevs.has(rev)),
  };
  return {
    cursor,
    copies: copies
      .filter((copy) => isLost(copy) || copy.queued?.theirs)
      .sort((one, other) => Date.parse(one.record.updatedAt) - Date.parse(other.record.updatedAt))
      .map(rewound),
  };
}

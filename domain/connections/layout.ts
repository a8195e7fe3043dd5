import { linkFieldsOf } from '@/domain/records/links';
import { type Entry, valueAt } from '@/domain/records/types';
import { idsIn } from '@/domain/records/values';

/** One box of the drawn chain: a record, all those that found no room, or none where the chain has a gap. */
export type Box = readonly Entry[];

export interface Edge {
  from: number;
  to: number;
  isDirect: boolean;
}

export function boxesOf(entries: readonly Entry[], most: number): Box[] {
  const alone = Math.max(0, Math.min(entries.length, most) - 1);
  return [...entries.slice(0, alone).map((entry) => [entry]), entries.slice(alone)];
}

const endsOf = (box: Box) => ({
  ids: box.map(({ record }) => record.id),
  targets: new Set(
    box.flatMap(({ kind, record }) => linkFieldsOf(kind).flatMap(({ name }) => idsIn(valueAt(record, name)))),
  ),
});

/** Joins the boxes of two rows that hold linked records. A box that no link reaches gets an indirect edge. */
export function edgesBetween(upper: readonly Box[], lower: readonly Box[]): Edge[] {
  const above = upper.map(endsOf);
  return lower.map(endsOf).flatMap((below, to) => {
    const edges = above.map(({ ids, targets }, from) => ({
      from,
      to,
      isDirect: ids.some((id) => below.targets.has(id)) || below.ids.some((id) => targets.has(id)),
    }));
    return edges.some(({ isDirect }) => isDirect) ? edges.filter(({ isDirect }) => isDirect) : edges;
  });
}

import { linkFieldsOf } from '@/domain/records/links';
import { type Entry, valueAt } from '@/domain/records/types';
import { idsIn } from '@/domain/records/values';

import type { Stage } from './chain';

/** One box of the drawn chain: a record, all those that found no room, or none where the chain has a gap. */
export type Box = readonly Entry[];

/** From a box of the row above to one of this row. */
interface Edge {
  from: number;
  to: number;
  isDirect: boolean;
}

function boxesOf(entries: readonly Entry[], most: number): Box[] {
  const alone = Math.max(0, Math.min(entries.length, most) - 1);
  return [...entries.slice(0, alone).map((entry) => [entry]), entries.slice(alone)];
}

const targetsOf = ({ kind, record }: Entry) =>
  linkFieldsOf(kind).flatMap(({ name }) => idsIn(valueAt(record, name)));

/** Tests a record for a link with any in the box, whichever side stores it. */
function linkedWith(box: Box) {
  const [ids, targets] = [new Set(box.map(({ record }) => record.id)), new Set(box.flatMap(targetsOf))];
  return (entry: Entry) => targets.has(entry.record.id) || targetsOf(entry).some((id) => ids.has(id));
}

/** An indirect edge bridges a gap, or leads from a control to the evidence on one of its measures. */
export function layOutChain(stages: readonly Stage[], mostBoxes: number) {
  const rows = stages.map((stage) => ({ stage, boxes: boxesOf(stage.entries, mostBoxes) }));
  const measures = stages.find(({ name }) => name === 'measures')?.entries ?? [];

  return rows.map(({ stage, boxes }, index) => {
    const above = rows[index - 1]?.boxes ?? [];
    const edges = boxes.flatMap((box, to) => {
      const isLinked = linkedWith(box);
      const sharesMeasure = linkedWith(stage.name === 'evidence' ? measures.filter(isLinked) : []);
      return above.flatMap((upper, from): Edge[] => {
        const isDirect = upper.some(isLinked);
        const isGap = upper.length === 0 || box.length === 0;
        return isDirect || isGap || upper.some(sharesMeasure) ? [{ from, to, isDirect }] : [];
      });
    });
    return { stage, boxes, above, edges };
  });
}

import type { Comparison } from '@/domain/history/differences';
import type { Records } from '@/domain/records/Records';
import { sameAt } from '@/domain/records/values';

import type { Subject } from './approval';
import { approvedParts, type Part } from './parts';

export type ChangedPart = Pick<Part, 'kind' | 'id'> &
  ({ event: 'added' | 'removed' } | { event: 'changed'; comparison: Comparison });

/** How the subject differs from its snapshot. */
export function changesSince(subject: Subject, frozen: Records, records: Records): ChangedPart[] {
  const byId = (source: Records) => new Map(approvedParts(subject, source).map((part) => [part.id, part]));
  const [approved, current] = [byId(frozen), byId(records)];

  return [...new Map([...approved, ...current]).values()].flatMap(({ kind, id, fields }): ChangedPart[] => {
    const [before, after] = [approved.get(id)?.values, current.get(id)?.values];
    if (!before || !after) return [{ kind, id, event: after ? 'added' : 'removed' }];
    return fields.every(({ name }) => sameAt(before, after, name))
      ? []
      : [{ kind, id, event: 'changed', comparison: { kind, fields, before, after } }];
  });
}

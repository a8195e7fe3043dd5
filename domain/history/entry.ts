import type { Instant } from '@/domain/calendar';
import type { Role } from '@/domain/permissions/actor';
import { type Kind, valueAt } from '@/domain/records/types';
import { changedFields } from '@/domain/writing/changedFields';
import type { Change } from '@/domain/writing/edit';

export type HistoryEvent = 'created' | 'changed' | 'deleted' | 'restored';

export interface HistoryEntry {
  kind: Kind;
  id: string;
  at: Instant;
  by: string;
  role: Role;
  event: HistoryEvent;
  /** Empty on creation: the first values follow from unwinding the later entries. */
  fields: Record<string, [before: unknown, after: unknown]>;
}

function eventOf({ before, after }: Change): HistoryEvent {
  if (!before) return 'created';
  if (before.deleted === after.deleted) return 'changed';
  return after.deleted ? 'deleted' : 'restored';
}

export function historyEntry(change: Change, role: Role): HistoryEntry {
  const { kind, before, after } = change;
  const fields: HistoryEntry['fields'] = {};
  if (before) {
    for (const { name, internal } of changedFields(change)) {
      if (!internal) fields[name] = [valueAt(before, name), valueAt(after, name)];
    }
  }
  return {
    kind,
    id: after.id,
    at: after.updatedAt,
    by: after.updatedBy,
    role,
    event: eventOf(change),
    fields,
  };
}

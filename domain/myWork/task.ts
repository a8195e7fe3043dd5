import type { Subject } from '@/domain/approvals/approval';
import type { Day } from '@/domain/calendar';
import type { Deadline } from '@/domain/incidents/deadlines';
import type { Actor, Role } from '@/domain/permissions/actor';
import type { Entry } from '@/domain/records/types';

/** Something that waits for a person. Tasks follow from the records and are never stored. */
export type Task = {
  /** The same for as long as the task exists, so that a calendar recognises it. */
  key: string;
  due: Day | null;
  personId: string | null;
  /** It also waits for everyone in these roles. */
  roles?: readonly Role[];
} & (
  | { type: 'accept' | 'renew' | 'treat'; entry: Entry<'risks'> }
  | { type: 'measure'; entry: Entry<'measures'> }
  | { type: 'action' | 'verify' | 'followUp'; entry: Entry<'actions'> }
  | { type: 'document'; entry: Entry<'documents'> }
  | { type: 'audit'; entry: Entry<'audits'> }
  | { type: 'review'; entry: Entry<'reviews'> }
  | { type: 'report'; entry: Entry<'incidents'>; deadline: Deadline }
  // The SoA and the built-in criteria have no record of their own.
  | { type: 'approve'; entry: Entry | undefined; subject: Subject }
);

export const waitsFor = (task: Task, { id, role }: Pick<Actor, 'id' | 'role'>): boolean =>
  task.personId === id || (task.roles?.includes(role) ?? false);

/** Others see only what waits for themselves. */
export const overseesAll = ({ mode, role }: Actor): boolean => mode === 'standalone' || role === 'officer';

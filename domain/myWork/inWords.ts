import { present } from '@/domain/collections';
import type { Records } from '@/domain/records/Records';
import { refOf } from '@/domain/records/titles';
import type { Wording } from '@/domain/wording/wording';

import type { Task } from './task';

export function taskTitle(task: Task, records: Records, { t, title }: Wording): string {
  if (task.type !== 'approve') return title(task.entry.kind, task.entry.record, records);
  const { entry, subject } = task;
  return entry ? title(entry.kind, entry.record, records) : t(`approvals.subjects.${subject.kind}`);
}

/** The record's number, and what is to be done with it. */
export const taskCaption = (task: Task, { t }: Wording): string =>
  present([
    task.entry && refOf(task.entry.record),
    ...(task.type === 'report'
      ? [t(`incidents.stages.${task.deadline.stage}`), t(`incidents.regimes.${task.deadline.regime}`)]
      : [t(`myWork.types.${task.type}`)]),
  ]).join(' · ');

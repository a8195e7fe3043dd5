import type { Day } from '@/domain/calendar';

export const isPastDue = (due: Day | null, today: Day): boolean => due !== null && due < today;

/** Finishing dates a task today. One that arrives finished, as from an import, gets no invented date. */
export function completionDay<Task extends { completedOn: Day | null }>(
  { before, after }: { before: Task | undefined; after: Task },
  isDone: (task: Task) => boolean,
  today: Day,
): Day | null {
  if (!isDone(after)) return null;
  return after.completedOn ?? (before && !isDone(before) ? today : null);
}

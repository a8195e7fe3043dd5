import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';

import { dateOf, type Day, dayOf, type Instant } from '@/domain/calendar';
import { groupBy } from '@/domain/collections';
import { deadlineState } from '@/domain/incidents/deadlines';

import type { Task } from './task';

const periods = ['overdue', 'today', 'thisWeek', 'later', 'undated'] as const;

export type Period = (typeof periods)[number];

export type AgendaLine = Task | { type: 'heading'; key: Period; count: number };

/** The tasks under the headings of their periods, as one flat list. A week ends on Sunday. */
export function agendaOf(tasks: readonly Task[], now: Instant): AgendaLine[] {
  const [today, sunday] = [dayOf(now), dayOf(endOfISOWeek(now))];
  const byPeriod = groupBy(tasks, (task): Period => {
    if (task.due === null) return 'undated';
    if (task.due < today || (task.type === 'report' && deadlineState(task.deadline, now) === 'overdue'))
      return 'overdue';
    if (task.due === today) return 'today';
    return task.due <= sunday ? 'thisWeek' : 'later';
  });
  return periods.flatMap((key) => {
    const group = byPeriod.get(key);
    return group ? [{ type: 'heading' as const, key, count: group.length }, ...group] : [];
  });
}

/** The weeks of the day's month, from Monday to Sunday, with gaps for the days of other months. */
export function weeksAround(day: Day): (Day | null)[][] {
  const month = { start: startOfMonth(dateOf(day)), end: endOfMonth(dateOf(day)) };
  return eachWeekOfInterval(month, { weekStartsOn: 1 }).map((start) =>
    eachDayOfInterval({ start, end: endOfISOWeek(start) }).map((date) =>
      date >= month.start && date <= month.end ? dayOf(date) : null,
    ),
  );
}

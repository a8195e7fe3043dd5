import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';

import { dateOf, type Day, monthsLater } from '@/domain/calendar';
import { keysOf, pick } from '@/domain/collections';
import type { Records } from '@/domain/records/Records';
import { type Change, type Edit, edit, type WriteContext } from '@/domain/writing/edit';

import type { Measure } from './measure';

const monthsApart = { monthly: 1, quarterly: 3, halfYearly: 6, yearly: 12 };

export const recurrences = keysOf(monthsApart);

const monthsBetween = (from: Day, to: Day) => differenceInCalendarMonths(dateOf(to), dateOf(from));

/** The earliest round whose rhythm leads to `due`. It tells a 28 February that stands for the 31st from a real one. */
function startOfRhythm(measure: Measure, due: Day, records: Records): Day {
  let start = due;
  let round = records.get('measures', measure.previousRoundId);
  while (round?.due && round.due < start && monthsLater(round.due, monthsBetween(round.due, due)) === due) {
    start = round.due;
    round = records.get('measures', round.previousRoundId);
  }
  return start;
}

/** Keeps the rhythm of the due date, and passes over rounds that are already in the past. */
function nextDue(measure: Measure, months: number, records: Records, today: Day): Day {
  const due = measure.due ?? today;
  const start = startOfRhythm(measure, due, records);
  let passed = monthsBetween(start, due) + months;
  while (monthsLater(start, passed) <= today) passed += months;
  return monthsLater(start, passed);
}

/** Finishing a recurring measure plans its next round, once, for the same risks and controls. */
export function nextRound(
  { before, after }: Change<'measures'>,
  { records, today, newId }: WriteContext,
): Edit[] {
  const finished = before !== undefined && before.status !== 'done' && after.status === 'done';
  if (!finished || !after.recurrence || records.where('measures', 'previousRoundId', after.id).length > 0)
    return [];
  const id = newId();
  return [
    edit('measures', id, {
      ...pick(after, ['title', 'description', 'responsibleId', 'controlIds', 'recurrence']),
      due: nextDue(after, monthsApart[after.recurrence], records, today),
      previousRoundId: after.id,
    }),
    ...records.where('risks', 'measureIds', after.id).map((risk) => ({
      ...edit('risks', risk.id, { measureIds: [...risk.measureIds, id] }),
      isUpkeep: true,
    })),
  ];
}

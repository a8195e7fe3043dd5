import { type Day, monthsLater } from '@/domain/calendar';
import { keysOf, pick } from '@/domain/collections';
import { type Change, type Edit, edit, type WriteContext } from '@/domain/writing/edit';

const monthsApart = { monthly: 1, quarterly: 3, halfYearly: 6, yearly: 12 };

export const recurrences = keysOf(monthsApart);

/** Keeps the rhythm of the due date, and passes over rounds that are already in the past. */
function nextDue(due: Day, months: number, today: Day): Day {
  let rounds = 1;
  while (monthsLater(due, months * rounds) <= today) rounds += 1;
  return monthsLater(due, months * rounds);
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
      due: nextDue(after.due ?? today, monthsApart[after.recurrence], today),
      previousRoundId: after.id,
    }),
    ...records
      .where('risks', 'measureIds', after.id)
      .map((risk) => ({
        ...edit('risks', risk.id, { measureIds: [...risk.measureIds, id] }),
        isUpkeep: true,
      })),
  ];
}

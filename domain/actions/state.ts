import type { Day } from '@/domain/calendar';
import { isPastDue } from '@/domain/measures/due';
import type { Records } from '@/domain/records/Records';

import { type Action, isActionOverdue } from './action';

export const isEffective = (action: Action): boolean =>
  action.status === 'verified' && action.effective === true;

export const isIneffective = (action: Action): boolean => action.effective === false;

export const followUpsOf = (action: Pick<Action, 'id'>, records: Records): readonly Action[] =>
  records.where('actions', 'followsActionId', action.id);

export const lacksFollowUp = (action: Action, records: Records): boolean =>
  isIneffective(action) && followUpsOf(action, records).length === 0;

/** Not verified yet, or ineffective with nothing to take it up. */
export const isActionOpen = (action: Action, records: Records): boolean =>
  action.status !== 'verified' || lacksFollowUp(action, records);

export const isCheckLate = (action: Action, today: Day): boolean =>
  action.status === 'done' && isPastDue(action.verifyOn, today);

/** Overdue is shown and never stored, so the clock writes no record. */
export const actionStatus = (action: Action, today: Day) =>
  isActionOverdue(action, today) ? 'overdue' : action.status;

/** When the next step is due: first the work, then its check. */
export const nextDateOf = ({ status, due, verifyOn }: Action): Day | null =>
  ({ open: due, done: verifyOn, verified: null })[status];

/** The actions raised from a finding, review or incident, with all that follow them up. */
export function actionsFrom(sourceId: string, records: Records): Action[] {
  const found = new Set(records.where('actions', 'sourceId', sourceId));
  for (const action of found) for (const followUp of followUpsOf(action, records)) found.add(followUp);
  return [...found];
}

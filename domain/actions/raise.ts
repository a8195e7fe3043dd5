import type { Finding } from '@/domain/audits/finding';
import { pick } from '@/domain/collections';
import type { Incident } from '@/domain/incidents/incident';
import { grantOf } from '@/domain/permissions/grants';
import { blankValues } from '@/domain/records/descriptions';
import type { Values } from '@/domain/records/types';
import { sameAt } from '@/domain/records/values';
import type { Review } from '@/domain/reviews/review';
import { type Edit, edit, type WriteContext } from '@/domain/writing/edit';

import type { Action } from './action';

/** The action's own edit comes first. */
export type Raising = readonly [action: Edit, ...others: Edit[]];

const workedOn = ['sourceId', 'followsActionId', 'responsibleId', 'due', 'rootCause', 'correction', 'status'];

/** Raising again leads to the same action until someone has worked on it, so a double tap raises one. */
function raise(given: Partial<Values<'actions'>>, { records, actor, newId }: WriteContext): Edit {
  // Whoever may edit only their own actions could not go on with one that is nobody's.
  const responsibleId = grantOf(actor, 'actions') === 'all' ? null : actor.id;
  const values = { ...blankValues('actions'), responsibleId, ...given };
  const untouched = records
    .where('actions', 'text', values.text)
    .find((action) => workedOn.every((name) => sameAt(action, values, name)));
  return untouched ? edit('actions', untouched.id, {}) : edit('actions', newId(), values);
}

export function raiseFromFinding({ id, type, text }: Finding, context: WriteContext): Raising {
  const kind = type === 'nonconformity' ? 'corrective' : 'improvement';
  return [raise({ source: 'audit', sourceId: id, kind, text }, context)];
}

export const raiseFromIncident = ({ id, title }: Incident, context: WriteContext): Raising => [
  raise({ source: 'incident', sourceId: id, kind: 'corrective', text: title }, context),
];

export function raiseFromDecision({ id, decisions }: Review, index: number, context: WriteContext): Raising {
  const text = decisions[index]?.text.trim() ?? '';
  const action = raise({ source: 'review', sourceId: id, kind: 'improvement', text }, context);
  const linked = decisions.map((each, at) => (at === index ? { ...each, actionId: action.id } : each));
  return [action, edit('reviews', id, { decisions: linked })];
}

export const raiseFollowUp = (action: Action, context: WriteContext): Raising => [
  raise({ ...pick(action, ['source', 'sourceId', 'kind', 'text']), followsActionId: action.id }, context),
];

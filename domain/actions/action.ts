import type { Day } from '@/domain/calendar';
import { completionDay, isPastDue } from '@/domain/measures/due';
import type { Description } from '@/domain/records/description';
import { answer, choice, date, line, link, preset, required, text } from '@/domain/records/fields';
import type { RecordOf } from '@/domain/records/types';
import { isEmpty } from '@/domain/records/values';

export const actionFields = {
  ref: line(),
  text: required(text()),
  kind: preset(choice('actions.kinds', ['corrective', 'improvement']), 'corrective'),
  source: preset(choice('actions.sources', ['audit', 'review', 'incident', 'other']), 'other'),
  sourceId: link('findings', 'reviews'),
  correction: text(),
  rootCause: text(),
  responsibleId: link('users'),
  due: date(),
  status: preset(choice('actions.statuses', ['open', 'done', 'verified']), 'open'),
  raisedOn: date(),
  completedOn: date(),
  verifyOn: date(),
  effective: answer(),
  verifiedBy: link('users'),
  verifiedOn: date(),
  note: text(),
  /** The ineffective action that this one takes up. */
  followsActionId: link('actions'),
};

export type Action = RecordOf<'actions'>;

export const actions: Description<'actions'> = {
  fields: actionFields,
  numbering: { field: 'ref', prefix: 'CA' },
  titleField: 'text',
  ownerField: 'responsibleId',
  settle: (change, { today }) => ({
    raisedOn: change.after.raisedOn ?? today,
    completedOn: completionDay(change, ({ status }) => status !== 'open', today),
  }),
  rules: ({ after }) => [
    after.kind === 'corrective' &&
      after.status !== 'open' &&
      isEmpty(after.rootCause) && { field: 'rootCause', code: 'needsRootCause' },
    after.status === 'verified' &&
      after.effective === null && { field: 'effective', code: 'needsEffectiveness' },
  ],
};

export const isActionOverdue = (action: Action, today: Day): boolean =>
  action.status === 'open' && isPastDue(action.due, today);

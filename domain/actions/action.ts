import type { Day } from '@/domain/calendar';
import { completionDay, isPastDue } from '@/domain/measures/due';
import type { Description } from '@/domain/records/description';
import { answer, choice, date, internal, line, link, preset, required, text } from '@/domain/records/fields';
import type { Records } from '@/domain/records/Records';
import type { Kind, RecordOf } from '@/domain/records/types';
import { isEmpty } from '@/domain/records/values';
import type { Change, WriteContext } from '@/domain/writing/edit';

export const actionStatuses = ['open', 'done', 'verified'] as const;

export const actionFields = {
  ref: line(),
  text: required(text()),
  kind: preset(choice('actions.kinds', ['corrective', 'improvement']), 'corrective'),
  source: preset(choice('actions.sources', ['audit', 'review', 'incident', 'other']), 'other'),
  sourceId: link('findings', 'reviews', 'incidents'),
  /** The source that an import named before it existed. */
  awaitedLinks: internal(text()),
  correction: text(),
  rootCause: text(),
  responsibleId: link('users'),
  due: date(),
  status: preset(choice('actions.statuses', actionStatuses), 'open'),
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

export const sourceByKind: Partial<Record<Kind, Action['source']>> = {
  findings: 'audit',
  reviews: 'review',
  incidents: 'incident',
};

/** The source that a linked finding, review or incident stands for. */
export function linkedSource(sourceId: string | null, records: Records): Action['source'] | undefined {
  const linked = records.find(sourceId);
  return linked && sourceByKind[linked.kind];
}

/** Verifying notes who and when. An action that arrives verified, as from an import, gets nothing invented. */
function verification({ before, after }: Change<'actions'>, { actor, today }: WriteContext) {
  if (after.status !== 'verified') return { verifiedBy: null, verifiedOn: null };
  if (!before || before.status === 'verified') return {};
  return { verifiedBy: after.verifiedBy ?? actor.id, verifiedOn: after.verifiedOn ?? today };
}

export const actions: Description<'actions'> = {
  fields: actionFields,
  numbering: { field: 'ref', prefix: 'CA' },
  titleField: 'text',
  ownerField: 'responsibleId',
  settle: (change, context) => ({
    source: linkedSource(change.after.sourceId, context.records) ?? change.after.source,
    raisedOn: change.after.raisedOn ?? context.today,
    completedOn: completionDay(change, ({ status }) => status !== 'open', context.today),
    ...(change.after.status === 'open' && { effective: null }),
    ...verification(change, context),
  }),
  rules: ({ after }) => [
    after.kind === 'corrective' &&
      after.status !== 'open' &&
      isEmpty(after.rootCause) && { field: 'rootCause', code: 'needsRootCause' },
    after.status === 'verified' &&
      after.effective === null && { field: 'effective', code: 'needsEffectiveness' },
    after.followsActionId === after.id && { field: 'followsActionId', code: 'invalid' },
  ],
};

export const isActionOverdue = (action: Action, today: Day): boolean =>
  action.status === 'open' && isPastDue(action.due, today);

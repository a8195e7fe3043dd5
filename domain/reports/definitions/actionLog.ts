import { type Action, actionStatuses } from '@/domain/actions/action';
import { actionFlags, actionList } from '@/domain/actions/list';
import { actionStatus, isIneffective } from '@/domain/actions/state';
import { present } from '@/domain/collections';
import { nameOf } from '@/domain/organisation/user';

import { table } from '../blocks';
import { type Count, counts, fieldsFor, listed } from '../fromRecords';
import type { ReportDefinition, ReportSource } from '../report';
import { statusTag } from '../tags';

/** Each above a line that says who does it by when. */
export const actionsInWords = (
  actions: readonly Action[],
  { isms: { records }, wording }: ReportSource,
): string =>
  actions
    .flatMap((action) =>
      present([
        wording.label('actions', action, records),
        present([nameOf(action.responsibleId, records), action.due && wording.date(action.due)]).join(' · '),
      ]),
    )
    .join('\n');

export const actionLog: ReportDefinition = {
  title: 'reports.actions.title',
  purpose: 'reports.actions.purpose',
  form: 'table',
  list: actionList,
  clauses: ['10.1', '10.2'],
  body(source) {
    const { isms, wording } = source;
    const { t } = wording;
    const { label, column } = fieldsFor('actions', source);
    const actions = listed(actionList, source);
    const flags = (action: Action) => actionFlags(action, isms).map((flag) => t(`actions.flags.${flag}`));

    return [
      counts(actions, source, [
        ['reports.total'],
        ...[...actionStatuses, 'overdue' as const].map((status): Count<Action> => [
          `actions.statuses.${status}`,
          (action) => actionStatus(action, isms.today) === status,
        ]),
        ['actions.statuses.ineffective', isIneffective],
      ]),
      table(t('actions.many'), actions, [
        column('ref', 0),
        column('kind', 'beneath'),
        column('source', 3),
        column('sourceId', 'beneath'),
        column('raisedOn', 'labelled'),
        column('rootCause', 4),
        column('correction', 'labelled'),
        column('text', 4),
        column('followsActionId', 'labelled'),
        column('completedOn', 'labelled'),
        column('responsibleId', 0),
        column('due', 0),
        [
          label('status'),
          0,
          (action) =>
            statusTag(
              'actions.statuses',
              isIneffective(action) ? 'ineffective' : actionStatus(action, isms.today),
              wording,
            ),
        ],
        column('effective', 5),
        column('verifyOn', 'labelled'),
        column('verifiedOn', 'labelled'),
        column('verifiedBy', 'labelled'),
        column('note', 'beneath'),
        [t('list.flag'), 'beneath', (action) => flags(action).join('\n')],
      ]),
    ];
  },
};

import { present } from '@/domain/collections';
import { type ListSpec, optionsOf, yesOrNo } from '@/domain/lists/list';
import { commonSorts } from '@/domain/lists/sorting';
import type { Isms } from '@/domain/records/Records';

import { type Action, actionFields, actionStatuses } from './action';
import { actionStatus, isActionOpen, isCheckLate, lacksFollowUp, nextDateOf } from './state';

export const actionFlags = (action: Action, { records, today }: Isms) =>
  present([
    isCheckLate(action, today) && 'checkLate',
    lacksFollowUp(action, records) && 'noFollowUp',
  ] as const);

export const actionList: ListSpec<'actions'> = {
  kind: 'actions',
  facets: {
    status: {
      label: 'fields.status',
      values: { labels: 'actions.statuses', options: [...actionStatuses, 'overdue'] },
      of: (action, { today }) => actionStatus(action, today),
    },
    responsible: { label: 'list.responsible', values: 'users', of: (action) => action.responsibleId },
    source: {
      label: 'actions.fields.source',
      values: optionsOf(actionFields.source),
      of: (action) => action.source,
      rare: true,
    },
    kind: {
      label: 'fields.kind',
      values: optionsOf(actionFields.kind),
      of: (action) => action.kind,
      rare: true,
    },
    open: yesOrNo('actions.unfinished', (action, { records }) => isActionOpen(action, records)),
    flag: {
      label: 'list.flag',
      values: { labels: 'actions.flags', options: ['checkLate', 'noFollowUp'] },
      of: actionFlags,
      rare: true,
    },
  },
  sorts: {
    due: {
      label: 'list.sorts.due',
      key: (action, { records }) =>
        isActionOpen(action, records) ? (nextDateOf(action) ?? 'undated') : null,
    },
    ...commonSorts('actions'),
  },
};

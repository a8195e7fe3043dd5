import { type ListSpec, yesOrNo } from '@/domain/lists/list';
import { commonSorts } from '@/domain/lists/sorting';

import { hasCurrentMeasurement, isObjectiveOverdue, progressOf, progressStates } from './progress';

export const objectiveList: ListSpec<'objectives'> = {
  kind: 'objectives',
  facets: {
    state: {
      label: 'objectives.progress',
      values: { labels: 'objectives.states', options: progressStates },
      of: (objective, { records }) => progressOf(objective, records).state,
    },
    owner: { label: 'list.owner', values: 'users', of: (objective) => objective.ownerId },
    measured: yesOrNo('objectives.measured', hasCurrentMeasurement),
    overdue: yesOrNo('objectives.overdue', isObjectiveOverdue),
  },
  sorts: {
    ...commonSorts('objectives'),
    due: { label: 'list.sorts.due', key: (objective) => objective.due },
  },
};

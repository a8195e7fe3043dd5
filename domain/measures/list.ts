import type { ListSpec } from '@/domain/lists/list';
import { commonSorts } from '@/domain/lists/sorting';

import { measureStatus, measureStatuses } from './measure';

export const measureList: ListSpec<'measures'> = {
  kind: 'measures',
  facets: {
    status: {
      label: 'fields.status',
      values: { labels: 'measures.statuses', options: [...measureStatuses, 'overdue'] },
      of: (measure, { today }) => measureStatus(measure, today),
    },
    responsible: { label: 'list.responsible', values: 'users', of: (measure) => measure.responsibleId },
  },
  sorts: {
    due: {
      label: 'list.sorts.due',
      key: (measure) => (measure.status === 'done' ? null : (measure.due ?? 'undated')),
    },
    ...commonSorts('measures'),
  },
};

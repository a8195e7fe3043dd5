import { isActionOverdue } from '@/domain/actions/action';
import { sortedBy } from '@/domain/lists/sorting';
import { isMeasureOverdue } from '@/domain/measures/measure';
import type { Isms } from '@/domain/records/Records';
import { remembered } from '@/domain/records/remembered';
import type { Entry } from '@/domain/records/types';

/** Measures and actions together, the longest overdue first. */
export const overdueWork = remembered(({ records, today }: Isms): Entry<'measures' | 'actions'>[] => {
  const measures = records.all('measures').filter((measure) => isMeasureOverdue(measure, today));
  const actions = records.all('actions').filter((action) => isActionOverdue(action, today));
  return sortedBy(
    [
      ...measures.map((record) => ({ kind: 'measures' as const, record })),
      ...actions.map((record) => ({ kind: 'actions' as const, record })),
    ],
    ({ record }) => record.due,
  );
});

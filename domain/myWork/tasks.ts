import { isActionOpen, nextDateOf } from '@/domain/actions/state';
import { dayOf } from '@/domain/calendar';
import { derived } from '@/domain/collections';
import { outstandingOf } from '@/domain/incidents/deadlines';
import { sortedBy } from '@/domain/lists/sorting';
import type { Isms } from '@/domain/records/Records';
import { remembered } from '@/domain/records/remembered';
import { isFinalised } from '@/domain/reviews/review';

import { approvalTasks, riskTasks } from './decisions';
import type { Task } from './task';

const measureTasks = ({ records }: Isms): Task[] =>
  records
    .all('measures')
    .filter(({ status }) => status !== 'done')
    .map((record) => ({
      type: 'measure',
      key: record.id,
      entry: { kind: 'measures', record },
      due: record.due,
      personId: record.responsibleId,
    }));

const actionSteps = { open: 'action', done: 'verify', verified: 'followUp' } as const;

const actionTasks = ({ records }: Isms): Task[] =>
  records
    .all('actions')
    .filter((action) => isActionOpen(action, records))
    .map((record) => ({
      type: actionSteps[record.status],
      key: `${record.id}.${record.status}`,
      entry: { kind: 'actions', record },
      due: nextDateOf(record),
      personId: record.responsibleId,
      roles: record.status === 'open' ? [] : ['officer'],
    }));

const documentTasks = ({ records }: Isms): Task[] =>
  records
    .all('documents')
    .filter(({ reviewDate }) => reviewDate !== null)
    .map((record) => ({
      type: 'document',
      key: `${record.id}.${record.reviewDate}`,
      entry: { kind: 'documents', record },
      due: record.reviewDate,
      personId: record.ownerId,
    }));

const auditTasks = ({ records }: Isms): Task[] =>
  records.where('audits', 'status', 'planned').map((record) => ({
    type: 'audit',
    key: record.id,
    entry: { kind: 'audits', record },
    due: record.date,
    personId: record.auditorId,
  }));

const reviewTasks = ({ records }: Isms): Task[] =>
  records
    .all('reviews')
    .filter((review) => !isFinalised(review))
    .map((record) => ({
      type: 'review',
      key: record.id,
      entry: { kind: 'reviews', record },
      due: record.date,
      personId: null,
      roles: ['officer', 'management'],
    }));

/** A report without a limit is due today. One whose limit has not begun to run is no task yet. */
const reportTasks = ({ records, today }: Isms): Task[] =>
  records.all('incidents').flatMap((record) =>
    outstandingOf(record)
      .filter(({ dueAt, limit }) => dueAt !== null || !limit)
      .map((deadline) => ({
        type: 'report',
        key: `${record.id}.${deadline.regime}.${deadline.stage}`,
        entry: { kind: 'incidents', record },
        deadline,
        due: deadline.dueAt ? dayOf(deadline.dueAt) : today,
        personId: record.ownerId,
        roles: ['officer'],
      })),
  );

/** In the order that tasks of one day take. */
const sources = [
  reportTasks,
  approvalTasks,
  riskTasks,
  auditTasks,
  reviewTasks,
  actionTasks,
  measureTasks,
  documentTasks,
].map(remembered);

/** Everything that waits for anyone, by date, with the undated last. */
export const allTasks = derived((isms: Isms) =>
  sortedBy(
    sources.flatMap((source) => source(isms)),
    ({ due }) => due,
  ),
);

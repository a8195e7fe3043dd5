import type { Day } from '@/domain/calendar';
import { departure, departureFields } from '@/domain/frameworks/tkg/membership';
import type { Description } from '@/domain/records/description';
import { choice, date, line, link, links, managed, preset, required, text } from '@/domain/records/fields';
import type { RecordOf } from '@/domain/records/types';

import { completionDay, isPastDue } from './due';
import { nextRound, recurrences } from './recurrence';

export const measureStatuses = ['planned', 'inProgress', 'done'] as const;

export const measureFields = {
  ref: line(),
  title: required(line()),
  responsibleId: link('users'),
  due: date(),
  status: preset(choice('measures.statuses', measureStatuses), 'planned'),
  controlIds: links('controls'),
  description: text(),
  completedOn: date(),
  recurrence: choice('measures.recurrences', recurrences),
  previousRoundId: managed(link('measures')),
  ...departureFields,
};

export type Measure = RecordOf<'measures'>;

export const measures: Description<'measures'> = {
  fields: measureFields,
  numbering: { field: 'ref', prefix: 'M' },
  titleField: 'title',
  ownerField: 'responsibleId',
  settle: (change, context) => ({
    completedOn: completionDay(change, ({ status }) => status === 'done', context.today),
    ...departure(change, context),
  }),
  followUps: nextRound,
};

export const isMeasureOverdue = (measure: Measure, today: Day): boolean =>
  measure.status !== 'done' && isPastDue(measure.due, today);

/** Overdue is shown and never stored, so the clock writes no record. */
export const measureStatus = (measure: Measure, today: Day) =>
  isMeasureOverdue(measure, today) ? 'overdue' : measure.status;

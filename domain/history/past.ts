import { type Day, dayOf, type Instant, monthsLater } from '@/domain/calendar';
import { mapValues } from '@/domain/collections';
import { fieldsOf } from '@/domain/records/descriptions';
import type { Records } from '@/domain/records/Records';
import type { Stamp } from '@/domain/records/types';
import type { Acceptance } from '@/domain/risks/acceptance';
import { assessmentNames, sameAssessment } from '@/domain/risks/assessment';
import type { Risk } from '@/domain/risks/risk';
import { acceptancesOf } from '@/domain/risks/state';

import type { Comparison } from './differences';
import type { HistoryEntry } from './entry';

export const comparisonOf = ({ kind, fields }: HistoryEntry): Comparison => ({
  kind,
  fields: fieldsOf(kind),
  before: mapValues(fields, ([before]) => before),
  after: mapValues(fields, ([, after]) => after),
});

export const endOf = (day: Day): Instant => new Date(`${day}T23:59:59.999`).toISOString();

/** The record as it stood, by unwinding what came later. Absent before it was created. */
export function recordAt<Row extends Stamp>(
  moment: Instant,
  record: Row,
  history: readonly HistoryEntry[],
): Row | undefined {
  const later = history.slice(history.findLastIndex(({ at }) => at <= moment) + 1);
  if (later.some(({ event }) => event === 'created')) return undefined;
  return later.reduceRight(
    (past, entry) => ({
      ...past,
      ...comparisonOf(entry).before,
      deleted: entry.event === 'changed' ? past.deleted : entry.event === 'restored',
    }),
    record,
  );
}

/** The signature that stood on the risk at that moment. `risk` holds the values of that moment. */
export function acceptanceAt(
  moment: Instant,
  risk: Risk,
  history: readonly HistoryEntry[],
  records: Records,
): Acceptance | undefined {
  const reassessedAt =
    history.findLast(({ at, fields }) => at <= moment && assessmentNames.some((name) => name in fields))
      ?.at ?? '';
  return acceptancesOf(risk, records).find(
    ({ acceptedAt, assessment }) =>
      acceptedAt !== null &&
      acceptedAt >= reassessedAt &&
      acceptedAt <= moment &&
      sameAssessment(assessment, risk),
  );
}

/** The first day of each month that has ended since the history began, newest first. */
export function pastMonths(history: readonly HistoryEntry[], today: Day, most: number): Day[] {
  const firstOf = (day: Day) => `${day.slice(0, 8)}01`;
  const earliest = firstOf(history[0] ? dayOf(history[0].at) : today);
  return Array.from({ length: most }, (_, index) => monthsLater(firstOf(today), -1 - index)).filter(
    (month) => month >= earliest,
  );
}

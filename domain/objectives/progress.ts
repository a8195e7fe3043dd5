import { isPastDue } from '@/domain/measures/due';
import type { Isms, Records } from '@/domain/records/Records';
import { isCurrent } from '@/domain/risks/criteria';

import type { Measurement } from './measurement';
import type { Objective } from './objective';

export const progressStates = ['met', 'notMet', 'unmeasured', 'noTarget'] as const;

export interface Progress {
  state: (typeof progressStates)[number];
  /** From 0 to 100. Absent where there is no start to count from, so that only `state` can be told. */
  percent: number | null;
}

type Aim = Pick<Objective, 'direction' | 'target' | 'baseline'>;

const orderOf = ({ date, updatedAt, id }: Measurement) => `${date} ${updatedAt} ${id}`;

/** Oldest first, by their date and not by when they were entered. */
export const measurementsOf = (objective: Objective, records: Records): Measurement[] =>
  [...records.where('measurements', 'objectiveId', objective.id)].sort((one, other) =>
    orderOf(one) < orderOf(other) ? -1 : 1,
  );

export const latestMeasurement = (objective: Objective, records: Records): Measurement | undefined =>
  measurementsOf(objective, records).at(-1);

export function progressAt({ direction, target, baseline }: Aim, value: number | null): Progress {
  if (value === null) return { state: 'unmeasured', percent: null };
  if (target === null) return { state: 'noTarget', percent: null };
  const meets = (each: number) => (direction === 'atLeast' ? each >= target : each <= target);
  const state = meets(value) ? 'met' : 'notMet';
  const start = baseline ?? (direction === 'atLeast' ? 0 : null);
  // From a start that already meets the target, getting worse would count as progress.
  if (start === null || meets(start)) return { state, percent: null };
  const percent = Math.round((100 * (value - start)) / (target - start));
  return { state, percent: Math.max(0, Math.min(state === 'met' ? 100 : 99, percent)) };
}

export const progressOf = (objective: Objective, records: Records): Progress =>
  progressAt(objective, latestMeasurement(objective, records)?.value ?? null);

/** How the latest measurement compares with the one before it. */
export function trendOf(objective: Objective, records: Records): 'better' | 'worse' | 'steady' | null {
  const [latest, earlier] = measurementsOf(objective, records)
    .reverse()
    .map(({ value }) => value);
  if (latest == null || earlier == null) return null;
  if (latest === earlier) return 'steady';
  const hasRisen = latest > earlier;
  return hasRisen === (objective.direction === 'atLeast') ? 'better' : 'worse';
}

export const hasCurrentMeasurement = (objective: Objective, isms: Isms): boolean =>
  isms.records.where('measurements', 'objectiveId', objective.id).some(({ date }) => isCurrent(date, isms));

export const isObjectiveOverdue = (objective: Objective, { records, today }: Isms): boolean =>
  isPastDue(objective.due, today) && progressOf(objective, records).state !== 'met';

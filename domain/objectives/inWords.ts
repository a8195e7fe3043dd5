import { present } from '@/domain/collections';
import type { Records } from '@/domain/records/Records';
import type { Wording } from '@/domain/wording/wording';

import type { Measurement } from './measurement';
import type { Objective } from './objective';
import { latestMeasurement, type Progress } from './progress';

export const withUnit = (value: number | null, { unit }: Objective, { number }: Wording): string =>
  value === null ? '' : `${number(value)} ${unit}`.trim();

/** Such as "At most 5 %". Empty without a target. */
export const targetInWords = (objective: Objective, wording: Wording): string =>
  objective.target === null
    ? ''
    : `${wording.t(`objectives.directions.${objective.direction}`)} ${withUnit(objective.target, objective, wording)}`;

export const progressInWords = ({ state, percent }: Progress, { t }: Wording): string =>
  state === 'notMet' && percent !== null
    ? t('objectives.percent', { percent })
    : t(`objectives.states.${state}`);

/** Such as "target at most 5 %". Empty without a target. */
const aimInWords = (objective: Objective, wording: Wording): string =>
  objective.target === null
    ? ''
    : wording.t(`objectives.aims.${objective.direction}`, {
        target: withUnit(objective.target, objective, wording),
      });

/** Such as "10 %, target at most 5 %". */
export const standingInWords = (objective: Objective, records: Records, wording: Wording): string =>
  present([
    withUnit(latestMeasurement(objective, records)?.value ?? null, objective, wording),
    aimInWords(objective, wording),
  ]).join(', ');

export const measurementInWords = (
  { value, date }: Measurement,
  objective: Objective,
  wording: Wording,
): string =>
  wording.t('measurements.valueOn', {
    value: withUnit(value, objective, wording),
    date: date ? wording.date(date) : '',
  });

/** What the chart shows, for those who cannot see it. The measurements come oldest first. */
export function seriesInWords(
  objective: Objective,
  measurements: readonly Measurement[],
  wording: Wording,
): string {
  const [first = '', last = ''] = present([measurements[0], measurements.at(-1)]).map((each) =>
    measurementInWords(each, objective, wording),
  );
  const series = wording.t('measurements.series', { count: measurements.length, first, last });
  return present([series, aimInWords(objective, wording)]).join(', ');
}

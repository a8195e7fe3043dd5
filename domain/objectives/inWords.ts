import type { Wording } from '@/domain/wording/wording';

import type { Objective } from './objective';
import type { Progress } from './progress';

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

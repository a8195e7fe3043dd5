import type { Asset, Goal } from '@/domain/assets/asset';
import { needOf, secondariesOf } from '@/domain/assets/protection';
import { unique } from '@/domain/collections';
import { concernedBy } from '@/domain/readiness/rules/risks';
import type { Records } from '@/domain/records/Records';
import { isEmpty } from '@/domain/records/values';
import { scoreOf } from '@/domain/risks/rating';
import type { Risk } from '@/domain/risks/risk';

import { openRisksOf } from '../risks';

export const categories = ['normal', 'high', 'veryHigh'] as const;

/** The BSI knows three categories, so steps 1 and 2 are both "normal". */
export const categoryOf = (need: number) => categories[need - 2] ?? 'normal';

/** The asset's general rationale stands in for a goal that has none of its own. */
export const rationaleOf = (asset: Asset, goal: Goal): string => asset[`${goal}Rationale`] || asset.rationale;

export const lacksRationale = (asset: Asset, goal: Goal, records: Records): boolean =>
  needOf(asset, goal, records).origin !== 'inherited' && isEmpty(rationaleOf(asset, goal));

/** Information is analysed through what carries it too. A system is not analysed by a risk to its information. */
const analysedThrough = (asset: Asset, records: Records) => [asset, ...secondariesOf(asset, records)];

const isRated = (risk: Risk) => scoreOf(risk) !== null;

export const analysisOf = (asset: Asset, records: Records): Risk[] =>
  unique(analysedThrough(asset, records).flatMap((each) => openRisksOf(each, records))).filter(isRated);

const hasRatedRisk = concernedBy(isRated);

export const isAnalysed = (asset: Asset, records: Records): boolean =>
  analysedThrough(asset, records).some((each) => hasRatedRisk(each, { records }));

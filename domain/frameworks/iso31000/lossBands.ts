import type { Criteria } from '@/domain/risks/criteria';
import type { Wording } from '@/domain/wording/wording';

const limitsOf = ({ lossUpTo1, lossUpTo2, lossUpTo3, lossUpTo4 }: Criteria) => [
  lossUpTo1,
  lossUpTo2,
  lossUpTo3,
  lossUpTo4,
];

export const hasLossBands = (criteria: Criteria): boolean =>
  limitsOf(criteria).every((limit, index, limits) => limit !== null && limit > (limits[index - 1] ?? -1));

/** What an impact step means in money. Empty until the bands are complete and rising. */
export function lossBandOf(impact: number | null, criteria: Criteria, { t, number }: Wording): string {
  if (impact === null || !hasLossBands(criteria)) return '';
  const limits = limitsOf(criteria).map((limit) => number(limit ?? 0));
  const [from = '', to = ''] = [limits[impact - 2], limits[impact - 1]];
  const openEnded = from ? 'over' : 'upTo';
  const shape = from && to ? 'between' : openEnded;
  return t(`frameworks.iso31000.bands.${shape}`, { from, to, currency: criteria.currency });
}

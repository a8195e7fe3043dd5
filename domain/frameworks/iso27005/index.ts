import { goals } from '@/domain/assets/asset';
import { needOf } from '@/domain/assets/protection';
import { liveRisks } from '@/domain/readiness/rules/risks';
import type { Isms } from '@/domain/records/Records';
import { isEmpty } from '@/domain/records/values';
import { riskMethodReport } from '@/domain/reports/definitions/riskMethod';
import type { Risk } from '@/domain/risks/risk';

import { checksOf, type Framework } from '../framework';
import { assetsOf } from '../risks';
import { scenarioReport } from './scenarioReport';

/** A risk that names no goal may hit any of them. */
function seemsUnderrated(risk: Risk, { records }: Isms): boolean {
  if (risk.impact === null || risk.impact > 2) return false;
  const hit = risk.affectedGoals.length > 0 ? risk.affectedGoals : goals;
  return assetsOf(risk, records).some((asset) =>
    hit.some((goal) => needOf(asset, goal, records).value === 4),
  );
}

export const iso27005: Framework = {
  checks: checksOf('iso27005', {
    events: liveRisks.none(
      (risk) => risk.approach === 'eventBased' && [risk.riskSource, risk.consequence].some(isEmpty),
    ),
    impact: liveRisks.none(seemsUnderrated),
  }),
  reports: [riskMethodReport, scenarioReport],
  offers: [],
};

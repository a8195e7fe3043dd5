import { among } from '@/domain/readiness/rule';
import { liveRisks } from '@/domain/readiness/rules/risks';
import { scoreOf } from '@/domain/risks/rating';
import { exceedsThreshold } from '@/domain/risks/signing';

import { checksOf, type Framework } from '../framework';
import { hasLossBands } from './lossBands';
import { managementSummary } from './managementSummary';

export const iso31000: Framework = {
  checks: checksOf('iso31000', {
    bands: among('criteria').every(hasLossBands),
    objectives: liveRisks.none(
      (risk, { records }) =>
        exceedsThreshold(scoreOf(risk) ?? 0, records) && !records.get('objectives', risk.objectiveId),
    ),
  }),
  reports: [managementSummary],
  offers: [],
};

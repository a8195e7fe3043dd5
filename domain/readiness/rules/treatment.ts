import { isMeasureOverdue } from '@/domain/measures/measure';
import { among } from '@/domain/readiness/rule';
import type { Isms } from '@/domain/records/Records';
import { residualScoreOf, scoreOf } from '@/domain/risks/rating';
import type { Risk } from '@/domain/risks/risk';
import { exceedsThreshold } from '@/domain/risks/signing';
import { acceptanceStanding, hasMeasure, isAccepted, isClosed } from '@/domain/risks/state';

import { liveRisks } from './risks';

const isAboveThreshold = (risk: Risk, { records }: Isms) => exceedsThreshold(scoreOf(risk) ?? 0, records);

function hasImplausibleResidual(risk: Risk, { records }: Isms): boolean {
  const [score, residual] = [scoreOf(risk), residualScoreOf(risk)];
  if (score === null || residual === null) return false;
  return residual > score || (residual < score && !hasMeasure(risk, records));
}

const risksToTreat = among('risks', (risk, isms) => !isClosed(risk) && isAboveThreshold(risk, isms));
const risksWithOption = among('risks', (risk) => !isClosed(risk) && risk.treatment !== null);
const openMeasures = among('measures', ({ status }) => status !== 'done');
const doneMeasures = among('measures', ({ status }) => status === 'done');

export const treatmentRules = {
  optionsChosen: risksToTreat.every((risk) => risk.treatment !== null),
  treatmentsHaveMeasures: risksWithOption.every(
    (risk, { records }) => risk.treatment === 'retain' || hasMeasure(risk, records),
  ),
  residualsPlausible: among('risks').none(
    (risk, isms) => !isClosed(risk) && hasImplausibleResidual(risk, isms),
  ),
  risksAccepted: liveRisks.every((risk, isms) => acceptanceStanding(risk, isms) === 'valid'),
  closedRisksAccepted: among('risks').none(
    (risk, isms) =>
      isClosed(risk) &&
      risk.treatment !== 'avoid' &&
      isAboveThreshold(risk, isms) &&
      !isAccepted(risk, isms.records),
  ),
  measuresPlanned: openMeasures.every(({ responsibleId, due }) => responsibleId !== null && due !== null),
  measuresOnTime: among('measures').none((measure, { today }) => isMeasureOverdue(measure, today)),
  measuresDated: doneMeasures.every(({ completedOn }) => completedOn !== null),
};

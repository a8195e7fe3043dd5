import type { Isms, Records } from '@/domain/records/Records';

import type { Acceptance } from './acceptance';
import { sameAssessment } from './assessment';
import { criteriaOf } from './criteria';
import { scoreOf } from './rating';
import type { Risk, RiskState } from './risk';

const newestFirst = (one: Acceptance, other: Acceptance) =>
  (one.acceptedAt ?? '') > (other.acceptedAt ?? '') ? -1 : 1;

export const acceptancesOf = (risk: Risk, records: Records): Acceptance[] =>
  [...records.where('acceptances', 'riskId', risk.id)].reverse().sort(newestFirst);

const covers = (acceptance: Acceptance, risk: Risk) =>
  acceptance.assessmentId === risk.assessmentId && sameAssessment(acceptance.assessment, risk);

export const isAccepted = (risk: Risk, records: Records): boolean =>
  records.where('acceptances', 'riskId', risk.id).some((acceptance) => covers(acceptance, risk));

/** The newest signature on the risk as it stands. */
export const standingAcceptance = (risk: Risk, records: Records): Acceptance | undefined =>
  acceptancesOf(risk, records).find((acceptance) => covers(acceptance, risk));

export const isClosed = (risk: Pick<Risk, 'closedReason'>): boolean => risk.closedReason !== '';

export const hasMeasure = (risk: Risk, records: Records): boolean =>
  risk.measureIds.some((id) => records.get('measures', id));

export const untreatedState = (risk: Risk): RiskState => (scoreOf(risk) === null ? 'identified' : 'assessed');

export function stateOf(risk: Risk, records: Records): RiskState {
  if (isClosed(risk)) return 'closed';
  if (isAccepted(risk, records)) return 'accepted';
  return risk.state === 'inTreatment' && hasMeasure(risk, records) ? 'inTreatment' : untreatedState(risk);
}

type RenewalReason = 'expired' | 'thresholdLowered' | 'measureGone';

/** Why a standing acceptance should be signed anew. It stays as it was signed all the same. */
export function renewalReason(
  acceptance: Acceptance,
  risk: Risk,
  { records, today }: Isms,
): RenewalReason | undefined {
  const { acceptThreshold } = criteriaOf(records);
  if (acceptance.validUntil !== null && acceptance.validUntil < today) return 'expired';
  if (acceptThreshold < acceptance.threshold && acceptThreshold < acceptance.residualScore)
    return 'thresholdLowered';
  const isGone = (id: string) => !risk.measureIds.includes(id) || !records.get('measures', id);
  return acceptance.measureIds.some(isGone) ? 'measureGone' : undefined;
}

export function acceptanceStanding(risk: Risk, isms: Isms): 'none' | 'valid' | 'renew' {
  const acceptance = standingAcceptance(risk, isms.records);
  if (!acceptance) return 'none';
  return renewalReason(acceptance, risk, isms) ? 'renew' : 'valid';
}

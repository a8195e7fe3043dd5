import type { Verdict } from '@/domain/records/problem';
import type { Records } from '@/domain/records/Records';
import type { Values } from '@/domain/records/types';
import { sameAt } from '@/domain/records/values';
import type { Change, WriteContext } from '@/domain/writing/edit';

import { sameAssessment } from './assessment';
import { scoreOf } from './rating';
import type { RiskState } from './risk';
import { isAccepted, isClosed, untreatedState } from './state';

const ratingNames = ['likelihood', 'impact', 'resLikelihood', 'resImpact'];

const isReassessed = ({ before, after }: Change<'risks'>) => !before || !sameAssessment(before, after);

const gainsMeasure = ({ before, after }: Change<'risks'>) =>
  after.measureIds.some((id) => !before?.measureIds.includes(id));

function nextState(change: Change<'risks'>, records: Records): RiskState {
  const { before, after } = change;
  if (isClosed(after)) return 'closed';
  const endsAcceptance = before !== undefined && isReassessed(change) && isAccepted(before, records);
  if (endsAcceptance || after.measureIds.length === 0) return untreatedState(after);
  const treated = gainsMeasure(change) || before?.state === 'inTreatment' || before?.state === 'closed';
  return treated ? 'inTreatment' : untreatedState(after);
}

function isRatedWithoutDate({ before, after }: Change<'risks'>): boolean {
  if (scoreOf(after) === null || after.assessedOn !== (before?.assessedOn ?? null)) return false;
  return !before || ratingNames.some((name) => !sameAt(before, after, name));
}

export function settleRisk(
  change: Change<'risks'>,
  { records, today, newId }: WriteContext,
): Partial<Values<'risks'>> {
  return {
    state: nextState(change, records),
    assessmentId: change.before && !isReassessed(change) ? change.before.assessmentId : newId(),
    ...(isRatedWithoutDate(change) && { assessedOn: today }),
    ...(gainsMeasure(change) && { treatmentRequest: '', treatmentRequestedBy: null }),
  };
}

/** The app's own writes always pass. This holds a client that skips `settleRisk` to the same rule. */
export function riskRules(change: Change<'risks'>, records: Records): Verdict[] {
  const { before, after } = change;
  if (!before) return [];
  const reusesId =
    before.assessmentId === after.assessmentId
      ? after.assessmentId !== '' && isReassessed(change)
      : records
          .where('acceptances', 'riskId', after.id)
          .some(({ assessmentId }) => assessmentId === after.assessmentId);
  return [reusesId && { code: 'staleAssessment' }];
}

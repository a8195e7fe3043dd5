import type { Audit } from '@/domain/audits/audit';
import { clauseNumbers } from '@/domain/audits/clauses';
import { monthsLater } from '@/domain/calendar';
import type { Objective } from '@/domain/objectives/objective';
import { hasCurrentMeasurement } from '@/domain/objectives/progress';
import { among, rule, stateFor } from '@/domain/readiness/rule';
import type { Isms } from '@/domain/records/Records';
import { isFilled } from '@/domain/records/values';
import { isHeld } from '@/domain/reviews/finalising';
import {
  hasDecision,
  isFinalised,
  managementAttended,
  missingInputs,
  type Review,
} from '@/domain/reviews/review';
import { isCurrent } from '@/domain/risks/criteria';

const certificationCycleMonths = 36;

export const isMeasurable = ({ metric, target, due, ownerId }: Objective): boolean =>
  [metric, target, due, ownerId].every(isFilled);

export const internalAudits = among('audits', ({ kind }) => kind === 'internal');

export const isDoneAndCurrent = ({ status, date }: Audit, isms: Isms): boolean =>
  status === 'done' && isCurrent(date, isms);

export const isCompleteAndCurrent = (review: Review, isms: Isms): boolean =>
  isHeld(review, isms.today) &&
  isCurrent(review.date, isms) &&
  missingInputs(review).length === 0 &&
  hasDecision(review);

function isImpartial({ auditorId, independenceNote }: Audit, { records }: Isms): boolean {
  const auditor = records.get('users', auditorId);
  return isFilled(independenceNote) || (auditor !== undefined && auditor.role !== 'officer');
}

export const evaluationRules = {
  objectivesPlanned: among('objectives').every((each) => isMeasurable(each) && isFilled(each.plan)),
  objectivesMeasured: among('objectives').every(hasCurrentMeasurement),
  auditConcluded: internalAudits.some(
    (audit, isms) => isDoneAndCurrent(audit, isms) && isFilled(audit.criteria) && isFilled(audit.conclusion),
  ),
  clausesAudited: rule('audits', (isms) => {
    const since = monthsLater(isms.today, -certificationCycleMonths);
    const audits = internalAudits.members(isms);
    const done = audits.filter(({ status, date }) => status === 'done' && date !== null && date >= since);
    const covered = new Set(done.flatMap(({ clauses }) => clauses));
    const missing = clauseNumbers.filter((clause) => !clause.startsWith('A') && !covered.has(clause));
    return { state: stateFor(audits.length > 0, missing.length === 0), failing: [], missing };
  }),
  auditorImpartial: among(
    'audits',
    ({ kind, date }, isms) => kind === 'internal' && isCurrent(date, isms),
  ).every(isImpartial),
  reviewFinalised: among('reviews').some(
    (review, isms) =>
      isFinalised(review) && isCompleteAndCurrent(review, isms) && managementAttended(review, isms.records),
  ),
};

import { dayOf, daysLater, monthsLater } from '@/domain/calendar';
import { pick } from '@/domain/collections';
import { isSignatureOf, signatureOf } from '@/domain/organisation/signature';
import type { Actor } from '@/domain/permissions/actor';
import type { Verdict } from '@/domain/records/problem';
import type { Records } from '@/domain/records/Records';
import { titleOf } from '@/domain/records/titles';
import { type Edit, edit, type WriteContext } from '@/domain/writing/edit';

import type { Acceptance } from './acceptance';
import { assessmentNames } from './assessment';
import { criteriaOf, maxReviewMonths } from './criteria';
import { residualScoreOf } from './rating';
import type { Risk } from './risk';

/** Whether the actor may accept the risk within the threshold, or request its treatment instead. */
export function mayDecide(actor: Actor, risk: Pick<Risk, 'ownerId'>): boolean {
  if (actor.readOnly || actor.role === 'auditor') return false;
  return (
    actor.role !== 'riskOwner' ||
    actor.mode === 'standalone' ||
    risk.ownerId === null ||
    risk.ownerId === actor.id
  );
}

export const exceedsThreshold = (score: number, records: Records): boolean =>
  score > criteriaOf(records).acceptThreshold;

/** What keeps the actor from accepting this residual score. */
export function signingVerdict(
  actor: Actor,
  risk: Pick<Risk, 'ownerId'>,
  score: number | null,
  records: Records,
): Verdict {
  if (score === null) return { code: 'needsResidual' };
  if (exceedsThreshold(score, records) && actor.role !== 'riskOwner' && actor.role !== 'management') {
    return { code: 'aboveThreshold', values: { score, threshold: criteriaOf(records).acceptThreshold } };
  }
  return (
    !mayDecide(actor, risk) && { code: actor.role === 'auditor' ? 'auditorCannotAccept' : 'notYourRisk' }
  );
}

/** Criteria that were saved after the signing may have replaced a longer interval. */
function outlastsInterval({ acceptedAt, validUntil }: Acceptance, records: Records): boolean {
  if (!acceptedAt || !validUntil) return false;
  const changedSince = (records.get('criteria', 'criteria')?.updatedAt ?? '') > acceptedAt;
  const months = changedSince ? maxReviewMonths : criteriaOf(records).reviewMonths;
  // The signer's date can be ahead of the server's.
  return validUntil > monthsLater(daysLater(dayOf(acceptedAt), 2), months);
}

/** The score counts as it was signed; the owner counts as stored, since the signer could have put any there. */
export function acceptanceVerdict(acceptance: Acceptance, records: Records, actor: Actor): Verdict {
  const risk = records.stored('risks').get(acceptance.riskId ?? '');
  if (!risk) return { field: 'riskId', code: 'unknownRecord' };
  if (acceptance.acceptedBy !== actor.id || !isSignatureOf(actor, acceptance, records))
    return { code: 'notYourSignature' };
  if (outlastsInterval(acceptance, records)) return { field: 'validUntil', code: 'invalid' };
  return signingVerdict(actor, risk, residualScoreOf(acceptance.assessment), records);
}

export function accept(
  risk: Risk,
  justification: string,
  { records, actor, now, today, newId }: WriteContext,
): Edit {
  const { acceptThreshold, reviewMonths } = criteriaOf(records);
  return edit('acceptances', newId(), {
    riskId: risk.id,
    assessmentId: risk.assessmentId,
    justification,
    acceptedBy: actor.id,
    acceptedAt: now,
    validUntil: monthsLater(today, reviewMonths),
    ...signatureOf(actor, records),
    residualScore: residualScoreOf(risk) ?? undefined,
    threshold: acceptThreshold,
    riskTitle: titleOf('risks', risk, records),
    assessment: pick(risk, assessmentNames),
    measureIds: records.getMany('measures', risk.measureIds).map((measure) => measure.id),
  });
}

export const requestTreatment = (risk: Risk, note: string, actor: Actor): Edit =>
  edit('risks', risk.id, { treatmentRequest: note, treatmentRequestedBy: actor.id });

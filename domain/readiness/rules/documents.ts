import { standingApproval } from '@/domain/approvals/standing';
import { dayOf } from '@/domain/calendar';
import type { Document } from '@/domain/documents/document';
import { isPastReview } from '@/domain/documents/list';
import { among } from '@/domain/readiness/rule';
import type { Isms } from '@/domain/records/Records';
import { isFilled } from '@/domain/records/values';
import { isCurrent } from '@/domain/risks/criteria';

/** It says how things are to be done, where evidence shows that they were. */
export const isGoverning = ({ kind }: Document): boolean =>
  ['policy', 'topicPolicy', 'procedure', 'riskMethod'].includes(kind);

const hasContent = ({ attachments, address }: Document) => isFilled(attachments) || isFilled(address);

/** Without a review date of its own, evidence holds for the review interval after its last change. */
const isCurrentEvidence = (document: Document, isms: Isms) =>
  hasContent(document) &&
  (document.reviewDate ? !isPastReview(document, isms.today) : isCurrent(dayOf(document.updatedAt), isms));

const ofKind = (kind: Document['kind']) => among('documents', (document) => document.kind === kind);
const governing = among('documents', isGoverning);

export const documentRules = {
  policyApproved: ofKind('policy').some(
    (policy, { records, today }) =>
      standingApproval(policy, records)?.signerRole === 'management' && !isPastReview(policy, today),
  ),
  competenceShown: ofKind('competence').some(isCurrentEvidence),
  awarenessShown: ofKind('awareness').some(isCurrentEvidence),
  documentsControlled: governing.every(
    (document, { records }) =>
      [document.version, document.ownerId].every(isFilled) &&
      hasContent(document) &&
      standingApproval(document, records) !== undefined,
  ),
  documentsReviewed: governing.none((document, { today }) => isPastReview(document, today)),
};

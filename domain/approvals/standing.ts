import type { Records } from '@/domain/records/Records';
import type { Steps } from '@/domain/steps';

import { type Approval, subjectOf } from './approval';
import { digestOf, hashAhead } from './digest';

/** A `Subject`, or the document, audit or review itself. */
interface Identified {
  id: string;
}

/** Newest first. */
export const approvalsOf = ({ id }: Identified, records: Records): Approval[] =>
  [...records.where('approvals', 'subjectId', id)].sort(
    (one, other) => (other.version ?? 0) - (one.version ?? 0),
  );

export const latestApproval = (subject: Identified, records: Records): Approval | undefined =>
  approvalsOf(subject, records)[0];

export const stillMatches = (approval: Approval, records: Records): boolean =>
  approval.digest === digestOf(subjectOf(approval), records);

/** The latest approval, as long as nothing that it vouches for has changed. */
export function standingApproval(subject: Identified, records: Records): Approval | undefined {
  const approval = latestApproval(subject, records);
  return approval && stillMatches(approval, records) ? approval : undefined;
}

export type ApprovalStanding = 'none' | 'approved' | 'changed';

export function approvalStanding(subject: Identified, records: Records): ApprovalStanding {
  const approval = latestApproval(subject, records);
  if (!approval) return 'none';
  return stillMatches(approval, records) ? 'approved' : 'changed';
}

export function* standingInSteps(subject: Identified, records: Records): Steps<ApprovalStanding> {
  const approval = latestApproval(subject, records);
  if (approval) yield* hashAhead(subjectOf(approval), records);
  return approvalStanding(subject, records);
}

import type { Records } from '@/domain/records/Records';

import { type Approval, subjectOf } from './approval';
import { digestOf } from './digest';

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

export function approvalStanding(subject: Identified, records: Records): 'none' | 'approved' | 'changed' {
  const approval = latestApproval(subject, records);
  if (!approval) return 'none';
  return stillMatches(approval, records) ? 'approved' : 'changed';
}

import { type Approval, soaSubject } from '@/domain/approvals/approval';
import { latestApproval, stillMatches } from '@/domain/approvals/standing';
import { dayOf } from '@/domain/calendar';
import { sortedBy } from '@/domain/lists/sorting';
import type { Records } from '@/domain/records/Records';

import type { ReportDefinition, ReportSource } from './report';

/** The audits or reviews that each have this report, newest first. Absent for a report on the whole ISMS. */
export const subjectsOf = ({ approves: kind }: ReportDefinition, records: Records) =>
  kind === 'audits' || kind === 'reviews'
    ? sortedBy(records.all(kind), (record) => record.date, true).map((record) => ({ kind, record }))
    : undefined;

export const lastApprovalOf = ({ approves }: ReportDefinition, records: Records, subjectId?: string) =>
  approves &&
  latestApproval({ id: subjectId ?? (approves === 'controls' ? soaSubject.id : approves) }, records);

/** The approval that still covers what the report would say today. */
export function approvalCovering(definition: ReportDefinition, records: Records, subjectId?: string) {
  const approval = lastApprovalOf(definition, records, subjectId);
  return approval && stillMatches(approval, records) ? approval : undefined;
}

/** Time stands still too, so that nothing falls overdue in an approved version. */
export const asApproved = (approval: Approval, frozen: Records) =>
  ({
    isms: { records: frozen, today: dayOf(approval.approvedAt ?? approval.updatedAt) },
    subjectId: approval.subjectId ?? undefined,
    approval,
  }) satisfies Partial<ReportSource>;

import { present } from '@/domain/collections';
import { isSignatureOf } from '@/domain/organisation/signature';
import type { Actor, Role } from '@/domain/permissions/actor';
import type { Verdict } from '@/domain/records/problem';
import type { Records } from '@/domain/records/Records';

import {
  type Approval,
  criteriaSubject,
  scopeSubject,
  soaSubject,
  type Subject,
  subjectOf,
} from './approval';

/** Management approves everything. This is who else may. */
function furtherApprover({ kind, id }: Subject, records: Records): 'auditor' | 'officer' | undefined {
  if (kind === 'audits') return 'auditor';
  return kind === 'documents' && records.stored(kind).get(id)?.kind !== 'policy' ? 'officer' : undefined;
}

export const approverRoles = (subject: Subject, records: Records): Role[] =>
  present(['management', furtherApprover(subject, records)]);

const refusals = { auditor: 'auditorApproves', officer: 'officerApproves' } as const;

/** What keeps the actor from approving the subject. In standalone mode the role is the one they act as. */
export function approverVerdict(actor: Actor, subject: Subject, records: Records): Verdict {
  if (actor.readOnly) return { code: 'readOnly' };
  const further = furtherApprover(subject, records);
  return (
    actor.role !== 'management' &&
    actor.role !== further && { code: further ? refusals[further] : 'managementApproves' }
  );
}

/** The kind decides who may sign, so it must be the kind of what the id names. */
function exists({ kind, id }: Subject, records: Records): boolean {
  const fixed = [scopeSubject, criteriaSubject, soaSubject].find(
    (each) => each.kind === kind || each.id === id,
  );
  return fixed ? fixed.kind === kind && fixed.id === id : records.stored(kind).get(id) !== undefined;
}

export function approvalVerdict(approval: Approval, records: Records, actor: Actor): Verdict {
  const subject = subjectOf(approval);
  if (!exists(subject, records)) return { field: 'subjectId', code: 'unknownRecord' };
  if (approval.approvedBy !== actor.id || !isSignatureOf(actor, approval, records))
    return { code: 'notYourSignature' };
  return approverVerdict(actor, subject, records);
}

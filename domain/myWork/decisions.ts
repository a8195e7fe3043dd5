import { criteriaSubject, scopeSubject, soaSubject, type Subject } from '@/domain/approvals/approval';
import { isReadyForApproval } from '@/domain/approvals/approval';
import { approverRoles } from '@/domain/approvals/permission';
import { approvalStanding, latestApproval } from '@/domain/approvals/standing';
import { type Day, daysLater } from '@/domain/calendar';
import { derived, present } from '@/domain/collections';
import type { Role } from '@/domain/permissions/actor';
import { isDecided } from '@/domain/readiness/rules/controls';
import { isGoverning } from '@/domain/readiness/rules/documents';
import type { Isms, Records } from '@/domain/records/Records';
import { perRecord } from '@/domain/records/remembered';
import { residualScoreOf } from '@/domain/risks/rating';
import type { Risk } from '@/domain/risks/risk';
import { signingVerdict } from '@/domain/risks/signing';
import { isClosed, renewalReason, standingAcceptance } from '@/domain/risks/state';

import type { Task } from './task';

/** An acceptance comes up for renewal a month before it ends. */
const renewalHorizon = derived(({ today }: Isms) => daysLater(today, 30));

/** What the owner cannot sign falls to management. */
function furtherSigners(risk: Risk, records: Records): Role[] {
  const owner = records.get('users', risk.ownerId);
  if (!owner?.active) return ['management'];
  const signer = { id: owner.id, role: owner.role, mode: 'server', readOnly: false } as const;
  return signingVerdict(signer, risk, residualScoreOf(risk), records) ? ['management'] : [];
}

function riskTask(record: Risk, isms: Isms): Task | undefined {
  const task = (type: 'accept' | 'renew' | 'treat', due: Day | null = null): Task => ({
    type,
    key: `${record.id}.${type}.${due}`,
    entry: { kind: 'risks', record },
    due,
    personId: type === 'treat' ? null : record.ownerId,
    roles: type === 'treat' ? ['officer'] : furtherSigners(record, isms.records),
  });
  if (isClosed(record)) return undefined;
  if (record.treatmentRequest) return task('treat');
  const acceptance = standingAcceptance(record, isms.records);
  if (!acceptance) return residualScoreOf(record) === null ? undefined : task('accept');
  const { validUntil } = acceptance;
  if (validUntil !== null && validUntil <= renewalHorizon(isms)) return task('renew', validUntil);
  return renewalReason(acceptance, record, isms) && task('renew');
}

const taskOfEachRisk = perRecord('risks', riskTask);

export const riskTasks = (isms: Isms): Task[] => present(taskOfEachRisk(isms));

/** Evidence and a half-decided SoA wait for nobody, unless they were approved before. */
function subjectsToSign(records: Records): Subject[] {
  const documents = records
    .all('documents')
    .filter((each) => isGoverning(each) || latestApproval(each, records));
  return present<Subject>([
    scopeSubject,
    records.all('risks').length > 0 && criteriaSubject,
    (records.all('controls').every(isDecided) || latestApproval(soaSubject, records)) && soaSubject,
    ...documents.map(({ id }) => ({ kind: 'documents' as const, id })),
    ...(['audits', 'reviews'] as const).flatMap((kind) => records.all(kind).map(({ id }) => ({ kind, id }))),
  ]);
}

export const approvalTasks = ({ records }: Isms): Task[] =>
  subjectsToSign(records)
    .filter(
      (subject) => isReadyForApproval(subject, records) && approvalStanding(subject, records) !== 'approved',
    )
    .map((subject) => ({
      type: 'approve',
      key: `${subject.id}.approve`,
      entry: records.find(subject.id),
      subject,
      due: null,
      personId: null,
      roles: approverRoles(subject, records),
    }));

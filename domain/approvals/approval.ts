import { signatureFields } from '@/domain/organisation/signature';
import type { Description } from '@/domain/records/description';
import {
  choice,
  instant,
  internal,
  line,
  link,
  managed,
  number,
  preset,
  required,
  text,
} from '@/domain/records/fields';
import { files } from '@/domain/records/files';
import type { Records } from '@/domain/records/Records';
import type { RecordOf } from '@/domain/records/types';
import { latestScopeVersion, saveVersion, scopeOf } from '@/domain/scope/scope';

export const subjectKinds = ['scope', 'criteria', 'controls', 'documents', 'audits', 'reviews'] as const;

export type SubjectKind = (typeof subjectKinds)[number];

/** What can be approved: one record, or all controls together as the SoA. */
export interface Subject {
  kind: SubjectKind;
  id: string;
}

export const scopeSubject: Subject = { kind: 'scope', id: 'scope' };
export const criteriaSubject: Subject = { kind: 'criteria', id: 'criteria' };
export const soaSubject: Subject = { kind: 'controls', id: 'soa' };

export const approvalFields = {
  subjectKind: preset(choice('approvals.subjects', subjectKinds), 'documents'),
  subjectId: required(link('scope', 'criteria', 'documents', 'audits', 'reviews')),
  version: managed(number({ min: 1, whole: true })),
  approvedBy: required(link('users')),
  approvedAt: required(instant()),
  note: text(),
  ...signatureFields,
  /** Of the approved values. It tells whether they still hold without reading the snapshot. */
  digest: internal(required(line())),
  /** The records that the subject's report reads, as they stood. */
  snapshot: internal(required(files(1))),
  /** A document's files, or the logo on a report. Naming them here keeps them in backups and on the server. */
  keptFiles: internal(files()),
};

export type Approval = RecordOf<'approvals'>;

/** Whether there is something finished to sign. */
export function isReadyForApproval({ kind, id }: Subject, records: Records): boolean {
  if (kind === 'audits') return records.get(kind, id)?.status === 'done';
  if (kind === 'reviews') return Boolean(records.get(kind, id)?.finalisedAt);
  if (kind === 'controls') return records.all(kind).length > 0;
  // The built-in criteria hold without a record.
  return kind === 'criteria' || records.get(kind, id) !== undefined;
}

export const approvals: Description<'approvals'> = {
  fields: approvalFields,
  numbering: { field: 'version', within: 'subjectId' },
  parentField: 'subjectId',
  lifetime: 'frozen',
  rules: ({ after }, records) => [!isReadyForApproval(subjectOf(after), records) && { code: 'unfinished' }],
  // Confirming an unchanged scope saves it once more, which keeps the two numbers in step.
  followUps: ({ after }, context) =>
    after.subjectKind === 'scope' && (after.version ?? 0) > latestScopeVersion(context.records)
      ? [saveVersion(scopeOf(context.records), context)]
      : [],
};

export const subjectOf = ({ subjectKind, subjectId }: Approval): Subject => ({
  kind: subjectKind,
  id: subjectId ?? '',
});

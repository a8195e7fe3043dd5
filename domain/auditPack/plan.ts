import type { Approval } from '@/domain/approvals/approval';
import { present } from '@/domain/collections';
import { folderNames } from '@/domain/documents/path';
import { Failure } from '@/domain/failure';
import { inNumberOrder, sortedBy } from '@/domain/lists/sorting';
import type { StoredFile } from '@/domain/records/files';
import type { Isms, Records } from '@/domain/records/Records';
import { refOf } from '@/domain/records/titles';
import { approvalCovering, asApproved, subjectsOf } from '@/domain/reports/approved';
import { reportApproving, reportCatalogue } from '@/domain/reports/catalogue';
import { changesReport } from '@/domain/reports/definitions/changes';
import {
  type Changes,
  fileNameOf,
  formatsOf,
  type ReportDefinition,
  type ReportFormat,
  type ReportSource,
} from '@/domain/reports/report';
import type { Wording } from '@/domain/wording/wording';

import { pathGiver } from './paths';

export interface PackSource {
  isms: Isms;
  wording: Wording;
  /** The records of each approved report whose snapshot could be read, by the approval's id. */
  frozen: ReadonlyMap<string, Records | undefined>;
  /** Absent if the history could not be read. */
  changes: Changes | undefined;
}

type Content =
  | { type: 'report'; definition: ReportDefinition; format: ReportFormat; source: ReportSource }
  | { type: 'file'; file: StoredFile; documentId?: string }
  | { type: 'unreadable' };

export type PackPart = 'reports' | 'approved' | 'evidence';

export type PackItem = Content & { part: PackPart; path: string };

type Named = Content & { names: string[] };

/** What a ZIP holds without the 64-bit extension, less room for the reports. */
const limits = { files: 65_000, gigabytes: 3.5 };

const reportFile = (definition: ReportDefinition, format: ReportFormat, source: ReportSource): Named => ({
  type: 'report',
  definition,
  format,
  source,
  names: [fileNameOf(definition, format, source)],
});

function currentReports({ isms, wording, frozen, changes }: PackSource): Named[] {
  const reports = reportCatalogue(isms.records).flatMap((definition) => {
    const held = subjectsOf(definition, isms.records)?.filter(
      ({ record }) => (record.date ?? '') <= isms.today,
    );
    return (held?.map(({ record }) => record.id) ?? [undefined]).flatMap((subjectId) => {
      const approval = approvalCovering(definition, isms.records, subjectId);
      const records = approval && frozen.get(approval.id);
      const source = {
        isms,
        wording,
        subjectId,
        ...(definition.looksBack && { changes }),
        ...(approval && records && asApproved(approval, records)),
      };
      return formatsOf(definition).map((format) => reportFile(definition, format, source));
    });
  });
  // A year of changes is for filtering, not for reading page by page.
  const log = reportFile(changesReport, 'xlsx', { isms, wording, changes });
  return [...reports, changes ? log : { type: 'unreadable', names: log.names }];
}

function approvedVersion(approval: Approval, { isms, wording, frozen }: PackSource): Named[] {
  const { t } = wording;
  const records = frozen.get(approval.id);
  const subject = isms.records.findStored(approval.subjectId);
  const name = present([
    t(`approvals.subjects.${approval.subjectKind}`),
    subject && refOf(subject.record),
    `${t('fields.version')} ${approval.version}`,
  ]).join(' ');
  const definition = reportApproving(approval.subjectKind);
  if (!definition)
    return approval.keptFiles.map((file) => ({ type: 'file', file, names: [name, file.name] }));
  if (!records) return [{ type: 'unreadable', names: [name] }];
  return [reportFile(definition, 'pdf', { wording, ...asApproved(approval, records) })];
}

const evidence = (records: Records): Named[] =>
  inNumberOrder('documents', records).flatMap(({ id, ref, folder, attachments }) =>
    attachments.map((file): Named => ({
      type: 'file',
      file,
      documentId: id,
      names: [...folderNames(folder), `${ref} ${file.name}`],
    })),
  );

/** Every file that belongs in the audit pack, and where it lies. */
export function planPack(source: PackSource): PackItem[] {
  const { records } = source.isms;
  const pathFor = pathGiver();
  const placed = (part: PackPart, contents: Named[]): PackItem[] =>
    contents.map(({ names, ...content }) => ({
      ...content,
      part,
      path: pathFor(source.wording.t(`auditPack.parts.${part}`), ...names),
    }));
  const approvals = sortedBy(records.all('approvals'), (approval) => approval.approvedAt);
  const items = [
    ...placed('reports', currentReports(source)),
    ...placed(
      'approved',
      approvals.flatMap((approval) => approvedVersion(approval, source)),
    ),
    ...placed('evidence', evidence(records)),
  ];

  const bytes = items.reduce((sum, item) => sum + (item.type === 'file' ? item.file.size : 0), 0);
  if (items.length > limits.files || bytes > limits.gigabytes * 2 ** 30)
    throw new Failure('auditPack.tooLarge', limits);
  return items;
}

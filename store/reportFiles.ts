import type { Approval } from '@/domain/approvals/approval';
import { dateOf, type Day } from '@/domain/calendar';
import type { HistoryEntry } from '@/domain/history/entry';
import type { Records } from '@/domain/records/Records';
import { approvalCovering, asApproved } from '@/domain/reports/approved';
import type { Report } from '@/domain/reports/model';
import {
  type Changes,
  composeReport,
  fileNameOf,
  type ReportDefinition,
  type ReportFormat,
  type ReportSource,
} from '@/domain/reports/report';
import { sheetsOf } from '@/domain/reports/sheets';
import { currentSince } from '@/domain/risks/criteria';
import type { Bytes } from '@/lib/blobs/BlobStore';
import type { Services } from '@/lib/services';
import { writeXlsx } from '@/lib/spreadsheet/background';
import { spreadsheetMimes } from '@/lib/spreadsheet/formats';

import { approvedRecords } from './approvals';
import type { Workspace } from './openWorkspace';

export interface ReportMeans {
  services: Pick<Services, 'pdf' | 'files'>;
  workspace: Pick<Workspace, 'isms' | 'blobs'> & { history: Pick<Workspace['history'], 'all'> };
}

const mimes: Record<ReportFormat, string> = { pdf: 'application/pdf', xlsx: spreadsheetMimes.xlsx };

/** The records as they were approved, unless the snapshot is lost, damaged or out of reach. */
export const readFrozen = (
  approval: Approval,
  { blobs }: ReportMeans['workspace'],
): Promise<Records | undefined> => approvedRecords(approval, blobs).catch(() => undefined);

export async function readChanges(since: Day, { history }: ReportMeans['workspace']): Promise<Changes> {
  const start = dateOf(since).getTime();
  const parts: HistoryEntry[][] = [];
  for await (const part of history.all()) parts.push(part.filter((entry) => Date.parse(entry.at) >= start));
  return { since, entries: parts.flat() };
}

export async function renderReport(
  report: Report,
  format: ReportFormat,
  { services, workspace }: ReportMeans,
): Promise<Bytes> {
  if (format === 'xlsx') return writeXlsx(sheetsOf(report), report.language);
  // A logo that cannot be fetched just now must not hold a report back.
  const bytes = report.logo && (await workspace.blobs.get(report.logo.hash).catch(() => undefined));
  return services.pdf.render(report, report.logo && bytes && { ...report.logo, bytes });
}

/**
 * Hands a report to the user, and answers with the file's name. While an approval stands, the report is that
 * version, printed from its snapshot: a version number never appears on anything but what was approved.
 */
export async function saveReport(
  definition: ReportDefinition,
  format: ReportFormat,
  given: ReportSource,
  means: ReportMeans,
): Promise<string> {
  const standing = given.approval
    ? undefined
    : approvalCovering(definition, given.isms.records, given.subjectId);
  const frozen = standing && (await readFrozen(standing, means.workspace));
  const changes = definition.looksBack
    ? await readChanges(currentSince(given.isms), means.workspace).catch(() => undefined)
    : given.changes;
  const source = { ...given, changes, ...(standing && frozen && asApproved(standing, frozen)) };
  const name = fileNameOf(definition, format, source);
  const bytes = await renderReport(composeReport(definition, source), format, means);
  await means.services.files.save({ name, mime: mimes[format], parts: [bytes] });
  return name;
}

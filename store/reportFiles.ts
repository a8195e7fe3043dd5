import type { Report } from '@/domain/reports/model';
import type { ReportFormat } from '@/domain/reports/report';
import { sheetsOf } from '@/domain/reports/sheets';
import type { BlobStore, Bytes } from '@/lib/blobs/BlobStore';
import type { Pdf } from '@/lib/pdf/Pdf';
import { writeXlsx, xlsxMime } from '@/lib/spreadsheet/writeXlsx';

export const reportMimes: Record<ReportFormat, string> = { pdf: 'application/pdf', xlsx: xlsxMime };

export async function renderReport(
  report: Report,
  format: ReportFormat,
  { pdf, blobs }: { pdf: Pdf; blobs: Pick<BlobStore, 'get'> },
): Promise<Bytes> {
  if (format === 'xlsx') return writeXlsx(sheetsOf(report), report.language);
  // A logo that cannot be fetched just now must not hold a report back.
  const bytes = report.logo && (await blobs.get(report.logo.hash).catch(() => undefined));
  return pdf.render(report, report.logo && bytes && { mime: report.logo.mime, bytes });
}

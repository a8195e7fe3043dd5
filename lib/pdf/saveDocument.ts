import type { PDFDocument } from '@cantoo/pdf-lib';

import { present } from '@/domain/collections';
import type { Report } from '@/domain/reports/model';
import { wordingFor } from '@/domain/wording/wording';
import type { Bytes } from '@/lib/blobs/BlobStore';

export async function saveDocument(document: PDFDocument, report: Report): Promise<Bytes> {
  document.setTitle(present([report.title, report.subject]).join(': '), { showInWindowTitleBar: true });
  document.setAuthor(report.organisation);
  document.setCreator(wordingFor(report.language).t('common.appName'));
  document.setLanguage(report.language);
  return new Uint8Array(await document.save({ objectsPerTick: 1_000 }));
}

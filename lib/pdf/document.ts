import { PDFDocument, type PDFImage } from '@cantoo/pdf-lib';

import { present } from '@/domain/collections';
import { Failure } from '@/domain/failure';
import type { Report } from '@/domain/reports/model';
import { wordingFor } from '@/domain/wording/wording';
import type { Bytes } from '@/lib/blobs/BlobStore';

import type { Logo } from './Pdf';

export const embedLogo = (document: PDFDocument, { mime, bytes }: Logo): Promise<PDFImage> =>
  (mime === 'image/png' ? document.embedPng(bytes) : document.embedJpg(bytes)).catch((cause: unknown) => {
    throw new Failure('reports.logo.damaged', undefined, { cause });
  });

export async function checkLogo(logo: Logo): Promise<void> {
  await embedLogo(await PDFDocument.create(), logo);
}

export async function saveDocument(document: PDFDocument, report: Report): Promise<Bytes> {
  document.setTitle(present([report.title, report.subject]).join(': '), { showInWindowTitleBar: true });
  document.setAuthor(report.organisation);
  document.setCreator(wordingFor(report.language).t('common.appName'));
  document.setLanguage(report.language);
  return new Uint8Array(await document.save({ objectsPerTick: 1_000 }));
}

import { grayscale, PDFDocument, StandardFonts } from '@cantoo/pdf-lib';

import type { Report } from '@/domain/reports/model';
import { wordingFor } from '@/domain/wording/wording';
import type { Bytes } from '@/lib/blobs/BlobStore';

import { saveDocument } from '../saveDocument';
import { footerY, margins } from '../theme';

/** A web view cannot count its pages. The footer holds only the app's own words, which Helvetica covers. */
export async function stampFooters(printed: Bytes, report: Report): Promise<Bytes> {
  const { t } = wordingFor(report.language);
  const document = await PDFDocument.load(printed);
  const font = await document.embedFont(StandardFonts.Helvetica);
  const style = { font, size: 8, color: grayscale(0.38), y: footerY };
  const pages = document.getPages();

  pages.forEach((page, index) => {
    const pageNumber = t('reports.page', { page: index + 1, pages: pages.length });
    const x = page.getWidth() - margins.right - font.widthOfTextAtSize(pageNumber, style.size);
    page.drawText(`${report.title} · ${report.edition}`, { ...style, x: margins.left });
    page.drawText(pageNumber, { ...style, x });
  });
  return saveDocument(document, report);
}

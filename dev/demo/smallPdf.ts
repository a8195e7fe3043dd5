import { PageSizes, PDFDocument } from '@cantoo/pdf-lib';

import type { StoredFile } from '@/domain/records/files';
import type { Bytes } from '@/lib/blobs/BlobStore';

import type { Scenario } from '../Scenario';

/** One page, with the same bytes in every run. */
export async function smallPdf(title: string, text: string): Promise<Bytes> {
  const document = await PDFDocument.create({ updateMetadata: false });
  const page = document.addPage(PageSizes.A4);
  page.drawText(title, { x: 60, y: 760, size: 20 });
  page.drawText(text, { x: 60, y: 720, size: 12, lineHeight: 18, maxWidth: 475 });
  page.drawText('A fictional example', { x: 60, y: 50, size: 9 });
  return new Uint8Array(await document.save());
}

export const attachedPdf = (scenario: Scenario, title: string, pdf: Bytes): StoredFile => ({
  name: `${title}.pdf`,
  mime: 'application/pdf',
  ...scenario.keep(pdf),
});

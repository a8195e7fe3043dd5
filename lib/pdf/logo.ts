import { PDFDocument, type PDFEmbeddedPage, type PDFPage } from '@cantoo/pdf-lib';

import { Failure } from '@/domain/failure';

import type { Logo, Pdf } from './Pdf';

async function pageShowing({ mime, bytes }: Omit<Logo, 'hash'>): Promise<PDFPage> {
  try {
    const document = await PDFDocument.create();
    const image = await (mime === 'image/png' ? document.embedPng(bytes) : document.embedJpg(bytes));
    const page = document.addPage([image.width, image.height]);
    page.drawImage(image);
    await document.flush();
    return page;
  } catch (cause) {
    throw new Failure('reports.logo.damaged', undefined, { cause });
  }
}

export const checkLogo: Pdf['checkLogo'] = async (logo) => void (await pageShowing(logo));

let latest: { hash: string; page: PDFPage } | undefined;

/** Decoding a large PNG takes a second, so it is done once and not for each report of an audit pack. */
export async function embedLogo(document: PDFDocument, logo: Logo): Promise<PDFEmbeddedPage> {
  if (latest?.hash !== logo.hash) latest = { hash: logo.hash, page: await pageShowing(logo) };
  return document.embedPage(latest.page);
}

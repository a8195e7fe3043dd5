import fontkit, { type Font } from '@cantoo/fontkit';
import { PDFDocument, type PDFEmbeddedPage } from '@cantoo/pdf-lib';

import { derived, present } from '@/domain/collections';
import type { Report } from '@/domain/reports/model';
import { type Wording, wordingFor } from '@/domain/wording/wording';
import type { Bytes } from '@/lib/blobs/BlobStore';

import { embedLogo } from '../logo';
import type { Logo } from '../Pdf';
import { saveDocument } from '../saveDocument';
import { colors, footerY, logoBox, margins, pageSize } from '../theme';
import { drawBlock, drawFacts } from './drawBlock';
import { Flow } from './Flow';
import { type FontFiles, Typeface } from './Typeface';

/** Once for all reports, since parsing takes longer than drawing a short one. */
const parseFont = derived((file: Uint8Array) => {
  const font = fontkit.create(file) as Font;
  // A glyph that fontkit first meets inside another, as u in ü, would lose its character for copying and search.
  for (const codePoint of font.characterSet) font.glyphForCodePoint(codePoint);
  return font;
});

function drawCover(flow: Flow, report: Report, logo: PDFEmbeddedPage | undefined): void {
  const { height } = flow.size;
  flow.canvas.box({ x: 0, y: 0, width: 14, height }, colors.accent);
  if (logo) {
    const size = logo.scale(Math.min(logoBox.width / logo.width, logoBox.height / logo.height));
    flow.canvas.page.drawPage(logo, { ...size, x: flow.left, y: height - margins.top - size.height });
  }
  flow.y = height * 0.28;
  flow.write(report.organisation, 'organisation');
  flow.y += 4;
  flow.write(report.title, 'title');
  flow.y += 8;
  if (report.subject) flow.write(report.subject, 'heading');
  flow.write(report.purpose, 'lead', 480);
  flow.y += 44;
  drawFacts(flow, report.about);
}

/** The two names share one line. The cover holds in full what is shortened here. */
function runningHead(flow: Flow, { organisation, title, subject }: Report) {
  const widthOf = (text: string) => flow.widest(text, 'remark').line;
  function shortened(text: string, room: number) {
    if (widthOf(text) <= room) return text;
    const letters = [...text];
    while (widthOf(`${letters.join('')}…`) > room) letters.pop();
    return `${letters.join('').trimEnd()}…`;
  }
  const room = flow.width - 20;
  const name = present([title, subject]).join(' · ');
  const start = shortened(organisation, Math.max(room / 3, room - widthOf(name) - 1));
  return [start, shortened(name, room - widthOf(start))] as const;
}

function drawMargins(flow: Flow, report: Report, { t }: Wording): void {
  const head = runningHead(flow, report);
  flow.pages.forEach((canvas, index) => {
    const atBothEnds = (y: number, start: string, end: string) => {
      for (const line of flow.lines(start, 'remark')) canvas.text(line, flow.left, y);
      for (const line of flow.lines(end, 'remark')) canvas.text(line, flow.left + flow.width - line.width, y);
    };
    if (index > 0) atBothEnds(26, ...head);
    const pageNumber = t('reports.page', { page: index + 1, pages: flow.pages.length });
    atBothEnds(flow.size.height - footerY - 10, report.edition, pageNumber);
    canvas.flush();
  });
}

export async function drawReport(report: Report, fonts: FontFiles, logo?: Logo): Promise<Bytes> {
  const wording = wordingFor(report.language);
  const document = await PDFDocument.create();
  document.registerFontkit({ create: parseFont });
  const embed = (file: Uint8Array) => document.embedFont(file, { subset: true });
  const spare = await embed(fonts.spare);
  const faces = {
    display: new Typeface(await embed(fonts.display), spare),
    regular: new Typeface(await embed(fonts.regular), spare),
    strong: new Typeface(await embed(fonts.strong), spare),
  };
  const flow = new Flow(document, faces, pageSize(report));

  drawCover(flow, report, logo && (await embedLogo(document, logo)));
  flow.newPage();
  for (const [index, block] of report.blocks.entries())
    await drawBlock(flow, block, report.blocks[index + 1], wording);
  drawMargins(flow, report, wording);
  return saveDocument(document, report);
}

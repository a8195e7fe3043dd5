import { PDFDocument } from '@cantoo/pdf-lib';
import { describe, expect, test } from 'vitest';

import { heading, paragraph, table } from '@/domain/reports/blocks';
import type { Block, Report } from '@/domain/reports/model';
import { onePixelPng } from '@/test/support/files';
import { pagesOf, reportFonts } from '@/test/support/pdf';

import { drawReport } from './draw/drawReport';
import { reportHtml } from './html/reportHtml';
import { stampFooters } from './html/stampFooters';
import { checkLogo } from './logo';

const fonts = reportFonts();

const reportOf = (...blocks: Block[]): Report => ({
  language: 'de',
  organisation: 'Stadtwerke Łódź',
  logo: undefined,
  title: 'Erklärung zur Anwendbarkeit',
  subject: '',
  purpose: 'Zweck',
  about: [['Version', 'Entwurf']],
  edition: 'Entwurf · 08.01.2027',
  landscape: true,
  blocks,
});

const narrowTable = (texts: string[]) =>
  table('Tabelle', texts, [
    ['Begründung', 1, (text) => text],
    ['Rest', 9, () => 'Daneben '.repeat(15)],
  ]);

const drawn = async (...blocks: Block[]) => pagesOf(await drawReport(reportOf(...blocks), fonts));

describe('in a browser', () => {
  test.each([
    'R&D <b>Größe</b> ≥ 5 €',
    'Łukasz, Gül Şahin, Nguyễn, Олена, Σοφία',
    'office (a\\b) -> 3x4 → ✓',
    '• „Größe“ – ǅemal, Ṽ, Ӝ, Ҕ, Ϟ',
    '☒ a⇔b ➔ ★ ⚠ ① Ⅳ 20 ℃',
  ])('%s prints literally', async (text) => expect((await drawn(paragraph(text)))[1]).toContain(text));

  test('Word’s own bullets and arrows, emoji ticks and unusual spaces print as what they look like', async () => {
    const [, page] = await drawn(paragraph('\uf0b7 a\u00a0b\u3000c \uf0e0 d \u{1f86a} \uf0fc ✅ ❌ Ｅ'));
    expect(page).toContain('• a b c → d → ✓ ✔ ✘ E');
  });

  test('a letter can be copied though an earlier report had it only with an accent', async () => {
    await drawn(heading('ÝĴŴ'), paragraph('Text'));
    expect((await drawn(heading('YJW'), paragraph('Text')))[1]).toContain('YJW');
  });

  test('a heading and its lead-in stand on the page where their table starts', async () => {
    const sections = Array.from({ length: 12 }, (_, index) => [
      heading('Kapitel'),
      paragraph('Einleitung'),
      narrowTable(Array(index + 1).fill('Zeile')),
    ]);
    const pages = await drawn(...sections.flat());
    expect(pages.flatMap((page) => page.match(/Kapitel Einleitung Begründung/g) ?? [])).toHaveLength(12);
  });

  test('a heading that its font cannot spell is set in the text’s', async () => {
    expect((await drawn(heading('Каталог'), paragraph('Text')))[1]).toContain('Каталог Text');
  });

  test('a character that no font has prints as its code point, and an invisible one not at all', async () => {
    expect((await drawn(paragraph('Gu\u0308l\u200b\u0000 中')))[1]).toContain('Gül [U+4E2D]');
  });

  test('a cell taller than a page goes on under a repeated header, and loses no word', async () => {
    const words = Array.from({ length: 450 }, (_, index) => `Wort${index}`);
    const paragraphs = [0, 150, 300].map((start) => words.slice(start, start + 150).join(' '));
    const [, ...pages] = await drawn(narrowTable([paragraphs.join('\n\n')]));

    expect(pages.length).toBeGreaterThan(1);
    expect(pages.join(' ').match(/Wort\d+/g)).toEqual(words);
    for (const page of pages) expect(page).toContain('Begründung');
  });

  test('a word wider than its column is broken and not cut', async () => {
    expect((await drawn(narrowTable(['x'.repeat(900)]))).join('').match(/x/g)).toHaveLength(900);
  });

  test('every page names the organisation, the edition and its place', async () => {
    const pages = await drawn(narrowTable(Array.from({ length: 80 }, String)));
    expect(pages.length).toBeGreaterThan(3);
    pages.forEach((page, index) => {
      expect(page).toContain('Stadtwerke Łódź');
      expect(page).toContain(`Entwurf · 08.01.2027 Seite ${index + 1} von ${pages.length}`);
    });
  });

  test('the running head is whole where it fits, and shows where it is shortened', async () => {
    const headWith = async (subject: string) =>
      (await pagesOf(await drawReport({ ...reportOf(), landscape: false, subject }, fonts)))[1];
    expect(await headWith('MR-001 Bewertung des ersten Jahres im Netzbetrieb')).toContain('im Netzbetrieb');
    expect(await headWith('lang '.repeat(50))).toMatch(/^Stadtwerke Łódź Erklärung .* lang \w+…/);
  });

  test('a table names its section again on each page, and leaves no row alone', async () => {
    for (let length = 20; length < 26; length++) {
      const [, ...pages] = await drawn(heading('Serverraum'), narrowTable(Array(length).fill('Zeile')));
      for (const page of pages) expect(page.match(/Zeile/g)!.length).toBeGreaterThan(1);
      if (length === 25) expect(pages[1]).toContain('Serverraum (Fortsetzung) Begründung');
    }
  });

  test('a short table is not split', async () => {
    const sections = Array.from({ length: 8 }, () => [
      heading('Eingabe'),
      narrowTable(Array(6).fill('Zeile')),
    ]);
    expect((await drawn(...sections.flat())).join(' ')).not.toContain('Fortsetzung');
  });

  test('what a group of rows has in common prints once on each page', async () => {
    const steps = table(
      'Plan',
      Array.from({ length: 30 }, (_, index) => index),
      [
        ['Risiko', 1, (step) => (step < 2 ? 'R-001' : 'R-002')],
        ['Schritt', 1, (step) => step],
      ],
    );
    const [, ...pages] = await drawn({ ...steps, groupColumns: 1 });
    expect(pages.map((page) => page.match(/R-\d+/g))).toEqual([['R-001', 'R-002'], ['R-002']]);
  });

  test('a column hands the width that it does not fill to one that would wrap', async () => {
    const lines = table('Tabelle', Array<string>(20).fill('Wort '.repeat(18)), [
      ['Lang', 1, (text) => text],
      ['Kurz', 9, () => 'Ja'],
    ]);
    expect(await drawn(lines)).toHaveLength(2);
  });

  test('a heading never ends a page', async () => {
    const sections = Array.from({ length: 30 }, (_, index) => [
      heading(`Kopf${index}.`),
      paragraph(`Text${index}.`),
    ]);
    const [, ...pages] = await drawn(...sections.flat());
    for (const page of pages) expect(page.match(/(?<=Kopf)\d+/g)).toEqual(page.match(/(?<=Text)\d+/g));
  });

  test('each report with a logo holds the image', async () => {
    const logo = { mime: 'image/png', bytes: new Uint8Array(onePixelPng), hash: 'same' };
    for (const report of [reportOf(), reportOf()])
      expect(Buffer.from(await drawReport(report, fonts, logo)).includes('/Subtype /Image')).toBe(true);
  });

  test('a damaged logo is refused', async () => {
    const bytes = new Uint8Array([0xff, 0xd8, 0xff, 0]);
    await expect(checkLogo({ mime: 'image/jpeg', bytes })).rejects.toThrow('reports.logo.damaged');
  });
});

describe('on a device', () => {
  test('users’ text stays text in the page', () => {
    const text = '<b>"R&D"</b>';
    const html = reportHtml({ ...reportOf(heading(text), narrowTable([text])), organisation: text });
    expect(html).not.toContain('<b>');
    expect(html.split('&#60;b&#62;&#34;R&#38;D&#34;&#60;/b&#62;')).toHaveLength(4);
  });

  test('the printed pages get their footers', async () => {
    const printed = await PDFDocument.create();
    printed.addPage();
    printed.addPage();
    expect(await pagesOf(await stampFooters(new Uint8Array(await printed.save()), reportOf()))).toEqual([
      'Erklärung zur Anwendbarkeit · Entwurf · 08.01.2027 Seite 1 von 2',
      'Erklärung zur Anwendbarkeit · Entwurf · 08.01.2027 Seite 2 von 2',
    ]);
  });
});

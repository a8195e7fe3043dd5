import { strFromU8, unzipSync } from 'fflate';

import { onePixelPng, pdfOf, storedPdf } from '@/test/support/files';
import { pagesOf } from '@/test/support/pdf';
import { reportScenario } from '@/test/support/reportScenario';

import type { Bergfried } from './support/Bergfried';
import { downloadFrom, pickFiles } from './support/files';
import { expect, test } from './support/fixtures';

const exported = async (app: Bergfried, button: string) => (await downloadFrom(app, button)).bytes;

test('the SoA prints its text literally and whole, in the order of its identifiers', async ({ app }) => {
  const { scenario } = reportScenario();
  const words = Array.from({ length: 390 }, (_, index) => `word${index}`);
  const justification = [0, 130, 260].map((start) => words.slice(start, start + 130).join(' ')).join('\n\n');
  scenario.add('controls', {
    ref: 'A.5.10',
    title: 'R&D <b>Größe</b> ≥ 5 €',
    applicable: false,
    justification,
  });
  scenario.add('controls', { ref: 'A.5.2', title: 'Łukasz and Gül' });
  await app.start(scenario, '/soa');

  const pages = await pagesOf(await exported(app, 'Export PDF'));
  const text = pages.join(' ');
  expect(pages[0]).toMatch(/^Example Utilities Statement of applicability .* Version Draft /);
  expect(text).toMatch(/A\.5\.2 Łukasz and Gül Undecided .*A\.5\.10 R&D <b>Größe<\/b> ≥ 5 € No .*A\.8\.13 /);
  expect(text.match(/word\d+/g)).toEqual(words);
  expect(pages.at(-1)).toContain(`Page ${pages.length} of ${pages.length}`);
});

test('a register offers its reports as filtered, and a record its own', async ({ app }) => {
  const { scenario, audit } = reportScenario();
  scenario.add('risks', { title: 'Lost visitor badge', likelihood: 1, impact: 1 });
  await app.start(scenario, '/risks?level=high');

  await app.fromMenu('List actions', 'Reports');
  const [cover, ...pages] = await pagesOf(await exported(app, 'Risk register as PDF'));
  expect(cover).toContain('Filter Level: High');
  expect(pages.join(' ').match(/R-\d+/g)).toEqual(['R-001']);

  for (const [path, button, text] of [
    [`/audits/${audit.id}`, 'Audit report as PDF', 'No restore was ever tested.'],
    ['/scope', 'Context and scope as PDF', 'Running the power grid'],
  ] as const) {
    await app.goto(path);
    await app.press('Record actions');
    expect((await pagesOf(await exported(app, button)))[1]).toContain(text);
  }
});

test('a logo must be an image, and then stands on the cover', async ({ app }) => {
  await app.start(reportScenario().scenario, '/settings');
  const choose = (bytes: Buffer) => pickFiles(app, 'Choose logo', { 'logo.png': bytes });

  await choose(Buffer.from('<html>'));
  await expect(app.message('“logo.png” is not a PNG or JPEG image.')).toBeVisible();
  await choose(onePixelPng);
  await expect(app.message('Logo saved')).toBeVisible();
  await app.goto('/soa');
  expect((await exported(app, 'Export PDF')).includes('/Subtype /Image')).toBe(true);
});

test('after the trial, the audit pack is still made, in either language, and names what is missing', async ({
  app,
}) => {
  const { scenario, document } = reportScenario();
  scenario.set('documents', document.id, { attachments: [storedPdf('lost.pdf', pdfOf(100))] });
  await app.start(scenario, '/risks');
  await app.page.clock.setSystemTime(new Date('2027-01-20T09:00:00'));
  await app.goto('/risks');
  await expect(app.button('New risk')).toBeDisabled();

  await app.goto('/readiness?tab=reports');
  await app.choose('Language of the reports', 'Deutsch');
  const files = unzipSync(await exported(app, 'Create audit pack'));

  expect((await pagesOf(files['Berichte/Risikoregister 2027-01-20.pdf']!)).join(' ')).toContain(
    'Łukasz Wójcik 16 Hoch',
  );
  expect(strFromU8(files['SHA256SUMS.txt']!)).toContain('  Berichte/Risikoregister 2027-01-20.xlsx\n');
  await expect(app.message('Nachweise/IT/Backups/D-001 lost.pdf')).toBeVisible();
});

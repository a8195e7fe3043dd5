import { strFromU8, unzipSync } from 'fflate';
import { expect, test, vi } from 'vitest';

import { hashOf } from '@/dev/memoryStorage';
import { soaSubject } from '@/domain/approvals/approval';
import { keepOutside } from '@/domain/readiness/outsideAnswer';
import { maxFileBytes } from '@/domain/records/files';
import { wordingFor } from '@/domain/wording/wording';
import type { Language } from '@/locales';
import { pdfOf, storedPdf } from '@/test/support/files';
import { reportMeans } from '@/test/support/reportMeans';
import { reportScenario } from '@/test/support/reportScenario';

import { type PackProgress, saveAuditPack } from './auditPack';

vi.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: crypto.subtle.digest.bind(crypto.subtle),
}));

function setUp() {
  const known = reportScenario();
  const tools = reportMeans(known.scenario);
  const run = new AbortController();

  async function file(name: string, size: number) {
    await tools.blobs.put(pdfOf(size));
    return storedPdf(name, pdfOf(size));
  }

  async function pack(language: Language = 'en', onProgress = (_: PackProgress) => {}) {
    const missing = await saveAuditPack(tools.means(), {
      wording: wordingFor(language),
      signal: run.signal,
      onProgress,
    });
    const files = unzipSync([...tools.saved.values()].at(-1)!);
    return { missing, files, index: strFromU8(files['index.html']!) };
  }
  return { ...known, ...tools, run, file, pack };
}

const rowOf = (index: string, title: string) =>
  index.split('\n').find((line) => line.includes(`"row">${title}`));

test.each(['en', 'de'] as const)(
  'every file has its checksum and its link in the index (%s)',
  async (language) => {
    const { scenario, document, file, pack } = setUp();
    scenario.set('documents', document.id, { attachments: [await file('Prüfung #1 & 100%.pdf', 100)] });
    const { files, index, missing } = await pack(language);
    const { 'SHA256SUMS.txt': sums, ...summed } = files;
    const links = [...index.matchAll(/href="([^#"]+)"/g)].map(([, href]) => decodeURIComponent(href!));

    expect(missing).toEqual([]);
    expect(strFromU8(sums!)).toBe(
      Object.entries(summed)
        .map(([path, bytes]) => `${hashOf(bytes)}  ${path}\n`)
        .join(''),
    );
    expect(new Set([...links, 'index.html'])).toEqual(new Set(Object.keys(summed)));
  },
);

test('the index leads from clauses and controls to their evidence', async () => {
  const { scenario, document, file, pack } = setUp();
  scenario.set('documents', document.id, { attachments: [await file('log.pdf', 100)] });
  scenario.add('documents', {
    title: '<i>Policy</i>',
    kind: 'policy',
    attachments: [await file('policy.pdf', 200)],
  });
  const { index } = await pack();

  expect(rowOf(index, 'A.8.13')).toContain('href="Evidence/IT/Backups/D-001%20log.pdf"');
  expect(rowOf(index, '5.2')).toContain('href="Evidence/D-002%20policy.pdf"');
  expect(rowOf(index, '9.2')).toContain('Audit report AU-001 2027-01-08.pdf');
  expect(index).not.toContain('<i>');
});

test('the index says where evidence is kept outside the app', async () => {
  const { scenario, pack } = setUp();
  scenario.write([keepOutside('competenceShown', 'Personnel files')]);
  expect((await pack()).index).toMatch(/Evidence kept elsewhere<\/h2>\n.*7\.2 Skills.*Personnel files/);
});

test('approved versions are packed as they were', async () => {
  const { scenario, control, document, file, pack, approveAsManagement } = setUp();
  scenario.set('documents', document.id, { attachments: [await file('log.pdf', 100)] });
  await approveAsManagement({ kind: 'documents', id: document.id });
  await approveAsManagement(soaSubject);
  scenario.set('documents', document.id, { attachments: [await file('log.pdf', 200)] });
  scenario.set('controls', control.id, { title: 'Retitled' });
  const { files } = await pack();

  expect(files['Approved versions/Document D-001 Version 1/log.pdf']).toEqual(pdfOf(100));
  expect(files['Evidence/IT/Backups/D-001 log.pdf']).toEqual(pdfOf(200));
  expect(
    strFromU8(files['Approved versions/Statement of applicability Version 1 2027-01-08.pdf']!),
  ).toContain('Copies of data');
  expect(strFromU8(files['Reports/Statement of applicability 2027-01-08.pdf']!)).toContain('Retitled');
});

test('lost and altered files are named, and the rest is packed', async () => {
  const { scenario, document, stored, file, pack } = setUp();
  const attachments = [
    await file('lost.pdf', 100),
    await file('altered.pdf', 200),
    await file('whole.pdf', 300),
  ] as const;
  scenario.set('documents', document.id, { attachments, folder: '' });
  stored.delete(attachments[0].hash);
  stored.set(attachments[1].hash, pdfOf(199));
  const { missing, files, index } = await pack();

  expect(missing).toEqual(['Evidence/D-001 lost.pdf', 'Evidence/D-001 altered.pdf']);
  expect(Object.keys(files).filter((path) => path.startsWith('Evidence'))).toEqual([
    'Evidence/D-001 whole.pdf',
  ]);
  expect(rowOf(index, 'A.8.13')).toContain('D-001 lost.pdf <mark>missing</mark>');
});

test('cancelling halfway hands over nothing', async () => {
  const { saved, run, pack } = setUp();
  await expect(pack('en', ({ share }) => void (share > 0.5 && run.abort()))).rejects.toThrow(
    'auditPack.cancelled',
  );
  expect(saved.size).toBe(0);
});

test('more than a ZIP can hold is refused before any work', async () => {
  const { scenario, document, file, pack } = setUp();
  const huge = { ...(await file('scan.pdf', 100)), size: maxFileBytes };
  scenario.set('documents', document.id, { attachments: Array.from({ length: 150 }, () => huge) });
  const onProgress = vi.fn();
  await expect(pack('en', onProgress)).rejects.toThrow('auditPack.tooLarge');
  expect(onProgress).not.toHaveBeenCalled();
});

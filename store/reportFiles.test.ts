import readXlsx from 'read-excel-file/node';
import { expect, test } from 'vitest';

import { soaSubject } from '@/domain/approvals/approval';
import { reportApproving } from '@/domain/reports/catalogue';
import { soaReport } from '@/domain/reports/definitions/soa';
import type { ReportFormat } from '@/domain/reports/report';
import { finalise } from '@/domain/reviews/finalising';
import { wordingFor } from '@/domain/wording/wording';
import { reportMeans } from '@/test/support/reportMeans';
import { reportScenario } from '@/test/support/reportScenario';

import { readChanges, saveReport } from './reportFiles';

function setUp() {
  const known = reportScenario();
  const tools = reportMeans(known.scenario);
  async function exportSoa(format: ReportFormat) {
    const source = { isms: known.scenario.isms, wording: wordingFor('en') };
    const name = await saveReport(soaReport, format, source, tools.means());
    return { name, file: tools.saved.get(name)! };
  }
  return { ...known, ...tools, exportSoa };
}

test('a released SoA prints as it was approved until its table changes, and then as a draft', async () => {
  const { scenario, control, measure, approveAsManagement, exportSoa } = setUp();
  await approveAsManagement(soaSubject);
  const released = await exportSoa('pdf');
  expect(released.name).toBe('Statement of applicability Version 1 2027-01-08.pdf');
  expect(String(released.file)).toContain('["Approved by","Erika Example, Management"]');

  scenario.on('2027-03-01').set('measures', measure.id, { title: 'Renamed later' });
  expect(await exportSoa('pdf')).toEqual(released);

  scenario.set('controls', control.id, { implStatus: 'implemented' });
  expect(String((await exportSoa('pdf')).file)).toMatch(/Draft · 1 Mar 2027.*Renamed later/);
});

test.each(['scope', 'criteria', 'controls', 'audits', 'reviews'] as const)(
  'a snapshot of %s holds all that its report reads',
  async (kind) => {
    const { scenario, audit, review, means, saved, approveAsManagement } = setUp();
    const id = {
      scope: 'scope',
      criteria: 'criteria',
      controls: soaSubject.id,
      audits: audit.id,
      reviews: review.id,
    }[kind];
    async function print() {
      const source = { isms: scenario.isms, wording: wordingFor('en'), subjectId: id };
      return JSON.parse(String(saved.get(await saveReport(reportApproving(kind)!, 'pdf', source, means()))));
    }
    scenario.write((context) => [finalise(review, context)]);

    const { blocks, subject } = await print();
    await approveAsManagement({ kind, id });
    expect(await print()).toMatchObject({ blocks, subject, edition: 'Version 1 · 8 Jan 2027' });
  },
);

test('without its snapshot, a release lends its number to nothing', async () => {
  const { stored, approveAsManagement, exportSoa } = setUp();
  await approveAsManagement(soaSubject);
  stored.clear();
  expect(String((await exportSoa('pdf')).file)).toContain('["Version","Draft"]');
});

test('a workbook names the report above its table, and keeps a formula as text', async () => {
  const { scenario, control, exportSoa } = setUp();
  scenario.set('controls', control.id, { title: '=1+1' });
  const [sheet] = await readXlsx((await exportSoa('xlsx')).file);
  expect(sheet?.data.map((row) => row.slice(0, 2))).toEqual([
    ['Example Utilities · Statement of applicability', null],
    ['As of: 8 Jan 2027 · Version: Draft · Status: Not approved yet', null],
    ['Identifier', 'Title'],
    ['A.8.13', '=1+1'],
  ]);
});

test('changes count from the start of the chosen day', async () => {
  const { scenario, means } = setUp();
  scenario.on('2027-01-07').add('risks');
  const { id } = scenario.on('2027-01-08').add('risks');
  expect((await readChanges('2027-01-08', means().workspace)).entries).toMatchObject([{ id }]);
});

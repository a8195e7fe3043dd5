import { randomBytes } from 'node:crypto';
import { writeFile } from 'node:fs/promises';

import { Scenario } from '@/dev/Scenario';

import type { Bergfried } from './support/Bergfried';
import { pickFiles } from './support/files';
import { expect, test } from './support/fixtures';

const chooseFile = (app: Bergfried, path: string) => pickFiles(app, 'Choose file', path);

const option = (app: Bergfried, name: string) => app.dialog.getByRole('radio', { name, exact: true });

test('an empty register takes a file as it is, in one write that can be undone', async ({ app }) => {
  await app.start(new Scenario(), '/risks');
  await app.press('Import from a spreadsheet');
  await chooseFile(app, 'package.json');
  await expect(app.message('This JSON file is not an OSCAL catalogue')).toBeVisible();

  await chooseFile(app, 'test/fixtures/import/risk-log.csv');
  await expect(option(app, 'New: 3')).toBeVisible();
  await expect(app.message('Ignored columns: Risk Category')).toBeVisible();
  await expect(app.dialog.getByRole('checkbox', { name: 'Also create 2 people' })).toBeChecked();
  await app.press('Import 3 rows');
  await expect(app.row('Phishing')).toContainText('12 Medium');

  await app.press('Undo');
  await expect(app.main.getByText('No risks yet')).toBeVisible();
});

test('a large import stores nothing while the storage is full, and everything after that', async ({
  app,
}) => {
  const path = test.info().outputPath('risks.csv');
  const rows = Array.from(
    { length: 2_000 },
    (_, at) => `Outage ${at};${randomBytes(1_500).toString('base64')}`,
  );
  await writeFile(path, ['Risk;Description', ...rows].join('\n'));
  const browser = await app.page.context().newCDPSession(app.page);
  await browser.send('Storage.overrideQuotaForOrigin', { origin: app.origin, quotaSize: 1_000_000 });
  await app.start(new Scenario(), '/risks');
  await app.press('Import from a spreadsheet');
  await chooseFile(app, path);
  await app.press('Import 2,000 rows');
  await expect(app.message('The device could not store the change')).toBeVisible();
  await expect(option(app, 'New: 2,000')).toBeVisible();

  await browser.send('Storage.overrideQuotaForOrigin', { origin: app.origin });
  await app.press('Import 2,000 rows');
  await expect(app.message('2,000 risks imported')).toBeVisible();
  await app.page.reload();
  await expect(app.main.getByText('2,000 risks')).toBeVisible();
});

test('pasted rows wait for an answer, and a column can be assigned', async ({ app }) => {
  await app.start(new Scenario(), '/measures');
  await app.fromMenu('List actions', 'Import');
  await app.fill(
    'Or paste rows from a spreadsheet',
    'Task\tDeadline\tChampion\nTest the backup\t03/04/2027\tTom Lee',
  );
  await app.press('Continue');
  await expect(app.message('1 question is open')).toBeVisible();
  await expect(app.button('Import')).toBeDisabled();

  await app.press('Due date: how are values like “03/04/2027” meant?');
  await option(app, 'Saturday, 3 April 2027').click();
  await app.press('Assign columns');
  await app.press('Champion: Do not import');
  await option(app, 'Responsible person').click();
  await app.press('Import 1 row');

  await expect(app.row('Test the backup')).toContainText('3 Apr 2027');
  await app.row('Test the backup').click();
  await expect(app.button('Responsible person: Tom Lee')).toBeVisible();
});

test('a list is exported as filtered, and the workbook is read back as unchanged', async ({ app }) => {
  const scenario = new Scenario();
  scenario.add('risks', { title: '=1+1', likelihood: 4, impact: 5 });
  scenario.add('risks', { title: 'Dust', likelihood: 1, impact: 1 });
  await app.start(scenario, '/risks?level=high');
  const downloading = app.page.waitForEvent('download');
  await app.fromMenu('List actions', 'Export to Excel (XLSX)');
  const download = await downloading;
  expect(download.suggestedFilename()).toBe('Risks 2027-01-08.xlsx');

  await app.fromMenu('List actions', 'Import');
  await chooseFile(app, await download.path());
  await expect(option(app, 'Unchanged: 1')).toBeChecked();
  await expect(app.button('Import')).toBeDisabled();
});

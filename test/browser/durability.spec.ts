import { randomBytes } from 'node:crypto';

import { entryOf } from '@/domain/records/types';
import { backupOf, restoreInMemory, smallIsms } from '@/test/support/backups';

import { downloadFrom, exportBackup, pickFiles } from './support/files';
import { expect, test } from './support/fixtures';
import { closeWhileWriting, filledDatabases, newTab, onDisk } from './support/storage';

test('the page closes during a save: what was shown as saved is there, and the rest is still a draft', async ({
  app,
}) => {
  await app.start(smallIsms(), '/risks');
  await app.row('Ransomware').click();
  await app.choose('Likelihood', 5);
  await app.save();
  await app.fill('Title', 'Extortion');

  const next = await closeWhileWriting(app, () => app.press('Save'), '/risks');
  await expect(next.row('Ransomware')).toContainText('20 High');
  await next.row('Ransomware').click();
  await expect(next.field('Title')).toHaveValue('Extortion');
});

test('the page closes during an import: none of it is applied', async ({ app }) => {
  const rows = Array.from(
    { length: 600 },
    (_, index) => `Imported risk ${index},Imported asset ${index % 3}`,
  );
  await app.start(smallIsms(), '/risks');
  await app.fromMenu('List actions', 'Import');
  await pickFiles(app, 'Choose file', { 'risks.csv': ['Title,Asset', ...rows].join('\n') });

  const next = await closeWhileWriting(app, () => app.press(/^Import\b/, app.dialog), '/risks');
  await expect(next.row('Ransomware')).toBeVisible();
  expect((await exportBackup(next)).bytes.toString()).not.toContain('Imported');
});

test('the page closes during a restore: the old data is whole, and the half-made copy is erased', async ({
  app,
}) => {
  const backup = await backupOf(smallIsms({ organisation: 'Other Waterworks' }));
  await app.start(smallIsms(), '/settings');

  const next = await closeWhileWriting(
    app,
    () => pickFiles(app, 'Import backup', { 'backup.json': backup }),
    '/settings',
  );
  await expect(next.main).toContainText('Example Utilities');
  await expect.poll(() => filledDatabases(next.page)).toEqual(['bergfried', 'bergfried-seeded']);
});

test('storage is full: the save says so, the input stays, and a backup still works', async ({ app }) => {
  const browser = await app.page.context().newCDPSession(app.page);
  const setQuota = (quotaSize?: number) =>
    browser.send('Storage.overrideQuotaForOrigin', { origin: app.origin, quotaSize });
  const text = randomBytes(36_000).toString('base64');
  await setQuota(400_000);
  await app.start(smallIsms(), '/measures');
  await app.row('Second factor').click();
  await expect(async () => {
    for (let filler = 0; filler < 100; filler += 1)
      await onDisk(app.page, 'bergfried', 'put', randomBytes(12_000).toString('base64'), `filler/${filler}`);
  }).rejects.toThrow();

  await app.fill('Description', text);
  await app.press('Save');
  await expect(app.message('The device could not store the change')).toBeVisible();
  expect((await exportBackup(app)).bytes.toString()).toContain('Second factor');
  await app.press('Done');

  await setQuota();
  await app.openModule('Measures');
  await app.row('Second factor').click();
  await app.save();
  await app.page.reload();
  await expect(app.field('Description')).toHaveValue(text);
});

test('a damaged shard: the rest opens, the damage is named, and its bytes are kept', async ({ app }) => {
  const damaged = '[{"id":"1","title":"Ransomw';
  await app.start(smallIsms());
  await onDisk(app.page, 'bergfried-seeded', 'put', damaged, 'records/risks/0');
  await app.goto('/risks');
  await app.press('New risk');
  await app.save();
  await app.openModule('Measures');
  await expect(app.row('Second factor')).toBeVisible();

  await app.openModule('Dashboard');
  await expect(app.message('damaged and left out: Risks')).toBeVisible();
  const { bytes } = await downloadFrom(app, 'Save damaged data');
  expect(JSON.parse(bytes.toString())).toEqual({ 'records/risks/0': damaged });
});

test('two tabs take turns, and neither overwrites the other', async ({ app }) => {
  await app.start(smallIsms(), '/risks');
  const second = await newTab(app, '/risks');

  for (const [tab, other, title] of [
    [second, app, 'From the second'],
    [app, second, 'From the first'],
  ] as const) {
    await tab.press('Use it here');
    await expect(other.page.getByRole('heading', { name: 'open in another tab' })).toBeVisible();
    await tab.press('New risk');
    await tab.fill('Title', title);
    await tab.save();
  }
  await app.page.reload();
  await expect(app.row(/From the|Ransomware/)).toHaveCount(3);
});

test('a crash in one screen leaves the drawer and the backup working, on a phone too', async ({ app }) => {
  const scenario = smallIsms();
  const broken = { ...scenario.add('documents', { title: 'Broken' }), version: JSON.parse('7') };
  scenario.records = scenario.records.with([entryOf('documents', broken)]);
  await app.page.setViewportSize({ width: 390, height: 844 });
  await app.start(scenario, '/documents');
  await expect(app.main).toContainText('This screen ran into a problem');

  const { bytes } = await exportBackup(app);
  await expect(app.dialog).toContainText('One entry was damaged');
  expect((await restoreInMemory(bytes)).records.all('risks')).toEqual(scenario.records.all('risks'));
});

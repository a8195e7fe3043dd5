import { writeFile } from 'node:fs/promises';

import { hashOf } from '@/dev/memoryStorage';
import { backupOf, restoreInMemory, smallIsms } from '@/test/support/backups';
import { pdfOf } from '@/test/support/files';

import { Bergfried } from './support/Bergfried';
import { downloadFrom, exportBackup, pickFiles } from './support/files';
import { expect, test } from './support/fixtures';

test('on a fresh install a 24 MB PDF keeps its hash, and a missing attachment is named', async ({
  app,
  browser,
}) => {
  const report = pdfOf(24 * 1024 * 1024);
  await writeFile(test.info().outputPath('Report.pdf'), report);
  await app.start(smallIsms(), '/documents');
  await app.row('Policy').click();
  await pickFiles(app, 'Add file', test.info().outputPath('Report.pdf'));
  await app.save();
  const { path } = await exportBackup(app);
  await expect(app.dialog).toContainText('Policy.pdf (D-001)');

  const fresh = new Bergfried(await browser.newPage(), app.origin);
  await fresh.goto('/');
  await pickFiles(fresh, 'Import backup', path);
  await expect(fresh.dialog).toContainText('Policy.pdf (D-001)', { timeout: 60_000 });
  await fresh.press('Restore');
  await fresh.openModule('Documents & evidence');
  await fresh.row('Policy').click();
  expect(hashOf((await downloadFrom(fresh, 'Save a copy of Report.pdf')).bytes)).toBe(hashOf(report));
  await fresh.page.close();
});

test('a truncated file, an HTML file and a newer version each name the cause, and the old data is whole', async ({
  app,
}) => {
  const other = (await backupOf(smallIsms({ organisation: 'Other Waterworks' }))).toString();
  await app.start(smallIsms(), '/settings');

  for (const [cause, text] of Object.entries({
    'the file ends too early': other.slice(0, -100),
    'not a Bergfried backup': '<!doctype html><title>Sign in</title>',
    'newer version of Bergfried': other.replace('"version":1', '"version":2'),
  })) {
    await pickFiles(app, 'Import backup', { 'backup.json': text });
    await expect(app.dialog.getByRole('alert')).toContainText(cause);
    await app.press('Cancel');
  }
  await app.page.reload();
  await expect(app.main).toContainText('Example Utilities');

  await pickFiles(app, 'Import backup', { 'backup.json': other });
  await app.press('Replace everything');
  await expect(app.main).toContainText('Other Waterworks');
});

test('a backup with a passphrase opens with that passphrase only', async ({ app }) => {
  const passphrase = 'four words at least';
  await app.start(smallIsms(), '/settings');
  await app.press('Export backup');
  await app.dialog.getByRole('checkbox', { name: 'Protect with a passphrase' }).click();
  await app.fill('Passphrase', passphrase);
  await app.press('Export');
  await expect(app.message('The two passphrases differ')).toBeVisible();
  await app.fill('Repeat passphrase', passphrase);
  const { bytes } = await downloadFrom(app, 'Export');
  await app.press('Done');
  expect(bytes.toString()).not.toContain('Ransomware');
  expect((await restoreInMemory(bytes, passphrase)).records.all('risks')).toHaveLength(1);

  await pickFiles(app, 'Import backup', { 'backup.json': bytes });
  await app.fill('Passphrase', 'four words at most');
  await app.press('Continue');
  await expect(app.message('The passphrase is wrong')).toBeVisible({ timeout: 30_000 });
  await app.fill('Passphrase', passphrase);
  await app.press('Continue');
  await app.press('Replace everything');
  await expect(app.message('Backup restored')).toBeVisible();
});

test('after 30 days without a backup the dashboard asks for one, also when read-only', async ({ app }) => {
  await app.start(smallIsms());
  await app.page.clock.setSystemTime('2027-02-09T09:00:00');
  await app.page.reload();
  await expect(app.message('You have no backup yet')).toBeVisible();

  await app.press('Export backup');
  await downloadFrom(app, 'Export');
  await expect(app.message('You have no backup yet')).toBeHidden();
});

import { policyPdf, smallIsms } from '@/test/support/backups';

import { exportBackup, pickFiles } from '../support/files';
import { expect, test } from '../support/fixtures';

test('check 12: after export, reset and import, all records are back with the same ids', async ({ app }) => {
  const scenario = smallIsms();
  await app.start(scenario, `/documents/${scenario.records.all('documents')[0]!.id}`);
  await pickFiles(app, 'Add file', { 'Policy.pdf': policyPdf });
  await expect(app.button('Add file')).toHaveAttribute('aria-busy', 'false');
  const first = await exportBackup(app);
  expect(first.name).toBe('Bergfried Example Utilities 2027-01-08.json');
  await expect(app.main).toContainText('Last backup: 8 Jan 2027');

  await app.press('Reset app');
  await app.press('Erase everything');
  await expect(app.button('Create workspace')).toBeVisible();
  await expect(app.page).toHaveURL(`${app.origin}/`);
  await app.page.reload();

  await pickFiles(app, 'Import backup', { [first.name]: first.bytes });
  await expect(app.dialog.getByRole('row', { name: 'Risks 1' })).toBeVisible();
  await app.press('Restore');
  await expect(app.message('Backup restored')).toBeVisible();
  await app.goto(`/risks/${scenario.records.all('risks')[0]!.id}`);
  await expect(app.detail.getByRole('heading', { name: 'Ransomware' })).toBeVisible();

  const [before, after] = [first, await exportBackup(app)].map(({ bytes }) => JSON.parse(bytes.toString()));
  for (const { kind, record } of scenario.entries)
    expect(after[kind]).toContainEqual(expect.objectContaining({ id: record.id }));
  expect({ ...after, history: new Set(after.history) }).toEqual({
    ...before,
    history: new Set(before.history),
    workspace: { ...before.workspace, exportedAt: expect.any(String) },
  });
});

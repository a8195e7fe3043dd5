import { Scenario } from '@/dev/Scenario';
import { reportScenario } from '@/test/support/reportScenario';

import { expect, test } from './support/fixtures';

test('93 controls are decided in one step, with one justification, and that can be undone', async ({
  app,
  page,
}) => {
  const scenario = new Scenario();
  for (let number = 1; number <= 93; number++) scenario.add('controls', { ref: `C.${number}` });
  await app.start(scenario, '/soa');
  await app.press('Select several');
  await page.getByRole('checkbox', { name: 'All 93 shown' }).click();
  await app.press('Edit 93');
  await app.press('Applicable', app.dialog);
  await app.choose('Applicable', 'No');
  await expect(app.dialog).toContainText('93 records will be left as they are');
  await expect(app.button('Change')).toBeDisabled();

  await app.fill('Justification', 'We build no software');
  await app.press('Change 93 records');
  await expect(app.main.getByRole('list')).toContainText('We build no software');
  await app.press('Undo');
  await expect(app.main.getByRole('list')).not.toContainText('We build no software');
});

test('a new owner is announced to end an acceptance, and a copy carries none', async ({ app, page }) => {
  const { scenario, risk } = reportScenario();
  await app.start(scenario, `/risks/${risk.id}`);
  await app.fromMenu('Record actions', 'Duplicate');
  await app.save();
  await expect(app.row('R-002')).toContainText('In treatment');

  await app.press('Select several');
  for (const name of ['R-001', 'R-002']) await page.getByRole('checkbox', { name }).press('Space');
  await app.press('Edit 2');
  await app.press(/owner/i, app.dialog);
  await app.link('Risk owner', 'Erika Example');
  await expect(app.dialog).toContainText(/This ends the acceptance of one risk.*R-001/);
  await app.press('Change 2 records');
  await expect(page.getByRole('checkbox', { name: 'R-001' })).toContainText('Assessed');
});

test('deleting from the tree names what loses a link', async ({ app, page }) => {
  await app.start(reportScenario().scenario, '/assets');
  await app.press('Select several');
  for (const name of [/^Customer data/, /^Grid plans/]) await page.getByRole('checkbox', { name }).click();
  await app.press('Edit 2');
  await app.press('Delete', app.dialog);
  await expect(app.dialog).toContainText(/One record will lose a link.*File server/);
  await app.press('Delete 2 records');
  await app.press('Stop selecting');
  await expect(app.row(/./)).toHaveText([/File server/]);
});

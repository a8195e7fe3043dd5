import { pagesOf } from '@/test/support/pdf';
import { reportScenario } from '@/test/support/reportScenario';

import { downloadFrom } from './support/files';
import { expect, test } from './support/fixtures';

test('the history names a change, and one tap shows the risk as it stood in November', async ({ app }) => {
  const { scenario, risk } = reportScenario();
  await app.start(scenario, `/risks/${risk.id}`);
  await app.choose('Likelihood', 5);
  await app.save();
  await app.openTab('History');
  await expect(app.detail.getByRole('article').first()).toContainText(
    /Erika Example.*ISMS officer · 8 Jan 2027.*Likelihood.*Before.*4 Likely.*After.*5 Almost certain/,
  );

  await app.press('Nov 2026');
  await expect(app.dialog).toContainText(/30 Nov 2026.*16 High.*Accepted/);
});

test('a deleted measure leaves a gap in the chain, which restoring it closes', async ({ app }) => {
  const { scenario, risk, measure } = reportScenario();
  scenario.set('measures', measure.id, { deleted: true });
  await app.start(scenario, `/risks/${risk.id}?tab=connections`);
  await expect(app.detail.getByRole('group', { name: 'Measures' })).toHaveText('No measure');

  await app.fromMenu('List actions', 'Deleted records');
  await app.openTab('All modules');
  await app.press('Restore M-001 Keep offline backups');
  await app.press('Close');

  await app.detail.getByRole('link', { name: 'Document: D-001 Restore log' }).click();
  await expect(app.field('Title')).toHaveValue('Restore log');
});

test('release 1 of the SoA still prints as it was approved after more edits', async ({ app, page }) => {
  const { scenario, control } = reportScenario();
  scenario.set('controls', control.id, { justification: 'Data must survive' });
  await app.start(scenario, `/soa/${control.id}`);
  await app.press(/^Approvals/);
  await app.press('Approve');
  await expect(app.dialog.getByRole('alert')).toContainText('Only management approves this.');
  await expect(app.button('Sign and approve')).toBeDisabled();
  await app.press('Act as management');
  await app.press('Sign and approve');
  await expect(app.button('Approvals: Approved')).toContainText('Version 1 of 8 Jan 2027');

  await app.fill('Justification', 'The insurer demands it');
  await app.save();
  await page.reload();
  await app.press('Approvals: Changed since approval');
  await expect(app.dialog).toContainText(
    /A\.8\.13.*Before.*Data must survive.*After.*The insurer demands it/,
  );

  const { bytes } = await downloadFrom(app, /^Version 1.*PDF/);
  const printed = (await pagesOf(bytes)).join(' ');
  expect(printed).toMatch(/Erika Example, Management.*Data must survive/);
  expect(printed).not.toContain('insurer');
});

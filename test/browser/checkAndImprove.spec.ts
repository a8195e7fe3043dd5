import { Scenario } from '@/dev/Scenario';

import { expect, test } from './support/fixtures';

test('an "at most" objective shows its progress, and a half-typed measurement is kept', async ({ app }) => {
  await app.start(undefined, '/objectives');
  await app.press('New objective');
  await app.fill('Objective', 'Fewer phishing clicks');
  await app.choose('Direction', 'At most');
  await app.fill('Target value', '5');
  await app.fill('Baseline', '20');
  await app.save();

  await app.press('Log measurement');
  await app.fill('Measured value', 'ten');
  await app.press('Save', app.dialog);
  await expect(app.field('Measured value')).toHaveAttribute('aria-invalid', 'true');
  await app.fill('Measured value', '10,0');
  await app.press('Close', app.dialog);
  await app.press('Log measurement');
  await app.press('Save', app.dialog);

  await expect(app.row('Fewer phishing clicks')).toContainText('67 %');
  await expect(app.detail.getByRole('img', { name: '10 on 8 Jan 2027, target at most 5' })).toBeVisible();
});

test('management finalises a review, which freezes it while its decision can still raise an action', async ({
  app,
}) => {
  const scenario = new Scenario();
  scenario.add('incidents', { title: 'Outage' });
  await app.start(scenario, '/reviews');
  await app.press('New review');
  await app.fill('Date', '8/1/2027');
  await app.fill('What was measured', 'One outage.');
  await app.press('Add decision');
  await app.press('Add decision');
  await app.fill('Decision 2', 'Hire a second administrator');
  const fact = (name: string) => app.detail.getByRole('row', { name }).getByRole('cell').first();
  await expect(fact('Incidents')).toHaveText('1');

  await app.actAs('Auditor');
  await app.press('Finalise');
  await expect(app.button('Finalise', app.dialog)).toBeDisabled();
  await app.press('Cancel');
  await app.actAs('Management');
  await app.press('Finalise');
  await expect(app.dialog).toContainText('9 inputs are still empty');
  await app.press('Finalise', app.dialog);
  await expect(app.detail).toContainText('Finalised by Erika Example (Management)');
  await expect(app.field('What was measured')).not.toBeEditable();

  await app.press('Raise action');
  await expect(app.field('Action')).toHaveValue('Hire a second administrator');
  await app.page.goBack();
  await expect(app.detail.getByRole('group', { name: 'Decision 1' })).toContainText('CA-001');
  await expect(fact('Improvements raised')).toHaveText('0');
});

test('a finding closes only once the follow-up of its ineffective action has worked', async ({ app }) => {
  const scenario = new Scenario();
  const audit = scenario.add('audits', { date: '2027-01-04' });
  const finding = scenario.add('findings', { auditId: audit.id, text: 'Old accounts' });
  const action = scenario.add('actions', { text: 'Remind HR', sourceId: finding.id });
  await app.start(scenario, `/actions/${action.id}`);
  async function verify(effective: string) {
    await app.choose('Status', 'Done');
    await app.fill('Root cause', 'Nobody tells IT');
    await app.choose('Effective', effective);
    await app.save();
  }

  await verify('No');
  await expect(app.detail.getByRole('link', { name: 'F-001' })).toContainText('Open');
  await app.press('Raise follow-up');
  await expect(app.detail.getByRole('group', { name: 'Follows up' })).toContainText('CA-001');
  await verify('Yes');
  await expect(app.detail.getByRole('link', { name: 'F-001' })).toContainText('Closed');
});

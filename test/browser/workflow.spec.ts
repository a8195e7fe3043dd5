import { reviewInputNames } from '@/domain/reviews/review';
import { wordingFor } from '@/domain/wording/wording';

import { expect, test } from './support/fixtures';

test('an empty workspace is walked through all eleven steps until each shows done', async ({ app }) => {
  test.slow();
  const me = 'Erika Example';
  async function step(name: string, work: () => Promise<unknown>) {
    const card = app.main.getByRole('group', { name, exact: true });
    await expect(card).toContainText('Next step');
    await app.press(`Go: ${name}`);
    await work();
    await app.openModule('Guided workflow');
    await expect(card).toContainText('Done');
  }

  await app.start();
  await app.press('Start the guided workflow');
  await expect(app.main.getByText('Not started')).toHaveCount(11);

  await step('Scope', async () => {
    await app.press('Define the scope');
    await app.fill('Scope statement', 'The power grid');
    await app.fill('Internal issues', 'Few staff');
    await app.fill('External issues', 'Regulation');
    await app.press(/^Add/);
    await app.main.getByRole('textbox', { name: 'Name' }).fill('Customers');
    await app.main.getByRole('textbox', { name: 'Requirement' }).fill('Steady supply');
    await app.main.getByRole('checkbox', { name: 'ISO/IEC 27001' }).check();
    await app.save();
  });
  await step('Assets', async () => {
    await app.press('New asset');
    await app.fill('Name', 'Grid data');
    await app.link('Owner', me);
    await app.save();
    await app.press('New asset');
    await app.fill('Name', 'Server');
    await app.detail.getByRole('radio', { name: 'Secondary' }).click();
    await app.link('Owner', me);
    await app.link('Primary assets', 'Grid data');
    await app.save();
  });
  await step('Threats & vulnerabilities', async () => {
    await app.press('New threat');
    await app.fill('Title', 'Fire');
    await app.link('Assets', 'Server');
    await app.save();
    await app.openTab('Vulnerabilities');
    await app.press('New vulnerability');
    await app.fill('Title', 'No alarm');
    await app.link('Assets', 'Server');
    await app.save();
  });
  await step('Risk assessment', async () => {
    await app.press('New risk');
    await app.link('Asset', 'Server');
    await app.link('Threat', 'Fire');
    await app.link('Risk owner', me);
    await app.choose('Likelihood', 3);
    await app.choose('Impact', 4);
    await app.save();
  });
  await step('Treatment', async () => {
    await app.row('R-001').click();
    await app.choose('Treatment', 'Modify');
    await app.link('Measures', 'Fit an alarm');
    await app.choose('Residual likelihood', 2);
    await app.choose('Residual impact', 3);
    await app.save();
  });
  await step('Acceptance', async () => {
    await app.row('R-001').click();
    await app.press('Accept residual risk');
    await app.fill('Justification', 'Insured');
    await app.press('Sign and accept');
  });
  await step('SoA', async () => {
    await app.press('New control');
    await app.fill('Identifier', 'A.7.5');
    await app.choose('Applicable', 'Yes');
    await app.fill('Justification', 'We run a server room');
    await app.save();
  });
  await step('Objectives', async () => {
    await app.press('New objective');
    await app.fill('Objective', 'Train all staff');
    await app.fill('Metric', 'Share trained');
    await app.fill('Target value', '95');
    await app.fill('Due date', '31/12/2027');
    await app.link('Owner', me);
    await app.save();
    await app.press('Log measurement');
    await app.fill('Measured value', '80');
    await app.press('Save', app.dialog);
  });
  await step('Audit', async () => {
    await app.press('New audit');
    await app.fill('Date', '8/1/2027');
    await app.choose('Status', 'Done');
    await app.press('Add finding');
    await app.fill('Finding', 'Accounts of leavers stay active');
    await app.press('Save', app.dialog);
    await expect(app.dialog).toBeHidden();
    await app.press('Raise action');
    await expect(app.row('CA-001')).toBeVisible();
  });
  await step('Review', async () => {
    await app.press('New review');
    await app.fill('Date', '8/1/2027');
    for (const name of reviewInputNames)
      await app.fill(wordingFor('en').field('reviews', `inputs.${name}`), 'Discussed');
    await app.press('Add decision');
    await app.fill('Decision 1', 'Hire a second administrator');
    await app.save();
  });
  await step('Improvement', async () => {
    await app.row('CA-001').click();
    await app.choose('Status', 'Done');
    await app.fill('Root cause', 'Nobody tells IT');
    await app.choose('Effective', 'Yes');
    await app.save();
  });

  await expect(app.main).toContainText('11 of 11 steps done');
  await app.openModule('Dashboard');
  await expect(app.button('All steps done')).toBeVisible();
});

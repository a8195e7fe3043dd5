import { Scenario } from '@/dev/Scenario';

import { expect, test } from '../support/fixtures';

test('check 2: a risk with likelihood 4 and impact 4 shows score 16, level high and state assessed', async ({
  app,
}) => {
  await app.launch();
  await app.openModule('Risks');
  await app.press('New risk');
  await app.choose('Likelihood', 4);
  await app.choose('Impact', 4);
  await app.save();
  await app.page.reload();

  await expect(app.row('R-001')).toContainText('16 High');
  await expect(app.row('R-001')).toContainText('Assessed');
  await expect(app.detail.getByRole('group', { name: 'Before treatment' })).toContainText('16 High');
});

test('check 5: an officer cannot accept a residual score of 12 with the threshold at 6', async ({ app }) => {
  const scenario = new Scenario();
  const risk = scenario.add('risks', {
    title: 'Ransomware',
    likelihood: 4,
    impact: 4,
    resLikelihood: 3,
    resImpact: 4,
  });
  await app.start(scenario, `/risks/${risk.id}`);

  await app.press('Accept residual risk');
  await expect(app.dialog.getByRole('alert')).toContainText('Residual score 12 is above the threshold of 6');
  await expect(app.button('Sign and accept')).toBeDisabled();
  await app.press('Cancel');
  await expect(app.row('Ransomware')).toContainText('Assessed');

  await app.actAs('Management');
  await app.press('Accept residual risk');
  await expect(app.dialog.getByRole('alert')).toContainText('above the threshold');
  await app.fill('Justification', 'Insured, and a second site is planned.');
  await app.press('Sign and accept');
  await expect(app.row('Ransomware')).toContainText('Accepted');
});

import { Scenario } from '@/dev/Scenario';

import { expect, test } from '../support/fixtures';

const emptyPrompts = [
  ['Context & scope', 'No scope yet', 'Define the scope'],
  ['Assets', 'No assets yet', 'New asset'],
  ['Threats & vulnerabilities', 'No threats yet', 'New threat'],
  ['Risks', 'No risks yet', 'New risk'],
  ['SoA', 'No controls yet', 'New control'],
  ['Objectives', 'No objectives yet', 'New objective'],
  ['Measures', 'No measures yet', 'New measure'],
  ['Documents & evidence', 'No documents yet', 'New document'],
  ['Incidents', 'No incidents yet', 'New incident'],
  ['Audits', 'No audits yet', 'New audit'],
  ['Management reviews', 'No management reviews yet', 'New review'],
  ['Actions', 'No actions yet', 'New action'],
] as const;

test('check 1: a fresh install shows zero counts, and each module shows its empty prompt', async ({
  app,
}) => {
  await app.launch();

  for (const tile of [
    'High risks: 0',
    'Overdue: 0',
    'Controls implemented: 0 / 0',
    /^Readiness checks met: 0 \//,
  ])
    await expect(app.button(tile)).toBeVisible();
  await expect(app.main.getByRole('img', { name: 'Plan 0, Do 0, Check 0, Act 0' })).toBeVisible();
  await expect(app.button(/^Likelihood \d/)).toHaveCount(0);

  for (const [module, prompt, button] of emptyPrompts) {
    await app.openModule(module);
    await expect(app.main.getByRole('heading', { name: prompt })).toBeVisible();
    await expect(app.button(button)).toBeEnabled();
  }
  await app.openModule('My work');
  await expect(app.main.getByRole('heading', { name: 'Nothing is waiting' })).toBeVisible();
});

test('check 10: a planned measure that was due yesterday shows as overdue on the dashboard after a relaunch', async ({
  app,
}) => {
  await app.start(undefined, '/measures/new');
  await app.fill('Title', 'Test the restore');
  await app.fill('Due date', '8/1/2027');
  await app.save();
  await app.openModule('Dashboard');
  await expect(app.button('Overdue: 0')).toBeVisible();

  await app.page.clock.setSystemTime('2027-01-09T09:00:00Z');
  await app.page.reload();
  await expect(app.main.getByRole('group', { name: 'Overdue' })).toContainText(/Test the restore.*Yesterday/);
  await app.press('Overdue: 1');
  await expect(app.row('Test the restore')).toContainText('Overdue');
});

test('a number on the dashboard opens as many records, through a breakdown where it spans kinds', async ({
  app,
}) => {
  const scenario = new Scenario();
  for (const closedReason of ['', '', 'Gone'])
    scenario.add('risks', { likelihood: 3, impact: 5, closedReason });
  scenario.add('risks', { likelihood: 5, impact: 3 });
  scenario.add('controls', { ref: 'A.5.1' });
  await app.start(scenario);

  await app.press('Likelihood 3, impact 5, High: 2 risks');
  await expect(app.row('R-')).toHaveCount(2);
  await app.page.goBack();
  await app.press(/^Plan/);
  await app.dialog.getByRole('link', { name: 'Risks neither accepted nor closed: 3' }).click();
  await expect(app.row('R-')).toHaveCount(3);
});

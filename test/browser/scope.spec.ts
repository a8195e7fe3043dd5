import { Scenario } from '@/dev/Scenario';

import { expect, test } from './support/fixtures';

test('each save of the scope adds a version that can be read and compared', async ({ app }) => {
  await app.start(undefined, '/scope');
  await app.press('Define the scope');
  await app.fill('Scope statement', 'The power grid');
  await app.save();
  await app.fill('Scope statement', 'The gas grid');
  await app.save();

  await app.row('Version 1').click();
  const statement = app.main.getByRole('group', { name: 'Scope statement' });
  await expect(statement).toContainText('The power grid');
  await app.openTab('Compare');
  await expect(statement).toContainText(/Before.*The power grid.*After.*The gas grid/);
});

test('a risk is rated in the words of the criteria, and offered only active people', async ({ app }) => {
  const scenario = new Scenario();
  const leaver = scenario.add('users', { displayName: 'Lena Leaver' });
  await app.start(scenario, `/people/${leaver.id}`);
  await app.fromMenu('Record actions', 'Deactivate');
  await expect(app.row('Lena Leaver')).toContainText('Deactivated');

  await app.openTab('Risk criteria');
  await app.fill('Impact 5: Label', 'Ruinous');
  await app.fill('Impact 5: Definition', 'above a million');
  await app.save();

  await app.goto('/risks/new');
  await app.choose('Impact', 5);
  await expect(app.detail).toContainText('Ruinous: above a million');
  await app.press('Risk owner');
  await expect(app.dialog.getByRole('radio')).toHaveText([/Erika Example/]);
});

import { completeYear } from '@/test/support/completeYear';

import { expect, test } from './support/fixtures';

test('an open check leads to the record that fails it, or is answered with a reference', async ({ app }) => {
  const { scenario, change } = completeYear();
  change('measure', { due: null });
  change('competence', { deleted: true });
  await app.start(scenario);
  await app.press('Readiness checks met: 42 / 44');

  await app.press(/^Open measures have a person/);
  await app.dialog.getByRole('link', { name: 'Hold a drill' }).click();
  await app.fill('Due date', '1/6/2027');
  await app.save();
  await app.page.goBack();
  await expect(app.dialog).toContainText('Your records show this.');
  await app.press('Close', app.dialog);

  await app.press(/evidence of competence/);
  await app.fill('Reference', 'Personnel files');
  await app.press('Save reference');
  await expect(app.button('Remove reference')).toBeVisible();
  await app.goto('/readiness');
  await expect(app.button(/evidence of competence/)).toContainText('Personnel files');
  await expect(app.main).toContainText(/44 of 44 checks met.*1 kept outside the app/);
});

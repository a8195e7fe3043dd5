import { expect, test } from '../support/fixtures';

test('check 6: a control that is not applicable cannot be saved without a justification', async ({ app }) => {
  await app.start(undefined, '/soa');
  await app.press('Create the 93 identifiers');
  await app.row('A.5.3').first().click();
  await app.choose('Applicable', 'No');
  await app.press('Save');

  await expect(app.detail.getByRole('alert')).toContainText('Please justify the exclusion.');
  await expect(app.field('Justification')).toHaveAttribute('aria-invalid', 'true');
  await expect(app.list('Controls')).toContainText('93 undecided');

  await app.fill('Justification', 'One person runs the company.');
  await app.press('Save and go to the next control');
  await expect(app.list('Controls')).toContainText('92 undecided · 1 not applicable');
  await expect(app.detail.getByRole('heading', { name: 'Control A.5.4' })).toBeVisible();
});

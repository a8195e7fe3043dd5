import { expect, test } from '../support/fixtures';

test('check 11: "Raise action" on a saved finding creates one action with source audit, linked both ways', async ({
  app,
}) => {
  await app.start(undefined, '/audits');
  await app.press('New audit');
  await app.fill('Title', 'Spring audit');
  await app.fill('Date', '8/1/2027');
  await app.press('Add finding');
  await app.fill('Finding', 'Accounts of leavers stay active');
  await app.press('Clauses');
  await app.dialog.getByRole('checkbox', { name: '8.1' }).click();
  await app.press('Done', app.dialog);
  await app.press('Save', app.dialog);
  await expect(app.dialog).toBeHidden();
  await expect(app.detail.getByRole('link', { name: 'F-001' })).toContainText('Needs an action');

  await app.button('Raise action').dblclick();
  await expect(app.row('CA-001')).toContainText('Corrective · Audit');
  await app.page.reload();
  await expect(app.row('CA-')).toHaveCount(1);

  await app.detail.getByRole('group', { name: 'Source: Audit' }).getByRole('link', { name: 'F-001' }).click();
  await expect(app.field('Finding')).toHaveValue('Accounts of leavers stay active');
  await expect(app.row('F-001')).toContainText('8.1 · Spring audit');
  await expect(app.detail.getByRole('link', { name: 'CA-001' })).toBeVisible();
});

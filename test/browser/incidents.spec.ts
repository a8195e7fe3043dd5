import { Scenario } from '@/dev/Scenario';

import { expect, test } from './support/fixtures';

test('an incident under § 168 TKG counts down, and the logged notification starts the final month', async ({
  app,
}) => {
  await app.start(new Scenario({ today: '2027-01-29' }), '/incidents');
  await app.page.clock.setSystemTime('2027-01-31T10:00:00+01:00');
  await app.press('New incident');
  await app.fill('Title', 'Core router down');
  await app.page.getByRole('checkbox', { name: '§ 168 TKG' }).click();
  await app.fill('Became aware', '29/1/2027');
  await app.press('Save');
  await expect(app.detail.getByRole('alert')).toContainText('Enter a date and a time.');
  await app.field('Became aware: Time').pressSequentially('17:00');

  const report = (name: string) => app.detail.getByRole('group', { name });
  await expect(report('Early report')).toContainText(/Due 30 Jan 2027, 17:00\s*17 h \d min overdue/);
  await expect(report('Notification')).toContainText('Due 1 Feb 2027, 17:00');
  await app.page.clock.fastForward('02:30:00');
  await expect(report('Notification')).toContainText(/28 h \d+ min left/);

  await app.press('Log report', report('Notification'));
  await app.fill('Reference', 'BNetzA 0113');
  await app.fill('Sent: Time', '23:00');
  await app.press('Save', app.dialog);
  await expect(app.message('This lies in the future.')).toBeVisible();
  await app.fill('Sent: Time', '1115');
  await app.press('Save', app.dialog);
  await expect(app.dialog).toBeHidden();
  await app.page.reload();
  await expect(report('Notification')).toContainText('Sent 31 Jan 2027, 11:15 · BNetzA 0113');
  await expect(report('Final report')).toContainText('Due 28 Feb 2027, 11:15');

  await app.press('Raise action');
  await expect(app.detail.getByRole('group', { name: 'Source: Incident' })).toContainText('IN-001');
});

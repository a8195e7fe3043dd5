import { addDays } from 'date-fns/addDays';

import { Scenario } from '@/dev/Scenario';

import { expect, test } from './support/team';

async function officerAtRisk(startTeam) {
  const scenario = new Scenario();
  scenario.add('risks', { title: 'Ransomware' });
  const { device, logins, signInAs, switches } = await startTeam(scenario);
  const server = await signInAs('officer');
  await server.call('POST /licence/activate', { key: 'TEST-VALID' });
  const app = await device(logins.officer);
  await expect(app.main).toContainText('Licensed to');
  await app.openModule('Risks');
  await app.row('R-001').click();

  const titlesOnServer = async () =>
    (await server.call('GET /sync/pull', { history: 'true' })).rows
      .filter(({ collection }) => collection === 'risks')
      .map(({ data }) => data.title);
  return { app, switches, titlesOnServer };
}

test('a push that gets no answer times out after 15 seconds, stays pending, and arrives once', async ({
  startTeam,
}) => {
  test.slow();
  const { app, switches, titlesOnServer } = await officerAtRisk(startTeam);
  switches.delayMs = 17_000;
  await app.fill('Title', 'Sent slowly');
  await app.save();
  await expect(app.message('Syncing · 1 pending')).toBeVisible();

  await expect(app.message('Offline · 1 pending')).toBeVisible({ timeout: 60_000 });
  await expect(app.row('Sent slowly').getByRole('img', { name: 'Pending' })).toBeVisible();
  switches.delayMs = 0;
  await expect(app.message('All changes synced')).toBeVisible({ timeout: 60_000 });
  expect(await titlesOnServer()).toEqual(['Ransomware', 'Sent slowly']);
});

test('on a phone, the open record shows that its save was refused, and it can be tried again', async ({
  startTeam,
}) => {
  const { app, titlesOnServer } = await officerAtRisk(startTeam);
  await app.page.setViewportSize({ width: 390, height: 844 });
  await app.page.route('**/sync/push', (route) => route.fulfill({ status: 413 }));
  await app.fill('Title', 'Refused at first');
  await app.save();

  await app.press('Review', app.detail);
  await expect(app.dialog).toContainText('larger than the server takes');
  await app.page.unrouteAll();
  await app.press('Try again');
  await expect.poll(titlesOnServer).toEqual(['Ransomware', 'Refused at first']);
});

test('offline, the licence holds on day 14 and not on day 15, and reconnecting brings it back', async ({
  startTeam,
}) => {
  const { app, switches, titlesOnServer } = await officerAtRisk(startTeam);
  const checkedAt = new Date();
  async function restartOnDay(day: number) {
    await app.page.clock.setSystemTime(addDays(checkedAt, day));
    await app.page.reload();
  }
  switches.offline = true;

  await restartOnDay(14);
  await app.fill('Title', 'Edited on day 14');
  await app.save();

  await restartOnDay(15);
  await expect(app.button('New risk')).toBeDisabled();
  await expect(app.message('Offline · 1 pending')).toBeVisible();
  await app.openModule('Dashboard');
  await expect(app.main).toContainText('Connect to it to go on editing');

  switches.offline = false;
  await app.press('Erika Example, ISMS officer');
  await app.press('Sync now');
  await expect(app.main).toContainText('Licensed to');
  await app.openModule('Risks');
  await expect(app.button('New risk')).toBeEnabled();
  expect(await titlesOnServer()).toEqual(['Ransomware', 'Edited on day 14']);
});

import { Scenario } from '@/dev/Scenario';

import type { Bergfried } from '../support/Bergfried';
import { expect, test } from '../support/team';

function twoRisks() {
  const scenario = new Scenario();
  for (const title of ['Ransomware', 'Flood']) scenario.add('risks', { title, likelihood: 2, impact: 2 });
  return scenario;
}

const setOffline = (app: Bergfried, offline: boolean) => app.page.context().setOffline(offline);

async function retitle(app: Bergfried, ref: string, title: string) {
  await app.row(ref).click();
  await app.fill('Title', title);
}

test('check 8: two risks edited offline show as 2 pending, and clear to synced on reconnect', async ({
  startTeam,
}) => {
  const { device, logins } = await startTeam(twoRisks());
  const [tablet, colleague] = [await device(logins.officer), await device(logins.auditor)];
  for (const app of [tablet, colleague]) await app.openModule('Risks');

  await setOffline(tablet, true);
  for (const ref of ['R-001', 'R-002']) {
    await retitle(tablet, ref, `Edited offline, ${ref}`);
    await tablet.save();
    await expect(tablet.row(ref).getByRole('img', { name: 'Pending' })).toBeVisible();
  }
  await expect(tablet.message('Offline · 2 pending')).toBeVisible();

  await setOffline(tablet, false);
  await expect(tablet.message('All changes synced')).toBeVisible();
  await expect(tablet.page.getByRole('img', { name: 'Pending' })).toHaveCount(0);
  await colleague.page.reload();
  await expect(colleague.row('Edited offline')).toHaveCount(2);
  await expect(colleague.button('New risk')).toBeDisabled();
});

test('check 9: the same risk edited on two devices shows the conflict screen, and the chosen values persist', async ({
  startTeam,
}) => {
  const { device, logins } = await startTeam(twoRisks());
  const [first, second] = [await device(logins.officer), await device(logins.officer)];
  for (const app of [first, second]) await app.openModule('Risks');

  await setOffline(second, true);
  await retitle(second, 'R-001', 'Second title');
  await second.choose('Likelihood', 3);
  await second.save();
  await retitle(first, 'R-001', 'First title');
  await first.choose('Likelihood', 4);
  await first.choose('Impact', 5);
  await Promise.all([first.page.waitForResponse('**/sync/push'), first.save()]);
  await setOffline(second, false);

  await expect(second.dialog).toContainText('Erika Example changed this');
  await expect(second.dialog.getByRole('radio', { checked: true })).toHaveText([
    /Mine.*Second title/,
    /Mine.*3/,
    /Server.*5/,
  ]);
  await second.dialog.getByRole('radio', { name: /^Server: 4 / }).click();
  await Promise.all([second.page.waitForResponse('**/sync/push'), second.press('Keep chosen values')]);

  for (const app of [second, first]) {
    await app.page.reload();
    await expect(app.row('Second title')).toContainText('20 High');
  }
});

test('saving a form whose record a colleague has deleted asks first', async ({ startTeam }) => {
  const { device, logins, signInAs } = await startTeam(twoRisks());
  const [app, colleague] = [await device(logins.officer), await signInAs('officer')];
  await app.openModule('Risks');
  await retitle(app, 'R-001', 'Still needed');

  const { id, rev, data } = (await colleague.call('GET /sync/pull')).rows.find(
    (row) => row.collection === 'risks',
  )!;
  const deletion = {
    changeId: 'deletion',
    collection: 'risks' as const,
    id,
    baseRev: rev,
    data: { ...data, deleted: true },
  };
  await colleague.call('POST /sync/push', { protocol: 1, changes: [deletion] });
  await app.press('Erika Example, ISMS officer');
  await app.press('Sync now');
  await expect(app.row('R-001')).toBeHidden();

  await app.press('Save');
  await expect(app.dialog).toContainText('Erika Example deleted this');
  await app.choose('Risk', 'Mine: Kept');
  await app.press('Keep chosen values');
  await expect(app.row('R-001')).toContainText('Still needed');
});

test('an open conflict follows a colleague who saves once more', async ({ startTeam }) => {
  const { device, logins } = await startTeam(twoRisks());
  const [first, second] = [await device(logins.officer), await device(logins.officer)];
  for (const app of [first, second]) await app.openModule('Risks');
  await setOffline(second, true);
  await retitle(second, 'R-001', 'My title');
  await second.save();

  for (const title of ['Their title', 'Their next title']) {
    await setOffline(second, true);
    await retitle(first, 'R-001', title);
    await Promise.all([first.page.waitForResponse('**/sync/push'), first.save()]);
    await setOffline(second, false);
    await expect(second.dialog).toContainText(title);
  }
});

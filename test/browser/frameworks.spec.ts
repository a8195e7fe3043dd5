import { grundschutzScenario } from '../support/frameworks';
import { expect, test } from './support/fixtures';

async function toggleFramework(app, name) {
  await app.openModule('Context & scope');
  await app.page.getByRole('checkbox', { name }).click();
  await app.save();
}

test('a framework’s fields come and go with it, and keep their values', async ({ app }) => {
  const { scenario, serverId } = grundschutzScenario();
  async function toggleAndOpenServer() {
    await toggleFramework(app, 'ISO/IEC 27019');
    await app.goto(`/assets/${serverId}`);
    await expect(app.field('Name')).toHaveValue('Server');
  }
  await app.start(scenario);
  await toggleAndOpenServer();
  await app.fill('Zone', 'Control network');
  await app.save();

  await toggleAndOpenServer();
  await expect(app.field('Zone')).toBeHidden();
  await toggleAndOpenServer();
  await expect(app.field('Zone')).toHaveValue('Control network');
});

test('the Grundschutz check takes one key for each requirement', async ({ app }) => {
  const { page } = app;
  const answerTo = (ref) => page.getByRole('radiogroup', { name: ref }).getByRole('radio', { checked: true });
  await app.start(grundschutzScenario().scenario);
  await expect(page.getByRole('link', { name: 'Grundschutz check' })).toBeHidden();
  await toggleFramework(app, 'BSI IT-Grundschutz');

  await app.openModule('Grundschutz check');
  await app.row('Server').click();
  await app.press('Assign modules');
  await app.dialog.getByRole('checkbox', { name: 'Select all shown' }).click();
  await app.press('Done');
  await expect(app.list('Requirements')).toContainText('0 of 5 answered');

  for (const key of ['1', '3', '4', 'ArrowUp', 'ArrowRight']) await page.keyboard.press(key);
  await expect(app.list('Requirements')).toContainText('Reason missing');
  await app.field('Implementation or reason').pressSequentially('Since 2021');
  await app.save();
  await expect(app.list('Requirements')).not.toContainText('Reason missing');

  await app.press('Answer the rest of this list');
  await app.press('Partly', app.dialog);
  await expect(app.message('2 requirements answered')).toBeVisible();
  await page.reload();
  const expected = { 'NET.1.1': 'Yes', 'NET.1.2': 'No', 'SYS.1.1': 'Not needed', 'SYS.1.3': 'Partly' };
  for (const [ref, answer] of Object.entries(expected)) await expect(answerTo(ref)).toHaveText(answer);
});

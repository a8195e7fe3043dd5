import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';

import { Scenario } from '@/dev/Scenario';
import { makerKeys } from '@/test/support/makerKeys';

import { downloadFrom } from '../support/files';
import { expect, test } from '../support/fixtures';

async function startAndWaitEightDays(app) {
  const scenario = new Scenario({ today: '2027-01-08' });
  scenario.add('controls', { ref: 'A.5.1', title: 'House rules', applicable: true });
  scenario.add('risks', { title: 'Fire', resLikelihood: 1, resImpact: 2 });
  await app.start(scenario, '/settings');
  await expect(app.main).toContainText('7 days left in your trial');
  await app.page.clock.setSystemTime(scenario.on('2027-01-16').now);
  await app.page.reload();
  await expect(app.main).toContainText('Your trial has ended');
}

test('check 7: eight days into the trial, edit buttons are disabled and PDF export still works', async ({
  app,
  page,
}) => {
  await startAndWaitEightDays(app);

  await app.openModule('Risks');
  await app.row('Fire').click();
  for (const name of ['New risk', 'Save', 'Accept residual risk'])
    await expect(app.button(name)).toBeDisabled();
  await expect(app.field('Title')).not.toBeEditable();

  await app.openModule('SoA');
  await expect(app.button('New control')).toBeDisabled();
  expect((await downloadFrom(app, 'Export PDF')).bytes.toString('latin1')).toMatch(/^%PDF-/);
});

test('a key from the licence tool unlocks the production build, and an altered, expired or test key does not', async ({
  app,
}, testInfo) => {
  const privateKey = testInfo.outputPath('private.key');
  writeFileSync(privateKey, makerKeys.privateKey);
  const issue = (until) =>
    execFileSync(
      'npm',
      [
        'run',
        '-s',
        'licence',
        '--',
        'issue',
        '--private-key',
        privateKey,
        '--licensee',
        'Example Utilities',
        '--until',
        until,
      ],
      { encoding: 'utf8' },
    )
      .trim()
      .split('\n')
      .at(-1);
  const [good, expired] = [issue('2027-12-31'), issue('2027-01-15')];
  const extended = [...good.split('.').slice(0, 2), expired.split('.')[2]].join('.');

  await startAndWaitEightDays(app);
  for (const [key, refusal] of [
    [extended, 'not a valid key'],
    [expired, 'has expired'],
    ['TEST-VALID', 'not a valid key'],
  ]) {
    await app.fill('Licence key', key);
    await app.press('Activate');
    await expect(app.message(refusal)).toBeVisible();
    await expect(app.main).toContainText('Your trial has ended');
  }

  await app.fill('Licence key', good);
  await app.press('Activate');
  await expect(app.main).toContainText('Licensed to Example Utilities until 31 Dec 2027');
  // Standalone checks the key on the device, so no days of grace run out.
  await app.page.clock.setSystemTime('2027-03-01T09:00');
  await app.goto('/risks/new');
  await app.fill('Title', 'Flood');
  await app.save();
  await expect(app.row('Flood')).toBeVisible();
});

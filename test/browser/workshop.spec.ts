import { Scenario } from '@/dev/Scenario';

import type { Bergfried } from './support/Bergfried';
import { expect, test } from './support/fixtures';

const tick = (app: Bergfried, name: string) =>
  app.page.getByRole('checkbox', { name: new RegExp(`^${name}`) });

const tenAssets = [
  'Customer data',
  'Personnel records',
  'Financial records',
  'Core business process',
  'ERP system',
  'Website and customer portal',
  'Mail and collaboration',
  'Directory service',
  'File server',
  'Laptops',
];

test('an empty workspace gets to 10 assets, 30 rated risks with measures and a 93-row SoA in under 200 taps and keys', async ({
  app,
  page,
}) => {
  // Counted by the page itself. Filling in a name sends no key.
  let inputs = 0;
  await page.exposeFunction('countInput', () => void inputs++);
  await page.addInitScript(
    `for (const type of ['pointerdown', 'keydown']) addEventListener(type, () => countInput(), { capture: true });`,
  );

  await app.launch();
  await app.openModule('SoA');
  await app.press('Create the 93 identifiers');
  await expect(app.main).toContainText('93 controls');

  await app.openModule('Risks');
  await app.press('Risk workshop');
  for (const name of tenAssets) await tick(app, name).click();
  await app.press('Continue');
  for (const name of tenAssets) {
    const threats = page.getByRole('group', { name }).getByRole('checkbox');
    for (const index of [0, 1, 2]) await threats.nth(index).click();
  }
  await app.press('Create 30 risks');
  for (let number = 1; number <= 30; number++) {
    await expect(app.main).toContainText(`Risk ${number} of 30`);
    for (const key of [number <= 10 ? '4' : '2', '4', '1', 'ArrowRight']) await page.keyboard.press(key);
  }
  await expect(app.main).toContainText('30 of 30 risks rated, 30 with a measure');

  test.info().annotations.push({ type: 'taps and keys', description: String(inputs) });
  expect(inputs).toBeGreaterThan(160);
  expect(inputs).toBeLessThan(200);

  await app.goto('/assets');
  await expect(app.list('Assets')).toContainText('10 assets');
  await app.goto('/risks?state=inTreatment');
  await expect(app.list('Risks')).toContainText('30 risks');
  await app.goto('/risks?level=high');
  await expect(app.list('Risks')).toContainText('10 of 30');
  await app.goto('/measures?q=offline');
  await expect(app.row('Back up daily')).toHaveText([/A\.8\.13/]);
});

test('digits belong to a text field while it has the focus, and a reload carries on with what is unrated', async ({
  app,
  page,
}) => {
  const scenario = new Scenario();
  const asset = scenario.add('assets', { name: 'Hauptsitz', kind: 'secondary', type: 'Gebäude' });
  await app.start(scenario, `/assets/${asset.id}`);
  await app.fromMenu('Record actions', 'Risk workshop');
  await tick(app, 'Fire').click();
  await tick(app, 'Power cut').click();
  await app.press('Create 2 risks');

  await app.press('Another measure');
  await page.keyboard.type('Buy 12 extinguishers');
  await page.keyboard.press('Enter');
  await expect(app.dialog).toBeHidden();
  await expect(tick(app, '4 Buy 12 extinguishers')).toBeChecked();
  await expect(app.main).toContainText('Not rated');
  for (const key of ['5', 'ArrowUp', '2', '5']) await page.keyboard.press(key);
  await expect(app.main).toContainText('10 Medium');

  await page.reload();
  await expect(app.main).toContainText('Risk 1 of 1 · R-002');
  await app.press('Back');
  await expect(tick(app, 'Fire')).toContainText('Already recorded as R-001');
  await expect(tick(app, 'Fire')).toBeDisabled();
});

test('starter content is fetched only when it is asked for, and is added once', async ({ app, page }) => {
  const fetched: string[] = [];
  page.on('request', (request) => request.url().includes('starterContent') && fetched.push(request.url()));
  await app.start(new Scenario(), '/threats');
  await expect(app.main).toContainText('No threats yet');
  expect(fetched).toHaveLength(0);

  await app.press('Add typical threats');
  await tick(app, 'Fire').click();
  await app.press('Add 1 threat');
  await expect(app.row('Fire')).toContainText('G 0.1');
  expect(fetched).toHaveLength(1);

  await app.fromMenu('List actions', 'Add typical threats');
  await expect(tick(app, 'Fire')).toContainText('Already added');
  await tick(app, 'Select all').click();
  await app.press('Add 50 threats');
  await expect(app.list('Threats')).toContainText('51 threats');
});

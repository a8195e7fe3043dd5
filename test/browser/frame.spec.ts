import { Scenario } from '@/dev/Scenario';

import { expect, test } from './support/fixtures';

function twoRisks() {
  const scenario = new Scenario();
  const measure = scenario.add('measures', { title: 'Sprinklers' });
  const fire = scenario.add('risks', { title: 'Fire', likelihood: 4, impact: 5, measureIds: [measure.id] });
  scenario.add('risks', { title: 'Flood', likelihood: 1, impact: 3 });
  return { scenario, measure, fire };
}

test('a draft is still there after another row, another module, the shortcut for new and a reload', async ({
  app,
  page,
}) => {
  const { scenario, fire } = twoRisks();
  await app.start(scenario, `/risks/${fire.id}`);
  await app.fill('Title', 'Fire in the archive');

  await app.row('Flood').click();
  await expect(app.field('Title')).toHaveValue('Flood');
  await app.openModule('Measures');
  await app.openModule('Risks');
  await app.row('Fire').waitFor();
  await page.keyboard.press('Control+n');
  await expect(app.detail.getByRole('heading', { name: 'New risk' })).toBeVisible();
  await page.reload();

  await app.row('Fire').click();
  await expect(app.field('Title')).toHaveValue('Fire in the archive');
  await app.field('Title').press('Control+s');
  await expect(app.row('Fire in the archive')).toBeVisible();
});

test('search, filters and the selected record are kept in the address', async ({ app, page }) => {
  const { scenario, fire } = twoRisks();
  await app.start(scenario, '/risks');
  await app.press('Level');
  await app.dialog.getByRole('checkbox', { name: 'High' }).click();
  await page.keyboard.press('Escape');
  await expect(app.row('Flood')).toBeHidden();

  await page.keyboard.press('Control+f');
  await page.keyboard.type('fir');
  await app.row('Fire').click();
  await expect(page).toHaveURL(new RegExp(`/risks/${fire.id}\\?level=high&q=fir$`));

  await app.detail.getByRole('link', { name: /Sprinklers/ }).click();
  await expect(app.field('Title')).toHaveValue('Sprinklers');
  await page.goBack();
  await expect(app.field('Title')).toHaveValue('Fire');
  await expect(app.button('Level: High')).toBeVisible();
});

test('a link picker creates what is missing, and a bad date keeps what was typed', async ({ app }) => {
  await app.start(twoRisks().scenario, '/measures/new');
  await app.fill('Title', 'Raise the servers');
  await app.link('Responsible person', 'Facility Manager');
  await app.link('Risks', 'Flood');
  await app.fill('Due date', '31/02/2027');
  await app.press('Save');
  await expect(app.detail.getByRole('alert')).toContainText('Enter a date');
  await expect(app.field('Due date')).toHaveValue('31/02/2027');

  await app.fill('Due date', '28.2.27');
  await app.save();
  await expect(app.row('Raise the servers')).toContainText('28 Feb 2027');
  await expect(app.button('Responsible person: Facility Manager')).toBeVisible();
  await app.openModule('Risks');
  await expect(app.row('Flood')).toContainText('In treatment');
});

test('deleting lists the references and can be undone', async ({ app }) => {
  const { scenario, measure } = twoRisks();
  await app.start(scenario, `/measures/${measure.id}`);
  await app.fromMenu('Record actions', 'Delete');
  await expect(app.dialog).toContainText('One record refers to it');
  await expect(app.dialog).toContainText('R-001 · Risk');
  await app.press('Delete');
  await expect(app.main).toContainText('No measures yet');

  await app.press('Undo');
  await app.row('Sprinklers').click();
  await expect(app.detail.getByRole('link', { name: /Fire/ })).toBeVisible();
});

test('on a phone, Back leads from the detail to the list', async ({ app, page }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await app.start(twoRisks().scenario, '/measures');
  await app.openModule('Risks');
  await app.row('Fire').click();
  await expect(app.row('Flood')).toBeHidden();
  await page.goBack();
  await app.row('Flood').click();
  await app.press('Back');
  await expect(app.row('Fire')).toBeVisible();
});

test('language and theme apply at once and are remembered', async ({ app, page }) => {
  await app.start(new Scenario(), '/settings');
  await app.choose('Theme', 'Dark');
  await app.choose('Language', 'Deutsch');
  await expect(page.getByRole('link', { name: 'Risiken' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('link', { name: 'Risiken' })).toBeVisible();
  await expect(page.locator('html')).toHaveClass(/dark/);
});

test('a long list scrolls to its end, opens at a record far down, and shows a save there', async ({
  app,
  page,
}) => {
  const scenario = new Scenario();
  for (let number = 1; number <= 1_300; number++) scenario.add('risks', { title: `Outage ${number}` });
  await app.start(scenario, '/risks');
  await app.row('R-001').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 500_000);
    await expect(app.row('Outage 1300')).toBeInViewport({ timeout: 500 });
  }).toPass();

  await app.row('Outage 1299').click();
  await expect(page).toHaveURL(/\/risks\/./);
  await page.reload();
  await expect(app.row('Outage 1299')).toBeInViewport();
  await app.fill('Title', 'Blackout');
  await app.save();
  await expect(app.row('Blackout')).toBeInViewport();
});

import type { Locator } from '@playwright/test';

import { Scenario } from '@/dev/Scenario';
import { reportScenario } from '@/test/support/reportScenario';

import { expect, test } from './support/fixtures';

async function tabTo(target: Locator) {
  const hasFocus = () => target.evaluate((element) => element.contains(document.activeElement));
  for (let presses = 0; presses < 40 && !(await hasFocus()); presses++)
    await target.page().keyboard.press('Tab');
  expect(await hasFocus()).toBe(true);
}

test('a risk is created, rated, treated and accepted with the keyboard alone', async ({ app, page }) => {
  const { keyboard } = page;
  async function pick(opener: Locator, words: string) {
    await tabTo(opener);
    await keyboard.press('Enter');
    await expect(app.dialog.getByRole('searchbox')).toBeFocused();
    await keyboard.type(`${words}\n`);
    await expect(opener).toBeFocused();
  }
  await app.start();
  await keyboard.press('Control+k');
  await expect(app.dialog.getByRole('searchbox')).toBeFocused();
  await keyboard.type('new risk\n');
  await expect(app.field('Title')).toBeFocused();
  await keyboard.type('Fire');
  await pick(app.button(/owner/i, app.detail), 'Erika');

  await tabTo(app.detail.getByRole('radiogroup').first());
  for (const key of ['4', 'Tab', '4', 'Tab', 'Space', 'Tab', '2', 'ArrowRight', 'Tab', 'Space'])
    await keyboard.press(key);
  await expect(app.detail).toContainText(/16 High.*3 Low/);
  await pick(app.button('Link or create: Measures'), 'Sprinklers');
  await keyboard.press('Control+s');
  await expect(app.row('Fire')).toContainText('In treatment');

  await tabTo(app.button('Accept residual risk'));
  await keyboard.press('Enter');
  await expect(app.field('Justification')).toBeFocused();
  await keyboard.type('Bearable');
  await keyboard.press('Control+s');
  await expect(app.row('Fire')).toContainText('Accepted');
});

test('arrows go through a long list, which is one tab stop, and Escape closes the record', async ({
  app,
  page,
}) => {
  const scenario = new Scenario();
  for (let number = 10; number < 50; number++) scenario.add('threats', { title: `Threat ${number}` });
  await page.setViewportSize({ width: 1200, height: 600 });
  await app.start(scenario, '/threats');
  await app.row('Threat 10').waitFor();
  await page.keyboard.press('ArrowDown');
  await expect(app.field('Title')).toHaveValue('Threat 10');

  await tabTo(app.row('Threat 10'));
  for (let number = 11; number <= 20; number++) {
    await page.keyboard.press('ArrowDown');
    await expect(app.row(`Threat ${number}`)).toBeFocused();
  }
  await expect(app.field('Title')).toHaveValue('Threat 20');
  await page.keyboard.press('Tab');
  await expect(app.button('Record actions')).toBeFocused();

  await page.keyboard.press('?');
  await expect(app.dialog).toContainText('Keyboard shortcuts');
  await page.keyboard.press('Escape');
  await expect(app.button('Record actions')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(app.detail).toBeHidden();
});

test('a record is found by its number, its tree folds by key, and another tab saves and undoes', async ({
  app,
  page,
}) => {
  await app.start(reportScenario().scenario);
  await app.press('Search everything', app.main);
  await page.keyboard.type('d1\n');
  await app.fill('Title', 'Restore journal');
  await app.openTab('History');
  await page.keyboard.press('Control+s');
  await expect(app.message('Document saved')).toBeVisible();
  await page.keyboard.press('Control+z');

  await app.row('Restore log').focus();
  for (const key of ['ArrowUp', 'ArrowLeft']) await page.keyboard.press(key);
  await expect(app.row('Restore log')).toBeHidden();
  await page.keyboard.press('ArrowRight');
  await expect(app.row('Restore log')).toBeVisible();
});

test('a closed drawer is out of reach, and an open one works by key', async ({ app, page }) => {
  await page.setViewportSize({ width: 834, height: 1194 });
  await app.start();
  await expect(page.getByRole('link', { name: 'Settings', includeHidden: true })).toBeHidden();
  await app.button('Open menu').press('Enter');
  await expect(page.getByRole('link', { name: 'Dashboard' })).toBeFocused();
  for (const key of ['ArrowDown', 'Enter']) await page.keyboard.press(key);
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Guided workflow');
});

test('the search of everything shows its later matches to the arrows and to scrolling', async ({
  app,
  page,
}) => {
  const scenario = new Scenario();
  for (let number = 10; number < 50; number++) scenario.add('threats', { title: `Flood ${number}` });
  const match = (number: number) => app.dialog.getByRole('button', { name: `Flood ${number}` });
  await app.start(scenario);
  await page.keyboard.press('Control+k');
  await app.dialog.getByRole('searchbox').fill('floo');
  await match(12).hover();
  await page.mouse.wheel(0, 5_000);
  await expect(match(48)).toBeInViewport();

  await page.keyboard.type('d');
  await expect(match(10)).toBeInViewport();
  for (let step = 0; step < 25; step++) await page.keyboard.press('ArrowDown');
  await expect(match(35)).toBeInViewport({ ratio: 1 });
  for (let step = 0; step < 20; step++) await page.keyboard.press('ArrowUp');
  await expect(match(15)).toBeInViewport({ ratio: 1 });
  await page.keyboard.press('Enter');
  await expect(app.field('Title')).toHaveValue('Flood 15');
});

test('in My work, the focus moves on to the next task when one is finished', async ({ app, page }) => {
  const scenario = new Scenario();
  scenario.add('measures', { title: 'Patch', due: '2027-01-04' });
  scenario.add('actions', { text: 'Tell IT of leavers', due: '2027-01-08' });
  scenario.add('measures', { title: 'Test the restore', due: '2027-02-01' });
  await app.start(scenario, '/my-work');

  await app.button('Done: Patch').press('Enter');
  await expect(app.main.getByRole('link', { name: 'Tell IT of leavers' })).toBeFocused();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await app.fill('Root cause', 'No routine');
  await page.keyboard.press('Control+s');
  await expect(app.main.getByRole('link', { name: 'Test the restore' })).toBeFocused();
});

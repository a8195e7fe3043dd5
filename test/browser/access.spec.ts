import type { Locator } from '@playwright/test';

import { Scenario } from '@/dev/Scenario';

import type { Bergfried } from './support/Bergfried';
import { expect, test } from './support/fixtures';

function startWithMeasure(app: Bergfried) {
  const scenario = new Scenario();
  scenario.add('measures', { title: 'Patch' });
  return app.start(scenario, '/measures');
}

const widthOf = async (locator: Locator) => (await locator.boundingBox())!.width;

test('an error and the meaning of a rating are tied to their inputs', async ({ app }) => {
  await startWithMeasure(app);
  await app.row('Patch').click();
  await app.fill('Due date', 'soon');
  await app.press('Save');
  await expect(app.field('Due date')).toHaveAccessibleDescription(/^Enter a date/);
  await app.fill('Due date', '15/03/2027');
  await expect(app.field('Due date')).toHaveAccessibleDescription('');

  await app.openModule('Risks');
  await app.press('New risk');
  await app.choose('Likelihood', 4);
  await expect(
    app.detail.getByRole('radiogroup', { name: 'Likelihood', exact: true }),
  ).toHaveAccessibleDescription('Likely: about yearly');
});

test('the character keys can be switched off, and the others keep working', async ({ app, page }) => {
  await app.start(new Scenario(), '/settings');
  const setting = page.getByRole('checkbox', { name: 'digits as shortcuts' });
  await setting.press('?');
  await expect(app.dialog).toHaveAccessibleName('Keyboard shortcuts');
  await app.press('Close');

  await setting.uncheck();
  await page.keyboard.press('?');
  await page.keyboard.press('Control+k');
  await expect(app.dialog).toHaveAccessibleName('Search everything');
});

test('a message waits for as long as it has the focus', async ({ app, page }) => {
  await page.clock.install();
  await startWithMeasure(app);
  await app.row('Patch').click();
  await app.fill('Title', 'Patch monthly');
  await app.save();

  await app.button('Undo').focus();
  await page.clock.fastForward(60_000);
  await expect(app.message('Measure saved')).toBeVisible();
  await app.field('Title').focus();
  await page.clock.fastForward(60_000);
  await expect(app.message('Measure saved')).toBeHidden();
});

test('nothing moves when the system asks for less motion', async ({ app, page }) => {
  const moved: string[] = [];
  await page.exposeFunction('onMove', (name: string) => moved.push(name));
  await page.addInitScript(`
    addEventListener('animationstart', (event) => onMove(event.animationName));
    addEventListener('transitionrun', (event) => onMove(event.propertyName));`);
  await page.setViewportSize({ width: 834, height: 1194 });
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await startWithMeasure(app);

  await app.row('Patch').click();
  await app.openTab('History');
  await app.fromMenu('Record actions', 'Delete');
  await app.press('Delete', app.dialog);
  await expect(app.message('Measure deleted')).toBeVisible();
  await app.openModule('Risks');
  expect(moved).toEqual([]);

  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await app.press('Open menu');
  await expect.poll(() => moved).toContain('transform');
});

test('text and panes follow the browser’s font size', async ({ app, page }) => {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.enable');
  await session.send('Page.setFontSizes', { fontSizes: { standard: 24 } });
  await startWithMeasure(app);

  await expect(app.main.getByRole('searchbox')).toHaveCSS('font-size', '21px');
  await expect(app.button('Open menu')).toBeVisible();
  expect(await widthOf(app.list('Measures'))).toBeGreaterThan(500);
});

test('at a zoom of 400 %, a record can be linked and saved, and a sheet opens in view', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 256 });
  await startWithMeasure(app);

  await app.row('Patch').scrollIntoViewIfNeeded();
  await expect(app.row('Patch')).toBeInViewport({ ratio: 0.9 });
  await app.row('Patch').click();
  await app.press('Responsible person');
  const person = app.dialog.getByRole('radio').first();
  await person.scrollIntoViewIfNeeded();
  await expect(person).toBeInViewport({ ratio: 0.9 });
  await person.click();
  await app.save();

  await app.press('Dismiss');
  await app.fromMenu('Record actions', 'Delete');
  await expect(app.dialog.getByRole('heading')).toBeInViewport();
});

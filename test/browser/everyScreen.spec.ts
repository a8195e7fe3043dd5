import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { routes } from '@/constants/routes';
import { demoScenario } from '@/dev/demo/demoScenario';
import { keysOf } from '@/domain/collections';
import { isKind } from '@/domain/records/descriptions';
import { refOf } from '@/domain/records/titles';
import { wordingFor } from '@/domain/wording/wording';

import type { Bergfried } from './support/Bergfried';
import { expect, test } from './support/fixtures';

/** Opens every screen, a record in each, and the shared tabs and dialogs once, within one page. Answers with what `inspect` found. */
async function tour(app: Bergfried, language: 'en' | 'de', inspect: (page: Page) => Promise<string[]>) {
  const { page, origin } = app;
  const { t, title } = wordingFor(language);
  const faults: string[] = [];
  const seenTabs = new Set<string>();
  page.on('console', (message) => message.type() === 'error' && faults.push(`Logged ${message.text()}`));
  page.on('request', (request) => {
    const isOwnFile =
      new URL(request.url()).origin === origin && !['xhr', 'fetch', 'ping'].includes(request.resourceType());
    if (!isOwnFile) faults.push(`Requested ${request.url()}`);
  });

  const look = async (place: string) =>
    faults.push(...(await inspect(page)).map((fault) => `${place}: ${fault}`));

  async function visit(words: string, address: string) {
    await page.keyboard.press('Control+k');
    await app.dialog.getByRole('searchbox').fill(words);
    await page.keyboard.press('Enter');
    await expect(page).toHaveURL(`${origin}/${address}`);
    await look(words);
  }

  async function visitTabs() {
    for (const tab of await app.main.getByRole('tablist').last().getByRole('tab').all()) {
      const [name = ''] = (await tab.innerText()).split(' · ');
      if (seenTabs.has(name)) continue;
      seenTabs.add(name);
      await tab.click();
      await look(name);
    }
  }

  async function visitLayers() {
    for (const opener of ['common.pickDate', 'detail.actions', 'fields.responsibleId'] as const) {
      await app.detail
        .getByRole('button', { name: t(opener) })
        .first()
        .click();
      await app.dialog.waitFor();
      await look(opener);
      await page.keyboard.press('Escape');
    }
    await page.keyboard.press('Escape');
    await app.press(t('bulk.start'));
    await app.main.getByRole('checkbox').first().click();
    await look('bulk.start');
  }

  const scenario = await demoScenario('2027-01-08');
  await app.start(scenario);
  for (const name of keysOf(routes)) {
    const [path = '', takesId] = routes[name].path.split('/');
    await visit(t(`routes.${name}`), path);
    const record = takesId && isKind(name) && scenario.records.all(name)[0];
    if (record) await visit(refOf(record) || title(name, record, scenario.records), `${path}/${record.id}`);
    if (name === 'risks' || name === 'readiness') await visitTabs();
    if (name === 'measures') await visitLayers();
  }
  return faults;
}

async function seriousFaults(page: Page) {
  // The app has no frames, so axe can run in the page itself, which is far quicker.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], preload: false, rules: { 'target-size': { enabled: true } } })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes: [first] }) => `${id} at ${first?.html}: ${first?.failureSummary}`);
}

/** A single line of tabs or chips may scroll by itself. */
const sidewaysScrolling = (page: Page) =>
  page.evaluate(() =>
    [...document.querySelectorAll('html, main, main *')]
      .filter((element) => element.scrollWidth > element.clientWidth + 1)
      .filter(
        (element) => element.matches('html, main') || /auto|scroll/.test(getComputedStyle(element).overflow),
      )
      .filter((element) => element.clientHeight > 60)
      .map((element) => `too wide: ${element.textContent.slice(0, 60)}`),
  );

test.describe.configure({ timeout: 300_000 });

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`in the ${colorScheme} theme`, () => {
    test.use({ colorScheme });
    test('no screen has a serious fault of access, logs an error or asks for more than its files', async ({
      app,
    }) => {
      expect(await tour(app, 'en', seriousFaults)).toEqual([]);
    });
  });
}

test.describe('on a phone, in German', () => {
  test.use({ viewport: { width: 390, height: 844 }, locale: 'de-DE' });
  test('no screen scrolls sideways, and the page names its language', async ({ app, page }) => {
    expect(await tour(app, 'de', sidewaysScrolling)).toEqual([]);
    await expect(page.locator('html')).toHaveAttribute('lang', 'de');
  });
});

import fastify from 'fastify';

import { webApp } from '@/server/webApp';
import { smallIsms } from '@/test/support/backups';

import { Bergfried } from './support/Bergfried';
import { exportBackup, pickFiles } from './support/files';
import { expect, test, webRoot } from './support/fixtures';

test.use({ serviceWorkers: 'allow' });

test('once loaded, the app starts and loads its late parts with its server gone, and caches no API call', async ({
  page,
}) => {
  const server = fastify({ forceCloseConnections: true }).register(webApp, { root: webRoot });
  server.get('/sync/pull', () => ({ rows: [] }));
  const app = new Bergfried(page, await server.listen({ host: '127.0.0.1', port: 0 }));
  const pull = () =>
    page.evaluate(() =>
      fetch('/sync/pull').then(
        ({ status }) => status,
        () => 'unreachable',
      ),
    );

  try {
    await app.start(smallIsms());
    await expect
      .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state), { timeout: 60_000 })
      .toBe('activated');
    expect(await pull()).toBe(200);
  } finally {
    await server.close();
  }
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');

  await app.goto('/risks?level=high');
  await expect(app.row('Ransomware')).toBeVisible();
  expect((await exportBackup(app)).bytes.toString()).toContain('Ransomware');
  expect(await pull()).toBe('unreachable');
});

test.describe('without the service worker', () => {
  test.use({ serviceWorkers: 'block' });

  test('a script that cannot be loaded is named as the cause, and trying again works', async ({
    app,
    page,
  }) => {
    async function failsAtFirst(step) {
      await page.context().route('**/*.js', (route) => route.abort());
      await step();
      const message = app.message('A part of the app could not be loaded. Check the connection');
      await message.getByRole('button').click();
      await expect(message).toBeHidden();
      await page.context().unrouteAll();
      await step();
    }
    // Large enough to be stored by a worker.
    const rows = Array.from({ length: 100 }, (_, at) => `Outage ${at};${'x'.repeat(40_000)}`);

    await app.start(undefined, '/risks');
    await failsAtFirst(() => app.press('Import from a spreadsheet'));
    await pickFiles(app, 'Choose file', { 'risks.csv': ['Risk;Description', ...rows].join('\n') });
    await expect(app.button('Import 100 rows')).toBeEnabled();
    await failsAtFirst(() => app.press('Import 100 rows'));
    await expect(app.message('100 risks imported')).toBeVisible();
  });
});

test('the app asks the browser to keep its storage', async ({ app }) => {
  await app.page.addInitScript(() => {
    navigator.storage.persist = async () => Boolean((document.body.dataset.askedToPersist = 'yes'));
  });
  await app.launch();
  await expect(app.page.locator('body')).toHaveAttribute('data-asked-to-persist', 'yes');
});

import { defineConfig } from '@playwright/test';

import { launchOptions } from './dev/chromium';

/** Metro bundles the dev entry on its first request. */
const bundling = 300_000;

export default defineConfig({
  projects: [
    { name: 'production', testDir: 'test/browser' },
    {
      name: 'dev',
      testDir: 'test/dev',
      dependencies: ['production'],
      timeout: 3 * bundling,
      expect: { timeout: bundling },
      use: { actionTimeout: bundling },
    },
  ],
  fullyParallel: true,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    launchOptions,
    viewport: { width: 1366, height: 1024 },
    // It would copy the whole app into each fresh profile. The test of the offline start allows it.
    serviceWorkers: 'block',
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    // Handing a 25 MB file to the page is slow on a small machine.
    actionTimeout: 45_000,
  },
});

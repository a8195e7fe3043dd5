import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { expect, test } from '@playwright/test';

import { Bergfried } from '@/test/browser/support/Bergfried';
import { pickFiles } from '@/test/browser/support/files';

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

test('the dev entry starts, loads its lazy parts and takes a test key', async ({ page }) => {
  const port = await freePort();
  const env = {
    ...process.env,
    DATABASE_URL: '',
    PORT: String(await freePort()),
    RCT_METRO_PORT: String(port),
  };
  const dev = spawn(process.execPath, ['--import', 'tsx', 'dev/launch.ts'], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  let printed = '';
  dev.stdout.on('data', (chunk) => (printed += chunk));

  try {
    await expect.poll(() => printed).toContain('Waiting on');
    expect(printed).toContain('TEST-VALID');
    const app = new Bergfried(page, `http://localhost:${port}`);
    await app.launch();

    await app.openModule('SoA');
    await app.press('Import from a spreadsheet');
    await pickFiles(app, 'Choose file', { 'controls.csv': 'Ref;Title\nA.5.1;Rules\nA.5.2;Duties\n' });
    await app.press('Import 2 rows');
    const [download] = await Promise.all([page.waitForEvent('download'), app.press('Export PDF')]);
    expect(download.suggestedFilename()).toMatch(/\.pdf$/);

    await app.openModule('Settings');
    await app.fill('Licence key', 'TEST-VALID');
    await app.press('Activate');
    await expect(app.main).toContainText('Licensed to Test licensee');
  } finally {
    dev.kill();
  }
});

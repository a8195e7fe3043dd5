import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { type Browser, type BrowserContextOptions, chromium } from '@playwright/test';
import fastify from 'fastify';
import UPNG from 'upng-js';

import { palettes } from '@/constants/colors';
import { refOf } from '@/domain/records/titles';
import { webApp } from '@/server/webApp';
import { Bergfried } from '@/test/browser/support/Bergfried';

import { launchOptions } from './chromium';
import { demoScenario } from './demo/demoScenario';

// Takes the README's pictures of the demo, from the production build.

const folder = 'docs/images';
const tablet = { viewport: { width: 1366, height: 1024 }, locale: 'en-GB' };
const phone = { viewport: { width: 390, height: 844 }, locale: 'en-GB' };
const settleMs = 1_500;

/** With 256 colours, a screen looks the same at half the size. */
async function save(name: string, png: Buffer) {
  const image = UPNG.decode(new Uint8Array(png).buffer);
  const small = UPNG.encode(UPNG.toRGBA8(image), image.width, image.height, 256);
  await writeFile(`${folder}/${name}.png`, new Uint8Array(small));
}

async function sideBySide(browser: Browser, screens: Buffer[]) {
  const { line, 'accent-tint': ground } = palettes.light;
  const page = await browser.newPage();
  await page.setContent(`
    <style>
      main { display: inline-flex; gap: 48px; padding: 48px; background: ${ground} }
      img { border: 1px solid ${line}; border-radius: 24px }
    </style>
    <main>${screens.map((png) => `<img src="data:image/png;base64,${png.toString('base64')}">`).join('')}</main>`);
  return page.getByRole('main').screenshot();
}

async function main() {
  const demo = await demoScenario();
  const idOf = (ref: string) => demo.entries.find(({ record }) => refOf(record) === ref)?.record.id;
  const server = fastify().register(webApp, { root: path.resolve('.build/web') });
  const origin = await server.listen({ host: '127.0.0.1', port: 0 });
  const browser = await chromium.launch({
    ...launchOptions,
    args: [...launchOptions.args, '--font-render-hinting=none', '--disable-lcd-text'],
  });

  async function shoot(address: string, device: BrowserContextOptions) {
    const page = await browser.newPage(device);
    await new Bergfried(page, origin).start(demo, address);
    await page.waitForTimeout(settleMs);
    return page.screenshot().finally(() => page.close());
  }

  await mkdir(folder, { recursive: true });
  await save('dashboard', await shoot('/', tablet));
  await save('risk', await shoot(`/risks/${idOf('R-001')}`, tablet));
  await save(
    'soa',
    await shoot(`/soa/${idOf('A.5.2')}`, { ...tablet, locale: 'de-DE', colorScheme: 'dark' }),
  );
  const screens = await Promise.all(['/', '/risks', '/my-work'].map((address) => shoot(address, phone)));
  await save('phone', await sideBySide(browser, screens));
  await browser.close();
  await server.close();
}

void main();

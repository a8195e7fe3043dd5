import { chromium } from '@playwright/test';

import { fixedColors, gradient } from '@/constants/colors';
import { towerPath } from '@/constants/mark';

import { launchOptions } from './chromium';

const stops = gradient
  .map((color, index) => `<stop offset="${index / (gradient.length - 1)}" stop-color="${color}"/>`)
  .join('');

const ground = (radius: number) =>
  `<linearGradient id="g" y1=".4" y2=".6">${stops}</linearGradient><rect width="100" height="100" rx="${radius}" fill="url(#g)"/>`;

const tower = (scale = 1) =>
  `<path d="${towerPath}" fill="${fixedColors.white}" transform-origin="50 50" transform="scale(${scale})"/>`;

const pictures = [
  { name: 'icon', size: 1024, shapes: ground(0) + tower() },
  // Android crops the foreground of an adaptive icon to its middle two thirds.
  { name: 'adaptive-icon', size: 1024, shapes: tower(0.66) },
  { name: 'splash', size: 512, shapes: ground(28) + tower() },
  { name: 'favicon', size: 96, shapes: ground(28) + tower() },
];

async function draw() {
  const browser = await chromium.launch(launchOptions);
  for (const { name, size, shapes } of pictures) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">${shapes}</svg>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void draw();

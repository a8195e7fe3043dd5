import { join } from 'node:path';

import { generateSW } from 'workbox-build';

import { routes } from './constants/routes';

// Adds sw.js to a web build. It answers for the app's own files and screens only, so no API call is ever cached.
// A new release takes over once every tab of the old one is closed, so a tab never lacks a chunk that it loads late.

const folder = process.argv[2] ?? 'dist';
const screens = Object.values(routes).map(({ path }) => path.split('/')[0]);

void generateSW({
  globDirectory: folder,
  globPatterns: ['**/*.{html,js,css,ttf,png,ico}'],
  // Workbox would pass over node_modules, and that is where Expo puts the fonts.
  globIgnores: [],
  maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
  navigateFallback: '/index.html',
  navigateFallbackAllowlist: [new RegExp(`^/(${screens.join('|')})([/?]|$)`)],
  swDest: join(folder, 'sw.js'),
  mode: 'production',
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
}).then(({ count, warnings }) => {
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  console.log(`The service worker keeps ${count} files.`);
});

import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { makerKeys } from './makerKeys';

// Exports the production entry, and fails if a bundle holds a file that only development needs.

const target = process.argv[2] === 'native' ? 'native' : 'web';
const platforms = target === 'native' ? '--platform ios --platform android' : '--platform web';
// Hermes' compiler ships for x86 Linux only.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode' : '';
const folder = join('.build', target);

execSync(`npm run -s expo -- export ${platforms} ${bytecode} --source-maps --output-dir ${folder}`, {
  stdio: 'inherit',
  env: { ...process.env, EXPO_PUBLIC_LICENCE_PUBLIC_KEY: makerKeys.publicKey },
});

if (target === 'web') execSync(`tsx buildServiceWorker.ts ${folder}`, { stdio: 'inherit' });

const sources = readdirSync(folder, { recursive: true, encoding: 'utf8' })
  .filter((name) => name.endsWith('.map'))
  .flatMap((name) => JSON.parse(readFileSync(join(folder, name), 'utf8')).sources as string[]);

if (!sources.some((source) => /^\/?app\/App\.tsx$/.test(source)))
  throw new Error('The source maps do not name the app’s files.');
const strays = sources.filter((source) => /^\/?(dev|test|bench|server)\//.test(source));
if (strays.length > 0) throw new Error(`A production bundle holds ${strays.join(', ')}.`);
console.log(`None of the ${sources.length} bundled files is from dev/, test/, bench/ or server/.`);

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

import { onTestFinished, vi } from 'vitest';

import { seedOrganisation } from '@/dev/server/seed';
import { createContext } from '@/server/context';
import { postgresStore, testParts } from '@/test/support/server';

vi.setConfig({ testTimeout: 300_000 });

const node = (args: string[], env) =>
  spawn(process.execPath, ['--import', 'tsx', ...args], {
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...env },
  });

/** Runs a command to its end. */
export async function run(args: string[], env, input = '') {
  const child = node(args, env);
  child.stdin.end(input);
  const [[code], output, errors] = await Promise.all([
    once(child, 'exit'),
    text(child.stdout),
    text(child.stderr),
  ]);
  return { code, output, lastLine: output.trim().split('\n').at(-1), errors: errors.trim() };
}

/** What `npm start` runs, until the test ends. */
export async function serverProcess(url: string, env = {}) {
  const child = node(['server/main.ts'], { DATABASE_URL: url, ...env });
  const exit = once(child, 'close');
  const log = [];
  const stop = (signal) => (child.kill(signal), exit);
  onTestFinished(async () => void (await stop('SIGKILL')));

  const origin = await new Promise<string>((resolve, reject) => {
    void text(child.stderr).then(reject);
    createInterface(child.stdout).on('line', (line) => {
      log.push(JSON.parse(line));
      const address = /listening at ([^"]+)/.exec(line);
      if (address) resolve(address[1]);
    });
  });
  return { origin, log, stop };
}

/** A schema with one organisation in it, until the test ends. */
export async function seededDatabase() {
  const store = await postgresStore();
  onTestFinished(store.close);
  return { ...store, ...(await seedOrganisation(createContext({ ...testParts, store }))) };
}

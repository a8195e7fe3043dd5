import { setTimeout as sleep } from 'node:timers/promises';

import { expect, onTestFinished, test, vi } from 'vitest';

import { startServer } from '@/test/support/server';

import { adding, changing, syncing } from './support/syncing';

vi.setConfig({ testTimeout: 60_000 });

async function standIn() {
  const server = await startServer();
  onTestFinished(server.close);
  const turn = (query) => fetch(`${server.origin}/dev/switches?${query}`, { method: 'POST' });
  return { ...server, turn, officer: syncing(await server.signInAs('officer')) };
}

test('it can be slow and offline', async () => {
  const { turn, officer } = await standIn();
  await turn('offline=true');
  await expect(officer.save(adding('risks', {}))).rejects.toThrow('fetch failed');
  await turn('offline=false&delayMs=300');
  const pulling = officer.all('risks');
  expect(await Promise.race([pulling, sleep(200, 'still waiting')])).toBe('still waiting');
  expect(await pulling).toEqual([]);
});

test('it can let the next edit meet a conflict', async () => {
  const { turn, officer } = await standIn();
  await turn('conflict=true');
  const base = await officer.save(adding('risks', {}));
  const [{ outcome, row }] = await officer.push(changing(base, { title: 'Mine' }));
  expect(outcome).toBe('conflict');
  expect(await officer.verdicts(changing(row, { title: 'Mine' }))).toEqual(['applied']);
});

test('a restore under a running server is noticed by the server and by devices', async () => {
  const { store, officer } = await standIn();
  const backup = store.snapshot();
  const change = adding('risks', { ref: 'R-001' });
  const lost = await officer.save(change);
  store.restore(backup);

  expect((await officer.save(adding('risks', { ref: 'R-001' }))).data.ref).toBe('R-001');
  expect((await officer.save(change)).data.ref).toBe('R-002');
  await expect(officer.pull({ anchor: lost.rev })).rejects.toThrow('unknownAnchor');
});

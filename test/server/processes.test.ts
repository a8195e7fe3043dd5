import { describe, expect, test } from 'vitest';

import { apiClient, overHttp, signIn } from '@/test/support/apiClient';
import { databaseUrl } from '@/test/support/server';

import { seededDatabase, serverProcess } from './support/processes';
import { adding, syncing } from './support/syncing';

async function twoServers() {
  const { url, logins } = await seededDatabase();
  const servers = await Promise.all([serverProcess(url), serverProcess(url)]);
  return { logins, inTurn: (count) => overHttp(servers[count % 2].origin) };
}

describe.skipIf(!databaseUrl)('two server processes on one database', () => {
  test('with eight writers, a polling reader misses no row', async () => {
    const { logins, inTurn } = await twoServers();
    const clients = [];
    while (clients.length < 9) clients.push(syncing(await signIn(inTurn(clients.length), logins.officer)));
    const [reader, ...writers] = clients;
    let { next: since } = await reader.call('GET /sync/pull');

    const [written, read] = [[], []];
    let isWriting = true;
    const writing = Promise.all(
      writers.map(async (writer) => {
        for (let count = 0; count < 100; count += 1)
          written.push(await writer.save(adding('risks', { ref: 'R-001' })));
      }),
    ).finally(() => (isWriting = false));
    for (let isLast = false; !isLast;) {
      isLast = !isWriting;
      const page = await reader.call('GET /sync/pull', { since, anchor: read.at(-1)?.rev });
      read.push(...page.rows);
      since = page.next;
    }
    await writing;

    expect(read.map(({ rev }) => rev).sort()).toEqual(written.map(({ rev }) => rev).sort());
    expect(read.map(({ data }) => Number(data.ref.slice(2)))).toEqual(
      Array.from({ length: 800 }, (_, index) => index + 1),
    );
  });

  test('they share the limit on guessing', async () => {
    const { logins, inTurn } = await twoServers();
    const statuses = [];
    const login = { ...logins.officer, password: 'wrong' };
    while (statuses.length < 12)
      statuses.push((await apiClient(inTurn(statuses.length)).send('POST /auth/login', login)).status);
    expect(statuses).toEqual([...Array(10).fill(401), 429, 429]);
  });
});

import { readFile } from 'node:fs/promises';

import { expect, onTestFinished, test } from 'vitest';

import { runSql, scratchSchema } from '@/dev/server/scratchSchema';
import { createContext } from '@/server/context';
import { openPostgres } from '@/server/storage/postgres/openPostgres';
import { signIn, withoutHttp } from '@/test/support/apiClient';
import { databaseUrl, testParts } from '@/test/support/server';

import { adding, changing, syncing } from './support/syncing';

test.skipIf(!databaseUrl)(
  'a database of the first release opens, and work goes on',
  { timeout: 60_000 },
  async () => {
    const { url, drop } = await scratchSchema(databaseUrl);
    onTestFinished(async () => void (await drop()));
    await runSql(url, await readFile('test/fixtures/database-1.sql', 'utf8'));
    const store = await openPostgres(url);
    onTestFinished(store.close);
    const server = withoutHttp(createContext({ ...testParts, store }));
    const officer = syncing(await signIn(server, { username: 'officer', password: 'only-for-testing' }));

    const [[risk], [document]] = [await officer.all('risks'), await officer.all('documents')];
    const file = await officer.call('GET /attachments/:hash', undefined, {
      hash: document.data.attachments[0].hash,
    });
    expect(risk.data).toMatchObject({ ref: 'R-001', title: 'Flooded server room' });
    expect(Buffer.from(file).toString()).toBe('%PDF-1.7');
    expect((await officer.call('GET /sync/history', { id: risk.id })).entries).toHaveLength(2);

    const repeated = ['first', 'refused'].map((changeId) => ({ changeId }));
    expect(await officer.verdicts(...repeated, changing(risk, { title: 'Fire' }))).toEqual([
      'applied',
      'required',
      'applied',
    ]);
    expect((await officer.save(adding('risks', {}))).data.ref).toBe('R-002');
  },
);

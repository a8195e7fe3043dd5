import { request } from 'node:http';

import pg from 'pg';
import { describe, expect, onTestFinished, test } from 'vitest';

import { runSql } from '@/dev/server/scratchSchema';
import { sha256 } from '@/server/auth/secrets';
import { overHttp, signIn } from '@/test/support/apiClient';
import { databaseUrl } from '@/test/support/server';

import { seededDatabase, serverProcess } from './support/processes';
import { adding, syncing } from './support/syncing';

/** The refusal is written last, so a push can be held with its records written and not yet committed. */
const changes = [adding('risks', {}), adding('risks', {}), adding('measures', {})];
const verdicts = ['applied', 'applied', 'required'];

const pdf = Buffer.alloc(1_000_000, '%PDF-1.7');
const hash = sha256(pdf);

async function startOn({ url, logins }) {
  const server = await serverProcess(url);
  return { ...server, officer: syncing(await signIn(overHttp(server.origin), logins.officer)) };
}

/** Lets a call run until it wants to write to the table, and interrupts it there. */
async function interrupt({ url }, table, call, interruption) {
  const holder = new pg.Client(url);
  await holder.connect();
  onTestFinished(() => holder.end());
  await holder.query(`begin; lock table ${table} in share mode`);
  const answer = call().catch((error) => error.message);

  const waiting = async () =>
    (await runSql(url, `select pid from pg_locks where relation = '${table}'::regclass and not granted`))
      .rows;
  await expect.poll(waiting, { timeout: 60_000 }).toHaveLength(1);
  await interruption((await waiting())[0].pid);
  await holder.query('rollback');
  return answer;
}

describe.skipIf(!databaseUrl)('nothing is half applied, and a second try succeeds', () => {
  test('when the server is killed during a push and an upload', async () => {
    const database = await seededDatabase();
    const first = await startOn(database);
    const kept = await first.officer.save(adding('risks', {}));
    const headers = {
      authorization: `Bearer ${first.officer.token}`,
      'content-type': 'application/pdf',
      'content-length': pdf.length,
    };
    const upload = request(`${first.origin}/attachments/${hash}`, { method: 'PUT', headers });
    const cutOff = new Promise((resolve) => upload.on('error', resolve));
    upload.write(pdf.subarray(0, 500_000));

    const answer = interrupt(
      database,
      'rejections',
      () => first.officer.push(...changes),
      () => first.stop('SIGKILL'),
    );
    expect(await answer).toBe('fetch failed');
    await cutOff;

    const { officer } = await startOn(database);
    expect(await officer.all('risks')).toEqual([kept]);
    expect(await officer.call('POST /attachments/missing', { hashes: [hash] })).toEqual({ hashes: [hash] });
    expect(await officer.verdicts(...changes)).toEqual(verdicts);
  });

  test("when the database's process is killed during a push and an upload", async () => {
    const database = await seededDatabase();
    const { officer } = await startOn(database);
    const kill = (pid) => runSql(database.url, 'select pg_terminate_backend($1, 60000)', [pid]);
    const upload = () => officer.call('PUT /attachments/:hash', pdf, { hash });

    expect(await interrupt(database, 'rejections', () => officer.push(...changes), kill)).toBe('internal');
    expect(await officer.all('risks')).toEqual([]);
    expect(await officer.verdicts(...changes)).toEqual(verdicts);
    expect((await officer.all('risks')).map(({ data }) => data.ref)).toEqual(['R-001', 'R-002']);

    expect(await interrupt(database, 'attachments', upload, kill)).toBe('internal');
    await expect(officer.call('GET /attachments/:hash', undefined, { hash })).rejects.toThrow('notFound');
    await upload();
    expect(sha256(await officer.call('GET /attachments/:hash', undefined, { hash }))).toBe(hash);
  });
});

test.skipIf(!databaseUrl)('a server that is told to stop finishes the push under way', async () => {
  const database = await seededDatabase();
  const { officer, origin, stop, log } = await startOn(database);
  let exit;
  async function tellToStop() {
    exit = stop('SIGTERM');
    await expect
      .poll(
        () =>
          fetch(`${origin}/health`).then(
            ({ ok }) => ok,
            () => false,
          ),
        { timeout: 60_000 },
      )
      .toBe(false);
  }
  expect(await interrupt(database, 'rejections', () => officer.verdicts(...changes), tellToStop)).toEqual(
    verdicts,
  );
  expect(await exit).toEqual([0, null]);
  expect(log.at(-1).msg).toBe('stopped');
});

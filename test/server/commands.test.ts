import { once } from 'node:events';
import { createServer } from 'node:net';

import { describe, expect, onTestFinished, test } from 'vitest';

import { scratchSchema } from '@/dev/server/scratchSchema';
import { createKeyPair, issueKey } from '@/domain/licence/key';
import { overHttp, signIn } from '@/test/support/apiClient';
import { databaseUrl, postgresStore } from '@/test/support/server';

import { run, seededDatabase, serverProcess } from './support/processes';

const password = 'lantern walrus quietly hums';

test('a missing or unreachable database gets one clear line', async () => {
  const broken = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  onTestFinished(() => void broken.close());
  await once(broken, 'listening');
  const [missing, unreachable] = await Promise.all(
    ['', `postgres://user:secret@127.0.0.1:${broken.address().port}/isms`].map((url) =>
      run(['server/main.ts'], { DATABASE_URL: url }),
    ),
  );
  expect(missing).toMatchObject({ code: 1, errors: expect.stringMatching(/^DATABASE_URL is not set\..*$/) });
  expect(unreachable).toMatchObject({
    code: 1,
    errors: expect.stringMatching(/^Cannot use the database in DATABASE_URL: .+$/),
  });
  expect(unreachable.errors).not.toContain('secret');
});

describe.skipIf(!databaseUrl)('on PostgreSQL', () => {
  test('a new database has no account', async () => {
    const store = await postgresStore();
    onTestFinished(store.close);
    expect(await store.run(({ accounts }) => accounts.all())).toEqual([]);
  });

  test('the operator sets up an empty database while a server starts on it', async () => {
    const { url, drop } = await scratchSchema(databaseUrl);
    onTestFinished(async () => void (await drop()));
    const admin = (line, input = `${password}\n`) =>
      run(['server/commands/admin.ts', ...line.split(' ')], { DATABASE_URL: url }, input);
    const [{ origin }, { lastLine: id }] = await Promise.all([
      serverProcess(url),
      admin('create-organisation --name Stadtwerke --officer Erika'),
    ]);
    const signInAs = (username) => signIn(overHttp(origin), { username, password });

    expect(await signInAs('erika')).toMatchObject({
      organisationId: id,
      organisationName: 'Stadtwerke',
      displayName: 'Erika',
      role: 'officer',
      requiredStep: 'passwordChangeRequired',
    });
    const [taken] = await Promise.all([
      admin(`add-user --organisation ${id} --username erika --role auditor`),
      admin(`add-user --organisation ${id} --username anna --role auditor`),
      admin('reset-password --username erika --own-password'),
    ]);
    expect(taken).toMatchObject({ code: 1, errors: 'That user name is taken.' });
    expect(await signInAs('anna')).toMatchObject({ organisationId: id, role: 'auditor' });
    expect(await signInAs('erika')).toMatchObject({ requiredStep: null });
  });

  test('the server takes signed keys alone, until the maker revokes them', async () => {
    const { url, logins } = await seededDatabase();
    const { privateKey, publicKey } = createKeyPair();
    const licence = { id: crypto.randomUUID(), licensee: 'Stadtwerke', validUntil: '2099-12-31' };
    const { origin } = await serverProcess(url, { EXPO_PUBLIC_LICENCE_PUBLIC_KEY: publicKey });
    const officer = await signIn(overHttp(origin), logins.officer);

    await expect(officer.call('POST /licence/activate', { key: 'TEST-VALID' })).rejects.toThrow('keyRefused');
    expect(
      await officer.call('POST /licence/activate', { key: issueKey(licence, privateKey) }),
    ).toMatchObject({ licence });
    await run(['server/commands/licence.ts', 'revoke', '--id', licence.id], { DATABASE_URL: url });
    expect(await officer.call('POST /licence/check')).toMatchObject({ revoked: true });
  });
});

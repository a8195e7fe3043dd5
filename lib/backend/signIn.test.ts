import fastify from 'fastify';
import { expect, onTestFinished, test } from 'vitest';

import { pdfOf, storedPdf } from '@/test/support/files';
import { startServer } from '@/test/support/server';
import { testNetwork } from '@/test/support/services';

import { serverAddress } from './address';
import { createHttp } from './httpBackend';
import { signIn } from './signIn';

test.each([
  [' ISMS.example.org/ ', 'https://isms.example.org'],
  ['https://example.org:443/isms/?x=1', 'https://example.org/isms'],
  ['localhost:3000', 'http://localhost:3000'],
  ['http://[::1]:3000', 'http://[::1]:3000'],
])('%s is the server %s', (typed, address) => expect(serverAddress(typed, testNetwork)).toBe(address));

test.each([
  ['http://isms.example.org', 'plainHttp'],
  ['http://localhost.example.org', 'plainHttp'],
  ['http://192.168.1.5', 'plainHttp'],
  ['http://localhost@example.org', 'notAnAddress'],
  ['ftp://example.org', 'notAnAddress'],
  ['our server', 'notAnAddress'],
])('%s is refused as %s', (typed, cause) => expect(() => serverAddress(typed, testNetwork)).toThrow(cause));

async function running() {
  const server = await startServer();
  onTestFinished(server.close);
  const { username, password } = server.logins.officer;
  return { server, credentials: { address: server.origin, username, password } };
}

test('a wrong password, a silent address, no connection and a slow server each have their own failure', async () => {
  const { server, credentials } = await running();
  await expect(signIn({ ...credentials, password: 'wrong' }, testNetwork)).rejects.toThrow(
    'wrongCredentials',
  );
  server.switches.offline = true;
  await expect(signIn(credentials, testNetwork)).rejects.toThrow('noAnswer');
  await expect(signIn(credentials, { ...testNetwork, isOnline: async () => false })).rejects.toThrow(
    'noConnection',
  );
  server.switches.delayMs = 5_000;
  const impatient = { ...testNetwork, connect: createHttp({ timeout: 20, proxy: false }) };
  await expect(signIn(credentials, impatient)).rejects.toThrow('timeout');
});

test('a site that is no Bergfried server is never sent the password', async () => {
  const asked: string[] = [];
  const site = fastify({ forceCloseConnections: true }).all(
    '*',
    async ({ url }) => (asked.push(url), '<html>'),
  );
  onTestFinished(() => site.close());
  const address = await site.listen({ host: '127.0.0.1', port: 0 });
  await expect(signIn({ address, username: 'officer', password: 'secret' }, testNetwork)).rejects.toThrow(
    'notBergfried',
  );
  expect(asked).toEqual(['/health']);
});

test('a file travels whole over HTTP, and one that the server lacks is named as such', async () => {
  const backend = testNetwork.connect(await signIn((await running()).credentials, testNetwork));
  const bytes = pdfOf(300_000).subarray(0, 200_000);
  const { hash } = storedPdf('Part.pdf', bytes);
  await expect(backend.download(hash)).rejects.toThrow('notFound');
  await backend.upload(hash, bytes);
  expect(storedPdf('Part.pdf', await backend.download(hash)).hash).toBe(hash);
});

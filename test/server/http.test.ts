import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { afterAll, expect, onTestFinished, test, vi } from 'vitest';

import { memoryStore } from '@/dev/server/memoryStore';
import { pushLimits } from '@/domain/api/sync';
import { maxFileBytes } from '@/domain/records/files';
import { buildServer } from '@/server/buildServer';
import { directServer, testParts } from '@/test/support/server';

import { adding } from './support/syncing';

vi.setConfig({ testTimeout: 60_000 });

const webRoot = mkdtempSync(path.join(tmpdir(), 'bergfried-'));
const script = `/index-${'a'.repeat(32)}.js`;
const code = 'console.log(1);'.repeat(1_000);
writeFileSync(path.join(webRoot, 'index.html'), '<title>Bergfried</title>');
writeFileSync(path.join(webRoot, script), code);
mkdirSync(path.join(webRoot, 'assets'));
writeFileSync(path.join(webRoot, 'assets', '.hidden'), 'Secret');
afterAll(() => rmSync(webRoot, { recursive: true }));

async function serve(options = {}) {
  const { store, signInAs, logins } = await directServer();
  const server = buildServer({ ...testParts, store, webRoot, ...options });
  onTestFinished(() => server.close());
  const { token } = await signInAs('officer');
  const send = (method, url, headers = {}, payload?) => server.inject({ method, url, headers, payload });
  return {
    send,
    logins,
    token,
    signedIn: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
  };
}

test('every screen gets the page, under a policy that runs only its own scripts', async () => {
  const { send } = await serve();
  const { body, headers, statusCode } = await send('GET', '/risks/1?level=high', { accept: 'text/html' });
  expect([statusCode, body]).toEqual([200, '<title>Bergfried</title>']);
  expect(headers).toMatchObject({
    'content-security-policy': expect.stringMatching(
      /^default-src 'none';script-src 'self';.*object-src 'none';base-uri 'none';.*frame-ancestors 'none'/,
    ),
    'strict-transport-security': expect.stringContaining('max-age='),
    'referrer-policy': 'no-referrer',
    'cache-control': 'no-cache',
  });
  expect((await send('GET', '/missing.js')).statusCode).toBe(404);
});

test('the page, a reply and a refusal all carry the security headers, and no reply is cached', async () => {
  const { send, signedIn } = await serve();
  const replies = [await send('GET', '/sync/pull', signedIn), await send('GET', '/sync/pull')];
  for (const { headers } of [await send('GET', '/'), ...replies])
    expect(headers).toMatchObject({
      'strict-transport-security': 'max-age=31536000; includeSubDomains',
      'content-security-policy': expect.stringContaining("frame-ancestors 'none'"),
      'x-content-type-options': 'nosniff',
      'referrer-policy': 'no-referrer',
      'content-type': expect.stringMatching(/; charset=utf-8$/),
    });
  for (const { headers } of replies) expect(headers['cache-control']).toBe('no-store');
});

test('there is no listing, hidden file, TRACE or switch of the stand-in', async () => {
  const { send } = await serve();
  for (const call of ['GET /assets/', 'GET /assets/.hidden', 'TRACE /health', 'POST /dev/switches'])
    expect((await send(...call.split(' '))).statusCode, call).toBeOneOf([403, 404]);
});

test('a parameter that is given twice is refused', async () => {
  const { send, signedIn } = await serve();
  expect((await send('GET', '/sync/pull?history=true&history=false', signedIn)).statusCode).toBe(400);
});

test('the web build is compressed, and cached for good where its name tells its content', async () => {
  const { headers, rawPayload } = await (await serve()).send('GET', script, { 'accept-encoding': 'gzip' });
  expect(gunzipSync(rawPayload).toString()).toBe(code);
  expect(headers['cache-control']).toBe('public, max-age=31536000, immutable');
});

test('only configured origins may call from a page', async () => {
  const allowedFor = async ({ send }, origin) =>
    (await send('OPTIONS', '/sync/push', { origin, 'access-control-request-method': 'POST' })).headers[
      'access-control-allow-origin'
    ];
  const configured = await serve({ origins: ['https://isms.example'] });
  expect(await allowedFor(configured, 'https://isms.example')).toBe('https://isms.example');
  expect(await allowedFor(configured, 'https://other.example')).toBeUndefined();
  expect(await allowedFor(await serve(), 'https://isms.example')).toBeUndefined();
});

test('bodies that are too large, malformed or too deep get a clear refusal', async () => {
  const { send, signedIn } = await serve();
  const push = async (body) => (await send('POST', '/sync/push', signedIn, body)).json().error;
  const deep = `{"protocol":1,"changes":[{"changeId":"a","data":${'['.repeat(100_000)}${']'.repeat(100_000)}}]}`;
  for (const body of ['', '{"protocol":', 'null', '[]', '{"__proto__":{}}', deep])
    expect(await push(body)).toBe('badRequest');
  expect(await push(' '.repeat(pushLimits.mostBytes + 1))).toBe('tooLarge');

  const file = { 'content-type': 'application/pdf' };
  const upload = (headers) =>
    send('PUT', `/attachments/${'a'.repeat(64)}`, headers, Buffer.alloc(maxFileBytes + 1));
  expect((await upload({ ...signedIn, ...file })).statusCode).toBe(413);
  expect((await upload(file)).statusCode).toBe(401);
});

test('calls are limited for each account, and for each address without one', async () => {
  const { send, signedIn } = await serve({ callsPerMinute: 2 });
  const statuses = [];
  for (const headers of [
    {},
    { authorization: 'Bearer one' },
    { authorization: 'Bearer two' },
    signedIn,
    signedIn,
  ])
    statuses.push((await send('GET', '/sync/pull', headers)).statusCode);
  expect(statuses).toEqual([401, 401, 429, 200, 200]);
  expect((await send('GET', '/sync/pull', signedIn)).json()).toEqual({
    error: 'tooManyRequests',
    retryAfter: expect.any(Number),
  });
});

test('a forwarded address is believed only from a proxy, and many addresses still meet a limit', async () => {
  async function guessesAllowed({ send, logins }) {
    const login = { ...logins.officer, password: 'wrong' };
    let count = 0;
    while (
      (await send('POST', '/auth/login', { 'x-forwarded-for': `192.0.2.${count}` }, login)).statusCode === 401
    )
      count += 1;
    return count;
  }
  expect(await guessesAllowed(await serve({ proxies: [] }))).toBe(10);
  expect(await guessesAllowed(await serve({ proxies: ['127.0.0.1'] }))).toBe(50);
});

test('the log is JSON, and holds no record, search, password or token', async () => {
  const lines = [];
  const { send, signedIn, logins, token } = await serve({ log: { write: (line) => lines.push(line) } });
  await send('POST', '/auth/login', {}, logins.officer);
  await send('POST', '/sync/push', signedIn, {
    protocol: 1,
    changes: [adding('risks', { title: 'Secret' })],
  });
  await send('POST', '/sync/push', signedIn, '{"title": Secret');
  await send('GET', '/risks?search=Secret', { accept: 'text/html' });

  expect(lines.map((line) => JSON.parse(line).status)).toEqual([200, 200, 400, 200]);
  for (const secret of ['Secret', token, logins.officer.password]) expect(lines.join()).not.toContain(secret);
});

test('the log names the account, and why a sign-in, a call or a change was refused', async () => {
  const lines = [];
  const { send, signedIn } = await serve({ log: { write: (line) => lines.push(JSON.parse(line)) } });
  await send('POST', '/auth/login', {}, { username: 'nobody', password: 'wrong' });
  await send('POST', '/sync/push', signedIn, { protocol: 2, changes: [] });
  await send('POST', '/sync/push', signedIn, {
    protocol: 1,
    changes: [adding('risks', {}), adding('measures', {})],
  });

  expect(lines).toMatchObject([
    { route: '/auth/login', status: 401, refused: ['wrongCredentials'], ip: '127.0.0.1' },
    { account: 'officer', status: 400, refused: ['unsupportedProtocol'] },
    { account: 'officer', status: 200, refused: ['required'], time: expect.any(Number) },
  ]);
  expect(JSON.stringify(lines)).not.toContain('nobody');
});

test('a failing store shows in the health check, and tells neither caller nor log what it held', async () => {
  const lines = [];
  const store = { ...memoryStore(), run: () => Promise.reject(new Error('Secret')) };
  const { send, signedIn } = await serve({ store, log: { write: (line) => lines.push(line) } });

  expect((await (await serve()).send('GET', '/health')).json()).toEqual({
    product: 'bergfried',
    protocol: 1,
  });
  expect((await send('GET', '/health')).statusCode).toBe(503);
  expect((await send('GET', '/sync/pull', signedIn)).json()).toEqual({ error: 'internal' });
  expect(lines.join()).toContain('"failed"');
  expect(lines.join()).not.toContain('Secret');
});

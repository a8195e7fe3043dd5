import { randomBytes } from 'node:crypto';

import { TOTP } from 'otpauth';
import { expect, test } from 'vitest';

import { testPassword as password } from '@/dev/server/seed';
import { sha256 } from '@/server/auth/secrets';
import { fromStored, renewSecrets } from '@/server/auth/totpSecrets';
import { createContext } from '@/server/context';
import { overHttp, signIn, withoutHttp } from '@/test/support/apiClient';
import { databaseUrl, directServer, testParts } from '@/test/support/server';

import { run, seededDatabase, serverProcess } from './support/processes';

const [oldKey, newKey] = [randomBytes(32), randomBytes(32)];
const login = { username: 'officer', password };

async function enrolled(store, ...keys) {
  const serverWith = (...secondFactorKeys) => createContext({ ...testParts, store, secondFactorKeys });
  const stored = async () => JSON.stringify(await store.run(({ accounts }) => accounts.all()));
  const officer = await signIn(withoutHttp(serverWith(...keys)), login);
  const { secret } = await officer.call('POST /auth/second-factor', { password });
  const whileOffered = await stored();
  const totp = new TOTP({ secret });
  const { recoveryCodes } = await officer.call('POST /auth/second-factor/confirm', { otp: totp.generate() });
  const nextCode = () => totp.generate({ timestamp: Date.now() + 30_000 });
  return { serverWith, stored, whileOffered, secret, recoveryCodes, nextCode };
}

const enrolledInMemory = async (...keys) => enrolled((await directServer()).store, ...keys);

test('without a key, a second factor can be neither set up nor required', async () => {
  const { store, signInAs } = await directServer({ secondFactorKeys: [] });
  const officer = await signInAs('officer');
  expect(await officer.call('GET /auth/profile')).toMatchObject({ secondFactorAvailable: false });
  await expect(officer.call('POST /auth/second-factor', { password })).rejects.toThrow(
    'secondFactorUnavailable',
  );
  await expect(officer.call('PUT /accounts/policy', { requireSecondFactor: true })).rejects.toThrow(
    'secondFactorUnavailable',
  );
  expect(await store.run(({ accounts }) => accounts.get('officer'))).toMatchObject({ offeredSecret: null });
  expect(await officer.call('GET /accounts')).toMatchObject({ requireSecondFactor: false });
});

test('a required second factor stays required on a server that lost its key, until the officer lifts that', async () => {
  const { store, logins } = await directServer();
  const { serverWith, recoveryCodes } = await enrolled(store, oldKey);
  const proof = () => ({ password, otp: recoveryCodes.pop() });
  const [keyed, keyless] = [serverWith(oldKey), serverWith()].map(withoutHttp);
  await (
    await signIn(keyed, { ...login, ...proof() })
  ).call('PUT /accounts/policy', { requireSecondFactor: true });

  const auditor = await signIn(keyless, logins.auditor);
  await expect(auditor.call('GET /accounts')).rejects.toThrow('secondFactorRequired');
  const officer = await signIn(keyless, { ...login, ...proof() });
  await expect(officer.call('POST /auth/second-factor', proof())).rejects.toThrow('secondFactorUnavailable');
  expect(await officer.call('GET /auth/profile')).toMatchObject({ recoveryCodesLeft: 8 });
  await officer.call('PUT /accounts/policy', { requireSecondFactor: false });
  await auditor.call('GET /accounts');
});

test('the database never holds a secret as it is', async () => {
  const { serverWith, stored, whileOffered, secret, nextCode } = await enrolledInMemory(oldKey);
  expect(whileOffered + (await stored())).not.toContain(secret);
  await signIn(withoutHttp(serverWith(oldKey)), { ...login, otp: nextCode() });
});

test('recovery codes have 140 bits each, and only their hashes are stored', async () => {
  const { stored, recoveryCodes } = await enrolledInMemory(oldKey);
  expect(new Set(recoveryCodes).size).toBe(10);
  for (const code of recoveryCodes.map((shown) => shown.replaceAll('-', ''))) {
    expect(code).toMatch(/^[A-Z2-7]{28}$/);
    expect(await stored()).toContain(sha256(code));
    expect((await stored()).replaceAll('-', '')).not.toContain(code);
  }
});

test('a new key takes over, and the old one can then be dropped', async () => {
  const { serverWith, nextCode } = await enrolledInMemory(oldKey);
  expect(await renewSecrets(serverWith(newKey, oldKey))).toEqual([]);
  expect(await renewSecrets(serverWith(oldKey))).toEqual(['officer']);
  await signIn(withoutHttp(serverWith(newKey)), { ...login, otp: nextCode() });
});

test('a secret that is offered and not yet confirmed goes under the new key too', async () => {
  const { serverWith, recoveryCodes } = await enrolledInMemory(oldKey);
  const proof = () => ({ password, otp: recoveryCodes.pop() });
  const officerAt = (server) => signIn(withoutHttp(server), { ...login, ...proof() });
  const { secret } = await (await officerAt(serverWith(oldKey))).call('POST /auth/second-factor', proof());
  await renewSecrets(serverWith(newKey, oldKey));

  const officer = await officerAt(serverWith(newKey));
  const otp = new TOTP({ secret }).generate();
  expect(await officer.call('POST /auth/second-factor/confirm', { otp })).toHaveProperty('recoveryCodes');
});

test('without the right key a code is refused with the cause, and a recovery code still works', async () => {
  const { serverWith, recoveryCodes, nextCode } = await enrolledInMemory(oldKey);
  for (const server of [serverWith(), serverWith(newKey)].map(withoutHttp)) {
    await expect(signIn(server, login)).rejects.toThrow('otpRequired');
    await expect(signIn(server, { ...login, otp: nextCode() })).rejects.toThrow('secondFactorKeyMissing');
    await signIn(server, { ...login, otp: recoveryCodes.pop() });
  }
});

test('a secret that the first release encrypted opens, and only for its own account', () => {
  const keys = { secondFactorKeys: [Buffer.alloc(32, 1)] };
  const stored = 'v1.HWfJ28VyrjGbEJRV6VqKMPHtpzF4H-imPFd1zQ-QGgFCEj8pCxcjutzqkOEtVg5iU45Q6-058p9-dH4J';
  expect(fromStored(keys, stored, 'erika')).toBe('ABCDEFGHIJKLMNOPQRSTUVWXYZ234567');
  expect(fromStored(keys, stored, 'otto')).toBeUndefined();
});

test.skipIf(!databaseUrl)('a server that starts with a new key puts the secrets under it', async () => {
  const database = await seededDatabase();
  const { serverWith, nextCode } = await enrolled(database, oldKey);

  const SECOND_FACTOR_KEYS = [newKey, oldKey].map((key) => key.toString('hex')).join();
  const { origin } = await serverProcess(database.url, { SECOND_FACTOR_KEYS });
  expect(await renewSecrets(serverWith(newKey))).toEqual([]);
  await signIn(overHttp(origin), { ...login, otp: nextCode() });

  const mistyped = await run(['server/main.ts'], { DATABASE_URL: database.url, SECOND_FACTOR_KEYS: 'short' });
  expect(mistyped).toMatchObject({ code: 1, errors: expect.stringContaining('64 hexadecimal digits') });
});

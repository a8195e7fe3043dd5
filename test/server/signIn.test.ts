import { expect } from 'vitest';

import { keysOf } from '@/domain/collections';
import { endpoints } from '@/server/endpoints';
import { apiClient, signIn } from '@/test/support/apiClient';

import { goodPassword, onBothStores } from './support/contract';

const errorOf = async (answer) => (await answer).body?.error;

onBothStores((test) => {
  test('signing in gives a token and says who one is', async ({ organisation }) => {
    const { username, password, userId } = organisation.logins.auditor;
    expect(
      await organisation.anonymous.call('POST /auth/login', {
        username: ` ${username.toUpperCase()}`,
        password,
      }),
    ).toEqual({
      username,
      hasSecondFactor: false,
      secondFactorAvailable: true,
      recoveryCodesLeft: 0,
      token: expect.stringMatching(/^[\w-]{43}$/),
      userId,
      displayName: 'Anna Auditor',
      role: 'auditor',
      organisationId: organisation.organisationId,
      organisationName: 'Example Utilities',
      requiredStep: null,
    });
  });

  test('a wrong password and an unknown name get the same answer', async ({
    organisation: { anonymous, logins },
  }) => {
    for (const username of [logins.officer.username, 'nobody', 'a\0b', "' or 1=1 --", ''])
      expect(await anonymous.send('POST /auth/login', { username, password: 'wrong' })).toEqual({
        status: 401,
        body: { error: 'wrongCredentials' },
      });
  });

  test('every other route needs a good token', async ({ organisation }) => {
    const guarded = keysOf(endpoints).filter((route) => !['GET /health', 'POST /auth/login'].includes(route));
    for (const client of [organisation.anonymous, apiClient(organisation.transport, 'made-up')])
      for (const route of guarded)
        expect(await client.send(route), route).toEqual({ status: 401, body: { error: 'signedOut' } });
  });

  test('a token is stored hashed and ends after 30 days', async ({ organisation, officer, clock }) => {
    const now = clock.now().toISOString();
    expect(
      await organisation.context.store.run(({ sessions }) => sessions.accountOf(officer.token, now)),
    ).toBeUndefined();
    clock.pass({ days: 30, seconds: -1 });
    expect((await officer.send('GET /auth/profile')).status).toBe(200);
    clock.pass({ seconds: 1 });
    await expect(officer.pull()).rejects.toThrow('signedOut');
  });

  test('signing out ends one session, or all of the account', async ({ organisation, officer, owner }) => {
    const [phone, laptop] = [await organisation.signInAs('officer'), await organisation.signInAs('officer')];
    const statuses = () =>
      Promise.all(
        [phone, laptop, officer, owner].map(async (each) => (await each.send('GET /auth/profile')).status),
      );
    await phone.call('POST /auth/logout');
    expect(await statuses()).toEqual([401, 200, 200, 200]);
    await laptop.call('POST /auth/logout-everywhere');
    expect(await statuses()).toEqual([401, 401, 401, 200]);
  });

  test('ten guesses, even at once, close the door for 15 minutes', async ({ organisation, clock }) => {
    const { anonymous, logins } = organisation;
    const guess = () => errorOf(anonymous.send('POST /auth/login', { ...logins.officer, password: 'wrong' }));
    const errors = await Promise.all(Array.from({ length: 25 }, guess));

    expect(errors.filter((error) => error === 'wrongCredentials')).toHaveLength(10);
    expect(await anonymous.send('POST /auth/login', logins.officer)).toEqual({
      status: 429,
      body: { error: 'tooManyAttempts', retryAfter: 900 },
    });
    await organisation.signInAs('auditor');
    clock.pass({ minutes: 15 });
    for (let count = 0; count < 12; count += 1) await organisation.signInAs('officer');
  });

  test('a token does not allow more guesses', async ({ officer }) => {
    const guess = () =>
      errorOf(officer.send('POST /auth/password', { password: 'wrong', newPassword: goodPassword }));
    for (let count = 0; count < 10; count += 1) expect(await guess()).toBe('wrongPassword');
    expect(await guess()).toBe('tooManyAttempts');
  });

  test('a new password signs the other devices out', async ({ organisation, officer }) => {
    const { username, password } = organisation.logins.officer;
    const other = await organisation.signInAs('officer');
    await officer.call('POST /auth/password', { password, newPassword: `${goodPassword} für sich` });

    await officer.pull();
    await expect(other.call('GET /auth/profile')).rejects.toThrow('signedOut');
    await expect(organisation.signInAs('officer')).rejects.toThrow('wrongCredentials');
    await signIn(organisation.transport, { username, password: `${goodPassword} für sich`.normalize('NFD') });
    const account = await organisation.context.store.run(({ accounts }) => accounts.get(username));
    expect(account.passwordHash).toMatch(/^\$argon2id\$/);
  });

  test('a long password counts to its last character, and is stored with Argon2id', async ({
    organisation,
    officer,
  }) => {
    const { username, password } = organisation.logins.officer;
    const newPassword = `${goodPassword} `.repeat(10).slice(0, 256);
    await officer.call('POST /auth/password', { password, newPassword });
    const errorWith = (typed) =>
      errorOf(organisation.anonymous.send('POST /auth/login', { username, password: typed }));

    expect(await errorWith(newPassword)).toBeUndefined();
    for (const other of [newPassword.slice(0, -1), newPassword.toUpperCase()])
      expect(await errorWith(other)).toBe('wrongCredentials');
    const account = await organisation.context.store.run(({ accounts }) => accounts.get(username));
    expect(account.passwordHash).toMatch(/^\$argon2id\$/);
  });

  test('a weak password is refused', async ({ organisation, officer }) => {
    const { username, password } = organisation.logins.officer;
    const choose = (newPassword) => errorOf(officer.send('POST /auth/password', { password, newPassword }));
    expect(await choose('x7#kQ2!pL9z')).toBe('passwordTooShort');
    expect(await choose(password)).toBe('passwordUnchanged');
    for (const common of [
      'password1234',
      'P@ssw0rd2027!',
      'Passwort1234!',
      'qwertzuiop12',
      'aaaaaaaaaaaaaaaa',
      'Bergfried2027',
      username,
    ])
      expect(await choose(common), common).toBe('passwordTooCommon');
  });
});

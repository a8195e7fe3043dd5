import { expect } from 'vitest';

import { identify } from '@/server/access';
import { endpoints } from '@/server/endpoints';
import { signIn } from '@/test/support/apiClient';

import { goodPassword as password, onBothStores, start } from './support/contract';
import { adding } from './support/syncing';

const newcomerTo = (officer) => ({
  username: `new.${officer.username}`,
  role: 'auditor',
  password,
  displayName: 'Nora New',
});

onBothStores((test) => {
  test('a new account comes with its person, and has to change its password', async ({
    organisation,
    officer,
  }) => {
    const { userId } = await officer.call('POST /accounts', newcomerTo(officer));
    expect((await officer.all('users')).at(-1).data).toMatchObject({
      id: userId,
      displayName: 'Nora New',
      role: 'auditor',
    });

    const nora = await signIn(organisation.transport, newcomerTo(officer));
    expect(nora.requiredStep).toBe('passwordChangeRequired');
    await expect(nora.call('GET /sync/pull')).rejects.toThrow('passwordChangeRequired');
    await expect(nora.call('POST /auth/second-factor', { password })).rejects.toThrow(
      'passwordChangeRequired',
    );
    await nora.call('POST /auth/password', { password, newPassword: `${password} again` });
    expect((await nora.send('GET /sync/pull')).status).toBe(200);
  });

  test('a first password runs out after seven days, and one’s own never does', async ({
    organisation,
    officer,
    clock,
  }) => {
    const { userId } = await officer.call('POST /accounts', newcomerTo(officer));
    const signInAsNora = () => signIn(organisation.transport, newcomerTo(officer));
    clock.pass({ days: 7 });
    await expect(signInAsNora()).rejects.toThrow('firstPasswordExpired');

    await officer.call('POST /accounts/:userId/reset', { password }, { userId });
    clock.pass({ days: 7, seconds: -1 });
    await signInAsNora();
    clock.pass({ days: 3_650 });
    expect(await organisation.signInAs('officer')).toMatchObject({ requiredStep: null });
  });

  test('an existing person gets one account, under a free name', async ({ officer, stranger }) => {
    const { id: userId } = await officer.save(adding('users', { displayName: 'Paul Present' }));
    const add = (values) => officer.call('POST /accounts', { ...newcomerTo(officer), ...values });
    const people = (await officer.all('users')).length;

    await expect(add({ username: stranger.username.toUpperCase() })).rejects.toThrow('usernameTaken');
    await expect(add({ username: 'a\0b' })).rejects.toThrow('invalidUsername');
    await expect(add({ displayName: ' ' })).rejects.toThrow('nameRequired');
    await expect(add({ password: 'password1234' })).rejects.toThrow('passwordTooCommon');
    await expect(add({ userId: 'organisation' })).rejects.toThrow('notFound');
    expect(await add({ userId })).toMatchObject({ userId });
    await expect(add({ userId, username: `second.${officer.username}` })).rejects.toThrow('hasAccount');
    expect(await officer.all('users')).toHaveLength(people);
  });

  test('deactivation and a new role apply at once', async ({ organisation, officer, owner }) => {
    const change = (values) => officer.call('PATCH /accounts/:userId', values, { userId: owner.userId });
    await change({ role: 'auditor' });
    await expect(owner.pull()).rejects.toThrow('signedOut');
    const auditor = await organisation.signInAs('riskOwner');
    expect(auditor.role).toBe('auditor');

    await change({ active: false });
    await expect(organisation.signInAs('riskOwner')).rejects.toThrow('wrongCredentials');
    await change({ active: true });
    await expect(auditor.call('GET /sync/pull')).rejects.toThrow('signedOut');
    await organisation.signInAs('riskOwner');
  });

  test('a push that was on its way does not slip past a deactivation', async ({
    organisation,
    officer,
    owner,
  }) => {
    const admitted = await identify(organisation.context, '', owner.token);
    await officer.call('PATCH /accounts/:userId', { active: false }, { userId: owner.userId });
    const push = { protocol: 1, changes: [adding('risks', {})] };
    await expect(endpoints['POST /sync/push'].answer(admitted, push, {})).rejects.toThrow('signedOut');
  });

  test('a reset lifts the limit on guessing, and everyone sees who did it', async ({
    organisation,
    officer,
    owner,
  }) => {
    const login = { username: owner.username, password };
    for (let count = 0; count < 11; count += 1) await organisation.anonymous.send('POST /auth/login', login);
    await officer.call('POST /accounts/:userId/reset', { password }, { userId: owner.userId });

    await expect(owner.pull()).rejects.toThrow('signedOut');
    expect(await signIn(organisation.transport, login)).toMatchObject({
      requiredStep: 'passwordChangeRequired',
    });
    const { accounts } = await (await organisation.signInAs('auditor')).call('GET /accounts');
    expect(accounts).toHaveLength(4);
    expect(accounts).toContainEqual({
      userId: owner.userId,
      username: owner.username,
      role: 'riskOwner',
      active: true,
      hasSecondFactor: false,
      mustChangePassword: true,
      created: { at: start, by: null },
      lastReset: { at: start, by: officer.userId },
    });
  });

  test("only the officer manages accounts, and neither their own nor another organisation's", async ({
    officer,
    owner,
    stranger,
  }) => {
    for (const route of ['PATCH /accounts/:userId', 'POST /accounts/:userId/reset']) {
      const attempt = (client, { userId }) =>
        client.call(route, { role: 'management', password }, { userId });
      await expect(attempt(owner, officer)).rejects.toThrow('officerOnly');
      await expect(attempt(officer, officer)).rejects.toThrow('ownAccount');
      await expect(attempt(stranger, owner)).rejects.toThrow('notFound');
    }
    for (const route of [
      'POST /accounts',
      'PUT /accounts/policy',
      'GET /accounts/log',
      'POST /licence/activate',
      'POST /moves',
    ])
      await expect(owner.call(route, {})).rejects.toThrow('officerOnly');
  });

  test('the log tells of sign-ins and account changes, newest first', async ({
    organisation,
    officer,
    stranger,
  }) => {
    const { username, userId } = organisation.logins.auditor;
    await stranger.call('POST /auth/logout');
    await organisation.anonymous.send('POST /auth/login', { username, password });
    await officer.call('PATCH /accounts/:userId', { role: 'management', active: false }, { userId });

    const { entries, next } = await officer.call('GET /accounts/log');
    const created = Array(4).fill('created');
    expect(entries.map(({ event }) => event)).toEqual([
      'deactivated',
      'roleChanged',
      'signInFailed',
      'signedIn',
      ...created,
    ]);
    expect(entries[1]).toEqual({
      event: 'roleChanged',
      at: start,
      by: officer.userId,
      username,
      role: 'management',
      address: '127.0.0.1',
    });
    expect(next).toBeNull();
  });

  test('a long log comes in pages', async ({ organisation, officer }) => {
    for (let count = 0; count < 200; count += 1)
      await officer.call('PATCH /accounts/:userId', { active: count % 2 === 1 }, organisation.logins.auditor);
    const first = await officer.call('GET /accounts/log');
    const rest = await officer.call('GET /accounts/log', { before: first.next });
    expect([first.entries.length, rest.entries.length, rest.next]).toEqual([200, 5, null]);
  });
});

import { URI } from 'otpauth';
import { expect } from 'vitest';

import { testPassword as password } from '@/dev/server/seed';
import { signIn } from '@/test/support/apiClient';

import { goodPassword, onBothStores } from './support/contract';

async function enrol(client, { transport }, clock) {
  const { uri } = await client.call('POST /auth/second-factor', { password });
  const code = (seconds = 0) =>
    URI.parse(uri).generate({ timestamp: clock.now().getTime() + seconds * 1000 });
  await expect(client.call('POST /auth/second-factor/confirm', { otp: 'wrong' })).rejects.toThrow(
    'wrongCode',
  );
  const { recoveryCodes } = await client.call('POST /auth/second-factor/confirm', { otp: code() });
  clock.pass({ minutes: 15 });
  return {
    code,
    recoveryCodes,
    signInWith: (otp) => signIn(transport, { username: client.username, password, otp }),
  };
}

onBothStores((test) => {
  test('signing in needs a current code, and takes each once', async ({ organisation, owner, clock }) => {
    const { code, signInWith } = await enrol(owner, organisation, clock);
    await expect(signInWith(undefined)).rejects.toThrow('otpRequired');
    await expect(signInWith(code(-90))).rejects.toThrow('wrongOtp');
    const both = await Promise.allSettled([signInWith(code()), signInWith(code())]);
    expect(both.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test('a code is no use without the password', async ({ organisation, owner, clock }) => {
    const { code } = await enrol(owner, organisation, clock);
    const login = { username: owner.username, password: 'wrong', otp: code() };
    await expect(signIn(organisation.transport, login)).rejects.toThrow('wrongCredentials');
  });

  test('a recovery code works once', async ({ organisation, owner, clock }) => {
    const { recoveryCodes, signInWith } = await enrol(owner, organisation, clock);
    expect(await signInWith(recoveryCodes[3].toLowerCase())).toMatchObject({ recoveryCodesLeft: 9 });
    await expect(signInWith(recoveryCodes[3])).rejects.toThrow('wrongOtp');
  });

  test('five wrong codes close the door', async ({ organisation, owner, clock }) => {
    const { code, signInWith } = await enrol(owner, organisation, clock);
    for (let count = 0; count < 5; count += 1) await expect(signInWith('wrong')).rejects.toThrow('wrongOtp');
    await expect(signInWith(code())).rejects.toThrow('tooManyAttempts');
  });

  test('an offer that was never confirmed changes nothing', async ({ organisation, owner }) => {
    await owner.call('POST /auth/second-factor', { password });
    expect(await organisation.signInAs('riskOwner')).toMatchObject({ hasSecondFactor: false });
  });

  test('an organisation can require one, also of those signed in', async ({
    organisation,
    officer,
    owner,
    stranger,
    clock,
  }) => {
    await officer.call('PUT /accounts/policy', { requireSecondFactor: true });
    await expect(owner.pull()).rejects.toThrow('secondFactorRequired');
    expect(await owner.call('GET /auth/profile')).toMatchObject({ requiredStep: 'secondFactorRequired' });
    await stranger.pull();

    await enrol(owner, organisation, clock);
    await owner.pull();
    await expect(owner.call('POST /auth/second-factor/remove', { password })).rejects.toThrow(
      'secondFactorMustStay',
    );
  });

  test('replacing or removing it takes the password and a code', async ({ organisation, owner, clock }) => {
    const { code, recoveryCodes } = await enrol(owner, organisation, clock);
    for (const [route, otp] of [
      ['POST /auth/second-factor', code()],
      ['POST /auth/second-factor/remove', recoveryCodes[0]],
    ]) {
      await expect(owner.call(route, { password: 'wrong', otp })).rejects.toThrow('wrongPassword');
      await expect(owner.call(route, { password })).rejects.toThrow('wrongCode');
      await owner.call(route, { password, otp });
    }
    expect(await organisation.signInAs('riskOwner')).toMatchObject({ hasSecondFactor: false });
  });

  test('a reset removes it only when asked to', async ({ organisation, officer, owner, clock }) => {
    await enrol(owner, organisation, clock);
    const reset = (removeSecondFactor) =>
      officer.call(
        'POST /accounts/:userId/reset',
        { password: goodPassword, removeSecondFactor },
        { userId: owner.userId },
      );
    expect(await reset(false)).toMatchObject({ hasSecondFactor: true });
    expect(await reset(true)).toMatchObject({ hasSecondFactor: false });
  });
});

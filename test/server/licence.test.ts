import { expect } from 'vitest';

import { revokeLicence } from '@/server/licence';

import { goodPassword, onBothStores, start } from './support/contract';
import { adding, syncing } from './support/syncing';

onBothStores((test) => {
  test("the trial starts at the organisation's first sign-in", async ({ organisation, clock }) => {
    clock.pass({ days: 20 });
    await organisation.signInAs('officer');
    clock.pass({ days: 3 });
    const auditor = await organisation.signInAs('auditor');
    expect(await auditor.call('POST /licence/check')).toEqual({ trialStart: '2027-01-28T09:00:00.000Z' });
  });

  test('a key holds for the organisation, and a bad one does not replace it', async ({
    officer,
    owner,
    stranger,
  }) => {
    const enter = async (key) => (await officer.send('POST /licence/activate', { key })).body;
    const status = await enter(' TEST-\nVALID');
    expect(status).toMatchObject({ licence: { validUntil: '2099-12-31' }, confirmedAt: start });
    expect(await enter('TEST-EXPIRED')).toEqual({ error: 'keyRefused', refusal: 'expired' });
    expect(await enter('made up')).toEqual({ error: 'keyRefused', refusal: 'invalid' });
    expect(await owner.call('POST /licence/check')).toEqual(status);
    expect(await stranger.call('POST /licence/check')).toEqual({ trialStart: start });
  });

  test('after the trial only edits that were already queued are taken', async ({
    organisation,
    officer,
    clock,
  }) => {
    const madeAt = (updatedAt) => adding('risks', { updatedAt });
    clock.pass({ days: 7 });
    const changes = [madeAt(start), madeAt(clock.now().toISOString()), madeAt(undefined)];
    expect(await officer.verdicts(...changes)).toEqual(['applied', 'readOnly', 'readOnly']);

    clock.pass({ days: 30 });
    const later = syncing(await organisation.signInAs('officer'));
    expect(await later.verdicts(madeAt(start))).toEqual(['readOnly']);
    expect(await later.all('risks')).toHaveLength(1);
    await later.call('POST /licence/activate', { key: 'TEST-VALID' });
    expect(await later.verdicts(madeAt(undefined))).toEqual(['applied']);
  });

  // Last, since it revokes the test key on the whole server.
  test('after the trial no account is added, but one can still be closed', async ({
    officer,
    owner,
    clock,
  }) => {
    clock.pass({ days: 8 });
    const wanted = {
      username: 'latecomer',
      displayName: 'Lea Late',
      role: 'auditor',
      password: goodPassword,
    };
    await expect(officer.call('POST /accounts', wanted)).rejects.toThrow('readOnly');
    await officer.call('PATCH /accounts/:userId', { active: false }, { userId: owner.userId });
    await expect(owner.pull()).rejects.toThrow('signedOut');
  });

  test('a revoked key is reported, and cannot be entered', async ({
    organisation,
    officer,
    stranger,
    clock,
  }) => {
    const { licence } = await officer.call('POST /licence/activate', { key: 'TEST-VALID' });
    await revokeLicence(organisation.context, licence.id);

    expect(await officer.call('POST /licence/check')).toEqual({ trialStart: start, licence, revoked: true });
    expect((await stranger.send('POST /licence/activate', { key: 'TEST-VALID' })).body.refusal).toBe(
      'revoked',
    );
    clock.pass({ days: 14 });
    expect(await officer.verdicts(adding('risks', {}))).toEqual(['applied']);
    clock.pass({ days: 1 });
    expect(await officer.verdicts(adding('risks', {}))).toEqual(['readOnly']);
  });
});

import { expect, test, vi } from 'vitest';

import { type Device } from '../support/Device';
import { team } from './team';

const atSignIn = (device: Device) => vi.waitFor(() => expect(device.launch.stage.name).toBe('firstLaunch'));

test('a 401 leads to sign-in and keeps the queue, which never leaves under another’s token', async () => {
  const { server, tablet, laptop, id, versionsOf } = await team();
  await tablet.set('risks', id, { title: 'Queued' });
  await laptop.launch.signOut('everywhere');
  await tablet.sync();
  await atSignIn(tablet);
  expect(tablet.launch.stage).toMatchObject({ expired: true, last: { profile: { username: 'officer' } } });

  await tablet.signIn(server.logins.auditor);
  expect(tablet.get('risks', id).title).toBe('Ransomware');
  expect(tablet.status).toMatchObject({ pending: 0, refused: [] });

  await tablet.signIn(server.logins.officer);
  await laptop.signIn(server.logins.officer);
  expect(laptop.get('risks', id).title).toBe('Queued');
  await expect(versionsOf(id)).rejects.toThrow('signedOut');
});

test('signing out works offline and forgets the token, and erasing leaves no record', async () => {
  const { tablet } = await team();
  const { token } = tablet.workspace.sync!.session.signIn;
  const everything = () => JSON.stringify([...tablet.services.databases.values()].map((items) => [...items]));
  expect(everything()).toContain(token);
  expect(everything()).toContain('Ransomware');

  tablet.offline = true;
  await tablet.launch.signOut('erase');
  expect(everything()).not.toContain(token);
  expect(everything()).not.toContain('Ransomware');
});

test('someone whose account was deactivated can still erase their copy', async () => {
  const { server, officer, deviceOf } = await team();
  const auditor = await deviceOf('auditor');
  const stored = auditor.services.databases.get(auditor.workspace.info.database);
  await officer.call('PATCH /accounts/:userId', { active: false }, { userId: server.logins.auditor.userId });
  await auditor.sync();
  await atSignIn(auditor);
  await auditor.launch.signOut('erase');
  expect(stored?.size).toBe(0);
});

test('a second factor that becomes required stops sync and keeps the queue', async () => {
  const { officer, deviceOf } = await team();
  const owner = await deviceOf('riskOwner');
  await officer.call('PUT /accounts/policy', { requireSecondFactor: true });
  await owner.add('threats', { title: 'Fire' });
  await owner.sync();
  expect(owner.workspace.sync!.session.profile.getState().requiredStep).toBe('secondFactorRequired');
  expect(owner.status.pending).toBe(1);
});

test('once the step is no longer due, only the session that replaces the old one lets the user in', async () => {
  const { officer, deviceOf } = await team();
  const owner = await deviceOf('riskOwner');
  await owner.add('threats', { title: 'Fire' });
  const { session } = owner.workspace.sync!;
  session.profile.setState({ requiredStep: 'secondFactorRequired' });

  await session.refresh();
  await owner.opened();
  expect(session.profile.getState().requiredStep).toBe('secondFactorRequired');
  expect(owner.workspace.sync!.session.profile.getState().requiredStep).toBeNull();
  expect((await officer.call('GET /sync/pull', {})).rows.at(-1)?.data).toMatchObject({ title: 'Fire' });
});

test('while the licence check keeps failing, the app is editable for 14 days and read-only on day 15', async () => {
  const { tablet } = await team();
  await expect(tablet.stores.licence.getState().activate('TEST-EXPIRED')).rejects.toThrow('refusals.expired');
  await tablet.stores.licence.getState().activate('TEST-VALID');
  tablet.offline = true;
  const isReadOnlyOn = async (moment: string) => {
    tablet.services.clock.moveTo(moment);
    await tablet.restart();
    return tablet.workspace.actor.getState().readOnly;
  };

  expect(await isReadOnlyOn('2027-01-22T23:00')).toBe(false);
  expect(await isReadOnlyOn('2027-01-23T00:01')).toBe(true);
  tablet.offline = false;
  await tablet.restart();
  await vi.waitFor(() => expect(tablet.stores.licence.getState().standing?.name).toBe('licensed'));
});

import { TOTP } from 'otpauth';

import { Scenario } from '@/dev/Scenario';
import { pdfOf, storedPdf } from '@/test/support/files';

import { downloadFrom, pickFiles } from './support/files';
import { expect, submitSignIn, test } from './support/team';

const [firstPassword, ownPassword] = ['harbour lantern quartz', 'meadow trombone eclipse'];

test('a new colleague changes their first password, sets up the required second factor, and is deactivated', async ({
  startTeam,
}) => {
  const { device, logins, signInAs } = await startTeam();
  const officer = await device(logins.officer);
  await officer.openModule('Settings');
  await officer.press('Add account');
  await officer.link('Person', 'Nora New');
  await officer.fill('User name', 'nora');
  await officer.fill('First password', 'password1234');
  await officer.press('Add account');
  await expect(officer.message('too easy to guess')).toBeVisible();
  await officer.fill('First password', firstPassword);
  await officer.press('Add account');
  await expect(officer.main.getByRole('group', { name: 'Nora New' })).toContainText('by Erika Example');

  const nora = await device({ username: 'nora', password: firstPassword });
  await nora.fill('Current password', firstPassword);
  await nora.page.context().grantPermissions(['clipboard-write']);
  await nora.page.evaluate((text) => navigator.clipboard.writeText(text), ownPassword);
  await nora.field('New password').press('ControlOrMeta+v');
  await expect(nora.field('New password')).toHaveAttribute('type', 'password');
  await (await signInAs('officer')).call('PUT /accounts/policy', { requireSecondFactor: true });
  await nora.press('Change password');

  await officer.page.reload();
  let recoveryCodes = [];
  for (const [app, password] of [
    [officer, logins.officer.password],
    [nora, ownPassword],
  ] as const) {
    await app.fill('Password', password);
    await app.press('Continue');
    await expect(app.page.getByRole('img', { name: 'QR code' })).toBeVisible();
    const secret = (await app.page.getByText(/^([A-Z2-7]{4} ?){8}$/).innerText()).replaceAll(' ', '');
    await app.fill('Code', new TOTP({ secret }).generate());
    await app.press('Confirm');
    const list = app.page.getByRole('list', { name: 'Recovery codes' });
    recoveryCodes = (await list.innerText()).split(/\s+/);
    await app.press('I have kept the codes');
  }

  await nora.press('Nora New, Risk owner');
  await nora.press('Sign out');
  await nora.press('Sign out', nora.page.getByRole('dialog', { name: 'Sign out' }));
  await submitSignIn(nora, { username: 'nora', password: ownPassword });
  await nora.fill('Code', recoveryCodes[0]);
  await nora.press('Sign in');
  await nora.openModule('Settings');
  await expect(nora.main).toContainText('9 recovery codes left');
  await expect(nora.button('Add account')).toBeDisabled();

  for (const [change, button, outcome] of [
    ['Remove second factor', 'Remove second factor', 'You can replace yours, but not remove it.'],
    ['Replace second factor', 'Continue', 'Scan this'],
  ]) {
    await nora.press(change);
    await nora.fill('Password', ownPassword);
    await nora.fill('Code', recoveryCodes[1]);
    await nora.press(button);
    await expect(nora.dialog).toContainText(outcome);
    await nora.press('Close');
  }

  await officer.press('Actions for Nora New');
  await officer.press('Deactivate');
  await expect(officer.message('Account changed')).toBeVisible();
  await officer.press('Sign-ins and changes');
  await expect(officer.dialog).toContainText('nora: Recovery code used');
  await nora.page.reload();
  await expect(nora.message('Please sign in again')).toBeVisible();
});

test('a standalone workspace moves to the server, and erasing the device warns about pending edits', async ({
  startTeam,
}) => {
  const { device, logins, signInAs, switches } = await startTeam();
  const app = await device();
  await app.launch();
  await app.openModule('Risks');
  await app.press('New risk');
  await app.fill('Title', 'Made alone');
  await app.save();

  await app.openModule('Settings');
  await app.press('Connect to a server');
  await submitSignIn(app, { username: 'officer', password: 'wrong' });
  await expect(app.message('The user name or the password is wrong.')).toBeVisible();
  await submitSignIn(app, logins.officer);
  await app.press('Move workspace in');
  await app.press('Move workspace in', app.dialog);
  await expect(app.message('Workspace moved in')).toBeVisible();
  const { rows } = await (await signInAs('auditor')).call('GET /sync/pull');
  expect(rows.filter((row) => row.collection === 'risks')).toMatchObject([{ data: { title: 'Made alone' } }]);

  await app.openModule('Risks');
  await app.row('Made alone').click();
  switches.offline = true;
  await app.fill('Title', 'Never sent');
  await app.save();
  await app.press('Erika Example, ISMS officer');
  await app.press('Sign out and erase');
  await expect(app.dialog).toContainText('1 change has not reached the server and will be lost.');
  await app.press('Sign out and erase');
  await expect(app.button('Sign in')).toBeVisible();

  switches.offline = false;
  await submitSignIn(app, logins.officer);
  await expect(app.row('R-001')).toContainText('Made alone');
});

test('a backup fetches a colleague’s file, and moves with it into an empty organisation', async ({
  startTeam,
}) => {
  const bytes = pdfOf(2_000_000);
  const file = storedPdf('Policy.pdf', bytes);
  const scenario = new Scenario();
  scenario.add('documents', { title: 'Policy', attachments: [file] });
  const empty = await startTeam();
  const { logins } = await empty.addOrganisation({ scenario, files: [bytes] });

  const source = await empty.device(logins.officer);
  await source.openModule('Settings');
  await expect(source.button('Move a backup in')).toBeHidden();
  await source.press('Export backup');
  const backup = await downloadFrom(source, 'Export');

  const target = await empty.device(empty.logins.officer);
  await target.openModule('Settings');
  await pickFiles(target, 'Move a backup in', { 'backup.json': backup.bytes });
  await target.press('Move a backup in', target.dialog);
  await expect(target.message('Workspace moved in')).toBeVisible();
  const arrived = await (
    await empty.signInAs('auditor')
  ).call('GET /attachments/:hash', undefined, { hash: file.hash });
  expect(storedPdf('Policy.pdf', arrived)).toEqual(file);
});

test('a server without a key offers no second factor, and the app says what its operator has to do', async ({
  startTeam,
}) => {
  const { device, logins } = await startTeam(undefined, { secondFactorKeys: [] });
  const officer = await device(logins.officer);
  await officer.openModule('Settings');
  await expect(officer.button('Add account')).toBeVisible();
  await expect(officer.message('until the server’s operator has set a key')).toBeVisible();
  await expect(officer.button('Set up second factor')).toBeHidden();
  await expect(officer.main.getByRole('checkbox', { name: 'Require a second factor' })).toBeHidden();
});

import { Scenario } from '@/dev/Scenario';
import { accept } from '@/domain/risks/signing';

import { downloadFrom } from './support/files';
import { expect, test } from './support/team';

test.describe('on a phone', () => {
  test.use({ viewport: { width: 390, height: 844 }, hasTouch: true });

  test('a risk owner signs in, accepts a risk and finishes a measure', async ({ startTeam }) => {
    const scenario = new Scenario();
    const rated = { likelihood: 4, impact: 4, resLikelihood: 3, resImpact: 4 };
    const ownerId = scenario.add('users', { displayName: 'Olga Owner', role: 'riskOwner' }).id;
    scenario.add('risks', { title: 'Ransomware', ownerId, ...rated });
    scenario.add('risks', { title: 'Flood', ownerId: scenario.actor.id, ...rated });
    scenario.add('measures', { title: 'Test the restore', responsibleId: ownerId, due: '2027-01-04' });
    const { device, logins } = await startTeam(scenario);

    const phone = await device(logins.riskOwner);
    await expect(phone.button('Open menu')).toBeVisible();
    await phone.openModule('My work');
    await expect(phone.list('My work').getByRole('link')).toHaveCount(2);
    await phone.button('Accept: Ransomware').tap();
    await phone.fill('Justification', 'Insured, and a second site is planned.');
    await phone.button('Sign and accept').tap();
    await phone.button('Done: Test the restore').tap();
    await expect(phone.main).toContainText('Nothing is waiting');

    const officer = await device(logins.officer);
    await expect(officer.button('Overdue: 0')).toBeVisible();
    await officer.openModule('Risks');
    await expect(officer.row('Ransomware')).toContainText('Accepted');
    await officer.openModule('Measures');
    await expect(officer.row('Test the restore')).toContainText('Done');
  });
});

test('an action is finished and verified from the list, and a next round reaches the calendar', async ({
  app,
}) => {
  const scenario = new Scenario();
  scenario.add('actions', { text: 'Tell IT of leavers', due: '2027-01-08' });
  scenario.add('measures', { title: 'Patch', due: '2027-01-08', recurrence: 'monthly' });
  scenario.add('documents', { title: 'Site plan', reviewDate: '2027-01-01' });
  await app.start(scenario, '/my-work');

  await app.press('Done: Tell IT of leavers');
  await app.fill('Root cause', 'No routine');
  await app.press('Mark as done');
  await app.press('Verify: Tell IT of leavers');
  await app.press('Effective');
  await expect(app.main).toContainText('2 tasks');
  await app.button('Reviewed: Site plan').dblclick({ delay: 60 });
  await expect(app.message('Next review on 8 Jan 2028')).toBeVisible();
  await app.press('Done: Patch');

  await app.press('Next month');
  await app.main.getByRole('checkbox', { name: 'Monday, 8 February 2027: 1 task' }).click();
  await expect(app.list('My work').getByRole('link')).toHaveText([/Patch.*M-002/]);
  const file = (await downloadFrom(app, 'Export calendar (.ics)')).bytes.toString();
  expect(file.match(/DTSTART.*/g)).toEqual(['DTSTART;VALUE=DATE:20270208']);
});

test('a report is logged, an acceptance renewed and a procedure approved from the list', async ({ app }) => {
  const scenario = new Scenario({ today: '2026-01-20' });
  const risk = scenario.add('risks', {
    title: 'Flood',
    likelihood: 2,
    impact: 2,
    resLikelihood: 2,
    resImpact: 2,
  });
  scenario.write((context) => [accept(risk, 'Rare here.', context)]);
  const awareAt = scenario.on('2027-01-07').context.now;
  scenario.add('incidents', { title: 'Leak', awareAt, regimes: ['gdpr33'] });
  scenario.on('2027-01-08').add('documents', { title: 'Onboarding', kind: 'procedure', address: 'Shelf 2' });
  await app.start(scenario, '/my-work');

  await app.press('Log report: Leak');
  await app.fill('Reference', 'LDI 0042');
  await app.press('Save', app.dialog);
  await expect(app.main).toContainText('3 tasks');
  await app.press('Renew: Flood');
  await app.fill('Justification', 'Still rare.');
  await app.press('Sign and accept');
  await expect(app.main).toContainText('2 tasks');
  await app.press('Approve: Onboarding');
  await app.press('Sign and approve');
  await expect(app.dialog).toBeHidden();

  await app.page.reload();
  await expect(app.list('My work').getByRole('link')).toHaveText([/Risk criteria/]);
});

import { instantAt } from '@/domain/calendar';
import type { SentReport } from '@/domain/incidents/incident';

import { action } from './actions';
import type { AssetKey } from './assets';
import type { Person } from './people';
import type { When, Year } from './Year';

export function incidents(year: Year) {
  const time = (when: When, clock: string) => instantAt(year.day(when), clock) ?? null;
  const about = (threat: string, asset: AssetKey, owner: Person) => ({
    ownerId: year.person(owner),
    assetIds: [year.id('assets', asset)],
    riskIds: [year.id('risks', `${threat} ${asset}`)],
  });
  const sent = (stage: SentReport['stage'], when: When): SentReport => ({
    regime: 'enwg5d',
    stage,
    sentAt: time(when, '08:30'),
    reference: 'EXAMPLE-0417',
  });

  year.set(-228, 'it', 'incidents', 'mailbox', {
    ...about('accountTakeover', 'mail', 'it'),
    title: 'A mailbox sent spam after a phishing mail',
    description: 'The password of the depot’s order mailbox was typed into a forged sign-in page.',
    effect: 'About 900 spam mails. Our mail was refused by others for half a day.',
    awareAt: time(-228, '07:40'),
    personalData: false,
  });
  action(
    year,
    'Bring the second factor forward for all mailboxes',
    { who: 'it', raised: -227, due: -214, done: -217, verified: -175 },
    {
      sourceId: year.id('incidents', 'mailbox'),
      correction: 'The password was changed and all sessions were ended.',
      rootCause: 'Shared mailboxes needed only a password.',
      note: 'No sign-in without a second factor in six weeks of logs.',
    },
  );
  year.set(-216, 'it', 'incidents', 'mailbox', {
    status: 'closed',
    lessons: 'Shared mailboxes need the same protection as personal ones.',
  });

  year.set(-148, 'grid', 'incidents', 'cable', {
    ...about('lineDown', 'telecontrol', 'grid'),
    title: 'A digger cut the telecontrol cable',
    description: 'Road works severed the only line to the northern substations.',
    effect: 'Eleven stations were switched by hand for nine hours. Supply was not interrupted.',
    awareAt: time(-148, '07:15'),
    personalData: false,
    regimes: ['enwg5d'],
  });
  year.set(-126, 'officer', 'incidents', 'cable', {
    status: 'closed',
    reports: [sent('early', -148), sent('notification', -146), sent('final', -126)],
    lessons: 'The north needs a second route. Switching by hand worked well.',
  });

  year.set(-1, 'sales', 'incidents', 'portal', {
    ...about('exploit', 'portal', 'officer'),
    title: 'The portal showed other customers’ bills',
    description: 'A customer noticed that changing a number in the address opens another bill.',
    effect: 'The logs show 37 bills opened by others. The download is switched off.',
    occurredAt: time(-4, '18:00'),
    awareAt: time(-1, '08:20'),
    personalData: true,
    regimes: ['gdpr33'],
  });
  action(
    year,
    'Have the portal’s maker check who may open a bill',
    { who: 'sales', raised: -1, due: 3 },
    { sourceId: year.id('incidents', 'portal') },
  );
}

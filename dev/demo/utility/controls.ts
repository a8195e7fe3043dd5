import { soaSubject } from '@/domain/approvals/approval';
import { annexACatalogue, annexARefs } from '@/domain/controls/annexA';
import type { Control } from '@/domain/controls/control';
import { edit, type WriteContext } from '@/domain/writing/edit';

import type { Year } from './Year';

type Topic = [section: string, Control['inclusionReasons'], justification: string, titles: string];

/** In the order of Annex A. The titles are the utility's own working names, and not the standard's. */
// prettier-ignore
const topics: Topic[] = [
  ['Steering', ['law', 'business'], 'The regulator and the council expect named duties.',
    `Our written ground rules; Who does what; Four eyes on critical steps; Managers lead by example;
     Whom to call at the agencies; Exchange with other utilities; Knowing what attackers do; Secure from the kick-off`],
  ['Handling information', ['risk', 'business'], 'Grid plans and customer data pass through many hands.',
    `Knowing what we have; House rules for IT; Handing things back; Three levels of secrecy; Marking what is secret;
     Sending files safely`],
  ['Accounts', ['risk'], 'Most attacks that we expect begin with an account.',
    'Who may see what; One account per person; Care of passwords; Granting and checking permissions'],
  ['Suppliers', ['risk', 'contract'], 'Outside firms maintain the control system and the office IT.',
    `Choosing partners with care; Duties in contracts; Our suppliers’ suppliers; Keeping an eye on providers;
     Rules for rented services`],
  ['Emergencies', ['risk', 'law'], 'Supply must go on, and outages must be reported.',
    `Ready for the bad day; Telling alarms from noise; Acting when it happens; Lessons afterwards; Keeping the traces;
     Staying safe in a crisis; Systems that come back`],
  ['Duties', ['law'], 'Energy, telecoms and data protection law apply to us.',
    `Our register of duties; Licences in order; Keeping what must be kept; Care for personal data; A look from outside;
     Checking our own rules; Routines in writing`],
  ['Staff', ['risk', 'law'], 'Staff can switch the grid and read customer data.',
    `Checks before hiring; Duties in job contracts; Teaching everyone; When rules are broken; Duties after leaving;
     Promises of silence; Home office and on-call duty; One number for suspicions`],
  ['Buildings', ['risk'], 'Most of our sites are unstaffed, and two lie by the river.',
    `Fences and walls; Keys and badges; Locked doors inside; Alarms and cameras; Fire, flood and storm;
     Conduct in the control room; Nothing left in view`],
  ['Equipment', ['risk', 'business'], 'Equipment stays in service for decades, much of it outdoors.',
    `A safe place for each device; Devices in the vans; Sticks, tapes and drives; Power and cooling; Protected lines;
     Servicing on schedule; Wiping before scrapping`],
  ['Running IT', ['risk'], 'Ransomware is our highest risk.',
    `Managed laptops and phones; Separate admin accounts; Need to know in each system; Guarding program code;
     Strong sign-in; Enough headroom; Stopping harmful software; Closing known holes; Hardened settings;
     Erasing on time; Hiding real values; Stopping data from leaving; Copies to restore from; A spare for what matters;
     Recording what happens; Watching for the unusual; One time everywhere; Powerful tools under lock; Only approved programs`],
  ['Networks', ['risk', 'law'], 'The control network must stay out of reach of the office.',
    'Firewalls and routers; Terms for leased lines; Office and grid kept apart; Blocking harmful sites; Ciphers and keys'],
  ['Changing systems', ['business'], 'We buy our software, and have it adapted and tested.',
    `Rules for making software; What bought software must do; Sound system design; Careful programming;
     Trials before going live; Work by software houses; A separate test system; Planned changes; Made-up data for trials;
     Audits that break nothing`],
];

const excluded = ['A.8.4', 'A.8.25', 'A.8.27', 'A.8.28'];
const exclusion = { applicable: false, justification: 'We write no software and hold no source code.' };

const rows = topics
  .flatMap(([section, inclusionReasons, justification, titles]) =>
    titles
      .split(/;\s+/)
      .map((title) => ({ title, section, inclusion: { applicable: true, inclusionReasons, justification } })),
  )
  .map((row, index) => ({ ...row, ref: annexARefs[index] ?? '' }));

const followMeasures = ({ records }: WriteContext) =>
  records.all('controls').map(({ id }) => {
    const statuses = records
      .where('measures', 'controlIds', id)
      .filter((measure) => !measure.previousRoundId)
      .map((measure) => measure.status);
    if (statuses.every((status) => status === 'planned')) return edit('controls', id, {});
    return edit('controls', id, {
      implStatus: statuses.every((status) => status === 'done') ? 'implemented' : 'partial',
    });
  });

export function controls(year: Year) {
  const idOf = (ref: string) => year.id('controls', ref);
  const created = rows.map(({ ref, title, section }) =>
    edit('controls', idOf(ref), { ref, title, section, catalogue: annexACatalogue }),
  );
  const decided = rows.map(({ ref, inclusion }) =>
    edit('controls', idOf(ref), excluded.includes(ref) ? exclusion : inclusion),
  );

  year.at(-340, 'officer', (scenario) => scenario.write(created));
  year.at(-280, 'officer', (scenario) => scenario.write(decided));
  for (const when of [-272, -130, -9]) year.at(when, 'officer', (scenario) => scenario.write(followMeasures));
  year.at(-270, 'director', (scenario) => scenario.approve(soaSubject, 'First release.'));
  year.at(-8, 'director', (scenario) => scenario.approve(soaSubject, 'For the certification audit.'));
}

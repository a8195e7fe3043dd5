import { criteriaSubject, scopeSubject } from '@/domain/approvals/approval';
import { keysOf } from '@/domain/collections';
import { annexACatalogue } from '@/domain/controls/annexA';
import { frameworkIds } from '@/domain/frameworks/fields';
import { keepOutside } from '@/domain/readiness/outsideAnswer';
import type { EditValues } from '@/domain/writing/edit';

import { people } from './people';
import type { Year } from './Year';

const parties = [
  { name: 'Customers', requirement: 'Supply without interruption, correct bills, and care for their data' },
  {
    name: 'Network regulator',
    requirement: 'A certified ISMS for grid control, and prompt incident reports',
  },
  {
    name: 'Town council',
    requirement: 'No surprises for the owner: a yearly report on risks and their cost',
  },
  { name: 'Staff', requirement: 'Rules that can be followed on a night shift' },
];

const firstScope: EditValues<'scope'> = {
  statement:
    'Running the power and water networks of Musterau for 24,000 customers, from the control room to the bill.',
  issuesInt:
    '85 staff, four of them in IT. Two engineers know the control system. Many substations are over 20 years old.',
  issuesExt:
    'Ransomware has stopped utilities of our size. Solar roofs and heat pumps need more remote control. The river floods more often.',
  climateRelevant: true,
  interfaces:
    'The upstream grid operator, the maker of the control system, our IT service provider and the print shop.',
  exclusions: 'The public swimming pool and the car parks.',
  exclusionReason: 'They share neither systems nor staff with the networks.',
  frameworks: ['iso27001', 'iso27005', 'iso31000', 'iso27019'],
  parties,
};

const withFibre: EditValues<'scope'> = {
  frameworks: frameworkIds,
  networks: 'A fibre network for 6,000 homes, with two core routers in the server room.',
  services: 'Internet access and telephony for households and small firms.',
  // The regulator's catalogue is not bundled, so the utility's own SoA stands for it.
  tkgCatalogue: annexACatalogue,
  catalogueEdition: '2.0',
  euContact: 'The managing director, Musterau',
  statement:
    'Running the power, water and fibre networks of Musterau for 24,000 customers, from the control room to the bill.',
  parties: [...parties, { name: 'Cyber insurer', requirement: 'A second factor, and backups kept offline' }],
};

const step = (label: string, definition: string) => ({ label, definition });

const criteria: EditValues<'criteria'> = {
  lossUpTo1: 5_000,
  lossUpTo2: 25_000,
  lossUpTo3: 150_000,
  lossUpTo4: 1_000_000,
  likelihood: {
    step1: step('Rare', 'Less than once in 20 years'),
    step2: step('Unlikely', 'Once in 5 to 20 years'),
    step3: step('Possible', 'Once in 2 to 5 years'),
    step4: step('Likely', 'About once a year'),
    step5: step('Frequent', 'Several times a year'),
  },
  impact: {
    step1: step('Slight', 'No customer notices'),
    step2: step('Limited', 'A few complaints, or a day of extra work'),
    step3: step('Serious', 'A street is cut off, or an authority must be told'),
    step4: step('Severe', 'A district is cut off, or billing stops for a week'),
    step5: step('Critical', 'The town is cut off, or people are in danger'),
  },
};

export function context(year: Year) {
  for (const who of keysOf(people)) year.set(-365, 'officer', 'users', who, people[who]);
  year.set(-180, 'officer', 'users', 'consultant', { active: false });

  year.at(-360, 'consultant', (scenario) => scenario.set('scope', 'scope', firstScope));
  year.at(-355, 'officer', (scenario) => scenario.set('criteria', 'criteria', criteria));
  for (const subject of [scopeSubject, criteriaSubject])
    year.at(-350, 'director', (scenario) => scenario.approve(subject));
  year.at(-170, 'officer', (scenario) =>
    scenario.set('scope', 'scope', {
      ...withFibre,
      securityOfficerId: year.person('officer'),
      submittedOn: year.day(-170),
    }),
  );
  year.at(-160, 'director', (scenario) => scenario.approve(scopeSubject, 'Now with the fibre network.'));

  year.at(-100, 'officer', (scenario) =>
    scenario.write([keepOutside('competenceShown', 'Certificates in the personnel files')]),
  );
}

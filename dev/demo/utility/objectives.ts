import type { EditValues } from '@/domain/writing/edit';

import type { Person } from './people';
import type { When, Year } from './Year';

type Row = [owner: Person, due: When, measured: number[], EditValues<'objectives'>];

// prettier-ignore
const rows: Row[] = [
  ['staff', 80, [21, 17, 18, 12, 9, 7], { text: 'Fewer clicks on phishing mails',
    metric: 'Click rate in test mailings', direction: 'atMost', baseline: 24, target: 5, unit: '%',
    plan: 'A test mailing every seven weeks, and ten minutes in each team meeting.' }],
  ['it', 45, [38, 31, 33, 24, 19, 20], { text: 'Close critical holes quickly',
    metric: 'Time until a critical update is installed', direction: 'atMost', baseline: 45, target: 7, unit: 'days',
    plan: 'A fixed maintenance window each week.' }],
  ['staff', 20, [35, 62, 78, 88, 94, 97], { text: 'Everyone is trained',
    metric: 'Staff trained in the last twelve months', target: 95, unit: '%',
    plan: 'Short sessions at the start of a shift, also in the depot.' }],
  ['grid', 170, [2, 5, 9, 12, 16, 19], { text: 'Substations behind their own firewall',
    metric: 'Substations converted', baseline: 0, target: 42, unit: 'stations',
    plan: 'Convert each station during its yearly inspection.' }],
];

export function objectives(year: Year) {
  for (const [owner, due, measured, values] of rows) {
    const { text: key = '' } = values;
    year.set(-300, 'officer', 'objectives', key, {
      ...values,
      ownerId: year.person(owner),
      due: year.day(due),
    });
    measured.forEach((value, round) => {
      const when = -260 + round * 49;
      const measurement = { objectiveId: year.id('objectives', key), date: year.day(when), value };
      year.at(when, owner, (scenario) => scenario.add('measurements', measurement));
    });
  }
}

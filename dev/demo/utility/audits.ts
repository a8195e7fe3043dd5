import { type Clause, clauseNumbers } from '@/domain/audits/clauses';
import type { Finding } from '@/domain/audits/finding';

import { action } from './actions';
import type { Year } from './Year';

type FindingRow = [key: string, Finding['type'], Finding['grade'], Clause, text: string];

const held = [
  {
    when: -120,
    title: 'Management system',
    scope: 'All clauses, at the head office',
    clauses: clauseNumbers.filter((clause) => !clause.startsWith('A')),
    conclusion: 'The system is in use and management steers it. Control of documents needs work.',
    // prettier-ignore
    findings: [
      ['copies', 'nonconformity', 'minor', '7.5', 'The control room works from an outdated emergency manual.'],
      ['figures', 'observation', null, '9.1', 'Update times are counted by hand, by one person.'],
      ['drills', 'opportunity', null, '7.3', 'Emergency drills could be held with the neighbouring utility.'],
    ] satisfies FindingRow[],
  },
  {
    when: -92,
    title: 'Control room and IT operations',
    scope: 'The control room, the server room and three substations',
    clauses: clauseNumbers.filter((clause) => clause.startsWith('A')),
    conclusion: 'Technical measures work as described. Accounts and suppliers are not yet under control.',
    // prettier-ignore
    findings: [
      ['leavers', 'nonconformity', 'major', 'A.5', 'Three of ten people who had left could still sign in.'],
      ['suppliers', 'nonconformity', 'minor', 'A.5', 'The control system’s maker has never been assessed.'],
      ['keys', 'observation', null, 'A.7', 'The list of substation keys is kept in two places.'],
    ] satisfies FindingRow[],
  },
];

const planned = [
  [28, 'supplier', 'Control system maker', 'Remote maintenance and the handling of our data'],
  [63, 'certification', 'Certification, stage 1', 'The whole scope'],
] as const;

function remedies(year: Year) {
  const from = (finding: string) => ({ sourceId: year.id('findings', finding) });
  action(
    year,
    'Replace the printed manuals, and number each copy',
    { who: 'grid', raised: -118, due: -90, done: -97, verified: -55 },
    {
      ...from('copies'),
      rootCause: 'Nobody knew where printed copies were kept.',
      note: 'All six copies were current at an unannounced visit.',
    },
  );
  action(
    year,
    'Have Personnel report every leaver to IT',
    { who: 'staff', raised: -91, due: -70, done: -77, verified: -36 },
    {
      ...from('leavers'),
      correction: 'The three accounts were locked on the day of the audit.',
      rootCause: 'IT heard of leavers only by chance.',
      note: 'Both leavers since then were locked out on their last day.',
    },
  );
  action(
    year,
    'Assess the five most important suppliers',
    { who: 'finance', raised: -90, due: -10 },
    from('suppliers'),
  );
  action(
    year,
    'Keep one list of keys',
    { who: 'sites', raised: -90, due: -20, done: -24 },
    { ...from('keys'), kind: 'improvement' },
  );
}

export function audits(year: Year) {
  const auditorId = year.person('auditor');
  const criteria = 'ISO/IEC 27001:2022 and our own policies';

  for (const { when, title, findings, conclusion, ...plan } of held) {
    const auditId = year.id('audits', title);
    year.set(-250, 'auditor', 'audits', title, { ...plan, title, criteria, auditorId, date: year.day(when) });
    for (const [key, type, grade, clause, text] of findings)
      year.set(when, 'auditor', 'findings', key, { auditId, type, grade, text, clauses: [clause] });
    year.set(when + 2, 'auditor', 'audits', title, { status: 'done', conclusion });
    year.at(when + 4, 'auditor', (scenario) => scenario.approve({ kind: 'audits', id: auditId }));
    year.set(-28, 'auditor', 'audits', `${title} again`, {
      ...plan,
      title,
      criteria,
      auditorId,
      date: year.day(when + 364),
    });
  }
  for (const [when, kind, title, scope] of planned)
    year.set(-29, 'officer', 'audits', title, {
      kind,
      title,
      scope,
      criteria,
      date: year.day(when),
      auditorId: kind === 'supplier' ? auditorId : null,
    });
  remedies(year);
}

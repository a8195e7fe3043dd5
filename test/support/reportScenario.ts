import { Scenario } from '@/dev/Scenario';
import { mapValues } from '@/domain/collections';
import { reviewInputs } from '@/domain/reviews/review';
import { accept } from '@/domain/risks/signing';

/** A small ISMS that gives every report something to say. */
export function reportScenario() {
  const scenario = new Scenario({ today: '2026-11-02' });
  const add = scenario.add.bind(scenario);
  const ownerId = add('users', { displayName: 'Łukasz Wójcik', function: 'Head of IT' }).id;
  const managerId = add('users', { displayName: 'Gül Şahin', role: 'management' }).id;
  scenario.set('scope', 'scope', {
    statement: 'Running the power grid and billing its customers.',
    parties: [{ name: 'Regulator', requirement: 'A certified ISMS for the control room' }],
    frameworks: ['iso27001'],
  });

  const data = add('assets', { name: 'Customer data', ownerId, c: 4, i: 2, a: 4 });
  const plans = add('assets', { name: 'Grid plans', ownerId, c: 3, i: 3, a: 3 });
  const server = add('assets', { name: 'File server', kind: 'secondary', primaryIds: [data.id, plans.id] });
  const control = add('controls', {
    ref: 'A.8.13',
    title: 'Copies of data',
    applicable: true,
    implStatus: 'partial',
  });
  const measure = add('measures', {
    title: 'Keep offline backups',
    responsibleId: ownerId,
    due: '2026-12-31',
    controlIds: [control.id],
  });
  const risk = add('risks', {
    assetId: server.id,
    threatId: add('threats', { title: 'Ransomware' }).id,
    vulnerabilityId: add('vulnerabilities', { title: 'Backups are online' }).id,
    ownerId,
    likelihood: 4,
    impact: 4,
    treatment: 'modify',
    resLikelihood: 2,
    resImpact: 3,
    measureIds: [measure.id],
  });
  scenario.write((context) => [accept(risk, 'A day of downtime is bearable.', context)]);

  const objective = add('objectives', {
    text: 'Fewer clicks on phishing mails',
    metric: 'Click rate',
    direction: 'atMost',
    target: 5,
    baseline: 20,
    unit: '%',
    ownerId,
  });
  add('measurements', { objectiveId: objective.id, date: '2026-06-30', value: 14 });
  add('measurements', { objectiveId: objective.id, date: '2026-09-30', value: 10 });

  const audit = add('audits', {
    title: 'Operations',
    date: '2026-10-12',
    status: 'done',
    clauses: ['8.1', 'A.8'],
  });
  const finding = add('findings', { auditId: audit.id, grade: 'minor', text: 'No restore was ever tested.' });
  add('actions', {
    sourceId: finding.id,
    text: 'Test a restore each quarter',
    responsibleId: ownerId,
    due: '2027-02-01',
  });
  const review = add('reviews', {
    date: '2026-11-02',
    attendees: [managerId, ownerId],
    inputs: mapValues(reviewInputs, () => 'Nothing new.'),
    decisions: [{ text: 'Buy a second tape library', actionId: null }],
  });
  add('incidents', {
    title: 'Outage of the customer portal',
    awareAt: '2026-10-20T08:00:00.000Z',
    regimes: ['tkg168'],
    reports: [{ regime: 'tkg168', stage: 'early', sentAt: '2026-10-21T09:00:00.000Z', reference: '4711' }],
  });
  const document = add('documents', {
    title: 'Restore log',
    folder: 'IT/Backups',
    ownerId,
    linkedIds: [measure.id],
  });

  scenario.on('2027-01-08');
  return { scenario, managerId, data, control, measure, risk, audit, review, document };
}

import { Scenario } from '@/dev/Scenario';
import { criteriaSubject, scopeSubject, soaSubject } from '@/domain/approvals/approval';
import { approve } from '@/domain/approvals/approve';
import { clauseNumbers } from '@/domain/audits/clauses';
import { mapValues } from '@/domain/collections';
import { annexARefs } from '@/domain/controls/annexA';
import { finalise } from '@/domain/reviews/finalising';
import { reviewInputs } from '@/domain/reviews/review';
import { accept } from '@/domain/risks/signing';
import { edit } from '@/domain/writing/edit';

/** The fewest records that meet every readiness check and finish every step of the workflow. */
export function completeYear() {
  const scenario = new Scenario();
  const { today } = scenario.isms;
  const owner = scenario.add('users', { displayName: 'Olga Owner' });
  const manager = scenario.add('users', { displayName: 'Max Manager', role: 'management' });
  const auditor = scenario.add('users', { displayName: 'Ada Auditor', role: 'auditor' });
  const ownerId = owner.id;
  const scope = scenario.set('scope', 'scope', {
    statement: 'The power grid',
    interfaces: 'The data centre',
    issuesInt: 'Few staff',
    issuesExt: 'Regulation',
    climateRelevant: false,
    parties: [{ name: 'Customers', requirement: 'Supply' }],
    frameworks: ['iso27001'],
  });
  const primary = scenario.add('assets', { name: 'Grid data', ownerId, a: 4 });
  const secondary = scenario.add('assets', {
    name: 'Server',
    kind: 'secondary',
    ownerId,
    primaryIds: [primary.id],
  });
  const threat = scenario.add('threats', { title: 'Fire', assetIds: [secondary.id] });
  const vulnerability = scenario.add('vulnerabilities', { title: 'No alarm', assetIds: [secondary.id] });

  scenario.write(
    annexARefs.map((ref) => edit('controls', ref, { ref, applicable: false, justification: 'Not ours' })),
  );
  const control = scenario.set('controls', 'A.5.1', { applicable: true, implStatus: 'implemented' });
  const doneMeasure = scenario.add('measures', {
    title: 'Fit an alarm',
    status: 'done',
    completedOn: today,
    controlIds: [control.id],
  });
  const measure = scenario.add('measures', {
    title: 'Hold a drill',
    responsibleId: ownerId,
    due: '2027-06-01',
  });
  const risk = scenario.add('risks', {
    ...{ assetId: secondary.id, threatId: threat.id, ownerId, measureIds: [doneMeasure.id] },
    ...{ likelihood: 4, impact: 4, treatment: 'modify', resLikelihood: 2, resImpact: 3 },
  });
  scenario.write((context) => [accept(risk, 'Insured', context)]);

  const objective = scenario.add('objectives', {
    text: 'Train all staff',
    metric: 'Share trained',
    target: 95,
    due: '2027-12-31',
    ownerId,
    plan: 'Courses',
  });
  const measurement = scenario.add('measurements', { objectiveId: objective.id, date: today, value: 80 });
  const [policy, competence, awareness] = (['policy', 'competence', 'awareness'] as const).map((kind) =>
    scenario.add('documents', { title: kind, kind, version: '1', ownerId, address: 'Shelf 3' }),
  );
  const audit = scenario.add('audits', {
    date: today,
    status: 'done',
    auditorId: auditor.id,
    criteria: 'Our policy',
    conclusion: 'It works',
    clauses: clauseNumbers,
  });
  const finding = scenario.add('findings', { auditId: audit.id, text: 'Old accounts' });
  const verified = { status: 'verified', effective: true } as const;
  const action = scenario.add('actions', {
    text: 'Tell IT',
    sourceId: finding.id,
    rootCause: 'No routine',
    ...verified,
  });
  const improvement = scenario.add('actions', { text: 'Shorter forms', kind: 'improvement' });
  const review = scenario.add('reviews', {
    date: today,
    attendees: [manager.id],
    inputs: mapValues(reviewInputs, () => 'Discussed'),
    decisions: [{ text: 'Carry on', actionId: null }],
  });

  const subjects = [
    scopeSubject,
    criteriaSubject,
    soaSubject,
    { kind: 'documents', id: policy!.id } as const,
  ];
  scenario
    .as({ role: 'management' })
    .write((context) => [
      finalise(review, context),
      ...subjects.map((subject) => approve(subject, '', { hash: 'a'.repeat(64), size: 1 }, context)),
    ]);
  scenario.as({ role: 'officer' });

  // prettier-ignore
  const named = {
    owner, manager, auditor, scope, primary, secondary, threat, vulnerability, control, doneMeasure, measure,
    risk, objective, measurement, policy, competence, awareness, audit, finding, action, improvement,
  };
  const change = (name: keyof typeof named, values: object) => {
    const { kind, record } = scenario.records.findStored(named[name]!.id)!;
    scenario.set(kind, record.id, values);
  };
  return { scenario, change, ...named };
}

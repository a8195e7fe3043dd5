import { describe, expect, test } from 'vitest';

import { differencesOf } from '@/domain/history/differences';
import { type Role, roles } from '@/domain/permissions/actor';
import { filesOf } from '@/domain/records/links';
import { Records } from '@/domain/records/Records';
import { entryOf } from '@/domain/records/types';
import { asApproved } from '@/domain/reports/approved';
import { reportApproving } from '@/domain/reports/catalogue';
import { composeReport } from '@/domain/reports/report';
import { finalise } from '@/domain/reviews/finalising';
import { scopeVersionsOf } from '@/domain/scope/scope';
import { wordingFor } from '@/domain/wording/wording';
import { edit } from '@/domain/writing/edit';
import { planWrite } from '@/domain/writing/plan';
import { reportScenario } from '@/test/support/reportScenario';

import { criteriaSubject, scopeSubject, soaSubject, type Subject } from './approval';
import { approve } from './approve';
import { changesSince } from './changes';
import { readSnapshot, writeSnapshot } from './snapshot';
import { approvalStanding, latestApproval } from './standing';

const wording = wordingFor('en');
const stored = { hash: 'a'.repeat(64), size: 1 };

function setUp() {
  const known = reportScenario();
  const { scenario, audit, review, document } = known;
  scenario.write((context) => [finalise(review, context)]);
  const subjects = {
    scope: scopeSubject,
    criteria: criteriaSubject,
    soa: soaSubject,
    audit: { kind: 'audits', id: audit.id },
    review: { kind: 'reviews', id: review.id },
    document: { kind: 'documents', id: document.id },
    policy: { kind: 'documents', id: scenario.add('documents', { title: 'Policy', kind: 'policy' }).id },
  } satisfies Record<string, Subject>;

  function sign(subject: Subject) {
    const bytes = writeSnapshot(subject, scenario.records);
    scenario.as({ role: 'management' }).write((context) => [approve(subject, '', stored, context)]);
    const approval = latestApproval(subject, scenario.records)!;
    return { approval, bytes, frozen: readSnapshot(bytes, approval) };
  }
  const standing = (subject: Subject) => approvalStanding(subject, scenario.records);
  return { ...known, subjects, sign, standing };
}

describe.each(['standalone', 'server'] as const)('in %s mode', (mode) => {
  const { scenario, subjects, managerId } = setUp();
  function problemsOf(role: Role, subject: Subject, forged = {}) {
    const { context } = scenario.as({ role, mode });
    const { id, values } = approve(subject, '', stored, context);
    return planWrite([edit('approvals', id, { ...(values as object), ...forged })], context).problems.map(
      ({ code }) => code,
    );
  }

  test.each([
    ['scope', ['management']],
    ['criteria', ['management']],
    ['soa', ['management']],
    ['review', ['management']],
    ['policy', ['management']],
    ['document', ['officer', 'management']],
    ['audit', ['auditor', 'management']],
  ] as const)('the %s is approved by %s', (name, approvers) => {
    expect(roles.filter((role) => problemsOf(role, subjects[name]).length === 0)).toEqual(approvers);
  });

  test('nobody signs in another name or role, or passes one subject off as another', () => {
    expect(problemsOf('officer', subjects.document, { approvedBy: managerId })).toEqual(['notYourSignature']);
    expect(problemsOf('officer', subjects.policy, { signerRole: 'management' })).toEqual([
      'notYourSignature',
    ]);
    expect(problemsOf('officer', subjects.soa, { subjectKind: 'documents' })).toEqual(['unknownRecord']);
    expect(problemsOf('auditor', subjects.policy, { subjectKind: 'audits' })).toEqual(['unknownRecord']);
  });
});

test('approvals are numbered within their subject, and are never edited or deleted', () => {
  const { scenario, subjects, sign } = setUp();
  const signed = [subjects.soa, subjects.audit, subjects.soa].map((subject) => sign(subject).approval);
  expect(signed.map(({ version }) => version)).toEqual([1, 1, 2]);
  expect(() => scenario.set('approvals', signed[0]!.id, { note: 'Later' })).toThrow('frozen');
  expect(() => scenario.set('approvals', signed[0]!.id, { deleted: true })).toThrow('frozen');
});

test('an approved scope bears the number of its saved version', () => {
  const { scenario, sign } = setUp();
  scenario.set('scope', 'scope', { issuesInt: 'A small team' });
  expect([sign(scopeSubject), sign(scopeSubject)].map(({ approval }) => approval.version)).toEqual([2, 3]);
  expect(scopeVersionsOf(scenario.records)[0]).toMatchObject({ version: 3, issuesInt: 'A small team' });
});

test.each(['scope', 'criteria', 'soa', 'audit', 'review'] as const)(
  'the snapshot of the %s holds all that its report reads',
  (name) => {
    const { scenario, subjects, sign } = setUp();
    const { approval, frozen } = sign(subjects[name]);
    const print = (records: Records) =>
      composeReport(reportApproving(approval.subjectKind)!, { wording, ...asApproved(approval, records) });
    expect(print(frozen)).toEqual(print(scenario.records));
    expect(approvalStanding(subjects[name], frozen)).toBe('approved');
  },
);

test('the changes to an SoA since its release are named, and taking them back restores the match', () => {
  const { scenario, control, measure, sign, standing } = setUp();
  expect(standing(soaSubject)).toBe('none');
  const { frozen } = sign(soaSubject);
  scenario.set('controls', control.id, { implStatus: 'implemented' });
  scenario.set('measures', measure.id, { deleted: true });
  const added = scenario.add('controls', { ref: 'A.8.14' });

  const changes = changesSince(soaSubject, frozen, scenario.records).map((change) =>
    change.event === 'changed' ? differencesOf(change.comparison, wording, scenario.records) : change.event,
  );
  expect(standing(soaSubject)).toBe('changed');
  expect(changes).toMatchObject([
    [
      { label: 'Implementation status', before: 'Partial', after: 'Implemented' },
      { label: 'Measures', before: 'M-001 Keep offline backups', after: '' },
    ],
    'added',
  ]);

  scenario.set('controls', control.id, { implStatus: 'partial' });
  scenario.set('measures', measure.id, { deleted: false });
  scenario.set('controls', added.id, { deleted: true });
  expect(standing(soaSubject)).toBe('approved');
});

test('daily work around a subject leaves its approval standing', () => {
  const { scenario, subjects, measure, document, review, risk, sign, standing } = setUp();
  const approved = [subjects.soa, subjects.document, subjects.review];
  approved.forEach(sign);
  scenario.set('measures', measure.id, { recurrence: 'monthly', status: 'done' });
  scenario.set('documents', document.id, {
    folder: 'Archive',
    linkedIds: [risk.id],
    reviewDate: '2028-01-01',
  });
  const actionId = scenario.add('actions', { text: 'Order it', sourceId: review.id }).id;
  scenario.set('reviews', review.id, { decisions: review.decisions.map((each) => ({ ...each, actionId })) });

  expect(scenario.records.all('measures')).toHaveLength(2);
  expect(approved.map(standing)).toEqual(['approved', 'approved', 'approved']);
});

test('an approval still matches on a device that stores records and their keys in another order', () => {
  const { scenario, subjects, audit, sign } = setUp();
  scenario.add('findings', { auditId: audit.id, text: 'A door stood open.' });
  Object.values(subjects).forEach(sign);
  const reversed = JSON.parse(JSON.stringify(scenario.entries.reverse()), (_key, value) =>
    value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value,
  );
  const elsewhere = new Records().with(reversed);
  for (const subject of Object.values(subjects))
    expect(approvalStanding(subject, elsewhere)).toBe('approved');
});

test('a replaced file stays named by the approval of its version', () => {
  const { scenario, subjects, sign, standing } = setUp();
  const file = (digit: string) => ({
    name: 'Policy.pdf',
    mime: 'application/pdf',
    size: 9,
    hash: digit.repeat(64),
  });
  scenario.set('documents', subjects.policy.id, { attachments: [file('1')] });
  const { approval } = sign(subjects.policy);
  scenario.set('documents', subjects.policy.id, { attachments: [file('2')] });

  expect(standing(subjects.policy)).toBe('changed');
  expect(filesOf(entryOf('approvals', approval))).toContainEqual(file('1'));
});

test('only a done audit and a finalised review can be approved', () => {
  const { scenario, subjects, sign } = setUp();
  for (const subject of [subjects.audit, subjects.review]) {
    const { id } = scenario.add(subject.kind, { date: '2027-01-08' });
    expect(() => sign({ ...subject, id })).toThrow('unfinished');
    expect(sign(subject).approval.version).toBe(1);
  }
});

test('a damaged or newer snapshot is refused with its cause', () => {
  const { approval, bytes } = setUp().sign(soaSubject);
  expect(() => readSnapshot(bytes.slice(0, 200), approval)).toThrow('approvals.errors.damaged');
  expect(() => readSnapshot(new TextEncoder().encode('{"version":2}'), approval)).toThrow(
    'approvals.errors.newer',
  );
});

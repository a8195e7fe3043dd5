import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { Scenario } from '@/dev/Scenario';
import { dayOf, instantAt, readTime, timeOf } from '@/domain/calendar';
import { wordingFor } from '@/domain/wording/wording';

import { deadlinesOf, nextDeadlines } from './deadlines';
import { countdownInWords } from './inWords';
import type { Regime } from './regimes';

beforeAll(() => void vi.stubEnv('TZ', 'Europe/Berlin'));
afterAll(() => void vi.unstubAllEnvs());

const at = (local: string) => new Date(local).toISOString();

function deadlines(regime: Regime, aware: string, notified?: string) {
  const reports = notified
    ? [{ regime, stage: 'notification', sentAt: at(notified), reference: '' } as const]
    : [];
  return deadlinesOf({ regimes: [regime], awareAt: at(aware), reports });
}

const due = (...given: Parameters<typeof deadlines>) =>
  deadlines(...given).map(({ dueAt }) => dueAt && `${dayOf(dueAt)} ${timeOf(dueAt)}`);

test.each(['tkg168', 'bsig32', 'enwg5d'] as const)(
  'under %s the hours run through a weekend, and the month from the sending ends with February',
  (regime) => {
    expect(due(regime, '2027-01-29 17:00')).toEqual(['2027-01-30 17:00', '2027-02-01 17:00', null]);
    expect(due(regime, '2027-01-29 17:00', '2027-01-31 10:00')[2]).toBe('2027-02-28 10:00');
  },
);

test('hours are elapsed hours across both clock changes', () => {
  expect(due('gdpr33', '2027-03-26 17:00')).toEqual(['2027-03-29 18:00']);
  expect(due('gdpr33', '2027-10-29 17:00')).toEqual(['2027-11-01 16:00']);
});

test.each([
  ['2028-01-31 12:00', '2028-02-29 12:00'],
  ['2027-03-01 00:30', '2027-04-01 00:30'],
  ['2027-12-31 23:30', '2028-01-31 23:30'],
])('the KRITIS month runs from awareness on %s to %s', (aware, final) => {
  expect(due('kritis18', aware)[1]).toBe(final);
});

test.each([
  ['gdpr33', '2027-01-29 17:00', undefined, '72 h 0 min left'],
  ['gdpr33', '2027-02-01 16:59:30', undefined, '1 min left'],
  ['gdpr33', '2027-02-01 19:05', undefined, '2 h 5 min overdue'],
  ['gdpr33', '2027-02-11 19:05', undefined, '10 days overdue'],
  ['gdpr33', '2027-03-01 00:00', '2027-02-01 17:00', 'Sent'],
  ['gdpr33', '2027-03-01 00:00', '2027-02-01 17:01', 'Sent late'],
  ['tkg169', '2027-03-01 00:00', undefined, 'Without undue delay'],
] as const)('under %s at %s, sent %s, the countdown says "%s"', (regime, now, notified, words) => {
  const shown = deadlines(regime, '2027-01-29 17:00', notified);
  expect(shown.map((deadline) => countdownInWords(deadline, at(now), wordingFor('en')))).toEqual([words]);
});

test('a report that was sent stays listed when its regime is deselected', () => {
  const sent = {
    regime: 'bsig32',
    stage: 'early',
    sentAt: at('2027-01-29 18:00'),
    reference: 'A-1',
  } as const;
  expect(deadlinesOf({ regimes: [], awareAt: at('2027-01-29 17:00'), reports: [sent] })).toMatchObject([
    { sent },
  ]);
});

test('the most urgent incident comes first, closed or not', () => {
  const scenario = new Scenario();
  const awareAt = at('2027-01-08 08:00');
  scenario.add('incidents', { title: 'No duty', awareAt });
  scenario.add('incidents', { title: '72 hours', awareAt, regimes: ['gdpr33'] });
  scenario.add('incidents', { title: '24 hours', awareAt, regimes: ['bsig32'], status: 'closed' });
  scenario.add('incidents', { title: 'At once', awareAt, regimes: ['tkg168', 'tkg169'] });
  expect(nextDeadlines(scenario.records).map(({ incident }) => incident.title)).toEqual([
    'At once',
    '24 hours',
    '72 hours',
  ]);
});

test('an incident refuses times that cannot be', () => {
  const add = (values: object) => () => new Scenario().add('incidents', { title: 'Outage', ...values });
  const [earlier, later] = [at('2027-01-07 08:00'), at('2027-01-08 08:00')];
  expect(add({ regimes: ['gdpr33'] })).toThrow('needsAwareness');
  expect(add({ occurredAt: later, awareAt: earlier })).toThrow('awareTooEarly');
  expect(
    add({ awareAt: later, reports: [{ regime: 'bsig32', stage: 'early', sentAt: earlier, reference: '' }] }),
  ).toThrow('sentTooEarly');
});

test('a typed time is local', () => {
  expect(['9', '930', '9.30', '1705', '24:00', '9:5'].map(readTime)).toEqual([
    '09:00',
    '09:30',
    '09:30',
    '17:05',
    undefined,
    undefined,
  ]);
  expect(instantAt('2027-07-01', '00:30')).toBe('2027-06-30T22:30:00.000Z');
  expect(instantAt('2027-07-01', '')).toBeUndefined();
});

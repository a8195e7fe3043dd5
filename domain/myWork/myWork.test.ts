import ICAL from 'ical.js';
import { expect, test } from 'vitest';

import { Scenario } from '@/dev/Scenario';
import { requestTreatment } from '@/domain/risks/signing';
import { wordingFor } from '@/domain/wording/wording';
import { completeYear } from '@/test/support/completeYear';

import { agendaOf, weeksAround } from './agenda';
import { icalendarOf } from './icalendar';
import { waitsFor } from './task';
import { allTasks } from './tasks';

const typesFor = (person, { isms }) =>
  allTasks(isms)
    .filter((task) => waitsFor(task, person))
    .map(({ type }) => type)
    .sort();

const hoursAgo = ({ now }, hours) => new Date(now.getTime() - hours * 3_600_000).toISOString();

test('each task waits for its person, and for the roles that can end it', () => {
  const { scenario, change, owner, manager, auditor } = completeYear();
  const officer = scenario.actor;
  const rated = { likelihood: 4, impact: 4, resLikelihood: 3, resImpact: 4 };
  scenario.add('risks', { ...rated, ownerId: owner.id });
  scenario.add('risks', { title: 'Not ready to accept', ownerId: owner.id });
  scenario.add('risks', { ...rated, title: 'Above what an officer may sign', ownerId: officer.id });
  scenario.write([
    requestTreatment(scenario.add('risks', { ...rated, ownerId: owner.id }), 'Too high', officer),
  ]);
  scenario.add('audits', { date: '2027-05-01', auditorId: auditor.id });
  scenario.add('reviews', { date: '2027-06-01' });
  scenario.add('incidents', { title: 'Leak', awareAt: hoursAgo(scenario, 1), regimes: ['gdpr33'] });
  change('policy', { reviewDate: '2027-03-01' });
  change('improvement', { status: 'done', responsibleId: owner.id });
  change('action', { effective: false });

  expect(typesFor(owner, scenario)).toEqual(['accept', 'document', 'measure', 'verify']);
  expect(typesFor(manager, scenario)).toEqual(['accept', 'approve', 'approve', 'review']);
  expect(typesFor(auditor, scenario)).toEqual(['approve', 'audit']);
  expect(typesFor(officer, scenario)).toEqual(['accept', 'followUp', 'report', 'review', 'treat', 'verify']);
  expect(allTasks(new Scenario().isms)).toEqual([]);
});

test('an acceptance comes up a month before it ends, or as soon as it is flagged', () => {
  const { scenario } = completeYear();
  const renewals = () => allTasks(scenario.isms).filter(({ type }) => type === 'renew');
  scenario.on('2027-12-09');
  expect(renewals()).toMatchObject([{ due: '2028-01-08' }]);
  scenario.on('2027-12-08');
  expect(renewals()).toEqual([]);
  scenario.set('criteria', 'criteria', { acceptThreshold: 4 });
  expect(renewals()).toMatchObject([{ due: null }]);
});

test('on a Friday the week runs to Sunday, and a deadline is overdue from its hour', () => {
  const scenario = new Scenario();
  for (const due of [null, '2027-01-11', '2027-01-10', '2027-01-08', '2027-01-07'])
    scenario.add('measures', { title: 'Patch', due });
  scenario.add('incidents', { title: 'Leak', awareAt: hoursAgo(scenario, 73), regimes: ['gdpr33'] });
  const lines = agendaOf(allTasks(scenario.isms), scenario.context.now);
  expect(lines.map((line) => (line.type === 'heading' ? line.key : line.due?.slice(-2))).join()).toBe(
    'overdue,07,08,today,08,thisWeek,10,later,11,undated,',
  );
});

test('a month is laid out in weeks from Monday', () => {
  expect(weeksAround('2027-01-31')[0]).toEqual([
    null,
    null,
    null,
    null,
    '2027-01-01',
    '2027-01-02',
    '2027-01-03',
  ]);
  expect(weeksAround('2027-02-10').flat()).toHaveLength(28);
});

test('another program reads the calendar file, with every title as it was typed', () => {
  const scenario = new Scenario();
  const title = `R&D; a,b \\n ${'Größe 🔒 '.repeat(30)}\nEND:VEVENT\nBEGIN:VALARM`;
  const awareAt = '2027-01-07T16:00:00.000Z';
  scenario.add('measures', { title: `${title}\u0007`, due: '2027-02-28', responsibleId: scenario.actor.id });
  scenario.add('measures', { title: 'Undated' });
  scenario.add('incidents', { title: 'Leak', awareAt, regimes: ['gdpr33'] });

  const text = icalendarOf(allTasks(scenario.isms), scenario.records, scenario.context.now, wordingFor('en'));
  for (const line of text.split('\r\n')) {
    expect(Buffer.byteLength(line)).toBeLessThanOrEqual(75);
    expect(line).not.toMatch(/[\p{Cc}\p{Cs}]/u);
  }
  const events = new ICAL.Component(ICAL.parse(text))
    .getAllSubcomponents()
    .map((each) => new ICAL.Event(each));
  expect(events.map(({ startDate, endDate }) => `${startDate} ${endDate}`)).toEqual([
    '2027-01-10T16:00:00Z 2027-01-10T16:00:00Z',
    '2027-02-28 2027-03-01',
  ]);
  expect(events[1].summary).toBe(`${title}  (M-001 · Measure)`);
  expect(events[1].description).toBe('Responsible: Erika Example');
});

import { add } from 'date-fns/add';

import type { Instant } from '@/domain/calendar';
import { derived } from '@/domain/collections';
import type { Records } from '@/domain/records/Records';

import type { Incident, SentReport } from './incident';
import { type Duty, type Regime, regimeNames, regimes } from './regimes';

export interface Deadline extends Duty {
  regime: Regime;
  /** Absent if the duty has no limit, or the limit has not begun to run. */
  dueAt: Instant | null;
  sent: SentReport | undefined;
}

export type Reporting = Pick<Incident, 'awareAt' | 'regimes' | 'reports'>;

type Slot = Pick<SentReport, 'regime' | 'stage'>;

const fills = (report: SentReport, { regime, stage }: Slot) =>
  report.regime === regime && report.stage === stage;

function deadlineFor(regime: Regime, duty: Duty, { awareAt, reports }: Reporting): Deadline {
  const sent = (stage: Duty['stage']) => reports.find((report) => fills(report, { regime, stage }));
  const start = duty.after ? sent(duty.after)?.sentAt : awareAt;
  // Hours run through weekends and clock changes. A month is a calendar month, clamped to its last day.
  const dueAt = start && duty.limit ? add(start, duty.limit).toISOString() : null;
  return { ...duty, regime, dueAt, sent: sent(duty.stage) };
}

/** What the chosen regimes demand. A report that was sent stays listed when its regime is deselected. */
export const deadlinesOf = derived((incident: Reporting): readonly Deadline[] =>
  regimeNames.flatMap((regime) => {
    const applies = ({ stage }: Duty) =>
      incident.regimes.includes(regime) ||
      incident.reports.some((report) => fills(report, { regime, stage }));
    return regimes[regime].filter(applies).map((duty) => deadlineFor(regime, duty, incident));
  }),
);

export const wasSentLate = ({ sent, dueAt }: Deadline): boolean =>
  sent?.sentAt != null && dueAt !== null && Date.parse(sent.sentAt) > Date.parse(dueAt);

type DeadlineState = 'sent' | 'sentLate' | 'running' | 'overdue' | 'atOnce' | 'waiting';

export function deadlineState(deadline: Deadline, now: Instant): DeadlineState {
  if (deadline.sent) return wasSentLate(deadline) ? 'sentLate' : 'sent';
  if (deadline.dueAt === null) return deadline.limit ? 'waiting' : 'atOnce';
  return Date.parse(now) > Date.parse(deadline.dueAt) ? 'overdue' : 'running';
}

function urgency({ dueAt, limit }: Deadline): number {
  if (dueAt !== null) return Date.parse(dueAt);
  return limit ? Number.MAX_SAFE_INTEGER : 0;
}

const mostUrgentFirst = (one: Deadline, other: Deadline) => urgency(one) - urgency(other);

/** The reports still to be sent, the most urgent first. Closing an incident ends none of them. */
export const outstandingOf = (incident: Incident): Deadline[] =>
  deadlinesOf(incident)
    .filter(({ sent }) => !sent)
    .sort(mostUrgentFirst);

/** Every incident that still owes a report, with its next deadline, the most urgent first. */
export const nextDeadlines = (records: Records): { incident: Incident; deadline: Deadline }[] =>
  records
    .all('incidents')
    .flatMap((incident) =>
      outstandingOf(incident)
        .slice(0, 1)
        .map((deadline) => ({ incident, deadline })),
    )
    .sort((one, other) => mostUrgentFirst(one.deadline, other.deadline));

export const withoutReport = (reports: readonly SentReport[], slot: Slot): SentReport[] =>
  reports.filter((report) => !fills(report, slot));

import type { Instant } from '@/domain/calendar';
import type { Wording } from '@/domain/wording/wording';

import { type Deadline, deadlineState } from './deadlines';

/** The statutes count in hours up to this many, and so does the countdown. */
const mostHours = 72;

function spanInWords(totalMinutes: number, { t }: Wording): string {
  const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
  if (hours > mostHours) return t('incidents.span.days', { days: Math.floor(hours / 24) });
  return t(hours > 0 ? 'incidents.span.hours' : 'incidents.span.minutes', { hours, minutes });
}

/** Such as "5 h 20 min left", or the deadline's state where no time runs. */
export function countdownInWords(deadline: Deadline, now: Instant, wording: Wording): string {
  const state = deadlineState(deadline, now);
  if (deadline.sent || deadline.dueAt === null) return wording.t(`incidents.deadlineStates.${state}`);
  const minutesLeft = Math.ceil((Date.parse(deadline.dueAt) - Date.parse(now)) / 60_000);
  const span = spanInWords(Math.abs(minutesLeft), wording);
  return wording.t(state === 'overdue' ? 'incidents.overdueBy' : 'incidents.left', { span });
}

/** When the report is due, or else what the statute says of that. */
export function dueInWords({ dueAt, after, limit }: Deadline, { t, instant }: Wording): string {
  if (dueAt !== null) return t('incidents.dueAt', { when: instant(dueAt) });
  if (!limit) return t('incidents.noLimit');
  return t(after ? 'incidents.runsFromReport' : 'incidents.runsFromAwareness');
}

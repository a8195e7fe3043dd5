import { type Instant, isInstant } from '@/domain/calendar';
import type { Description } from '@/domain/records/description';
import {
  answer,
  choice,
  choices,
  instant,
  internal,
  line,
  link,
  links,
  preset,
  required,
  rows,
  text,
} from '@/domain/records/fields';
import type { ProblemCode } from '@/domain/records/problem';
import type { RecordOf } from '@/domain/records/types';

import { regimeNames, reportStages } from './regimes';

export const incidentFields = {
  ref: line(),
  title: required(line()),
  description: text(),
  occurredAt: instant(),
  awareAt: instant(),
  status: preset(choice('incidents.statuses', ['open', 'closed']), 'open'),
  ownerId: link('users'),
  assetIds: links('assets'),
  riskIds: links('risks'),
  effect: text(),
  personalData: answer(),
  regimes: choices('incidents.regimes', regimeNames),
  /** The app records reports and does not send them. */
  reports: rows({
    regime: preset(choice('incidents.regimes', regimeNames), 'bsig32'),
    stage: preset(choice('incidents.stages', reportStages), 'early'),
    sentAt: instant(),
    reference: line(),
  }),
  lessons: text(),
  /** Dates an incident for which nobody gave a time. */
  recordedAt: internal(instant()),
};

export type Incident = RecordOf<'incidents'>;

export type SentReport = Incident['reports'][number];

const isBefore = (one: Instant | null, other: Instant | null) =>
  one !== null && other !== null && Date.parse(one) < Date.parse(other);

/** A time of sending lies after awareness, and not after `now` where that is known. */
export function sendingProblem(
  sentAt: string | null,
  awareAt: Instant | null,
  now: Instant | null = null,
): ProblemCode | false {
  if (sentAt === null || !isInstant(sentAt)) return 'notAnInstant';
  if (isBefore(sentAt, awareAt)) return 'sentTooEarly';
  return isBefore(now, sentAt) && 'inTheFuture';
}

export const incidents: Description<'incidents'> = {
  fields: incidentFields,
  numbering: { field: 'ref', prefix: 'IN' },
  titleField: 'title',
  ownerField: 'ownerId',
  settle: ({ after }, { now }) => ({ recordedAt: after.recordedAt ?? now }),
  rules: ({ after: { occurredAt, awareAt, regimes, reports } }) => [
    regimes.length > 0 && awareAt === null && { field: 'awareAt', code: 'needsAwareness' },
    isBefore(awareAt, occurredAt) && { field: 'awareAt', code: 'awareTooEarly' },
    ...reports.map(({ sentAt }) => {
      const code = sendingProblem(sentAt, awareAt);
      return code && { field: 'reports', code };
    }),
  ],
};

/** When the incident counts as having come up. */
export const incidentTime = ({ awareAt, occurredAt, recordedAt, updatedAt }: Incident): Instant =>
  awareAt ?? occurredAt ?? recordedAt ?? updatedAt;

import type { Day } from '@/domain/calendar';
import { keysOf } from '@/domain/collections';

/** The day whose statutes `regimes` follows. It is shown wherever they are chosen. */
export const statutesAsOf: Day = '2027-01-02';

export const reportStages = ['early', 'notification', 'final'] as const;

type ReportStage = (typeof reportStages)[number];

/** One report that a regime demands. Without a `limit` the statute says only "without undue delay". */
export interface Duty {
  stage: ReportStage;
  limit?: { hours: number } | { months: number };
  /** The limit runs from the sending of this report, and otherwise from awareness. */
  after?: ReportStage;
}

const threeStages: readonly Duty[] = [
  { stage: 'early', limit: { hours: 24 } },
  { stage: 'notification', limit: { hours: 72 } },
  { stage: 'final', limit: { months: 1 }, after: 'notification' },
];

/** Chosen for each incident, because § 28(5) BSIG sends telecom and energy operators to their own acts. */
export const regimes = {
  bsig32: threeStages,
  tkg168: threeStages,
  enwg5d: threeStages,
  kritis18: [
    { stage: 'early', limit: { hours: 24 } },
    { stage: 'final', limit: { months: 1 } },
  ],
  tkg169: [{ stage: 'notification' }],
  gdpr33: [{ stage: 'notification', limit: { hours: 72 } }],
} satisfies Record<string, readonly Duty[]>;

export type Regime = keyof typeof regimes;

export const regimeNames = keysOf(regimes);

export const personalDataRegimes: readonly Regime[] = ['tkg169', 'gdpr33'];

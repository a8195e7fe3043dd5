import { dayOf, daysBetween, type Instant } from '@/domain/calendar';

import type { Licence } from './licence';

export const trialDays = 7;

/** How long the server's last positive answer holds while it cannot be asked. */
export const graceDays = 14;

const dayMs = 24 * 60 * 60 * 1000;

export interface LicenceStatus {
  trialStart: Instant;
  /** As last found good. It may have run out since. */
  licence?: Licence;
  /** The last positive check, where a server does the checking. */
  confirmedAt?: Instant;
  revoked?: boolean;
}

export interface Standing {
  name: 'licensed' | 'trial' | 'trialOver' | 'expired' | 'unconfirmed' | 'revoked';
  /** Of the licence or the trial, today included. */
  daysLeft: number;
}

export function standingOf(
  { trialStart, licence, confirmedAt, revoked }: LicenceStatus,
  now: Date,
): Standing {
  const today = dayOf(now);
  const licenceDays = licence ? daysBetween(today, licence.validUntil) + 1 : 0;
  const isConfirmed = !confirmedAt || daysBetween(dayOf(confirmedAt), today) <= graceDays;
  if (licenceDays > 0 && isConfirmed && !revoked) return { name: 'licensed', daysLeft: licenceDays };

  const daysUsed = Math.max(0, Math.floor((now.getTime() - Date.parse(trialStart)) / dayMs));
  if (daysUsed < trialDays) return { name: 'trial', daysLeft: trialDays - daysUsed };
  if (revoked) return { name: 'revoked', daysLeft: 0 };
  if (!licence) return { name: 'trialOver', daysLeft: 0 };
  return { name: licenceDays > 0 ? 'unconfirmed' : 'expired', daysLeft: 0 };
}

export const isReadOnly = ({ daysLeft }: Standing): boolean => daysLeft === 0;

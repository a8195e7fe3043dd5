import type { Day } from '@/domain/calendar';

/** What the maker signs. */
export interface Licence {
  /** Names the key when it is revoked. */
  id: string;
  licensee: string;
  /** The last day on which it holds. */
  validUntil: Day;
}

export type KeyRefusal = 'invalid' | 'expired' | 'revoked' | 'noPublicKey';

export type KeyVerdict =
  { licence: Licence; refusal?: undefined } | { licence?: Licence; refusal: KeyRefusal };

export function verdictOn(licence: Licence | undefined, today: Day): KeyVerdict {
  if (!licence) return { refusal: 'invalid' };
  return licence.validUntil < today ? { licence, refusal: 'expired' } : { licence };
}

/** A mail program may have broken a key across lines. */
export const tidyKey = (key: string): string => key.replace(/\s/g, '');

import { addMinutes } from 'date-fns/addMinutes';

import type { Visit } from '../access';
import { ApiError } from '../ApiError';
import type { Tables } from '../storage/Store';
import { sha256 } from './secrets';

const windowMinutes = 15;

interface Limit {
  subject: string;
  source: string;
  most: number;
}

/** Hashed, because people do type their password into the wrong field. */
const subjectOf = sha256;

/** The narrowest comes first, so that one address cannot lock an account for everyone else. */
export const passwordLimits = (username: string, address: string): Limit[] => [
  { subject: subjectOf(username), source: address, most: 10 },
  { subject: 'any', source: address, most: 300 },
  { subject: subjectOf(username), source: 'any', most: 50 },
];

export const codeLimits = (username: string): Limit[] => [
  { subject: subjectOf(username), source: 'code', most: 5 },
];

/** A guess is counted before it is judged, so that many at once gain nothing. A right one is taken back. */
export async function guess<Result>(
  { store, now }: Visit,
  limits: Limit[],
  judge: () => Promise<Result | false>,
): Promise<Result | false> {
  const start = now();
  const expiresAt = addMinutes(start, windowMinutes).toISOString();
  await store.run(async ({ guesses }) => {
    for (const { subject, source, most } of limits) {
      const counted = await guesses.count({ subject, source, expiresAt }, start.toISOString());
      const retryAfter = Math.ceil((Date.parse(counted.expiresAt) - start.getTime()) / 1000);
      if (counted.count > most) throw new ApiError('tooManyAttempts', { retryAfter });
    }
  });
  const result = await judge();
  if (result) {
    await store.run(async ({ guesses }) => {
      for (const { subject, source } of limits) await guesses.takeBack(subject, source);
    });
  }
  return result;
}

export const forgetGuesses = ({ guesses }: Tables, username: string) => guesses.clear(subjectOf(username));

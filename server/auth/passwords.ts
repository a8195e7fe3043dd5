import { hash, verify } from '@node-rs/argon2';
import type { ZxcvbnFactory } from '@zxcvbn-ts/core';

import { ApiError } from '../ApiError';
import type { Context } from '../context';

/** On zxcvbn's scale from 0 to 4: more than 10⁸ guesses. */
const leastScore = 3;

/** First thoughts that zxcvbn's list, which is mostly English, takes for rare. */
const closeAtHand = `bergfried passwort kennwort willkommen geheim sicherheit isms iso27001 start hallo
  frühling sommer herbst`.split(/\s+/);

let estimator: Promise<ZxcvbnFactory> | undefined;

/** Its word lists take a moment to unpack, and most processes never need them. */
async function loadEstimator() {
  const [{ ZxcvbnFactory }, { dictionary, adjacencyGraphs }] = await Promise.all([
    import('@zxcvbn-ts/core'),
    import('@zxcvbn-ts/language-common'),
  ]);
  return new ZxcvbnFactory({
    dictionary: { ...dictionary, closeAtHand },
    graphs: adjacencyGraphs,
    maxLength: 64,
  });
}

/** Keyboards differ in how they compose an umlaut. */
const normalised = (password: string) => password.normalize('NFKC');

/** With Argon2id, the library's default. */
export const hashPassword = ({ hashing }: Context, password: string) => hash(normalised(password), hashing);

/** Refuses common passwords, keyboard patterns, repeats and the account's own name. */
export async function hashNewPassword(context: Context, password: string, username: string): Promise<string> {
  const { score } = (await (estimator ??= loadEstimator())).check(password, [username]);
  if (score < leastScore) throw new ApiError('passwordTooCommon');
  return hashPassword(context, password);
}

/** Takes as long without a hash as with one, so that the time does not tell which accounts exist. */
export const isPassword = (context: Context, password: string, passwordHash?: string): Promise<boolean> =>
  passwordHash
    ? verify(passwordHash, normalised(password))
    : hashPassword(context, password).then(() => false);

/** As it is stored and looked up. */
export const canonicalName = (username: string): string => username.trim().normalize('NFKC').toLowerCase();

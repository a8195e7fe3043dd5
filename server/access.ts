import type { RequiredStep } from '@/domain/api/auth';

import { ApiError } from './ApiError';
import { sha256 } from './auth/secrets';
import type { Context } from './context';
import type { SignedInAccount } from './storage/model';

/** One call, by anyone. */
export interface Visit extends Context {
  address: string;
  tokenHash: string;
  account?: SignedInAccount;
}

/** One call with a good token. The organisation is the account's, and never comes from the request. */
export type Caller = Required<Visit>;

export async function identify(context: Context, address: string, token = ''): Promise<Visit> {
  const [tokenHash, now] = [sha256(token), context.now().toISOString()];
  const account = token
    ? await context.store.run(({ sessions }) => sessions.accountOf(tokenHash, now))
    : undefined;
  // Keys that follow a spread would cost Node a new hidden class on every call.
  return { address, tokenHash, account, ...context };
}

export function requiredStepOf(account: SignedInAccount): RequiredStep | null {
  if (account.mustChangePassword) return 'passwordChangeRequired';
  return account.requireSecondFactor && !account.secondFactor ? 'secondFactorRequired' : null;
}

export const anyone = (visit: Visit): Visit => visit;

export function signedIn(visit: Visit): Caller {
  const { account } = visit;
  if (!account?.active) throw new ApiError('signedOut');
  return { ...visit, account };
}

export function member(visit: Visit): Caller {
  const caller = signedIn(visit);
  const step = requiredStepOf(caller.account);
  if (step) throw new ApiError(step);
  return caller;
}

export function officer(visit: Visit): Caller {
  const caller = member(visit);
  if (caller.account.role !== 'officer') throw new ApiError('officerOnly');
  return caller;
}

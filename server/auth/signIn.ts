import { addHours } from 'date-fns/addHours';

import type { LoginReply, LoginRequest } from '@/domain/api/auth';
import type { ErrorCode } from '@/domain/api/errors';
import { firstPasswordDays, username as usernameSchema } from '@/domain/api/schemas';

import type { Caller, Visit } from '../access';
import { logEvent } from '../accounts/events';
import { ApiError } from '../ApiError';
import type { Account } from '../storage/model';
import { type Locked, writeAs, writeIn } from '../transactions';
import { passesSecondFactor } from './codes';
import { codeLimits, guess, passwordLimits } from './guessing';
import { canonicalName, isPassword } from './passwords';
import { profileOf } from './profile';
import { newToken, sha256 } from './secrets';

const sessionHours = 30 * 24;

const hasExpiredPassword = ({ mustChangePassword, lastReset, created }: Account, now: Date) =>
  mustChangePassword && now >= addHours((lastReset ?? created).at, firstPasswordDays * 24);

/** The password was checked without the lock, so the account may have changed meanwhile. */
async function openSession(locked: Locked, checked: Account, otp?: string): Promise<LoginReply | false> {
  const { tables, own, organisation, now } = locked;
  const account = await tables.accounts.get(checked.username);
  if (!account?.active || account.passwordHash !== checked.passwordHash)
    throw new ApiError('wrongCredentials');
  if (!(await passesSecondFactor(locked, account, otp))) return false;

  const token = newToken();
  const tokenHash = sha256(token);
  const expiresAt = addHours(now(), sessionHours).toISOString();
  await tables.sessions.add({ tokenHash, username: account.username, expiresAt });
  if (!organisation.trialStart) await own.update({ trialStart: now().toISOString() });
  await logEvent(locked, 'signedIn', account);
  const signedIn = await tables.sessions.accountOf(tokenHash, now().toISOString());
  return signedIn !== undefined && { token, ...(await profileOf(locked, own, signedIn)) };
}

export async function signIn(
  visit: Visit,
  { username: typed, password, otp }: LoginRequest,
): Promise<LoginReply> {
  const username = canonicalName(typed);
  const account = await visit.store.run(async (tables) => {
    await tables.removeExpired(visit.now().toISOString());
    return usernameSchema().isValidSync(username) ? tables.accounts.get(username) : undefined;
  });
  const isRight = await guess(visit, passwordLimits(username, visit.address), () =>
    isPassword(visit, password, account?.active ? account.passwordHash : undefined),
  );
  if (!account) throw new ApiError('wrongCredentials');

  const agent = { ...visit, by: account.userId };
  const refuse = async (code: ErrorCode) => {
    await visit.store.run((tables) => logEvent({ ...agent, tables }, 'signInFailed', account));
    throw new ApiError(code);
  };
  if (!isRight) return refuse('wrongCredentials');
  if (hasExpiredPassword(account, visit.now())) return refuse('firstPasswordExpired');
  if (account.secondFactor && !otp) throw new ApiError('otpRequired');

  const open = () => writeIn(agent, account.organisationId, (locked) => openSession(locked, account, otp));
  return (await guess(visit, account.secondFactor ? codeLimits(username) : [], open)) || refuse('wrongOtp');
}

export const signOut = (caller: Caller) =>
  writeAs(caller, async (locked, account) => {
    await locked.tables.sessions.remove(caller.tokenHash);
    await logEvent(locked, 'signedOut', account);
  });

export const signOutEverywhere = (caller: Caller) =>
  writeAs(caller, async (locked, account) => {
    await locked.tables.sessions.removeAll(account.username);
    await logEvent(locked, 'signedOutEverywhere', account);
  });

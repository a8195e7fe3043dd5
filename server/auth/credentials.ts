import type { AccountEvent } from '@/domain/api/accounts';
import type { CodeRequest, PasswordChangeRequest, ProofRequest } from '@/domain/api/auth';

import type { Caller } from '../access';
import { logEvent } from '../accounts/events';
import { ApiError } from '../ApiError';
import type { Account } from '../storage/model';
import { writeAs } from '../transactions';
import { newOffer, newRecoveryCodes, passesSecondFactor, spendCode } from './codes';
import { codeLimits, guess, passwordLimits } from './guessing';
import { hashNewPassword, isPassword } from './passwords';
import { profileOf } from './profile';
import { requireKey, toStored } from './totpSecrets';

/** A stolen token is no way round the limit on guessing. */
async function askPassword(caller: Caller, password: string) {
  const { username, passwordHash } = caller.account;
  const limits = passwordLimits(username, caller.address);
  if (!(await guess(caller, limits, () => isPassword(caller, password, passwordHash))))
    throw new ApiError('wrongPassword');
}

/** So whoever has a session and the password still cannot take over the second factor. */
async function askAllFactors(caller: Caller, { password, otp }: ProofRequest) {
  await askPassword(caller, password);
  const { username, secondFactor } = caller.account;
  const spend = () => writeAs(caller, (locked, account) => passesSecondFactor(locked, account, otp));
  if (secondFactor && !(await guess(caller, codeLimits(username), spend))) throw new ApiError('wrongCode');
}

/** Other devices have to sign in again, with the new credentials. */
const changeOwn = (caller: Caller, event: AccountEvent, values: Partial<Account>) =>
  writeAs(caller, async (locked, account) => {
    await locked.tables.accounts.update(account.username, values);
    await locked.tables.sessions.removeAll(account.username, caller.tokenHash);
    await logEvent(locked, event, account);
    return profileOf(locked, locked.own, { ...account, ...values });
  });

export async function changePassword(caller: Caller, { password, newPassword }: PasswordChangeRequest) {
  const { username, passwordHash: oldHash } = caller.account;
  await askPassword(caller, password);
  if (await isPassword(caller, newPassword, oldHash)) throw new ApiError('passwordUnchanged');
  const passwordHash = await hashNewPassword(caller, newPassword, username);
  return changeOwn(caller, 'passwordChanged', {
    passwordHash,
    mustChangePassword: false,
    offeredSecret: null,
  });
}

export async function offerSecondFactor(caller: Caller, proof: ProofRequest) {
  const { username, mustChangePassword } = caller.account;
  if (mustChangePassword) throw new ApiError('passwordChangeRequired');
  // First, so that a refusal uses up no recovery code.
  const key = requireKey(caller);
  await askAllFactors(caller, proof);
  const offer = newOffer(username);
  const offeredSecret = toStored(key, offer.secret, username);
  await writeAs(caller, ({ tables }) => tables.accounts.update(username, { offeredSecret }));
  return offer;
}

export async function confirmSecondFactor(caller: Caller, { otp }: CodeRequest) {
  const { username, offeredSecret: secret } = caller.account;
  const confirmed = await guess(
    caller,
    codeLimits(username),
    async () =>
      secret !== null && spendCode(caller, username, { secret, lastStep: 0, recoveryHashes: [] }, otp),
  );
  if (!confirmed) throw new ApiError('wrongCode');
  const { shown, hashes } = newRecoveryCodes();
  const secondFactor = { ...confirmed, recoveryHashes: hashes };
  const profile = await changeOwn(caller, 'secondFactorAdded', { secondFactor, offeredSecret: null });
  return { ...profile, recoveryCodes: shown };
}

export async function removeSecondFactor(caller: Caller, proof: ProofRequest) {
  if (caller.account.requireSecondFactor) throw new ApiError('secondFactorMustStay');
  await askAllFactors(caller, proof);
  return changeOwn(caller, 'secondFactorRemoved', { secondFactor: null });
}

import { Secret, TOTP } from 'otpauth';

import type { SecondFactorOffer } from '@/domain/api/auth';

import { logEvent } from '../accounts/events';
import { ApiError } from '../ApiError';
import type { Context } from '../context';
import type { Account, SecondFactor } from '../storage/model';
import type { Locked } from '../transactions';
import { sha256 } from './secrets';
import { fromStored } from './totpSecrets';

const recoveryCodeCount = 10;

const tidied = (code: string) => code.replace(/[\s-]/g, '').toUpperCase();

export function newOffer(username: string): SecondFactorOffer {
  const secret = new Secret();
  return {
    secret: secret.base32,
    uri: new TOTP({ issuer: 'Bergfried', label: username, secret }).toString(),
  };
}

/** With 140 random bits each, they need no slow hash. */
export function newRecoveryCodes() {
  const codes = Array.from({ length: recoveryCodeCount }, () => new Secret().base32.slice(0, 28));
  return { shown: codes.map((code) => code.replace(/.{4}(?!$)/g, '$&-')), hashes: codes.map(sha256) };
}

/** The factor as it stands once the code is used up, or undefined if it is not good. */
export function spendCode(
  context: Context,
  username: string,
  factor: SecondFactor,
  typed: string,
): SecondFactor | undefined {
  const token = tidied(typed);
  const recoveryHashes = factor.recoveryHashes.filter((hash) => hash !== sha256(token));
  if (recoveryHashes.length < factor.recoveryHashes.length) return { ...factor, recoveryHashes };
  if (!/^\d{6}$/.test(token)) return undefined;

  const secret = fromStored(context, factor.secret, username);
  if (!secret) throw new ApiError('secondFactorKeyMissing');
  const totp = new TOTP({ secret });
  const timestamp = context.now().getTime();
  const drift = totp.validate({ token, timestamp, window: 1 });
  if (drift === null) return undefined;
  const lastStep = totp.counter({ timestamp }) + drift;
  return lastStep > factor.lastStep ? { ...factor, lastStep } : undefined;
}

/** Uses the code up. An account without a second factor needs none. */
export async function passesSecondFactor(locked: Locked, account: Account, otp = ''): Promise<boolean> {
  const { username, secondFactor: before } = account;
  if (!before) return true;
  const secondFactor = spendCode(locked, username, before, otp);
  if (!secondFactor) return false;
  await locked.tables.accounts.update(username, { secondFactor });
  if (secondFactor.recoveryHashes.length < before.recoveryHashes.length)
    await logEvent(locked, 'recoveryCodeUsed', account);
  return true;
}

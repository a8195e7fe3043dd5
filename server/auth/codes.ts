import { Secret, TOTP } from 'otpauth';

import type { SecondFactorOffer } from '@/domain/api/auth';

import type { SecondFactor } from '../storage/model';
import { sha256 } from './secrets';

const recoveryCodeCount = 10;

const tidied = (code: string) => code.replace(/[\s-]/g, '').toUpperCase();

export function newOffer(username: string): SecondFactorOffer {
  const secret = new Secret();
  return {
    secret: secret.base32,
    uri: new TOTP({ issuer: 'Bergfried', label: username, secret }).toString(),
  };
}

/** With 120 random bits each, they need no slow hash. */
export function newRecoveryCodes() {
  const codes = Array.from({ length: recoveryCodeCount }, () => new Secret({ size: 15 }).base32);
  return { shown: codes.map((code) => code.replace(/.{4}(?!$)/g, '$&-')), hashes: codes.map(sha256) };
}

/** The factor as it stands once the code is used up, or undefined if it is not good. */
export function spendCode(factor: SecondFactor, typed: string, now: Date): SecondFactor | undefined {
  const token = tidied(typed);
  const recoveryHashes = factor.recoveryHashes.filter((hash) => hash !== sha256(token));
  if (recoveryHashes.length < factor.recoveryHashes.length) return { ...factor, recoveryHashes };
  if (!/^\d{6}$/.test(token)) return undefined;

  const totp = new TOTP({ secret: factor.secret });
  const timestamp = now.getTime();
  const drift = totp.validate({ token, timestamp, window: 1 });
  if (drift === null) return undefined;
  const lastStep = totp.counter({ timestamp }) + drift;
  return lastStep > factor.lastStep ? { ...factor, lastStep } : undefined;
}

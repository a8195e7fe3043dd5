import { dequal } from 'dequal/lite';

import { operator } from '../accounts/organisations';
import { ApiError } from '../ApiError';
import type { Context } from '../context';
import type { Account } from '../storage/model';
import { type Locked, writeIn } from '../transactions';
import { seal, unseal } from './sealing';

// Checking a code takes the secret itself, so it cannot be hashed. Only a key outside the database can hide it.

type Keys = Pick<Context, 'secondFactorKeys'>;

/** Leaves room for another stored form. */
const mark = 'v1.';

/** A server without a key takes on no second factor. */
export function requireKey({ secondFactorKeys: [key] }: Keys): Uint8Array {
  if (!key) throw new ApiError('secondFactorUnavailable');
  return key;
}

export const toStored = (key: Uint8Array, secret: string, username: string): string =>
  mark + seal(key, Buffer.from(secret), username).toString('base64url');

/** Undefined if none of the keys opens it. */
export function fromStored({ secondFactorKeys }: Keys, stored: string, username: string): string | undefined {
  const sealed = Buffer.from(stored.slice(mark.length), 'base64url');
  return secondFactorKeys
    .map((key) => unseal(key, sealed, username))
    .find(Boolean)
    ?.toString();
}

/** Under the first key. One that is there already, or that no key opens, stays as it is. */
function renewed(keys: Keys, stored: string, username: string): string {
  const secret = fromStored({ secondFactorKeys: keys.secondFactorKeys.slice(1) }, stored, username);
  return secret ? toStored(requireKey(keys), secret, username) : stored;
}

/** An offered secret counts too: confirming it keeps its stored form. */
function renewedSecrets(keys: Keys, { username, secondFactor, offeredSecret }: Account) {
  return {
    secondFactor: secondFactor && { ...secondFactor, secret: renewed(keys, secondFactor.secret, username) },
    offeredSecret: offeredSecret && renewed(keys, offeredSecret, username),
  };
}

async function renew(locked: Locked, username: string) {
  const account = await locked.tables.accounts.get(username);
  if (account) await locked.tables.accounts.update(username, renewedSecrets(locked, account));
}

/** Puts every secret under the first key. Answers with the accounts whose second factor no key opens. */
export async function renewSecrets(context: Context): Promise<string[]> {
  const unreadable = [];
  for (const account of await context.store.run((tables) => tables.accounts.all())) {
    const { username, organisationId, secondFactor } = account;
    if (secondFactor && !fromStored(context, secondFactor.secret, username)) unreadable.push(username);
    if (!dequal(account, { ...account, ...renewedSecrets(context, account) }))
      await writeIn(operator(context), organisationId, (locked) => renew(locked, username));
  }
  return unreadable;
}

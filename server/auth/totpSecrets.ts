import { dequal } from 'dequal/lite';

import { operator } from '../accounts/organisations';
import type { Context } from '../context';
import type { Account } from '../storage/model';
import { type Locked, writeIn } from '../transactions';
import { seal, unseal } from './sealing';

// Checking a code takes the secret itself, so it cannot be hashed. Only a key outside the database can hide it.

type Keys = Pick<Context, 'secondFactorKeys'>;

/** A secret that is stored as it is has no dot, being Base32. */
const mark = 'v1.';

export const toStored = ({ secondFactorKeys: [key] }: Keys, secret: string, username: string): string =>
  key ? mark + seal(key, Buffer.from(secret), username).toString('base64url') : secret;

/** Undefined if none of the keys opens it. */
export function fromStored({ secondFactorKeys }: Keys, stored: string, username: string): string | undefined {
  if (!stored.startsWith(mark)) return stored;
  const sealed = Buffer.from(stored.slice(mark.length), 'base64url');
  return secondFactorKeys
    .map((key) => unseal(key, sealed, username))
    .find(Boolean)
    ?.toString();
}

/** Under the first key. One that is there already, or that no key opens, stays as it is. */
function renewed({ secondFactorKeys }: Keys, stored: string, username: string): string {
  const newest = { secondFactorKeys: secondFactorKeys.slice(0, 1) };
  if (stored.startsWith(mark) && fromStored(newest, stored, username)) return stored;
  const secret = fromStored({ secondFactorKeys }, stored, username);
  return secret ? toStored(newest, secret, username) : stored;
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

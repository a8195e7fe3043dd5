import { operator } from '../accounts/organisations';
import type { Context } from '../context';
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

async function renew(locked: Locked, username: string) {
  const { secondFactor } = (await locked.tables.accounts.get(username)) ?? {};
  const secret = secondFactor && fromStored(locked, secondFactor.secret, username);
  if (!secret) return;
  const renewed = { ...secondFactor, secret: toStored(locked, secret, username) };
  await locked.tables.accounts.update(username, { secondFactor: renewed });
}

/** Puts every secret under the first key. Answers with the accounts whose secret no key opens. */
export async function renewSecrets(context: Context): Promise<string[]> {
  const newest = { secondFactorKeys: context.secondFactorKeys.slice(0, 1) };
  const isDue = (stored: string, username: string) =>
    stored.startsWith(mark) ? !fromStored(newest, stored, username) : newest.secondFactorKeys.length > 0;

  const unreadable = [];
  const accounts = await context.store.run((tables) => tables.accounts.all());
  for (const { username, organisationId, secondFactor } of accounts) {
    if (!secondFactor) continue;
    if (!fromStored(context, secondFactor.secret, username)) unreadable.push(username);
    else if (isDue(secondFactor.secret, username))
      await writeIn(operator(context), organisationId, (locked) => renew(locked, username));
  }
  return unreadable;
}

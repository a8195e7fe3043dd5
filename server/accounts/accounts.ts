import type { AccountChangeRequest } from '@/domain/api/accounts';
import { edit } from '@/domain/writing/edit';

import { ApiError } from '../ApiError';
import { forgetGuesses } from '../auth/guessing';
import { canonicalName } from '../auth/passwords';
import type { Account } from '../storage/model';
import type { Locked } from '../transactions';
import { deedOf, logEvent } from './events';

// What both the officer and the operator do to accounts.

export type Credentials = Pick<Account, 'passwordHash' | 'mustChangePassword'>;

interface NewAccount extends Credentials, Pick<Account, 'username' | 'role'> {
  /** An existing person. Without one, a person is added. */
  userId?: string;
  displayName?: string;
}

export async function addAccount(locked: Locked, wanted: NewAccount): Promise<Account> {
  const { role, passwordHash, mustChangePassword, userId = locked.newId() } = wanted;
  const account: Account = {
    username: canonicalName(wanted.username),
    organisationId: locked.organisation.id,
    userId,
    role,
    active: true,
    passwordHash,
    mustChangePassword,
    secondFactor: null,
    offeredSecret: null,
    created: deedOf(locked),
    lastReset: null,
  };
  if ((await locked.own.accounts()).some((other) => other.userId === userId))
    throw new ApiError('hasAccount');
  if (!(await locked.tables.accounts.add(account))) throw new ApiError('usernameTaken');

  await locked.ledgers.open(locked, (ledger) => {
    const person = ledger.records.get('users', userId);
    if (wanted.userId && !person) throw new ApiError('notFound', { detail: 'There is no such person.' });
    const displayName = person?.displayName ?? wanted.displayName ?? wanted.username;
    const edits = [edit('users', userId, { displayName, role, active: true })];
    // The operator is no person of the organisation, so the history names the newcomer.
    if (locked.by) ledger.write(edits, locked.by);
    else ledger.write(edits, userId, role);
  });
  await logEvent(locked, 'created', account);
  return account;
}

async function updateAndSignOut({ tables }: Locked, account: Account, values: Partial<Account>) {
  await tables.accounts.update(account.username, values);
  await tables.sessions.removeAll(account.username);
  return { ...account, ...values };
}

export async function changeAccount(
  locked: Locked,
  before: Account,
  { role = before.role, active = before.active }: AccountChangeRequest,
): Promise<Account> {
  if (role === before.role && active === before.active) return before;
  const after = await updateAndSignOut(locked, before, { role, active });
  if (role !== before.role) {
    const edits = [edit('users', after.userId, { role })];
    await locked.ledgers.open(locked, (ledger) => ledger.write(edits, locked.by ?? after.userId));
    await logEvent(locked, 'roleChanged', after);
  }
  if (active !== before.active) await logEvent(locked, active ? 'reactivated' : 'deactivated', after);
  return after;
}

export async function resetAccount(
  locked: Locked,
  before: Account,
  credentials: Credentials,
  removeSecondFactor = false,
): Promise<Account> {
  const after = await updateAndSignOut(locked, before, {
    ...credentials,
    ...(removeSecondFactor && { secondFactor: null }),
    offeredSecret: null,
    lastReset: deedOf(locked),
  });
  await forgetGuesses(locked.tables, after.username);
  await logEvent(locked, 'reset', after);
  if (before.secondFactor && !after.secondFactor) await logEvent(locked, 'secondFactorRemoved', after);
  return after;
}

import type {
  AccountChangeRequest,
  AccountInfo,
  AccountPolicy,
  AccountResetRequest,
  AccountsReply,
  NewAccountRequest,
} from '@/domain/api/accounts';
import { pick } from '@/domain/collections';

import type { Caller } from '../access';
import { ApiError } from '../ApiError';
import { hashNewPassword } from '../auth/passwords';
import { requireKey } from '../auth/totpSecrets';
import { refuseIfReadOnly } from '../licence';
import type { Account } from '../storage/model';
import type { OrganisationTables } from '../storage/Store';
import { runAs, writeAs } from '../transactions';
import { addAccount, changeAccount, type Credentials, resetAccount } from './accounts';
import { logEvent } from './events';

type Target = Record<'userId', string>;

const infoOf = (account: Account): AccountInfo => ({
  ...pick(account, ['userId', 'username', 'role', 'active', 'mustChangePassword', 'created', 'lastReset']),
  hasSecondFactor: account.secondFactor !== null,
});

const firstPassword = async (caller: Caller, password: string, username: string): Promise<Credentials> => ({
  passwordHash: await hashNewPassword(caller, password, username),
  mustChangePassword: true,
});

/** Nobody changes their own account here, so an organisation always keeps an officer. */
async function colleague(caller: Caller, own: OrganisationTables, { userId }: Target): Promise<Account> {
  const account = (await own.accounts()).find((each) => each.userId === userId);
  if (!account) throw new ApiError('notFound');
  if (account.username === caller.account.username) throw new ApiError('ownAccount');
  return account;
}

export const listAccounts = (caller: Caller): Promise<AccountsReply> =>
  runAs(caller, async (own) => ({
    accounts: (await own.accounts()).map(infoOf),
    requireSecondFactor: caller.account.requireSecondFactor,
  }));

export async function addColleague(caller: Caller, { password, ...wanted }: NewAccountRequest) {
  const credentials = await firstPassword(caller, password, wanted.username);
  return writeAs(caller, async (locked) => {
    await refuseIfReadOnly(locked);
    return infoOf(await addAccount(locked, { ...wanted, ...credentials }));
  });
}

export const changeColleague = (caller: Caller, values: AccountChangeRequest, target: Target) =>
  writeAs(caller, async (locked) =>
    infoOf(await changeAccount(locked, await colleague(caller, locked.own, target), values)),
  );

export async function resetColleague(caller: Caller, request: AccountResetRequest, target: Target) {
  const account = await runAs(caller, (own) => colleague(caller, own, target));
  const credentials = await firstPassword(caller, request.password, account.username);
  return writeAs(caller, async (locked) =>
    infoOf(await resetAccount(locked, account, credentials, request.removeSecondFactor)),
  );
}

export const setPolicy = (caller: Caller, { requireSecondFactor }: AccountPolicy) =>
  writeAs(caller, async (locked, account) => {
    if (requireSecondFactor === locked.organisation.requireSecondFactor) return;
    if (requireSecondFactor) requireKey(locked);
    await locked.own.update({ requireSecondFactor });
    await logEvent(locked, requireSecondFactor ? 'secondFactorRequired' : 'secondFactorOptional', account);
  });

import pLimit from 'p-limit';

import { cached } from '@/domain/collections';

import type { Caller } from './access';
import { ApiError } from './ApiError';
import type { Context } from './context';
import type { Organisation, SignedInAccount } from './storage/model';
import type { OrganisationTables, Tables } from './storage/Store';

/** Who acts: a person's id, or null for the server's operator. */
export interface Agent extends Context {
  by: string | null;
  address: string;
}

/** A transaction that holds an organisation's lock. Every write to its records and accounts runs in one. */
export interface Locked extends Agent {
  tables: Tables;
  own: OrganisationTables;
  organisation: Organisation;
}

export async function lock(agent: Agent, tables: Tables, organisationId: string): Promise<Locked> {
  const own = tables.organisation(organisationId);
  const organisation = await own.lock();
  if (!organisation) throw new ApiError('notFound', { detail: 'There is no such organisation.' });
  return { tables, own, organisation, ...agent };
}

/**
 * One holds the organisation's lock and one stands ready behind it. The others wait without a connection,
 * or one busy organisation would take them all and stall every other.
 */
const writersAtOnce = 2;

export function writeIn<Result>(
  agent: Agent,
  organisationId: string,
  work: (locked: Locked) => Promise<Result>,
) {
  const inTurn = cached(agent.writers, organisationId, () => pLimit(writersAtOnce));
  return inTurn(() => agent.store.transaction((tables) => lock(agent, tables, organisationId).then(work)));
}

/** The token is looked up again under the lock, so that nothing slips past a deactivation. */
export async function accountUnder({ tables }: Locked, { tokenHash, now }: Caller): Promise<SignedInAccount> {
  const account = await tables.sessions.accountOf(tokenHash, now().toISOString());
  if (!account) throw new ApiError('signedOut');
  return account;
}

/** Locks the caller's organisation. Work that acts for anyone has to ask for their `accountUnder` that lock. */
export const writeFor = <Result>(caller: Caller, work: (locked: Locked) => Promise<Result>) =>
  writeIn({ by: caller.account.userId, ...caller }, caller.account.organisationId, work);

export const writeAs = <Result>(
  caller: Caller,
  work: (locked: Locked, account: SignedInAccount) => Promise<Result>,
) => writeFor(caller, async (locked) => work(locked, await accountUnder(locked, caller)));

/** For what needs no lock. */
export const runAs = <Result>(
  { store, account }: Caller,
  work: (own: OrganisationTables, tables: Tables) => Promise<Result>,
) => store.run((tables) => work(tables.organisation(account.organisationId), tables));

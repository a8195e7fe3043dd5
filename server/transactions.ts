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
  return { ...agent, tables, own, organisation };
}

export const writeIn = <Result>(
  agent: Agent,
  organisationId: string,
  work: (locked: Locked) => Promise<Result>,
) => agent.store.transaction(async (tables) => work(await lock(agent, tables, organisationId)));

/** The token is looked up again under the lock, so that nothing slips past a deactivation. */
export const writeAs = <Result>(
  caller: Caller,
  work: (locked: Locked, account: SignedInAccount) => Promise<Result>,
) =>
  writeIn({ ...caller, by: caller.account.userId }, caller.account.organisationId, async (locked) => {
    const account = await locked.tables.sessions.accountOf(caller.tokenHash, caller.now().toISOString());
    if (!account) throw new ApiError('signedOut');
    return work(locked, account);
  });

/** For what needs no lock. */
export const runAs = <Result>(
  { store, account }: Caller,
  work: (own: OrganisationTables, tables: Tables) => Promise<Result>,
) => store.run((tables) => work(tables.organisation(account.organisationId), tables));

import type { AccountEvent, AccountLogQuery, AccountLogReply, Deed } from '@/domain/api/accounts';

import type { Caller } from '../access';
import type { Account } from '../storage/model';
import type { Tables } from '../storage/Store';
import { type Agent, runAs } from '../transactions';

const pageLength = 200;

export const deedOf = ({ now, by }: Agent): Deed => ({ at: now().toISOString(), by });

export const logEvent = (
  agent: Agent & { tables: Tables },
  event: AccountEvent,
  { organisationId, username, role }: Account,
) =>
  agent.tables
    .organisation(organisationId)
    .events.add({ ...deedOf(agent), event, username, role, address: agent.address });

export async function readEvents(caller: Caller, { before }: AccountLogQuery): Promise<AccountLogReply> {
  const start = Number(before ?? Number.MAX_SAFE_INTEGER);
  const page = await runAs(caller, ({ events }) => events.before(start, pageLength));
  return {
    entries: page.map(({ number: _, ...entry }) => entry),
    next: page[pageLength - 1]?.number.toString() ?? null,
  };
}

import { type Role, roles } from '@/domain/permissions/actor';
import type { Bytes } from '@/lib/blobs/BlobStore';
import { addAccount } from '@/server/accounts/accounts';
import { foundOrganisation } from '@/server/accounts/organisations';
import { hashPassword } from '@/server/auth/passwords';
import { sha256 } from '@/server/auth/secrets';
import type { Context } from '@/server/context';
import { carryIn } from '@/server/move/records';
import { linesOf, stagedIn } from '@/server/move/staging';

import { Scenario } from '../Scenario';

export const testPassword = 'only-for-testing';

/** Fixed, so that a second factor outlasts a restart on PostgreSQL. */
export const testSecondFactorKeys = [new Uint8Array(32)];

/** The name is that of the person who is added if the scenario has none in the role. */
export const testLogins: Record<Role, { username: string; displayName: string }> = {
  officer: { username: 'officer', displayName: 'Olivia Officer' },
  riskOwner: { username: 'owner', displayName: 'Otto Owner' },
  auditor: { username: 'auditor', displayName: 'Anna Auditor' },
  management: { username: 'management', displayName: 'Max Manager' },
};

export interface Seed {
  scenario?: Scenario;
  /** The bytes that the scenario's records name, if it does not hold them itself. */
  files?: Iterable<Bytes>;
  /** Ends each user name, since those are unique across organisations. */
  suffix?: string;
}

export type Logins = Record<Role, { username: string; password: string; userId: string }>;

/** Creates an organisation with a scenario's records and history, and a login for each role. */
export async function seedOrganisation(
  context: Context,
  { scenario = new Scenario(), files = scenario.files.values(), suffix = '' }: Seed = {},
): Promise<{ id: string; logins: Logins }> {
  const passwordHash = await hashPassword(context, testPassword);
  return foundOrganisation(context, async (locked) => {
    const workspace = stagedIn([linesOf({ records: scenario.entries, history: scenario.history })]);
    await locked.ledgers.open(locked, (ledger) => carryIn(ledger, workspace, locked.own.log));
    for (const bytes of files) await locked.own.attachments.add(sha256(bytes), bytes);

    const logins = {} as Logins;
    for (const role of roles) {
      const { username, userId } = await addAccount(locked, {
        username: testLogins[role].username + suffix,
        displayName: testLogins[role].displayName,
        userId: scenario.records.where('users', 'role', role).find((person) => person.active)?.id,
        role,
        passwordHash,
        mustChangePassword: false,
      });
      logins[role] = { username, password: testPassword, userId };
    }
    return { id: locked.organisation.id, logins };
  });
}

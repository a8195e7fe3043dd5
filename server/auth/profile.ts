import type { Profile } from '@/domain/api/auth';
import type { Kind, RecordOf } from '@/domain/records/types';

import { type Caller, requiredStepOf } from '../access';
import type { Context } from '../context';
import type { SignedInAccount } from '../storage/model';
import type { OrganisationTables } from '../storage/Store';
import { runAs } from '../transactions';

async function currentRecord<K extends Kind>({ log }: OrganisationTables, id: string) {
  const row = await log.current(id);
  return row ? (JSON.parse(row) as { data: RecordOf<K> }).data : undefined;
}

export async function profileOf(
  { secondFactorKeys }: Context,
  own: OrganisationTables,
  account: SignedInAccount,
): Promise<Profile> {
  const { userId, username, role, organisationId, secondFactor } = account;
  return {
    userId,
    username,
    displayName: (await currentRecord<'users'>(own, userId))?.displayName ?? username,
    role,
    organisationId,
    organisationName: (await currentRecord<'organisation'>(own, 'organisation'))?.name ?? '',
    hasSecondFactor: secondFactor !== null,
    secondFactorAvailable: secondFactorKeys.length > 0,
    recoveryCodesLeft: secondFactor?.recoveryHashes.length ?? 0,
    requiredStep: requiredStepOf(account),
  };
}

export const readProfile = (caller: Caller) => runAs(caller, (own) => profileOf(caller, own, caller.account));

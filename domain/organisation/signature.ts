import { type Actor, roles } from '@/domain/permissions/actor';
import { choice, flag, line, preset, required, type ValuesOfFields } from '@/domain/records/fields';
import type { Records } from '@/domain/records/Records';

import { nameOf } from './user';

/** What every signed record says of its signer, as they were at the time. */
export const signatureFields = {
  signerName: required(line()),
  signerRole: preset(choice('users.roles', roles), 'officer'),
  /** Set by the server alone, on signatures that came with a workspace that moved in. */
  recordedBeforeMove: flag(),
};

export type Signature = ValuesOfFields<typeof signatureFields>;

export const signatureOf = (actor: Actor, records: Records): Signature => ({
  signerName: nameOf(actor.id, records),
  signerRole: actor.role,
  recordedBeforeMove: false,
});

export const isSignatureOf = (actor: Actor, signature: Signature, records: Records): boolean =>
  signature.signerName === nameOf(actor.id, records) &&
  signature.signerRole === actor.role &&
  !signature.recordedBeforeMove;

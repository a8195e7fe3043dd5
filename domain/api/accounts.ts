import * as yup from 'yup';

import type { Instant } from '@/domain/calendar';
import { type Role, roles } from '@/domain/permissions/actor';
import { fieldLimits } from '@/domain/records/fields';
import { isFilled } from '@/domain/records/values';

import { id, newPassword, username } from './schemas';

export const newAccountRequest = yup.object({
  username: username(),
  role: yup.string().oneOf(roles).defined(),
  /** Has to be changed at the first sign-in. */
  password: newPassword(),
  /** The person who gets the account. Without one, a person named `displayName` is added. */
  userId: id(),
  displayName: yup
    .string()
    .max(fieldLimits.line)
    .test('named', 'nameRequired', (name, { parent }) => isFilled(name) || isFilled(parent.userId)),
});

export const accountChangeRequest = yup.object({ role: yup.string().oneOf(roles), active: yup.boolean() });

export const accountResetRequest = yup.object({ password: newPassword(), removeSecondFactor: yup.boolean() });

export const accountPolicy = yup.object({ requireSecondFactor: yup.boolean().defined() });

export const accountLogQuery = yup.object({ before: yup.string().matches(/^\d{1,15}$/) });

export type NewAccountRequest = yup.InferType<typeof newAccountRequest>;
export type AccountChangeRequest = yup.InferType<typeof accountChangeRequest>;
export type AccountResetRequest = yup.InferType<typeof accountResetRequest>;
export type AccountPolicy = yup.InferType<typeof accountPolicy>;
export type AccountLogQuery = yup.InferType<typeof accountLogQuery>;

/** `by` is a person's id, or null for the server's operator. */
export interface Deed {
  at: Instant;
  by: string | null;
}

export interface AccountInfo {
  userId: string;
  username: string;
  role: Role;
  active: boolean;
  hasSecondFactor: boolean;
  mustChangePassword: boolean;
  created: Deed;
  lastReset: Deed | null;
}

export interface AccountsReply extends AccountPolicy {
  accounts: AccountInfo[];
}

export type AccountEvent =
  | 'signedIn'
  | 'signInFailed'
  | 'recoveryCodeUsed'
  | 'signedOut'
  | 'signedOutEverywhere'
  | 'passwordChanged'
  | 'secondFactorAdded'
  | 'secondFactorRemoved'
  | 'created'
  | 'reset'
  | 'roleChanged'
  | 'deactivated'
  | 'reactivated'
  | 'secondFactorRequired'
  | 'secondFactorOptional'
  | 'licenceEntered'
  | 'movedIn';

export interface AccountLogEntry extends Deed {
  event: AccountEvent;
  /** The account concerned. */
  username: string;
  /** Its role after the event. */
  role: Role;
  /** The caller's network address. Empty for the operator's commands. */
  address: string;
}

export interface AccountLogReply {
  /** Newest first. */
  entries: AccountLogEntry[];
  /** The `before` of the next page, if there is one. */
  next: string | null;
}

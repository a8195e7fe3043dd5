import * as yup from 'yup';

import type { Role } from '@/domain/permissions/actor';

import { currentPassword, newPassword } from './schemas';

/** Every factor that the account has. Changing the second factor asks for them again. */
export const proofRequest = yup.object({
  password: currentPassword(),
  /** Six digits from the authenticator, or a recovery code. */
  otp: yup.string().max(100),
});

export const loginRequest = proofRequest.shape({ username: yup.string().defined().max(200) });

export const passwordChangeRequest = yup.object({ password: currentPassword(), newPassword: newPassword() });

export const codeRequest = yup.object({ otp: yup.string().defined().max(100) });

export type LoginRequest = yup.InferType<typeof loginRequest>;
export type PasswordChangeRequest = yup.InferType<typeof passwordChangeRequest>;
export type ProofRequest = yup.InferType<typeof proofRequest>;
export type CodeRequest = yup.InferType<typeof codeRequest>;

/** Until it is done, every call outside `/auth` is answered with this code. */
export type RequiredStep = 'passwordChangeRequired' | 'secondFactorRequired';

export interface Profile {
  /** The id of their record in `users`. */
  userId: string;
  username: string;
  displayName: string;
  /** Holds for as long as the token does: a change of role signs the account out. */
  role: Role;
  organisationId: string;
  organisationName: string;
  hasSecondFactor: boolean;
  /** Whether the server has a key to encrypt its secret with. */
  secondFactorAvailable: boolean;
  recoveryCodesLeft: number;
  requiredStep: RequiredStep | null;
}

export interface LoginReply extends Profile {
  token: string;
}

export interface SecondFactorOffer {
  /** Base32, for typing in. */
  secret: string;
  /** `otpauth://`, for a QR code or a link. */
  uri: string;
}

export interface SecondFactorReply extends Profile {
  /** Shown this once. Each replaces a code one time. */
  recoveryCodes: string[];
}

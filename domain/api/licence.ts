import * as yup from 'yup';

import type { Day, Instant } from '@/domain/calendar';

export const licenceKeyRequest = yup.object({ key: yup.string().defined().max(2_000, 'invalidKey') });

export type LicenceKeyRequest = yup.InferType<typeof licenceKeyRequest>;

export interface LicenceReply {
  /** The organisation's first sign-in. */
  trialStart: Instant;
  /** The server's time. */
  checkedAt: Instant;
  /** Only `valid` is a positive check. */
  status: 'none' | 'valid' | 'expired' | 'revoked';
  /** What the organisation's key says. Null with `none`. */
  licence: { licensee: string; validUntil: Day } | null;
}

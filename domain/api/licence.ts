import * as yup from 'yup';

import type { LicenceStatus } from '@/domain/licence/standing';

export const licenceKeyRequest = yup.object({ key: yup.string().defined().max(10_000) });

export type LicenceKeyRequest = yup.InferType<typeof licenceKeyRequest>;

/** The organisation's. Its trial starts at its first sign-in, and `confirmedAt` is the server's time. */
export type LicenceReply = LicenceStatus;

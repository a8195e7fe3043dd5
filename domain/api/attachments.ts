import * as yup from 'yup';

import { isHash } from '@/domain/records/files';

export const mostHashes = 10_000;

export const hashList = yup.object({
  hashes: yup
    .array<object, string>()
    .defined()
    .max(mostHashes, 'tooLarge')
    .test('hashes', 'every hash is a SHA-256 in lower-case hex', (hashes) => hashes.every(isHash)),
});

export type HashList = yup.InferType<typeof hashList>;

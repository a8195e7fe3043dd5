import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';

import type { HashList } from '@/domain/api/attachments';
import { fileTypeOf } from '@/domain/documents/fileType';

import type { Caller } from './access';
import { ApiError } from './ApiError';
import { sha256 } from './auth/secrets';
import { runAs } from './transactions';

type Named = Record<'hash', string>;

const mostSnapshotBytes = 128 * 1024 * 1024;

/** What was approved is kept as compressed JSON. Unpacking it here spares devices one that never ends. */
const isSnapshot = (bytes: Uint8Array): Promise<boolean> =>
  promisify(gunzip)(bytes, { maxOutputLength: mostSnapshotBytes }).then(
    (json) => json.toString('latin1', 0, 2) === '{"',
    () => false,
  );

export async function storeAttachment(caller: Caller, bytes: Uint8Array<ArrayBuffer>, { hash }: Named) {
  if (sha256(bytes) !== hash) throw new ApiError('hashMismatch');
  if (!fileTypeOf(bytes) && !(await isSnapshot(bytes))) throw new ApiError('unsupportedFile');
  await runAs(caller, ({ attachments }) => attachments.add(hash, bytes));
}

export async function readAttachment(caller: Caller, _: void, { hash }: Named) {
  const bytes = await runAs(caller, ({ attachments }) => attachments.get(hash));
  if (!bytes) throw new ApiError('notFound');
  return bytes;
}

export async function missingAttachments(caller: Caller, { hashes }: HashList): Promise<HashList> {
  const stored = new Set(await runAs(caller, ({ attachments }) => attachments.among(hashes)));
  return { hashes: hashes.filter((hash) => !stored.has(hash)) };
}

import type { HashList } from '@/domain/api/attachments';
import { fileTypeOf } from '@/domain/documents/fileType';

import type { Caller } from './access';
import { ApiError } from './ApiError';
import { sha256 } from './auth/secrets';
import { runAs } from './transactions';

type Named = Record<'hash', string>;

/** What was approved is kept as a JSON object. */
function isSnapshot(bytes: Uint8Array): boolean {
  try {
    return bytes[0] === '{'.charCodeAt(0) && 'version' in JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    return false;
  }
}

export async function storeAttachment(caller: Caller, bytes: Uint8Array<ArrayBuffer>, { hash }: Named) {
  if (sha256(bytes) !== hash) throw new ApiError('hashMismatch');
  if (!fileTypeOf(bytes) && !isSnapshot(bytes)) throw new ApiError('unsupportedFile');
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

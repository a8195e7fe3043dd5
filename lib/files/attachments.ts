import { fileTypeOf } from '@/domain/documents/fileType';
import { causeOf, Failure } from '@/domain/failure';
import { maxFileBytes, type StoredFile } from '@/domain/records/files';
import type { BlobStore, Bytes } from '@/lib/blobs/BlobStore';

import type { PickedFile } from './Files';

function typeOrRefuse(bytes: Bytes, name: string): string {
  const mime = fileTypeOf(bytes);
  if (!mime) throw new Failure('files.wrongType', { name });
  return mime;
}

/** Copies a picked PDF or image into the app's own storage. */
export async function storeAttachment(file: PickedFile, blobs: BlobStore): Promise<StoredFile> {
  const { name } = file;
  if (file.size > maxFileBytes) throw new Failure('files.tooLarge', { name });
  const bytes = await file.read();
  const mime = typeOrRefuse(bytes, name);
  const hash = await blobs.put(bytes).catch((error: unknown) => {
    throw new Failure('files.notStored', { name, cause: causeOf(error) }, { cause: error });
  });
  return { name, mime, size: bytes.length, hash };
}

/** The type is judged anew, since a record from a backup or a colleague could call a web page a PDF. */
export async function readAttachment({ name, hash }: StoredFile, blobs: BlobStore) {
  const bytes = await blobs.get(hash);
  if (!bytes) throw new Failure('files.missing', { name });
  return { name, mime: typeOrRefuse(bytes, name), bytes };
}

export type Attachment = Awaited<ReturnType<typeof readAttachment>>;

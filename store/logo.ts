import { fileTypeOf } from '@/domain/documents/fileType';
import { Failure } from '@/domain/failure';
import type { StoredFile } from '@/domain/records/files';
import type { BlobStore } from '@/lib/blobs/BlobStore';
import type { Services } from '@/lib/services';

/** The two that a PDF can hold. */
const logoTypes = ['image/png', 'image/jpeg'];

/** Every report carries a copy. */
const maxMegabytes = 2;

/** Lets the user choose a logo and stores its bytes. Answers with nothing if they cancel. */
export async function pickLogo({ files, pdf }: Services, blobs: BlobStore): Promise<StoredFile | undefined> {
  const [picked] = await files.pick({ types: logoTypes });
  if (!picked) return undefined;
  const { name } = picked;
  if (picked.size > maxMegabytes * 2 ** 20)
    throw new Failure('reports.logo.tooLarge', { name, maxMegabytes });
  const bytes = await picked.read();
  const mime = fileTypeOf(bytes);
  if (!mime || !logoTypes.includes(mime)) throw new Failure('reports.logo.wrongType', { name });
  await pdf.checkLogo({ mime, bytes });
  return { name, mime, size: bytes.length, hash: await blobs.put(bytes) };
}

import type { Bytes } from '@/lib/blobs/BlobStore';

import type { OutgoingFile, PickedFile } from './Files';
import type { PickedAsset } from './PickedAsset';

const handOverMs = 5 * 60_000;

/** A browser reads a picked file where it lies, and keeps no copy of a download. */
export const removeCopies = (): void => undefined;

export const sizeOfPicked = ({ file }: PickedAsset): number => file?.size ?? 0;

export async function readPicked(
  { file }: PickedAsset,
  ...[range]: Parameters<PickedFile['read']>
): Promise<Bytes> {
  if (!file) throw new Error('The picker gave no file');
  return new Uint8Array(
    await (range ? file.slice(range.start, range.start + range.length) : file).arrayBuffer(),
  );
}

/** A Blob that is read from a stream goes to disk. One that is built from parts breaks in Chromium at 500 MB. */
async function blobOf({ mime, parts }: OutgoingFile): Promise<Blob> {
  const { readable, writable } = new TransformStream<Bytes>();
  const writer = writable.getWriter();
  async function write() {
    for await (const part of parts) await writer.write(part);
    await writer.close();
  }
  try {
    const [blob] = await Promise.all([
      new Response(readable, { headers: { 'content-type': mime } }).blob(),
      write(),
    ]);
    return blob;
  } catch (error) {
    void writer.abort(error);
    throw error;
  }
}

async function addressOf(file: OutgoingFile): Promise<string> {
  const address = URL.createObjectURL(await blobOf(file));
  setTimeout(() => URL.revokeObjectURL(address), handOverMs);
  return address;
}

const download = (href: string, name: string) =>
  Object.assign(document.createElement('a'), { href, download: name }).click();

export const saveFile = async (file: OutgoingFile): Promise<void> =>
  download(await addressOf(file), file.name);

export async function viewFile(file: OutgoingFile): Promise<void> {
  const address = await addressOf(file);
  // A phone's browser shows no PDFs, and any browser blocks a tab that opens long after the tap.
  if (!navigator.pdfViewerEnabled || !window.open(address)) download(address, file.name);
}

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

async function addressOf({ mime, parts }: OutgoingFile): Promise<string> {
  // The browser may keep a Blob on disk, so a large export does not fill the page's memory.
  const blobs: Blob[] = [];
  for await (const part of parts) blobs.push(new Blob([part]));
  const address = URL.createObjectURL(new Blob(blobs, { type: mime }));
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

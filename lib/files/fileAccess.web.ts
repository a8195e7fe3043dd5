import type { DocumentPickerAsset } from 'expo-document-picker';

import type { Bytes } from '@/lib/blobs/BlobStore';

import type { OutgoingFile, PickedFile } from './Files';

export async function readPicked(
  { file }: DocumentPickerAsset,
  ...[range]: Parameters<PickedFile['read']>
): Promise<Bytes> {
  if (!file) throw new Error('The picker gave no file');
  return new Uint8Array(
    await (range ? file.slice(range.start, range.start + range.length) : file).arrayBuffer(),
  );
}

export async function saveFile({ name, mime, parts }: OutgoingFile): Promise<void> {
  // The browser may keep a Blob on disk, so a large export does not fill the page's memory.
  const blobs: Blob[] = [];
  for await (const part of parts) blobs.push(new Blob([part]));
  const href = URL.createObjectURL(new Blob(blobs, { type: mime }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

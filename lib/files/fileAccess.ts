import type { DocumentPickerAsset } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Bytes } from '@/lib/blobs/BlobStore';

import type { OutgoingFile, PickedFile } from './Files';

export async function readPicked(
  asset: DocumentPickerAsset,
  ...[range]: Parameters<PickedFile['read']>
): Promise<Bytes> {
  const file = new File(asset.uri);
  if (!range) return file.bytes();
  const handle = file.open();
  try {
    handle.offset = range.start;
    return handle.readBytes(range.length);
  } finally {
    handle.close();
  }
}

export async function saveFile({ name, mime, parts }: OutgoingFile): Promise<void> {
  const file = new File(Paths.cache, 'exports', name);
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open();
  try {
    for await (const part of parts) handle.writeBytes(part);
  } finally {
    handle.close();
  }
  await shareAsync(file.uri, { mimeType: mime, dialogTitle: name });
}

import { viewDocument } from '@react-native-documents/viewer';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Bytes } from '@/lib/blobs/BlobStore';

import type { OutgoingFile, PickedFile } from './Files';
import type { PickedAsset } from './PickedAsset';

/** In the cache: our own, and those into which the two pickers and expo-print write. */
const copyFolders = ['exports', 'DocumentPicker', 'ImagePicker', 'Print'] as const;

/** The receiving app may open a file only after its sheet has closed. */
const handOverMs = 5 * 60_000;

function remove(copy: Directory | File): void {
  if (copy.exists) copy.delete();
}

export const removeCopies = (): void =>
  copyFolders.forEach((name) => remove(new Directory(Paths.cache, name)));

export const sizeOfPicked = ({ uri }: PickedAsset): number => new File(uri).size;

export async function readPicked(
  { uri }: PickedAsset,
  ...[range]: Parameters<PickedFile['read']>
): Promise<Bytes> {
  const file = new File(uri);
  if (!range) return file.bytes().finally(() => setTimeout(() => remove(file), handOverMs));
  const handle = file.open();
  try {
    handle.offset = range.start;
    return handle.readBytes(range.length);
  } finally {
    handle.close();
  }
}

async function write(file: File, parts: OutgoingFile['parts']): Promise<void> {
  file.create({ intermediates: true });
  const handle = file.open();
  try {
    for await (const part of parts) handle.writeBytes(part);
  } finally {
    handle.close();
  }
}

async function withCopy({ name, parts }: OutgoingFile, handOver: (uri: string) => Promise<unknown>) {
  const folder = new Directory(Paths.cache, copyFolders[0], randomUUID());
  try {
    const file = new File(folder, name);
    await write(file, parts);
    await handOver(file.uri);
    setTimeout(() => remove(folder), handOverMs);
  } catch (error) {
    remove(folder);
    throw error;
  }
}

export const saveFile = (file: OutgoingFile): Promise<void> =>
  withCopy(file, (uri) => shareAsync(uri, { mimeType: file.mime, dialogTitle: file.name }));

export const viewFile = (file: OutgoingFile): Promise<void> =>
  withCopy(file, (uri) => viewDocument({ uri, mimeType: file.mime, headerTitle: file.name }));

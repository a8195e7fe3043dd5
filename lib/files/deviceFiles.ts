import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';

import { Failure } from '@/domain/failure';

import { readPicked, saveFile } from './fileAccess';
import type { Files, PickedFile } from './Files';

const toPickedFile = (asset: DocumentPickerAsset): PickedFile => ({
  name: asset.name,
  size: asset.size ?? 0,
  read: (range) =>
    readPicked(asset, range).catch((cause: unknown) => {
      throw new Failure('errors.fileUnreadable', { name: asset.name }, { cause });
    }),
});

/** A title becomes part of a file's name, and must not turn into a path there. */
export const safeFileName = (name: string): string =>
  name
    .replace(/[\p{Cc}\\/:*?"<>|]+/gu, ' ')
    .replace(/^[.\s]+/, '')
    .trim()
    .slice(-150);

export const deviceFiles: Files = {
  async pick({ types, multiple } = {}) {
    const { assets } = await getDocumentAsync({ type: types, multiple, base64: false });
    return assets?.map(toPickedFile) ?? [];
  },
  save: (file) => saveFile({ ...file, name: safeFileName(file.name) }),
};

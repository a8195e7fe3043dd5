import { getDocumentAsync } from 'expo-document-picker';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import { safeFileName } from '@/domain/export/fileName';
import { Failure } from '@/domain/failure';

import { readPicked, removeCopies, saveFile, sizeOfPicked, viewFile } from './fileAccess';
import type { Files, PickedFile } from './Files';
import type { PickedAsset } from './PickedAsset';

const toPickedFile = (asset: PickedAsset, name: string): PickedFile => ({
  name,
  size: sizeOfPicked(asset),
  read: (range) =>
    readPicked(asset, range).catch((cause: unknown) => {
      throw new Failure('errors.fileUnreadable', { name }, { cause });
    }),
});

export const deviceFiles: Files = {
  async pick({ types, multiple } = {}) {
    const { assets } = await getDocumentAsync({
      type: types,
      multiple,
      base64: false,
      copyToCacheDirectory: true,
    }).catch((cause: unknown) => {
      throw new Failure('files.accessDenied', undefined, { cause });
    });
    return assets?.map((asset) => toPickedFile(asset, asset.name)) ?? [];
  },
  async takePhoto() {
    if (!(await requestCameraPermissionsAsync()).granted) throw new Failure('files.cameraDenied');
    const { assets } = await launchCameraAsync({ quality: 0.8 });
    return assets?.map((asset) => toPickedFile(asset, asset.fileName ?? 'photo.jpg')) ?? [];
  },
  save: (file) => saveFile({ ...file, name: safeFileName(file.name) }),
  view: (file) => viewFile({ ...file, name: safeFileName(file.name) }),
  removeCopies,
};

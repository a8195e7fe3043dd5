import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

import { openBlobStore } from './blobs/openBlobStore';
import { systemClock } from './clock';
import { deviceFiles } from './files/deviceFiles';
import { hardwareKeyboard } from './keyboard/hardwareKeyboard';
import { createDeviceLicence, judgeSignedKey } from './licence/deviceLicence';
import { devicePdf } from './pdf/devicePdf';
import type { Services } from './services';
import { deviceWriterLock } from './writerLock/deviceWriterLock';

export const createDeviceServices = (): Services => ({
  openDatabase: createAsyncStorage,
  openBlobStore,
  files: deviceFiles,
  pdf: devicePdf,
  clock: systemClock,
  licence: createDeviceLicence(
    { openDatabase: createAsyncStorage, clock: systemClock },
    judgeSignedKey(process.env.EXPO_PUBLIC_LICENCE_PUBLIC_KEY),
  ),
  newId: randomUUID,
  keyboard: hardwareKeyboard,
  writerLock: deviceWriterLock,
  systemLanguage: getLocales()[0].languageCode,
});

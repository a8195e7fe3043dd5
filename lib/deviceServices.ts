import { getLocales } from 'expo-localization';

import { deviceNetwork } from './backend/deviceNetwork';
import { openBlobStore } from './blobs/openBlobStore';
import { systemClock } from './clock';
import { createCipher } from './crypto/createCipher';
import { deviceFiles } from './files/deviceFiles';
import { hardwareKeyboard } from './keyboard/hardwareKeyboard';
import { createDeviceLicence, judgeSignedKey } from './licence/deviceLicence';
import { newId } from './newId';
import { devicePdf } from './pdf/devicePdf';
import type { Services } from './services';
import { openDatabase } from './storage/openDatabase';
import { deviceWriterLock } from './writerLock/deviceWriterLock';

export const createDeviceServices = (): Services => ({
  openDatabase,
  openBlobStore,
  createCipher,
  files: deviceFiles,
  pdf: devicePdf,
  clock: systemClock,
  licence: createDeviceLicence(
    { openDatabase, clock: systemClock },
    judgeSignedKey(process.env.EXPO_PUBLIC_LICENCE_PUBLIC_KEY),
  ),
  network: deviceNetwork,
  newId,
  keyboard: hardwareKeyboard,
  writerLock: deviceWriterLock,
  systemLanguage: getLocales()[0].languageCode,
});

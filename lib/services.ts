import type { Network } from './backend/Backend';
import type { OpenBlobStore } from './blobs/BlobStore';
import type { Clock } from './clock';
import type { CreateCipher } from './crypto/Cipher';
import type { Files } from './files/Files';
import type { Keyboard } from './keyboard/Keyboard';
import type { LicenceService } from './licence/LicenceService';
import type { Pdf } from './pdf/Pdf';
import type { OpenDatabase } from './storage/Database';
import type { WriterLock } from './writerLock/WriterLock';

/** The outside world. Each entry point builds one of these and hands it to the app. */
export interface Services {
  openDatabase: OpenDatabase;
  openBlobStore: OpenBlobStore;
  createCipher: CreateCipher;
  files: Files;
  pdf: Pdf;
  clock: Clock;
  network: Network;
  /** For standalone mode. In server mode the licence is the organisation's. */
  licence: LicenceService;
  newId: () => string;
  keyboard: Keyboard;
  writerLock: WriterLock;
  systemLanguage: string | null;
}

import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { cached } from '@/domain/collections';
import { keystoreCipher } from '@/lib/crypto/keystoreCipher';

import type { Database, OpenDatabase } from './Database';
import { encryptedDatabase } from './encryptedDatabase';

const opened = new Map<string, Database>();

export const openDatabase: OpenDatabase = (name) =>
  cached(opened, name, () => encryptedDatabase(createAsyncStorage(name), keystoreCipher));

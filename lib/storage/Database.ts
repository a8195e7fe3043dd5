import type { AsyncStorage } from '@react-native-async-storage/async-storage';

export type Database = AsyncStorage;

export type OpenDatabase = (name: string) => Database;

/** Part of a write. Several go into one transaction, and each is told once that has been stored. */
export interface Staged {
  entries: Record<string, string>;
  stored?(): void;
}

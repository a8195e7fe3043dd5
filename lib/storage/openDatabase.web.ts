import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { servedBy } from '@/lib/worker';

import type { OpenDatabase } from './Database';
import type * as worker from './setMany.worker';

/** A browser packs a transaction's values on the thread that writes them, which takes about 10 ms a megabyte. */
const longestOnPage = 3_000_000;

const setManyInWorker = servedBy<typeof worker.setMany>(
  () => new Worker(new URL('./setMany.worker', window.location.href)),
);

/** Not encrypted: a browser has no keystore, and a key that lay beside the data would protect nothing. */
export const openDatabase: OpenDatabase = (name) => {
  const database = createAsyncStorage(name);
  return {
    ...database,
    setMany: (entries) =>
      Object.values(entries).reduce((length, text) => length + text.length, 0) > longestOnPage
        ? setManyInWorker(name, ...Object.entries(entries))
        : database.setMany(entries),
  };
};

import { clear, createStore, delMany, get, keys, promisifyRequest, set } from 'idb-keyval';

import type { Bytes, OpenBlobStore } from './BlobStore';
import { sha256 } from './sha256';

export const openBlobStore: OpenBlobStore = (name) => {
  const store = createStore(`${name}-blobs`, 'blobs');
  return {
    async put(bytes) {
      const hash = await sha256(bytes);
      await set(hash, bytes, store);
      return hash;
    },
    get: (hash) => get<Bytes>(hash, store),
    has: async (hash) => (await store('readonly', (blobs) => promisifyRequest(blobs.count(hash)))) > 0,
    hashes: () => keys<string>(store),
    remove: (hashes) => delMany(hashes, store),
    clear: () => clear(store),
  };
};

import { createHash } from 'node:crypto';

import { cached } from '@/domain/collections';
import type { BlobStore, Bytes } from '@/lib/blobs/BlobStore';
import type { Database } from '@/lib/storage/Database';

export const memoryDatabase = (items = new Map<string, string>()): Database => ({
  getItem: async (key) => items.get(key) ?? null,
  setItem: async (key, value) => void items.set(key, value),
  removeItem: async (key) => void items.delete(key),
  getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, items.get(key) ?? null])),
  setMany: async (entries) => Object.entries(entries).forEach(([key, value]) => items.set(key, value)),
  removeMany: async (keys) => keys.forEach((key) => items.delete(key)),
  getAllKeys: async () => [...items.keys()],
  clear: async () => items.clear(),
});

export const hashOf = (bytes: Bytes): string => createHash('sha256').update(bytes).digest('hex');

export const memoryBlobStore = (blobs = new Map<string, Bytes>()): BlobStore => ({
  async put(bytes) {
    const hash = hashOf(bytes);
    blobs.set(hash, bytes);
    return hash;
  },
  get: async (hash) => blobs.get(hash),
  has: async (hash) => blobs.has(hash),
  hashes: async () => [...blobs.keys()],
  remove: async (hashes) => hashes.forEach((hash) => blobs.delete(hash)),
  clear: async () => blobs.clear(),
});

/** A device's storage, held in memory. Handing the same one to a second app is a restart. */
export function memoryStorage() {
  const databases = new Map<string, Map<string, string>>();
  const blobStores = new Map<string, Map<string, Bytes>>();
  return {
    databases,
    openDatabase: (name: string) => memoryDatabase(cached(databases, name, () => new Map<string, string>())),
    openBlobStore: (name: string) =>
      memoryBlobStore(cached(blobStores, name, () => new Map<string, Bytes>())),
  };
}

import { Directory, File, Paths } from 'expo-file-system';

import { keystoreCipher } from '@/lib/crypto/keystoreCipher';

import type { OpenBlobStore } from './BlobStore';
import { sha256 } from './sha256';

export const openBlobStore: OpenBlobStore = (name) => {
  const folder = new Directory(Paths.document, 'blobs', name);
  return {
    async put(bytes) {
      const hash = await sha256(bytes);
      const sealed = await (await keystoreCipher()).seal(bytes, hash);
      // Written under another name first, so that a file named by its hash is always whole.
      const partial = new File(folder, `${hash}.partial`);
      partial.create({ intermediates: true, overwrite: true });
      partial.write(sealed);
      partial.moveSync(new File(folder, hash), { overwrite: true });
      return hash;
    },
    async get(hash) {
      const file = new File(folder, hash);
      return file.exists ? (await keystoreCipher()).open(await file.bytes(), hash) : undefined;
    },
    has: async (hash) => new File(folder, hash).exists,
    hashes: async () => (folder.exists ? folder.list().map((file) => file.name) : []),
    remove: async (hashes) => hashes.forEach((hash) => new File(folder, hash).delete()),
    async clear() {
      if (folder.exists) folder.delete();
    },
  };
};

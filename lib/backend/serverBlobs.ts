import { mostHashes } from '@/domain/api/attachments';
import { unique } from '@/domain/collections';
import type { BlobStore } from '@/lib/blobs/BlobStore';
import type { OnProgress } from '@/lib/pause';

import { type Backend, failedWith, isOutOfReach, ServerFailure } from './Backend';

export interface Transfer {
  direction: 'sending' | 'fetching';
  share: number;
}

/** The device's files, and behind them the organisation's. */
export function createServerBlobs(local: BlobStore, backend: Backend, report: (transfer?: Transfer) => void) {
  const watched = <Result>(
    direction: Transfer['direction'],
    run: (onProgress: OnProgress) => Promise<Result>,
  ) => run((share) => report({ direction, share })).finally(() => report());

  async function missingOf(hashes: string[]): Promise<string[]> {
    const missing = [];
    for (let start = 0; start < hashes.length; start += mostHashes) {
      const asked = { hashes: hashes.slice(start, start + mostHashes) };
      missing.push(...(await backend.call('POST /attachments/missing', asked)).hashes);
    }
    return missing;
  }

  async function fetch(hash: string) {
    try {
      const bytes = await watched('fetching', (onProgress) => backend.download(hash, onProgress));
      if ((await local.put(bytes)) !== hash) throw new ServerFailure('hashMismatch');
      return bytes;
    } catch (error) {
      if (failedWith(error, 'notFound')) return undefined;
      throw error;
    }
  }

  const store: BlobStore = {
    ...local,
    get: async (hash) => (await local.get(hash)) ?? fetch(hash),
    // A file is not called missing merely because the server cannot be asked.
    has: async (hash) =>
      (await local.has(hash)) || missingOf([hash]).then((missing) => missing.length === 0, isOutOfReach),
  };

  /** Sends those that the server lacks and `source` has. Answers with the ones that it would not take. */
  async function send(hashes: string[], source = local, onSent?: () => void): Promise<Set<string>> {
    const refused = new Set<string>();
    for (const hash of await missingOf(unique(hashes))) {
      const bytes = await source.get(hash);
      if (!bytes) continue;
      await watched('sending', (onProgress) => backend.upload(hash, bytes, onProgress)).catch(
        (error: unknown) => {
          if (!failedWith(error, 'unsupportedFile', 'tooLarge', 'hashMismatch')) throw error;
          refused.add(hash);
        },
      );
      onSent?.();
    }
    return refused;
  }

  return { store, send };
}

export type ServerBlobs = ReturnType<typeof createServerBlobs>;

import { type Unzipped, unzipSync } from 'fflate';

import type { Bytes } from '@/lib/blobs/BlobStore';

export const unzip = async (bytes: Bytes, isWanted: (name: string) => boolean): Promise<Unzipped> =>
  unzipSync(bytes, { filter: ({ name }) => isWanted(name) });

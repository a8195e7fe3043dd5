import { constants } from 'node:zlib';

import type { FastifyCompressOptions } from '@fastify/compress';

/** Records shrink to a fraction at the lowest levels already, and higher ones would slow a first sync down. */
export const quickCompression: FastifyCompressOptions = {
  encodings: ['br', 'gzip'],
  brotliOptions: { chunkSize: 256 * 1024, params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
  zlibOptions: { chunkSize: 256 * 1024, level: 1 },
  // TCP sends this much before it waits for an answer, so a shorter reply would arrive little sooner.
  threshold: 14_000,
  globalDecompression: false,
};

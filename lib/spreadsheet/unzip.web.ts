import { unzipRaw } from 'unzipit';

import type * as onDevice from './unzip';

/** The browser's own inflater is several times quicker than one in JavaScript. */
export const unzip: typeof onDevice.unzip = async (bytes, isWanted) => {
  const { entries } = await unzipRaw(bytes);
  const files = entries
    .filter(({ name }) => isWanted(name))
    .map(async (entry) => [entry.name, new Uint8Array(await entry.arrayBuffer())] as const);
  return Object.fromEntries(await Promise.all(files));
};

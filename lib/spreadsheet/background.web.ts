import type { Table } from '@/domain/import/table';
import { inSlices } from '@/lib/pause';
import { servedBy } from '@/lib/worker';

import type * as tasks from './background';
import { unpackTable } from './packedTable';
import type * as reader from './readBytes.worker';
import { isZip, joined } from './shares';

// The libraries take a file in one go, which would freeze the page for seconds.

const readPacked = servedBy<typeof reader.readPacked>(
  () => new Worker(new URL('./readBytes.worker', window.location.href)),
);

const readShare: typeof tasks.readBytes = async (...input) => {
  const source = await readPacked(...input);
  const tables: Table[] = [];
  for (const table of source.tables) tables.push(await inSlices(unpackTable(table)));
  return { ...source, tables };
};

/** Below this, a workbook is read before further workers would have started. */
const bytesPerReader = 500_000;
const mostReaders = 3;

export const readBytes: typeof tasks.readBytes = async (name, bytes) => {
  const wanted = isZip(bytes) ? Math.ceil(bytes.length / bytesPerReader) : 1;
  const length = Math.min(wanted, mostReaders, navigator.hardwareConcurrency);
  const shares = await Promise.all(
    Array.from({ length }, (_, index) => readShare(name, bytes, [index, length])),
  );
  return shares.reduce(joined);
};

export const writeXlsx = servedBy<typeof tasks.writeXlsx>(
  () => new Worker(new URL('./writeXlsx.worker', window.location.href)),
);

import type { Table } from '@/domain/import/table';
import { inSlices } from '@/lib/pause';
import { servedBy } from '@/lib/worker';

import type * as tasks from './background';
import { unpackTable } from './packedTable';
import type * as reader from './readBytes.worker';

// The libraries take a file in one go, which would freeze the page for seconds.

const readPacked = servedBy<typeof reader.readPacked>(
  () => new Worker(new URL('./readBytes.worker', window.location.href)),
);

export const readBytes: typeof tasks.readBytes = async (...input) => {
  const source = await readPacked(...input);
  const tables: Table[] = [];
  for (const table of source.tables) tables.push(await inSlices(unpackTable(table)));
  return { ...source, tables };
};

export const writeXlsx = servedBy<typeof tasks.writeXlsx>(
  () => new Worker(new URL('./writeXlsx.worker', window.location.href)),
);

import type { Row, Table } from '@/domain/import/table';
import { inSteps } from '@/domain/steps';
import { inSlices } from '@/lib/pause';
import { servedBy } from '@/lib/worker';

import type * as tasks from './background';
import type * as reader from './readBytes.worker';

// The libraries take a file in one go, which would freeze the page for seconds.

const readPacked = servedBy<typeof reader.readPacked>(
  () => new Worker(new URL('./readBytes.worker', window.location.href)),
);

export const readBytes: typeof tasks.readBytes = async (...input) => {
  const source = await readPacked(...input);
  const tables: Table[] = [];
  for (const { name, rows } of source.tables)
    tables.push({ name, rows: await inSlices(inSteps(rows, [0, 1], (row) => JSON.parse(row) as Row)) });
  return { ...source, tables };
};

export const writeXlsx = servedBy<typeof tasks.writeXlsx>(
  () => new Worker(new URL('./writeXlsx.worker', window.location.href)),
);

import type { Source } from '@/domain/import/table';
import { servedBy } from '@/lib/worker';

import type * as tasks from './background';

// The libraries take a file in one go, which would freeze the page for seconds.

const readAsJson = servedBy<(...input: Parameters<typeof tasks.readBytes>) => Promise<string>>(
  () => new Worker(new URL('./readBytes.worker', window.location.href)),
);

export const readBytes: typeof tasks.readBytes = async (...input) =>
  JSON.parse(await readAsJson(...input)) as Source;

export const writeXlsx = servedBy<typeof tasks.writeXlsx>(
  () => new Worker(new URL('./writeXlsx.worker', window.location.href)),
);

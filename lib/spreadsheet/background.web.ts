import { servedBy } from '@/lib/worker';

import type * as tasks from './background';

// The libraries take a file in one go, which would freeze the page for seconds.

export const readBytes = servedBy<typeof tasks.readBytes>(
  () => new Worker(new URL('./readBytes.worker', window.location.href)),
);

export const writeXlsx = servedBy<typeof tasks.writeXlsx>(
  () => new Worker(new URL('./writeXlsx.worker', window.location.href)),
);

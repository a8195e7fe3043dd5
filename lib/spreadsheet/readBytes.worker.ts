import { serve } from '@/lib/worker';

import { readBytes } from './readBytes';

// One text reaches the page sooner than a clone of every cell.
serve(async (...input: Parameters<typeof readBytes>) => JSON.stringify(await readBytes(...input)));

import pLimit from 'p-limit';

import type { Network } from '@/lib/backend/Backend';

/** Lets the screen show a save before sync takes its share of the time, and gathers quick saves into one push. */
const afterSaveMs = 50;

/** Runs one sync at a time. Asking while one runs leads to exactly one more. */
export function createRunner(syncOnce: () => Promise<void>, network: Network) {
  const oneAtATime = pLimit(1);
  let waiting: Promise<void> | undefined;
  let stopListening: (() => void) | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const run = (): Promise<void> =>
    (waiting ??= oneAtATime(() => {
      waiting = undefined;
      return syncOnce();
    }));

  return {
    run,
    runSoon() {
      clearTimeout(timer);
      if (stopListening) timer = setTimeout(run, afterSaveMs);
    },
    /** From now on, sync runs by itself. */
    start() {
      stopListening ??= network.onSyncDue(run);
      void run();
    },
    stop() {
      clearTimeout(timer);
      stopListening?.();
      stopListening = undefined;
    },
  };
}

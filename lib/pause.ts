import type { Steps } from '@/domain/steps';

import { inNextTask } from './nextTask';

/** Hears of the share that is done, from 0 to 1. Throwing from it stops the work. */
export type OnProgress = (share: number) => void;

/** Lets the screen draw and take input before long work goes on. */
export const pause = () => new Promise<void>(inNextTask);

/** Takes steps until the work is done or the time is up. */
export function advance<Result>(steps: Steps<Result>, ms: number) {
  const end = performance.now() + ms;
  let step = steps.next();
  while (!step.done && performance.now() < end) step = steps.next();
  return step;
}

/** Does long work between the screen's turns. */
export async function inSlices<Result>(steps: Steps<Result>, onProgress?: OnProgress, sliceMs = 25) {
  for (;;) {
    const step = advance(steps, sliceMs);
    if (step.done) return step.value;
    onProgress?.(step.value);
    await pause();
  }
}

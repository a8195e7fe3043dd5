import type { Steps } from '@/domain/steps';

/** Lets the screen draw and take input before long work goes on. */
export const pause = () => new Promise((resume) => setTimeout(resume, 0));

/** Takes steps until the work is done or the time is up. */
export function advance<Result>(steps: Steps<Result>, ms: number) {
  const end = performance.now() + ms;
  let step = steps.next();
  while (!step.done && performance.now() < end) step = steps.next();
  return step;
}

/** Does long work between the screen's turns. `onProgress` may throw to give it up. */
export async function inSlices<Result>(
  steps: Steps<Result>,
  onProgress?: (share: number) => void,
  sliceMs = 40,
) {
  for (;;) {
    const step = advance(steps, sliceMs);
    if (step.done) return step.value;
    onProgress?.(step.value);
    await pause();
  }
}

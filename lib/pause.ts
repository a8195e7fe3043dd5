import type { Steps } from '@/domain/steps';

/** Lets the screen draw and take input before long work goes on. */
export const pause = () => new Promise((resume) => setTimeout(resume, 0));

/** Does long work between the screen's turns. `onProgress` may throw to give it up. */
export async function inSlices<Result>(
  steps: Steps<Result>,
  onProgress?: (share: number) => void,
  sliceMs = 40,
) {
  for (let start = performance.now(); ;) {
    const step = steps.next();
    if (step.done) return step.value;
    if (performance.now() - start < sliceMs) continue;
    onProgress?.(step.value);
    await pause();
    start = performance.now();
  }
}

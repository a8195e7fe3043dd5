import { useEffect, useMemo, useState } from 'react';

import type { Steps } from '@/domain/steps';
import { advance, inSlices, pause } from '@/lib/pause';

/** Short, since nobody is waiting for this work. */
const sliceMs = 2;

/** Of such work, most is remembered. */
const doneBefore = new WeakSet<object>();

/** The result of long work on the source. It follows the next paint, gives way to input, and ends with its source. */
export function useInBackground<Source, Result>(
  work: (source: Source) => Steps<Result>,
  source: Source | undefined,
) {
  const [latest, setLatest] = useState<{ source: Source; result: Result }>();

  useEffect(() => {
    if (source === undefined) return;
    let isDropped = false;
    function* untilDropped(steps: Steps<Result>): Steps<Result | undefined> {
      while (!isDropped) {
        const step = steps.next();
        if (step.done) doneBefore.add(work);
        if (step.done) return step.value;
        yield step.value;
      }
    }
    new Promise(requestAnimationFrame)
      .then(pause)
      .then(() => inSlices(untilDropped(work(source)), undefined, sliceMs))
      .then(
        (result) => result === undefined || setLatest({ source, result }),
        // Thrown while rendering, a fault reaches the screen's error boundary.
        (error: unknown) =>
          setLatest(() => {
            throw error;
          }),
      );
    return () => void (isDropped = true);
  }, [source, work]);

  return latest?.source === source ? latest?.result : undefined;
}

/** Drawing the screen a second time would take longer than this. */
const worthWaitingMs = 30;

/** For work that is mostly remembered: its result at once if that is quick, and otherwise undefined until it is done. */
export function useInSlices<Source, Result>(work: (source: Source) => Steps<Result>, source: Source) {
  const attempt = useMemo(
    () => advance(work(source), doneBefore.has(work) ? worthWaitingMs : 0),
    [work, source],
  );
  const late = useInBackground(work, attempt.done ? undefined : source);
  return attempt.done ? attempt.value : late;
}

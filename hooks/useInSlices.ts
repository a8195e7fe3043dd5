import { useEffect, useState } from 'react';

import type { Steps } from '@/domain/steps';
import { inSlices } from '@/lib/pause';

import { useHasPainted } from './useHasPainted';

/** Short, since nobody is waiting for this work. */
const sliceMs = 12;

/**
 * The latest result of long work on the source, or undefined until there is one. The work follows the first paint,
 * gives way to input, and is dropped when the source changes or the component leaves.
 */
export function useInSlices<Source, Result>(
  work: (source: Source) => Steps<Result>,
  source: Source | undefined,
) {
  const hasPainted = useHasPainted();
  const [latest, setLatest] = useState<Result>();

  useEffect(() => {
    if (!hasPainted || source === undefined) return;
    let isDropped = false;
    const goOn = () => {
      if (isDropped) throw new Error('No longer needed');
    };
    inSlices(work(source), goOn, sliceMs).then(
      (result) => isDropped || setLatest(result),
      // Thrown while rendering, a fault reaches the screen's error boundary.
      (error: unknown) =>
        isDropped ||
        setLatest(() => {
          throw error;
        }),
    );
    return () => void (isDropped = true);
  }, [hasPainted, source, work]);

  return latest;
}

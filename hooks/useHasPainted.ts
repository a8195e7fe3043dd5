import { startTransition, useEffect, useState } from 'react';

/** False until the component has been ready and on screen for a frame, so that slow parts can follow the rest. */
export function useHasPainted(isReady = true): boolean {
  const [hasPainted, setHasPainted] = useState(false);
  useEffect(() => {
    if (!isReady) return;
    const frame = requestAnimationFrame(() => startTransition(() => setHasPainted(true)));
    return () => cancelAnimationFrame(frame);
  }, [isReady]);
  return hasPainted;
}

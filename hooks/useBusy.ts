import { useRef, useState } from 'react';

/** Runs a task one at a time, so that a double tap does its work once. */
export function useBusy<Args extends unknown[]>(task: (...args: Args) => unknown) {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  function run(...args: Args): void {
    if (running.current) return;
    const outcome = task(...args);
    if (!(outcome instanceof Promise)) return;
    running.current = true;
    setBusy(true);
    void outcome.finally(() => {
      running.current = false;
      setBusy(false);
    });
  }
  return [run, busy] as const;
}

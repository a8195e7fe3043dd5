import { useEffect, useState } from 'react';

type Outcome<Value> = { value?: Value; error?: unknown };

/** Runs `load` whenever it is a new function. The last outcome stays in view until the next one arrives. */
export function useLoaded<Value>(load: () => Promise<Value>) {
  const [outcome, setOutcome] = useState<Outcome<Value>>({});
  const [attempt, setAttempt] = useState(0);
  useEffect(() => {
    let isWanted = true;
    const settle = (settled: Outcome<Value>) => isWanted && setOutcome(settled);
    load().then(
      (value) => settle({ value }),
      (error: unknown) => settle({ error }),
    );
    return () => void (isWanted = false);
  }, [load, attempt]);
  return { ...outcome, retry: () => setAttempt(attempt + 1) };
}

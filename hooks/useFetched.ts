import { useEffect, useEffectEvent, useRef, useState } from 'react';

/** Asks when the component appears, when `key` changes, and on `reload`. The last answer stays until the next. */
export function useFetched<Value>(fetch: (last: Value | undefined) => Promise<Value>, key?: unknown) {
  const [state, setState] = useState<{ value?: Value; error?: unknown }>({});
  const newest = useRef<Promise<Value>>(undefined);

  async function reload() {
    const asking = fetch(state.value);
    newest.current = asking;
    await asking.then(
      (value) => newest.current === asking && setState({ value }),
      (error: unknown) => newest.current === asking && setState(({ value }) => ({ value, error })),
    );
  }
  const load = useEffectEvent(reload);
  useEffect(() => void load(), [key]);
  return { ...state, reload };
}

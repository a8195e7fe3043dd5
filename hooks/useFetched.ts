import { useEffect, useEffectEvent, useState } from 'react';

/** Asks once when the component appears, and again on `reload`. The last answer stays until the next. */
export function useFetched<Value>(fetch: (last: Value | undefined) => Promise<Value>) {
  const [state, setState] = useState<{ value?: Value; error?: unknown }>({});
  const reload = () =>
    fetch(state.value).then(
      (value) => setState({ value }),
      (error: unknown) => setState(({ value }) => ({ value, error })),
    );
  const load = useEffectEvent(reload);
  useEffect(() => void load(), []);
  return { ...state, reload };
}

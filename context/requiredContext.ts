import { createContext, useContext } from 'react';

/** A context with no default, and the hook that reads it. */
export function requiredContext<Value>(name: string) {
  const Context = createContext<Value | undefined>(undefined);
  function useRequired(): Value {
    const value = useContext(Context);
    if (value === undefined) throw new Error(`No ${name} is provided here`);
    return value;
  }
  return [Context, useRequired] as const;
}

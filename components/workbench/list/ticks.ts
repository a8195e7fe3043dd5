import { selectionAsync } from 'expo-haptics';
import { createContext, useMemo, useState } from 'react';

export interface Ticks {
  /** Absent until the user starts to select several rows. */
  ids: ReadonlySet<string> | undefined;
  set: (ids: ReadonlySet<string> | undefined) => void;
  toggle: (id: string) => void;
}

export const TicksContext = createContext<Ticks | undefined>(undefined);

/** The rows that are ticked for a bulk edit. */
export function useTicks(): Ticks {
  const [ids, set] = useState<ReadonlySet<string>>();
  return useMemo(() => {
    function toggle(id: string) {
      void selectionAsync();
      set((current) => {
        const next = new Set(current);
        return next.delete(id) ? next : next.add(id);
      });
    }
    return { ids, set, toggle };
  }, [ids]);
}

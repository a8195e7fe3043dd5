import pLimit from 'p-limit';

import type { Store } from '@/server/storage/Store';

import { memoryTables, type State } from './memoryTables';

interface MemoryStore extends Store {
  /** Like a backup of the database, and as good as free. */
  snapshot(): Readonly<State>;
  restore(snapshot: Readonly<State>): void;
}

const empty: State = { holdings: new Map(), accounts: [], sessions: [], guesses: [], revocations: [] };

/** Does one piece of work at a time, which stands in for the database's locks. */
export function memoryStore(start: Readonly<State> = empty): MemoryStore {
  const inTurn = pLimit(1);
  let state = { ...start };

  return {
    run: (work) => inTurn(() => work(memoryTables(state))),
    transaction: (work) =>
      inTurn(async () => {
        const [begunWith, draft] = [state, { ...state }];
        const result = await work(memoryTables(draft));
        Object.assign(begunWith, draft);
        return result;
      }),
    close: async () => {},
    snapshot: () => ({ ...state }),
    restore: (snapshot) => void (state = { ...snapshot }),
  };
}

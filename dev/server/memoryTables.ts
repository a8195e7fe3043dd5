import type { Account, Guesses, Revocation, Session } from '@/server/storage/model';
import type { Tables } from '@/server/storage/Store';

import { type Holdings, nothing, organisationTables } from './memoryOrganisation';

/** Its members are replaced and never changed, so a shallow copy is a snapshot. */
export interface State {
  holdings: ReadonlyMap<string, Holdings>;
  accounts: readonly Account[];
  sessions: readonly Session[];
  guesses: readonly Guesses[];
  revocations: readonly Revocation[];
}

export function memoryTables(state: State): Tables {
  const set = async (values: Partial<State>) => void Object.assign(state, values);
  const accountNamed = (username?: string) => state.accounts.find((account) => account.username === username);
  const guessesAt = (subject: string, source: string) =>
    state.guesses.find((each) => each.subject === subject && each.source === source);

  return {
    addOrganisation: (organisation) =>
      set({ holdings: new Map(state.holdings).set(organisation.id, { ...nothing, organisation }) }),
    organisation: (id) => organisationTables(state, id),
    accounts: {
      add: async (account) =>
        !accountNamed(account.username) && set({ accounts: [...state.accounts, account] }).then(() => true),
      get: async (username) => accountNamed(username),
      all: async () => state.accounts,
      update: (username, values) =>
        set({
          accounts: state.accounts.map((each) =>
            each.username === username ? { ...each, ...values } : each,
          ),
        }),
    },
    sessions: {
      add: (session) => set({ sessions: [...state.sessions, session] }),
      async accountOf(tokenHash, now) {
        const session = state.sessions.find((each) => each.tokenHash === tokenHash && each.expiresAt > now);
        const account = accountNamed(session?.username);
        const organisation = account && state.holdings.get(account.organisationId)?.organisation;
        return organisation && { ...account, requireSecondFactor: organisation.requireSecondFactor };
      },
      remove: (tokenHash) => set({ sessions: state.sessions.filter((each) => each.tokenHash !== tokenHash) }),
      removeAll: (username, keptHash) =>
        set({
          sessions: state.sessions.filter(
            (each) => each.username !== username || each.tokenHash === keptHash,
          ),
        }),
    },
    guesses: {
      async count(first, now) {
        const known = guessesAt(first.subject, first.source);
        const counted =
          known && known.expiresAt > now ? { ...known, count: known.count + 1 } : { ...first, count: 1 };
        await set({ guesses: [...state.guesses.filter((each) => each !== known), counted] });
        return counted;
      },
      takeBack(subject, source) {
        const known = guessesAt(subject, source);
        const oneLess = (each: Guesses) => ({ ...each, count: Math.max(each.count - 1, 0) });
        return set({ guesses: state.guesses.map((each) => (each === known ? oneLess(each) : each)) });
      },
      clear: (subject) => set({ guesses: state.guesses.filter((each) => each.subject !== subject) }),
    },
    revocations: {
      add: (revocation) => set({ revocations: [...state.revocations, revocation] }),
      get: async (licenceId) => state.revocations.find((each) => each.licenceId === licenceId),
    },
    removeExpired(now) {
      const holds = ({ expiresAt }: Session | Guesses) => expiresAt > now;
      return set({ sessions: state.sessions.filter(holds), guesses: state.guesses.filter(holds) });
    },
    ping: async () => {},
  };
}

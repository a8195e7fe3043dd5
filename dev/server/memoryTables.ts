import type {
  Account,
  Guesses,
  LoggedEvent,
  Organisation,
  Rejection,
  Revocation,
  Session,
  Version,
} from '@/server/storage/model';
import type { OrganisationTables, Range, Tables } from '@/server/storage/Store';

interface Holdings {
  organisation?: Organisation;
  versions: readonly Version[];
  rejections: readonly Rejection[];
  attachments: ReadonlyMap<string, Uint8Array<ArrayBuffer>>;
  moveParts: ReadonlyMap<number, string>;
  events: readonly LoggedEvent[];
}

/** Its members are replaced and never changed, so a shallow copy is a snapshot. */
export interface State {
  holdings: ReadonlyMap<string, Holdings>;
  accounts: readonly Account[];
  sessions: readonly Session[];
  guesses: readonly Guesses[];
  revocations: readonly Revocation[];
}

const nothing: Holdings = {
  versions: [],
  rejections: [],
  attachments: new Map(),
  moveParts: new Map(),
  events: [],
};

function page(versions: readonly Version[], column: 'row' | 'history', { since, rows, bytes }: Range) {
  const taken: Version[] = [];
  let size = 0;
  for (const version of versions.filter(({ stamp }) => stamp > since).slice(0, rows)) {
    if (size >= bytes) break;
    taken.push(version);
    size += Buffer.byteLength(version[column]);
  }
  return taken;
}

function currentOf(versions: readonly Version[]) {
  const latest = new Map(versions.map((version) => [version.recordId, version]));
  return versions.filter((version) => latest.get(version.recordId) === version);
}

function organisationTables(state: State, id: string): OrganisationTables {
  const held = () => state.holdings.get(id) ?? nothing;
  const hold = async (values: Partial<Holdings>) =>
    void (state.holdings = new Map(state.holdings).set(id, { ...held(), ...values }));
  const versionsOf = (recordId?: string) =>
    held().versions.filter((version) => !recordId || version.recordId === recordId);

  return {
    read: async () => held().organisation,
    lock: async () => held().organisation,
    update(values) {
      const { organisation } = held();
      return hold({ organisation: organisation && { ...organisation, ...values } });
    },
    accounts: async () =>
      state.accounts
        .filter((account) => account.organisationId === id)
        .sort((one, other) => (one.username < other.username ? -1 : 1)),
    log: {
      append: (versions) => hold({ versions: held().versions.concat(versions) }),
      rows: async (range, which) =>
        page(which === 'all' ? versionsOf() : currentOf(versionsOf()), 'row', range),
      history: async (range, recordId) => page(versionsOf(recordId), 'history', range),
      current: async (recordId) => versionsOf(recordId).at(-1),
      has: async (rev) => held().versions.some((version) => version.rev === rev),
      async madeBy(changeIds) {
        const wanted = new Set(changeIds);
        return held().versions.flatMap(({ changeId, row }) =>
          changeId && wanted.has(changeId) ? { changeId, row } : [],
        );
      },
    },
    rejections: {
      add: (rejections) => hold({ rejections: held().rejections.concat(rejections) }),
      of: async (changeIds) => held().rejections.filter(({ changeId }) => changeIds.includes(changeId)),
    },
    attachments: {
      add: (hash, bytes) => hold({ attachments: new Map(held().attachments).set(hash, bytes) }),
      get: async (hash) => held().attachments.get(hash),
      among: async (hashes) => hashes.filter((hash) => held().attachments.has(hash)),
    },
    moveParts: {
      set: (index, json) => hold({ moveParts: new Map(held().moveParts).set(index, json) }),
      get: async (index) => held().moveParts.get(index),
      total: async () => ({
        parts: held().moveParts.size,
        bytes: [...held().moveParts.values()].reduce((bytes, json) => bytes + Buffer.byteLength(json), 0),
      }),
      clear: () => hold({ moveParts: new Map() }),
    },
    events: {
      add: (entry) => hold({ events: [{ ...entry, number: held().events.length + 1 }, ...held().events] }),
      before: async (number, limit) =>
        held()
          .events.filter((event) => event.number < number)
          .slice(0, limit),
    },
  };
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

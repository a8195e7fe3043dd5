import { present } from '@/domain/collections';
import type {
  Account,
  Bearings,
  LoggedEvent,
  Organisation,
  Rejection,
  Stretch,
  Version,
} from '@/server/storage/model';
import type { OrganisationTables, Range } from '@/server/storage/Store';

export interface Holdings {
  organisation?: Organisation;
  versions: readonly Version[];
  rejections: readonly Rejection[];
  attachments: ReadonlyMap<string, Uint8Array<ArrayBuffer>>;
  moveParts: ReadonlyMap<number, string>;
  events: readonly LoggedEvent[];
}

export const nothing: Holdings = {
  versions: [],
  rejections: [],
  attachments: new Map(),
  moveParts: new Map(),
  events: [],
};

const bearingsIn = (log: readonly Version[], anchors: readonly string[]): Bearings => ({
  isAnchored: anchors.every((anchor) => log.some(({ rev }) => rev === anchor)),
  newest: log.at(-1) ?? null,
});

function stretchOf(
  log: readonly Version[],
  column: 'row' | 'history',
  { since, rows, bytes, anchor }: Range,
  { chosen = log, isShown = (_: Version): boolean => true },
): Stretch {
  const taken: Version[] = [];
  let total = 0;
  for (const version of chosen.filter(({ stamp }) => stamp > since).slice(0, rows)) {
    if (total >= bytes) break;
    taken.push(version);
    total += Buffer.byteLength(version[column]);
  }
  const shown = taken.filter(isShown);
  return {
    items: present(shown.map(({ row, history }) => (column === 'row' ? row : history.slice(1, -1)))).join(),
    next: (shown.at(-1) ?? taken.at(-1))?.stamp ?? null,
    more: taken.length >= rows || total >= bytes,
    ...bearingsIn(log, present([anchor])),
  };
}

export function organisationTables(
  state: { holdings: ReadonlyMap<string, Holdings>; accounts: readonly Account[] },
  id: string,
): OrganisationTables {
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
      async rows(range, which) {
        const latest = new Map(held().versions.map((version) => [version.recordId, version]));
        const isShown = (each: Version) => which === 'all' || latest.get(each.recordId) === each;
        return stretchOf(held().versions, 'row', range, { isShown });
      },
      history: async (range, recordId) =>
        stretchOf(held().versions, 'history', range, { chosen: versionsOf(recordId) }),
      current: async (recordId) => versionsOf(recordId).at(-1)?.row,
      reject: (rejections) => hold({ rejections: held().rejections.concat(rejections) }),
      async recall(changeIds, anchors) {
        const wanted = new Set(changeIds);
        const known = [...held().versions, ...held().rejections].flatMap((each) =>
          each.changeId && wanted.has(each.changeId)
            ? {
                changeId: each.changeId,
                isApplied: 'row' in each,
                json: 'row' in each ? each.row : each.result,
              }
            : [],
        );
        return { known, ...bearingsIn(held().versions, anchors) };
      },
    },
    attachments: {
      add: (hash, bytes) => hold({ attachments: new Map(held().attachments).set(hash, bytes) }),
      get: async (hash) => held().attachments.get(hash),
      among: async (hashes) => hashes.filter((hash) => held().attachments.has(hash)),
    },
    moveParts: {
      set: (index, lines) => hold({ moveParts: new Map(held().moveParts).set(index, lines) }),
      before: async (length) =>
        Array.from({ length }, (_, index) => held().moveParts.get(index) ?? []).flat(),
      total: async () => ({
        parts: held().moveParts.size,
        bytes: [...held().moveParts.values()].reduce((bytes, lines) => bytes + Buffer.byteLength(lines), 0),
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

import { randomUUID } from 'node:crypto';

import type { Row } from '@/domain/api/sync';
import { Records } from '@/domain/records/Records';
import { entryOf } from '@/domain/records/types';
import type { WriteContext } from '@/domain/writing/edit';
import type { signIn } from '@/test/support/apiClient';

export const adding = (collection, data, id: string = randomUUID()) => ({
  changeId: randomUUID(),
  collection,
  id,
  baseRev: null,
  data,
});

export const changing = ({ collection, id, rev, data }: Row, values) => ({
  ...adding(collection, { ...data, ...values }, id),
  baseRev: rev,
});

/** "applied", "conflict", or the reason for a refusal. */
export const verdictOf = (result) => result.reason?.code ?? result.outcome;

/** A bare client, with none of the app's checks. */
export function syncing(client: Awaited<ReturnType<typeof signIn>>) {
  const push = async (...changes) => (await client.call('POST /sync/push', { protocol: 1, changes })).results;

  async function pull(query = {}): Promise<Row[]> {
    const { rows, next, more } = await client.call('GET /sync/pull', query);
    return more ? rows.concat(await pull({ ...query, since: next })) : rows;
  }

  return {
    ...client,
    push,
    pull,
    verdicts: async (...changes) => (await push(...changes)).map(verdictOf),
    all: async (kind) => (await pull()).filter((row) => row.collection === kind),

    async save(change): Promise<Row> {
      const [result] = await push(change);
      if (result.outcome !== 'applied') throw new Error(JSON.stringify(result));
      return result.row;
    },

    /** What the app would write with, after a sync. */
    writeContext: async (): Promise<WriteContext> => ({
      records: new Records().with((await pull()).map((row) => entryOf(row.collection, row.data))),
      actor: { id: client.userId, role: client.role, mode: 'server', readOnly: false },
      now: '2027-01-08T09:00:00.000Z',
      today: '2027-01-08',
      newId: randomUUID,
    }),
  };
}

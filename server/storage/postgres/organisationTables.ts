import { sql } from 'kysely';

import type { Organisation } from '../model';
import type { OrganisationTables } from '../Store';
import { logTable } from './log';
import type { Database } from './Schema';
import { first, statement } from './statement';

const read = statement<Organisation>('select * from organisations where id = $1');
const lock = statement<Organisation>('select * from organisations where id = $1 for no key update');

const anyOf = (values: readonly string[]) => sql<string>`any(${values})`;

export function organisationTables(db: Database, organisationId: string): OrganisationTables {
  const isOurs = sql<boolean>`organisation_id = ${organisationId}`;
  const attachments = () => db.selectFrom('attachments').where(isOurs);
  const moveParts = () => db.selectFrom('moveParts').where(isOurs);

  return {
    read: () => read(db, organisationId).then(first),
    lock: () => lock(db, organisationId).then(first),
    update: (values) =>
      db.updateTable('organisations').set(values).where('id', '=', organisationId).execute(),
    accounts: () => db.selectFrom('accounts').selectAll().where(isOurs).orderBy('username').execute(),
    log: logTable(db, organisationId),

    attachments: {
      add: (hash, bytes) =>
        db
          .insertInto('attachments')
          .values({ organisationId, hash, bytes })
          .onConflict((conflict) => conflict.doNothing())
          .execute(),
      get: async (hash) =>
        (await attachments().select('bytes').where('hash', '=', hash).executeTakeFirst())?.bytes,
      among: async (hashes) =>
        (await attachments().select('hash').where('hash', '=', anyOf(hashes)).execute()).map(
          ({ hash }) => hash,
        ),
    },

    moveParts: {
      set: (index, lines) =>
        db
          .insertInto('moveParts')
          .values({ organisationId, index, lines })
          .onConflict((conflict) =>
            conflict.columns(['organisationId', 'index']).doUpdateSet({ lines: sql`excluded.lines` }),
          )
          .execute(),
      before: async (index) =>
        (await moveParts().select('lines').where('index', '<', index).orderBy('index').execute()).map(
          ({ lines }) => lines,
        ),
      total: () =>
        moveParts()
          .select(sql<number>`count(*)`.as('parts'))
          .select(sql<number>`coalesce(sum(octet_length(lines)), 0)`.as('bytes'))
          .executeTakeFirstOrThrow(),
      clear: () => db.deleteFrom('moveParts').where(isOurs).execute(),
    },

    events: {
      add: (entry) =>
        db
          .insertInto('events')
          .values({ ...entry, organisationId })
          .execute(),
      before: (number, limit) =>
        db
          .selectFrom('events')
          .select(['number', 'at', 'by', 'event', 'username', 'role', 'address'])
          .where(isOurs)
          .where('number', '<', number)
          .orderBy('number', 'desc')
          .limit(limit)
          .execute(),
    },
  };
}

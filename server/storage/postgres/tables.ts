import { sql } from 'kysely';

import type { Session, SignedInAccount } from '../model';
import type { Tables } from '../Store';
import { gathered } from './gathered';
import { organisationTables } from './organisationTables';
import type { Database } from './Schema';
import { statement } from './statement';

const accounts = (db: Database): Tables['accounts'] => ({
  async add(account) {
    const added = await db
      .insertInto('accounts')
      .values(account)
      .onConflict((conflict) => conflict.column('username').doNothing())
      .returning('username')
      .execute();
    return added.length > 0;
  },
  get: (username) =>
    db.selectFrom('accounts').selectAll().where('username', '=', username).executeTakeFirst(),
  all: () => db.selectFrom('accounts').selectAll().execute(),
  update: (username, values) =>
    db.updateTable('accounts').set(values).where('username', '=', username).execute(),
});

const withTokens = statement<Session & SignedInAccount>(`
  select *, (select require_second_factor from organisations where id = organisation_id)
  from sessions join accounts using (username)
  where token_hash = any($1)`);

function accountFinder(db: Database): Tables['sessions']['accountOf'] {
  const ask = gathered((hashes: string[]) => withTokens(db, hashes));
  return async (wanted, now) => {
    const found = (await ask(wanted)).find(({ tokenHash }) => tokenHash === wanted);
    if (!found) return undefined;
    const { tokenHash: _, expiresAt, ...account } = found;
    return expiresAt > now ? account : undefined;
  };
}

const sessions = (db: Database): Tables['sessions'] => ({
  add: (session) => db.insertInto('sessions').values(session).execute(),
  accountOf: accountFinder(db),
  remove: (tokenHash) => db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute(),
  removeAll: (username, keptHash = '') =>
    db.deleteFrom('sessions').where('username', '=', username).where('tokenHash', '!=', keptHash).execute(),
});

const guesses = (db: Database): Tables['guesses'] => ({
  count(guess, now) {
    const holds = sql`guesses.expires_at > ${now}`;
    return db
      .insertInto('guesses')
      .values({ ...guess, count: 1 })
      .onConflict((conflict) =>
        conflict.columns(['subject', 'source']).doUpdateSet({
          count: sql`case when ${holds} then guesses.count + 1 else 1 end`,
          expiresAt: sql`case when ${holds} then guesses.expires_at else excluded.expires_at end`,
        }),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
  },
  takeBack: (subject, source) =>
    db
      .updateTable('guesses')
      .set({ count: sql`greatest(count - 1, 0)` })
      .where('subject', '=', subject)
      .where('source', '=', source)
      .execute(),
  clear: (subject) => db.deleteFrom('guesses').where('subject', '=', subject).execute(),
});

export const tablesOf = (db: Database): Tables => ({
  addOrganisation: (organisation) => db.insertInto('organisations').values(organisation).execute(),
  organisation: (id) => organisationTables(db, id),
  accounts: accounts(db),
  sessions: sessions(db),
  guesses: guesses(db),
  revocations: {
    add: (revocation) =>
      db
        .insertInto('revocations')
        .values(revocation)
        .onConflict((conflict) => conflict.doNothing())
        .execute(),
    get: (licenceId) =>
      db.selectFrom('revocations').selectAll().where('licenceId', '=', licenceId).executeTakeFirst(),
  },
  async removeExpired(now) {
    await db.deleteFrom('sessions').where('expiresAt', '<=', now).execute();
    await db.deleteFrom('guesses').where('expiresAt', '<=', now).execute();
  },
  ping: () => sql`select 1`.execute(db),
});

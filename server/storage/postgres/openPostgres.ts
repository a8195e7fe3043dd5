import { CamelCasePlugin, Kysely, Migrator, PostgresDialect, sql } from 'kysely';
import pg from 'pg';

import type { Store } from '../Store';
import { migrations } from './migrations';
import type { Database, Schema } from './Schema';
import { tablesOf } from './tables';

const { INT8, TIMESTAMPTZ } = pg.types.builtins;
const parseDate: (text: string) => Date = pg.types.getTypeParser(TIMESTAMPTZ);
const types = new pg.TypeOverrides();
types.setTypeParser(INT8, Number);
types.setTypeParser(TIMESTAMPTZ, (text) => parseDate(text).toISOString());

function connect(connectionString: string): Database {
  const pool = new pg.Pool({
    connectionString,
    types,
    application_name: 'bergfried',
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    // A server that hangs must not keep an organisation locked.
    idle_in_transaction_session_timeout: 60_000,
  });
  // A broken connection fails its query and is replaced. Without listeners it would end the process.
  const carryOn = () => {};
  pool.on('error', carryOn).on('connect', (client) => client.on('error', carryOn));
  return new Kysely<Schema>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

/** The migrator takes a lock, so several servers may start at once. */
async function migrate(db: Database) {
  const { rows } = await sql<{ name: string }>`select current_schema() as name`.execute(db);
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => migrations },
    migrationTableSchema: rows[0]?.name,
  }).migrateToLatest();
  if (error) throw error;
}

/** Connects, and brings the tables up to date. */
export async function openPostgres(url: string): Promise<Store> {
  const db = connect(url);
  await migrate(db).catch(async (error: unknown) => {
    await db.destroy();
    throw error;
  });
  const tables = tablesOf(db);
  return {
    run: (work) => work(tables),
    // Whoever waited for a lock has to see what its holder wrote, whatever the database's default level is.
    transaction: (work) =>
      db
        .transaction()
        .setIsolationLevel('read committed')
        .execute((transaction) => work(tablesOf(transaction))),
    close: () => db.destroy(),
  };
}

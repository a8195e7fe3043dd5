import { randomBytes } from 'node:crypto';

import pg from 'pg';

export async function runSql(url: string, text: string, values?: unknown[]) {
  const client = new pg.Client(url);
  await client.connect();
  return client.query(text, values).finally(() => client.end());
}

/** A schema of its own in a database, and an address that sees nothing else. Its connections bear its name. */
export async function scratchSchema(databaseUrl: string, name = `scratch_${randomBytes(8).toString('hex')}`) {
  await runSql(databaseUrl, `create schema if not exists ${name}`);
  const query = `application_name=${name}&options=${encodeURIComponent(`-c search_path=${name}`)}`;
  const url = `${databaseUrl}${databaseUrl.includes('?') ? '&' : '?'}${query}`;
  return { name, url, drop: () => runSql(databaseUrl, `drop schema ${name} cascade`) };
}

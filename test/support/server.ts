import { memoryStore } from '@/dev/server/memoryStore';
import { scratchSchema } from '@/dev/server/scratchSchema';
import { type Seed, seedOrganisation, testSecondFactorKeys } from '@/dev/server/seed';
import { buildStandIn } from '@/dev/server/standIn';
import { judgeTestKey } from '@/dev/testLicences';
import type { Role } from '@/domain/permissions/actor';
import type { ServerOptions } from '@/server/buildServer';
import { createContext, type Parts } from '@/server/context';
import { openPostgres } from '@/server/storage/postgres/openPostgres';

import { apiClient, overHttp, signIn, type Transport, withoutHttp } from './apiClient';

/** Tests that need PostgreSQL are skipped without it. */
export const databaseUrl = process.env.DATABASE_URL;

if (!databaseUrl && process.env.CI) throw new Error('Under CI, the server tests need DATABASE_URL.');

export const testParts = {
  judgeKey: judgeTestKey,
  hashing: { memoryCost: 8, timeCost: 1 },
  secondFactorKeys: testSecondFactorKeys,
};

/** A store in a schema of its own, which closing it drops. */
export async function postgresStore() {
  const { url, name, drop } = await scratchSchema(databaseUrl!);
  const store = await openPostgres(url);
  return { ...store, url, schema: name, close: async () => void (await store.close().then(drop)) };
}

async function withOrganisation(parts: Parts, transport: Transport, seed: Seed) {
  const context = createContext(parts);
  const { id, logins } = await seedOrganisation(context, seed);
  return {
    context,
    transport,
    organisationId: id,
    logins,
    anonymous: apiClient(transport),
    signInAs: (role: Role) => signIn(transport, logins[role]),
    addOrganisation: (other: Seed = {}) => withOrganisation(parts, transport, { suffix: '2', ...other }),
  };
}

/**
 * A listening server with one organisation and a login for each role. It closes the store along with itself.
 * Hand in `store: await postgresStore()` for PostgreSQL, and `webRoot` to serve a web build.
 */
export async function startServer({ scenario, files, suffix, ...given }: Partial<ServerOptions> & Seed = {}) {
  const options = { ...testParts, ...given, store: given.store ?? memoryStore() };
  const { server, switches } = buildStandIn(options);
  const origin = await server.listen({ host: '127.0.0.1', port: 0 });
  return {
    ...(await withOrganisation(options, overHttp(origin), { scenario, files, suffix })),
    origin,
    store: options.store,
    switches,
    async close() {
      const closing = server.close();
      server.server.closeAllConnections();
      await closing;
      await options.store.close();
    },
  };
}

/**
 * The same server in memory and without HTTP, for simulations. Set it up once, take `store.snapshot()`,
 * and begin each run with `store.restore(snapshot)`.
 */
export async function directServer({ scenario, files, suffix, ...given }: Partial<Parts> & Seed = {}) {
  const parts = { ...testParts, ...given, store: memoryStore() };
  const transport = withoutHttp(createContext(parts));
  return { ...(await withOrganisation(parts, transport, { scenario, files, suffix })), store: parts.store };
}

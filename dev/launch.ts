import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { roles } from '@/domain/permissions/actor';
import { fail } from '@/server/commands/fail';
import { createContext } from '@/server/context';
import { settings } from '@/server/settings';
import { openPostgres } from '@/server/storage/postgres/openPostgres';

import { demoScenario } from './demo/demoScenario';
import { memoryStore } from './server/memoryStore';
import { scratchSchema } from './server/scratchSchema';
import { seedOrganisation, testLogins, testPassword, testSecondFactorKeys } from './server/seed';
import { buildStandIn } from './server/standIn';
import { judgeTestKey, testLicences } from './testLicences';

const databaseUrl = process.env.DATABASE_URL;
const appPort = process.env.RCT_METRO_PORT ?? '8081';
const appOrigins = [`http://localhost:${appPort}`, `http://127.0.0.1:${appPort}`];

/** Apart from what `npm start` uses, so that the test logins never open a real server. */
const schema = 'bergfried_dev';

const greeting = (origin: string) => `
Bergfried
  App       ${appOrigins[0]}
  Server    ${origin} (${databaseUrl ? `PostgreSQL, schema ${schema}` : 'in memory'})

Logins, each with the password ${testPassword}
${roles.map((role) => `  ${testLogins[role].username.padEnd(14)}role ${role}`).join('\n')}

Licence keys
${[...testLicences].map(([key, { validUntil }]) => `  ${key.padEnd(14)}until ${validUntil}`).join('\n')}

Switches
  curl -X POST '${origin}/dev/switches?delayMs=0&offline=false&conflict=true'
`;

async function startStandIn() {
  const store = databaseUrl
    ? await openPostgres((await scratchSchema(databaseUrl, schema)).url)
    : memoryStore();
  const parts = { store, judgeKey: judgeTestKey, secondFactorKeys: testSecondFactorKeys };
  const isSeeded = await store.run(({ accounts }) => accounts.get(testLogins.officer.username));
  if (!isSeeded) await seedOrganisation(createContext(parts), { scenario: await demoScenario() });

  const { server } = buildStandIn({ ...parts, origins: [...appOrigins, ...settings.origins] });
  server.addHook('onClose', store.close);
  console.log(greeting(await server.listen({ host: settings.host, port: settings.port })));
  return server;
}

async function launch() {
  const server = await startStandIn();
  // Not through `npm run expo`, whose shell would not pass a signal on.
  const command = [require.resolve('expo/bin/cli'), 'start', 'dev', '--web', '--port', appPort];
  const offline = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };
  const env = { ...process.env, ...offline, EXPO_PUBLIC_STAND_IN: server.listeningOrigin };
  const expo = spawn(process.execPath, command, { stdio: 'inherit', env });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  await once(expo, 'exit');
  process.exitCode = expo.exitCode ?? 0;
  await server.close();
}

launch().catch(fail);

import { existsSync } from 'node:fs';
import path from 'node:path';

import { renewSecrets } from './auth/totpSecrets';
import { buildServer } from './buildServer';
import { fail } from './commands/fail';
import { createContext } from './context';
import { openParts, settings } from './settings';

const dist = path.resolve(__dirname, '../dist');

/** How long calls under way get to finish. */
const shutdownMs = 20_000;

async function main() {
  const { host, port, ...options } = settings;
  const parts = await openParts();
  const webRoot = existsSync(dist) ? dist : undefined;
  const server = buildServer({ ...parts, ...options, webRoot, log: process.stdout });
  server.addHook('onClose', parts.store.close);

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      // A connection stays open after its last call, and would hold the server up.
      setInterval(() => server.server.closeIdleConnections(), 100).unref();
      setTimeout(() => server.server.closeAllConnections(), shutdownMs).unref();
      server.close().then(() => server.log.info('stopped'), fail);
    });
  }
  try {
    const accounts = await renewSecrets(createContext(parts));
    if (accounts.length > 0)
      server.log.error(
        { accounts },
        'None of SECOND_FACTOR_KEYS opens the second factors of these accounts.',
      );
    await server.listen({ host, port });
  } catch (error) {
    await server.close();
    throw error;
  }
  if (!parts.secondFactorKeys?.length)
    server.log.warn('Without SECOND_FACTOR_KEYS, nobody can set up a second factor.');
  if (!webRoot) server.log.warn('Serving the API alone. `npm run build` makes the web app.');
}

main().catch(fail);

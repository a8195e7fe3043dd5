import { setTimeout as sleep } from 'node:timers/promises';

import * as yup from 'yup';

import { pushRequest } from '@/domain/api/sync';
import { present } from '@/domain/collections';
import { signedIn, type Visit } from '@/server/access';
import { buildServer, type ServerOptions } from '@/server/buildServer';
import { endpoints } from '@/server/endpoints';
import { visitOf } from '@/server/http/api';
import { writeAs } from '@/server/transactions';

const switchesSchema = yup.object({
  delayMs: yup.number().min(0).default(0),
  /** Every call of the API loses its connection. */
  offline: yup.boolean().default(false),
  /** The next push that changes a record finds a newer version of it. That turns the switch off again. */
  conflict: yup.boolean().default(false),
});

/** Saves the records once more, as a colleague might have, and says how many there were. */
function overtake(visit: Visit, body: unknown): Promise<number> {
  const changes = pushRequest.isValidSync(body, { strict: true }) ? body.changes : [];
  return writeAs(signedIn(visit), (locked) =>
    locked.ledgers.open(locked, (ledger) => {
      const entries = present(changes.map(({ id }) => ledger.records.findStored(id)));
      for (const entry of entries) ledger.add(entry, []);
      return entries.length;
    }),
  );
}

/** The real server with switches for trouble. Set them here, or through `POST /dev/switches`. */
export function buildStandIn(options: ServerOptions) {
  const server = buildServer(options);
  const switches = switchesSchema.cast({});

  server.addHook('onRequest', async ({ method, routeOptions, socket }, reply) => {
    if (!(`${method} ${routeOptions.url}` in endpoints)) return;
    if (switches.delayMs) await sleep(switches.delayMs);
    if (!switches.offline) return;
    reply.hijack();
    socket.destroy();
  });
  server.addHook('preHandler', async (request) => {
    if (switches.conflict && request.routeOptions.url === '/sync/push')
      switches.conflict = (await overtake(visitOf(request), request.body)) === 0;
  });
  server.post<{ Querystring: Record<string, string> }>('/dev/switches', async ({ query }) =>
    Object.assign(switches, switchesSchema.validateSync({ ...switches, ...query }, { stripUnknown: true })),
  );
  return { server, switches };
}

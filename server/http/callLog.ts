import type { FastifyReply, FastifyRequest } from 'fastify';

/** Adds to the call's line in the log. `refused` are codes, never texts. */
export function note(
  request: FastifyRequest,
  facts: { account?: string; refused?: readonly string[] },
): void {
  request.log = request.log.child(facts);
}

/** With the route's pattern, since an address can hold what someone searched for. */
export const logCall = async (
  { log, method, routeOptions, ip }: FastifyRequest,
  { statusCode, elapsedTime }: FastifyReply,
) =>
  log.info(
    { method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime), ip },
    'answered',
  );

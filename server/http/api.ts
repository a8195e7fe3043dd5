import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { addressOf } from '@/domain/api/routes';
import { keysOf } from '@/domain/collections';

import { identify, type Visit } from '../access';
import { ApiError } from '../ApiError';
import type { Context } from '../context';
import { type Endpoint, Serialised } from '../endpoint';
import { endpoints } from '../endpoints';
import { note } from './callLog';
import { quickCompression } from './compression';

export interface ApiOptions {
  /** Other origins whose pages may call the API. */
  origins?: string[];
  /** For each account, or for each address before sign-in. Every process counts on its own. */
  callsPerMinute?: number;
}

export const visitOf = (request: FastifyRequest) => request.getDecorator<Visit>('visit');

function send(reply: FastifyReply, body: unknown) {
  if (body instanceof Serialised) {
    if (body.refused.length > 0) note(reply.request, { refused: body.refused });
    return reply.type('application/json; charset=utf-8').send(Buffer.from(body.json));
  }
  if (!(body instanceof Uint8Array)) return reply.send(body);
  // Whatever a file holds, a browser only ever downloads it.
  return reply
    .type('application/octet-stream')
    .headers({ 'content-disposition': 'attachment', 'cache-control': 'no-store, no-transform' })
    .send(body);
}

/** Puts the endpoints on HTTP. */
export async function api(
  server: FastifyInstance,
  { context, origins = [], callsPerMinute = 3_000 }: ApiOptions & { context: Context },
) {
  await server.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"], sandbox: [] },
    },
  });
  await server.register(cors, { origin: origins, methods: 'GET,POST,PUT,PATCH', maxAge: 7_200 });
  await server.register(compress, quickCompression);
  await server.register(rateLimit, {
    max: callsPerMinute,
    keyGenerator: (request) => visitOf(request).account?.username ?? `from ${request.ip}`,
    errorResponseBuilder: (_, { ttl }) =>
      new ApiError('tooManyRequests', { retryAfter: Math.ceil(ttl / 1000) }),
  });

  server.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
  server.decorateRequest('visit', null);
  server.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    request.setDecorator('visit', await identify(context, request.ip, token));
    note(request, { account: visitOf(request).account?.username });
  });

  for (const route of keysOf(endpoints)) {
    const { admit, answer, mostBytes }: Endpoint = endpoints[route];
    const { method, url } = addressOf(route);
    server.route<{ Params: Record<string, string> }>({
      method,
      url,
      bodyLimit: mostBytes,
      preParsing: async (request) => void admit(visitOf(request)),
      async handler(request, reply) {
        const input = method === 'GET' ? request.query : request.body;
        const { status, reply: body } = await answer(visitOf(request), input, request.params);
        return send(reply.code(status), body);
      },
    });
  }
}

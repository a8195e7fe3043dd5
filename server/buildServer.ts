import type { Writable } from 'node:stream';

import fastify, { LogController } from 'fastify';

import { createContext, type Parts } from './context';
import { api, type ApiOptions } from './http/api';
import { logCall } from './http/callLog';
import { answerError } from './http/errors';
import { webApp } from './webApp';

export interface ServerOptions extends Parts, ApiOptions {
  /** The folder of the web build, as an absolute path. */
  webRoot?: string;
  /** Addresses or ranges whose `X-Forwarded-For` is believed. */
  proxies?: string[];
  /** Gets a line of JSON for each call. */
  log?: Pick<Writable, 'write'>;
}

export function buildServer({ webRoot, proxies, log, origins, callsPerMinute, ...parts }: ServerOptions) {
  const server = fastify({
    logger: log && { stream: log },
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: proxies,
    // Enough for the largest file on a slow line.
    requestTimeout: 15 * 60_000,
    frameworkErrors: answerError,
  });
  server.setErrorHandler(answerError);
  server.addHook('onResponse', logCall);

  server.register(api, { context: createContext(parts), origins, callsPerMinute });
  if (webRoot) server.register(webApp, { root: webRoot });
  return server;
}

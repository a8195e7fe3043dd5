import path from 'node:path';

import { expect, test as base } from '@playwright/test';
import fastify from 'fastify';

import { webApp } from '@/server/webApp';

import { Bergfried } from './Bergfried';

export const webRoot = path.resolve('.build/web');

/** Every test gets the production build in a fresh browser profile, and fails if the page throws. */
export const test = base.extend<{ app: Bergfried }, { origin: string }>({
  origin: [
    async ({}, provide) => {
      const server = fastify({ forceCloseConnections: true }).register(webApp, { root: webRoot });
      await provide(await server.listen({ host: '127.0.0.1', port: 0 }));
      await server.close();
    },
    { scope: 'worker' },
  ],
  app: async ({ page, origin }, provide) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await provide(new Bergfried(page, origin));
    expect(errors).toEqual([]);
  },
});

export { expect };

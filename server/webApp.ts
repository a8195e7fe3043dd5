import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Serves the web build. Every screen has an address, and each gets the app's one page. */
export async function webApp(server: FastifyInstance, { root }: { root: string }): Promise<void> {
  await server.register(fastifyStatic, { root });
  server.setNotFoundHandler((request, reply) =>
    request.method === 'GET' && request.headers.accept?.includes('text/html')
      ? reply.sendFile('index.html')
      : reply.code(404).send(),
  );
}

import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const [self, none] = ["'self'", "'none'"];

const policy = {
  defaultSrc: [none],
  scriptSrc: [self],
  // React Native for Web writes its style sheets and font faces into the page as it runs.
  styleSrc: [self, "'unsafe-inline'"],
  fontSrc: [self],
  manifestSrc: [self],
  // Files that the user picks, opens or exports are held in the page itself.
  connectSrc: [self, 'blob:', 'data:'],
  imgSrc: [self, 'blob:', 'data:'],
  frameSrc: ['blob:'],
  workerSrc: [self, 'blob:'],
  objectSrc: [none],
  baseUri: [none],
  formAction: [none],
  frameAncestors: [none],
};

const isNamedByContent = (path: string) => /[.-][0-9a-f]{32}(@\dx)?\.\w+$/.test(path);

/** Serves the web build. Every screen has an address, and each gets the app's one page. */
export async function webApp(server: FastifyInstance, { root }: { root: string }): Promise<void> {
  await server.register(helmet, { contentSecurityPolicy: { useDefaults: false, directives: policy } });
  await server.register(compress, { globalDecompression: false });
  await server.register(fastifyStatic, {
    root,
    dotfiles: 'ignore',
    setHeaders: (reply, path) =>
      reply.header(
        'cache-control',
        isNamedByContent(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      ),
  });
  server.setNotFoundHandler((request, reply) =>
    request.method === 'GET' && request.headers.accept?.includes('text/html')
      ? reply.sendFile('index.html')
      : reply.code(404).send({ error: 'notFound' }),
  );
}

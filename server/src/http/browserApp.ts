import helmet from '@fastify/helmet';
import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const SELF = "'self'";
const CONTENT_POLICY = {
  defaultSrc: [SELF],
  // SQLite and the barcode reader are WebAssembly.
  scriptSrc: [SELF, "'wasm-unsafe-eval'"],
  workerSrc: [SELF, 'blob:'],
  // React Native for Web writes its styles into the page.
  styleSrc: [SELF, "'unsafe-inline'"],
  imgSrc: [SELF, 'data:', 'blob:'],
  fontSrc: [SELF, 'data:'],
  mediaSrc: [SELF, 'blob:'],
  frameSrc: [SELF, 'blob:'],
  // The user types the sync host, which need not be the server that the page came from.
  connectSrc: ['http:', 'https:', 'data:', 'blob:'],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'none'"],
  frameAncestors: [SELF],
};

/** The build puts a hash of the content in these files' names. */
const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

/** A plugin of its own, so that the headers that only a page needs stay off the API's small replies. */
export async function browserApp(app: FastifyInstance, { root }: { root: string }): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    strictTransportSecurity: false,
  });
  app.addHook('onRequest', async (request, reply) => {
    const [path = ''] = request.url.split('?');
    reply.header('vary', 'accept-encoding');
    reply.header('cache-control', NAMED_BY_CONTENT.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache');
  });
  await app.register(serveStatic, { root, preCompressed: true, cacheControl: false, acceptRanges: false });
}

import compress from '@fastify/compress';
import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import { PROTOCOL_VERSION, hostInfoSchema } from '@route-sales/core';
import Fastify, { type FastifyReply, type FastifyRequest, LogController } from 'fastify';
import { type ZodTypeProvider, validatorCompiler } from 'fastify-type-provider-zod';

import { accountingRoutes } from '../accounting/routes';
import { authRoutes } from '../auth/routes';
import { requireSession } from '../auth/sessions';
import type { Store } from '../database/store';
import { officeRoutes } from '../office/routes';
import { syncRoutes } from '../sync/routes';
import type { Api } from './api';
import { limitBodyShape } from './bodyShape';
import { browserApp } from './browserApp';
import { refuseConnection, sendError } from './errors';
import { readJsonBodies } from './jsonBodies';
import { type LogOptions, logReply, loggerOptions } from './logging';
import { describeApi } from './openApi';
import { requireOurProtocol } from './protocol';
import { Refusal } from './refusal';

export interface AppOptions extends LogOptions {
  /** The browser build's folder, if it is to be served. */
  webRoot?: string;
  tls?: { cert: Buffer; key: Buffer };
  /** The addresses of the proxies whose X-Forwarded headers are believed, separated by commas. */
  trustProxy?: string;
  /** Roughly the most that one page of a download holds, compressed. */
  pageBytes?: number;
}

/** In bytes, before and after decompression. A route may set a limit of its own. */
const BODY_LIMIT = 1024 * 1024;
const SYNC_BODY_LIMIT = 4 * 1024 * 1024;
/** A shorter reply is three packets at most, which leave together. */
const LEAST_COMPRESSED_BYTES = 4 * 1024;
/** Up to here, compressing a reply takes less time than handing it to the thread pool. */
const MOST_UNSTREAMED_BYTES = 128 * 1024;

async function addSafetyHeaders(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
  if (request.protocol === 'https') reply.header('strict-transport-security', 'max-age=31536000');
}

function healthRoute(app: Api, store: Store): void {
  const schema = {
    summary: 'Say that the server and its database answer',
    security: [],
    response: { 200: hostInfoSchema },
  };
  app.get('/health', { schema }, async () => {
    const { companyId } = await store.db.selectFrom('host').select('companyId').executeTakeFirstOrThrow();
    return { product: 'route-sales' as const, protocol: PROTOCOL_VERSION, companyId };
  });
}

export async function buildApp(store: Store, options: AppOptions = {}): Promise<Api> {
  const { webRoot, tls, trustProxy } = options;
  const app = Fastify({
    ...(tls && { https: tls }),
    trustProxy,
    logger: loggerOptions(options),
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: BODY_LIMIT,
    requestTimeout: 300_000,
    // A request that arrives during shutdown is answered, and its connection closed.
    return503OnClosing: false,
    frameworkErrors: sendError,
    clientErrorHandler: refuseConnection,
  }).withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler(validatorCompiler);
  // Reply schemas describe the API; checking every row of a download against them would double its cost.
  app.setSerializerCompiler(() => JSON.stringify);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((_, reply) => {
    reply.header('cache-control', 'no-store');
    throw new Refusal('not_found', 'There is nothing at this address');
  });

  // Any page may call the API: it uses no cookies, so a page has only the token that its user signed in for.
  await app.register(cors, { origin: '*', methods: ['GET', 'POST'], maxAge: 7_200, strictPreflight: false });
  app.addHook('onRequest', addSafetyHeaders).addHook('onRequest', requireOurProtocol).addHook('onResponse', logReply);
  readJsonBodies(app);
  app.addHook('preValidation', limitBodyShape);
  if (webRoot) await app.register(browserApp, { root: webRoot });

  await app.register(compress, {
    zlibOptions: { level: 4, chunkSize: MOST_UNSTREAMED_BYTES },
    encodings: ['gzip'],
    threshold: LEAST_COMPRESSED_BYTES,
    syncThreshold: MOST_UNSTREAMED_BYTES,
    globalDecompression: false,
  });
  await app.register(rateLimit, { global: false });
  await describeApi(app);
  for (const routes of [healthRoute, authRoutes, officeRoutes, accountingRoutes]) routes(app, store);
  await app.register(async (sync) => {
    sync.addHook('onRoute', (route) => void (route.bodyLimit ??= SYNC_BODY_LIMIT));
    // Before the body is read, so that only a signed-in user can have a large one unpacked.
    sync.addHook('onRequest', async (request) => void (await requireSession(store, request)));
    syncRoutes(sync.withTypeProvider<ZodTypeProvider>(), store, options.pageBytes);
  });
  return app;
}

import compress from '@fastify/compress';
import serveStatic from '@fastify/static';
import { PROTOCOL_VERSION, REFUSAL_STATUS, hostInfoSchema } from '@route-sales/core';
import Fastify, { type FastifyError } from 'fastify';
import { type ZodTypeProvider, validatorCompiler } from 'fastify-type-provider-zod';

import { accountingRoutes } from '../accounting/routes';
import { authRoutes } from '../auth/routes';
import type { Store } from '../database/store';
import { officeRoutes } from '../office/routes';
import { syncRoutes } from '../sync/routes';
import type { Api } from './api';
import { Refusal } from './refusal';

export interface AppOptions {
  /** The browser build's folder, if it is to be served. */
  webRoot?: string;
}

export async function buildApp(store: Store, { webRoot }: AppOptions = {}): Promise<Api> {
  const app = Fastify().withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler(validatorCompiler);
  // Reply schemas describe the API; checking every row of a download against them would double its cost.
  app.setSerializerCompiler(() => JSON.stringify);
  app.setErrorHandler((error: FastifyError, _, reply) => {
    if (error instanceof Refusal)
      return reply.code(REFUSAL_STATUS[error.code]).send({ code: error.code, message: error.message });
    const status = error.statusCode ?? 500;
    return reply.code(status).send({ code: status < 500 ? 'invalid' : 'server_fault', message: error.message });
  });
  await app.register(compress, { encodings: ['gzip'] });
  if (webRoot) await app.register(serveStatic, { root: webRoot });

  app.get('/health', { schema: { response: { 200: hostInfoSchema } } }, async () => {
    const { companyId } = await store.db.selectFrom('host').select('companyId').executeTakeFirstOrThrow();
    return { product: 'route-sales' as const, protocol: PROTOCOL_VERSION, companyId };
  });
  for (const routes of [authRoutes, syncRoutes, officeRoutes, accountingRoutes]) routes(app, store);
  return app;
}

import swagger from '@fastify/swagger';
import { PROTOCOL_HEADER, PROTOCOL_VERSION, refusalSchema } from '@route-sales/core';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import type { Api } from './api';

const DESCRIPTION =
  `Send \`${PROTOCOL_HEADER}: ${PROTOCOL_VERSION}\` to be refused with 426 by a server that speaks another version. ` +
  'A body may be sent with `content-encoding: gzip`. Money is whole cents, and prices and rates are decimal strings.';
const REFUSAL = refusalSchema.describe('Refused, or a fault');

/** Describes each route added after it from its zod schemas. A route needs a token unless it has `security: []`. */
export async function describeApi(app: Api): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Route Sales API', version: String(PROTOCOL_VERSION), description: DESCRIPTION },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
      security: [{ session: [] }],
    },
    transform: ({ schema, ...route }) =>
      jsonSchemaTransform({
        ...route,
        // A route without schemas is not JSON, as the Web Connector's is not.
        schema: schema ? { ...schema, response: { ...(schema.response as object), default: REFUSAL } } : { hide: true },
      }),
  });
  app.get('/openapi.json', async () => app.swagger());
}

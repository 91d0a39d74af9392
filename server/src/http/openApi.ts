import swagger from '@fastify/swagger';
import {
  ACTIVITY_SCHEMAS,
  LICENSE_HEADER,
  MASTER_SCHEMAS,
  PROTOCOL_HEADER,
  PROTOCOL_VERSION,
  SYNC_TOKEN_HEADER,
  refusalSchema,
} from '@route-sales/core';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { Api } from './api';

const DESCRIPTION =
  `Send \`${PROTOCOL_HEADER}: ${PROTOCOL_VERSION}\` to be refused with 426 by a server that speaks another version. ` +
  'A body may be sent with `content-encoding: gzip`. Money is whole cents, and prices and rates are decimal strings. ' +
  'An uploaded `record` follows the schema that its `kind` names.';
const REFUSAL = refusalSchema.describe('Refused, or a fault');

const SECURITY_SCHEMES = {
  session: { type: 'http', scheme: 'bearer' },
  license: { type: 'apiKey', in: 'header', name: LICENSE_HEADER },
  syncToken: { type: 'apiKey', in: 'header', name: SYNC_TOKEN_HEADER, description: 'From the last sync reply' },
} as const;

/** An upload's records are checked one by one, so its route's schema cannot describe them. */
function recordSchemas(): Record<string, object> {
  const kinds = Object.entries({ ...MASTER_SCHEMAS, ...ACTIVITY_SCHEMAS });
  return Object.fromEntries(kinds.map(([kind, schema]) => [kind, z.toJSONSchema(schema)]));
}

function syncSecurity(url: string): Record<string, string[]>[] {
  return [{ session: [], license: [], ...(url !== '/sync/register' && { syncToken: [] }) }];
}

/** Describes each route added after it from its zod schemas. A route needs a token unless it has `security: []`. */
export async function describeApi(app: Api): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Route Sales API', version: String(PROTOCOL_VERSION), description: DESCRIPTION },
      components: { securitySchemes: SECURITY_SCHEMES, schemas: recordSchemas() },
      security: [{ session: [] }],
    },
    transform: ({ schema, ...route }) =>
      jsonSchemaTransform({
        ...route,
        // A route without schemas is not JSON, as the Web Connector's is not.
        schema: schema
          ? {
              ...(route.url.startsWith('/sync/') && { security: syncSecurity(route.url) }),
              ...schema,
              response: { ...(schema.response as object), default: REFUSAL },
            }
          : { hide: true },
      }),
  });
  app.get('/openapi.json', async () => app.swagger());
}

import { type FastifyRequest, errorCodes } from 'fastify';
import { gunzipSync } from 'node:zlib';

import type { Api } from './api';
import { Refusal } from './refusal';

function unpacked({ headers, routeOptions }: FastifyRequest, sent: Buffer): Buffer | Error {
  const encoding = headers['content-encoding'] || 'identity';
  if (encoding === 'identity') return sent;
  if (encoding !== 'gzip') return new Refusal('invalid', 'content-encoding: Send gzip or identity');
  try {
    return gunzipSync(sent, { maxOutputLength: routeOptions.bodyLimit });
  } catch (error) {
    if (error instanceof RangeError) return new errorCodes.FST_ERR_CTP_BODY_TOO_LARGE();
    return new Refusal('invalid', `body: ${(error as Error).message}`);
  }
}

/** Takes JSON with or without gzip. Unpacking it in one go is quicker than parsing it, and than any stream. */
export function readJsonBodies(app: Api): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<Buffer>('application/json', { parseAs: 'buffer' }, (request, sent, done) => {
    const body = unpacked(request, sent);
    if (body instanceof Error) done(body);
    else void parseJson(request, body.toString(), done);
  });
}

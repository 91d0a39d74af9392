import { REFUSAL_STATUS, RuleError } from '@route-sales/core';
import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import { ZodError } from 'zod';

import { describeFaults } from './describeFaults';
import { Refusal } from './refusal';

const FAULT = new Refusal(
  'server_fault',
  'The server had a fault. Try again, and tell the office if it keeps happening.',
);

/** Null for an error that is not the caller's doing. */
function refusalOf(error: Error, request: FastifyRequest): Refusal | null {
  if (error instanceof Refusal) return error;
  if (error instanceof RuleError) {
    return new Refusal('invalid', error.field ? `${error.field}: ${error.message}` : error.message);
  }
  if (error instanceof ZodError) return new Refusal('invalid', describeFaults(error.issues, 'request'));
  const { validation, validationContext, statusCode } = error as FastifyError;
  if (validation) {
    const faults = validation.map(({ instancePath, message }) => ({ path: instancePath.split('/').slice(1), message }));
    return new Refusal('invalid', describeFaults(faults, `${validationContext}`));
  }
  if (statusCode === 413) {
    const limit = request.routeOptions.bodyLimit.toLocaleString('en-US');
    return new Refusal('too_large', `body: Send at most ${limit} bytes, counted after decompression`);
  }
  if (statusCode === 415) return new Refusal('invalid', `content-type or content-encoding: ${error.message}`);
  if (statusCode === undefined || statusCode >= 500) return null;
  return new Refusal('invalid', `${request.method === 'POST' ? 'body' : 'request'}: ${error.message}`);
}

/** Every failure leaves as `{ code, message }`. The cause of a fault goes only to the log. */
export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = refusalOf(error, request);
  if (!refusal) request.log.error({ err: error, method: request.method, route: request.routeOptions.url }, 'fault');
  const { code, message } = refusal ?? FAULT;
  void reply.code(REFUSAL_STATUS[code]).type('application/json').send({ code, message });
}

/** For what never became a request: broken HTTP, overlong headers or a stalled sender. */
export function refuseConnection(error: ConnectionError, socket: Socket): void {
  if (!socket.writable || error.code === 'ECONNRESET') return void socket.destroy();
  const status = error.code === 'ERR_HTTP_REQUEST_TIMEOUT' ? 408 : 400;
  const body = JSON.stringify({ code: 'invalid', message: `request: ${error.message}` });
  const headers = `content-type: application/json\r\ncontent-length: ${Buffer.byteLength(body)}\r\nconnection: close`;
  socket.write(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\n${headers}\r\n\r\n${body}`);
  socket.destroySoon();
}

import type { FastifyReply, FastifyRequest, FastifyServerOptions } from 'fastify';

export const LOG_LEVELS = ['info', 'warn', 'error', 'silent'] as const;

export interface LogOptions {
  /** "info" adds a line for each request. */
  logLevel?: (typeof LOG_LEVELS)[number];
  logStream?: { write(line: string): void };
}

export function loggerOptions({
  logLevel = 'error',
  logStream = process.stderr,
}: LogOptions): FastifyServerOptions['logger'] {
  return {
    level: logLevel,
    stream: logStream,
    // A database error's other fields can quote a whole row.
    serializers: { err: ({ name, code, message, stack = '' }) => ({ type: name, code, message, stack }) },
  };
}

/** Leaves out headers, the query and the body, which is where secrets travel. */
export async function logReply({ log, method, url, ip }: FastifyRequest, reply: FastifyReply): Promise<void> {
  const [path] = url.split('?');
  log.info({ method, path, status: reply.statusCode, ms: Math.round(reply.elapsedTime), ip }, 'request');
}

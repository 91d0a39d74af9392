import { PROTOCOL_HEADER, PROTOCOL_VERSION } from '@route-sales/core';
import type { FastifyRequest } from 'fastify';

import { Refusal } from './refusal';

/** A caller that names no version, such as a monitor or the Web Connector, is let through. */
export async function requireOurProtocol({ headers }: FastifyRequest): Promise<void> {
  const theirs = headers[PROTOCOL_HEADER]?.toString();
  if (theirs === undefined || Number(theirs) === PROTOCOL_VERSION) return;
  if (!/^\d+$/.test(theirs)) throw new Refusal('invalid', `${PROTOCOL_HEADER}: must be a whole number`);
  const advice =
    Number(theirs) < PROTOCOL_VERSION
      ? 'This app is older than the server. Update the app'
      : 'The server is older than this app. Ask the office to update the server';
  throw new Refusal('protocol', `${advice}; your work is kept on this device.`);
}

import {
  LICENSE_HEADER,
  PROTOCOL_HEADER,
  PROTOCOL_VERSION,
  SYNC_TOKEN_HEADER,
  downloadReplySchema,
  hostInfoSchema,
  loginReplySchema,
  refusalSchema,
  registerReplySchema,
  uploadReplySchema,
} from '@route-sales/core';
import { create } from 'axios';
import { gzipSync, strToU8 } from 'fflate';
import type { z } from 'zod';

import { type Credentials, type Host, HostError } from './host';

const client = create({ timeout: 20_000, validateStatus: null, headers: { [PROTOCOL_HEADER]: PROTOCOL_VERSION } });

/** A GET, or with a body a compressed POST. */
export async function callHost<Reply>(
  url: string,
  schema: z.ZodType<Reply>,
  credentials: Partial<Credentials>,
  body?: unknown,
): Promise<Reply> {
  const { token, licenseKey, syncToken } = credentials;
  const headers = {
    authorization: token && `Bearer ${token}`,
    [LICENSE_HEADER]: licenseKey,
    [SYNC_TOKEN_HEADER]: syncToken,
  };
  const packed = { ...headers, 'content-type': 'application/json', 'content-encoding': 'gzip' };
  // axios sends a view's whole buffer, so the bytes are copied to one of their own.
  const sent =
    body === undefined
      ? client.get(url, { headers })
      : client.post(url, gzipSync(strToU8(JSON.stringify(body))).slice().buffer, { headers: packed });
  const { status, data } = await sent.catch(() => {
    throw new HostError('unreachable', 'The host did not answer. Check the signal and the host URL.');
  });
  const reply = status === 200 ? schema.safeParse(data) : null;
  if (reply?.success) return reply.data;
  const refusal = refusalSchema.safeParse(data).data;
  if (refusal) throw new HostError(refusal.code, refusal.message);
  throw new HostError('unreachable', 'That address did not answer as a Route Sales host. Check the host URL.');
}

export function httpHost(hostUrl: string): Host {
  return {
    describe: () => callHost(`${hostUrl}/health`, hostInfoSchema, {}),
    login: (request) => callHost(`${hostUrl}/auth/login`, loginReplySchema, {}, request),
    register: (credentials, request) => callHost(`${hostUrl}/sync/register`, registerReplySchema, credentials, request),
    upload: (credentials, records) => callHost(`${hostUrl}/sync/upload`, uploadReplySchema, credentials, { records }),
    download: (credentials, since) =>
      callHost(`${hostUrl}/sync/download?since=${since}`, downloadReplySchema, credentials),
  };
}

import {
  LICENSE_HEADER,
  PROTOCOL_HEADER,
  PROTOCOL_VERSION,
  SYNC_TOKEN_HEADER,
  hostInfoSchema,
  loginReplySchema,
  refusalSchema,
  registerReplySchema,
  uploadReplySchema,
} from '@route-sales/core';
import { type AxiosAdapter, create } from 'axios';
import { z } from 'zod';

import { gzip } from '../compression/gzip';
import type { PackedBody } from '../compression/port';
import { type Credentials, type Host, HostError } from './host';
import { packUpload } from './packUpload';
import { readPage } from './readPage';

const client = create({
  timeout: 20_000,
  validateStatus: null,
  // Bodies come packed, and axios would parse one that is still text.
  transformRequest: [],
  headers: { [PROTOCOL_HEADER]: PROTOCOL_VERSION },
});

/** Gives nothing for a reply of another form. */
type Reader<Reply> = (data: unknown) => Reply | undefined | Promise<Reply | undefined>;

const readerOf =
  <Reply>(schema: z.ZodType<Reply>): Reader<Reply> =>
  (data) =>
    schema.safeParse(data).data;
const readAnswers = readerOf(z.compile(uploadReplySchema));
/** What a proxy answers when the server behind it does not. */
const GATEWAY_STATUSES = [502, 503, 504];

async function callPacked<Reply>(
  url: string,
  read: Reader<Reply>,
  credentials: Partial<Credentials>,
  body?: PackedBody,
  adapter?: AxiosAdapter,
): Promise<Reply> {
  const { token, licenseKey, syncToken } = credentials;
  const headers = {
    authorization: token && `Bearer ${token}`,
    [LICENSE_HEADER]: licenseKey,
    [SYNC_TOKEN_HEADER]: syncToken,
  };
  const packed = { ...headers, 'content-type': 'application/json', 'content-encoding': 'gzip' };
  const sent = body ? client.post(url, body, { headers: packed, adapter }) : client.get(url, { headers, adapter });
  const { status, data } = await sent.catch(() => {
    throw new HostError('unreachable', 'The host did not answer. Check the signal and the host URL.');
  });
  const reply = status === 200 ? await read(data) : undefined;
  if (reply !== undefined) return reply;
  const refusal = refusalSchema.safeParse(data).data;
  if (refusal) throw new HostError(refusal.code, refusal.message);
  throw new HostError(
    'unreachable',
    GATEWAY_STATUSES.includes(status)
      ? 'The host is not running just now. Tell the office if this lasts.'
      : 'That address did not answer as a Route Sales host. Check the host URL.',
  );
}

/** A GET, or with a body a compressed POST. */
export async function callHost<Reply>(
  url: string,
  schema: z.ZodType<Reply>,
  credentials: Partial<Credentials>,
  body?: unknown,
  adapter?: AxiosAdapter,
): Promise<Reply> {
  const packed = body === undefined ? undefined : await gzip(JSON.stringify(body));
  return callPacked(url, readerOf(schema), credentials, packed, adapter);
}

function searchOf(query: object): URLSearchParams {
  return new URLSearchParams(Object.entries(query).filter(([, value]) => value !== undefined));
}

/** `adapter` carries the requests in place of the platform's network. */
export function httpHost(hostUrl: string, adapter?: AxiosAdapter): Host {
  const call = <Reply>(path: string, schema: z.ZodType<Reply>, credentials = {}, body?: unknown): Promise<Reply> =>
    callHost(hostUrl + path, schema, credentials, body, adapter);
  return {
    describe: () => call('/health', hostInfoSchema),
    login: (request) => call('/auth/login', loginReplySchema, {}, request),
    register: (credentials, request) => call('/sync/register', registerReplySchema, credentials, request),
    upload: async (credentials, records, packed) =>
      callPacked(`${hostUrl}/sync/upload`, readAnswers, credentials, packed ?? (await packUpload(records)), adapter),
    download: (credentials, query) =>
      callPacked(`${hostUrl}/sync/download?${searchOf(query)}`, readPage, credentials, undefined, adapter),
  };
}

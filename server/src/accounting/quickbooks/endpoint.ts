import type { FastifyError } from 'fastify';

import type { Store } from '../../database/store';
import type { Api } from '../../http/api';
import {
  UNKNOWN_TICKET,
  authenticate,
  closeSession,
  lastError,
  linkWithTicket,
  noteConnectionError,
  receiveResponse,
  sendRequest,
} from './session';
import { readReplies } from './wire/qbxml';
import { type SoapCall, type SoapResult, readCall, writeFault, writeResult } from './wire/soap';
import { BadMessage } from './wire/xml';

export const ENDPOINT = '/qbwc';

/** Lists are paged far below this. Price levels cannot be, so this bounds their per-item prices. */
const LIMIT_MB = 16;
/** Anything longer must show a live ticket before it is parsed. */
const ANONYMOUS_LENGTH = 64 * 1024;
const XML = 'text/xml; charset=utf-8';

type Method = (store: Store, argument: SoapCall['argument']) => Promise<SoapResult>;

const METHODS: Record<string, Method> = {
  serverVersion: async () => 'Route Sales',
  clientVersion: async () => '',
  authenticate: (store, argument) => authenticate(store, argument('strUserName'), argument('strPassword')),
  sendRequestXML: (store, argument) =>
    sendRequest(store, argument('ticket'), {
      replies: argument('strHCPResponse') ? readReplies(argument('strHCPResponse')) : [],
      companyFile: argument('strCompanyFileName'),
      country: argument('qbXMLCountry'),
      majorVersion: argument('qbXMLMajorVers'),
    }),
  receiveResponseXML(store, argument) {
    const [hresult, message] = [argument('hresult').slice(0, 20), argument('message').slice(0, 500)];
    const outcome = hresult ? { hresult, message } : { replies: readReplies(argument('response')) };
    return receiveResponse(store, argument('ticket'), outcome);
  },
  async connectionError(store, argument) {
    await noteConnectionError(store, argument('ticket'), argument('message').slice(0, 500));
    return 'done';
  },
  getLastError: (store, argument) => lastError(store, argument('ticket')),
  closeConnection: (store, argument) => closeSession(store, argument('ticket')),
};

async function answer(store: Store, body: unknown): Promise<string> {
  const xml = typeof body === 'string' ? body : '';
  if (xml.length > ANONYMOUS_LENGTH) {
    const ticket = /ticket>\s*([\w-]{1,100})\s*</.exec(xml.slice(0, ANONYMOUS_LENGTH))?.[1] ?? '';
    if (!(await linkWithTicket(store.db, ticket))) throw new BadMessage(`The message is too large. ${UNKNOWN_TICKET}`);
  }
  const { method, argument } = readCall(xml);
  const run = Object.hasOwn(METHODS, method) ? METHODS[method] : undefined;
  if (!run) throw new BadMessage(`The Web Connector has no method named ${method.slice(0, 50)}.`);
  return writeResult(method, await run(store, argument));
}

export function connectorEndpoint(app: Api, store: Store): void {
  void app.register(async (soap) => {
    soap.removeAllContentTypeParsers();
    soap.addContentTypeParser('*', { parseAs: 'string' }, (_, body, done) => done(null, body));
    // SOAP sends every fault with status 500.
    soap.setErrorHandler((error: FastifyError, request, reply) => {
      const status = error.statusCode ?? 500;
      reply.code(status === 413 ? 413 : 500).type(XML);
      if (status === 413) return writeFault('Client', `The message is too large. The limit is ${LIMIT_MB} MB.`);
      if (error instanceof BadMessage || status < 500) return writeFault('Client', error.message);
      request.log.error({ err: error }, 'The QuickBooks link failed');
      return writeFault('Server', 'Route Sales had a fault, and changed nothing. Its log has the details.');
    });
    const schema = { hide: true };
    // The Web Connector fetches this address to check its certificate, and links to it for support.
    soap.get(ENDPOINT, { schema }, async () => 'Route Sales answers the QuickBooks Web Connector at this address.');
    soap.post(ENDPOINT, { schema, bodyLimit: LIMIT_MB * 1024 * 1024 }, async (request, reply) => {
      const xml = await answer(store, request.body);
      return reply.type(XML).send(xml);
    });
  });
}

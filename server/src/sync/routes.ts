import {
  LICENSE_HEADER,
  SYNC_TOKEN_HEADER,
  TRANSFER_BYTES,
  downloadQuerySchema,
  downloadReplySchema,
  registerReplySchema,
  registerRequestSchema,
  uploadReplySchema,
  uploadRequestSchema,
} from '@route-sales/core';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { requireSession } from '../auth/sessions';
import type { Store } from '../database/store';
import type { Api } from '../http/api';
import { requireLicense } from '../licenses/licenses';
import { checkUpload } from './checkEntries';
import { issueSyncToken, registerDevice, requireDevice } from './devices';
import { readPage } from './download';
import { uploadReceiver } from './upload';

const header = (request: Pick<FastifyRequest, 'headers'>, name: string): string => String(request.headers[name] ?? '');

export function syncRoutes(app: Api, store: Store, mostPageBytes = TRANSFER_BYTES): void {
  const receiveUpload = uploadReceiver(store);

  app.post(
    '/sync/register',
    { schema: { body: registerRequestSchema, response: { 200: registerReplySchema } } },
    async (request) => {
      const session = await requireSession(store, request);
      await requireLicense(store, header(request, LICENSE_HEADER));
      return store.write((change) => registerDevice(change, session, request.body));
    },
  );

  app.post(
    '/sync/upload',
    { schema: { body: z.compile(uploadRequestSchema), response: { 200: uploadReplySchema } } },
    async (request) => {
      const session = await requireSession(store, request);
      await requireLicense(store, header(request, LICENSE_HEADER));
      const caller = await requireDevice(store.db, session, header(request, SYNC_TOKEN_HEADER));
      const sender = { deviceId: caller.deviceId, role: session.user.role };
      return receiveUpload({ ...checkUpload(sender, request.body.records), caller });
    },
  );

  app.get(
    '/sync/download',
    { schema: { querystring: downloadQuerySchema, response: { 200: downloadReplySchema } } },
    async (request) => {
      const session = await requireSession(store, request);
      const license = await requireLicense(store, header(request, LICENSE_HEADER));
      const presented = header(request, SYNC_TOKEN_HEADER);
      const caller = await requireDevice(store.db, session, presented);
      const pageBytes = Math.min(request.query.pageBytes ?? Infinity, mostPageBytes);
      const page = await store.read((db) =>
        readPage(db, caller.deviceId, request.query, { now: store.now(), pageBytes }),
      );
      const hasNews = Object.keys(page.changes).length > 0;
      const syncToken = hasNews ? await store.write((change) => issueSyncToken(change, caller)) : presented;
      return { ...page, syncToken, license, user: session.user };
    },
  );
}

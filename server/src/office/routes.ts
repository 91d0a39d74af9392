import {
  REVIEW_LISTS,
  documentSchema,
  idField,
  officeDaySchema,
  officeDaysSchema,
  officeDevicesSchema,
  officeDocumentsSchema,
  officePageQuerySchema as querystring,
  officeReviewSchema,
} from '@route-sales/core';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { requireAdmin } from '../auth/sessions';
import type { Store } from '../database/store';
import type { Api } from '../http/api';
import { Refusal } from '../http/refusal';
import { documentsOfDay, listDays } from './days';
import { readPage } from './paging';
import { REVIEW_QUERIES } from './review';

const params = z.object({ id: idField });

export function officeRoutes(app: Api, store: Store): void {
  async function onRequest(request: FastifyRequest): Promise<void> {
    await requireAdmin(store, request);
  }

  app.get(
    '/office/days',
    {
      onRequest,
      schema: {
        summary: 'Route days with their sales, collections and settlement',
        querystring: querystring.extend({ routeId: idField.optional() }),
        response: { 200: officeDaysSchema },
      },
    },
    (request) => store.read((db) => listDays(db, request.query)),
  );

  app.get(
    '/office/days/:id',
    { onRequest, schema: { summary: 'One route day', params, response: { 200: officeDaySchema } } },
    async (request) => {
      const [day] = (await store.read((db) => listDays(db, { page: 0, id: request.params.id }))).rows;
      if (!day) throw new Refusal('not_found', 'The server has no such route day');
      return day;
    },
  );

  app.get(
    '/office/days/:id/documents',
    {
      onRequest,
      schema: { summary: "A route day's documents", params, querystring, response: { 200: officeDocumentsSchema } },
    },
    (request) => store.read((db) => documentsOfDay(db, request.params.id, request.query.page)),
  );

  app.get(
    '/office/documents/:id',
    { onRequest, schema: { summary: 'One document', params, response: { 200: documentSchema } } },
    async (request) => {
      const stored = await store.db
        .selectFrom('documents')
        .select(documentSchema.keyof().options)
        .where('id', '=', request.params.id)
        .executeTakeFirst();
      if (!stored) throw new Refusal('not_found', 'The server has no such document');
      return stored;
    },
  );

  app.get(
    '/office/review/:list',
    {
      onRequest,
      schema: {
        summary: 'Flagged or quarantined records, price overrides or voids',
        params: z.object({ list: z.enum(REVIEW_LISTS) }),
        querystring,
        response: { 200: officeReviewSchema },
      },
    },
    (request) => store.read((db) => REVIEW_QUERIES[request.params.list](db, request.query.page)),
  );

  app.get(
    '/office/devices',
    { onRequest, schema: { summary: "Each device's last sync", querystring, response: { 200: officeDevicesSchema } } },
    (request) =>
      readPage(
        store.db
          .selectFrom('devices')
          .leftJoin('users', 'users.id', 'devices.userId')
          .select(['prefix', 'users.email as user', 'lastSyncAt', 'devices.active'])
          .orderBy('prefix'),
        request.query.page,
      ),
  );
}

import {
  type AccountingStatus,
  RuleError,
  accountingStatusSchema,
  alreadyPostedSchema,
  chooseAccountingSettingSchema,
  dismissAccountingFlagSchema,
  retryPostingSchema,
} from '@route-sales/core';
import type { FastifyRequest } from 'fastify';

import { requireAdmin } from '../auth/sessions';
import type { Change, Store } from '../database/store';
import type { Api } from '../http/api';
import { Refusal } from '../http/refusal';
import { retryPostings } from './queue';
import { accountingStatus, chooseSetting, dismissFlag, markEntered } from './status';
import { ACCOUNTING_SYSTEMS } from './systems';

export function accountingRoutes(app: Api, store: Store): void {
  const response = { 200: accountingStatusSchema };
  const onRequest = async (request: FastifyRequest): Promise<void> => void (await requireAdmin(store, request));

  async function statusAfter(work: (change: Change) => Promise<unknown>): Promise<AccountingStatus> {
    await store.write(work).catch((error: unknown) => {
      throw error instanceof RuleError ? new Refusal('invalid', error.message) : error;
    });
    return accountingStatus(store);
  }

  app.get('/accounting', { onRequest, schema: { summary: 'The state of the accounting link', response } }, () =>
    accountingStatus(store),
  );
  app.post(
    '/accounting/retry',
    { onRequest, schema: { summary: 'Try held records again', body: retryPostingSchema, response } },
    ({ body }) => statusAfter(({ db }) => retryPostings(db, body.id)),
  );
  app.post(
    '/accounting/already-posted',
    { onRequest, schema: { summary: 'Mark a record as entered by hand', body: alreadyPostedSchema, response } },
    ({ body }) => statusAfter((change) => markEntered(change, body.id)),
  );
  app.post(
    '/accounting/dismiss',
    { onRequest, schema: { summary: 'Dismiss an accounting flag', body: dismissAccountingFlagSchema, response } },
    ({ body }) => statusAfter((change) => dismissFlag(change, body.recordId, body.code)),
  );
  app.post(
    '/accounting/settings',
    { onRequest, schema: { summary: 'Choose an account or method', body: chooseAccountingSettingSchema, response } },
    ({ body }) => statusAfter((change) => chooseSetting(change, body.key, body.value)),
  );
  for (const system of ACCOUNTING_SYSTEMS) system.routes(app, store);
}

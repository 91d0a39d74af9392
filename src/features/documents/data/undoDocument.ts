import {
  RuleError,
  type SalesDocument,
  agreedLine,
  checkOrderWaiting,
  checkTakesReturns,
  documentTitle,
  linesStillOut,
  withLinesAdded,
} from '@route-sales/core';

import { applyCredit } from '@/features/payments/data/applyCredit';
import { releasePayments } from '@/features/payments/data/undoPayment';
import { reviseActivity } from '@/features/records/data/activityRecords';
import { syncStatusOf } from '@/features/records/data/outbox';
import { findOpenDay } from '@/features/route/data/openDay';
import type { DataContext, Db } from '@/services/database/database';

import { type StoredDocument, documentsFrom, getDocument, returnableOn } from './documents';
import { blankDraft, storeDraft } from './drafts';
import { issueDocument } from './finalize';

/** Why a document can no longer be voided, or null while it can. */
export async function voidRefusal(db: Db, document: SalesDocument): Promise<string | null> {
  const title = documentTitle(document);
  if ((await syncStatusOf(db, 'documents', document.id)).reachedHost) return `${title} has synced`;
  if ((await findOpenDay(db))?.id !== document.routeDayId) return `The day of ${title} has been settled`;
  const [delivery] = document.type === 'order' ? await documentsFrom(db, document.id) : [];
  return delivery ? `${title} was delivered on ${documentTitle(delivery)}` : null;
}

/** A delivery or return that was begun from a document can never be finalized once that is closed or void. */
async function dropDraftsFrom(tx: Db, sourceId: string): Promise<void> {
  await tx.deleteFrom('drafts').where('sourceDocumentId', '=', sourceId).execute();
}

/** Keeps the number. Money that did not go back stays as the customer's credit. A second call changes nothing. */
export function voidDocument(context: DataContext, id: string, moneyWentBack = false): Promise<void> {
  return context.database.write(async (tx) => {
    const document = await getDocument(tx, id);
    if (document.status === 'voided') return;
    const refusal = await voidRefusal(tx, document);
    if (refusal) throw new RuleError(`${refusal}, so it can no longer be voided`);
    await releasePayments(tx, context, id, moneyWentBack);
    await reviseActivity(tx, 'documents', document, { status: 'voided' });
    await dropDraftsFrom(tx, id);
  });
}

/** For an order that will not be delivered. It stays as it was written. */
export function closeOrder({ database }: DataContext, id: string, reason: string): Promise<void> {
  return database.write(async (tx) => {
    if (reason.trim() === '') throw new RuleError('Say why it will not be delivered', 'reason');
    const order = await getDocument(tx, id);
    if (order.closedReason !== null) return;
    checkOrderWaiting(order, await documentsFrom(tx, id));
    await reviseActivity(tx, 'documents', order, { closedReason: reason.trim() });
    await dropDraftsFrom(tx, id);
  });
}

export interface Correction {
  reversal: StoredDocument;
  draftId: string;
}

/** Returns all that is still out on an invoice as entered in error, and opens a draft of the same lines. */
export function correctInvoice(context: DataContext, id: string): Promise<Correction> {
  return context.database.write(async (tx) => {
    const invoice = await getDocument(tx, id);
    checkTakesReturns(invoice);
    const { customerId, poNumber, note } = invoice;
    const lines = linesStillOut(await returnableOn(tx, invoice)).map(({ sold, qtyLeft }) => agreedLine(sold, qtyLeft));
    if (lines.length === 0) throw new RuleError(`Everything on ${documentTitle(invoice)} has already come back`);

    const returning = withLinesAdded(
      { ...blankDraft(context, { type: 'return', customerId, sourceDocumentId: id }), poNumber },
      lines.map((line) => ({ ...line, returnReason: 'error' })),
    );
    const reversal = await issueDocument(tx, context, returning);
    await applyCredit(tx, context, { returnId: reversal.id, invoiceId: id });
    await dropDraftsFrom(tx, id);

    const draft = withLinesAdded(
      { ...blankDraft(context, { type: 'invoice', customerId, sourceDocumentId: null }), poNumber, note },
      lines.map((line) => ({ ...line, sourceLineNo: undefined })),
    );
    await storeDraft(tx, context, draft);
    return { reversal, draftId: draft.id };
  });
}

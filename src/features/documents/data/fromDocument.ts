import {
  RuleError,
  agreedLine,
  checkOrderWaiting,
  checkTakesReturns,
  documentTitle,
  linesStillOut,
  withLinesAdded,
} from '@route-sales/core';

import { getPreferences } from '@/features/settings/data/preferences';
import type { DataContext } from '@/services/database/database';

import { withQuantitiesOf } from './addLines';
import { documentsFrom, getDocument, returnableOn } from './documents';
import { blankDraft, checkCanSellTo, findResumable, storeDraft } from './drafts';

/** Returns the id of an invoice draft at the ordered prices. */
export function startDelivery(context: DataContext, orderId: string): Promise<string> {
  return context.database.write(async (tx) => {
    const order = await getDocument(tx, orderId);
    checkOrderWaiting(order, await documentsFrom(tx, orderId));
    const start = { type: 'invoice', customerId: order.customerId, sourceDocumentId: orderId } as const;
    const unfinished = await findResumable(tx, start);
    if (unfinished) return unfinished.id;
    const draft = withLinesAdded(
      { ...blankDraft(context, start), poNumber: order.poNumber, note: order.note },
      order.lines.map((line) => agreedLine(line, line.qty)),
    );
    await storeDraft(tx, context, draft);
    return draft.id;
  });
}

/** Returns the id of a return draft that can hold only what the invoice sold. */
export function startReturn(context: DataContext, invoiceId: string): Promise<string> {
  return context.database.write(async (tx) => {
    const invoice = await getDocument(tx, invoiceId);
    checkTakesReturns(invoice);
    if (linesStillOut(await returnableOn(tx, invoice)).length === 0) {
      throw new RuleError(`Everything on ${documentTitle(invoice)} has already come back`);
    }
    const start = { type: 'return', customerId: invoice.customerId, sourceDocumentId: invoiceId } as const;
    const draft = (await findResumable(tx, start)) ?? blankDraft(context, start);
    await storeDraft(tx, context, draft);
    return draft.id;
  });
}

/** A new draft of the user's default type, with the same quantities at today's prices. */
export function reorder(context: DataContext, documentId: string): Promise<{ draftId: string; leftOut: string[] }> {
  return context.database.write(async (tx) => {
    const { customerId, lines } = await getDocument(tx, documentId);
    await checkCanSellTo(tx, customerId);
    const start = { type: (await getPreferences(tx)).defaultDocType, customerId, sourceDocumentId: null };
    const { draft, leftOut } = await withQuantitiesOf(tx, blankDraft(context, start), lines);
    await storeDraft(tx, context, draft);
    return { draftId: draft.id, leftOut };
  });
}

import {
  type Draft,
  RuleError,
  checkOrderWaiting,
  checkReturnQuantity,
  checkTakesReturns,
  documentLineSchema,
  documentNumber,
  dueDateOf,
  imageField,
  localDateOf,
  priceDraft,
} from '@route-sales/core';

import { saveActivity } from '@/features/records/data/activityRecords';
import { currentUser, getDevice, updateDevice } from '@/features/records/data/device';
import { requireOpenDay } from '@/features/route/data/openDay';
import { getPreferences } from '@/features/settings/data/preferences';
import type { DataContext, Db } from '@/services/database/database';

import { checkNotDismissed } from './dismissed';
import { type StoredDocument, documentsFrom, findDocument } from './documents';
import { type StoredFacts, draftFacts, isPractice } from './draftFacts';
import { deleteDraft, editDraft, getDraft } from './drafts';

const COUNTERS = { order: 'nextOrderNo', invoice: 'nextInvoiceNo', return: 'nextReturnNo' } as const;

/** The source may have been delivered, closed, voided or returned since the draft was opened. */
async function checkSource(db: Db, draft: Draft, { source, returnable }: StoredFacts): Promise<void> {
  if (draft.sourceDocumentId === null) return;
  if (!source) throw new RuleError('The document that this draft came from is no longer on this device');
  await checkNotDismissed(db, source);
  if (!returnable) return checkOrderWaiting(source, await documentsFrom(db, source.id));
  checkTakesReturns(source);
  const quantities = new Map(draft.lines.map((line) => [line.sourceLineNo, line.qty]));
  for (const line of returnable.lines) {
    const qty = quantities.get(line.sold.lineNo);
    if (qty) checkReturnQuantity(line, qty);
  }
}

/** Numbers, locks, posts and queues a draft. The caller's transaction makes that all or nothing. */
export async function issueDocument(
  tx: Db,
  context: DataContext,
  draft: Draft,
  mustBeSigned = false,
): Promise<StoredDocument> {
  const { id, type, customerId, sourceDocumentId, poNumber, note } = draft;
  if (draft.lines.length === 0) throw new RuleError('Add at least one item first');
  const day = await requireOpenDay(tx);
  const facts = await draftFacts(tx, draft);
  await checkSource(tx, draft, facts);
  const { lines, ...figures } = priceDraft(draft, facts);
  if (mustBeSigned && figures.signature === null) throw new RuleError('The customer must sign first');
  const device = await getDevice(tx);
  const count = device[COUNTERS[type]];
  const now = context.now();
  const localDate = localDateOf(now);
  const document: StoredDocument = {
    ...{ id, type, customerId, sourceDocumentId, poNumber, note, localDate },
    ...figures,
    revision: 1,
    number: documentNumber(device.prefix, type, count),
    status: 'finalized',
    customerName: facts.customer.name,
    customerAddress: facts.customer.address,
    routeDayId: day.id,
    userId: (await currentUser(tx)).id,
    createdAt: now.toISOString(),
    terms: facts.customer.terms,
    dueDate: dueDateOf(localDate, facts.customer.termsDays, facts.customer.terms),
    closedReason: null,
    lines: lines.map((line) => documentLineSchema.parse(line)).sort((a, b) => a.lineNo - b.lineNo),
    isSample: isPractice(draft, facts),
  };
  await saveActivity(tx, 'documents', document);
  await updateDevice(tx, { [COUNTERS[type]]: count + 1 });
  await deleteDraft(tx, id);
  return document;
}

/** The document takes the draft's id, so a second tap or a retry finds the first result. */
export function finalizeDraft(context: DataContext, draftId: string): Promise<StoredDocument> {
  return context.database.write(async (tx) => {
    const finalized = await findDocument(tx, draftId);
    if (finalized) return finalized;
    const draft = await getDraft(tx, draftId);
    const { allowPriceOverride, requireSignature } = await getPreferences(tx);
    const overridden = draft.lines.find((line) => line.priceSource === 'override' && !line.agreed);
    if (overridden && !allowPriceOverride) {
      throw new RuleError(`Price overrides are now turned off. Put ${overridden.itemName} back to its usual price.`);
    }
    return issueDocument(tx, context, draft, requireSignature);
  });
}

export function signDraft(context: DataContext, draftId: string, image: string): Promise<Draft> {
  return editDraft(context, draftId, async (draft, tx) => {
    if (!imageField.safeParse(image).success) throw new RuleError('That signature could not be kept. Sign again.');
    const { totalCents } = priceDraft(draft, await draftFacts(tx, draft));
    return { ...draft, signature: { image, totalCents } };
  });
}

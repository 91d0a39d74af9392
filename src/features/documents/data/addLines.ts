import {
  Decimal,
  type DocumentLine,
  type Draft,
  type NewLine,
  type Returnable,
  RuleError,
  agreedLine,
  checkReturnQuantity,
  dearestLine,
  linesStillOut,
  quantitiesByItem,
  quotedLine,
  withLinesAdded,
  withMoreOf,
} from '@route-sales/core';

import { quoteItems } from '@/features/pricing/data/quotes';
import type { DataContext, Db } from '@/services/database/database';

import { findDocument, getDocument } from './documents';
import { returnableFor } from './draftFacts';
import { editDraft } from './drafts';
import { lastPaidLine } from './purchases';

/** An invoice can hold an item on several lines: unless one is named, this takes the first that has room. */
function withItemReturned(draft: Draft, returnable: Returnable, adding: ItemToAdd): Draft {
  const { itemId, qty = '1', soldLineNo } = adding;
  const candidates = returnable.lines
    .filter(({ sold }) => (soldLineNo ? sold.lineNo === soldLineNo : sold.itemId === itemId))
    .map((source) => {
      const line = draft.lines.find(({ sourceLineNo }) => sourceLineNo === source.sold.lineNo);
      return { source, line, wanted: Decimal(line?.qty ?? 0).plus(qty) };
    });
  const chosen = candidates.find(({ source, wanted }) => wanted.lte(source.qtyLeft)) ?? candidates[0];
  if (!chosen) throw new RuleError('That item is not on this invoice. Take it back on a return of its own.');
  checkReturnQuantity(chosen.source, chosen.wanted.toFixed());
  if (chosen.line) return withMoreOf(draft, chosen.line, qty);
  return withLinesAdded(draft, [agreedLine(chosen.source.sold, qty)]);
}

async function newLineFor(db: Db, draft: Draft, itemId: string, qty: string): Promise<NewLine> {
  const order = draft.sourceDocumentId ? await findDocument(db, draft.sourceDocumentId) : null;
  const ordered = order && dearestLine(order.lines, itemId);
  if (ordered) return agreedLine(ordered, qty);
  const quote = (await quoteItems(db, draft.customerId, [itemId])).get(itemId);
  if (!quote) throw new RuleError('That item is no longer on this device');
  if (draft.type !== 'return') {
    if (!quote.active) throw new RuleError(`${quote.itemName} is inactive, so it cannot be sold`);
    return quotedLine(quote, qty);
  }
  const paid = await lastPaidLine(db, draft.customerId, itemId);
  if (!paid) return quotedLine(quote, qty);
  const atPricePaid = { ...quote, listPrice: paid.unitPrice, listSource: 'lastPaid', levelLabel: undefined } as const;
  return quotedLine(atPricePaid, qty, paid.discountPct);
}

export interface ItemToAdd {
  itemId: string;
  qty?: string;
  /** Makes a second line for an item that already has one: free goods, or another reason for a return. */
  separate?: boolean;
  /** On a return against an invoice, the line of that invoice. */
  soldLineNo?: number;
}

/** The line that was added, or added to, is the first of the draft that this returns. */
export function addItem(context: DataContext, draftId: string, adding: ItemToAdd): Promise<Draft> {
  const { itemId, qty = '1', separate } = adding;
  return editDraft(context, draftId, async (draft, tx) => {
    const returnable = await returnableFor(tx, draft);
    if (returnable) return withItemReturned(draft, returnable, adding);
    const line = separate ? undefined : dearestLine(draft.lines, itemId);
    return line ? withMoreOf(draft, line, qty) : withLinesAdded(draft, [await newLineFor(tx, draft, itemId, qty)]);
  });
}

export interface Copied {
  draft: Draft;
  /** The names of items that can no longer be sold. */
  leftOut: string[];
}

/** Copies quantities at today's prices. An item that the draft already has keeps its own line. */
export async function withQuantitiesOf(db: Db, draft: Draft, lines: readonly DocumentLine[]): Promise<Copied> {
  const present = new Set(draft.lines.map((line) => line.itemId));
  const wanted = lines.filter((line) => !present.has(line.itemId));
  const quantities = quantitiesByItem(wanted);
  const quotes = await quoteItems(db, draft.customerId, [...quantities.keys()]);
  const added = [...quantities].flatMap(([itemId, qty]) => {
    const quote = quotes.get(itemId);
    return quote?.active ? [quotedLine(quote, qty)] : [];
  });
  const leftOut = new Set(wanted.filter((line) => !quotes.get(line.itemId)?.active).map((line) => line.itemName));
  return { draft: added.length > 0 ? withLinesAdded(draft, added) : draft, leftOut: [...leftOut] };
}

/** Returns the names of the items left out. */
export async function repeatSale(context: DataContext, draftId: string, documentId: string): Promise<string[]> {
  let leftOut: string[] = [];
  await editDraft(context, draftId, async (draft, tx) => {
    const copied = await withQuantitiesOf(tx, draft, (await getDocument(tx, documentId)).lines);
    leftOut = copied.leftOut;
    return copied.draft;
  });
  return leftOut;
}

function withEverythingReturned(draft: Draft, returnable: Returnable): Draft {
  const reasons = new Map(draft.lines.map((line) => [line.sourceLineNo, line.returnReason]));
  const lines = linesStillOut(returnable).map(({ sold, qtyLeft }) => ({
    ...agreedLine(sold, qtyLeft),
    returnReason: reasons.get(sold.lineNo),
  }));
  return withLinesAdded({ ...draft, lines: [] }, lines);
}

export function returnEverything(context: DataContext, draftId: string): Promise<Draft> {
  return editDraft(context, draftId, async (draft, tx) => {
    const returnable = await returnableFor(tx, draft);
    if (!returnable) throw new RuleError('This return is not against an invoice');
    return withEverythingReturned(draft, returnable);
  });
}

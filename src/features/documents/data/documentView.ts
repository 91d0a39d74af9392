import {
  type OrderState,
  type Payment,
  isMoney,
  isWhollyFor,
  linesStillOut,
  orderState,
  shareOf,
  sumCents,
} from '@route-sales/core';

import { paymentsOfDocument } from '@/features/payments/data/documentPayments';
import { type SyncStatus, syncStatusOf } from '@/features/records/data/outbox';
import type { Db } from '@/services/database/database';

import { wasDismissed } from './dismissed';
import { type DocumentSummary, type StoredDocument, documentSummaries, getDocument, returnableOn } from './documents';
import { voidRefusal } from './undoDocument';

export interface DocumentView {
  document: StoredDocument;
  sync: SyncStatus;
  dismissed: boolean;
  /** The order that it delivers, or the invoice that it is against. */
  source: DocumentSummary | null;
  /** The invoices and returns made from it, voids included. */
  followers: DocumentSummary[];
  orderState: OrderState | null;
  canVoid: boolean;
  takesReturns: boolean;
  /** Money taken for an invoice, or refunded for a return. */
  moneyCents: number;
  /** The part of it that a void would put back on a card. */
  toCardCents: number;
  /** The part of it that came from a larger check or card payment, which a void would hand back in cash. */
  toCashCents: number;
}

export async function documentView(db: Db, id: string): Promise<DocumentView> {
  const document = await getDocument(db, id);
  const { type, status, sourceDocumentId } = document;
  const related = await documentSummaries(db)
    .where((eb) => eb.or([eb('sourceDocumentId', '=', id), eb('id', '=', sourceDocumentId ?? '')]))
    .execute();
  const followers = related.filter((other) => other.id !== sourceDocumentId);
  const sync = await syncStatusOf(db, 'documents', id);
  const dismissed = wasDismissed(sync);
  const stands = status === 'finalized' && !dismissed;
  const followed = followers.some((follower) => follower.status === 'finalized' && !follower.dismissed);
  const money = (await paymentsOfDocument(db, id)).filter((paid) => paid.status === 'approved' && isMoney(paid.method));
  const centsOf = (counts: (paid: Payment) => boolean): number =>
    sumCents(money.filter(counts), (paid) => shareOf(paid, id));
  return {
    document,
    sync,
    dismissed,
    source: related.find((other) => other.id === sourceDocumentId) ?? null,
    followers,
    orderState: type === 'order' && !dismissed ? orderState(document, followed) : null,
    canVoid: stands && (await voidRefusal(db, document)) === null,
    takesReturns: stands && type === 'invoice' && linesStillOut(await returnableOn(db, document)).length > 0,
    moneyCents: Math.abs(centsOf(() => true)),
    toCardCents: centsOf((paid) => paid.method === 'card' && isWhollyFor(paid, id)),
    toCashCents: centsOf((paid) => paid.method !== 'cash' && !isWhollyFor(paid, id)),
  };
}

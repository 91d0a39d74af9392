import { RuleError, isMoney, isWhollyFor, negated, shareOf } from '@route-sales/core';

import { notDismissed, wasDismissed } from '@/features/documents/data/dismissed';
import { reviseActivity } from '@/features/records/data/activityRecords';
import { findOpenDay } from '@/features/route/data/openDay';
import type { DataContext, Db } from '@/services/database/database';

import { paymentsOfDocument } from './documentPayments';
import { type StoredPayment, addPayment, getPayment } from './paymentRecords';

export type UndoWay = 'void' | 'reverse';

export async function isReversed(db: Db, payment: StoredPayment): Promise<boolean> {
  const reversal = await db
    .selectFrom('payments')
    .select('id')
    .where('customerId', '=', payment.customerId)
    .where('reversesPaymentId', '=', payment.id)
    .where('status', '=', 'approved')
    .where(notDismissed('payments'))
    .executeTakeFirst();
  return reversal !== undefined;
}

/** Null for a payment that does not count, is undone already, or was taken on another device. */
export async function undoWayOf(db: Db, payment: StoredPayment): Promise<UndoWay | null> {
  if (payment.status !== 'approved' || (await isReversed(db, payment))) return null;
  const own = await db
    .selectFrom('outbox')
    .select(['state', 'error', 'reachedHost'])
    .where('kind', '=', 'payments')
    .where('id', '=', payment.id)
    .executeTakeFirst();
  if (!own || wasDismissed(own)) return null;
  if (!own.reachedHost && (await findOpenDay(db))?.id === payment.routeDayId) return 'void';
  return payment.reversesPaymentId ? null : 'reverse';
}

async function undo(tx: Db, context: DataContext, payment: StoredPayment, way: UndoWay): Promise<void> {
  if (way === 'void') return reviseActivity(tx, 'payments', payment, { status: 'voided' });
  const { id, customerId, documentId, method, amountCents, checkNo, allocations, isSample } = payment;
  await addPayment(tx, context, {
    ...{ customerId, documentId, method, checkNo, isSample },
    amountCents: 0 - amountCents,
    allocations: negated(allocations),
    reversesPaymentId: id,
  });
}

/** Voids a payment or, once it has synced or its day is settled, reverses it. A second call changes nothing. */
export function undoPayment(context: DataContext, paymentId: string): Promise<void> {
  return context.database.write(async (tx) => {
    const payment = await getPayment(tx, paymentId);
    const way = await undoWayOf(tx, payment);
    if (way) return undo(tx, context, payment, way);
    if (payment.status === 'voided' || (await isReversed(tx, payment))) return;
    throw new RuleError('This payment cannot be undone on this device');
  });
}

/**
 * Frees what was set against a document that is being voided. Money that did not go back stays as the customer's
 * credit. Money that did is undone whole or, where only part of it went to this document, refunded in cash.
 */
export async function releasePayments(
  tx: Db,
  context: DataContext,
  documentId: string,
  moneyWentBack: boolean,
): Promise<void> {
  for (const payment of await paymentsOfDocument(tx, documentId)) {
    if (payment.status === 'pending') throw new RuleError('A card payment for this is pending. Check it first.');
    const share = shareOf(payment, documentId);
    if (share === 0 || payment.reversesPaymentId || (isMoney(payment.method) && !moneyWentBack)) continue;
    const way = await undoWayOf(tx, payment);
    if (!way) continue;
    if (isWhollyFor(payment, documentId) || (payment.method === 'credit' && share < 0)) {
      await undo(tx, context, payment, way);
    } else if (isMoney(payment.method)) {
      await addPayment(tx, context, {
        customerId: payment.customerId,
        documentId,
        method: 'cash',
        amountCents: -share,
        allocations: negated(payment.allocations.filter(({ id }) => id === documentId)),
        isSample: payment.isSample,
      });
    }
  }
}

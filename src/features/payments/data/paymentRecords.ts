import { type Payment, RuleError, localDateOf } from '@route-sales/core';

import { saveActivity } from '@/features/records/data/activityRecords';
import { currentUser } from '@/features/records/data/device';
import { requireOpenDay } from '@/features/route/data/openDay';
import type { DataContext, Db } from '@/services/database/database';

export type StoredPayment = Payment & { isSample: boolean };

type NewPayment = Pick<StoredPayment, 'customerId' | 'documentId' | 'method' | 'amountCents' | 'isSample'> &
  Partial<Pick<Payment, 'id' | 'status' | 'tenderedCents' | 'checkNo' | 'reversesPaymentId' | 'allocations'>>;

const MAX_ALLOCATIONS = 1_000;

export async function findPayment(db: Db, id: string): Promise<StoredPayment | null> {
  return (await db.selectFrom('payments').selectAll().where('id', '=', id).executeTakeFirst()) ?? null;
}

export async function getPayment(db: Db, id: string): Promise<StoredPayment> {
  const payment = await findPayment(db, id);
  if (!payment) throw new RuleError('This payment is no longer on the device');
  return payment;
}

/** Saves a new payment on the open day. */
export async function addPayment(tx: Db, context: DataContext, fields: NewPayment): Promise<StoredPayment> {
  if ((fields.allocations?.length ?? 0) > MAX_ALLOCATIONS) {
    throw new RuleError('One payment can cover at most 1,000 invoices. Take it in parts.');
  }
  const now = context.now();
  const payment: StoredPayment = {
    revision: 1,
    routeDayId: (await requireOpenDay(tx)).id,
    userId: (await currentUser(tx)).id,
    createdAt: now.toISOString(),
    localDate: localDateOf(now),
    status: 'approved',
    tenderedCents: null,
    checkNo: null,
    cardRef: null,
    reversesPaymentId: null,
    allocations: [],
    ...fields,
    id: fields.id ?? context.newId(),
  };
  await saveActivity(tx, 'payments', payment);
  return payment;
}

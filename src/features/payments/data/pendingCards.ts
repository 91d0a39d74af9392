import type { Db } from '@/services/database/database';

import type { StoredPayment } from './paymentRecords';

export type PendingCard = StoredPayment & { customerName: string };

/** This device's card payments that still wait for an outcome, oldest first. */
export function listPendingCards(db: Db): Promise<PendingCard[]> {
  return db
    .selectFrom('payments')
    .innerJoin('customers', 'customers.id', 'payments.customerId')
    .innerJoin('outbox', (join) => join.on('outbox.kind', '=', 'payments').onRef('outbox.id', '=', 'payments.id'))
    .selectAll('payments')
    .select('customers.name as customerName')
    .where('payments.status', '=', 'pending')
    .orderBy('payments.createdAt')
    .execute();
}

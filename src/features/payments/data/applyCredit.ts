import { creditsOf, debtsOf, netCredits } from '@route-sales/core';

import { accountOf } from '@/features/records/data/accounts';
import type { DataContext, Db } from '@/services/database/database';

import { type StoredPayment, addPayment } from './paymentRecords';

/** Sets an open return against an invoice, as far as both are open. Returns null when there is nothing to net. */
export async function applyCredit(
  tx: Db,
  context: DataContext,
  { returnId, invoiceId }: { returnId: string; invoiceId: string },
): Promise<StoredPayment | null> {
  const { customerId, isSample } = await tx
    .selectFrom('documents')
    .select(['customerId', 'isSample'])
    .where('id', '=', returnId)
    .executeTakeFirstOrThrow();
  const pair = (await accountOf(tx, customerId)).filter(({ id }) => id === returnId || id === invoiceId);
  const allocations = netCredits(debtsOf(pair), creditsOf(pair));
  if (allocations.length === 0) return null;
  return addPayment(tx, context, {
    customerId,
    documentId: invoiceId,
    method: 'credit',
    amountCents: 0,
    allocations,
    isSample,
  });
}

import { NO_ROUTE } from '@route-sales/core';
import { sql } from 'kysely';

import { UNSENT_STATES } from '@/features/records/data/outbox';
import type { Db } from '@/services/database/database';

/**
 * The device hears no more of a customer who has moved to a route that it does not follow, so an order would wait
 * here for ever. What other devices wrote for that customer goes, unless this device's own work is tied to it.
 */
export async function forgetMovedHistory(tx: Db, followedRoutes: readonly string[]): Promise<void> {
  const moved = sql`"customerId" in (select id from customers where not "isSample"
    and coalesce("routeId", ${NO_ROUTE}) not in (select value from json_each(${followedRoutes}))
    and id not in (select id from outbox where kind = 'customers' and state in (${sql.join(UNSENT_STATES)})))`;
  const isOwn = (kind: string, column: string): ReturnType<typeof sql> =>
    sql`exists (select 1 from outbox where kind = ${kind} and outbox.id = ${sql.ref(column)})`;
  await sql`delete from documents where ${moved} and not "isSample"
    and not ${isOwn('documents', 'documents.id')} and not ${isOwn('documents', 'documents.sourceDocumentId')}
    and not exists (select 1 from documents made
      where made."sourceDocumentId" = documents.id and ${isOwn('documents', 'made.id')})
    and not exists (select 1 from drafts where drafts."sourceDocumentId" = documents.id)`.execute(tx);
  await sql`delete from payments where ${moved} and not "isSample"
    and not ${isOwn('payments', 'payments.id')} and not ${isOwn('payments', 'payments.reversesPaymentId')}`.execute(tx);
}

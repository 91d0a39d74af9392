import { fieldLock } from '@route-sales/core';

import { currentUser } from '@/features/records/data/device';
import { saveMaster } from '@/features/records/data/masterRecords';
import type { DataContext } from '@/services/database/database';

/** Keeps a corrected address for next time, unless the accounting system owns it. */
export function rememberEmail({ database, now }: DataContext, customerId: string, email: string): Promise<void> {
  return database.write(async (tx) => {
    const customer = await tx
      .selectFrom('customers')
      .selectAll()
      .where('id', '=', customerId)
      .executeTakeFirstOrThrow();
    if (fieldLock((await currentUser(tx)).role, 'customers', customer, 'email')) return;
    await saveMaster(tx, 'customers', [{ ...customer, email, updatedAt: now().toISOString() }], customer.isSample);
  });
}

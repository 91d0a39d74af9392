import type { Change } from '../database/store';
import { checkCollections } from './flagCollections';
import { checkCustomers } from './flagCustomers';
import { checkNumbers, checkSources } from './flagDocuments';
import { type ChangedSales, applyVerdicts } from './flagVerdicts';

const CHECKS = [checkNumbers, checkSources, checkCustomers, checkCollections];
const SHARED = ['id', 'status', 'customerId', 'routeDayId', 'createdAt'] as const;

async function changedSales({ db, now }: Change, startStamp: number): Promise<ChangedSales> {
  const documents = await db
    .selectFrom('documents')
    .select([...SHARED, 'type', 'number', 'sourceDocumentId', 'receivedAt', 'beforeJoin'])
    .where('stamp', '>', startStamp)
    .execute();
  const payments = await db
    .selectFrom('payments')
    .select([...SHARED, 'allocations', 'reversesPaymentId'])
    .where('stamp', '>', startStamp)
    .execute();
  const instant = now.toISOString();
  return {
    documents: documents.map((row) => Object.assign(row, { isNew: row.receivedAt === instant && !row.beforeJoin })),
    payments,
  };
}

/**
 * A sale that happened is accepted whatever has changed since; the office is only told. This looks at what the write
 * has stamped after `startStamp`, so call it last, once the accounts count those records.
 */
export async function flagSales(change: Change, startStamp: number): Promise<void> {
  const changed = await changedSales(change, startStamp);
  const verdicts = [];
  for (const check of CHECKS) verdicts.push(await check(change.db, changed));
  await applyVerdicts(change, verdicts.flat());
}

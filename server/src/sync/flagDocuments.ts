import { isAmong } from '@route-sales/sql';

import type { Change } from '../database/store';
import { type Flag, raiseFlags } from '../records/flags';

const MESSAGES = {
  repeated_number: 'Another document has this number',
  inactive_customer: 'The customer is inactive',
  over_limit: 'The customer is over the credit limit',
};

/** A sale that happened is accepted whatever has changed since; the office is only told. */
export async function flagDocuments(change: Change, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  const documents = await change.db
    .selectFrom('documents as sent')
    .innerJoin('customers', 'customers.id', 'sent.customerId')
    .leftJoin('accounts', 'accounts.customerId', 'sent.customerId')
    .leftJoin('documents as twin', (join) =>
      join
        .onRef('twin.number', '=', 'sent.number')
        .onRef('twin.type', '=', 'sent.type')
        .onRef('twin.id', '!=', 'sent.id'),
    )
    .select(['sent.id', 'sent.type', 'sent.status', 'twin.id as twinId', 'active', 'creditLimitCents', 'balanceCents'])
    .where(isAmong(change.db, 'sent.id', ids))
    .execute();
  const flags: Flag[] = [];
  const flag = (recordId: string, code: keyof typeof MESSAGES): void =>
    void flags.push({ kind: 'documents', recordId, code, message: MESSAGES[code] });
  for (const { id, type, status, twinId, active, creditLimitCents, balanceCents } of documents) {
    if (twinId) for (const recordId of [id, twinId]) flag(recordId, 'repeated_number');
    if (type !== 'invoice' || status === 'voided') continue;
    if (!active) flag(id, 'inactive_customer');
    if (creditLimitCents > 0 && (balanceCents ?? 0) > creditLimitCents) flag(id, 'over_limit');
  }
  await raiseFlags(change, flags);
}

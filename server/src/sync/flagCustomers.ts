import { type LedgerEntry, balanceOf, overLimitCents } from '@route-sales/core';
import { isAmong } from '@route-sales/sql';

import type { Db } from '../database/store';
import { loadAccounts } from '../records/accounts';
import type { ChangedSales, Verdict } from './flagVerdicts';

type Invoice = Pick<ChangedSales['documents'][number], 'id' | 'customerId' | 'createdAt'>;

const OVER_LIMIT = 'over_limit';

/** A sale's payments can arrive in a later batch than its invoice, so that day's flags are judged again. */
async function flaggedEarlierThatDay(db: Db, { documents, payments }: ChangedSales): Promise<Invoice[]> {
  const lowering = [...payments, ...documents.filter(({ type, status }) => type === 'return' || status === 'voided')];
  if (lowering.length === 0) return [];
  const visits = new Set(lowering.map(({ routeDayId, customerId }) => routeDayId + customerId));
  const days = [...new Set(lowering.map(({ routeDayId }) => routeDayId))];
  const flagged = await db
    .selectFrom('documents')
    .innerJoin('flags', 'flags.recordId', 'documents.id')
    .select(['id', 'customerId', 'routeDayId', 'createdAt'])
    .where('code', '=', OVER_LIMIT)
    .where(isAmong(db, 'routeDayId', days))
    .execute();
  return flagged.filter(({ routeDayId, customerId }) => visits.has(routeDayId + customerId));
}

/** Only what is still owed on an invoice is a charge. Each is judged on the balance without the later ones. */
function overLimitAmong(
  newestFirst: readonly string[],
  account: readonly LedgerEntry[],
  creditLimitCents: number,
): string[] {
  const owed = new Map(account.map(({ id, cents }) => [id, Math.max(0, cents)]));
  let balanceCents = balanceOf(account);
  return newestFirst.filter((id) => {
    const chargeCents = owed.get(id) ?? 0;
    balanceCents -= chargeCents;
    return overLimitCents({ creditLimitCents, balanceCents, chargeCents }) > 0;
  });
}

/** Invoices to a customer who has since gone inactive, or whom they take over the credit limit. */
export async function checkCustomers(db: Db, changed: ChangedSales): Promise<Verdict[]> {
  const arrived = changed.documents.filter(
    ({ type, status, isNew }) => isNew && type === 'invoice' && status !== 'voided',
  );
  const flagged = await flaggedEarlierThatDay(db, changed);
  const invoices = [...new Map([...flagged, ...arrived].map((invoice) => [invoice.id, invoice])).values()];
  if (invoices.length === 0) return [];
  const newestFirst = new Map(invoices.map(({ customerId }) => [customerId, [] as string[]]));
  invoices.sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
  for (const { id, customerId } of invoices) newestFirst.get(customerId)?.push(id);

  const customers = await db
    .selectFrom('customers')
    .leftJoin('accounts', 'accounts.customerId', 'customers.id')
    .select(['id', 'active', 'creditLimitCents', 'balanceCents'])
    .where(isAmong(db, 'id', [...newestFirst.keys()]))
    .execute();
  const inactive = new Set(customers.filter(({ active }) => !active).map(({ id }) => id));
  const pastLimit = customers.filter(
    ({ creditLimitCents: limit, balanceCents }) => limit > 0 && (balanceCents ?? 0) > limit,
  );
  const accounts =
    pastLimit.length > 0
      ? await loadAccounts(
          db,
          pastLimit.map(({ id }) => id),
        )
      : undefined;
  const overLimit = new Set(
    pastLimit.flatMap(({ id, creditLimitCents }) =>
      overLimitAmong(newestFirst.get(id) ?? [], accounts?.get(id) ?? [], creditLimitCents),
    ),
  );

  const verdicts = (ids: string[], code: string, message: string | null): Verdict[] =>
    ids.map((recordId) => ({ kind: 'documents', recordId, code, message }));
  return [
    ...verdicts(
      arrived.filter(({ customerId }) => inactive.has(customerId)).map(({ id }) => id),
      'inactive_customer',
      'The customer is inactive',
    ),
    ...verdicts([...overLimit], OVER_LIMIT, 'The customer is over the credit limit'),
    ...verdicts(
      flagged.map(({ id }) => id).filter((id) => !overLimit.has(id)),
      OVER_LIMIT,
      null,
    ),
  ];
}

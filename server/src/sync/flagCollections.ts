import { type LedgerEntry, entryTitle, formatCents } from '@route-sales/core';
import { isAmong } from '@route-sales/sql';

import type { Db } from '../database/store';
import { loadAccounts } from '../records/accounts';
import type { ChangedSales, Verdict } from './flagVerdicts';

type Paid = ChangedSales['payments'][number];

const COLLECTED_TWICE = 'collected_twice';

const isUndoing = ({ status, reversesPaymentId }: Paid): boolean => status === 'voided' || reversesPaymentId !== null;

/** Flagged payments whose excess may have gone: another payment was undone, or the invoice itself has only now come. */
async function flaggedEarlier(db: Db, { documents, payments }: ChangedSales): Promise<Paid[]> {
  const undoing = payments.filter(isUndoing);
  const moved = new Set([...documents, ...undoing.flatMap(({ allocations }) => allocations)].map(({ id }) => id));
  if (moved.size === 0) return [];
  const customerIds = [...new Set([...documents, ...undoing].map(({ customerId }) => customerId))];
  const flagged = await db
    .selectFrom('flags')
    .innerJoin('payments', 'payments.id', 'flags.recordId')
    .select(['id', 'status', 'customerId', 'routeDayId', 'createdAt', 'allocations', 'reversesPaymentId'])
    .where('code', '=', COLLECTED_TWICE)
    .where(isAmong(db, 'customerId', customerIds))
    .execute();
  return flagged.filter(({ allocations }) => allocations.some(({ id }) => moved.has(id)));
}

function messageOf(allocation: LedgerEntry, openCents: number): string {
  const [title, excess] = [entryTitle(allocation), formatCents(Math.abs(openCents))];
  return allocation.cents > 0
    ? `${title} was collected more than once. The extra ${excess} is the customer’s credit`
    : `${title} was used as credit more than once. The customer owes the extra ${excess}`;
}

/** A device never allocates more than it knows to be open, so an entry taken past zero was also settled elsewhere. */
export async function checkCollections(db: Db, changed: ChangedSales): Promise<Verdict[]> {
  const payments = [
    ...changed.payments.filter(({ allocations }) => allocations.length > 0),
    ...(await flaggedEarlier(db, changed)),
  ];
  if (payments.length === 0) return [];
  const accounts = await loadAccounts(db, [...new Set(payments.map(({ customerId }) => customerId))]);
  const open = new Map([...accounts.values()].flat().map(({ id, cents }) => [id, cents]));
  const overshot = (payment: Paid): LedgerEntry[] =>
    payment.status === 'approved' && !isUndoing(payment)
      ? payment.allocations.filter(({ id, cents }) => cents * (open.get(id) ?? 0) < 0)
      : [];

  // Money kept for a voided invoice is credit by the driver's choice.
  const suspects = payments.flatMap(overshot).map(({ id }) => id);
  const voids = db
    .selectFrom('documents')
    .select('id')
    .where('status', '=', 'voided')
    .where(isAmong(db, 'id', suspects));
  const voided = new Set(suspects.length > 0 ? (await voids.execute()).map(({ id }) => id) : []);
  return payments.map((payment) => {
    const excess = overshot(payment).find(({ id }) => !voided.has(id));
    const message = excess ? messageOf(excess, open.get(excess.id) ?? 0) : null;
    return { kind: 'payments', recordId: payment.id, code: COLLECTED_TWICE, message };
  });
}

import type { LedgerEntry } from '@route-sales/core';

import type { Db } from '../../../database/store';
import type { TxnType } from '../tables';
import { isGone, loadKnown } from '../transactions';
import type { TxnRef } from './snapshots';

const TYPES: Partial<Record<LedgerEntry['kind'], TxnType>> = {
  invoice: 'Invoice',
  return: 'CreditMemo',
  payment: 'ReceivePayment',
};

export interface Share extends TxnRef {
  cents: number;
}

export interface Shares {
  /** The invoices that go down. */
  debts: Share[];
  /** The credit memos and overpayments that are used up. */
  credits: Share[];
}

/** A credit set against an invoice or a refund. */
export interface Offset {
  credit: TxnRef;
  debt: TxnRef;
  cents: number;
}

/**
 * Finds each allocation in QuickBooks: as one of ours, as one of its open entries, or, for an invoice that the office
 * entered by hand, by its number. One that it does not have is left out.
 */
export async function sharesOf(db: Db, customerRef: string, allocations: readonly LedgerEntry[]): Promise<Shares> {
  const known = await loadKnown(
    db,
    allocations.map(({ id }) => id),
  );
  const open = await db.selectFrom('quickbooksOpen').selectAll().where('customerRef', '=', customerRef).execute();
  const shares: Shares = { debts: [], credits: [] };
  for (const { id, kind, number, cents } of allocations) {
    const ours = known.get(id);
    const found =
      ours ??
      open.find((row) => row.id === id) ??
      open.find((row) => number && row.kind === kind && row.number === number);
    const type = TYPES[kind];
    if (!found || !type || (ours && (isGone(ours) || ours.type !== type))) continue;
    const share = { type, txnId: found.txnId, cents: Math.abs(cents) };
    if (type === 'Invoice' && cents > 0) shares.debts.push(share);
    if (type !== 'Invoice' && cents < 0) shares.credits.push(share);
  }
  return shares;
}

/** Sets the credits against the debts in turn. What remains of the debts is for the money to pay. */
export function offsetsOf({ debts, credits }: Shares): { offsets: Offset[]; unpaid: Share[] } {
  const unpaid = debts.map((debt) => ({ ...debt }));
  const offsets: Offset[] = [];
  for (const credit of credits) {
    let left = credit.cents;
    for (const debt of unpaid) {
      const cents = Math.min(left, debt.cents);
      if (cents > 0) offsets.push({ credit, debt, cents });
      debt.cents -= cents;
      left -= cents;
    }
  }
  return { offsets, unpaid: unpaid.filter(({ cents }) => cents > 0) };
}

import { centsToDecimal } from '@route-sales/core';

import { flagPosting } from '../../flags';
import type { Expected } from '../expected';
import { type Requests, ref } from '../wire/qbxml';
import type { Offset } from './allocations';
import { POSTED, type Plan, type PlanContext } from './plan';
import { type Snapshot, type TxnRef, lookAt } from './snapshots';

/** The list replaces the payment's old one, so it repeats what is to stay. A discount would go with the old list. */
function reapply({ txnId }: TxnRef, { editSequence }: Snapshot, applied: Record<string, number>): Requests {
  const AppliedToTxnMod = Object.entries(applied).map(([TxnID, cents]) => ({
    TxnID,
    PaymentAmount: centsToDecimal(cents),
  }));
  return { ReceivePaymentModRq: { ReceivePaymentMod: { TxnID: txnId, EditSequence: editSequence, AppliedToTxnMod } } };
}

export function unappliedCredit({ title, customerName }: Expected): string {
  return `${title} for ${customerName}: the balance is right, but the credit could not be applied. Apply it in QuickBooks.`;
}

/**
 * Applies credits one at a time. This makes no transaction that could carry a GUID, so once anything has been sent for
 * the record, a link between the two counts as its own.
 */
export async function planOffsets(
  { change, row, work }: PlanContext,
  offsets: readonly Offset[],
  expected: Expected,
): Promise<Plan> {
  const nameOf = ({ credit, debt }: Offset): string => `${credit.txnId} to ${debt.txnId}`;
  const pending = offsets.filter((offset) => !work.done.includes(nameOf(offset)));
  if (pending.length === 0) return POSTED;
  if (!work.snapshots) return lookAt(pending.flatMap(({ credit, debt }) => [credit, debt]));
  for (const offset of pending) {
    const [credit, debt] = [work.snapshots[offset.credit.txnId], work.snapshots[offset.debt.txnId]];
    const TxnID = offset.debt.txnId;
    if (!credit || !debt || credit.customerRef !== debt.customerRef) continue;
    const linkedCents = credit.applied[TxnID] ?? 0;
    if (linkedCents > 0 && row.sent) continue;
    const cents = Math.min(offset.cents, credit.openCents, offset.debt.type === 'Check' ? Infinity : debt.openCents);
    if (cents <= 0) continue;
    const effect = { followUp: nameOf(offset), otherwise: unappliedCredit(expected) };
    if (credit.discounted) {
      await flagPosting(change, row, 'unapplied', effect.otherwise);
      continue;
    }
    if (offset.credit.type === 'ReceivePayment') {
      return { write: reapply(offset.credit, credit, { ...credit.applied, [TxnID]: linkedCents + cents }), effect };
    }
    const ReceivePaymentAdd = {
      CustomerRef: ref(credit.customerRef),
      ARAccountRef: ref(credit.receivablesRef),
      TxnDate: expected.date,
      AppliedToTxnAdd: { TxnID, SetCredit: { CreditTxnID: offset.credit.txnId, AppliedAmount: centsToDecimal(cents) } },
    };
    return { write: { ReceivePaymentAddRq: { ReceivePaymentAdd } }, effect };
  }
  return POSTED;
}

/** Moves a reversed payment off its invoices, which are then due again, and onto the check that reverses it. */
export async function planReopening(
  { change, row, work }: PlanContext,
  payment: TxnRef,
  check: TxnRef,
  expected: Expected,
): Promise<Plan> {
  if (work.done.includes('reopen')) return POSTED;
  if (!work.snapshots) return lookAt([payment]);
  const snapshot = work.snapshots[payment.txnId];
  if (!snapshot || snapshot.applied[check.txnId]) return POSTED;
  const released = Object.fromEntries(Object.keys(snapshot.applied).map((txnId) => [txnId, 0]));
  const otherwise = `${expected.title} for ${expected.customerName}: the balance is right, but its invoices still show as paid. Reapply the payment in QuickBooks.`;
  if (snapshot.discounted) {
    await flagPosting(change, row, 'unapplied', otherwise);
    return POSTED;
  }
  return {
    write: reapply(payment, snapshot, { ...released, [check.txnId]: expected.cents }),
    effect: { followUp: 'reopen', otherwise },
  };
}

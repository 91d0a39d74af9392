import { type Payment, centsToDecimal, negated } from '@route-sales/core';

import { flagPosting } from '../../flags';
import { paysOpeningBalance } from '../../history';
import { loadPayments } from '../../records';
import type { Expected } from '../expected';
import type { TransactionRow } from '../tables';
import { loadKnown } from '../transactions';
import { externalGuid } from '../wire/ids';
import { ref } from '../wire/qbxml';
import { type Share, offsetsOf, sharesOf } from './allocations';
import {
  awaitRecords,
  compare,
  loadExpected,
  obstacleToAdding,
  officeChange,
  planUnsentVoid,
  planVoid,
} from './guards';
import { planOffsets, planReopening, unappliedCredit } from './offsets';
import { NEEDLESS, POSTED, type Plan, type PlanContext, hold, waitFor } from './plan';
import { STATUS } from './refusals';
import { lookAt } from './snapshots';

function planCheck({ setting }: PlanContext, payment: Payment, expected: Expected): Plan {
  if (!setting('refunds')) return hold('QuickBooks has no bank account to pay a refund from. Add one, then retry.');
  const [CustomerRef, Memo] = [ref(expected.customerRef), `Route Sales ${expected.title}`];
  const CheckAdd = {
    AccountRef: ref(setting('refunds')),
    PayeeEntityRef: CustomerRef,
    RefNumber: expected.refNumber,
    TxnDate: expected.date,
    Memo,
    IsToBePrinted: false,
    ExternalGUID: externalGuid(payment.id),
    ExpenseLineAdd: {
      AccountRef: ref(setting('receivables')),
      Amount: centsToDecimal(expected.cents),
      Memo,
      CustomerRef,
    },
  };
  return { write: { CheckAddRq: { CheckAdd } }, effect: { adds: 'Check' } };
}

/** Applies no more than each invoice still has due. The rest stays on the customer's account as credit. */
async function planReceipt(
  { change, work, setting }: PlanContext,
  payment: Payment,
  unpaid: Share[],
  expected: Expected,
): Promise<Plan> {
  const debts = work.plain ? [] : unpaid;
  if (debts.length > 0 && !work.snapshots) return lookAt(debts);
  const applied: { TxnID: string; PaymentAmount: string }[] = [];
  let receivablesRef: string | undefined;
  let left = expected.cents;
  for (const { txnId, cents } of debts) {
    const invoice = work.snapshots?.[txnId];
    const share = Math.min(cents, left, invoice?.openCents ?? 0);
    if (!invoice || share <= 0 || invoice.customerRef !== expected.customerRef) continue;
    // One payment can touch only one receivables account.
    if ((receivablesRef ??= invoice.receivablesRef) !== invoice.receivablesRef) continue;
    applied.push({ TxnID: txnId, PaymentAmount: centsToDecimal(share) });
    left -= share;
  }
  const towardsOpening = !work.plain && (await paysOpeningBalance(change.db, payment));
  const ReceivePaymentAdd = {
    CustomerRef: ref(expected.customerRef),
    ARAccountRef: ref(receivablesRef || setting('receivables')),
    TxnDate: expected.date,
    RefNumber: expected.refNumber,
    TotalAmount: centsToDecimal(expected.cents),
    PaymentMethodRef: ref(setting(payment.method === 'check' || payment.method === 'card' ? payment.method : 'cash')),
    Memo: `Route Sales ${expected.title}`,
    DepositToAccountRef: ref(setting('deposits')),
    ExternalGUID: externalGuid(payment.id),
    ...(applied.length > 0 ? { AppliedToTxnAdd: applied } : { IsAutoApply: towardsOpening }),
  };
  const plainerOn = [STATUS.notFound, STATUS.badValue];
  return { write: { ReceivePaymentAddRq: { ReceivePaymentAdd } }, effect: { adds: 'ReceivePayment', plainerOn } };
}

/** QuickBooks has no request that takes a credit off an invoice. No balance depends on it, so the office is told. */
async function planUndoneCredit(context: PlanContext, payment: Payment, expected: Expected): Promise<Plan> {
  const { change, row, work } = context;
  const allocations = payment.reversesPaymentId ? negated(payment.allocations) : payment.allocations;
  const { offsets } = offsetsOf(await sharesOf(change.db, expected.customerRef ?? '', allocations));
  if (offsets.length > 0 && !work.snapshots) return lookAt(offsets.map(({ credit }) => credit));
  if (offsets.some(({ credit, debt }) => work.snapshots?.[credit.txnId]?.applied[debt.txnId])) {
    const message = `A credit that ${expected.customerName} used on ${expected.date} was taken back on the phone. The balance is right; unapply the credit in QuickBooks.`;
    await flagPosting(change, row, 'unapplied', message);
  }
  return NEEDLESS;
}

async function planAfterReversal(
  context: PlanContext,
  originalId: string,
  check: TransactionRow,
  expected: Expected,
): Promise<Plan> {
  const [original] = await loadPayments(context.change.db, [originalId]);
  const known = (await loadKnown(context.change.db, [originalId])).get(originalId);
  if (!original || known?.type !== 'ReceivePayment' || known.cents !== check.cents) return POSTED;
  return officeChange(known, await loadExpected(context, original))
    ? POSTED
    : planReopening(context, known, check, expected);
}

export async function planPayment(context: PlanContext): Promise<Plan> {
  const { db } = context.change;
  const [payment] = await loadPayments(db, [context.row.id]);
  if (!payment) return NEEDLESS;
  const { id, status, reversesPaymentId, allocations } = payment;
  const expected = await loadExpected(context, payment);
  const known = (await loadKnown(db, [id])).get(id);
  const isMoney = payment.method !== 'credit' && expected.cents > 0;
  if (!isMoney && (status === 'voided' || reversesPaymentId)) return planUndoneCredit(context, payment, expected);
  if (status === 'voided') return known ? planVoid(context, known, expected) : planUnsentVoid(context, expected);
  if (known && (await compare(context, known, expected))) return POSTED;
  if (!expected.customerRef) return waitFor(`the customer ${expected.customerName}`);

  const needed = reversesPaymentId ? [reversesPaymentId] : allocations.map((allocation) => allocation.id);
  const obstacle =
    (isMoney && !known && (await obstacleToAdding(context, expected))) || (await awaitRecords(context, needed));
  if (obstacle) return obstacle;
  const shares = await sharesOf(db, expected.customerRef, reversesPaymentId ? [] : allocations);
  if (expected.type === 'Check') {
    if (!known) return planCheck(context, payment, expected);
    if (reversesPaymentId) return planAfterReversal(context, reversesPaymentId, known, expected);
    return planOffsets(context, offsetsOf({ ...shares, debts: [known] }).offsets, expected);
  }
  // The opening entry is whatever else the balance holds, so it names no transaction that could be linked.
  if (!isMoney && allocations.some(({ kind }) => kind === 'opening')) {
    await flagPosting(context.change, context.row, 'unapplied', unappliedCredit(expected));
  }
  const { offsets, unpaid } = offsetsOf(shares);
  return isMoney && !known ? planReceipt(context, payment, unpaid, expected) : planOffsets(context, offsets, expected);
}

import {
  CREDIT_LIMIT_EXCEEDED,
  type ChosenShares,
  type PaymentMethod,
  RuleError,
  allocateInOrder,
  allocatePayment,
  amountToPay,
  balanceOf,
  chargeOverLimitCents,
  formatCents,
  negated,
} from '@route-sales/core';

import type { DataContext, Db } from '@/services/database/database';

import { type StoredPayment, addPayment, findPayment } from './paymentRecords';
import { type PaymentTarget, type Position, getPosition } from './position';

export interface Tender {
  /** "credit" takes no money and only nets what is open. */
  method: PaymentMethod;
  /** The money kept, or the part charged. */
  amountCents: number;
  tenderedCents?: number | null;
  checkNo?: string | null;
  /** Sets open returns and overpayments against the debts first. */
  withCredit?: boolean;
  shares?: ChosenShares;
}

export interface PaymentRequest extends PaymentTarget, Tender {
  /** Made by the screen, so that sending a request twice finds the first payment. */
  id: string;
}

function checkTender(position: Position, dueCents: number, { method, amountCents, ...tender }: Tender): void {
  if (amountCents <= 0) throw new RuleError('Amount must be more than 0', 'amount');
  if (method === 'cash' && (tender.tenderedCents ?? amountCents) < amountCents) {
    throw new RuleError('Cash tendered is less than the amount', 'tendered');
  }
  if (method === 'check' && !tender.checkNo) throw new RuleError('Check number is required', 'checkNo');
  if (method === 'card' && !position.takesCards) throw new RuleError('Cards cannot be taken for this sale');
  if (method !== 'account') return;
  if (!position.chargeable) throw new RuleError('There is nothing to charge on account');
  if (amountCents > dueCents) throw new RuleError(`Only ${formatCents(dueCents)} is due`, 'amount');
  if (chargeOverLimitCents(position, dueCents, amountCents) > 0) throw new RuleError(CREDIT_LIMIT_EXCEEDED);
}

/** Saves the payment and any netting. A card payment is saved as pending. */
export async function recordPayment(tx: Db, context: DataContext, request: PaymentRequest): Promise<StoredPayment> {
  const { id, customerId, documentId, method, amountCents } = request;
  const position = await getPosition(tx, request);
  if (position.pendingCard) throw new RuleError('A card payment is still pending. Check it first.');
  if (position.document && position.debts.length === 0) throw new RuleError('Nothing is due on this invoice');
  const { netting, debts, dueCents } = amountToPay(position, method === 'credit' || Boolean(request.withCredit));
  const common = { customerId, documentId, isSample: position.isSample };
  const credit = { ...common, method: 'credit', amountCents: 0, allocations: netting } as const;

  if (method === 'credit') {
    if (netting.length === 0) throw new RuleError('There is no credit to apply');
    return addPayment(tx, context, { ...credit, id });
  }
  checkTender(position, dueCents, request);
  if (netting.length > 0) await addPayment(tx, context, credit);
  return addPayment(tx, context, {
    ...common,
    id,
    method,
    amountCents,
    status: method === 'card' ? 'pending' : 'approved',
    tenderedCents: method === 'cash' ? (request.tenderedCents ?? null) : null,
    checkNo: method === 'check' ? (request.checkNo ?? null) : null,
    allocations:
      method === 'account' ? [] : allocatePayment([...debts, ...position.otherDebts], amountCents, request.shares),
  });
}

export function takePayment(context: DataContext, request: PaymentRequest): Promise<StoredPayment> {
  return context.database.write(
    async (tx) => (await findPayment(tx, request.id)) ?? recordPayment(tx, context, request),
  );
}

/** Pays open credit back in cash: one document's, or the whole account's oldest first. */
export function refundCredit(
  context: DataContext,
  request: Pick<PaymentRequest, 'id' | 'customerId' | 'documentId' | 'amountCents'>,
): Promise<StoredPayment> {
  const { id, customerId, documentId, amountCents } = request;
  return context.database.write(async (tx) => {
    const done = await findPayment(tx, id);
    if (done) return done;
    const position = await getPosition(tx, request);
    const credits = position.credits.filter((credit) => documentId === null || credit.id === documentId);
    if (amountCents <= 0 || amountCents > balanceOf(credits)) {
      throw new RuleError(`You can refund up to ${formatCents(balanceOf(credits))}`, 'amount');
    }
    return addPayment(tx, context, {
      ...{ id, customerId, documentId },
      method: 'cash',
      amountCents: -amountCents,
      allocations: negated(allocateInOrder(credits, amountCents)),
      isSample: position.isSample,
    });
  });
}

import { RuleError } from '../errors';
import { type SalesDocument, documentTitle } from '../records/document';

export type OrderState = 'waiting' | 'delivered' | 'closed' | 'voided';

export function orderState(order: Pick<SalesDocument, 'status' | 'closedReason'>, delivered: boolean): OrderState {
  if (order.status === 'voided') return 'voided';
  if (delivered) return 'delivered';
  return order.closedReason === null ? 'waiting' : 'closed';
}

/** An order has at most one live invoice. `deliveries` are the invoices from it that are not void. */
export function checkOrderWaiting(order: SalesDocument, deliveries: readonly SalesDocument[]): void {
  const [delivery] = deliveries;
  if (order.type !== 'order') throw new RuleError(`${documentTitle(order)} is not an order`);
  if (delivery) throw new RuleError(`${documentTitle(order)} was delivered on ${documentTitle(delivery)}`);
  const state = orderState(order, false);
  if (state !== 'waiting') throw new RuleError(`${documentTitle(order)} has been ${state}`);
}

export function checkTakesReturns(invoice: SalesDocument): void {
  if (invoice.type !== 'invoice') throw new RuleError(`${documentTitle(invoice)} is not an invoice`);
  if (invoice.status === 'voided') throw new RuleError(`${documentTitle(invoice)} has been voided`);
}

import { balanceOf } from '../ledger/account';
import { sumCents } from '../money/decimal';
import { entryTitle, paymentTitle } from '../payments/describe';
import { changeCents } from '../payments/tender';
import type { Customer } from '../records/master';
import { type Payment, isMoney } from '../records/payment';
import { formatDate } from '../text/dates';
import {
  type PrintSetting,
  type PrintedFigure,
  type Printout,
  amount,
  applicable,
  blankPrintout,
  fact,
} from './printout';

const STATUS_MARKS = { approved: null, pending: 'PENDING', declined: 'DECLINED', voided: 'VOID' } as const;

/** Nothing when the cash was exact. */
export function tenderFigures(payments: readonly Payment[]): PrintedFigure[] {
  const withChange = payments.filter((payment) => changeCents(payment) > 0);
  if (withChange.length === 0) return [];
  const tenderedCents = sumCents(withChange, (payment) => payment.tenderedCents ?? 0);
  return [amount('Cash tendered', tenderedCents), amount('Change', sumCents(withChange, changeCents))];
}

export function unallocatedCents({ amountCents, allocations }: Payment): number {
  return amountCents - balanceOf(allocations);
}

function allocationFigures(payment: Payment): PrintedFigure[] {
  const creditCents = unallocatedCents(payment);
  return applicable(
    ...payment.allocations.map((entry) => amount(entryTitle(entry), entry.cents)),
    isMoney(payment.method) && creditCents !== 0 && amount('Account credit', creditCents),
  );
}

/** A customer keeps a receipt as proof, so only money that changed hands is called one. */
function slipTitle({ method, amountCents, reversesPaymentId }: Payment): string {
  if (reversesPaymentId) return 'Reversal slip';
  if (!isMoney(method)) return method === 'account' ? 'Charge slip' : 'Credit slip';
  return amountCents < 0 ? 'Refund receipt' : 'Payment receipt';
}

export function paymentPrintout(
  payment: Payment & { reversed: boolean },
  customer: Pick<Customer, 'name' | 'address'> & { balanceCents: number },
  setting: PrintSetting,
): Printout {
  return {
    ...blankPrintout(setting, slipTitle(payment), payment.reversed ? 'REVERSED' : STATUS_MARKS[payment.status]),
    facts: applicable(
      fact('Date', formatDate(payment.localDate)),
      // A payment has no number, and this is enough of its id to find it by.
      fact('Reference', payment.id.slice(0, 8).toUpperCase()),
      fact('Card approval', payment.cardRef),
    ),
    customer: { name: customer.name, address: customer.address },
    figureGroups: [
      [...allocationFigures(payment), amount(paymentTitle(payment), payment.amountCents, true)],
      [...tenderFigures([payment]), amount('Current balance', customer.balanceCents)],
    ],
  };
}

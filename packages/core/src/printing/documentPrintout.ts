import { Decimal, fractionToPercent, sumCents } from '../money/decimal';
import { formatCents, formatPrice } from '../money/format';
import { shareOf } from '../payments/allocation';
import { entryTitle, paymentTitle } from '../payments/describe';
import {
  DOCUMENT_TYPE_LABELS,
  type DocumentLine,
  RETURN_REASON_LABELS,
  type SalesDocument,
  documentTitle,
} from '../records/document';
import { type Payment, isMoney } from '../records/payment';
import { termsLabel } from '../records/terms';
import { formatDate } from '../text/dates';
import { tenderFigures, unallocatedCents } from './paymentPrintout';
import {
  type PrintSetting,
  type PrintedFigure,
  type PrintedLine,
  type Printout,
  amount,
  applicable,
  blankPrintout,
  fact,
} from './printout';

/** How a document stands now. Its lines and totals come from the document alone, so they never change. */
export interface DocumentStanding {
  payments: readonly Payment[];
  dueCents: number;
  source: Pick<SalesDocument, 'type' | 'number'> | null;
}

function printedLine(line: DocumentLine): PrintedLine {
  const discount = Decimal(line.discountPct);
  return {
    code: line.itemCode,
    name: line.returnReason ? `${line.itemName} (${RETURN_REASON_LABELS[line.returnReason]})` : line.itemName,
    qty: Decimal(line.qty).toFixed(),
    unitPrice: formatPrice(line.unitPrice),
    discount: discount.eq(0) ? null : `${discount.toFixed()}%`,
    total: formatCents(line.lineTotalCents),
  };
}

function totalFigures({ type, taxRates, subtotalCents, taxCents, totalCents }: SalesDocument): PrintedFigure[] {
  const rates = taxRates.map((rate) => `${fractionToPercent(rate)}%`).join(' + ');
  return [
    amount('Subtotal', subtotalCents),
    amount(taxCents > 0 && rates ? `Tax (${rates})` : 'Tax', taxCents),
    amount(type === 'return' ? 'Total credit' : 'Total', totalCents, true),
  ];
}

/** A credit is named by where it came from or went to. */
function settledBy(payment: Payment, documentId: string): string {
  if (payment.method !== 'credit' || payment.reversesPaymentId) return paymentTitle(payment);
  const share = shareOf(payment, documentId);
  const others = payment.allocations.filter(({ cents }) => cents * share < 0).map(entryTitle);
  return `${share > 0 ? 'Credit from' : 'Applied to'} ${others.join(', ')}`;
}

function paymentGroups(document: SalesDocument, { payments, dueCents }: DocumentStanding): PrintedFigure[][] {
  const share = (payment: Payment): number => shareOf(payment, document.id);
  const approved = payments.filter((payment) => payment.status === 'approved' && share(payment) !== 0);
  const settling = approved.filter((payment) => payment.method !== 'account');
  const listed = (cents: (payment: Payment) => number): PrintedFigure[] =>
    settling.map((payment) => amount(settledBy(payment, document.id), cents(payment)));
  if (document.type === 'return') return [listed((payment) => -share(payment))];

  // The invoice is the only receipt for money that was taken with it, so it shows that money whole.
  const takenWithIt = settling.filter((payment) => payment.documentId === document.id && isMoney(payment.method));
  const shown = (payment: Payment): number => (takenWithIt.includes(payment) ? payment.amountCents : share(payment));
  const paidCents = sumCents(settling, share);
  const creditCents = sumCents(takenWithIt, unallocatedCents);
  const otherDebtsCents = sumCents(settling, shown) - paidCents - creditCents;
  // What the office or another driver took or undid is in the amount due, so the paper needs it to add up.
  const elsewhereCents = document.totalCents - paidCents - dueCents;
  const chargedCents = Math.min(sumCents(approved, share) - paidCents, dueCents);
  return [
    applicable(
      ...listed(shown),
      elsewhereCents !== 0 && amount(elsewhereCents > 0 ? 'Other payments' : 'Adjustments', elsewhereCents),
      amount('Amount due', dueCents, true),
      chargedCents > 0 && amount('Charged on account', chargedCents),
      otherDebtsCents > 0 && amount('Paid on earlier balance', otherDebtsCents),
      creditCents > 0 && amount('Account credit', creditCents),
    ),
    tenderFigures(takenWithIt.filter(({ id }) => !approved.some((other) => other.reversesPaymentId === id))),
  ];
}

export function documentPrintout(document: SalesDocument, standing: DocumentStanding, setting: PrintSetting): Printout {
  const { type, status, poNumber } = document;
  const { source } = standing;
  const statusMark = status === 'voided' ? 'VOID' : document.closedReason === null ? null : 'CLOSED';
  const takesPayments = type !== 'order' && status === 'finalized';
  return {
    ...blankPrintout(setting, documentTitle(document), statusMark),
    facts: applicable(
      fact('Date', formatDate(document.localDate)),
      type !== 'return' && fact('Terms', termsLabel(document.terms)),
      type === 'invoice' && fact('Due date', formatDate(document.dueDate)),
      fact('PO number', poNumber),
      source && fact(DOCUMENT_TYPE_LABELS[source.type], source.number),
    ),
    customer: { name: document.customerName, address: document.customerAddress },
    lines: document.lines.map(printedLine),
    figureGroups: [totalFigures(document), ...(takesPayments ? paymentGroups(document, standing) : [])].filter(
      (group) => group.length > 0,
    ),
    note: document.note,
    signature: document.signature,
  };
}

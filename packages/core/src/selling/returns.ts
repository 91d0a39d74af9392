import { RuleError } from '../errors';
import { Decimal, sumCents } from '../money/decimal';
import { type DocumentTotals, documentTotals, lineTotalCents } from '../pricing/totals';
import type { DocumentLine, SalesDocument } from '../records/document';

type Sold = Pick<SalesDocument, 'lines' | 'taxRates' | 'taxCents'>;
type Returned = Pick<SalesDocument, 'lines' | 'status' | 'taxCents'>;

export interface ReturnableLine {
  sold: DocumentLine;
  qtyLeft: string;
  centsLeft: number;
}

/** What has not yet come back of an invoice. */
export interface Returnable {
  lines: ReturnableLine[];
  taxRates: string[];
  taxableCentsBack: number;
  taxCentsBack: number;
  taxCentsLeft: number;
}

export function returnableOf(invoice: Sold, returns: readonly Returned[]): Returnable {
  const standing = returns.filter(({ status }) => status !== 'voided');
  const lines = new Map(
    invoice.lines.map((sold) => [sold.lineNo, { sold, qtyLeft: sold.qty, centsLeft: sold.lineTotalCents }]),
  );
  const back = standing.flatMap((document) => document.lines);
  for (const { sourceLineNo = 0, qty, lineTotalCents: cents } of back) {
    const line = lines.get(sourceLineNo);
    if (!line) continue;
    line.qtyLeft = Decimal(line.qtyLeft).minus(qty).toFixed();
    line.centsLeft -= cents;
  }
  const taxCentsBack = sumCents(standing, (document) => document.taxCents);
  return {
    lines: [...lines.values()],
    taxRates: invoice.taxRates,
    taxableCentsBack: sumCents(back, (line) => (line.taxable ? line.lineTotalCents : 0)),
    taxCentsBack,
    taxCentsLeft: invoice.taxCents - taxCentsBack,
  };
}

export function linesStillOut({ lines }: Returnable): ReturnableLine[] {
  return lines.filter(({ qtyLeft }) => Decimal(qtyLeft).gt(0));
}

/** True when the standing returns against an invoice bring back more than it sold, or something that it did not. */
export function overReturned(invoice: Sold, returns: readonly Returned[]): boolean {
  const soldLineNos = new Set<number | undefined>(invoice.lines.map((line) => line.lineNo));
  const neverSold = returns.some(
    ({ status, lines }) => status !== 'voided' && lines.some((line) => !soldLineNos.has(line.sourceLineNo)),
  );
  return neverSold || returnableOf(invoice, returns).lines.some(({ qtyLeft }) => Decimal(qtyLeft).lt(0));
}

export function checkReturnQuantity({ sold, qtyLeft }: ReturnableLine, qty: string): void {
  if (Decimal(qty).lte(qtyLeft)) return;
  const message = Decimal(qtyLeft).gt(0) ? `Only ${qtyLeft} of ${sold.itemName}` : `No more of ${sold.itemName}`;
  throw new RuleError(`${message} can come back on this invoice`, 'qty');
}

/** How far a credit can be from its own arithmetic: a cent per rounding, and one that earlier returns left over. */
export function leftoverLimitCents(roundings: number): number {
  return roundings === 0 ? 0 : roundings + 1;
}

function within(cents: number, target: number, distance: number): number {
  return Math.min(Math.max(cents, target - distance), target + distance);
}

interface Credit {
  /** This return's arithmetic, taken alone. */
  ownCents: number;
  /** What would make all the returns so far add up to one return of the same goods. */
  catchUpCents: number;
  centsLeft: number;
  isLast: boolean;
  roundings: number;
}

/** The last return takes the leftover. Earlier ones keep that to a cent, so a return can be checked by itself. */
function creditCents({ ownCents, catchUpCents, centsLeft, isLast, roundings }: Credit): number {
  const wanted = isLast ? centsLeft : Math.min(within(ownCents, catchUpCents, 1), centsLeft);
  return Math.max(0, within(wanted, ownCents, leftoverLimitCents(roundings)));
}

function lineCreditCents({ sold, qtyLeft, centsLeft }: ReturnableLine, qty: string): number {
  const qtyBack = Decimal(sold.qty).minus(qtyLeft).plus(qty).toFixed();
  return creditCents({
    ownCents: lineTotalCents({ ...sold, qty }),
    catchUpCents: lineTotalCents({ ...sold, qty: qtyBack }) - (sold.lineTotalCents - centsLeft),
    centsLeft,
    isLast: Decimal(qty).eq(qtyLeft),
    roundings: 1,
  });
}

/** Prices a return at its invoice's prices, discounts and rates, so that all of its returns add up to the invoice. */
export function priceReturn<Line extends DocumentLine>(
  returnable: Returnable,
  returned: readonly Line[],
): DocumentTotals & { lines: Line[] } {
  const { taxRates, taxableCentsBack, taxCentsBack, taxCentsLeft } = returnable;
  const sources = new Map(returnable.lines.map((line) => [line.sold.lineNo, line]));
  const lines = returned.map((line) => {
    const source = sources.get(line.sourceLineNo ?? 0);
    if (!source) throw new RuleError(`${line.itemName} is not on this invoice`);
    return { ...line, lineTotalCents: lineCreditCents(source, line.qty) };
  });
  const qtyNow = new Map(lines.map((line) => [line.sourceLineNo, line.qty]));
  const own = documentTotals(lines, taxRates);
  const taxableCents = taxableCentsBack + sumCents(lines, (line) => (line.taxable ? line.lineTotalCents : 0));
  const taxCents = creditCents({
    ownCents: own.taxCents,
    catchUpCents: documentTotals([{ lineTotalCents: taxableCents, taxable: true }], taxRates).taxCents - taxCentsBack,
    centsLeft: taxCentsLeft,
    isLast: returnable.lines.every(
      ({ sold, qtyLeft }) => !sold.taxable || Decimal(qtyLeft).lte(qtyNow.get(sold.lineNo) ?? 0),
    ),
    roundings: lines.some((line) => line.taxable) ? taxRates.length : 0,
  });
  return { lines, subtotalCents: own.subtotalCents, taxCents, totalCents: own.subtotalCents + taxCents };
}

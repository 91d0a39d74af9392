import { Decimal } from '../money/decimal';
import { type LineAmounts, lineTotalCents } from '../pricing/totals';
import type { DocumentLine, DocumentType } from '../records/document';
import type { PriceLevel } from '../records/master';

type ListSource = Exclude<DocumentLine['priceSource'], 'override'>;

/** An item at the price that one customer pays for it. */
export interface Quote extends Pick<DocumentLine, 'itemId' | 'itemCode' | 'itemName' | 'taxable' | 'listPrice'> {
  listSource: ListSource;
  /** Names the price level that set the price: "Wholesale +10%". */
  levelLabel?: string;
}

export interface DraftLine extends DocumentLine, Quote {
  /** The price came from a finalized document, so an override in it needs no permission. */
  agreed?: boolean;
}

export interface DraftBody {
  /** The line added or scanned last comes first; `lineNo` gives the order on paper. */
  lines: DraftLine[];
  /** Never reused, so that a removed line can always come back. */
  nextLineNo: number;
  poNumber: string | null;
  note: string | null;
  /** It stands only while the total is the one that was signed for. */
  signature: { image: string; totalCents: number } | null;
}

export interface Draft extends DraftBody {
  id: string;
  type: DocumentType;
  customerId: string;
  sourceDocumentId: string | null;
}

export type NewLine = Omit<DraftLine, 'lineNo'>;

export const BLANK_DRAFT: DraftBody = { lines: [], nextLineNo: 1, poNumber: null, note: null, signature: null };

export function isBlank({ lines, poNumber, note }: DraftBody): boolean {
  return lines.length === 0 && poNumber === null && note === null;
}

export function quotedLine(quote: Quote, qty: string, discountPct = '0'): NewLine {
  const { itemId, itemCode, itemName, taxable, listPrice, listSource, levelLabel } = quote;
  const amounts = { qty, unitPrice: listPrice, discountPct };
  return {
    ...{ itemId, itemCode, itemName, taxable, listPrice, listSource, levelLabel },
    ...amounts,
    priceSource: listSource,
    lineTotalCents: lineTotalCents(amounts),
  };
}

/** A line of a finalized document at the same price and discount, to deliver, return or correct it. */
export function agreedLine({ lineNo, ...line }: DocumentLine, qty: string): NewLine {
  return {
    ...line,
    qty,
    sourceLineNo: lineNo,
    listSource: line.priceSource === 'override' ? 'base' : line.priceSource,
    agreed: true,
    lineTotalCents: lineTotalCents({ ...line, qty }),
  };
}

/** Of one item's lines, the one that stands for its price, which free goods do not. The first wins a tie. */
export function dearestLine<Line extends LineAmounts & { itemId: string }>(
  lines: readonly Line[],
  itemId: string,
): Line | undefined {
  const net = ({ unitPrice, discountPct }: Line): Decimal => Decimal(100).minus(discountPct).times(unitPrice);
  return lines.filter((line) => line.itemId === itemId).sort((a, b) => net(b).cmp(net(a)))[0];
}

export function levelLabelOf({ name, percentAdjust }: Pick<PriceLevel, 'name' | 'percentAdjust'>): string {
  return `${name} ${percentAdjust.startsWith('-') ? percentAdjust.replace('-', '−') : `+${percentAdjust}`}%`;
}

const PRICE_REASONS: Record<DocumentLine['priceSource'], string> = {
  override: 'Override',
  customer: 'Customer price',
  levelItem: 'Level price',
  level: 'Level price',
  base: 'List price',
  lastPaid: 'Last price paid',
};

/** Why a line has its price. */
export function priceReason({ priceSource, levelLabel }: Pick<DraftLine, 'priceSource' | 'levelLabel'>): string {
  return (priceSource !== 'override' && levelLabel) || PRICE_REASONS[priceSource];
}

import { type DocumentTotals, documentTotals } from '../pricing/totals';
import type { Draft, DraftLine, Quote } from './draft';
import { type Returnable, priceReturn } from './returns';

export interface DraftFacts {
  /** What the customer pays today; none when exempt. */
  taxRates: string[];
  quotes: ReadonlyMap<string, Quote>;
  /** Only for a return against an invoice. */
  returnable: Returnable | null;
}

export interface PricedDraft extends DocumentTotals {
  lines: DraftLine[];
  taxRates: string[];
  signature: string | null;
}

function withCurrentItem(line: DraftLine, quote: Quote | undefined): DraftLine {
  const { itemCode, itemName, taxable } = quote ?? line;
  const same = itemCode === line.itemCode && itemName === line.itemName && taxable === line.taxable;
  return same ? line : { ...line, itemCode, itemName, taxable };
}

/**
 * What the editor shows and what finalizing stores. Prices stay as quoted, while names and tax are today's, except
 * on a return against an invoice, which takes everything from that invoice.
 */
export function priceDraft(draft: Draft, { taxRates, quotes, returnable }: DraftFacts): PricedDraft {
  const current = (): DocumentTotals & { lines: DraftLine[] } => {
    const lines = draft.lines.map((line) => withCurrentItem(line, quotes.get(line.itemId)));
    return { lines, ...documentTotals(lines, taxRates) };
  };
  const priced = returnable ? priceReturn(returnable, draft.lines) : current();
  return {
    ...priced,
    taxRates: returnable?.taxRates ?? taxRates,
    signature: draft.signature?.totalCents === priced.totalCents ? draft.signature.image : null,
  };
}

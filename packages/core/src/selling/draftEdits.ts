import { RuleError } from '../errors';
import { Decimal } from '../money/decimal';
import { discountEntry, priceEntry, quantityEntry } from '../money/entry';
import { documentTotals, lineTotalCents } from '../pricing/totals';
import type { ReturnReason } from '../records/document';
import { type Draft, type DraftLine, type NewLine, type Quote, quotedLine } from './draft';

export interface LineChanges {
  qty?: string;
  discountPct?: string;
  /** Null goes back to the list price. */
  overridePrice?: string | null;
  returnReason?: ReturnReason;
}

export interface RemovedLine {
  line: DraftLine;
  position: number;
}

/** Every change to the lines passes here, which checks the document's limits and clears the signature. */
function withLines(draft: Draft, lines: DraftLine[]): Draft {
  documentTotals(lines, []);
  return { ...draft, lines, signature: null };
}

function checked(entry: typeof quantityEntry, value: string, field: keyof LineChanges): string {
  const { data, error } = entry.safeParse(value);
  if (error) throw new RuleError(error.issues[0]?.message ?? error.message, field);
  return data;
}

function changedLine<Line extends NewLine>(line: Line, changes: LineChanges): Line {
  const { qty, discountPct, overridePrice, returnReason } = changes;
  const next = { ...line };
  if (qty !== undefined) next.qty = checked(quantityEntry, qty, 'qty');
  if (discountPct !== undefined) next.discountPct = checked(discountEntry, discountPct, 'discountPct');
  if (returnReason !== undefined) next.returnReason = returnReason;
  if (overridePrice !== undefined) {
    next.unitPrice = overridePrice === null ? line.listPrice : checked(priceEntry, overridePrice, 'overridePrice');
    next.priceSource = overridePrice === null ? line.listSource : 'override';
    next.agreed = false;
  }
  return { ...next, lineTotalCents: lineTotalCents(next) };
}

/** Puts the lines on top, in the order given. On a return, they take the reason that was used last. */
export function withLinesAdded(draft: Draft, added: readonly NewLine[]): Draft {
  const reason = draft.type === 'return' ? (draft.lines[0]?.returnReason ?? 'stale') : undefined;
  const numbered = added.map((line, index) => ({
    ...changedLine(line, { qty: line.qty, returnReason: line.returnReason ?? reason }),
    lineNo: draft.nextLineNo + index,
  }));
  return { ...withLines(draft, [...numbered, ...draft.lines]), nextLineNo: draft.nextLineNo + added.length };
}

export function withLineChanged(draft: Draft, lineNo: number, changes: LineChanges): Draft {
  const line = draft.lines.find((other) => other.lineNo === lineNo);
  if (!line) throw new RuleError('That line has been removed');
  const changed = changedLine(line, changes);
  if (JSON.stringify(changed) === JSON.stringify(line)) return draft;
  return withLines(
    draft,
    draft.lines.map((other) => (other === line ? changed : other)),
  );
}

/** Adds to a line and brings it to the top, where a scan can be seen to have counted. */
export function withMoreOf(draft: Draft, line: DraftLine, qty: string): Draft {
  const raised = changedLine(line, { qty: Decimal(line.qty).plus(qty).toFixed() });
  return withLines(draft, [raised, ...draft.lines.filter((other) => other !== line)]);
}

export function withLineRemoved(draft: Draft, lineNo: number): Draft {
  return withLines(
    draft,
    draft.lines.filter((line) => line.lineNo !== lineNo),
  );
}

export function withLineRestored(draft: Draft, { line, position }: RemovedLine): Draft {
  const others = draft.lines.filter((other) => other.lineNo !== line.lineNo);
  if (line.sourceLineNo !== undefined && others.some((other) => other.sourceLineNo === line.sourceLineNo)) {
    throw new RuleError(`${line.itemName} has been added again`);
  }
  return withLines(draft, [...others.slice(0, position), line, ...others.slice(position)]);
}

/** Today's quote for a line, if the line follows the price list and the two no longer agree. */
export function newerQuote(line: DraftLine, quotes: ReadonlyMap<string, Quote>): Quote | null {
  const quote = quotes.get(line.itemId);
  const followsList = line.sourceLineNo === undefined && line.priceSource === line.listSource;
  return quote && followsList && line.listSource !== 'lastPaid' && quote.listPrice !== line.listPrice ? quote : null;
}

export function withTodaysPrices(draft: Draft, quotes: ReadonlyMap<string, Quote>): Draft {
  const lines = draft.lines.map((line) => {
    const quote = newerQuote(line, quotes);
    return quote ? { ...line, ...quotedLine(quote, line.qty, line.discountPct) } : line;
  });
  return withLines(draft, lines);
}

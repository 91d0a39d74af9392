import { RuleError } from '../errors';
import { formatCents } from '../money/format';
import { documentTotals, lineTotalCents } from '../pricing/totals';
import type { SalesDocument } from '../records/document';
import { leftoverLimitCents } from './returns';

type Figures = Pick<
  SalesDocument,
  'type' | 'sourceDocumentId' | 'lines' | 'taxRates' | 'subtotalCents' | 'taxCents' | 'totalCents'
>;

function checkFigure(name: string, statedCents: number, rightCents: number, allowedCents = 0): void {
  if (Math.abs(statedCents - rightCents) <= allowedCents) return;
  throw new RuleError(`${name} is ${formatCents(statedCents)} but should be ${formatCents(rightCents)}`);
}

function checkArithmetic(stated: Figures): void {
  const { type, sourceDocumentId, lines, taxRates } = stated;
  const takesLeftover = type === 'return' && sourceDocumentId !== null;
  const allowed = (roundings: number): number => (takesLeftover ? leftoverLimitCents(roundings) : 0);
  if (new Set(lines.map((line) => line.lineNo)).size < lines.length) throw new RuleError('Two lines share a number');
  for (const line of lines) {
    const rightCents = lineTotalCents(line);
    if (rightCents !== line.lineTotalCents)
      checkFigure(`Line ${line.lineNo}`, line.lineTotalCents, rightCents, allowed(1));
  }
  const right = documentTotals(lines, taxRates);
  const taxRoundings = lines.some((line) => line.taxable) ? taxRates.length : 0;
  checkFigure('The subtotal', stated.subtotalCents, right.subtotalCents);
  checkFigure('The tax', stated.taxCents, right.taxCents, allowed(taxRoundings));
  checkFigure('The total', stated.totalCents, stated.subtotalCents + stated.taxCents);
}

/** Names the first figure that does not follow from the document's own prices and rates, or null when all do. */
export function arithmeticFault(document: Figures): string | null {
  try {
    checkArithmetic(document);
    return null;
  } catch (error) {
    if (error instanceof RuleError) return error.message;
    throw error;
  }
}

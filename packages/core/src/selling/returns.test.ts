import fc from 'fast-check';
import { expect, test } from 'vitest';

import { arithmeticFault, overReturned, priceDocument, priceReturn, returnableOf, sumCents } from '..';

function invoiceOf(lines, taxRates = []) {
  const inputs = lines.map((line) => ({ discountPct: '0', taxable: true, ...line }));
  const priced = priceDocument({ taxRates, customerTaxable: true, lines: inputs });
  const numbered = priced.lines.map((line, index) => ({ ...line, lineNo: index + 1 }));
  return { ...priced, lines: numbered, taxRates, type: 'invoice', sourceDocumentId: null };
}

/** `quantities` are by line of the invoice; 0 leaves a line out. */
function returnOf(invoice, earlier, quantities) {
  const lines = invoice.lines
    .map((line, index) => ({ ...line, sourceLineNo: line.lineNo, qty: String(quantities[index]) }))
    .filter((line) => line.qty !== '0');
  const priced = priceReturn(returnableOf(invoice, earlier), lines);
  return { ...priced, taxRates: invoice.taxRates, type: 'return', status: 'finalized', sourceDocumentId: 'invoice' };
}

const returnsOf = (invoice, visits) =>
  visits.reduce((earlier, quantities) => [...earlier, returnOf(invoice, earlier, quantities)], []);

test('the last return takes the leftover cent of the line and of the tax', () => {
  const invoice = invoiceOf([{ qty: '3', basePrice: '0.335' }], ['0.1']);
  const returns = returnsOf(invoice, [[1], [1], [1]]);
  expect([invoice.subtotalCents, invoice.taxCents]).toEqual([101, 10]);
  expect(returns.map((each) => each.subtotalCents)).toEqual([34, 34, 33]);
  expect(returns.map((each) => each.taxCents)).toEqual([3, 3, 4]);
});

test('however an invoice comes back, its returns add up to it, never exceed it, and each passes the check', () => {
  const anyLine = fc.record({
    basePrice: fc.integer({ min: 0, max: 30_000 }).map((tenThousandths) => `${tenThousandths}e-4`),
    discountPct: fc.constantFrom('0', '5', '33.333'),
    taxable: fc.boolean(),
  });
  const anyVisit = fc.array(fc.nat(3), { minLength: 3, maxLength: 3 }).filter((visit) => visit.some(Boolean));
  fc.assert(
    fc.property(
      fc.array(anyLine, { minLength: 3, maxLength: 3 }),
      fc.array(anyVisit, { maxLength: 40, size: 'max' }),
      fc.subarray(['0.08', '0.04', '0.02375']),
      (lines, drawn, rates) => {
        const visits = [[1, 1, 1], ...drawn];
        const sold = lines.map((line, index) => ({ ...line, qty: String(sumCents(visits, (visit) => visit[index])) }));
        const invoice = invoiceOf(sold, rates);
        const returns = returnsOf(invoice, visits);
        expect(sumCents(returns, (each) => each.subtotalCents)).toBe(invoice.subtotalCents);
        expect(sumCents(returns, (each) => each.taxCents)).toBe(invoice.taxCents);
        expect(returns.filter((each) => each.taxCents < 0 || arithmeticFault(each))).toEqual([]);
        expect(overReturned(invoice, returns)).toBe(false);
      },
    ),
    { numRuns: 200 },
  );
});

test('over-returning counts standing returns only, and lines that the invoice never had', () => {
  const invoice = invoiceOf([{ qty: '3', basePrice: '9' }]);
  const two = returnOf(invoice, [], [2]);
  expect(overReturned(invoice, [two, two])).toBe(true);
  expect(overReturned(invoice, [two, { ...two, status: 'voided' }])).toBe(false);
  expect(overReturned(invoice, [{ ...two, lines: [{ ...two.lines[0], sourceLineNo: 7 }] }])).toBe(true);
});

test('the arithmetic check names the wrong figure, and allows a leftover only against an invoice', () => {
  const right = invoiceOf([{ qty: '3', basePrice: '11' }], ['0.08']);
  const lineOff = (cents) => ({
    ...right,
    lines: [{ ...right.lines[0], lineTotalCents: 3300 + cents }],
    subtotalCents: 3300 + cents,
    totalCents: 3564 + cents,
  });
  const againstInvoice = { type: 'return', sourceDocumentId: 'invoice' };
  expect(arithmeticFault(right)).toBeNull();
  expect(arithmeticFault(lineOff(1))).toBe('Line 1 is $33.01 but should be $33.00');
  expect(arithmeticFault({ ...lineOff(1), type: 'return' })).toMatch('Line 1');
  expect(arithmeticFault({ ...lineOff(1), ...againstInvoice })).toBeNull();
  expect(arithmeticFault({ ...lineOff(3), ...againstInvoice })).toMatch('Line 1');
  expect(arithmeticFault({ ...right, subtotalCents: 3301 })).toMatch('The subtotal');
  expect(arithmeticFault({ ...right, taxCents: 265, totalCents: 3565 })).toMatch('The tax');
  expect(arithmeticFault({ ...right, totalCents: 3563, ...againstInvoice })).toMatch('The total');
  expect(arithmeticFault({ ...right, lines: [{ ...right.lines[0], qty: '0' }] })).toMatch('Quantity');
  expect(arithmeticFault({ ...right, lines: [right.lines[0], right.lines[0]] })).toMatch('share a number');
});

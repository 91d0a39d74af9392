import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { formatPrice, priceDocument, taxRatesFor } from '..';

const line = (qty, basePrice, more = {}) => ({ qty, basePrice, discountPct: '0', taxable: true, ...more });
const price = (lines, taxRates = [], customerTaxable = true) => priceDocument({ lines, taxRates, customerTaxable });

describe('figures', () => {
  test.each([
    ['10', '1.01', '5', 960],
    ['30', '21.05', '5', 59993],
    ['2.25', '64.22', '0', 14450],
    ['2.25', '64.22', '100', 0],
  ])('%s × %s less %s percent is %i cents', (qty, basePrice, discountPct, cents) => {
    expect(price([line(qty, basePrice, { discountPct })]).totalCents).toBe(cents);
  });

  test.each([
    ['8,180.00 at 9.975%', ['8180'], ['0.09975'], 81596],
    ['three lines of 1.05 at 8%', ['1.05', '1.05', '1.05'], ['0.08'], 25],
    ['69.62 in a group of 4% and 2%', ['69.62'], ['0.04', '0.02'], 417],
  ])('the tax on %s', (_, prices, rates, cents) => {
    expect(
      price(
        prices.map((each) => line('1', each)),
        rates,
      ).taxCents,
    ).toBe(cents);
  });

  test('3 at 10.00 on a +10% level, taxed at 8%', () => {
    expect(price([line('3', '10.00', { percentAdjust: '10' })], ['0.08'])).toMatchObject({
      lines: [{ unitPrice: '11', lineTotalCents: 3300 }],
      subtotalCents: 3300,
      taxCents: 264,
      totalCents: 3564,
    });
  });

  test('a level price keeps its decimals, on the line and on paper', () => {
    const [priced] = price([line('100', '1.99', { percentAdjust: '10' })]).lines;
    expect(priced).toMatchObject({ unitPrice: '2.189', lineTotalCents: 21890 });
    expect(formatPrice(priced.unitPrice)).toBe('$2.189');
  });
});

test.each([
  [{ overridePrice: '0', customerPrice: '7', levelPrice: '8', percentAdjust: '10' }, '0', 'override', '7'],
  [{ customerPrice: '0', levelPrice: '8', percentAdjust: '10' }, '0', 'customer', '0'],
  [{ levelPrice: '8', percentAdjust: '10' }, '8', 'levelItem', '8'],
  [{ percentAdjust: '-2.5' }, '9.75', 'level', '9.75'],
  [{}, '10', 'base', '10'],
])('%j gives %s from %s', (prices, unitPrice, priceSource, listPrice) => {
  expect(price([line('1', '10.00', prices)]).lines[0]).toMatchObject({ unitPrice, priceSource, listPrice });
});

test('a customer pays no rate when exempt, else its own, else the company’s', () => {
  expect(taxRatesFor({ taxable: false, taxRates: ['0.05'] }, '0.08')).toEqual([]);
  expect(taxRatesFor({ taxable: true, taxRates: ['0.04', '0.02'] }, '0.08')).toEqual(['0.04', '0.02']);
  expect(taxRatesFor({ taxable: true, taxRates: null }, '0.08')).toEqual(['0.08']);
});

test.each([
  [[line('0', '1')], 'Quantity must be more than 0'],
  [[line('1', '1', { discountPct: '101' })], 'Discount must be between 0 and 100'],
  [[line('1', '1', { overridePrice: '-1' })], 'Price must be 0 or more'],
  [[line('1000', '100000')], 'less than 100,000,000'],
  [Array(1001).fill(line('1', '1')), 'at most 1,000 lines'],
])('refusal %# names its cause', (lines, message) => {
  expect(() => price(lines)).toThrow(message);
});

describe('for any document', () => {
  // Figures are drawn as scaled integers, so that BigInt can check them without the decimal library.
  const decimal = (scaled, places) => `${scaled}e-${places}`;
  const halfUp = (value, places) => (value + 5n * 10n ** BigInt(places - 1)) / 10n ** BigInt(places);
  const upTo = (max, min = 0n) => fc.bigInt({ min, max });
  const anyLine = fc.record({
    qty: fc.oneof(
      upTo(500_000n, 1n),
      upTo(40n, 1n).map((quarters) => quarters * 250n),
    ),
    base: fc.oneof(
      upTo(50_000_000n),
      upTo(9_999n).map((cents) => cents * 1000n),
    ),
    adjust: fc.oneof(fc.constant(0n), upTo(20_000n, -10_000n)),
    discount: fc.oneof(upTo(100_000n), fc.constantFrom(0n, 5_000n, 50_000n)),
    taxable: fc.boolean(),
  });
  const anyDocument = [fc.array(anyLine, { maxLength: 20 }), fc.array(upTo(20_000n), { maxLength: 3 })] as const;
  const priceDrawn = (lines, rates, customerTaxable = true) =>
    price(
      lines.map(({ qty, base, adjust, discount, taxable }) =>
        line(decimal(qty, 3), decimal(base, 5), {
          percentAdjust: decimal(adjust, 2),
          discountPct: decimal(discount, 3),
          taxable,
        }),
      ),
      rates.map((rate) => decimal(rate, 5)),
      customerTaxable,
    );
  const sum = (values) => values.reduce((total, value) => total + value, 0n);

  test('every figure equals integer arithmetic’s', () => {
    fc.assert(
      fc.property(...anyDocument, (lines, rates) => {
        const cents = lines.map((each) =>
          halfUp(each.qty * each.base * (10_000n + each.adjust) * (100_000n - each.discount), 15),
        );
        const taxed = sum(cents.filter((_, index) => lines[index].taxable));
        const tax = sum(rates.map((rate) => halfUp(taxed * rate, 5)));
        const priced = priceDrawn(lines, rates);
        expect(priced.lines.map((each) => each.lineTotalCents)).toEqual(cents.map(Number));
        expect([priced.subtotalCents, priced.taxCents, priced.totalCents]).toEqual(
          [sum(cents), tax, sum(cents) + tax].map(Number),
        );
      }),
      { numRuns: 500 },
    );
  });

  test('the order of lines changes no total, and an exempt customer pays the subtotal', () => {
    fc.assert(
      fc.property(...anyDocument, (lines, rates) => {
        const { subtotalCents, totalCents } = priceDrawn(lines, rates);
        expect(priceDrawn([...lines].reverse(), rates).totalCents).toBe(totalCents);
        expect(priceDrawn(lines, rates, false)).toMatchObject({ taxCents: 0, totalCents: subtotalCents });
      }),
    );
  });
});

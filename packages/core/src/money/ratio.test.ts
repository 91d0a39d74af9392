import fc from 'fast-check';
import { expect, test } from 'vitest';

import { Decimal } from './decimal';
import { ratioOf, roundedQuotient } from './ratio';

test.each([
  ['12.50', 1250n, 100n],
  ['007', 7n, 1n],
  ['-.5', -5n, 10n],
  ['25e-3', 25n, 1000n],
])('%s is read exactly', (decimal, numerator, denominator) => {
  expect(ratioOf(decimal)).toEqual({ numerator, denominator });
});

test.each(['', ' 1', '0x10', '1.2.3'])('"%s" is not a number', (text) => {
  expect(() => ratioOf(text)).toThrow('Invalid number');
});

test('a product rounds as the decimal library rounds it', () => {
  const decimal = fc.oneof(fc.stringMatching(/^\d{1,7}(\.\d{1,15})?$/), fc.constantFrom('0.5', '2.5', '1', '3'));
  fc.assert(
    fc.property(decimal, decimal, (one, other) => {
      const [a, b] = [ratioOf(one), ratioOf(other)];
      expect(roundedQuotient(a.numerator * b.numerator, a.denominator * b.denominator)).toBe(
        Number(Decimal(one).times(other).toFixed(0, Decimal.roundHalfUp)),
      );
    }),
    { numRuns: 2_000 },
  );
});

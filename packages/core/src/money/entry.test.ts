import { expect, test } from 'vitest';

import { amountEntry, discountEntry, percentAdjustEntry, priceEntry, quantityEntry, taxRateEntry } from './entry';

const ENTRIES = {
  quantity: quantityEntry,
  price: priceEntry,
  discount: discountEntry,
  rate: taxRateEntry,
  adjustment: percentAdjustEntry,
  amount: amountEntry('Amount', 'positive'),
};

test.each([
  ['quantity', ' 3 ', '3'],
  ['quantity', '2,25', '2.25'],
  ['quantity', '.5', '0.5'],
  ['quantity', '4.', '4'],
  ['quantity', '0,125', '0.125'],
  ['quantity', '99999.999', '99999.999'],
  ['price', '$1,234.50', '1234.5'],
  ['price', '0', '0'],
  ['price', '999999.99999', '999999.99999'],
  ['discount', '100%', '100'],
  ['rate', '9.975', '0.09975'],
  ['adjustment', '−2.5', '-2.5'],
  ['adjustment', '+10', '10'],
  ['amount', '1,000,000', 100_000_000],
  ['amount', '109.74', 10974],
])('a %s typed as "%s" is %s', (entry, typed, value) => {
  expect(ENTRIES[entry].parse(typed)).toBe(value);
});

test.each([
  ['quantity', '', 'Quantity is required'],
  ['quantity', '0', 'Quantity must be more than 0 and less than 100,000'],
  ['quantity', '-2', 'Quantity must be more than 0 and less than 100,000'],
  ['quantity', '100000', 'Quantity must be more than 0 and less than 100,000'],
  ['quantity', '1.0005', 'Quantity can have at most 3 decimals'],
  ['quantity', '1e3', 'Quantity must be a number'],
  ['quantity', '1,000', '1,000 can be read two ways. Type 1000 or 1.000'],
  ['quantity', '0123456789012', 'That looks like a barcode, not a quantity'],
  ['quantity', '00001234', 'That looks like a barcode, not a quantity'],
  ['price', '-0.01', 'Price must be 0 or more and less than 1,000,000'],
  ['price', '1000000', 'Price must be 0 or more and less than 1,000,000'],
  ['price', '1.000001', 'Price can have at most 5 decimals'],
  ['price', '10%', 'Price must be a number'],
  ['discount', '$5', 'Discount is a percent, not dollars'],
  ['discount', '101', 'Discount must be between 0 and 100'],
  ['rate', '8.0001', 'Tax rate can have at most 3 decimals'],
  ['amount', '1.005', 'Amount can have at most 2 decimals'],
  ['amount', '100000000', 'Amount must be more than 0 and less than 100,000,000'],
])('a %s typed as "%s" is refused', (entry, typed, message) => {
  expect(ENTRIES[entry].safeParse(typed).error.issues.map((issue) => issue.message)).toEqual([message]);
});

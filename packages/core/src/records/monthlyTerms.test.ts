import { expect, test } from 'vitest';

import { dueDateOf, monthlyTerms } from './terms';

test.each([
  ['2027-01-06', 25, 5, '2027-01-25'],
  ['2027-01-19', 25, 5, '2027-01-25'],
  ['2027-01-20', 25, 5, '2027-02-25'],
  ['2027-01-26', 25, 0, '2027-02-25'],
  ['2027-12-29', 1, 5, '2028-02-01'],
  ['2027-01-31', 31, 0, '2027-02-28'],
  ['2028-02-10', 30, 0, '2028-02-29'],
])('a sale on %s, due on day %i unless that is within %i days, is due %s', (date, dueDay, days, due) => {
  expect(dueDateOf(date, days, monthlyTerms('Monthly', dueDay))).toBe(due);
});

test('other terms count days', () => {
  expect(dueDateOf('2027-01-06', 60, 'Net 60')).toBe('2027-03-07');
  expect(monthlyTerms('Statement', 22)).toBe('Statement (due on the 22nd)');
});

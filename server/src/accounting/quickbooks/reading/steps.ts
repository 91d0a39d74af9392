import { customers, deletedEntries, items, priceLevels, setup } from './listSteps';
import { balances, deletedTransactions, openCredits, openInvoices, sweep, witnesses } from './transactionSteps';

/** The steps that read what has changed are named after their query, under which their watermark is kept. */
export const CHANGE_STEPS = {
  PriceLevel: priceLevels,
  Customer: customers,
  Item: items,
  Invoice: sweep('Invoice'),
  CreditMemo: sweep('CreditMemo'),
  ReceivePayment: sweep('ReceivePayment'),
  Check: sweep('Check'),
  SalesOrder: sweep('SalesOrder'),
};

export const READ_STEPS = {
  setup,
  ...CHANGE_STEPS,
  deletedEntries,
  deletedTransactions,
  witnesses,
  balances,
  openInvoices,
  openCredits,
};

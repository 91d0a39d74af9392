import { Decimal } from '@route-sales/core';

import type { CompanySetup } from '../lists';

function rateKey(rates: readonly string[]): string {
  const charged = rates.map((rate) => Decimal(rate).toFixed()).filter((rate) => rate !== '0');
  return charged.sort().join();
}

/** A tax item that charges these rates: the customer's own if it does, else the company's, else any. */
export function taxItemCharging(setup: CompanySetup, rates: readonly string[], ownRef = ''): string | undefined {
  const charging = setup.taxItems.filter((item) => rateKey(item.rates) === rateKey(rates));
  const usual = [ownRef, setup.salesTax?.itemRef].find((wanted) => charging.some(({ listId }) => listId === wanted));
  return usual ?? charging.find(({ active }) => active)?.listId;
}

/** A record's own code is kept when it agrees, since the office may report exempt sales by code. */
export function taxCodeFor(setup: CompanySetup, taxable: boolean, ownRef = ''): string | undefined {
  if (!setup.salesTax) return undefined;
  if (setup.taxCodes.some((code) => code.listId === ownRef && code.taxable === taxable)) return ownRef;
  return taxable ? setup.salesTax.taxableRef : setup.salesTax.exemptRef;
}

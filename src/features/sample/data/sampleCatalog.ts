import {
  type Catalog,
  type Customer,
  type Item,
  STANDARD_TERMS,
  checkDigitOf,
  foldText,
  newCustomer,
  newItem,
} from '@route-sales/core';

import type { DataContext } from '@/services/database/database';

import { SAMPLE_ITEMS, SAMPLE_LEVELS, SAMPLE_ROUTES, SAMPLE_STOPS } from './sampleLists';

export type SampleCatalog = Required<Catalog>;

/** A UPC-A that starts with 4 is for use inside one company, so no real product has it. */
function barcodeOf(code: string): string {
  const digits = `47100000${code.slice(-3)}`;
  return digits + checkDigitOf(digits);
}

export function sampleCatalog({ newId, now }: DataContext): SampleCatalog {
  const updatedAt = now().toISOString();
  const routes = SAMPLE_ROUTES.map((name) => ({ id: newId(), name, active: true }));
  const priceLevels = Object.entries(SAMPLE_LEVELS).map(([name, percentAdjust]) => {
    return { id: newId(), externalRef: null, name, percentAdjust, active: true };
  });
  const items = SAMPLE_ITEMS.flatMap(({ category, taxable, items: rows }) =>
    rows.map(([code, name, basePrice]): Item => {
      return newItem({ id: newId(), code, barcode: barcodeOf(code), name, category, basePrice, taxable, updatedAt });
    }),
  );
  const stops = routes.flatMap((route, routeNo) =>
    (SAMPLE_STOPS[routeNo] ?? []).map((stop, place) => ({ ...stop, id: newId(), routeId: route.id, place })),
  );
  const customers = stops.map(({ id, name, street, at: [lat, lng], terms, routeId, ...stop }, index): Customer => {
    return newCustomer({
      ...{ id, name, lat, lng, terms, routeId, updatedAt },
      address: `${street}, Boise, ID`,
      email: `${foldText(name).split(' ').slice(0, 2).join('.')}@example.com`,
      phone: `208-555-0${111 + index}`,
      stopOrder: stop.place + 1,
      priceLevelId: priceLevels.find((level) => level.name === stop.level)?.id ?? null,
      termsDays: STANDARD_TERMS[terms].days,
      creditLimitCents: stop.creditLimitCents ?? 0,
      taxable: !stop.exempt,
    });
  });
  const customerPrices = stops.flatMap(({ id: customerId, prices }) =>
    items.flatMap(({ id: itemId, code }) => (prices?.[code] ? [{ customerId, itemId, price: prices[code] }] : [])),
  );
  return { routes, priceLevels, customers, items, customerPrices };
}

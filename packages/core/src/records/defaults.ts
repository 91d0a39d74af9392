import { COMPANY_ROW_ID, type Company, type Customer, type Item } from './master';

export function newCompany(fields: Pick<Company, 'name'> & Partial<Company>): Company {
  return {
    id: COMPANY_ROW_ID,
    address: '',
    phone: null,
    email: null,
    taxRate: '0',
    lockedPriceOverride: null,
    lockedRequireSignature: null,
    ...fields,
  };
}

export function newCustomer(fields: Pick<Customer, 'id' | 'name' | 'updatedAt'> & Partial<Customer>): Customer {
  return {
    externalRef: null,
    code: null,
    address: '',
    lat: null,
    lng: null,
    email: null,
    phone: null,
    routeId: null,
    stopOrder: 0,
    priceLevelId: null,
    terms: 'cod',
    termsDays: 0,
    creditLimitCents: 0,
    openingBalanceCents: 0,
    taxable: true,
    taxRates: null,
    active: true,
    ...fields,
  };
}

export function newItem(fields: Pick<Item, 'id' | 'code' | 'name' | 'basePrice' | 'updatedAt'> & Partial<Item>): Item {
  return { externalRef: null, barcode: null, category: null, taxable: true, active: true, ...fields };
}

/** A new server's company has this name until an admin gives the real one. */
export const UNNAMED_COMPANY = 'My Company';

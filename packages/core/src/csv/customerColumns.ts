import type { Layout } from './headers';

// prettier-ignore
const HEADERS = {
  code: ['code', 'customer code', 'customer no', 'customer id', 'cust no', 'account no', 'account code'],
  name: ['name', 'customer', 'customer name', 'customer full name', 'company name', 'company', 'business name',
    'store name', 'store', 'account name', 'client', 'client name'],
  address: ['address', 'delivery address', 'shipping address', 'ship to', 'street address', 'street', 'address 1',
    'address line 1', 'street 1', 'billing address', 'bill to', 'addr'],
  address2: ['address 2', 'address line 2', 'street 2'],
  city: ['city', 'town'],
  state: ['state', 'province', 'state/province'],
  zip: ['zip', 'zip code', 'postal code', 'postcode'],
  shipTo1: ['ship to 1'], shipTo2: ['ship to 2'], shipTo3: ['ship to 3'], shipTo4: ['ship to 4'], shipTo5: ['ship to 5'],
  billTo1: ['bill to 1'], billTo2: ['bill to 2'], billTo3: ['bill to 3'], billTo4: ['bill to 4'], billTo5: ['bill to 5'],
  email: ['email', 'email address', 'main email', 'mail'],
  phone: ['phone', 'phone no', 'main phone', 'telephone', 'tel', 'work phone', 'phone numbers', 'mobile'],
  route: ['route', 'route name', 'route no'],
  stopOrder: ['stop order', 'stop', 'stop no', 'stop sequence', 'sequence', 'seq'],
  priceLevel: ['price level', 'price list', 'price tier'],
  terms: ['terms', 'payment terms', 'credit terms'],
  creditLimit: ['credit limit', 'limit'],
  openingBalance: ['opening balance', 'starting balance', 'beginning balance'],
  taxable: ['taxable', 'is taxable', 'sales tax code', 'tax code'],
  lat: ['lat', 'latitude'],
  lng: ['lng', 'longitude', 'lon', 'long'],
  active: ['active', 'is active', 'active status'],
};

export type CustomerColumn = keyof typeof HEADERS;

export const CUSTOMER_LAYOUT: Layout<CustomerColumn> = {
  headers: HEADERS,
  required: [['name', 'code']],
  numbers: ['creditLimit', 'openingBalance'],
  foreign: [{ headers: ['price', 'unitprice', 'barcode', 'upc', 'sku', 'itemcode'], kind: 'items or customer prices' }],
};

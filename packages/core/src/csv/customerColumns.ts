import { ADDRESS_HEADERS } from './addressCells';
import { type Layout, STATUS_HEADERS } from './headers';

// prettier-ignore
const HEADERS = {
  code: ['code', 'customer code', 'customer no', 'customer id', 'cust no', 'cust id', 'account no', 'acct no',
    'account code'],
  name: ['name', 'customer', 'customer name', 'customer full name', 'company name', 'company', 'business name',
    'store name', 'store', 'account name', 'client', 'client name', 'cust name'],
  ...ADDRESS_HEADERS,
  email: ['email', 'email address', 'main email', 'mail'],
  phone: ['phone', 'phone no', 'main phone', 'telephone', 'tel', 'work phone', 'phone numbers', 'phone 1', 'mobile'],
  route: ['route', 'route name', 'route no', 'rte', 'rte no'],
  stopOrder: ['stop order', 'stop', 'stop no', 'stop sequence', 'sequence', 'seq'],
  priceLevel: ['price level', 'price list', 'price tier'],
  terms: ['terms', 'payment terms', 'credit terms'],
  creditLimit: ['credit limit', 'limit'],
  openingBalance: ['opening balance', 'starting balance', 'beginning balance'],
  lat: ['lat', 'latitude'],
  lng: ['lng', 'longitude', 'lon', 'long'],
  ...STATUS_HEADERS,
};

export type CustomerColumn = keyof typeof HEADERS;

export const CUSTOMER_LAYOUT: Layout<CustomerColumn> = {
  headers: HEADERS,
  required: [['name', 'code']],
  numbers: ['creditLimit', 'openingBalance'],
  foreign: [{ headers: ['price', 'unitprice', 'barcode', 'upc', 'sku', 'itemcode'], kind: 'items or customer prices' }],
};

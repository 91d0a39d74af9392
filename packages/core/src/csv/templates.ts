import type { ImportKind } from './catalog';
import { csvText } from './csvText';

const HEADERS: Record<ImportKind, string> = {
  customers:
    'name,address,email,phone,route,terms,creditLimit,code,priceLevel,taxable,stopOrder,openingBalance,lat,lng',
  items: 'code,barcode,name,category,price,taxable',
  prices: 'customer,itemCode,price',
};

/** The header row alone, so that no example row is imported by mistake. */
export function csvTemplate(kind: ImportKind): string {
  return csvText([HEADERS[kind].split(',')]);
}

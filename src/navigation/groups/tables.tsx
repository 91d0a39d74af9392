import type { ReactElement } from 'react';

export type TablesParams = {
  CustomerEdit: { customerId?: string; routeId?: string } | undefined;
  ItemEdit: { itemId?: string; barcode?: string } | undefined;
  Routes: undefined;
  PriceLevels: undefined;
  CustomerPrices: { customerId: string };
  Company: undefined;
};

export function tablesScreens(): ReactElement {
  return <></>;
}

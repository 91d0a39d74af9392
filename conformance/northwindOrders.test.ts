import { Decimal } from '@route-sales/core';
import { addCustomer, addItem } from '@tests/phone';
import { sell } from '@tests/selling';
import { startServer } from '@tests/server';
import { syncedPhone } from '@tests/syncedPhone';
import { expect, onTestFinished, test } from 'vitest';

import { setPreferences } from '@/features/settings/data/preferences';
import { runSync } from '@/features/sync/data/runSync';

import { outsideRows } from './outsideData';

test('all 830 Northwind orders total 1,265,793.29 on the server', async () => {
  const server = await startServer();
  onTestFinished(() => server.stop());
  const phone = await syncedPhone(server);
  await setPreferences(phone, { allowPriceOverride: true });
  const ids = {};
  for (const { customerID, companyName } of outsideRows('northwind/customers.csv')) {
    ids[customerID] = (await addCustomer(phone, { name: companyName, taxable: false })).id;
  }
  for (const { productID, productName, unitPrice } of outsideRows('northwind/products.csv')) {
    ids[productID] = (await addItem(phone, { name: productName, basePrice: unitPrice })).id;
  }
  const details = outsideRows('northwind/order_details.csv');
  for (const { orderID, customerID } of outsideRows('northwind/orders.csv')) {
    const lines = details
      .filter((line) => line.orderID === orderID)
      .map((line) => ({
        itemId: ids[line.productID],
        qty: line.quantity,
        overridePrice: line.unitPrice,
        discountPct: Decimal(line.discount).times(100).toFixed(),
      }));
    await sell(phone, { type: 'order', customerId: ids[customerID], lines });
  }
  await runSync(phone);
  const held = await server.store.db.selectFrom('documents').select('totalCents').execute();
  expect([held.length, held.reduce((sum, { totalCents }) => sum + totalCents, 0)]).toEqual([830, 126_579_329]);
});

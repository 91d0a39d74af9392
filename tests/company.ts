import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';

import { runSync } from '@/features/sync/data/runSync';

import { aCustomer, anItem } from './phone';
import { sell } from './selling';
import { startServer } from './server';
import { syncedPhone } from './syncedPhone';

/** A server with one route, one customer on it and one item, and a phone that has synced. */
export async function aCompany(serverOptions = {}) {
  const server = await startServer(serverOptions);
  onTestFinished(() => server.stop());
  const route = { id: randomUUID(), name: 'North', active: true };
  const [customer, item] = [aCustomer({ routeId: route.id }), anItem()];
  await server.save('routes', [route]);
  await server.save('customers', [customer]);
  await server.save('items', [item]);
  const phone = await syncedPhone(server);
  const sellOn = (on, type = 'invoice') =>
    sell(on, { type, customerId: customer.id, lines: [{ itemId: item.id, qty: 1 }] });
  return { server, route, customer, item, phone, sellOn };
}

export async function syncEach(...phones) {
  for (const phone of phones) await runSync(phone);
}

/** The given columns of a table, on a phone or on the server. */
export function rowsOf(side, table, ...columns): Promise<any[]> {
  const query = (db) => db.selectFrom(table).select(columns).orderBy(columns[0]).execute();
  return side.store ? query(side.store.db) : side.database.read(query);
}

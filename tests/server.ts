import { newCompany } from '@route-sales/core';
import { randomUUID } from 'node:crypto';
import pg from 'pg';

import { addUser } from '../server/src/auth/users';
import { openStore } from '../server/src/database/store';
import { buildApp } from '../server/src/http/app';
import { addLicense } from '../server/src/licenses/licenses';
import { saveMaster } from '../server/src/records/master';

export const PASSWORD = 'correct horse battery';
export const ADMIN = 'office@example.com';
export const DRIVER = 'driver@example.com';

/** An empty database: SQLite, or PostgreSQL when TEST_POSTGRES_URL names a server. */
export async function emptyDatabase() {
  const serverUrl = process.env.TEST_POSTGRES_URL;
  if (!serverUrl) return { sqlitePath: ':memory:' };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  return { postgresUrl: new URL(name, serverUrl).href };
}

/** The real server on loopback, with a company at 8% tax, an admin, a driver and a license. */
export async function startServer({ location = undefined, now = undefined, ...appOptions } = {}) {
  const store = await openStore(location ?? (await emptyDatabase()), now);
  await store.write((change) =>
    saveMaster(change, 'company', [newCompany({ name: 'Test Distributing', taxRate: '0.08' })]),
  );
  const [admin, driver] = await Promise.all([
    addUser(store, { email: ADMIN, role: 'admin', routeId: null }, PASSWORD),
    addUser(store, { email: DRIVER, role: 'driver', routeId: null }, PASSWORD),
  ]);
  const licenseKey = await addLicense(store, { validUntil: '2999-12-31', premium: false });
  const app = await buildApp(store, appOptions);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return {
    url,
    app,
    store,
    admin,
    driver,
    licenseKey,
    save: (kind, records) => store.write((change) => saveMaster(change, kind, records)),
    async stop() {
      app.server.closeAllConnections();
      await app.close();
      await store.close();
    },
  };
}

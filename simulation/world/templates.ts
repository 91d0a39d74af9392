import { newCompany } from '@route-sales/core';
import { openSqliteFile } from '@route-sales/sql/node';
import path from 'node:path';

import { openDatabase } from '@/services/database/database';

import { addUser } from '../../server/src/auth/users';
import { openStore } from '../../server/src/database/store';
import { addLicense } from '../../server/src/licenses/licenses';
import { saveMaster } from '../../server/src/records/master';

export const FIRST_MORNING = Date.UTC(2026, 2, 2, 13);
export const COMPANY = { name: 'Test Distributing', taxRate: '0.08' };
export const PASSWORD = 'correct horse battery';
export const ROUTES = [1, 2].map((n) => ({
  id: `${n}0000000-0000-4000-8000-000000000000`,
  name: `Route ${n}`,
  active: true,
}));
export const USERS = [
  { email: 'office@example.com', role: 'admin', routeId: ROUTES[0].id },
  { email: 'manager@example.com', role: 'admin', routeId: null },
  { email: 'first@example.com', role: 'driver', routeId: ROUTES[0].id },
  { email: 'second@example.com', role: 'driver', routeId: ROUTES[1].id },
] as const;

/** Migrated databases, which every schedule starts from a copy of. */
export interface Templates {
  server: string;
  phone: string;
  licenseKey: string;
}

export async function makeTemplates(folder: string): Promise<Templates> {
  const [server, phone] = ['server', 'phone'].map((name) => path.join(folder, `${name}-template.db`));
  await (await openDatabase(openSqliteFile(phone))).close();
  const store = await openStore({ sqlitePath: server }, () => new Date(FIRST_MORNING));
  await store.write(async (change) => {
    await saveMaster(change, 'company', [newCompany(COMPANY)]);
    await saveMaster(change, 'routes', ROUTES);
  });
  for (const user of USERS) await addUser(store, user, PASSWORD);
  const licenseKey = await addLicense(store, { validUntil: '2999-12-31', premium: true });
  await store.close();
  return { server, phone, licenseKey };
}

import { newCustomer, newItem } from '@route-sales/core';
import { openSqliteFile } from '@route-sales/sql/node';
import { randomUUID } from 'node:crypto';

import { saveMaster } from '@/features/records/data/masterRecords';
import { startDay } from '@/features/route/data/openDay';
import { setUpStandalone } from '@/features/setup/data/standalone';
import { type DataContext, openDatabase } from '@/services/database/database';

/** A fresh install of the phone's data layer, on real SQLite. */
export async function freshPhone({
  file = openSqliteFile(':memory:'),
  now = () => new Date(),
} = {}): Promise<DataContext> {
  return { database: await openDatabase(file), now, newId: randomUUID };
}

/** Standalone, with tax 8%, prefix R07 and a day open on 50.00. */
export async function sellingPhone(options = {}) {
  const phone = await freshPhone(options);
  await setUpStandalone(phone, { name: 'Test Distributing', taxRate: '0.08', prefix: 'R07' });
  await startDay(phone, { routeId: null, openingCashCents: 5000 });
  return phone;
}

export function aCustomer(fields = {}) {
  return newCustomer({ id: randomUUID(), name: 'Corner Market', updatedAt: new Date().toISOString(), ...fields });
}

export function anItem(fields = {}) {
  const id = randomUUID();
  return newItem({
    id,
    code: id.slice(0, 8),
    name: 'Cola',
    basePrice: '10',
    updatedAt: new Date().toISOString(),
    ...fields,
  });
}

export async function addMaster(phone, kind, record) {
  await phone.database.write((tx) => saveMaster(tx, kind, [record]));
  return record;
}

export const addCustomer = (phone, fields = {}) => addMaster(phone, 'customers', aCustomer(fields));
export const addItem = (phone, fields = {}) => addMaster(phone, 'items', anItem(fields));

/** A SQLite file whose nth call from `failAt(n)` onwards fails once, for all-or-nothing tests. */
export function faultyFile() {
  const real = openSqliteFile(':memory:');
  let callsLeft = Infinity;
  return {
    file: {
      ...real,
      run: (sql, parameters) =>
        --callsLeft === 0 ? Promise.reject(new Error('disk I/O error')) : real.run(sql, parameters),
    },
    failAt: (call) => void (callsLeft = call),
  };
}

import { RuleError } from '@route-sales/core';
import { existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';

import { type Store, type StoreLocation, openStore } from '../database/store';

/** Opens the company's database for the length of one command. */
export type WithStore = <T>(work: (store: Store) => Promise<T>) => Promise<T>;

export const SQLITE_FILE = 'route-sales.db';

function dataFolder(): string {
  return path.resolve(process.env.ROUTE_SALES_DATA || 'data');
}

function storeLocation(): StoreLocation {
  if (process.env.DATABASE_URL) return { postgresUrl: process.env.DATABASE_URL };
  mkdirSync(dataFolder(), { recursive: true, mode: 0o700 });
  const sqlitePath = path.join(dataFolder(), SQLITE_FILE);
  // A command run from the wrong folder would otherwise seem to have changed the server's data.
  if (!existsSync(sqlitePath))
    console.error(`Starting a new database in ${dataFolder()}. ROUTE_SALES_DATA names another folder.`);
  return { sqlitePath };
}

export const withStore: WithStore = async (work) => {
  const location = storeLocation();
  const store = await openStore(location).catch(({ message, code }: NodeJS.ErrnoException) => {
    // The URL itself may hold a password.
    const database = 'sqlitePath' in location ? location.sqlitePath : 'the database in DATABASE_URL';
    throw new RuleError(`Cannot open ${database}: ${message || code}`);
  });
  try {
    return await work(store);
  } finally {
    await store.close();
  }
};

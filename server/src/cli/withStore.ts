import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { type Store, type StoreLocation, openStore } from '../database/store';

/** Opens the company's database for the length of one command. */
export type WithStore = <T>(work: (store: Store) => Promise<T>) => Promise<T>;

function dataFolder(): string {
  return path.resolve(process.env.ROUTE_SALES_DATA || 'data');
}

function storeLocation(): StoreLocation {
  if (process.env.DATABASE_URL) return { postgresUrl: process.env.DATABASE_URL };
  mkdirSync(dataFolder(), { recursive: true, mode: 0o700 });
  return { sqlitePath: path.join(dataFolder(), 'route-sales.db') };
}

export const withStore: WithStore = async (work) => {
  const store = await openStore(storeLocation());
  try {
    return await work(store);
  } finally {
    await store.close();
  }
};

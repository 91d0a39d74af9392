import { isAmong, upsertRows } from '@route-sales/sql';

import type { Db } from '../../database/store';

export type LinkedKind = 'customers' | 'items' | 'priceLevels';

export interface Listed {
  listId: string;
  name: string;
  active: boolean;
  /** QuickBooks no longer has it. */
  deleted?: true;
}

export interface ListedCustomer extends Listed {
  /** The record that its ExternalGUID stands for. */
  guidId: string | null;
  /** Empty unless it is a job. */
  parentRef: string;
  accountNumber: string;
  /** Each of these three is null if QuickBooks has never been seen to have one, and empty if the office cleared it. */
  address: string | null;
  phone: string | null;
  email: string | null;
  termsRef: string;
  termsName: string;
  taxCodeRef: string;
  taxItemRef: string;
  priceLevelRef: string;
  creditLimitCents: number;
}

export interface ListedItem extends Listed {
  guidId: string | null;
  description: string;
  barcode: string;
  /** Null for an item that a driver cannot sell, such as one priced as a percentage. */
  price: string | null;
  taxCodeRef: string;
}

export interface ListedLevel extends Listed {
  percent: string;
  perItem: { itemRef: string; price?: string; percent?: string }[];
}

/** The short lists and preferences, read whole on every run. */
export interface CompanySetup {
  accounts: (Listed & { type: string })[];
  paymentMethods: (Listed & { type: string })[];
  /** Terms with a `dueDay` fall due on that day of the month, the first that is more than `days` away. */
  terms: (Listed & { days: number; dueDay?: number })[];
  taxCodes: (Listed & { taxable: boolean })[];
  /** Tax items and groups, with their rates as fractions. */
  taxItems: (Listed & { rates: string[] })[];
  /** Null when sales tax is switched off. */
  salesTax: { itemRef: string; taxableRef: string; exemptRef: string } | null;
  priceLevelsOff: boolean;
  roundsPricesUp: boolean;
}

export interface Lists {
  setup: CompanySetup;
  customers: ListedCustomer;
  items: ListedItem;
  priceLevels: ListedLevel;
  /** By level: the prices last published for it, by item id. Any other price on the level was set in the app. */
  levelPrices: Record<string, string>;
  /** By page of the last read: balances in cents, by ListID. */
  balances: Record<string, number>;
  /** By query: the newest TimeModified that a complete read has seen, as QuickBooks' own clock showed it. */
  watermarks: string;
  /** The ids of the last transactions that the link added. */
  witnesses: string[];
  /** By type and number: a deleted transaction whose GUID was never seen, and the date on which it was made. */
  namesakes: { txnId: string; created?: string };
}

export async function loadList<Kind extends keyof Lists>(
  db: Db,
  kind: Kind,
  only?: readonly string[] | 'staged',
): Promise<Map<string, Lists[Kind]>> {
  let query = db.selectFrom('quickbooksLists').select(['id', 'data']).where('kind', '=', kind);
  if (only) query = only === 'staged' ? query.where('staged', '=', 1) : query.where(isAmong(db, 'id', only));
  return new Map((await query.execute()).map(({ id, data }) => [id, JSON.parse(data)]));
}

export async function loadListed<Kind extends keyof Lists>(
  db: Db,
  kind: Kind,
  id: string,
): Promise<Lists[Kind] | undefined> {
  return (await loadList(db, kind, [id])).get(id);
}

export function loadSetup(db: Db): Promise<CompanySetup | undefined> {
  return loadListed(db, 'setup', '');
}

/** Stores the entries that differ from the copy, and marks them for the next publication. */
export async function stage<Kind extends keyof Lists>(
  db: Db,
  kind: Kind,
  entries: Iterable<readonly [string, Lists[Kind]]>,
): Promise<void> {
  const fresh = new Map([...entries].map(([id, value]) => [id, JSON.stringify(value)]));
  if (fresh.size === 0) return;
  const copies = db.selectFrom('quickbooksLists').select(['id', 'data']).where('kind', '=', kind);
  for (const { id, data } of await copies.where(isAmong(db, 'id', [...fresh.keys()])).execute()) {
    if (fresh.get(id) === data) fresh.delete(id);
  }
  const rows = [...fresh].map(([id, data]) => ({ kind, id, data, staged: 1 }));
  await upsertRows(db, 'quickbooksLists', ['kind', 'id'], rows);
}

/** Notes that QuickBooks no longer has these entries, or any. */
export async function stageDeleted(db: Db, kind: LinkedKind, listIds?: readonly string[]): Promise<void> {
  const copies = [...(await loadList(db, kind, listIds))];
  await stage(
    db,
    kind,
    copies.map(([listId, copy]) => [listId, { ...copy, active: false, deleted: true }]),
  );
}

export async function listDeleted(db: Db, kind: LinkedKind): Promise<string[]> {
  const copies = db.selectFrom('quickbooksLists').select('id').where('kind', '=', kind);
  // Inside a JSON string the quotes would be escaped, so no name can match this.
  return (await copies.where('data', 'like', '%"deleted":true%').execute()).map(({ id }) => id);
}

export async function clearList(db: Db, kind: keyof Lists): Promise<void> {
  await db.deleteFrom('quickbooksLists').where('kind', '=', kind).execute();
}

import {
  CATALOG_NEEDS,
  type Catalog,
  IMPORTED_KINDS,
  IMPORT_KINDS,
  type ImportKind,
  type ImportOutcome,
  balanceOf,
  customersCsv,
  documentLinesCsv,
  documentSchema,
  documentsCsv,
  itemsCsv,
  masterFields,
  paymentsCsv,
  planImport,
  pricesCsv,
} from '@route-sales/core';
import { chunksOf, isAmong } from '@route-sales/sql';
import { randomUUID } from 'node:crypto';

import type { Db, Store } from '../database/store';
import { loadAccounts } from './accounts';
import { loadMaster, saveMaster } from './master';

export const EXPORT_KINDS = [...IMPORT_KINDS, 'documents', 'lines', 'payments'] as const;
export type ExportKind = (typeof EXPORT_KINDS)[number];

/** Local dates, both included. */
export interface DateRange {
  from?: string;
  to?: string;
}

const RECORDS_PER_PAGE = 500;
const DOCUMENT_COLUMNS = documentSchema.omit({ signature: true }).keyof().options;

async function loadCatalog(db: Db, fileKind: ImportKind): Promise<Catalog> {
  const catalog: Record<string, unknown[]> = {};
  for (const kind of CATALOG_NEEDS[fileKind]) {
    catalog[kind] = await db
      .selectFrom(kind)
      .select(masterFields(kind).map((column) => db.dynamic.ref(column)))
      .orderBy(db.dynamic.ref(kind === 'customerPrices' ? 'customerId' : 'name'))
      .execute();
  }
  return catalog;
}

/** Publishes every good row in one commit. Throws, with nothing changed, when the whole file is refused. */
export function importCsv(store: Store, kind: ImportKind, bytes: Uint8Array): Promise<ImportOutcome> {
  return store.write(async (change) => {
    const importer = { role: 'admin' as const, now: change.now, newId: randomUUID };
    const { save, ...outcome } = planImport(kind, bytes, await loadCatalog(change.db, kind), importer);
    for (const recordKind of IMPORTED_KINDS) await saveMaster(change, recordKind, save[recordKind]);
    return outcome;
  });
}

async function masterCsv(db: Db, kind: ImportKind): Promise<string> {
  const catalog = await loadCatalog(db, kind);
  if (kind !== 'customers') return kind === 'items' ? itemsCsv(catalog) : pricesCsv(catalog);
  const accounts = await loadAccounts(db, catalog.customers?.map(({ id }) => id) ?? []);
  return customersCsv(catalog, new Map([...accounts].map(([id, entries]) => [id, balanceOf(entries)])));
}

async function activityCsv(db: Db, kind: Exclude<ExportKind, ImportKind>, ids: readonly string[]): Promise<string> {
  const wanted = isAmong(db, 'id', ids);
  if (kind === 'payments') {
    const payments = await db.selectFrom('payments').selectAll().where(wanted).orderBy('createdAt').execute();
    const customers = await loadMaster(db, 'customers', [...new Set(payments.map(({ customerId }) => customerId))]);
    return paymentsCsv(payments, { customers: [...customers.values()] });
  }
  const documents = await db
    .selectFrom('documents')
    .select(DOCUMENT_COLUMNS)
    .where(wanted)
    .orderBy('createdAt')
    .execute();
  return kind === 'documents' ? documentsCsv(documents) : documentLinesCsv(documents);
}

/** The file in pieces. Of the sales, only the ids are all in memory at once. */
export async function* exportCsv(store: Store, kind: ExportKind, range: DateRange = {}): AsyncGenerator<string> {
  if (kind === 'customers' || kind === 'items' || kind === 'prices') {
    yield store.read((db) => masterCsv(db, kind));
    return;
  }
  const records = await store.db
    .selectFrom(kind === 'payments' ? 'payments' : 'documents')
    .select('id')
    .where('localDate', '>=', range.from ?? '0000-01-01')
    .where('localDate', '<=', range.to ?? '9999-12-31')
    .orderBy('createdAt')
    .execute();
  const header = await activityCsv(store.db, kind, []);
  yield header;
  for (const page of chunksOf(records, RECORDS_PER_PAGE)) {
    const ids = page.map(({ id }) => id);
    yield (await activityCsv(store.db, kind, ids)).slice(header.length);
  }
}

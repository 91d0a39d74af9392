import {
  type DocumentToExport,
  customersCsv,
  documentLinesCsv,
  documentSchema,
  documentsCsv,
  itemsCsv,
  paymentsCsv,
  pricesCsv,
} from '@route-sales/core';

import { customerBalanceCents } from '@/features/records/data/accounts';
import type { DataContext, Db } from '@/services/database/database';

import { loadCatalog } from './catalog';

const DOCUMENT_COLUMNS = documentSchema.omit({ signature: true }).keyof().options;

function allDocuments(db: Db): Promise<DocumentToExport[]> {
  return db.selectFrom('documents').select(DOCUMENT_COLUMNS).orderBy('createdAt').execute();
}

const WRITERS = {
  async customers(db: Db): Promise<string> {
    const balances = await db
      .selectFrom('customers')
      .select(['id', customerBalanceCents.as('cents')])
      .execute();
    return customersCsv(await loadCatalog(db, 'customers'), new Map(balances.map(({ id, cents }) => [id, cents])));
  },
  items: async (db: Db): Promise<string> => itemsCsv(await loadCatalog(db, 'items')),
  prices: async (db: Db): Promise<string> => pricesCsv(await loadCatalog(db, 'prices')),
  documents: async (db: Db): Promise<string> => documentsCsv(await allDocuments(db)),
  lines: async (db: Db): Promise<string> => documentLinesCsv(await allDocuments(db)),
  async payments(db: Db): Promise<string> {
    const payments = await db.selectFrom('payments').selectAll().orderBy('createdAt').execute();
    return paymentsCsv(payments, await loadCatalog(db, 'customers'));
  },
};

export type ExportKind = keyof typeof WRITERS;

export function exportFile({ database }: DataContext, kind: ExportKind): Promise<string> {
  return database.read(WRITERS[kind]);
}

import type { Printer } from '@route-sales/core';
import { upsertRows } from '@route-sales/sql';
import { sql } from 'kysely';

import type { DataContext, Db } from '@/services/database/database';

/** The last one paired comes first. */
export function listPrinters(db: Db): Promise<Printer[]> {
  return db
    .selectFrom('printers')
    .selectAll()
    .orderBy(sql`rowid`, 'desc')
    .execute();
}

export function savePrinter({ database }: DataContext, printer: Printer): Promise<void> {
  return database.write((tx) => upsertRows(tx, 'printers', ['id'], [printer]));
}

export async function forgetPrinter({ database }: DataContext, id: string): Promise<void> {
  await database.write((tx) => tx.deleteFrom('printers').where('id', '=', id).execute());
}

import { RuleError, type SalesDocument, documentTitle } from '@route-sales/core';
import { type RawBuilder, type SqlBool, sql } from 'kysely';

import { type SyncStatus, syncStatusOf } from '@/features/records/data/outbox';
import type { Db } from '@/services/database/database';

/** The server refused it and the office threw it out. It stays on this device, and counts for nothing. */
export function wasDismissed({ state, error }: SyncStatus): boolean {
  return state === 'synced' && error !== null;
}

/** The same test for a row of a query, which may give the table another name. */
export function notDismissed(kind: 'documents' | 'payments', table: string = kind): RawBuilder<SqlBool> {
  return sql`not exists (select 1 from outbox where outbox.kind = ${sql.lit(kind)} and outbox.id = ${sql.id(table)}.id
    and outbox.state = 'synced' and outbox.error is not null)`;
}

export async function checkNotDismissed(db: Db, document: SalesDocument): Promise<void> {
  if (wasDismissed(await syncStatusOf(db, 'documents', document.id))) {
    throw new RuleError(`The office dismissed ${documentTitle(document)}, so nothing can follow from it`);
  }
}

import { MASTER_KINDS, type RecordKind, idsIn, masterKeyColumns } from '@route-sales/core';
import { deleteRows } from '@route-sales/sql';
import { type RawBuilder, sql } from 'kysely';

import { enqueueEdits } from '@/features/records/data/masterRecords';
import { UNSENT_STATES } from '@/features/records/data/outbox';
import type { Db } from '@/services/database/database';

const SOLD_KINDS = ['customers', 'items'] as const;

function queued(kind: RecordKind, unsentOnly: boolean): RawBuilder<unknown> {
  const state = unsentOnly ? sql`and state in (${sql.join(UNSENT_STATES)})` : sql``;
  return sql`(select id from outbox where kind = ${kind} ${state})`;
}

/**
 * A download from the start brings all that the server has, and a restored server may have less than it once sent.
 * Customers and items stay for now; it says whether there are any.
 */
export async function forgetDownloaded(tx: Db): Promise<boolean> {
  for (const kind of MASTER_KINDS) {
    if (kind === 'customers' || kind === 'items') continue;
    const key = sql.join(
      masterKeyColumns(kind).map((column) => sql.id(column)),
      sql` || ':' || `,
    );
    await sql`delete from ${sql.id(kind)} where not "isSample" and ${key} not in ${queued(kind, true)}`.execute(tx);
  }
  for (const kind of ['documents', 'payments'] as const) {
    await sql`delete from ${sql.id(kind)} where not "isSample" and id not in ${queued(kind, false)}`.execute(tx);
  }
  await tx.deleteFrom('serials').execute();
  await tx.deleteFrom('accounts').execute();
  await tx.updateTable('ledger').set({ counted: [], countedCents: 0 }).execute();
  return (await sql`select 1 from customers union all select 1 from items limit 1`.execute(tx)).rows.length > 0;
}

async function idsInUse(tx: Db): Promise<Set<string>> {
  const uses = await Promise.all([
    tx.selectFrom('drafts').select(['customerId', 'body']).execute(),
    tx.selectFrom('documents').select('customerId').union(tx.selectFrom('payments').select('customerId')).execute(),
    sql`select distinct value ->> 'itemId' as id from documents, json_each(lines)`.execute(tx).then(({ rows }) => rows),
    tx.selectFrom('customerPrices').select(['customerId', 'itemId']).execute(),
    tx.selectFrom('levelPrices').select('itemId').execute(),
  ]);
  return new Set(idsIn(uses));
}

/** Of the customers and items that the server did not send, those in a sale or a price go up to it, and the rest go. */
export async function settleLostRecords(tx: Db): Promise<void> {
  let inUse: Set<string> | undefined;
  for (const kind of SOLD_KINDS) {
    const { rows } = await sql<{ id: string }>`select id from ${sql.id(kind)}
      where not "isSample" and id not in (select id from serials) and id not in ${queued(kind, true)}`.execute(tx);
    if (rows.length === 0) continue;
    const [lost, used] = [rows.map(({ id }) => id), (inUse ??= await idsInUse(tx))];
    await enqueueEdits(
      tx,
      kind,
      lost.filter((id) => used.has(id)),
    );
    await deleteRows(
      tx,
      kind,
      ['id'],
      lost.filter((id) => !used.has(id)),
    );
  }
}

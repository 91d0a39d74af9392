import { ALIAS_KINDS, type DownloadRows, masterKeyColumns, withAliasesResolved } from '@route-sales/core';
import { deleteRows, isAmong, upsertRows } from '@route-sales/sql';
import { sql } from 'kysely';

import type { Db } from '@/services/database/database';

const REFERRING_TABLES = ['customers', 'routeDays', 'documents', 'payments', 'drafts', 'ledger'] as const;
const ROWS_AT_ONCE = 500;

async function rewriteReferences(tx: Db, targets: ReadonlyMap<string, string>): Promise<void> {
  for (const table of REFERRING_TABLES) {
    for (let after: string | undefined = ''; after !== undefined;) {
      const next = tx.selectFrom(table).selectAll().where('id', '>', after).orderBy('id').limit(ROWS_AT_ONCE);
      const rows: { id: string }[] = await next.execute();
      const changed = rows.map((row) => withAliasesResolved(row, targets)).filter((row, n) => row !== rows[n]);
      await upsertRows(tx, table, ['id'], changed);
      after = rows.at(-1)?.id;
    }
  }
}

/** A price moves to the surviving record, with its place in the outbox, unless that record has the price already. */
async function movePrices(tx: Db, targets: ReadonlyMap<string, string>): Promise<void> {
  const aliasIds = [...targets.keys()];
  for (const kind of ['levelPrices', 'customerPrices'] as const) {
    const [owner = '', item = ''] = masterKeyColumns(kind);
    const aliased = sql<boolean>`(${isAmong(tx, owner, aliasIds)} or ${isAmong(tx, item, aliasIds)})`;
    const prices = await tx.deleteFrom(kind).where(aliased).returningAll().execute();
    const moved = withAliasesResolved(prices, targets);
    await sql`insert or ignore into ${sql.id(kind)} (${sql.id(owner)}, ${sql.id(item)}, price)
      select value ->> ${owner}, value ->> ${item}, value ->> 'price' from json_each(${moved})`.execute(tx);

    const queued = await tx.selectFrom('outbox').selectAll().where('kind', '=', kind).execute();
    const renamed = queued.filter((row) => row.id.split(':').some((id) => targets.has(id)));
    await tx
      .deleteFrom('outbox')
      .where('kind', '=', kind)
      .where(
        isAmong(
          tx,
          'id',
          renamed.map(({ id }) => id),
        ),
      )
      .execute();
    await upsertRows(tx, 'outbox', ['kind', 'id'], withAliasesResolved(renamed, targets));
  }
}

/** Where the server already had a record that was also made here, everything on the device moves to the server's id. */
export async function adoptAliases(tx: Db, aliases: readonly DownloadRows['aliases'][]): Promise<void> {
  const targetOf = new Map(aliases.map(({ id, targetId }) => [id, targetId]));
  const targets = new Map<string, string>();
  for (const kind of ALIAS_KINDS) {
    const held = await tx
      .selectFrom(kind)
      .select('id')
      .where(isAmong(tx, 'id', [...targetOf.keys()]))
      .execute();
    const ids = held.map(({ id }) => id);
    for (const id of ids) targets.set(id, targetOf.get(id) ?? id);
    await deleteRows(tx, kind, ['id'], ids);
    await deleteRows(
      tx,
      'outbox',
      ['kind', 'id'],
      ids.map((id) => `${kind}:${id}`),
    );
  }
  if (targets.size === 0) return;
  await rewriteReferences(tx, targets);
  await movePrices(tx, targets);
}

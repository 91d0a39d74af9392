import {
  type Changes,
  type Columns,
  type MasterRecords,
  masterFields,
  masterKeyColumns,
  rowsFrom,
} from '@route-sales/core';
import { selectTuples, upsertFrom } from '@route-sales/sql';
import { type RawBuilder, sql } from 'kysely';

import { LOOKUP_COLUMNS } from '@/features/records/data/masterRecords';
import { UNSENT_STATES } from '@/features/records/data/outbox';
import type { Db } from '@/services/database/database';

/**
 * These come in tens of thousands. Each page of them is staged in a form that SQLite applies alone, so the JavaScript
 * work is spread over the download and the last transaction has none.
 */
const BULK_SOURCES = ['customers', 'items', 'levelPrices', 'customerPrices'] as const;
export type BulkSource = (typeof BULK_SOURCES)[number];

type Numbered = 'customers' | 'items';
type Sql = RawBuilder<unknown>;

export const isBulk = (source: string): source is BulkSource => (BULK_SOURCES as readonly string[]).includes(source);

function prepareNumbered<Kind extends Numbered>(kind: Kind, columns: Changes[Numbered]): object {
  const fields = masterFields(kind);
  const records = rowsFrom(columns as Columns<MasterRecords[Kind] & { serial: number }>);
  const lookups = records.map((record) => LOOKUP_COLUMNS[kind]?.(record) ?? {});
  return {
    names: [...fields, ...Object.keys(lookups[0] ?? {})],
    serials: Object.fromEntries(records.map(({ id, serial }) => [id, serial])),
    rows: records.map((record, position) => [
      ...fields.map((field) => record[field]),
      ...Object.values(lookups[position] ?? {}),
    ]),
  };
}

/** By owner, then by the item's serial. */
function groupPrices(owners: (string | number)[], { item, price }: { item: number[]; price: string[] }): object {
  const byOwner: Record<string, Record<string, string | undefined>> = {};
  owners.forEach((owner, position) => void ((byOwner[owner] ??= {})[`${item[position]}`] = price[position]));
  return byOwner;
}

export function prepareBulk(source: BulkSource, changes: Changes): object | undefined {
  const { levelPrices, customerPrices } = changes;
  if (source === 'levelPrices') return levelPrices && groupPrices(levelPrices.priceLevelId, levelPrices);
  if (source === 'customerPrices') return customerPrices && groupPrices(customerPrices.customer, customerPrices);
  return prepareNumbered(source, changes[source]);
}

/** An edit that has yet to go up is left alone: the server decides on it then. */
function unedited(kind: BulkSource, key: Sql, hasEdits: boolean): Sql {
  if (!hasEdits) return sql`true`;
  return sql`${key} not in (select id from outbox where kind = ${kind} and state in (${sql.join(UNSENT_STATES)}))`;
}

/** Applies the pieces of one kind between two positions, in order. One statement is much quicker than one for each. */
export async function applyBulk(
  tx: Db,
  kind: BulkSource,
  [first, last]: [number, number],
  hasEdits: boolean,
): Promise<void> {
  const keys = masterKeyColumns(kind);
  const pieces = sql`(select columns as piece from "stagedChanges"
    where source = ${kind} and position between ${first} and ${last} order by position limit -1 offset 0)`;
  if (kind === 'customers' || kind === 'items') {
    const { rows } = await sql<{ names: string }>`select piece ->> 'names' as names from ${pieces} limit 1`.execute(tx);
    const names = JSON.parse(rows[0]?.names ?? '[]') as string[];
    const tuples = sql`${pieces} cross join json_each(piece, '$.rows')`;
    await upsertFrom(
      tx,
      kind,
      keys,
      names,
      selectTuples(tuples, names.length, unedited(kind, sql`value ->> 0`, hasEdits)),
    );
    const serials = sql`select value, key from ${pieces} cross join json_each(piece, '$.serials') where true`;
    return upsertFrom(tx, 'serials', ['serial'], ['serial', 'id'], serials);
  }
  const isLevel = kind === 'levelPrices';
  const owner = isLevel ? sql`owner.key` : sql`customer.id`;
  const customer = sql`cross join serials customer on customer.serial = cast(owner.key as integer)`;
  const prices = sql`select ${owner}, item.id, price.value from ${pieces}
    cross join json_each(piece) owner ${isLevel ? sql`` : customer}
    cross join json_each(owner.value) price cross join serials item on item.serial = cast(price.key as integer)
    where ${unedited(kind, sql`${owner} || ':' || item.id`, hasEdits)}`;
  await upsertFrom(tx, kind, keys, [...keys, 'price'], prices);
}

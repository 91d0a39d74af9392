import {
  type Customer,
  MASTER_SCHEMAS,
  type MasterKind,
  type MasterRecords,
  NO_ROUTE,
  changedFields,
  masterKey,
  masterKeyColumns,
  matchKey,
  openingPostings,
} from '@route-sales/core';
import { deleteRows, hasKey, isAmong, upsertRows } from '@route-sales/sql';

import type { Change, Db } from '../database/store';
import type { Edited } from '../database/tables';
import { postToAccounts } from './accounts';

export type StoredMaster<Kind extends MasterKind> = MasterRecords[Kind] & Edited & { serial?: number };

/** Who made a change. A device's edits carry its id and its count of edits. */
export type Editor = Omit<Edited, 'stamp'>;
const OFFICE: Editor = { editedBy: null, editRevision: 0 };

/** The stored records among `keys`, by `masterKey`. */
export async function loadMaster<Kind extends MasterKind>(
  db: Db,
  kind: Kind,
  keys: readonly string[],
): Promise<Map<string, StoredMaster<Kind>>> {
  const matching = hasKey(db, masterKeyColumns(kind), keys);
  const rows = (await db.selectFrom<MasterKind>(kind).selectAll().where(matching).execute()) as StoredMaster<Kind>[];
  return new Map(rows.map((row) => [masterKey(kind, row), row]));
}

/** Sends the history of customers that moved to the devices of their new route. */
async function moveHistory(change: Change, moved: readonly Customer[]): Promise<void> {
  if (moved.length === 0) return;
  const { db } = change;
  const routeOf = new Map(moved.map(({ id, routeId }) => [id, routeId ?? NO_ROUTE]));
  for (const table of ['documents', 'payments'] as const) {
    const theirs = isAmong(db, 'customerId', [...routeOf.keys()]);
    for (const { id, customerId } of await db.selectFrom(table).select(['id', 'customerId']).where(theirs).execute()) {
      const routed = { historyRouteId: routeOf.get(customerId), stamp: change.nextStamp() };
      await db.updateTable(table).set(routed).where('id', '=', id).execute();
    }
  }
}

async function followCustomerChanges(
  change: Change,
  customers: readonly Customer[],
  stored: ReadonlyMap<string, Customer>,
): Promise<void> {
  const pairs = customers.flatMap((after) => {
    const before = stored.get(after.id);
    return before ? [{ before, after }] : [];
  });
  // Once a customer is linked, the accounting system's balance stands in for the opening balance.
  const reopened = pairs
    .filter(
      ({ before, after }) => after.externalRef === null && before.openingBalanceCents !== after.openingBalanceCents,
    )
    .map(
      ({ before, after }) =>
        [after.id, [{ postings: openingPostings(after), counted: openingPostings(before) }]] as const,
    );
  await postToAccounts(change, new Map(reopened.map(([id, changes]) => [id, [...changes]])));
  await moveHistory(
    change,
    pairs.filter(({ before, after }) => before.routeId !== after.routeId).map(({ after }) => after),
  );
}

/**
 * The one way to add or change master data on the server. It validates the records and publishes those that differ
 * from what is stored, so saving the same again costs devices nothing. Returns how many it published.
 */
export async function saveMaster<Kind extends MasterKind>(
  change: Change,
  kind: Kind,
  records: readonly MasterRecords[Kind][],
  editor: Editor = OFFICE,
): Promise<number> {
  if (records.length === 0) return 0;
  const valid = new Map(
    records.map((record) => [masterKey(kind, record), MASTER_SCHEMAS[kind].parse(record) as MasterRecords[Kind]]),
  );
  const stored = await loadMaster(change.db, kind, [...valid.keys()]);
  const changed = [...valid].filter(([key, record]) => {
    const before = stored.get(key);
    return !before || changedFields(kind, before, record).length > 0;
  });
  if (kind === 'customers') {
    await followCustomerChanges(
      change,
      changed.map(([, record]) => record as Customer),
      stored as Map<string, unknown> as Map<string, Customer>,
    );
  }
  const numbered = kind === 'customers' || kind === 'items';
  const rows = changed.map(([key, record]) => ({
    ...record,
    ...editor,
    stamp: change.nextStamp(),
    ...(numbered && { serial: stored.get(key)?.serial ?? change.nextSerial() }),
    ...('basePrice' in record && { codeKey: matchKey(record.code) }),
  }));
  await upsertRows(change.db, kind, masterKeyColumns(kind), rows);
  const added = changed.map(([key]) => key).filter((key) => !stored.has(key));
  await change.db
    .deleteFrom('removals')
    .where('kind', '=', kind)
    .where(isAmong(change.db, 'id', added))
    .execute();
  return rows.length;
}

/**
 * Deletes by `masterKey` and publishes the removals. Use it for prices and the logo. A route, level, customer or
 * item may be in a sale that has not arrived yet, so it is deactivated with `saveMaster` instead.
 */
export async function removeMaster(
  change: Change,
  kind: MasterKind,
  keys: readonly string[],
  editor: Editor = OFFICE,
): Promise<void> {
  if (keys.length === 0) return;
  const existing = [...(await loadMaster(change.db, kind, keys)).keys()];
  await deleteRows(change.db, kind, masterKeyColumns(kind), existing);
  const removals = existing.map((id) => ({ kind, id, ...editor, stamp: change.nextStamp() }));
  await upsertRows(change.db, 'removals', ['kind', 'id'], removals);
}

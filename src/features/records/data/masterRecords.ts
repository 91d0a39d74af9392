import {
  type Customer,
  type Item,
  MASTER_SCHEMAS,
  type MasterKind,
  type MasterRecords,
  foldText,
  masterKey,
  masterKeyColumns,
  matchKey,
  storedBarcodeKeys,
} from '@route-sales/core';
import { deleteRows, upsertRows } from '@route-sales/sql';

import type { Db } from '@/services/database/database';

import { enqueue } from './outbox';

function searchText(...fields: (string | null | undefined)[]): string {
  return foldText(fields.filter(Boolean).join('\n'));
}

/** The columns that exist only to find a record quickly. */
export const LOOKUP_COLUMNS: { [Kind in MasterKind]?: (record: MasterRecords[Kind]) => object } = {
  customers: ({ name, code, address, phone }: Customer) => ({
    search: searchText(name, code, address, phone, phone?.replace(/\D/g, '')),
  }),
  items({ name, code, barcode, category }: Item) {
    const [barcodeKey = null, barcodeAltKey = null] = storedBarcodeKeys(barcode ?? '');
    return { search: searchText(name, code, barcode, category), codeKey: matchKey(code), barcodeKey, barcodeAltKey };
  },
};

/** Stores records as they are, without queueing them: for downloads and restores. */
export function storeMaster<Kind extends MasterKind>(
  tx: Db,
  kind: Kind,
  records: readonly MasterRecords[Kind][],
): Promise<void> {
  const lookupColumns = LOOKUP_COLUMNS[kind];
  const rows = lookupColumns ? records.map((record) => ({ ...record, ...lookupColumns(record) })) : records;
  return upsertRows(tx, kind, masterKeyColumns(kind), rows);
}

export async function enqueueEdits(tx: Db, kind: MasterKind, keys: readonly string[]): Promise<void> {
  if (keys.length === 0) return;
  const { editCount } = await tx
    .updateTable('device')
    .set((eb) => ({ editCount: eb('editCount', '+', 1) }))
    .returning('editCount')
    .executeTakeFirstOrThrow();
  await enqueue(tx, kind, keys, editCount);
}

/**
 * The one way to add or change master data on the device: it validates, stores and queues the records.
 * Pass `isSample` for sample records, which are never queued.
 */
export async function saveMaster<Kind extends MasterKind>(
  tx: Db,
  kind: Kind,
  records: readonly MasterRecords[Kind][],
  isSample = false,
): Promise<void> {
  const schema = MASTER_SCHEMAS[kind];
  const valid = records.map((record) => ({ ...(schema.parse(record) as MasterRecords[Kind]), isSample }));
  await storeMaster(tx, kind, valid);
  if (!isSample)
    await enqueueEdits(
      tx,
      kind,
      valid.map((record) => masterKey<Kind>(kind, record)),
    );
}

/** Deletes by `masterKey` and queues the removals. The caller has checked that nothing uses the records. */
export async function removeMaster(tx: Db, kind: MasterKind, keys: readonly string[], isSample = false): Promise<void> {
  await deleteRows(tx, kind, masterKeyColumns(kind), keys);
  if (!isSample) await enqueueEdits(tx, kind, keys);
}

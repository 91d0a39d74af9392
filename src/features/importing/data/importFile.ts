import {
  IMPORTED_KINDS,
  type ImportKind,
  type ImportOutcome,
  type ImportedKind,
  type MasterRecords,
  readImport,
} from '@route-sales/core';
import { chunksOf } from '@route-sales/sql';

import { currentUser } from '@/features/records/data/device';
import { saveMaster } from '@/features/records/data/masterRecords';
import type { DataContext } from '@/services/database/database';

import { type StoredCatalog, loadCatalog } from './catalog';

export interface ImportProgress {
  saved: number;
  total: number;
}

type Imported = MasterRecords[ImportedKind];

const RECORDS_PER_STEP = 2_000;

/** A sample record stays one when a file changes it, and so does a price for a sample customer or item. */
function sampleTest({ customers = [], items = [] }: StoredCatalog): (record: Imported) => boolean {
  const ids = new Set([...customers, ...items].filter(({ isSample }) => isSample).map(({ id }) => id));
  return (record) => ('id' in record ? ids.has(record.id) : ids.has(record.customerId) || ids.has(record.itemId));
}

/** Saves every good row in one transaction. Throws, with nothing changed, when the whole file is refused. */
export async function importFile(
  context: DataContext,
  kind: ImportKind,
  bytes: Uint8Array,
  onProgress?: (progress: ImportProgress) => void,
): Promise<ImportOutcome> {
  const file = readImport(kind, bytes);
  return context.database.write(async (tx) => {
    const catalog = await loadCatalog(tx, kind, file.itemCodes);
    const importer = { role: (await currentUser(tx)).role, now: context.now(), newId: context.newId };
    const { save, ...outcome } = file.plan(catalog, importer);
    const isSample = sampleTest(catalog);
    const total = IMPORTED_KINDS.reduce((count, recordKind) => count + save[recordKind].length, 0);
    let saved = 0;
    for (const recordKind of IMPORTED_KINDS) {
      for (const records of chunksOf<Imported>(save[recordKind], RECORDS_PER_STEP)) {
        onProgress?.({ saved, total });
        const real = records.filter((record) => !isSample(record));
        await saveMaster(tx, recordKind, real);
        await saveMaster(tx, recordKind, records.filter(isSample), true);
        saved += records.length;
      }
    }
    return outcome;
  });
}

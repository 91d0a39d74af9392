import { RuleError } from '@route-sales/core';
import { z } from 'zod';

import { getDevice } from '@/features/records/data/device';
import { type DataContext, MIGRATIONS } from '@/services/database/database';

import { dumpSchema, dumpTables } from './tableDump';

const FORMAT = 'route-sales-backup';
const MAX_BACKUP_BYTES = 250 * 1024 * 1024;

/** A backup's version is the number of migrations that its database had run. */
export const BACKUP_VERSION = Object.keys(MIGRATIONS).length;

export const DAMAGED = 'This backup is incomplete or damaged, so nothing was changed. Try another copy of it.';

// Every release reads these two fields first, so they never change.
const labelSchema = z.object({ format: z.literal(FORMAT), version: z.int().positive() });
const backupSchema = labelSchema.extend({ createdAt: z.iso.datetime(), tables: dumpSchema });

export type BackupFile = z.infer<typeof backupSchema>;

export function checkBackupSize(byteCount: number): void {
  if (byteCount > MAX_BACKUP_BYTES) throw new RuleError('A backup can be at most 250 MB, and this one is larger.');
}

export async function createBackup({ database, now }: DataContext): Promise<Uint8Array<ArrayBuffer>> {
  const tables = await database.read(async (db) => {
    if ((await getDevice(db)).mode !== 'standalone') throw new RuleError('Only a standalone device makes backups.');
    return dumpTables(db);
  });
  // The installation's id names this one device, and must never reach another.
  for (const row of tables.device?.rows ?? []) row[tables.device?.columns.indexOf('installationId') ?? -1] = null;
  const backup: BackupFile = { format: FORMAT, version: BACKUP_VERSION, createdAt: now().toISOString(), tables };
  const bytes = new TextEncoder().encode(JSON.stringify(backup));
  checkBackupSize(bytes.length);
  return bytes;
}

function jsonOf(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    throw new RuleError('This file is not a whole Route Sales backup, so nothing was changed. Try another copy.');
  }
}

export function parseBackup(bytes: Uint8Array): BackupFile {
  checkBackupSize(bytes.length);
  const json = jsonOf(bytes);
  const label = labelSchema.safeParse(json);
  if (!label.success) throw new RuleError('This file is not a Route Sales backup, so nothing was changed.');
  if (label.data.version > BACKUP_VERSION) {
    throw new RuleError('This backup was made by a newer version of Route Sales. Update the app, then restore it.');
  }
  const backup = backupSchema.safeParse(json);
  if (!backup.success) throw new RuleError(DAMAGED);
  return backup.data;
}

import type { Db } from '../database/store';
import { quickBooks } from './quickbooks';
import type { AccountingSystem } from './system';

export const ACCOUNTING_SYSTEMS: readonly AccountingSystem[] = [quickBooks];

/** Call it on restoring a backup. An exchange that the backup caught halfway would repeat its writes unchecked. */
export async function interruptAccounting(db: Db): Promise<void> {
  for (const system of ACCOUNTING_SYSTEMS) await system.interrupt(db);
}

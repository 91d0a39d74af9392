import { RuleError } from '@route-sales/core';

import { COUNTERS } from '@/features/company/data/company';
import { getDevice, updateDevice } from '@/features/records/data/device';
import type { DataContext } from '@/services/database/database';

import type { CheckedBackup } from './checkBackup';
import { replaceTables } from './tableDump';

const NEVER_LOWERED = [...COUNTERS, 'editCount'] as const;

/** Replaces everything on a standalone or new device. No counter goes down, so no number is issued twice here. */
export function restoreBackup({ database }: DataContext, { tables }: CheckedBackup): Promise<void> {
  return database.write(async (tx) => {
    const before = await getDevice(tx);
    if (before.mode !== null && before.mode !== 'standalone') {
      throw new RuleError('A backup can be restored only on a standalone device or a new install.');
    }
    await replaceTables(tx, tables);
    const restored = await getDevice(tx);
    const counters = NEVER_LOWERED.map((counter) => [counter, Math.max(before[counter], restored[counter])]);
    await updateDevice(tx, { ...Object.fromEntries(counters), installationId: before.installationId });
  });
}

import { type MasterKind, type MasterRecords, changedFields, fieldLock } from '@route-sales/core';

import type { Change } from '../database/store';
import { loadMaster, saveMaster } from '../records/master';
import { clearMarks, markedAmong } from './marks';

/**
 * A customer or item that a restore lost comes back from the books without what only the app holds, such as its
 * route or barcode. The first device to send it again fills in those of them that are still blank.
 */
export async function completeRecovered<Kind extends MasterKind>(
  change: Change,
  kind: Kind,
  sent: readonly { key: string; record: MasterRecords[Kind] | null }[],
): Promise<void> {
  if (kind !== 'customers' && kind !== 'items') return;
  const keys = sent.map(({ key }) => key);
  const ids = [...(await markedAmong(change.db, 'recovered', keys))];
  if (ids.length === 0) return;
  const stored = await loadMaster(change.db, kind, ids);
  const completed = sent.flatMap(({ key, record }) => {
    const ours = stored.get(key);
    if (!ours || !record) return [];
    const blanks = changedFields(kind, ours, record).filter(
      (field) => !ours[field] && fieldLock('admin', kind, ours, field) === null,
    );
    return [{ ...ours, ...Object.fromEntries(blanks.map((field) => [field, record[field]])) }];
  });
  await saveMaster(change, kind, completed);
  await clearMarks(change.db, 'recovered', ids);
}

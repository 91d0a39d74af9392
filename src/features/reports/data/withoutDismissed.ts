import { isAmong } from '@route-sales/sql';

import { wasDismissed } from '@/features/documents/data/dismissed';
import type { Db } from '@/services/database/database';

/** A sale that the office dismissed may have been entered again, and must not count twice. */
export async function withoutDismissed<Sale extends { id: string }>(
  db: Db,
  kind: 'documents' | 'payments',
  records: readonly Sale[],
): Promise<Sale[]> {
  const ids = records.map((record) => record.id);
  const answers = await db
    .selectFrom('outbox')
    .select(['id', 'state', 'error', 'reachedHost'])
    .where('kind', '=', kind)
    .where(isAmong(db, 'id', ids))
    .execute();
  const dismissed = new Set(answers.filter(wasDismissed).map((answer) => answer.id));
  return records.filter((record) => !dismissed.has(record.id));
}

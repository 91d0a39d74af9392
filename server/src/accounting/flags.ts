import { isAmong } from '@route-sales/sql';

import type { Change, Db } from '../database/store';
import { raiseFlags } from '../records/flags';
import type { PostingRow } from './tables';

export const FLAG_PREFIX = 'accounting_';

type FlagReason = 'total' | 'tax' | 'changed' | 'renamed' | 'unapplied' | 'unsent';

export function flagPosting(
  change: Change,
  { kind, id }: Pick<PostingRow, 'kind' | 'id'>,
  reason: FlagReason,
  message: string,
): Promise<void> {
  return raiseFlags(change, [{ kind, recordId: id, code: FLAG_PREFIX + reason, message }]);
}

export async function clearFlags(db: Db, recordIds: readonly string[], reasons: readonly FlagReason[]): Promise<void> {
  const codes = reasons.map((reason) => FLAG_PREFIX + reason);
  await db
    .deleteFrom('flags')
    .where(isAmong(db, 'recordId', recordIds))
    .where('code', 'in', codes)
    .execute();
}

import type { Change } from '../database/store';
import { raiseFlags } from '../records/flags';
import type { PostingRow } from './tables';

export const FLAG_PREFIX = 'accounting_';

type FlagReason = 'total' | 'changed' | 'renamed' | 'unapplied' | 'unsent';

export function flagPosting(
  change: Change,
  { kind, id }: Pick<PostingRow, 'kind' | 'id'>,
  reason: FlagReason,
  message: string,
): Promise<void> {
  return raiseFlags(change, [{ kind, recordId: id, code: FLAG_PREFIX + reason, message }]);
}

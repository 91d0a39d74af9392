import { upsertRows } from '@route-sales/sql';

import type { Change } from '../database/store';
import type { FlagRow } from '../database/tables';

export type Flag = Omit<FlagRow, 'raisedAt'>;

/** Marks accepted records for the office. A record has one flag of each code. */
export function raiseFlags({ db, now }: Change, flags: readonly Flag[]): Promise<void> {
  const raisedAt = now.toISOString();
  const distinct = new Map(flags.map((flag) => [`${flag.recordId}:${flag.code}`, { raisedAt, ...flag }]));
  return upsertRows(db, 'flags', ['recordId', 'code'], [...distinct.values()]);
}

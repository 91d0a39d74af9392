import { isAmong, upsertRows } from '@route-sales/sql';

import type { Db } from '../database/store';
import type { BookMark } from './tables';

export async function markedAmong(db: Db, mark: BookMark, ids: readonly string[]): Promise<Set<string>> {
  const marked = db.selectFrom('bookMarks').select('id').where('mark', '=', mark);
  return new Set((await marked.where(isAmong(db, 'id', ids)).execute()).map(({ id }) => id));
}

export async function addMarks(db: Db, mark: BookMark, ids: readonly string[]): Promise<void> {
  await upsertRows(
    db,
    'bookMarks',
    ['mark', 'id'],
    ids.map((id) => ({ mark, id })),
  );
}

/** Takes the mark off these ids, or off all. */
export async function clearMarks(db: Db, mark: BookMark, ids?: readonly string[]): Promise<void> {
  const marked = db.deleteFrom('bookMarks').where('mark', '=', mark);
  await (ids ? marked.where(isAmong(db, 'id', ids)) : marked).execute();
}

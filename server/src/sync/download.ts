import { type Changes, type DownloadReply, changesSchema } from '@route-sales/core';
import { sql } from 'kysely';

import type { Db } from '../database/store';

const SOURCES = Object.keys(changesSchema.shape) as (keyof Changes)[];

/** The next rows in stamp order, from one snapshot. A row that changes meanwhile gets a later stamp and comes again. */
export async function readPage(
  db: Db,
  deviceId: string,
  since: number,
  pageBytes: number,
): Promise<Pick<DownloadReply, 'changes' | 'since' | 'more'>> {
  const { stamp: latest } = await db.selectFrom('host').select('stamp').executeTakeFirstOrThrow();
  const changed = (source: keyof Changes): ReturnType<typeof sql> =>
    sql`from ${sql.id(source)} where stamp > ${since} ${source === 'receipts' ? sql`and "deviceId" = ${deviceId}` : sql``}`;
  const stamps = sql.join(
    SOURCES.map((source) => sql`select stamp ${changed(source)}`),
    sql` union all `,
  );
  const [last] = (
    await sql<{ stamp: number }>`${stamps} order by stamp limit 1 offset ${Math.ceil(pageBytes / 100) - 1}`.execute(db)
  ).rows;
  const until = last?.stamp ?? latest;

  const changes: Record<string, unknown[]> = {};
  for (const source of SOURCES) {
    const columns = Object.keys(changesSchema.shape[source].unwrap().element.shape).map((column) => sql.id(column));
    const { rows } = await sql`select ${sql.join(columns)} ${changed(source)} and stamp <= ${until}`.execute(db);
    if (rows.length > 0) changes[source] = rows;
  }
  return { changes: changes as Changes, since: until, more: last !== undefined };
}

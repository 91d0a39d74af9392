import { type Changes, type DownloadQuery, type DownloadReply, rowCount } from '@route-sales/core';
import { selectColumns } from '@route-sales/sql';
import { type RawBuilder, sql } from 'kysely';

import type { Db } from '../database/store';
import { type ChangeSource, changeSources } from './changeSources';

export type Page = Pick<DownloadReply, 'changes' | 'until' | 'more' | 'total' | 'began'>;

const from = ({ name, where }: ChangeSource): RawBuilder<unknown> => sql`from ${sql.id(name)} changed where ${where}`;

/** One number from each source, in one statement. */
async function askEach(
  db: Db,
  sources: ChangeSource[],
  question: (source: ChangeSource) => RawBuilder<unknown>,
): Promise<(number | null)[]> {
  const columns = sources.map((source, position) => sql`(${question(source)}) as ${sql.id(`answer${position}`)}`);
  const { rows } = await sql<Record<string, number | null>>`select ${sql.join(columns)}`.execute(db);
  return Object.values(rows[0] ?? {});
}

const sum = (numbers: (number | null)[]): number => numbers.reduce<number>((total, n) => total + (n ?? 0), 0);

async function withRows(db: Db, sources: ChangeSource[]): Promise<ChangeSource[]> {
  const hasAny = await askEach(db, sources, (source) => sql`select 1 ${from(source)} limit 1`);
  return sources.filter((_, position) => hasAny[position]);
}

const isHistory = ({ name }: ChangeSource): boolean => name === 'documents' || name === 'payments';

/** Most history is for other devices, so it is searched last: unbounded, each page would read all of it again. */
function inTurn(sources: ChangeSource[]): ChangeSource[][] {
  const groups = [sources.filter((source) => !isHistory(source)), ...sources.filter(isHistory).map((one) => [one])];
  return groups.filter((group) => group.length > 0);
}

/** The latest stamp that keeps the page within `pageBytes`, or within one row of each table. */
async function pageEnd(db: Db, sources: ChangeSource[], latest: number, pageBytes: number): Promise<number> {
  for (let share = pageBytes; ;) {
    let until = latest;
    for (const group of inTurn(sources)) {
      const firstLeftOut = await askEach(db, group, (source) => {
        const fitting = Math.max(1, Math.floor(share / source.leastBytes));
        return sql`select changed.stamp ${from(source)} and changed.stamp <= ${until}
          order by changed.stamp limit 1 offset ${fitting}`;
      });
      until = Math.min(until, ...firstLeftOut.map((stamp) => (stamp ?? Infinity) - 1));
    }
    const sizes = await askEach(db, sources, (source) => {
      const rowBytes = sql`${sql.lit(source.leastBytes)} + ${source.extraBytes ?? sql`0`}`;
      return sql`select sum(${rowBytes}) ${from(source)} and changed.stamp <= ${until}`;
    });
    if (sum(sizes) <= pageBytes * 1.1 || share < 1) return until;
    share *= (0.9 * pageBytes) / sum(sizes);
  }
}

/** The next rows in stamp order, from one snapshot. A row that changes meanwhile gets a later stamp and comes again. */
export async function readPage(
  db: Db,
  deviceId: string,
  query: DownloadQuery,
  { now, pageBytes }: { now: Date; pageBytes: number },
): Promise<Page> {
  const { stamp: latest } = await db.selectFrom('host').select('stamp').executeTakeFirstOrThrow();
  const everySource = await changeSources(db, deviceId, query, now);
  const history = everySource.filter(isHistory);
  const others = await withRows(
    db,
    everySource.filter((source) => !isHistory(source)),
  );
  const sources = others.length > 0 ? [...others, ...history] : await withRows(db, history);
  // A device moves on only to a stamp that a sync token vouches for, and an empty page brings no token.
  if (sources.length === 0) return { changes: {}, until: Math.max(query.since, query.after ?? 0), more: false };

  const until = await pageEnd(db, sources, latest, pageBytes);
  const changes: Record<string, object> = {};
  for (const { name, fields, joins, where } of sources) {
    const rows = sql`from ${sql.id(name)} changed ${joins} where ${where} and changed.stamp <= ${until}`;
    const columns = await selectColumns(db, fields, rows);
    if (rowCount(columns) > 0) changes[name] = columns;
  }
  const page = { changes: changes as Changes, until, more: until < latest };
  if (!page.more || query.after !== undefined) return page;
  return {
    ...page,
    began: latest,
    total: sum(await askEach(db, sources, (source) => sql`select count(*) ${from(source)}`)),
  };
}

import {
  DOWNLOAD_ROWS,
  DOWNLOAD_SOURCES,
  type DownloadQuery,
  type DownloadSource,
  HISTORY_DAYS,
} from '@route-sales/core';
import { isAmong } from '@route-sales/sql';
import { subDays } from 'date-fns';
import { type RawBuilder, sql } from 'kysely';

import type { Db } from '../database/store';
import { withCopies } from './devices';

type Sql = RawBuilder<unknown>;

/** The rows of one table that a device has yet to get. In every expression the table is called `changed`. */
export interface ChangeSource {
  name: DownloadSource;
  where: Sql;
  /** Each field of the wire row, and the joins that they need. */
  fields: [name: string, value: Sql][];
  joins: Sql;
  /** Estimates of a row's compressed size: the least, and what its long columns add. */
  leastBytes: number;
  extraBytes?: Sql;
}

const SIZES: Record<DownloadSource, Pick<ChangeSource, 'leastBytes' | 'extraBytes'>> = {
  company: { leastBytes: 200 },
  logo: { leastBytes: 100, extraBytes: sql`length(image) * 3 / 4` },
  routes: { leastBytes: 40 },
  priceLevels: { leastBytes: 40 },
  customers: { leastBytes: 100 },
  items: { leastBytes: 70 },
  levelPrices: { leastBytes: 10 },
  customerPrices: { leastBytes: 10 },
  removals: { leastBytes: 45 },
  aliases: { leastBytes: 45 },
  documents: { leastBytes: 200, extraBytes: sql`length(lines) / 4 + coalesce(length(signature), 0) * 3 / 4` },
  payments: { leastBytes: 120, extraBytes: sql`length(allocations) / 3` },
  accounts: { leastBytes: 30, extraBytes: sql`length(entries) / 3` },
  receipts: { leastBytes: 30, extraBytes: sql`length(counted) / 3` },
};

const ITEM = sql`join items item on item.id = changed."itemId"`;
const JOINS: Partial<Record<DownloadSource, Sql>> = {
  levelPrices: ITEM,
  customerPrices: sql`${ITEM} join customers customer on customer.id = changed."customerId"`,
};

const STILL_OPEN = sql`(changed.type = 'order' and changed.status = 'finalized' and changed."closedReason" is null
    and not exists (select 1 from documents delivery
      where delivery."sourceDocumentId" = changed.id and delivery.status = 'finalized'))
  or exists (select 1 from accounts where accounts."customerId" = changed."customerId"
    and (entries like '%' || changed.id || '%' or entries like '%' || changed."sourceDocumentId" || '%'))`;

/** What happened on the device's routes or to its own records; for a route new to it, what is recent or still open. */
function historyFilter(db: Db, name: DownloadSource, deviceId: string, query: DownloadQuery, now: Date): Sql {
  const onRoutes = (list = ''): Sql => isAmong(db, 'changed.historyRouteId', list.split(','));
  const uploadedHere = (id: Sql): Sql =>
    sql`exists (select 1 from receipts where receipts.id = ${id} and receipts."deviceId" = ${deviceId})`;
  const leadsHere = sql`exists (select 1 from documents made
    where made."sourceDocumentId" = changed.id and ${uploadedHere(sql`made.id`)})`;
  const isDocument = name === 'documents';
  const firstDay = subDays(now, HISTORY_DAYS + 1)
    .toISOString()
    .slice(0, 10);
  // An earlier page may have brought it while it was still open.
  const changedMeanwhile = sql`changed.stamp > ${query.began ?? Number.MAX_SAFE_INTEGER}`;
  const isRecent = sql`changed."localDate" >= ${firstDay} or ${changedMeanwhile}`;
  // A phone with a wrong date can deliver today's order last year.
  const followsRecent = sql`exists (select 1 from documents source
    where source.id = changed."sourceDocumentId" and source."localDate" >= ${firstDay})`;
  // A new route brings the device's own records too, since it may have been with another company meanwhile.
  const isNews = sql`coalesce(changed."editedBy", '') != ${deviceId}`;
  return sql`(${isNews} and changed.stamp > ${query.since} and (${onRoutes(query.routes)} or ${uploadedHere(sql`changed.id`)}
      or ${uploadedHere(isDocument ? sql`changed."sourceDocumentId"` : sql`changed."reversesPaymentId"`)}
      ${isDocument ? sql`or ${leadsHere}` : sql``})
    or ${onRoutes(query.newRoutes)} and (${isRecent} ${isDocument ? sql`or ${followsRecent} or ${STILL_OPEN}` : sql``}))`;
}

export async function changeSources(
  db: Db,
  deviceId: string,
  query: DownloadQuery,
  now: Date,
): Promise<ChangeSource[]> {
  const { since, newRoutes, after = 0 } = query;
  // A copy may have uploaded a sale that this device has yet to, and the account already counts it.
  const senders = sql.join(await withCopies(db, deviceId));
  const later = sql`changed.stamp > ${Math.max(since, after)}`;
  function filterOf(name: DownloadSource): Sql {
    if (name === 'receipts') return sql`changed."deviceId" in (${senders}) and ${later}`;
    if (name !== 'documents' && name !== 'payments') return later;
    return sql`${newRoutes ? sql`changed.stamp > ${after}` : later} and ${historyFilter(db, name, deviceId, query, now)}`;
  }
  return DOWNLOAD_SOURCES.map((name) => ({
    name,
    where: filterOf(name),
    fields: Object.keys(DOWNLOAD_ROWS[name].shape).map((field) => [
      field,
      field === 'item' || field === 'customer' ? sql.id(field, 'serial') : sql.id('changed', field),
    ]),
    joins: JOINS[name] ?? sql``,
    ...SIZES[name],
  }));
}

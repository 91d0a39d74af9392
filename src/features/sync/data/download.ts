import {
  type Changes,
  type DownloadQuery,
  type DownloadReply,
  MAX_FOLLOWED_ROUTES,
  NO_ROUTE,
  TRANSFER_BYTES,
  rowCount,
} from '@route-sales/core';
import { sql } from 'kysely';

import { getDevice, updateDevice } from '@/features/records/data/device';
import type { Db } from '@/services/database/database';
import type { DownloadCursor } from '@/services/database/tables';

import { applyDownload, applyUnstaged } from './applyDownload';
import { isBulk } from './bulkChanges';
import { type Piece, piecesOf } from './staging';

/** In a company this small, a user without a route of their own sees the history of all. */
const FEW_ROUTES = 5;
const FEW_ROWS = 500;

export type Position = Required<Omit<DownloadCursor, 'after' | 'began'>> & DownloadCursor;

/** The user's route, the routes that days were run on, and every route that the device has followed before. */
async function routesToFollow(db: Db): Promise<string[]> {
  const { user, historyRouteIds } = await getDevice(db);
  const driven = db.selectFrom('routeDays').select('routeId as id').where('isSample', '=', false);
  const routes = await db
    .selectFrom('routes')
    .select('id')
    .where('isSample', '=', false)
    .limit(FEW_ROUTES + 1)
    .execute();
  const ids = [
    ...(await driven
      .groupBy('routeId')
      .orderBy((eb) => eb.fn.max('openedAt'), 'desc')
      .execute()),
    ...(user?.routeId || routes.length > FEW_ROUTES ? [] : routes),
  ].map(({ id }) => id);
  const wanted = new Set([NO_ROUTE, user?.routeId, ...ids, ...historyRouteIds]);
  return [...wanted].filter((id): id is string => Boolean(id)).slice(0, MAX_FOLLOWED_ROUTES);
}

/** Where the unfinished download stands, or else where the next one starts. */
export async function downloadPosition(db: Db): Promise<Position> {
  const { downloadCursor, historyRouteIds, ...device } = await getDevice(db);
  if (downloadCursor?.after !== undefined) return downloadCursor as Position;
  const since = downloadCursor?.since ?? device.since;
  const wanted = await routesToFollow(db);
  const routes = since === 0 ? [] : wanted.filter((id) => historyRouteIds.includes(id));
  return { since, routes, newRoutes: wanted.filter((id) => !routes.includes(id)), done: 0, total: 0 };
}

export interface DownloadPlan {
  position: Position;
  pageBytes?: number;
}

/** Pages are smaller after a failed sync, which may have failed because a whole one does not cross the link in time. */
export async function planDownload(db: Db): Promise<DownloadPlan> {
  const lastRun = db
    .selectFrom('syncLog')
    .select('ok')
    .orderBy(sql`rowid`, 'desc')
    .limit(1);
  const failed = (await lastRun.executeTakeFirst())?.ok === false;
  return { position: await downloadPosition(db), pageBytes: failed ? TRANSFER_BYTES / 4 : undefined };
}

export function queryAt({ since, after, began, routes, newRoutes }: Position): DownloadQuery {
  return { since, after, began, routes: routes.join() || undefined, newRoutes: newRoutes.join() || undefined };
}

const rowsIn = (changes: Changes): number =>
  Object.values(changes).reduce((rows, columns) => rows + rowCount(columns), 0);

export function positionAfter(position: Position, { changes, until, total, began }: DownloadReply): Position {
  const done = position.done + rowsIn(changes);
  return {
    ...position,
    after: until,
    began: began ?? position.began,
    done,
    total: Math.max(done, total ?? position.total),
  };
}

/** The download may hold sales to a customer who was deleted here after the upload. The server will give it back. */
export async function awaitsDeletedCustomer(db: Db): Promise<boolean> {
  const edited = db.selectFrom('outbox').select('id').where('state', '=', 'pending').where('kind', '=', 'customers');
  return (await edited.where('id', 'not in', db.selectFrom('customers').select('id')).executeTakeFirst()) !== undefined;
}

/** Null for a small download of one page with no bulk source, such as the usual one after an upload. */
export async function piecesToStage(position: Position, { changes, more }: DownloadReply): Promise<Piece[] | null> {
  const isLarge = more || position.done > FEW_ROWS;
  const isWhole = position.since > 0 && position.done === rowsIn(changes);
  return isWhole && !isLarge && !Object.keys(changes).some(isBulk) ? null : piecesOf(changes, isLarge);
}

/** Pages wait in staging until the last one, so that nothing is ever priced from half of a download. */
export async function takePage(tx: Db, position: Position, page: DownloadReply, pieces: Piece[] | null): Promise<void> {
  const { until, syncToken, license, user } = page;
  // As JSONB, a bulk piece is parsed once and now, while the next page is on its way.
  const staged = (pieces ?? []).map(({ source, columns }) => ({
    source,
    columns: isBulk(source) ? sql<string>`jsonb(${columns})` : columns,
  }));
  if (staged.length > 0) await tx.insertInto('stagedChanges').values(staged).execute();
  if (page.more) return updateDevice(tx, { syncToken, downloadCursor: position });
  const followed = [...position.routes, ...position.newRoutes];
  await (pieces ? applyDownload(tx, position.since === 0, followed) : applyUnstaged(tx, page.changes));
  const signedIn = (await getDevice(tx)).user !== null;
  await updateDevice(tx, {
    since: until,
    historyRouteIds: followed,
    downloadCursor: null,
    syncToken,
    premium: license.premium,
    licenseValidUntil: license.validUntil,
    ...(signedIn && { user }),
  });
}

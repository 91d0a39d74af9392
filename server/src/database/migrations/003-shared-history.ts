import { isSqlite } from '@route-sales/sql';
import { type Migration, sql } from 'kysely';

const STATEMENTS = [
  'alter table devices add column "originId" text',
  'update devices set "originId" = "installationId"',
  'alter table "syncTokens" add column stamp bigint not null default 0',
  ...['customers', 'items'].map((table) => `create unique index ${table}_serials on ${table} (id, serial)`),
  ...['documents', 'payments'].flatMap((table) => [
    `update ${table} set "historyRouteId" = 'none' where "historyRouteId" = ''`,
    `drop index ${table}_by_route`,
  ]),
];

export const sharedHistory: Migration = {
  async up(db) {
    for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
    // By default PostgreSQL compresses every row over 2 kB, which doubles the time to store an invoice.
    if (!isSqlite(db)) await sql`alter table documents set (toast_tuple_target = 8160)`.execute(db);
  },
};

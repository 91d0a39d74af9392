import { FIRST_RECORD_COLUMNS as columns } from '@route-sales/sql';
import { type Migration, sql } from 'kysely';
import { randomUUID } from 'node:crypto';

const STAMPED = 'stamp bigint not null';
const EDITED = `${STAMPED}, "editedBy" text, "editRevision" integer not null`;
const UPLOADED = `${STAMPED}, "deviceId" text not null, "receivedAt" text not null, "beforeJoin" integer not null`;
const ROUTED = '"historyRouteId" text not null, "editedBy" text';

const STAMPED_TABLES = {
  company: `${EDITED}, ${columns.company}`,
  logo: `${EDITED}, ${columns.logo}`,
  routes: `${EDITED}, ${columns.routes}`,
  priceLevels: `${EDITED}, ${columns.priceLevels}`,
  customers: `${EDITED}, serial integer not null, ${columns.customers}`,
  items: `${EDITED}, serial integer not null, "codeKey" text not null, ${columns.items}`,
  levelPrices: `${EDITED}, ${columns.levelPrices}`,
  customerPrices: `${EDITED}, ${columns.customerPrices}`,
  removals: `${EDITED}, kind text not null, id text not null, primary key (kind, id)`,
  aliases: `${STAMPED}, kind text not null, id text primary key, "targetId" text not null`,
  routeDays: `${UPLOADED}, ${columns.routeDays}`,
  documents: `${UPLOADED}, ${ROUTED}, ${columns.documents}`,
  payments: `${UPLOADED}, ${ROUTED}, ${columns.payments}`,
  accounts: `${STAMPED}, "customerId" text primary key, "balanceCents" bigint not null, entries text not null`,
  receipts: `${STAMPED}, id text not null, "deviceId" text not null, counted text not null, primary key (id, "deviceId")`,
};

const STATEMENTS = [
  'create table host ("companyId" text not null, stamp bigint not null, serial integer not null)',
  `create table users (id text primary key, email text not null unique, role text not null, "routeId" text,
    "passwordHash" text not null, active integer not null default 1)`,
  `create table sessions ("tokenHash" text primary key,
    "userId" text not null references users (id) deferrable initially deferred, "deviceId" text, "expiresAt" text not null)`,
  'create table licenses (key text primary key, "validUntil" text not null, premium integer not null)',
  `create table devices (id text primary key, "installationId" text not null unique, prefix text not null unique,
    "userId" text not null, "registeredAt" text not null, "lastSyncAt" text, active integer not null default 1)`,
  `create table "syncTokens" ("deviceId" text not null, token text not null, "issuedAt" text not null,
    primary key ("deviceId", token))`,
  `create table flags (kind text not null, "recordId" text not null, code text not null, message text not null,
    "raisedAt" text not null, primary key ("recordId", code))`,
  `create table quarantine (kind text not null, id text not null, revision integer not null, "deviceId" text not null,
    sent text not null, reason text not null, state text not null, "receivedAt" text not null,
    primary key (id, "deviceId"))`,

  ...Object.entries(STAMPED_TABLES).flatMap(([table, definition]) => [
    `create table "${table}" (${definition})`,
    `create index "${table}_by_stamp" on "${table}" (${table === 'receipts' ? '"deviceId", ' : ''}stamp)`,
  ]),
  'create index items_by_code on items ("codeKey")',
  'create index days_by_date on "routeDays" ("localDate")',
  'create index documents_by_number on documents (number)',
  'create index documents_by_source on documents ("sourceDocumentId") where "sourceDocumentId" is not null',
  ...['documents', 'payments'].flatMap((table) => [
    `create index ${table}_by_customer on ${table} ("customerId")`,
    `create index ${table}_by_day on ${table} ("routeDayId")`,
    `create index ${table}_by_route on ${table} ("historyRouteId", stamp)`,
  ]),
];

export const firstRelease: Migration = {
  async up(db) {
    for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
    await db.insertInto('host').values({ companyId: randomUUID(), stamp: 0, serial: 0 }).execute();
  },
};

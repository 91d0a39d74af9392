import { FIRST_RECORD_COLUMNS as columns } from '@route-sales/sql';
import { type Migration, sql } from 'kysely';

const SAMPLED = '"isSample" integer not null default 0';
const SEARCHABLE = 'search text not null, serial integer';

const STATEMENTS = [
  `create table device (mode text, "installationId" text, prefix text not null default 'R01',
    "nextOrderNo" integer not null default 1, "nextInvoiceNo" integer not null default 1,
    "nextReturnNo" integer not null default 1, user text, premium integer not null default 0, "cardReader" text,
    "hostUrl" text, "cableUrl" text, "hostCompanyId" text, "licenseKey" text, "licenseValidUntil" text,
    since integer not null default 0, "syncToken" text, "historyRouteIds" text not null default '[]',
    "downloadCursor" text, "editCount" integer not null default 0)`,
  'insert into device default values',

  `create table company (${SAMPLED}, ${columns.company})`,
  `create table logo (${SAMPLED}, ${columns.logo})`,
  `create table routes (${SAMPLED}, ${columns.routes})`,
  `create table "priceLevels" (${SAMPLED}, ${columns.priceLevels})`,
  `create table customers (${SAMPLED}, ${SEARCHABLE}, ${columns.customers})`,
  'create index customers_by_name on customers (search)',
  'create index customers_by_stop on customers ("routeId", "stopOrder")',
  `create table items (${SAMPLED}, ${SEARCHABLE}, "codeKey" text not null, "barcodeKey" text, "barcodeAltKey" text,
    ${columns.items})`,
  'create index items_by_name on items (search)',
  'create index items_by_code on items ("codeKey")',
  'create index items_by_price on items (cast("basePrice" as real))',
  'create index items_by_category on items (category)',
  'create index items_by_barcode on items ("barcodeKey") where "barcodeKey" is not null',
  'create index items_by_alt_barcode on items ("barcodeAltKey") where "barcodeAltKey" is not null',
  `create table "levelPrices" (${SAMPLED}, ${columns.levelPrices}) without rowid`,
  `create table "customerPrices" (${SAMPLED}, ${columns.customerPrices}) without rowid`,

  `create table "routeDays" (${SAMPLED}, ${columns.routeDays})`,
  `create table documents (${SAMPLED}, ${columns.documents})`,
  'create index documents_by_customer on documents ("customerId", "createdAt")',
  'create index documents_by_day on documents ("routeDayId")',
  'create index documents_by_source on documents ("sourceDocumentId") where "sourceDocumentId" is not null',
  `create table payments (${SAMPLED}, ${columns.payments})`,
  'create index payments_by_customer on payments ("customerId", "createdAt")',
  'create index payments_by_day on payments ("routeDayId")',
  `create index pending_payments on payments (status, "createdAt") where status = 'pending'`,
  `create table drafts (id text primary key, type text not null,
    "customerId" text not null references customers (id) deferrable initially deferred, "sourceDocumentId" text,
    "updatedAt" text not null, body text not null)`,

  'create table accounts ("customerId" text primary key, "balanceCents" integer not null, entries text not null)',
  `create table ledger (id text primary key, "customerId" text not null, "effectCents" integer not null,
    "countedCents" integer not null default 0, entries text not null, counted text not null default '[]')`,
  'create index ledger_by_customer on ledger ("customerId", "effectCents", "countedCents")',

  `create table outbox (kind text not null, id text not null, revision integer not null, state text not null,
    error text, "reachedHost" integer not null default 0, "editedSince" integer not null,
    "beforeJoin" integer not null default 0, primary key (kind, id)) without rowid`,
  'create index outbox_by_state on outbox (state, kind)',
  'create table "stagedPages" (position integer primary key, page text not null)',
  `create table "syncLog" (id text primary key, "startedAt" text not null, "finishedAt" text not null,
    direction text not null, records integer not null, ok integer not null, message text not null)`,

  `create table preferences ("userId" text primary key, "showPrices" integer not null,
    "allowPriceOverride" integer not null, "requireSignature" integer not null, "defaultDocType" text not null,
    "hideCard" integer not null)`,
  'create table printers (id text primary key, name text not null, language text not null, "widthDots" integer not null)',
  'create table printed (id text primary key) without rowid',
];

export const firstRelease: Migration = {
  async up(db) {
    for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
  },
};

import { type Migration, sql } from 'kysely';

const STATEMENTS = [
  `create table "accountingLink" (system text primary key, "startsFrom" text not null, "scannedStamp" bigint not null,
    choices text not null, "lastRunAt" text, "lastError" text)`,
  `create table postings (id text primary key, kind text not null, version text not null, position text not null,
    state text not null, problem text, failures integer not null, retried integer not null, request text)`,
  'create index postings_by_state on postings (state, position)',

  `create table "quickbooksLink" ("userName" text primary key, "passwordHash" text not null, "ownerId" text not null,
    "fileId" text not null, "companyFile" text, "companyName" text, "mayMove" integer not null, "ticketHash" text,
    session text)`,
  `create table "quickbooksLists" (kind text not null, id text not null, data text not null, staged integer not null,
    primary key (kind, id))`,
  `create table "quickbooksTransactions" (id text primary key, type text not null, "txnId" text not null,
    "customerRef" text not null, "refNumber" text not null, date text not null, cents bigint not null,
    "addedCents" bigint, deleted integer not null, "foundAt" text)`,
  'create index quickbooks_transactions_by_txn on "quickbooksTransactions" ("txnId")',
  'create index quickbooks_transactions_found on "quickbooksTransactions" ("foundAt") where "foundAt" is not null',
  `create table "quickbooksOpen" ("txnId" text primary key, id text not null, kind text not null,
    "customerRef" text not null, number text not null, date text, "dueDate" text, cents bigint not null)`,
  'create index quickbooks_open_by_customer on "quickbooksOpen" ("customerRef")',
];

export const accounting: Migration = {
  async up(db) {
    for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
  },
};

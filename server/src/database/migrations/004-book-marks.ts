import { type Migration, sql } from 'kysely';

const STATEMENTS = [
  'alter table postings add column sent integer not null default 0',
  'alter table postings add column suspected integer not null default 0',
  'update postings set sent = 1 where request is not null or id in (select id from "quickbooksTransactions")',
  // A session counts its steps, and there is one more now.
  'update "quickbooksLink" set "ticketHash" = null',
  // The copies of jobs do not say whose jobs they are, so the next run reads every customer again.
  `delete from "quickbooksLists" where kind = 'watermarks' and id = 'Customer'`,
  'create table "bookMarks" (mark text not null, id text not null, primary key (mark, id))',
  'create index quickbooks_transactions_by_number on "quickbooksTransactions" ("refNumber")',
];

export const bookMarks: Migration = {
  async up(db) {
    for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
  },
};

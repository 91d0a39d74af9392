import { type Migration, sql } from 'kysely';

// Few records are in these, so they cost an upload next to nothing. A pattern is tried wherever its first character
// stands, so it must not start with a quotation mark.
const STATEMENTS = [
  `create index overridden_documents on documents ("createdAt", id) where lines like '%priceSource":"override"%'`,
  `create index voided_documents on documents ("createdAt", id) where status = 'voided'`,
  `create index voided_payments on payments ("createdAt", id) where status = 'voided'`,
];

export const reviewIndexes: Migration = {
  async up(db) {
    for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
  },
};

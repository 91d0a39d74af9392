import { type Migration, sql } from 'kysely';

/** Lets the Route tab find the open day and the waiting orders without reading the years behind them. */
export const openWork: Migration = {
  async up(db) {
    await sql`create index days_by_status on "routeDays" (status)`.execute(db);
    await sql`create index open_orders on documents ("customerId", "createdAt")
      where type = 'order' and status = 'finalized' and "closedReason" is null`.execute(db);
  },
};

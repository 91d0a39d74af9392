import { migrate, sqliteDialect } from '@route-sales/sql';
import { openSqliteFile } from '@route-sales/sql/node';
import { Kysely, sql } from 'kysely';
import { expect, test } from 'vitest';

import { accounting } from './002-accounting';
import { bookMarks } from './004-book-marks';

test('postings keep their state, and those that may be in QuickBooks are known as sent', async () => {
  const db = new Kysely<any>({ dialect: sqliteDialect(openSqliteFile(':memory:')) });
  await migrate(db, { '002': accounting });
  await sql`insert into postings values ('a', 'documents', '', '', 'posted', null, 0, 0, null),
    ('b', 'documents', '', '', 'waiting', null, 0, 0, '<QBXML/>'),
    ('c', 'documents', '', '', 'held', 'Closed', 1, 0, null)`.execute(db);
  await sql`insert into "quickbooksTransactions" values ('a', 'Invoice', '1', '', '', '', 5, 5, 0, null)`.execute(db);
  await migrate(db, { '002': accounting, '004': bookMarks });
  expect(await db.selectFrom('postings').select(['state', 'sent']).orderBy('id').execute()).toEqual([
    { state: 'posted', sent: 1 },
    { state: 'waiting', sent: 1 },
    { state: 'held', sent: 0 },
  ]);
});

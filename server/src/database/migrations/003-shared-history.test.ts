import { NO_ROUTE } from '@route-sales/core';
import { migrate, sqliteDialect } from '@route-sales/sql';
import { openSqliteFile } from '@route-sales/sql/node';
import { emptyDatabase } from '@tests/server';
import { Kysely, sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { EncodingPostgresDialect } from '../postgresDialect';
import { firstRelease } from './001-first-release';
import { sharedHistory } from './003-shared-history';

test('devices keep their tokens, and a payment by a customer on no route can be downloaded', async () => {
  const { postgresUrl } = await emptyDatabase();
  const dialect = postgresUrl ? new EncodingPostgresDialect(postgresUrl) : sqliteDialect(openSqliteFile(':memory:'));
  const db = new Kysely<any>({ dialect });
  onTestFinished(() => db.destroy());
  await migrate(db, { '001': firstRelease });
  for (const statement of [
    `insert into devices values ('device', 'installation', 'R07', 'user', 'then', null, 1)`,
    `insert into "syncTokens" values ('device', 'token', 'then')`,
    `insert into customers (stamp, "editRevision", serial, id, name, address, "stopOrder", terms, "termsDays",
      "creditLimitCents", "openingBalanceCents", taxable, active, "updatedAt")
      values (1, 0, 1, 'customer', 'Deli', '', 0, 'cod', 0, 0, 0, 1, 1, 'then')`,
    `insert into payments values (2, 'device', 'then', 0, '', 'device', 'payment', 1, 'customer', null, 'day', 'user',
      'then', 'then', 'cash', 'approved', 500, null, null, null, null, '[]')`,
  ])
    await sql.raw(statement).execute(db);

  await migrate(db, { '001': firstRelease, '003': sharedHistory });
  const only = (table, ...columns) => db.selectFrom(table).select(columns).executeTakeFirstOrThrow();
  expect(await only('devices', 'prefix', 'originId')).toEqual({ prefix: 'R07', originId: 'installation' });
  expect(await only('syncTokens', 'token', 'stamp')).toEqual({ token: 'token', stamp: 0 });
  expect(await only('payments', 'amountCents', 'historyRouteId')).toEqual({
    amountCents: 500,
    historyRouteId: NO_ROUTE,
  });
});

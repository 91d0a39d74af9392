import { migrate, sqliteDialect } from '@route-sales/sql';
import { openSqliteFile } from '@route-sales/sql/node';
import { Kysely, sql } from 'kysely';
import { expect, test } from 'vitest';

import { getDevice } from '@/features/records/data/device';
import { downloadPosition } from '@/features/sync/data/download';

import { openDatabase } from '../database';
import { firstRelease } from './001-first-release';

test('a synced device keeps its records and its unsent work, and downloads again from the start', async () => {
  const file = openSqliteFile(':memory:');
  const released = new Kysely({ dialect: sqliteDialect(file) });
  await migrate(released, { '001-first-release': firstRelease });
  for (const statement of [
    `update device set mode = 'synced', "installationId" = 'here', since = 7, "nextInvoiceNo" = 4,
      "downloadCursor" = '{"after":9,"routeIds":[]}'`,
    `insert into "stagedPages" (page) values ('{}')`,
    `insert into items (search, "codeKey", id, code, name, "basePrice", taxable, active, "updatedAt")
      values ('cola', 'c', 'item', 'C', 'Cola', '1.5', 1, 1, 'then')`,
    `insert into outbox (kind, id, revision, state, "editedSince") values ('items', 'item', 1, 'pending', 7)`,
  ])
    await sql.raw(statement).execute(released);

  await (
    await openDatabase(file)
  ).read(async (db) => {
    expect(await getDevice(db)).toMatchObject({ originId: 'here', since: 7, nextInvoiceNo: 4 });
    expect(await db.selectFrom('items').select(['name', 'basePrice']).execute()).toEqual([
      { name: 'Cola', basePrice: '1.5' },
    ]);
    expect(await db.selectFrom('outbox').select('state').execute()).toEqual([{ state: 'pending' }]);
    expect(await downloadPosition(db)).toMatchObject({ since: 0, routes: [] });
  });
});

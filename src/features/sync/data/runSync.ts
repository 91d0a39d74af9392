import { countOf } from '@route-sales/core';

import { getDevice } from '@/features/records/data/device';
import { type Credentials, HostError } from '@/services/api/host';
import type { Db } from '@/services/database/database';
import type { SyncLogRow } from '@/services/database/tables';
import { describeError } from '@/services/errors/describeError';

import { takePage } from './download';
import { type SyncContext, register } from './registration';
import { type UploadTally, acknowledge, unsentBatches } from './upload';

export async function credentialsOf({ database, secrets }: SyncContext): Promise<Credentials> {
  const { licenseKey, syncToken } = await database.read(getDevice);
  return { token: (await secrets.get('session')) ?? '', licenseKey: licenseKey ?? '', syncToken: syncToken ?? '' };
}

async function exchange(context: SyncContext, tally: UploadTally): Promise<void> {
  const { database, host } = context;
  for (const batch of await database.read(unsentBatches)) {
    const reply = await host.upload(await credentialsOf(context), batch);
    await database.write((tx) => acknowledge(tx, batch, reply, tally));
  }
  for (let more = true; more;) {
    const { since, downloadCursor } = await database.read(getDevice);
    const page = await host.download(await credentialsOf(context), downloadCursor?.after ?? since);
    await database.write((tx) => takePage(tx, page));
    more = page.more;
  }
}

/** Uploads, downloads and logs the run. A failure is logged and thrown, and leaves unsent records pending. */
export async function runSync(context: SyncContext): Promise<void> {
  const startedAt = context.now().toISOString();
  const tally: UploadTally = { sales: 0, rejected: 0, notes: new Set() };
  async function log(tx: Db, ok: boolean, message: string): Promise<void> {
    const direction = tally.sales > 0 ? 'up' : 'down';
    const finishedAt = context.now().toISOString();
    await tx
      .insertInto('syncLog')
      .values({ id: context.newId(), startedAt, finishedAt, direction, records: tally.sales, ok, message })
      .execute();
  }
  try {
    await exchange(context, tally).catch(async (error: unknown) => {
      if (!(error instanceof HostError && error.code === 'register_again')) throw error;
      await register(context, await credentialsOf(context), true);
      await exchange(context, tally);
    });
  } catch (error) {
    const message = describeError(error);
    await context.database.write(async (tx) => {
      await tx.updateTable('outbox').set({ error: message }).where('state', '=', 'pending').execute();
      await log(tx, false, message);
    });
    throw error;
  }
  if (tally.rejected > 0) tally.notes.add(`The server rejected ${countOf(tally.rejected, 'record')}.`);
  await context.database.write((tx) => log(tx, true, [...tally.notes].join(' ')));
}

export function listSuccessfulSyncs(db: Db): Promise<SyncLogRow[]> {
  return db.selectFrom('syncLog').selectAll().where('ok', '=', true).orderBy('startedAt', 'desc').limit(200).execute();
}

import { type DownloadReply, countOf, sendInBatches } from '@route-sales/core';

import { getDevice } from '@/features/records/data/device';
import { type Credentials, HostError } from '@/services/api/host';
import type { Db } from '@/services/database/database';
import type { SyncLogRow } from '@/services/database/tables';
import { describeError } from '@/services/errors/describeError';

import { type Position, awaitsDeletedCustomer, downloadPosition, positionAfter, queryAt, takePage } from './download';
import { type SyncContext, register } from './registration';
import { piecesOf } from './staging';
import { type UploadTally, acknowledge, unsentEntries } from './upload';

/** Counts records. */
export interface SyncProgress {
  phase: 'upload' | 'download';
  done: number;
  total: number;
}

interface Run extends SyncContext {
  tally: UploadTally;
  onProgress?: (progress: SyncProgress) => void;
}

const FEW_ROWS = 500;
const LOGGED_RUNS = 1_000;

export async function credentialsOf({ database, secrets }: SyncContext): Promise<Credentials> {
  const { licenseKey, syncToken } = await database.read(getDevice);
  return { token: (await secrets.get('session')) ?? '', licenseKey: licenseKey ?? '', syncToken: syncToken ?? '' };
}

async function upload(run: Run): Promise<void> {
  const entries = await run.database.read(unsentEntries);
  run.tally.rejected = 0;
  await sendInBatches(entries, async (batch, done) => {
    run.onProgress?.({ phase: 'upload', done, total: entries.length });
    const startedAt = run.now().getTime();
    const reply = await run.host.upload(await credentialsOf(run), batch);
    await run.database.write((tx) => acknowledge(tx, batch, reply, run.tally));
    return run.now().getTime() - startedAt;
  });
}

/** The next page is on its way while this one is stored. Says whether the download was from the start. */
async function download(run: Run): Promise<boolean> {
  const { database, host } = run;
  const credentials = await credentialsOf(run);
  const ask = (from: Position, syncToken: string): Promise<DownloadReply> =>
    host.download({ ...credentials, syncToken }, queryAt(from));
  let position = await database.read(downloadPosition);
  let page: DownloadReply | undefined = await ask(position, credentials.syncToken);
  while (page) {
    const arrived: DownloadReply = page;
    position = positionAfter(position, arrived);
    if (position.total > 0) run.onProgress?.({ phase: 'download', done: position.done, total: position.total });
    const next = arrived.more ? ask(position, arrived.syncToken) : undefined;
    const stored = piecesOf(arrived.changes, arrived.more || position.done > FEW_ROWS).then((pieces) =>
      database.write(async (tx) => {
        if (!arrived.more && (await awaitsDeletedCustomer(tx))) return false;
        await takePage(tx, position, arrived, pieces);
        return true;
      }),
    );
    await Promise.allSettled([stored, next]);
    if (!(await stored)) return upload(run).then(() => download(run));
    page = await next;
  }
  return position.since === 0;
}

/** A download can leave more to do: a route to follow, or a customer that a restored server has lost. */
async function exchange(run: Run): Promise<void> {
  await upload(run);
  const fromStart = await download(run);
  const hasMore = await run.database.read(async (db) => {
    const pending = db.selectFrom('outbox').select('id').where('state', '=', 'pending').limit(1);
    return (fromStart && (await pending.executeTakeFirst())) || (await downloadPosition(db)).newRoutes.length > 0;
  });
  if (!hasMore) return;
  await upload(run);
  await download(run);
}

/** Uploads, downloads and logs the run. A failure is logged and thrown, and leaves unsent records pending. */
export async function runSync(context: SyncContext, onProgress?: Run['onProgress']): Promise<void> {
  const startedAt = context.now().toISOString();
  const tally: UploadTally = { sales: 0, rejected: 0, notes: new Set() };
  const run = { ...context, tally, onProgress };
  async function log(tx: Db, ok: boolean, message: string): Promise<void> {
    const direction = tally.sales > 0 ? 'up' : 'down';
    const finishedAt = context.now().toISOString();
    await tx
      .insertInto('syncLog')
      .values({ id: context.newId(), startedAt, finishedAt, direction, records: tally.sales, ok, message })
      .execute();
    const beyond = tx.selectFrom('syncLog').select('id').where('ok', '=', ok).orderBy('startedAt', 'desc');
    await tx.deleteFrom('syncLog').where('id', 'in', beyond.limit(-1).offset(LOGGED_RUNS)).execute();
  }
  try {
    await exchange(run).catch(async (error: unknown) => {
      if (!(error instanceof HostError && error.code === 'register_again')) throw error;
      await register(context, await credentialsOf(context), true);
      await exchange(run);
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

import { type DownloadReply, countOf } from '@route-sales/core';

import { getDevice } from '@/features/records/data/device';
import { type Credentials, isRefusal } from '@/services/api/host';
import type { Db } from '@/services/database/database';
import type { SyncLogRow } from '@/services/database/tables';
import { describeError } from '@/services/errors/describeError';

import { type UploadTally, acknowledge } from './acknowledge';
import { readBacklog } from './backlog';
import {
  type DownloadPlan,
  type Position,
  awaitsDeletedCustomer,
  downloadPosition,
  piecesToStage,
  planDownload,
  positionAfter,
  queryAt,
  takePage,
} from './download';
import { whileAwaiting } from './overlap';
import { type SyncContext, register } from './registration';
import { type Answered, sendEntries } from './sendEntries';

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

const LOGGED_RUNS = 1_000;

export async function credentialsOf({ database, secrets }: SyncContext): Promise<Credentials> {
  const { licenseKey, syncToken } = await database.read(getDevice);
  return { token: (await secrets.get('session')) ?? '', licenseKey: licenseKey ?? '', syncToken: syncToken ?? '' };
}

/** What an upload leaves to the download: its last answer to store, and the plan that it read while it waited. */
interface Handover {
  answered?: Answered;
  plan?: DownloadPlan;
}

function storeAnswer({ database, tally }: Run, { batch, reply }: Answered): Promise<void> {
  return database.write((tx) => acknowledge(tx, batch, reply, tally));
}

async function upload(run: Run, credentials: Credentials): Promise<Handover> {
  const backlog = await readBacklog(run.database);
  run.tally.rejected = 0;
  let plan: DownloadPlan | undefined;
  const answered = await sendEntries(run, credentials, backlog, {
    onSending: (done) => run.onProgress?.({ phase: 'upload', done, total: backlog.size }),
    store: (earlier) => storeAnswer(run, earlier),
    prepareSequel: async () => void (plan = await run.database.read(planDownload)),
  });
  return { answered, plan };
}

/** The next page is on its way while this one is stored. Says whether the download was from the start. */
async function download(run: Run, credentials: Credentials, handover: Handover): Promise<boolean> {
  const { database, host } = run;
  const { answered } = handover;
  const plan = handover.plan ?? (await database.read(planDownload));
  const ask = (from: Position, syncToken: string): Promise<DownloadReply> =>
    host.download({ ...credentials, syncToken }, { ...queryAt(from), pageBytes: plan.pageBytes });
  let { position } = plan;
  const first = ask(position, (answered?.reply ?? credentials).syncToken);
  let page: DownloadReply | undefined = await (answered
    ? whileAwaiting(first, () => storeAnswer(run, answered))
    : first);
  while (page) {
    const arrived: DownloadReply = page;
    position = positionAfter(position, arrived);
    if (position.total > 0) run.onProgress?.({ phase: 'download', done: position.done, total: position.total });
    const next = arrived.more ? ask(position, arrived.syncToken) : undefined;
    const stored = piecesToStage(position, arrived).then((pieces) =>
      database.write(async (tx) => {
        if (!arrived.more && (await awaitsDeletedCustomer(tx))) return false;
        await takePage(tx, position, arrived, pieces);
        return true;
      }),
    );
    await Promise.allSettled([stored, next]);
    if (!(await stored)) return uploadAndDownload(run);
    page = await next;
  }
  return position.since === 0;
}

async function uploadAndDownload(run: Run): Promise<boolean> {
  const credentials = await credentialsOf(run);
  return download(run, credentials, await upload(run, credentials));
}

/** A download can leave more to do: a route to follow, or a customer that a restored server has lost. */
async function exchange(run: Run): Promise<void> {
  const fromStart = await uploadAndDownload(run);
  const hasMore = await run.database.read(async (db) => {
    const pending = db.selectFrom('outbox').select('id').where('state', '=', 'pending').limit(1);
    return (fromStart && (await pending.executeTakeFirst())) || (await downloadPosition(db)).newRoutes.length > 0;
  });
  if (!hasMore) return;
  await uploadAndDownload(run);
}

/** A session that began under a lapsed license has only to register. If that is not enough, the server was restored. */
function exchangeRegistered(run: Run): Promise<void> {
  const registering = (afresh: boolean) => async (error: unknown) => {
    if (!isRefusal(error, 'register_again')) throw error;
    await register(run, await credentialsOf(run), afresh);
    await exchange(run);
  };
  return exchange(run).catch(registering(false)).catch(registering(true));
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
    await exchangeRegistered(run);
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

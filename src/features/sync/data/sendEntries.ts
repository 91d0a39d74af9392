import { type UploadEntry, type UploadReply, sendInBatches } from '@route-sales/core';

import type { Credentials } from '@/services/api/host';
import { packUpload } from '@/services/api/packUpload';
import type { PackedBody } from '@/services/compression/port';
import { nextTurn } from '@/services/nextTurn';

import type { Backlog } from './backlog';
import { whileAwaiting } from './overlap';
import type { SyncContext } from './registration';

/** A batch whose reply has come, and has yet to be stored. */
export interface Answered {
  batch: UploadEntry[];
  reply: UploadReply;
}

interface Steps {
  onSending(alreadySent: number): void;
  store(answered: Answered): Promise<void>;
  /** Runs while the last request is on its way. */
  prepareSequel(): Promise<void>;
}

/** An answer that came while the phone was busy is not the link's delay. The limit keeps a weak link from passing. */
const MAX_EXCUSED_MS = 500;

/**
 * One request at a time, so that records arrive in order. While it is on its way, the answer before it is stored and
 * the batch after it is packed. The last answer is returned, for the caller to store during its own next request.
 */
export async function sendEntries(
  { host, now }: SyncContext,
  credentials: Credentials,
  backlog: Backlog,
  { onSending, store, prepareSequel }: Steps,
): Promise<Answered | undefined> {
  let answered: Answered | undefined;
  let ahead: { batch: UploadEntry[]; packed: PackedBody } | undefined;
  async function send(batch: UploadEntry[], alreadySent: number, likelyNext: () => UploadEntry[]): Promise<number> {
    onSending(alreadySent);
    const packed = ahead?.batch === batch ? ahead.packed : await packUpload(batch);
    const syncToken = answered?.reply.syncToken ?? credentials.syncToken;
    const startedAt = now().getTime();
    let busyMs = 0;
    const reply = await whileAwaiting(host.upload({ ...credentials, syncToken }, batch, packed), async () => {
      if (answered) await store(answered);
      // A first request has a connection to open before it can leave.
      else await nextTurn();
      const next = likelyNext();
      if (next.length > 0) ahead = { batch: next, packed: await packUpload(next) };
      if (alreadySent + batch.length === backlog.size) await prepareSequel();
      busyMs = now().getTime() - startedAt;
    });
    answered = { batch, reply };
    return now().getTime() - startedAt - Math.min(busyMs, MAX_EXCUSED_MS);
  }
  for (let start = 0; start < backlog.size;) {
    const entries = await backlog.readFrom(start);
    await sendInBatches(entries, (batch, sent, likelyNext) => send(batch, start + sent, likelyNext));
    start += entries.length;
  }
  return answered;
}

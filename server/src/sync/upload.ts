import type { UploadReply } from '@route-sales/core';

import { inGroups } from '../database/inGroups';
import type { Change, Store } from '../database/store';
import { type CheckedUpload, STORED } from './checkEntries';
import { type Caller, issueSyncTokens } from './devices';
import { updateQuarantine } from './quarantine';
import { receiveRecords } from './receiveRecords';

type Upload = CheckedUpload & { caller: Caller };

async function receiveUploads(change: Change, uploads: Upload[]): Promise<UploadReply[]> {
  const answers = new Map([
    ...uploads.flatMap((upload) => [...upload.answers]),
    ...(await receiveRecords(change, uploads)),
  ]);
  await updateQuarantine(change, uploads, answers);
  const tokens = await issueSyncTokens(
    change,
    uploads.map(({ caller }) => caller),
  );
  return uploads.map(({ entries }, position) => ({
    results: entries.map((entry) => answers.get(entry) ?? STORED),
    syncToken: tokens[position] ?? '',
  }));
}

/** Uploads that wait together share one set of statements. Should that fail, each is tried alone. */
export function uploadReceiver(store: Store): (upload: Upload) => Promise<UploadReply> {
  async function receive(uploads: Upload[]): Promise<PromiseSettledResult<UploadReply>[]> {
    try {
      const replies = await store.write((change) => receiveUploads(change, uploads));
      return replies.map((value) => ({ status: 'fulfilled', value }));
    } catch (reason) {
      if (uploads.length === 1) return [{ status: 'rejected', reason }];
      return (await Promise.all(uploads.map((upload) => receive([upload])))).flat();
    }
  }
  return inGroups(receive);
}

import { MASTER_SCHEMAS, type UploadEntry, type UploadReply, isMasterKind, masterKeyColumns } from '@route-sales/core';
import { deleteRows } from '@route-sales/sql';
import { sql } from 'kysely';

import { updateDevice } from '@/features/records/data/device';
import { storeMaster } from '@/features/records/data/masterRecords';
import type { Db } from '@/services/database/database';

export interface UploadTally {
  sales: number;
  rejected: number;
  notes: Set<string>;
}

/** An answer clears only the revision that was sent: a record changed meanwhile stays pending. */
export async function acknowledge(tx: Db, batch: UploadEntry[], reply: UploadReply, tally: UploadTally): Promise<void> {
  const answers = batch.flatMap(({ kind, id, revision }, position) => {
    const result = reply.results[position];
    return result
      ? [
          {
            kind,
            id,
            revision,
            ...result,
            taken: result.status !== 'rejected',
            error: result.status === 'replaced' ? null : result.message,
          },
        ]
      : [];
  });
  const { rows: cleared } = await sql<{ kind: string; id: string; revision: number }>`update outbox set
      "reachedHost" = "reachedHost" or value ->> 'taken',
      state = iif(revision = value ->> 'revision', iif(value ->> 'taken', 'synced', 'failed'), state),
      error = value ->> 'error'
    from json_each(${answers}) where kind = value ->> 'kind' and outbox.id = value ->> 'id'
    returning kind, outbox.id, revision`.execute(tx);
  const latest = new Map(cleared.map(({ kind, id, revision }) => [kind + id, revision]));
  for (const { kind, id, revision, status, message, current } of answers) {
    if (status === 'rejected') tally.rejected++;
    else if (status === 'stored' && (kind === 'documents' || kind === 'payments')) tally.sales++;
    if (latest.get(kind + id) !== revision) continue;
    if (status === 'dismissed') {
      tally.notes.add(`${message}.`);
      await tx.deleteFrom('ledger').where('id', '=', id).execute();
    } else if (status === 'replaced' && isMasterKind(kind)) {
      if (message) tally.notes.add(`The server’s version replaced an edit made here. ${message}.`);
      if (current) await storeMaster(tx, kind, [MASTER_SCHEMAS[kind].parse(current)]);
      else await deleteRows(tx, kind, masterKeyColumns(kind), [id]);
    }
  }
  await updateDevice(tx, { syncToken: reply.syncToken });
}

import {
  type Customer,
  MASTER_SCHEMAS,
  type UploadEntry,
  type UploadReply,
  customerSchema,
  isMasterKind,
  masterKeyColumns,
} from '@route-sales/core';
import { deleteRows } from '@route-sales/sql';
import { sql } from 'kysely';

import { getDevice, updateDevice } from '@/features/records/data/device';
import { storeMaster } from '@/features/records/data/masterRecords';
import type { Db } from '@/services/database/database';

export interface UploadTally {
  sales: number;
  rejected: number;
  notes: Set<string>;
}

/**
 * A restored server has a linked customer back from the books, with the opening balance moved to its account. The
 * download from the start brings both, and until then the opening balance here stands.
 */
async function replaceCustomer(tx: Db, customer: Customer): Promise<void> {
  const awaitsAccount = customer.externalRef !== null && (await getDevice(tx)).downloadCursor?.since === 0;
  const here = tx.selectFrom('customers').select('openingBalanceCents').where('id', '=', customer.id);
  await storeMaster(tx, 'customers', [{ ...customer, ...(awaitsAccount && (await here.executeTakeFirst())) }]);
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
      if (!current) await deleteRows(tx, kind, masterKeyColumns(kind), [id]);
      else if (kind === 'customers') await replaceCustomer(tx, customerSchema.parse(current));
      else await storeMaster(tx, kind, [MASTER_SCHEMAS[kind].parse(current)]);
    }
  }
  await updateDevice(tx, { syncToken: reply.syncToken });
}

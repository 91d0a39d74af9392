import { type Payment, balanceOf, postingsOf } from '@route-sales/core';

import type { Db } from '../database/store';
import { clearFlags } from './flags';
import { addMarks } from './marks';
import { loadPostings } from './queue';
import { loadTransactions } from './records';

/**
 * What a customer's transactions from before the link add up to. The books cannot have them if they lack the
 * customer, so the sum goes into its opening balance, and no change of start date sends them afterwards.
 */
export async function carryHistory(db: Db, customerId: string): Promise<number> {
  const documents = db.selectFrom('documents').select('id').where('customerId', '=', customerId);
  const payments = db.selectFrom('payments').select('id').where('customerId', '=', customerId);
  const carried = await db
    .updateTable('postings')
    .set({ state: 'carried' })
    .where('id', 'in', documents.unionAll(payments))
    .where('state', 'in', ['earlier', 'carried'])
    .returning('id')
    .execute();
  await addMarks(db, 'added', [customerId]);
  const ids = carried.map(({ id }) => id);
  await clearFlags(db, ids, ['unsent']);
  return balanceOf((await loadTransactions(db, ids)).flatMap(postingsOf));
}

export async function paysOpeningBalance(db: Db, { allocations }: Payment): Promise<boolean> {
  const paid = allocations.filter(({ cents }) => cents > 0);
  const postings = await loadPostings(
    db,
    paid.map(({ id }) => id),
  );
  return paid.some(({ id, kind }) => kind === 'opening' || postings.get(id)?.state === 'carried');
}

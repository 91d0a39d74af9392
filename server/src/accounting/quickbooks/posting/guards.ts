import { formatCents } from '@route-sales/core';

import { flagPosting } from '../../flags';
import { UNPOSTED, loadPostings } from '../../queue';
import { loadTransactions, transactionTitle } from '../../records';
import { loadListed } from '../lists';
import { namesakeKey } from '../reading/sweep';
import type { TransactionRow, TxnType } from '../tables';
import { isGone, loadKnown } from '../transactions';
import { POSTED, type Plan, type PlanContext, hold, waitFor } from './plan';

/** What a record should look like in QuickBooks. */
export interface Expected extends Pick<TransactionRow, 'type' | 'refNumber' | 'date' | 'cents'> {
  title: string;
  /** Null until the customer is linked. */
  customerRef: string | null;
  customerName: string;
}

export async function customerOf(
  { change }: PlanContext,
  id: string,
): Promise<Pick<Expected, 'customerRef' | 'customerName'>> {
  const customers = change.db.selectFrom('customers').select(['externalRef as customerRef', 'name as customerName']);
  return customers.where('id', '=', id).executeTakeFirstOrThrow();
}

/** QuickBooks bumps a transaction's EditSequence whenever a payment touches it, so edits are told by content. */
export function officeChange(known: TransactionRow, expected: Expected): string | null {
  if (known.deleted) return 'was deleted';
  if (known.cents === 0 && (known.addedCents ?? expected.cents) !== 0) return 'was voided';
  if (known.cents !== (known.addedCents ?? known.cents)) return `was changed to ${formatCents(known.cents)}`;
  if (known.refNumber !== expected.refNumber) return `was renumbered "${known.refNumber}"`;
  if (known.date !== expected.date) return `was redated ${known.date}`;
  return known.customerRef === expected.customerRef ? null : 'was moved to another customer';
}

/** Flags a total that differs from the paper, and any edit by the office. Returns whether there was an edit. */
export async function compare(
  { change, row }: PlanContext,
  known: TransactionRow,
  expected: Expected,
): Promise<boolean> {
  const subject = `${expected.title} for ${expected.customerName}`;
  const edit = officeChange(known, expected);
  const theirCents = known.addedCents ?? known.cents;
  if (edit) await flagPosting(change, row, 'changed', `${subject} ${edit} in QuickBooks. It will not be sent again.`);
  else if (theirCents !== expected.cents) {
    const message = `${subject} is ${formatCents(theirCents)} in QuickBooks but was printed as ${formatCents(expected.cents)}. Check its sales tax there.`;
    await flagPosting(change, row, 'total', message);
  }
  return edit !== null;
}

export function planVoid({ work }: PlanContext, known: TransactionRow, expected: Expected): Plan {
  if (isGone(known) || work.done.includes('removed')) return POSTED;
  // Without the answer to the add, a different total may as well be the office's edit as QuickBooks' tax.
  const edit = officeChange({ ...known, addedCents: known.addedCents ?? expected.cents }, expected);
  if (edit) return hold(`It was voided on the phone, but it ${edit} in QuickBooks. Void it there if that is right.`);
  if (known.type === 'ReceivePayment') {
    return { write: { TxnDelRq: { TxnDelType: known.type, TxnID: known.txnId } }, effect: { removes: 'delete' } };
  }
  return { write: { TxnVoidRq: { TxnVoidType: known.type, TxnID: known.txnId } }, effect: { removes: 'void' } };
}

/** Waits for the first of these records that has yet to reach QuickBooks. */
export async function awaitRecords({ change: { db }, row }: PlanContext, ids: readonly string[]): Promise<Plan | null> {
  if (ids.length === 0) return null;
  const [rows, known] = [await loadPostings(db, ids), await loadKnown(db, ids)];
  const late = [...rows.values()].filter(
    ({ id, state }) => id !== row.id && UNPOSTED.includes(state) && !known.has(id),
  );
  const [record] = late[0] ? await loadTransactions(db, [late[0].id]) : [];
  return record ? waitFor(transactionTitle(record)) : null;
}

const TYPE_NAMES: Record<TxnType, string> = {
  SalesOrder: 'sales order',
  Invoice: 'invoice',
  CreditMemo: 'credit memo',
  ReceivePayment: 'payment',
  Check: 'check',
};

/** Why a transaction cannot safely be added yet, if there is a reason. */
export async function obstacleToAdding(context: PlanContext, expected: Expected): Promise<Plan | null> {
  const { type, refNumber, customerRef, customerName } = expected;
  if (!customerRef) return waitFor(`the customer ${customerName}`);
  if (context.refused[`${type}Query`]) {
    return hold(
      `QuickBooks does not let the link read ${TYPE_NAMES[type]}s. Give its user that permission, then retry.`,
    );
  }
  const namesake = await loadListed(context.change.db, 'namesakes', namesakeKey(type, refNumber));
  if (!namesake || context.row.retried) return null;
  const found = `${TYPE_NAMES[type]} ${refNumber}`;
  return hold(
    `${namesake.deleted ? `The office has deleted ${found} in QuickBooks` : `QuickBooks already has ${found}`}, which may be this one. Retry this record to send it anyway, or mark it as already in QuickBooks.`,
  );
}

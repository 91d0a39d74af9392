import { formatCents } from '@route-sales/core';
import { isAmong } from '@route-sales/sql';

import { clearFlags, flagPosting } from '../../flags';
import { UNPOSTED, loadPostings } from '../../queue';
import { type Transaction, loadTransactions, transactionTitle } from '../../records';
import { type Expected, expectedOf } from '../expected';
import { loadListed } from '../lists';
import { findHandEntered, hasDeletedNamesake } from '../namesakes';
import type { TransactionRow, TxnType } from '../tables';
import { isGone, loadKnown } from '../transactions';
import { NEEDLESS, POSTED, type Plan, type PlanContext, hold, waitFor } from './plan';
import { STATUS } from './refusals';

export async function loadExpected({ change }: PlanContext, record: Transaction): Promise<Expected> {
  const customers = change.db.selectFrom('customers').select(['externalRef', 'name']);
  return expectedOf(record, await customers.where('id', '=', record.customerId).executeTakeFirstOrThrow());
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

/** A record that was voided before it posted is not sent, but the office may have entered it from the paper. */
export async function planUnsentVoid({ change, row }: PlanContext, expected: Expected): Promise<Plan> {
  if (!row.retried && (await findHandEntered(change.db, [expected])).has(row.id)) {
    const message = `${expected.title} for ${expected.customerName} was voided on the phone, but QuickBooks has ${describe(expected)}. Void it there if it is the same.`;
    await flagPosting(change, row, 'unsent', message);
  }
  return NEEDLESS;
}

export async function planVoid(context: PlanContext, known: TransactionRow, expected: Expected): Promise<Plan> {
  if (isGone(known) || context.work.done.includes('removed')) {
    await clearFlags(context.change.db, [known.id], ['changed', 'total', 'tax']);
    return POSTED;
  }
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
  if (record) return waitFor(transactionTitle(record));
  const refused = db.selectFrom('quarantine').select('id').where('state', '=', 'held');
  const missing = ids.filter((id) => !rows.has(id) && !known.has(id));
  const quarantined = missing.length > 0 && (await refused.where(isAmong(db, 'id', missing)).executeTakeFirst());
  return quarantined ? waitFor('a record in quarantine to be accepted or dismissed') : null;
}

const TYPE_NAMES: Record<TxnType, string> = {
  SalesOrder: 'sales order',
  Invoice: 'invoice',
  CreditMemo: 'credit memo',
  ReceivePayment: 'payment',
  Check: 'check',
};

function describe({ type, refNumber }: Expected): string {
  return `${TYPE_NAMES[type]} ${refNumber}`;
}

export function holdForDeleted(what: string): Plan {
  return hold(`QuickBooks no longer has the ${what}. Add it there again under that name, then retry.`);
}

export function holdAsDuplicate(finding: string): Plan {
  const problem = `${finding}, which may be this one. Retry this record to send it anyway, or mark it as already in QuickBooks.`;
  return { state: 'held', problem, suspected: 1 };
}

/** Why a transaction cannot safely be added yet, if there is a reason. */
export async function obstacleToAdding(
  { change, row, refused }: PlanContext,
  expected: Expected,
): Promise<Plan | null> {
  const { type, customerRef, customerName } = expected;
  if (!customerRef) return waitFor(`the customer ${customerName}`);
  const customer = await loadListed(change.db, 'customers', customerRef);
  if (customer?.deleted) return holdForDeleted(`customer ${customer.name}`);
  const unread = refused[`${type}Query`];
  if (unread === STATUS.noPermission) {
    return hold(
      `QuickBooks does not let the link read ${TYPE_NAMES[type]}s. Give its user that permission, then retry.`,
    );
  }
  if (unread) return waitFor(`QuickBooks to list its ${TYPE_NAMES[type]}s, which it refused to do (${unread})`);
  if (row.retried) return null;
  if ((await findHandEntered(change.db, [expected])).has(row.id)) {
    return holdAsDuplicate(`QuickBooks already has ${describe(expected)}`);
  }
  const deleted = await hasDeletedNamesake(change.db, expected);
  return deleted ? holdAsDuplicate(`The office has deleted ${describe(expected)} in QuickBooks`) : null;
}

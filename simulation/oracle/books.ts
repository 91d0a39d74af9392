import { externalGuid } from '../../server/src/accounting/quickbooks/wire/ids';
import type { World } from '../world/World';
import { Violation } from './Violation';
import { type Activity, describe, effectOf, totalFor } from './holdings';

const SIGNS = { Invoice: 1, Check: 1, CreditMemo: -1, ReceivePayment: -1, SalesOrder: 0 };

function requirePostedOnce(record: Activity, posted: { type: string; totalCents: number }[]): void {
  const live = posted.filter(({ totalCents }) => totalCents !== 0);
  if (live.length > 1) throw new Violation('duplicated', `The books have ${describe(record)} ${live.length} times`);
  const [transaction] = live;
  const effect = transaction ? SIGNS[transaction.type] * transaction.totalCents : 0;
  const waitingOrder = record.kind === 'order' && record.status === 'finalized' && !record.closed;
  if (effect !== effectOf(record) || (waitingOrder && !transaction)) {
    throw new Violation('lost', `The books have ${JSON.stringify(posted)} for ${describe(record)}`);
  }
}

/** Once everything has been posted, the books hold each sale once and agree with the server to the cent. */
export function checkBooks({ books, oracle }: World): void {
  const transactions = books.transactions();
  const postedAs = (id: string) => transactions.filter(({ guid }) => guid === externalGuid(id));
  const { activity, outside, openings } = oracle.server;
  for (const record of activity.values()) requirePostedOnce(record, postedAs(record.id));
  for (const [name, cents] of outside) {
    const entered = oracle.officeTotals.get(name)?.at(-1) ?? 0;
    if (cents !== openings.get(name) + entered) {
      throw new Violation('wrongBalances', `The server has not heard all that the office entered for ${name}`);
    }
    const [ours, theirs] = [cents + totalFor(name, activity.values()), books.file.find(name) && books.balanceOf(name)];
    if (theirs !== undefined && ours !== theirs) {
      throw new Violation('wrongBalances', `${name} owes ${ours} on the server and ${theirs} in the books`);
    }
  }
}

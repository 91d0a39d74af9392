import { externalGuid, idInGuid } from '../../server/src/accounting/quickbooks/wire/ids';
import type { World } from '../world/World';
import { Violation } from './Violation';
import { type Activity, describe, effectOf, totalFor } from './holdings';

const SIGNS = { Invoice: 1, Check: 1, CreditMemo: -1, ReceivePayment: -1, SalesOrder: 0 };

function requirePostedOnce(record: Activity, posted: { type: string; totalCents: number }[], rounding: number): void {
  const live = posted.filter(({ totalCents }) => totalCents !== 0);
  if (live.length > 1) throw new Violation('duplicated', `The books have ${describe(record)} ${live.length} times`);
  const [transaction] = live;
  const effect = transaction ? SIGNS[transaction.type] * transaction.totalCents : 0;
  const waitingOrder = record.kind === 'order' && record.status === 'finalized' && !record.closed;
  if (effect !== effectOf(record) + rounding || (waitingOrder && !transaction)) {
    throw new Violation('lost', `The books have ${JSON.stringify(posted)} for ${describe(record)}`);
  }
}

/** The effects of the sales that were posted and that a restored server has not been sent again. */
export function forgottenSales({ books, oracle }: World, customer: string, held = oracle.server.activity): number[] {
  return books.transactions().flatMap(({ guid, type, totalCents }) => {
    const made = guid && oracle.made.get(idInGuid(guid));
    if (made?.customer !== customer || held.has(made.id)) return [];
    return [SIGNS[type] * totalCents - (oracle.rounding.get(made.id) ?? 0)];
  });
}

/** Once everything has been posted, the books hold each sale once and agree with the server to the cent. */
export function checkBooks(world: World): void {
  const { books, oracle, server } = world;
  const transactions = books.transactions();
  const postedAs = (id: string) => transactions.filter(({ guid }) => guid === externalGuid(id));
  const { activity, outside, openings } = oracle.server;
  for (const record of activity.values()) {
    const rounding = oracle.rounding.get(record.id) ?? 0;
    requirePostedOnce(record, postedAs(record.id), rounding);
    if (rounding && server.inspector.rows('select 1 from flags where "recordId" = ?', record.id).length === 0) {
      throw new Violation('other', `The books have another total for ${describe(record)}, which is not flagged`);
    }
  }
  for (const [name, cents] of outside) {
    const entered = openings.get(name) + (oracle.officeTotals.get(name)?.at(-1) ?? 0);
    const forgotten = forgottenSales(world, name).reduce((total, effect) => total + effect, 0);
    if (!oracle.givenUpSums(name).includes(cents - entered)) {
      throw new Violation('wrongBalances', `The server has not heard all that the office entered for ${name}`);
    }
    const owed = entered + totalFor(name, activity.values()) + forgotten;
    if (books.file.find(name) && books.balanceOf(name) !== owed) {
      throw new Violation('wrongBalances', `The books have ${books.balanceOf(name)} for ${name}, who owes ${owed}`);
    }
  }
}

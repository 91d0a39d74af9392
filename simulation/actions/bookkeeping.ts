import { idInGuid } from '../../server/src/accounting/quickbooks/wire/ids';
import { callerOf, linkQuickBooks } from '../../tests/quickbooks';
import { Violation } from '../oracle/Violation';
import { Conversation } from '../world/Conversation';
import type { World } from '../world/World';
import type { Action } from './Action';
import { uniquePrice } from './editing';

const CALLS_IN_A_SESSION = 2_000;

const anyEntry = ({ random, books }: World, type: RegExp): any =>
  random.pick([...books.file.lists.values()].filter((entry) => type.test(entry.type)));

/** An invoice or a payment that the office enters, which phones learn of only through the link. */
function enter(world: World, type: 'Invoice' | 'ReceivePayment', customer: any): void {
  const { file } = world.books;
  const cents = world.random.between(1, 4_000);
  const entered = file.enter(type, customer, cents, { RefNumber: `${world.unique()}` });
  const debts = [...file.txns.values()].filter(
    (txn) => txn.type === 'Invoice' && txn.CustomerRef.ListID === customer.ListID,
  );
  const debt = type === 'ReceivePayment' && debts.find((txn) => file.openCents(txn) > 0);
  if (debt) file.links.push({ from: entered, to: file.touch(debt), cents: Math.min(cents, file.openCents(debt)) });
  world.oracle.noteEntry(customer.Name, type === 'Invoice' ? cents : -cents);
  world.note(`the books get ${type} of ${cents} for ${customer.Name}`);
}

/** The last return of an invoice takes the leftover cent, which QuickBooks' own tax does not. Its figure then stands. */
function noteRounding({ books, oracle }: World): void {
  for (const memo of books.file.txns.values()) {
    const made = memo.type === 'CreditMemo' && memo.ExternalGUID && oracle.made.get(idInGuid(memo.ExternalGUID));
    if (!made) continue;
    const cents = Math.abs(made.cents - memo.total) === 1 ? made.cents - memo.total : 0;
    const change = cents - (oracle.rounding.get(made.id) ?? 0);
    oracle.rounding.set(made.id, cents);
    if (change !== 0) oracle.noteEntry(made.customer, change);
  }
}

/** One call of the Web Connector. A cut loses the call, or its answer, and the session with it. */
async function advanceSession(world: World): Promise<void> {
  const { books, random, server } = world;
  if (!books.session) {
    const session = (books.session = new Conversation());
    world.note('the Web Connector begins a session');
    await session.begin(books.runSession(server.app, { call: (...request) => session.send(request) }));
  }
  const { session } = books;
  const [call] = session.calls;
  const [method, values] = call.request;
  const cut = random.chance(world.faultRate / 4) ? random.pick(['call', 'answer', 'server']) : null;
  if (cut === 'server') server.fuse.blowAfter(random.between(0, 15));
  let refusal: Error | undefined;
  if (cut !== 'call') call.reply = await callerOf(server.app)(method, values).catch((error) => void (refusal = error));
  world.note(`${method} ${[...String(call.reply).matchAll(/<(\w+)Rq requestID/g)].map(([, name]) => name).join()}`);
  if (cut) world.fault('cut accounting session', `at the ${cut}`);
  if (cut === 'server') await server.restart();
  world.oracle.checkServer('office');
  // A restore ends the session.
  if (refusal && !cut && !refusal.message.includes('ticket is unknown')) throw refusal;
  await session.finish(call, cut || refusal ? new Error('cut') : undefined);
  noteRounding(world);
  const error = session.outcome?.error as Error;
  if (error && error.message !== 'cut') throw error;
  if (session.outcome) books.session = null;
}

async function finishSession(world: World): Promise<void> {
  for (let calls = 0; calls < CALLS_IN_A_SESSION; calls++) {
    await advanceSession(world);
    if (!world.books.session) return;
  }
  throw new Violation('other', 'The accounting session does not end');
}

export async function linkBooks(world: World): Promise<void> {
  world.books = { ...(await linkQuickBooks(world.server.store, { now: () => new Date(world.time) })), session: null };
  enter(world, 'Invoice', world.books.file.add('Customer', 'Old Account'));
  world.books.file.addItem('STOCK', uniquePrice(world));
  await finishSession(world);
}

export async function finishBooks(world: World): Promise<void> {
  if (world.books.session) await finishSession(world);
  await finishSession(world);
  await finishSession(world);
}

export const BOOKKEEPING: Action[] = [
  {
    weight: 12,
    async run(world) {
      let calls = world.random.pick([1, 5, 12, 60]);
      do await advanceSession(world);
      while (--calls > 0 && world.books.session);
    },
  },
  { weight: 2, run: async (world) => enter(world, 'ReceivePayment', anyEntry(world, /^Customer$/)) },
  { weight: 1, run: async (world) => enter(world, 'Invoice', anyEntry(world, /^Customer$/)) },
  {
    weight: 1,
    async run(world) {
      const item = world.books.file.touch(anyEntry(world, /^ItemInventory$/), { SalesPrice: uniquePrice(world) });
      world.note(`the books price ${item.Name} at ${item.SalesPrice}`);
    },
  },
];

import { accountOf, customerBalanceCents } from '@/features/records/data/accounts';

import type { Phone } from '../world/Phone';
import type { Reply } from '../world/Server';
import type { World } from '../world/World';
import { EditHistory, differences } from './EditHistory';
import { NO_SERVER, PhoneKnowledge, type PhoneState, type ServerState } from './PhoneKnowledge';
import { Violation } from './Violation';
import { forgottenSales } from './books';
import { type Activity, describe, holdingsOf, stageOf, totalFor } from './holdings';

/** What the phone's screens would show, by customer name. */
function shownBalances(phone: Phone): Promise<Map<string, number>> {
  return phone.context.database.read(async (db) => {
    const listed = await db
      .selectFrom('customers')
      .select(['id', 'name', customerBalanceCents.as('cents')])
      .execute();
    for (const { id, name, cents } of listed) {
      const open = (await accountOf(db, id)).reduce((total, entry) => total + entry.cents, 0);
      if (open !== cents)
        throw new Violation('wrongBalances', `${phone.name} has both ${cents} and ${open} for ${name}`);
    }
    const balances = new Map(listed.map(({ name, cents }) => [name, cents]));
    if (balances.size < listed.length) throw new Violation('duplicated', `${phone.name} has a customer twice`);
    return balances;
  });
}

/** Keeps its own account of what every user did and what every phone was told, and checks each step against it. */
export class Oracle {
  /** Every record that a user has made, as it was first written. */
  readonly made = new Map<string, Activity>();
  /** Prefixes that a standalone phone chose although the host had given them out. Their numbers can repeat. */
  readonly sharedPrefixes = new Set<string>();
  /** By customer name, what the office has entered in the accounting system: its running total after each entry. */
  readonly officeTotals = new Map<string, number[]>();
  /** By document id, the cent by which the accounting system's total differs from the printed one. */
  readonly rounding = new Map<string, number>();
  server: ServerState = NO_SERVER;
  private readonly firstOpenings = new Map<string, number>();
  private firstRestore = Infinity;
  private readonly edits = new EditHistory();
  private readonly knowledge = new Map<Phone, PhoneKnowledge>();
  private readonly pages = new WeakMap<Reply, ServerState>();

  constructor(private readonly world: World) {}

  addPhone(phone: Phone, original?: Phone): void {
    this.knowledge.set(phone, original ? this.knowledge.get(original).copy() : new PhoneKnowledge());
  }

  ownRecords(phone: Phone): Activity[] {
    return [...this.knowledge.get(phone).own.values()];
  }

  /** Whatever changes on the phone during `act` is its user's work. */
  async watchUser(phone: Phone, act: () => Promise<void>): Promise<void> {
    const before = await this.look(phone);
    await act();
    const after = await this.look(phone);
    const { own, edited } = this.knowledge.get(phone);
    for (const [id, record] of after.activity) {
      if (!before.activity.has(id)) this.noteMade(record);
      else if (stageOf(record) === stageOf(before.activity.get(id))) continue;
      own.set(id, record);
    }
    this.edits.edited(phone.name, before.values, after.values);
    for (const [key] of differences(before.values, after.values)) edited.add(key);
    await this.checkPhone(phone);
  }

  private async look(phone: Phone): Promise<PhoneState> {
    const knowledge = this.knowledge.get(phone);
    if (phone.inspector.hasChanged())
      knowledge.state = { ...holdingsOf(phone.inspector), balances: await shownBalances(phone) };
    return knowledge.state;
  }

  private noteMade(record: Activity): void {
    const { id, kind, number } = record;
    const twin = number && [...this.made.values()].find((other) => other.kind === kind && other.number === number);
    if (twin && !this.sharedPrefixes.has(number.slice(0, 3))) {
      throw new Violation('duplicated', `${describe(record)} has the number of ${describe(twin)}`);
    }
    if (this.made.has(id)) throw new Violation('duplicated', `${describe(record)} has the id of another record`);
    this.made.set(id, record);
  }

  noteEntry(customer: string, cents: number): void {
    const totals = this.officeTotals.get(customer) ?? [0];
    this.officeTotals.set(customer, [...totals, totals.at(-1) + cents]);
  }

  syncBegun(phone: Phone): void {
    this.knowledge.get(phone).sending = this.ownRecords(phone);
  }

  downloadServed(reply: Reply): void {
    this.pages.set(reply, this.server);
  }

  replyDelivered(phone: Phone, reply: Reply): void {
    if (this.pages.has(reply)) this.knowledge.get(phone).downloads.push(this.pages.get(reply));
  }

  syncCompleted(phone: Phone): void {
    const knowledge = this.knowledge.get(phone);
    knowledge.downloads = knowledge.downloads.slice(-1);
    knowledge.checked = null;
    // A record that the server could not take yet must still show as unsent.
    const unsent = new Set(phone.inspector.rows(`select id from outbox where state != 'synced'`).map(({ id }) => id));
    const sent = knowledge.sending.filter(({ id }) => !unsent.has(id));
    this.requireHeld(sent, knowledge.downloads[0], `${phone.name} has synced, but the server`);
  }

  requireHeld(records: Iterable<Activity>, { activity }: Pick<ServerState, 'activity'>, holder: string): void {
    for (const record of records) {
      const held = activity.get(record.id);
      if (!held || stageOf(held) < stageOf(record)) throw new Violation('lost', `${holder} lacks ${describe(record)}`);
    }
  }

  private requireGenuine(records: Iterable<Activity>, holder: string): void {
    for (const record of records) {
      const made = this.made.get(record.id);
      if (!made) throw new Violation('duplicated', `${holder} holds ${describe(record)}, which nobody made`);
      if (made.content !== record.content || made.customer !== record.customer) {
        throw new Violation('other', `${holder} holds ${JSON.stringify(record)} for ${JSON.stringify(made)}`);
      }
    }
  }

  async checkPhone(phone: Phone): Promise<void> {
    const knowledge = this.knowledge.get(phone);
    const held = await this.look(phone);
    if (held === knowledge.checked) return;
    knowledge.checked = held;
    this.requireGenuine(held.activity.values(), phone.name);
    this.requireHeld(knowledge.own.values(), held, phone.name);
    for (const id of knowledge.own.keys()) knowledge.own.set(id, held.activity.get(id));
    const { downloads } = knowledge;
    const balanced = downloads.filter((server) => !knowledge.wrongBalance(server, held));
    if (balanced.length === 0) {
      throw new Violation('wrongBalances', `${phone.name} ${knowledge.wrongBalance(downloads.at(-1), held)}`);
    }
    if (balanced.every((server) => knowledge.wrongValue(server, held))) {
      throw new Violation('lost', `${phone.name} ${knowledge.wrongValue(balanced.at(-1), held)}`);
    }
  }

  /** The link waits a month for a phone to send a forgotten sale again, and then counts it from the books. */
  givenUpSums(customer: string, held = this.server.activity): number[] {
    if (!this.world.books || this.world.time < this.firstRestore + 28 * 86_400_000) return [0];
    const effects = forgottenSales(this.world, customer, held);
    return effects.reduce((sums, effect) => [...sums, ...sums.map((sum) => sum + effect)], [0]);
  }

  serverRestored(): void {
    this.firstRestore = Math.min(this.firstRestore, this.world.time);
    this.server = NO_SERVER;
    this.edits.serverRestored();
    this.checkServer('restore');
  }

  checkServer(cause: 'device' | 'office' | 'restore'): void {
    const { inspector } = this.world.server;
    if (!inspector.hasChanged() && cause !== 'restore') return;
    const held = holdingsOf(inspector);
    // After a restore, the books give a customer back with its opening balance as one of their own entries.
    for (const [name, cents] of this.world.books ? held.openings : []) {
      if (!this.firstOpenings.has(name)) this.firstOpenings.set(name, cents);
      held.openings.set(name, this.firstOpenings.get(name));
    }
    this.requireGenuine(held.activity.values(), 'The server');
    this.requireHeld(this.server.activity.values(), held, 'The server now');
    if (cause === 'device') this.edits.uploaded(this.server.values, held.values);
    if (cause === 'office') this.edits.edited('office', this.server.values, held.values);

    const outside = new Map<string, number>();
    for (const { name, cents } of inspector.rows(`select name, coalesce("balanceCents", "openingBalanceCents") as cents
      from customers left join accounts on id = "customerId"`)) {
      if (outside.has(name)) throw new Violation('duplicated', `The server has ${name} twice`);
      const sales = totalFor(name, held.activity.values());
      const allowed = (this.officeTotals.get(name) ?? [0]).flatMap((total) =>
        this.givenUpSums(name, held.activity).map((givenUp) => held.openings.get(name) + total + sales + givenUp),
      );
      if (!allowed.includes(cents)) {
        throw new Violation('wrongBalances', `The server has ${cents} for ${name}, who owes ${allowed.join(' or ')}`);
      }
      outside.set(name, cents - sales);
    }
    this.server = { ...held, outside };
  }
}

import path from 'node:path';

import type { linkQuickBooks } from '../../tests/quickbooks';
import { Oracle } from '../oracle/Oracle';
import { Random } from '../random';
import type { Conversation } from './Conversation';
import { Phone } from './Phone';
import { type Request, Server } from './Server';
import { replaceDatabase } from './files';
import { FIRST_MORNING, type Templates } from './templates';

/** Changes a request on its way to the server, to show that the checks notice a broken protocol. */
export type Sabotage = (request: Request, world: World) => Request;

export type Books = Awaited<ReturnType<typeof linkQuickBooks>> & {
  session: Conversation<[method: string, values: object], unknown> | null;
};

/** Everything in one schedule. */
export class World {
  time = FIRST_MORNING;
  serverSkewMs = 0;
  readonly random: Random;
  readonly server: Server;
  readonly phones: Phone[] = [];
  readonly oracle = new Oracle(this);
  books: Books | null = null;
  /** Requests that the network may still deliver, long after their senders have moved on. */
  readonly strays: Request[] = [];
  /** How likely a call is to go wrong. */
  faultRate = 0;
  readonly faults: Record<string, number> = {};
  readonly log: string[] = [];
  step = 0;
  private serial = 0;

  constructor(
    readonly seed: number,
    readonly templates: Templates,
    private readonly folder: string,
    readonly sabotage: Sabotage = (request) => request,
  ) {
    this.random = new Random(`schedule ${seed}`);
    const file = path.join(folder, 'server.db');
    replaceDatabase(templates.server, file);
    const pageBytes = this.random.pick([600, 2_000, 6_000, 100_000]);
    this.server = new Server(file, () => new Date(this.time + this.serverSkewMs), pageBytes);
  }

  newId(): string {
    return this.random.uuid();
  }

  /** A number that nothing else in the schedule has, so that a name or a price can be traced to its author. */
  unique(): number {
    return ++this.serial;
  }

  note(event: string): void {
    this.log.push(`${this.step}: ${event}`);
  }

  fault(kind: string, detail = ''): void {
    this.faults[kind] = (this.faults[kind] ?? 0) + 1;
    this.note(`FAULT ${kind} ${detail}`.trim());
  }

  /** A fresh install or, with `original`, a phone that was given that one's database but not its secrets. */
  async addPhone(email: string, original?: Phone): Promise<Phone> {
    const name = `phone${this.unique()}`;
    const file = path.join(this.folder, `${name}.db`);
    if (original) original.inspector.copyTo(file);
    else replaceDatabase(this.templates.phone, file);
    const phone = new Phone(name, email, file, this);
    await phone.start();
    this.phones.push(phone);
    this.oracle.addPhone(phone, original);
    return phone;
  }

  async wipe(phone: Phone): Promise<void> {
    this.phones.splice(this.phones.indexOf(phone), 1);
    await phone.stop();
  }

  async close(): Promise<void> {
    for (const phone of this.phones) await phone.stop();
    await this.server.stop();
  }
}

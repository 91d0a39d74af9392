import { type Activity, type Holdings, stageOf, totalFor } from './holdings';

/** The server at one moment. */
export interface ServerState extends Holdings {
  /** By customer name: the part of the balance that no document or payment of ours explains. */
  outside: Map<string, number>;
}

export interface PhoneState extends Holdings {
  /** What its screens show, by customer name. */
  balances: Map<string, number>;
}

export const NO_SERVER: ServerState = {
  activity: new Map(),
  openings: new Map(),
  values: new Map(),
  outside: new Map(),
};

/** What one phone has been told, and so what it must show. */
export class PhoneKnowledge {
  state: PhoneState;
  checked: PhoneState | null = null;
  /** The records that this phone made or changed, as it last held them. */
  own = new Map<string, Activity>();
  /** The values that its user has edited, which may differ from the server's until it answers. */
  edited = new Set<string>();
  /** The server as of each page since the last whole download. Any of them may have been the final page. */
  downloads: ServerState[] = [NO_SERVER];
  /** What the sync under way must leave on the server. */
  sending: Activity[] = [];

  copy(): PhoneKnowledge {
    const { own, edited, downloads } = this;
    return Object.assign(new PhoneKnowledge(), {
      own: new Map(own),
      edited: new Set(edited),
      downloads: [...downloads],
    });
  }

  /** Everything that the server held, and this phone's own work, with each record once and at its latest. */
  private expectedBalance(server: ServerState, held: Holdings, customer: string): number {
    const known = new Map(server.activity);
    for (const [id, record] of this.own) {
      if (!known.has(id) || stageOf(record) > stageOf(known.get(id))) known.set(id, record);
    }
    return (server.outside.get(customer) ?? held.openings.get(customer)) + totalFor(customer, known.values());
  }

  wrongBalance(server: ServerState, held: PhoneState): string | null {
    for (const [customer, shown] of held.balances) {
      const expected = this.expectedBalance(server, held, customer);
      if (shown !== expected) return `shows ${shown} for ${customer}, who owes ${expected}`;
    }
    return null;
  }

  /** Prices come from one whole download, never from a part of one. */
  wrongValue(server: ServerState, held: Holdings): string | null {
    for (const [key, value] of server.values) {
      const [, item, customer] = key.split('/');
      const deletedHere = [`price/${item}`, `telephone/${customer}`].some(
        (of) => this.edited.has(of) && !held.values.has(of),
      );
      if (this.edited.has(key) || deletedHere) continue;
      if (held.values.get(key) !== value) return `has ${held.values.get(key)} as ${key}, which is ${value}`;
    }
    return null;
  }
}

import { Violation } from './Violation';

type Values = ReadonlyMap<string, string>;

export function* differences(before: Values, after: Values): Generator<[key: string, from?: string, to?: string]> {
  for (const key of new Set([...before.keys(), ...after.keys()])) {
    if (before.get(key) !== after.get(key)) yield [key, before.get(key), after.get(key)];
  }
}

/** No value is used twice, so each can be traced to the values that its author had seen. */
export class EditHistory {
  private readonly replaces = new Map<string, string | undefined>();
  private readonly removedOnPhones = new Set<string>();
  private readonly lastRemoved = new Map<string, string>();
  private superseded = new Set<string>();

  edited(author: string, before: Values, after: Values): void {
    for (const [key, from, to] of differences(before, after)) {
      const seen = from ?? this.lastRemoved.get(`${author} ${key}`);
      if (to) this.replaces.set(to, seen);
      else this.lastRemoved.set(`${author} ${key}`, from);
      if (!to && author !== 'office') this.removedOnPhones.add(from);
      if (from && author === 'office') this.superseded.add(from);
    }
  }

  /** The server's master data wins: a phone can replace only what its user had seen, and brings nothing old back. */
  uploaded(before: Values, after: Values): void {
    for (const [key, from, to] of differences(before, after)) {
      if (this.superseded.has(to)) throw new Violation('other', `An upload put ${key} back to ${to}`);
      const edits = to ? [to] : [...this.removedOnPhones];
      if (from && !edits.some((edit) => this.follows(edit, from))) {
        throw new Violation('lost', `An upload changed ${key} to ${to ?? 'nothing'}, though it had not seen ${from}`);
      }
      if (from) this.superseded.add(from);
    }
  }

  serverRestored(): void {
    this.superseded = new Set();
  }

  private follows(value: string | undefined, earlier: string): boolean {
    return value !== undefined && (value === earlier || this.follows(this.replaces.get(value), earlier));
  }
}

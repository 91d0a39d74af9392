import { sumCents } from '../money/decimal';
import type { LedgerEntry } from '../records/ledgerEntry';
import { negated } from './postings';

/** A record's postings now, beside the postings that an account already includes for it. */
export interface LedgerChange {
  postings: readonly LedgerEntry[];
  counted: readonly LedgerEntry[];
}

/** The sum of an account is its balance; the sum of a record's postings is its effect. */
export function balanceOf(entries: readonly LedgerEntry[]): number {
  return sumCents(entries, (entry) => entry.cents);
}

function oldestFirst(a: LedgerEntry, b: LedgerEntry): number {
  const [dateA, dateB] = [a.date ?? '', b.date ?? ''];
  if (dateA !== dateB) return dateA < dateB ? -1 : 1;
  return a.number.length - b.number.length || (a.number < b.number ? -1 : Number(a.number > b.number));
}

/**
 * Brings an account up to date, counting each record exactly once, and returns what is open, oldest first.
 * The phone applies it to the server's account, and the server to its own or the accounting system's.
 */
export function accountWith(account: readonly LedgerEntry[], changes: readonly LedgerChange[]): LedgerEntry[] {
  const open = new Map<string, LedgerEntry>();
  for (const entry of [...account, ...changes.flatMap(({ postings, counted }) => [...postings, ...negated(counted)])]) {
    const known = open.get(entry.id);
    open.set(entry.id, known ? { ...known, cents: known.cents + entry.cents } : entry);
  }
  return [...open.values()].filter((entry) => entry.cents !== 0).sort(oldestFirst);
}

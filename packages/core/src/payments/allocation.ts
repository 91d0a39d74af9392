import { RuleError } from '../errors';
import { balanceOf } from '../ledger/account';
import { negated } from '../ledger/postings';
import { sumCents } from '../money/decimal';
import { formatCents } from '../money/format';
import type { LedgerEntry } from '../records/ledgerEntry';
import type { Payment } from '../records/payment';
import { entryTitle } from './describe';

/** What the driver chose to put towards particular entries, by entry id. The rest are paid oldest first. */
export type ChosenShares = Readonly<Record<string, number>>;

export function debtsOf(account: readonly LedgerEntry[]): LedgerEntry[] {
  return account.filter((entry) => entry.cents > 0);
}

/** Open returns and overpayments, as positive amounts. */
export function creditsOf(account: readonly LedgerEntry[]): LedgerEntry[] {
  return negated(account.filter((entry) => entry.cents < 0));
}

export function isOverdue({ dueDate }: LedgerEntry, today: string): boolean {
  return dueDate !== null && dueDate < today;
}

/** Never more than the balance, since open credit will be set against the oldest debts. */
export function overdueCents(account: readonly LedgerEntry[], today: string): number {
  const overdue = balanceOf(debtsOf(account).filter((debt) => isOverdue(debt, today)));
  return Math.max(0, Math.min(overdue, balanceOf(account)));
}

/** Spreads an amount over entries in their order. What does not fit is left out. */
export function allocateInOrder(entries: readonly LedgerEntry[], amountCents: number): LedgerEntry[] {
  const allocations: LedgerEntry[] = [];
  let left = amountCents;
  for (const entry of entries) {
    if (left <= 0) break;
    allocations.push({ ...entry, cents: Math.min(entry.cents, left) });
    left -= entry.cents;
  }
  return allocations;
}

/** The most that these debts can take, given the shares chosen. */
export function payableCents(debts: readonly LedgerEntry[], shares: ChosenShares): number {
  return sumCents(debts, ({ id, cents }) => Math.min(shares[id] ?? cents, cents));
}

/** Chosen shares first, then oldest first over the other debts. Any excess is left to stand as credit. */
export function allocatePayment(
  debts: readonly LedgerEntry[],
  amountCents: number,
  shares: ChosenShares = {},
): LedgerEntry[] {
  const chosen = debts.flatMap((debt) => {
    const cents = shares[debt.id];
    if (cents === undefined) return [];
    if (cents > debt.cents) throw new RuleError(`${entryTitle(debt)} has only ${formatCents(debt.cents)} open`);
    return [{ ...debt, cents }];
  });
  const chosenCents = balanceOf(chosen);
  if (chosenCents > amountCents) {
    throw new RuleError(`The invoices you chose add up to ${formatCents(chosenCents)}, more than this`, 'amount');
  }
  const others = debts.filter((debt) => shares[debt.id] === undefined);
  return [...debtsOf(chosen), ...allocateInOrder(others, amountCents - chosenCents)];
}

/** The allocations that set credits against debts. They sum to 0, so the balance does not move. */
export function netCredits(debts: readonly LedgerEntry[], credits: readonly LedgerEntry[]): LedgerEntry[] {
  const cents = Math.min(balanceOf(debts), balanceOf(credits));
  return [...allocateInOrder(debts, cents), ...negated(allocateInOrder(credits, cents))];
}

/** The sum that a payment moves: its amount or, for credit applied, the credit. */
export function wholeCentsOf({ method, amountCents, allocations }: Payment): number {
  return method === 'credit' ? balanceOf(debtsOf(allocations)) : amountCents;
}

/** What a payment puts towards one document: negative where it uses up a return. */
export function shareOf(payment: Payment, documentId: string): number {
  if (payment.method === 'account') return payment.documentId === documentId ? payment.amountCents : 0;
  return balanceOf(payment.allocations.filter((allocation) => allocation.id === documentId));
}

/** Only such a payment can be undone along with the document. Of any other, the document's share goes back in cash. */
export function isWhollyFor(payment: Payment, documentId: string): boolean {
  return shareOf(payment, documentId) === wholeCentsOf(payment);
}

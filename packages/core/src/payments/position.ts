import { accountWith, balanceOf } from '../ledger/account';
import type { LedgerEntry } from '../records/ledgerEntry';
import { creditsOf, debtsOf, netCredits } from './allocation';
import { overLimitCents } from './creditLimit';

/** Where a customer stands as a payment is taken. */
export interface PayingPosition {
  /** The whole balance, which already includes any invoice in hand. */
  balanceCents: number;
  creditLimitCents: number;
  /** What the payment may go towards: the invoice in hand, or everything open. */
  debts: LedgerEntry[];
  credits: LedgerEntry[];
}

export interface AmountToPay {
  /** The allocations that use up open credit first. */
  netting: LedgerEntry[];
  creditCents: number;
  /** What stays open after the netting. */
  debts: LedgerEntry[];
  dueCents: number;
}

export function amountToPay(position: PayingPosition, withCredit: boolean): AmountToPay {
  const netting = withCredit ? netCredits(position.debts, position.credits) : [];
  const debts = accountWith(position.debts, [{ postings: [], counted: debtsOf(netting) }]);
  return { netting, creditCents: balanceOf(creditsOf(netting)), debts, dueCents: balanceOf(debts) };
}

/** Checks a charge on the invoice in hand, of which `dueCents` is neither paid nor charged yet. */
export function chargeOverLimitCents(position: PayingPosition, dueCents: number, chargeCents: number): number {
  const { creditLimitCents, balanceCents } = position;
  return overLimitCents({ creditLimitCents, balanceCents: balanceCents - dueCents, chargeCents });
}

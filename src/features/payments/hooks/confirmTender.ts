import { CREDIT_LIMIT_EXCEEDED, balanceOf, chargeOverLimitCents, formatCents } from '@route-sales/core';

import { ask, askToConfirm, tell } from '@/store/feedback';

import type { Position } from '../data/position';
import type { Tender } from '../data/takePayment';

export function overLimitAdvice({ creditLimitCents }: Position, overCents: number): string {
  return `The limit is ${formatCents(creditLimitCents)}. Take at least ${formatCents(overCents)} another way first.`;
}

async function confirmCharge(position: Position, dueCents: number, tender: Tender): Promise<boolean> {
  // Charging more than is due gets its message beside the field.
  if (tender.amountCents > dueCents) return true;
  const overCents = chargeOverLimitCents(position, dueCents, tender.amountCents);
  if (overCents > 0) return tell(CREDIT_LIMIT_EXCEEDED, overLimitAdvice(position, overCents)).then(() => false);
  if (position.customer.terms !== 'cod') return true;
  return askToConfirm({
    title: 'Charge a COD customer?',
    message: `${position.customer.name} normally pays on delivery.`,
    confirmLabel: 'Charge anyway',
  });
}

/** What becomes of money over the amount due if it is kept. */
function keepingWords({ otherDebts }: Position, excessCents: number): { message: string; label: string } {
  const owedCents = balanceOf(otherDebts);
  if (owedCents === 0)
    return { message: 'Credit stays on the account for the next invoice.', label: 'Keep it as credit' };
  const rest =
    excessCents > owedCents
      ? `The other ${formatCents(excessCents - owedCents)} would stay as credit.`
      : 'The oldest is paid first.';
  return { message: `${formatCents(owedCents)} is open on other invoices. ${rest}`, label: 'Pay other invoices' };
}

/** Asks about a tender that is probably not what the driver meant. Null means go back to the form. */
export async function confirmTender(position: Position, dueCents: number, tender: Tender): Promise<Tender | null> {
  if (tender.method === 'account') return (await confirmCharge(position, dueCents, tender)) ? tender : null;
  if (tender.amountCents <= dueCents) return tender;
  const excessCents = tender.amountCents - dueCents;
  const { message, label } = keepingWords(position, excessCents);
  const giveChange =
    tender.method === 'cash' && dueCents > 0 ? [{ value: 'change', label: 'Give it back as change' }] : [];
  const answer = await ask({
    title: `That is ${formatCents(excessCents)} more than is due`,
    message,
    choices: [...giveChange, { value: 'keep', label, variant: 'secondary' }],
  });
  if (answer !== 'change') return answer ? tender : null;
  return { ...tender, amountCents: dueCents, tenderedCents: tender.tenderedCents ?? tender.amountCents };
}

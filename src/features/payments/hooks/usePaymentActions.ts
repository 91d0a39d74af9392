import { type Payment, amountEntry, centsToDecimal, formatCents, isMoney, paymentTitle } from '@route-sales/core';
import { useState } from 'react';
import { z } from 'zod';

import { useEnsureDay } from '@/features/route/hooks/useEnsureDay';
import { type Action, useAction } from '@/hooks/useAction';
import { useDataContext } from '@/hooks/useDataContext';
import { type EntryForm, useEntryForm } from '@/hooks/useEntryForm';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { type Question, ask, askToConfirm, showToast } from '@/store/feedback';

import type { StoredPayment } from '../data/paymentRecords';
import type { PaymentTarget } from '../data/position';
import { refundCredit } from '../data/takePayment';
import { undoPayment, undoWayOf } from '../data/undoPayment';

const UNDO_WORDS = {
  void: { label: 'Void payment', done: 'Payment voided' },
  reverse: { label: 'Reverse payment', done: 'Payment reversed' },
};

const HANDING_BACK: Record<Payment['method'], string> = {
  cash: 'Hand the cash back. The customer will owe it again.',
  check: 'Hand the check back. The customer will owe it again.',
  card: 'Refund it on the card terminal too. The customer will owe it again.',
  account: 'The invoice will be unpaid again.',
  credit: 'The credit and the invoice will both be open again.',
};

/** What a tap on a payment offers: its receipt, and voiding or reversing it. */
export function useOpenPayment(): Action<[StoredPayment]> {
  const context = useDataContext();
  const navigation = useRootNavigation();
  const ensureDay = useEnsureDay();
  return useAction('Could not undo the payment', async (payment: StoredPayment) => {
    const way = await context.database.read((db) => undoWayOf(db, payment));
    const choices: Question['choices'][number][] = [];
    if (isMoney(payment.method)) choices.push({ value: 'receipt', label: 'Print or e-mail receipt' });
    if (way) choices.push({ value: 'undo', label: UNDO_WORDS[way].label, variant: 'danger' });
    const amount = isMoney(payment.method) ? formatCents(payment.amountCents) : undefined;
    const choice = await ask({ title: paymentTitle(payment), message: amount, choices, cancelLabel: 'Close' });
    if (choice === 'receipt') navigation.navigate('Handover', { kind: 'payment', id: payment.id });
    if (choice !== 'undo' || !way) return;

    const confirmed = await askToConfirm({
      title: `${UNDO_WORDS[way].label}?`,
      message: payment.amountCents < 0 ? 'Do this only if you have the money back.' : HANDING_BACK[payment.method],
      confirmLabel: way === 'void' ? 'Void' : 'Reverse',
      destructive: true,
    });
    if (!confirmed || !(await ensureDay())) return;
    await undoPayment(context, payment.id);
    showToast(UNDO_WORDS[way].done);
  });
}

const refundSchema = z.object({ amount: amountEntry('Amount', 'positive') });

export function useRefundForm(
  target: PaymentTarget,
  creditCents: number,
  onRefunded: () => void,
): EntryForm<z.input<typeof refundSchema>, z.output<typeof refundSchema>> {
  const context = useDataContext();
  const [id] = useState(() => context.newId());
  return useEntryForm(refundSchema, { amount: centsToDecimal(creditCents) }, async ({ amount }) => {
    await refundCredit(context, { ...target, id, amountCents: amount });
    showToast(`Hand back ${formatCents(amount)} in cash`);
    onRefunded();
  });
}

import { type AmountToPay, type ChosenShares, amountToPay, centsToDecimal, payableCents } from '@route-sales/core';
import { useEffect, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { useAction } from '@/hooks/useAction';
import { type EntryForm, useEntryForm } from '@/hooks/useEntryForm';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';

import type { Position } from '../data/position';
import type { Tender } from '../data/takePayment';
import { confirmTender } from './confirmTender';
import { type TenderValues, previewTender, tenderSchema } from './tenderSchema';
import type { PaymentFlow } from './usePaymentFlow';

export interface TenderForm extends EntryForm<TenderValues, Tender> {
  values: TenderValues;
  methods: TenderValues['method'][];
  toPay: AmountToPay;
  /** True when open credit leaves nothing to pay. */
  coveredByCredit: boolean;
  preview: Tender | null;
  withCredit: boolean;
  setWithCredit: (withCredit: boolean) => void;
  shares: ChosenShares;
  setShares: (shares: ChosenShares) => void;
}

export function useTenderForm(position: Position, take: PaymentFlow['take']): TenderForm {
  const [withCredit, setWithCredit] = useState(true);
  const [shares, setShares] = useState<ChosenShares>({});
  const toPay = amountToPay(position, withCredit);
  const chosenCents = payableCents(toPay.debts, shares);
  const due = chosenCents > 0 ? centsToDecimal(chosenCents) : '';

  const methods: TenderValues['method'][] = ['cash', 'check'];
  if (position.takesCards) methods.push('card');
  if (position.chargeable) methods.push('account');
  const method = position.chargeable && position.customer.terms !== 'cod' ? 'account' : 'cash';

  const form = useEntryForm(tenderSchema, { method, amount: due, tendered: '', checkNo: '' }, async (typed) => {
    const tender = await confirmTender(position, chosenCents, { ...typed, withCredit, shares });
    if (tender) await take(tender);
  });
  const applyCredit = useAction('Could not apply the credit', () => take({ method: 'credit', amountCents: 0 }));
  const { control, resetField } = form;
  const values = useWatch({ control }) as TenderValues;
  const { dirtyFields } = useFormState({ control });
  const amountTyped = Boolean(dirtyFields.amount);

  useEffect(() => {
    if (!amountTyped && values.amount !== due) resetField('amount', { defaultValue: due });
    // eslint-disable-next-line react-hooks/exhaustive-deps -- follows the amount due only until the driver types one
  }, [due]);

  const coveredByCredit = toPay.creditCents > 0 && toPay.dueCents === 0;
  const submitting = form.submitting || applyCredit.busy;
  useLeaveGuard(!submitting && (amountTyped || values.tendered !== '' || values.checkNo !== ''));

  return {
    ...form,
    ...{ values, methods, toPay, coveredByCredit, withCredit, setWithCredit, shares, setShares, submitting },
    preview: previewTender(values),
    submit: coveredByCredit ? applyCredit.run : form.submit,
  };
}

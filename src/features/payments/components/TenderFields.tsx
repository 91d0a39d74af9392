import {
  CREDIT_LIMIT_EXCEEDED,
  availableCreditCents,
  centsToDecimal,
  chargeOverLimitCents,
  formatCents,
  likelyTendersCents,
  termsLabel,
} from '@route-sales/core';
import type { ReactElement } from 'react';

import { Row } from '@/components/layout';
import { ChoiceChip, FigureRow, FormEntry, Notice } from '@/components/ui';

import type { Position } from '../data/position';
import { overLimitAdvice } from '../hooks/confirmTender';
import type { TenderForm } from '../hooks/useTenderForm';
import { MethodPicker } from './MethodPicker';

interface TenderProps {
  form: TenderForm;
  position: Position;
}

function QuickTenders({ form }: Pick<TenderProps, 'form'>): ReactElement {
  return (
    <Row wrap>
      {likelyTendersCents(form.preview?.amountCents ?? form.toPay.dueCents).map((cents) => (
        <ChoiceChip
          key={cents}
          label={formatCents(cents).replace(/\.00$/, '')}
          selected={form.preview?.tenderedCents === cents}
          onPress={() => form.setValue('tendered', centsToDecimal(cents), { shouldValidate: true })}
        />
      ))}
    </Row>
  );
}

function CreditStanding({ form: { toPay, preview }, position }: TenderProps): ReactElement {
  const overCents = chargeOverLimitCents(position, toPay.dueCents, Math.min(preview?.amountCents ?? 0, toPay.dueCents));
  if (overCents > 0)
    return <Notice tone="danger" title={CREDIT_LIMIT_EXCEEDED} message={overLimitAdvice(position, overCents)} />;
  const available = availableCreditCents(position.creditLimitCents, position.balanceCents - toPay.dueCents);
  return (
    <>
      <FigureRow label="Terms" value={termsLabel(position.customer.terms)} />
      <FigureRow label="Available credit" value={available === null ? 'No limit' : formatCents(available)} />
    </>
  );
}

export function TenderFields({ form, position }: TenderProps): ReactElement {
  const { control, methods, values } = form;
  const { method } = values;
  return (
    <>
      <MethodPicker
        methods={methods}
        value={method}
        onChange={(chosen) => {
          form.setValue('method', chosen);
          form.clearErrors();
        }}
      />
      <Row alignTop>
        <FormEntry control={control} name="amount" label="Amount" keypad="decimal" grow />
        {method === 'cash' && (
          <FormEntry
            control={control}
            name="tendered"
            label="Cash tendered"
            placeholder="Exact"
            keypad="decimal"
            grow
          />
        )}
        {method === 'check' && <FormEntry control={control} name="checkNo" label="Check number" keypad="digits" grow />}
      </Row>
      {method === 'cash' && <QuickTenders form={form} />}
      {method === 'account' && <CreditStanding {...{ form, position }} />}
    </>
  );
}

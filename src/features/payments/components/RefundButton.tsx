import { formatCents } from '@route-sales/core';
import { type ReactElement, useState } from 'react';

import { DoubleTapShield } from '@/components/layout';
import { ActionButton, FormEntry, FormFailure, Notice, Sheet } from '@/components/ui';
import { useEnsureDay } from '@/features/route/hooks/useEnsureDay';
import { useAction } from '@/hooks/useAction';
import { guardedClose } from '@/hooks/useLeaveGuard';

import type { PaymentTarget } from '../data/position';
import { useRefundForm } from '../hooks/usePaymentActions';
import { useOwedCents } from '../hooks/usePaymentLists';

interface RefundProps extends PaymentTarget {
  creditCents: number;
}

function RefundSheet({ creditCents, onClose, ...target }: RefundProps & { onClose: () => void }): ReactElement {
  const { control, submit, submitting, formState } = useRefundForm(target, creditCents, onClose);
  const owedCents = useOwedCents(target.customerId);
  return (
    <Sheet
      title="Refund in cash"
      onClose={guardedClose(formState.isDirty, onClose)}
      footer={
        <DoubleTapShield>
          <ActionButton label="Refund" onPress={submit} busy={submitting} />
        </DoubleTapShield>
      }
    >
      {owedCents > 0 && (
        <Notice
          tone="warning"
          title={`They still owe ${formatCents(owedCents)}`}
          message="Unless you refund it, this credit comes off their next payment."
        />
      )}
      <FormEntry
        control={control}
        name="amount"
        label="Amount"
        keypad="decimal"
        hint={`The customer has ${formatCents(creditCents)} of credit.`}
      />
      <FormFailure control={control} />
    </Sheet>
  );
}

export function RefundButton(props: RefundProps): ReactElement {
  const [open, setOpen] = useState(false);
  const ensureDay = useEnsureDay();
  const start = useAction('Could not start the refund', async () => setOpen(await ensureDay()));
  return (
    <>
      <ActionButton label="Refund in cash" icon="arrow-undo-outline" variant="secondary" onPress={start.run} />
      {open && <RefundSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

import type { ReactElement } from 'react';

import { ActionButton, FormEntry, FormFailure, Sheet } from '@/components/ui';
import { guardedClose } from '@/hooks/useLeaveGuard';

import { useCloseOrderForm } from '../hooks/useDocumentActions';

export function CloseOrderSheet({ orderId, onClose }: { orderId: string; onClose: () => void }): ReactElement {
  const { control, submit, submitting, formState } = useCloseOrderForm(orderId, onClose);
  return (
    <Sheet
      title="Close this order"
      onClose={guardedClose(formState.isDirty, onClose)}
      footer={<ActionButton label="Close without delivering" onPress={submit} busy={submitting} />}
    >
      <FormEntry
        control={control}
        name="reason"
        label="Reason"
        hint="The order stays as it was written, and cannot be delivered afterwards."
        autoFocus
        onSubmitEditing={submit}
      />
      <FormFailure control={control} />
    </Sheet>
  );
}

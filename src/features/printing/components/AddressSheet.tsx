import { emailListEntry } from '@route-sales/core';
import { type ReactElement, useEffect } from 'react';
import { z } from 'zod';

import { ActionButton, FormEntry, FormFailure, Sheet } from '@/components/ui';
import { useEntryForm } from '@/hooks/useEntryForm';
import { guardedClose } from '@/hooks/useLeaveGuard';

const schema = z.object({ email: emailListEntry });

interface AddressSheetProps {
  /** The address on file, which is missing or malformed. */
  onFile: string | null;
  send: (address: string) => Promise<void>;
  close: () => void;
}

export function AddressSheet({ onFile, send, close }: AddressSheetProps): ReactElement {
  const { control, submit, submitting, trigger, formState } = useEntryForm(
    schema,
    { email: onFile ?? '' },
    ({ email }) => send(email),
  );
  useEffect(() => {
    if (onFile) void trigger();
  }, [onFile, trigger]);
  return (
    <Sheet
      title="Where should it go?"
      onClose={guardedClose(formState.isDirty, close)}
      footer={<ActionButton label="Continue" onPress={submit} busy={submitting} />}
    >
      <FormEntry
        control={control}
        name="email"
        label="E-mail address"
        keypad="email"
        autoFocus
        onSubmitEditing={submit}
      />
      <FormFailure control={control} />
    </Sheet>
  );
}

import { wholeNumberEntry } from '@route-sales/core';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { ActionButton, FormEntry, FormFailure, Sheet } from '@/components/ui';
import type { ListedCustomer } from '@/features/customers/data/searchCustomers';
import { useAction } from '@/hooks/useAction';
import { useEntryForm } from '@/hooks/useEntryForm';

import { useStopCommands } from '../hooks/useRoutes';

const rules = z.object({ position: wholeNumberEntry('Stop number', 1, 1_000_000) });

interface StopSheetProps {
  customer: ListedCustomer;
  position: number;
  onClose: () => void;
}

export function StopSheet({ customer, position, onClose }: StopSheetProps): ReactElement {
  const { assignRoute, moveStop } = useStopCommands();
  const { control, submit, submitting } = useEntryForm(rules, { position: String(position) }, (entry) =>
    moveStop(customer.id, entry.position).then(onClose),
  );
  const takeOff = useAction('Could not change the route', () => assignRoute(customer.id, null).then(onClose));
  return (
    <Sheet
      title={customer.name}
      onClose={onClose}
      footer={<ActionButton label="Move stop" onPress={submit} busy={submitting} />}
    >
      <FormEntry control={control} name="position" label="Stop number" keypad="digits" selectTextOnFocus />
      <FormFailure control={control} />
      <ActionButton label="Take off this route" variant="danger" onPress={takeOff.run} busy={takeOff.busy} />
    </Sheet>
  );
}

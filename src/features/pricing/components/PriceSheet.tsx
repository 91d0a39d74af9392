import { formatPrice, priceEntry, typedPrice } from '@route-sales/core';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { ActionButton, FormEntry, FormFailure, Sheet } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useEntryForm } from '@/hooks/useEntryForm';
import { guardedClose } from '@/hooks/useLeaveGuard';

import type { PricedItem } from '../data/specialPrices';

const rules = z.object({ price: priceEntry });

interface PriceSheetProps {
  item: PricedItem;
  setPrice: (itemId: string, price: string | null) => Promise<void>;
  onClose: () => void;
}

export function PriceSheet({ item, setPrice, onClose }: PriceSheetProps): ReactElement {
  const initial = { price: item.specialPrice === null ? '' : typedPrice(item.specialPrice) };
  const form = useEntryForm(rules, initial, ({ price }) => setPrice(item.id, price).then(onClose));
  const removal = useAction('Could not remove the price', () => setPrice(item.id, null).then(onClose));
  return (
    <Sheet
      title={item.name}
      onClose={guardedClose(form.formState.isDirty, onClose)}
      footer={<ActionButton label="Save price" onPress={form.submit} busy={form.submitting} />}
    >
      <FormEntry
        control={form.control}
        name="price"
        label="Special price"
        keypad="decimal"
        autoFocus
        hint={`Without it, the price is ${formatPrice(item.usualPrice)}.`}
      />
      <FormFailure control={form.control} />
      {item.specialPrice !== null && (
        <ActionButton label="Remove price" variant="danger" onPress={removal.run} busy={removal.busy} />
      )}
    </Sheet>
  );
}

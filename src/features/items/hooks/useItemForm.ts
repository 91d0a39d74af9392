import { joinedBarcode, priceEntry, typedPrice } from '@route-sales/core';
import { z } from 'zod';

import type { Stored } from '@/features/records/data/masterEdits';
import { optionalText, requiredText } from '@/features/records/hooks/entryRules';
import { type RecordForm, useRecordForm } from '@/features/records/hooks/useRecordForm';
import { useDataContext } from '@/hooks/useDataContext';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { createItem, updateItem } from '../data/saveItem';

const rules = z.object({
  name: requiredText('Name', 'name'),
  code: requiredText('Code', 'name'),
  barcode: optionalText('code').transform((typed) => typed && joinedBarcode(typed)),
  category: optionalText('name'),
  basePrice: priceEntry,
  taxable: z.boolean(),
  active: z.boolean(),
});

export type ItemForm = RecordForm<typeof rules>;

/** `barcode` starts off a new item that a scan did not find. */
export function useItemForm(item: Stored<'items'> | null, barcode = ''): ItemForm {
  const context = useDataContext();
  const navigation = useRootNavigation();
  const initial = {
    name: item?.name ?? '',
    code: item?.code ?? '',
    barcode: item ? (item.barcode ?? '') : barcode,
    category: item?.category ?? '',
    basePrice: item ? typedPrice(item.basePrice) : '',
    taxable: item?.taxable ?? true,
    active: item?.active ?? true,
  };
  return useRecordForm(
    rules,
    initial,
    item
      ? {
          update: (changes) => updateItem(context, item.id, changes),
          removable: { kind: 'items', record: item, onDeleted: navigation.goBack },
        }
      : { create: (entry) => createItem(context, entry) },
  );
}

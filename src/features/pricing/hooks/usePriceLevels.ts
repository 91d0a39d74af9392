import { percentAdjustEntry } from '@route-sales/core';
import { z } from 'zod';

import type { Stored } from '@/features/records/data/masterEdits';
import { requiredText } from '@/features/records/hooks/entryRules';
import { type RecordForm, useRecordForm } from '@/features/records/hooks/useRecordForm';
import { useDataContext } from '@/hooks/useDataContext';
import { type Loadable, useStored } from '@/hooks/useStored';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { type ListedLevel, createPriceLevel, listPriceLevels, updatePriceLevel } from '../data/priceLevels';

const rules = z.object({ name: requiredText('Name', 'name'), percentAdjust: percentAdjustEntry, active: z.boolean() });

export function usePriceLevels(): Loadable<ListedLevel[]> {
  return useStored(listPriceLevels);
}

export function usePriceLevelForm(level: Stored<'priceLevels'> | null): RecordForm<typeof rules> {
  const context = useDataContext();
  const navigation = useRootNavigation();
  return useRecordForm(
    rules,
    { name: level?.name ?? '', percentAdjust: level?.percentAdjust ?? '0', active: level?.active ?? true },
    level
      ? {
          update: (changes) => updatePriceLevel(context, level.id, changes),
          removable: { kind: 'priceLevels', record: level, onDeleted: navigation.goBack },
        }
      : { create: (entry) => createPriceLevel(context, entry) },
  );
}

import { prefixField, taxRateEntry } from '@route-sales/core';
import { z } from 'zod';

import { requiredText } from '@/features/records/hooks/entryRules';
import { useDataContext } from '@/hooks/useDataContext';
import { type EntryForm, useEntryForm } from '@/hooks/useEntryForm';

import { type StandaloneSetup, setUpStandalone } from '../data/standalone';

export const standaloneSchema = z.object({
  name: requiredText('Company name', 'name'),
  taxRate: taxRateEntry,
  prefix: z
    .string()
    .trim()
    .toUpperCase()
    .refine((prefix) => prefixField.safeParse(prefix).success, 'Use three letters or digits, such as R01'),
});

export function useStandaloneForm(): EntryForm<z.input<typeof standaloneSchema>, StandaloneSetup> {
  const context = useDataContext();
  return useEntryForm(standaloneSchema, { name: '', taxRate: '0', prefix: 'R01' }, (setup) =>
    setUpStandalone(context, setup),
  );
}

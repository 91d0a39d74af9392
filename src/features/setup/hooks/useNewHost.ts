import { UNNAMED_COMPANY } from '@route-sales/core';
import type { z } from 'zod';

import { useSync } from '@/features/sync/hooks/useSync';
import { useDataContext } from '@/hooks/useDataContext';
import { type EntryForm, useEntryForm } from '@/hooks/useEntryForm';

import { nameCompany } from '../data/newHost';
import { standaloneSchema } from './useStandaloneForm';

const schema = standaloneSchema
  .pick({ name: true, taxRate: true })
  .refine(({ name }) => name !== UNNAMED_COMPANY, { path: ['name'], message: 'Enter your company’s own name' });

export function useNewHostForm(): EntryForm<z.input<typeof schema>, z.output<typeof schema>> {
  const context = useDataContext();
  const { syncInBackground } = useSync();
  return useEntryForm(schema, { name: '', taxRate: '' }, (details) =>
    nameCompany(context, details).then(syncInBackground),
  );
}

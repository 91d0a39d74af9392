import type { ReactElement } from 'react';

import { ActionButton, FormEntry, FormFailure } from '@/components/ui';

import { useStandaloneForm } from '../hooks/useStandaloneForm';
import { CompanyFields } from './CompanyFields';

export function StandaloneForm(): ReactElement {
  const { control, submit, submitting } = useStandaloneForm();
  return (
    <>
      <CompanyFields control={control} />
      <FormEntry
        control={control}
        name="prefix"
        label="Number prefix"
        keypad="code"
        autoCapitalize="characters"
        hint="Invoices count from R01-1. Give each device its own."
      />
      <FormFailure control={control} />
      <ActionButton label="Start selling" onPress={submit} busy={submitting} />
    </>
  );
}

import type { ReactElement } from 'react';
import type { Control, FieldPath } from 'react-hook-form';

import { FormEntry } from '@/components/ui';

export function CompanyFields<Values extends { name: string; taxRate: string }, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}): ReactElement {
  const [name, taxRate] = ['name' as FieldPath<Values>, 'taxRate' as FieldPath<Values>];
  return (
    <>
      <FormEntry control={control} name={name} label="Company name" hint="Printed on every invoice." />
      <FormEntry
        control={control}
        name={taxRate}
        label="Sales tax rate (%)"
        keypad="decimal"
        hint="0 if there is none."
      />
    </>
  );
}

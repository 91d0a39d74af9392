import type { ReactElement } from 'react';

import { BrandPage } from '@/components/layout';
import { ActionButton, FormEntry, FormFailure } from '@/components/ui';

import { useNewHostForm } from '../hooks/useNewHost';

export function NewHostScreen(): ReactElement {
  const { control, submit, submitting } = useNewHostForm();
  return (
    <BrandPage tagline="This server is new. Every device gets these details.">
      <FormEntry control={control} name="name" label="Company name" hint="Printed on every invoice." />
      <FormEntry control={control} name="taxRate" label="Sales tax rate (%)" keypad="decimal" />
      <FormFailure control={control} />
      <ActionButton label="Start selling" onPress={submit} busy={submitting} />
    </BrandPage>
  );
}

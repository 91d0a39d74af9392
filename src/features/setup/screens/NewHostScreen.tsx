import type { ReactElement } from 'react';

import { BrandPage } from '@/components/layout';
import { ActionButton, FormFailure } from '@/components/ui';
import { useSignOut } from '@/features/auth/hooks/useSignOut';

import { CompanyFields } from '../components/CompanyFields';
import { useNewHostForm } from '../hooks/useNewHost';

export function NewHostScreen(): ReactElement {
  const { control, submit, submitting } = useNewHostForm();
  const signOut = useSignOut();
  return (
    <BrandPage tagline="This server is new. Every device gets these details.">
      <CompanyFields control={control} />
      <FormFailure control={control} />
      <ActionButton label="Start selling" onPress={submit} busy={submitting} />
      <ActionButton label="Sign out" variant="plain" onPress={signOut.run} />
    </BrandPage>
  );
}

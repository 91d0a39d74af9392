import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { ActionButton, FormEntry, FormFailure } from '@/components/ui';
import type { DeviceRow } from '@/services/database/tables';

import { useSignInForm } from '../hooks/useSignInForm';

interface SignInFormProps {
  /** Null at first-run setup. */
  device: DeviceRow | null;
  onSignedIn?: () => void;
}

export function SignInForm({ device, onSignedIn }: SignInFormProps): ReactElement {
  const { control, submit, submitting } = useSignInForm(device, onSignedIn);
  const unencrypted = /^\s*http:/i.test(useWatch({ control, name: 'hostUrl' }));
  return (
    <>
      <FormEntry
        control={control}
        name="hostUrl"
        label="Host URL"
        keypad="url"
        hint={unencrypted ? 'This link is not encrypted.' : null}
      />
      <FormEntry
        control={control}
        name="licenseKey"
        label="License key"
        keypad="code"
        hint={device?.licenseValidUntil && `Valid through ${device.licenseValidUntil}`}
      />
      <FormEntry control={control} name="email" label="E-mail" keypad="email" />
      <FormEntry control={control} name="password" label="Password" keypad="password" onSubmitEditing={submit} />
      <FormFailure control={control} />
      <ActionButton label="Sign in" onPress={submit} busy={submitting} />
    </>
  );
}

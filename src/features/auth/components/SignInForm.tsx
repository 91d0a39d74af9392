import { type ReactElement, type ReactNode, useState } from 'react';

import { ActionButton, FormEntry, FormFailure } from '@/components/ui';
import type { DeviceRow } from '@/services/database/tables';

import { useSignInForm } from '../hooks/useSignInForm';
import { AddressEntry } from './AddressEntry';

interface SignInFormProps {
  /** Null when joining a host. Otherwise its address and key are remembered, and out of the way. */
  device: DeviceRow | null;
  submitLabel?: string;
  onSignedIn?: () => void;
  /** Another way on, shown under the submit button. */
  children?: ReactNode;
}

export function SignInForm({ device, submitLabel = 'Sign in', onSignedIn, children }: SignInFormProps): ReactElement {
  const { control, formState, setFocus, submit, submitting } = useSignInForm(device, onSignedIn);
  const [hostShown, setHostShown] = useState(device === null);
  const [passwordShown, setPasswordShown] = useState(false);
  if (!hostShown && (formState.errors.hostUrl || formState.errors.licenseKey)) setHostShown(true);
  return (
    <>
      {hostShown && (
        <>
          <AddressEntry control={control} name="hostUrl" label="Host URL" placeholder="https://sales.example.com" />
          <FormEntry control={control} name="licenseKey" label="License key" keypad="code" />
        </>
      )}
      <FormEntry
        control={control}
        name="email"
        label="E-mail"
        keypad="email"
        autoComplete="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormEntry
        control={control}
        name="password"
        label="Password"
        keypad="password"
        autoComplete="current-password"
        secureTextEntry={!passwordShown}
        returnKeyType="go"
        onSubmitEditing={submit}
        trailing={
          <ActionButton
            label={passwordShown ? 'Hide password' : 'Show password'}
            icon={passwordShown ? 'eye-off-outline' : 'eye-outline'}
            iconOnly
            variant="plain"
            onPress={() => setPasswordShown(!passwordShown)}
          />
        }
      />
      <FormFailure control={control} />
      <ActionButton label={submitLabel} onPress={submit} busy={submitting} />
      {children}
      {!hostShown && (
        <ActionButton
          label="Change host or license key"
          variant="plain"
          size="compact"
          onPress={() => setHostShown(true)}
        />
      )}
    </>
  );
}

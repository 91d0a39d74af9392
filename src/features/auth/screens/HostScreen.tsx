import type { ReactElement } from 'react';

import { Page } from '@/components/layout';
import { ActionButton, FormEntry, FormFailure, Loaded } from '@/components/ui';
import { useToday } from '@/hooks/useToday';
import type { ScreenProps } from '@/navigation/types';
import type { DeviceRow } from '@/services/database/tables';

import { AddressEntry } from '../components/AddressEntry';
import { licenseStanding } from '../components/licenseStanding';
import { useHostForm, useHostSettings } from '../hooks/useHostSettings';

function HostForm({ device, onSaved }: { device: DeviceRow; onSaved: () => void }): ReactElement {
  const { control, submit, submitting } = useHostForm(device, onSaved);
  const license = licenseStanding(device.licenseValidUntil, useToday());
  return (
    <Page footer={<ActionButton label="Save" onPress={submit} busy={submitting} />}>
      <FormFailure control={control} />
      <AddressEntry control={control} name="hostUrl" label="Host URL" placeholder="https://sales.example.com" />
      <FormEntry control={control} name="licenseKey" label="License key" keypad="code" hint={license.text} />
      <AddressEntry
        control={control}
        name="cableUrl"
        label="Cable address (optional)"
        placeholder="http://192.168.42.10:8080"
        hint="The same host over USB tethering or an Ethernet cradle. It is tried when the host URL does not answer."
      />
    </Page>
  );
}

export function HostScreen({ navigation }: ScreenProps<'SyncHost'>): ReactElement {
  return (
    <Loaded from={useHostSettings()}>{(device) => <HostForm device={device} onSaved={navigation.goBack} />}</Loaded>
  );
}

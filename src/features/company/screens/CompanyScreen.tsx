import type { ReactElement } from 'react';

import { Section } from '@/components/layout';
import { FormEntry, FormPick, Loaded, Panel, type PickOption, Typography } from '@/components/ui';
import { RecordPage } from '@/features/records/components/RecordPage';
import { useFieldLocks } from '@/features/records/hooks/useFieldLocks';
import { useDevice } from '@/hooks/useDevice';

import type { CompanySettings } from '../data/company';
import { useCompanyForm, useCompanySettings } from '../hooks/useCompanyForm';

function lockOptions(on: string, off: string): PickOption[] {
  return [
    { value: '', label: 'Each driver chooses' },
    { value: 'true', label: on },
    { value: 'false', label: off },
  ];
}

function CompanyFields({ settings }: { settings: CompanySettings }): ReactElement {
  const form = useCompanyForm(settings);
  const { mode } = useDevice();
  const { readOnly, hint: lock } = useFieldLocks('company', settings.company)('name');
  const bound = { control: form.control, readOnly };
  return (
    <RecordPage noun="company" form={form} lock={lock}>
      <Panel>
        <FormEntry {...bound} name="name" label="Company name" hint="These details head every invoice." />
        <FormEntry {...bound} name="address" label="Address" multiline />
        <FormEntry {...bound} name="phone" label="Phone" keypad="phone" />
        <FormEntry {...bound} name="email" label="E-mail" keypad="email" />
        <FormEntry {...bound} name="taxRate" label="Sales tax rate (%)" keypad="decimal" />
      </Panel>
      {mode === 'synced' ? (
        <Section title="Drivers’ preferences">
          <Panel>
            <FormPick
              {...bound}
              name="lockedPriceOverride"
              label="Price override"
              options={lockOptions('Always allowed', 'Never allowed')}
            />
            <FormPick
              {...bound}
              name="lockedRequireSignature"
              label="Signature"
              options={lockOptions('Always required', 'Never required')}
            />
          </Panel>
        </Section>
      ) : (
        <Section title="Document numbers">
          <Panel>
            <Typography variant="caption">
              Numbers start with {settings.prefix}. They can be raised, never lowered.
            </Typography>
            <FormEntry {...bound} name="nextInvoiceNo" label="Next invoice" keypad="digits" />
            <FormEntry {...bound} name="nextOrderNo" label="Next order" keypad="digits" />
            <FormEntry {...bound} name="nextReturnNo" label="Next return" keypad="digits" />
          </Panel>
        </Section>
      )}
    </RecordPage>
  );
}

export function CompanyScreen(): ReactElement {
  return <Loaded from={useCompanySettings()}>{(settings) => <CompanyFields settings={settings} />}</Loaded>;
}

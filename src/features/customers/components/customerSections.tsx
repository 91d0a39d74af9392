import { formatCents, levelLabelOf } from '@route-sales/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Row, Section } from '@/components/layout';
import { FigureRow, FormEntry, FormPick, FormSwitch, Panel, PickField, type PickOption } from '@/components/ui';
import type { FieldLocks } from '@/features/records/hooks/useFieldLocks';

import type { CustomerFormData } from '../data/customerForm';
import type { CustomerForm } from '../hooks/useCustomerForm';
import { TermsFields } from './TermsFields';

interface SectionProps extends CustomerFormData {
  form: CustomerForm;
  lock: FieldLocks<'customers'>;
}

/** An inactive route or level is offered only to a customer who is already on it. */
function optionsOf<Choice extends { id: string; name: string; active: boolean }>(
  choices: readonly Choice[],
  currentId: string | null | undefined,
  none: string,
  labelOf = (choice: Choice): string => choice.name,
): PickOption[] {
  const offered = choices.filter(({ id, active }) => active || id === currentId);
  return [
    { value: '', label: none },
    ...offered.map((choice) => ({
      value: choice.id,
      label: choice.active ? labelOf(choice) : `${choice.name} (inactive)`,
    })),
  ];
}

export function ContactSection({ form: { control }, lock }: SectionProps): ReactElement {
  return (
    <Panel>
      <FormEntry control={control} name="name" label="Name" autoCapitalize="words" {...lock('name')} />
      <FormEntry
        control={control}
        name="address"
        label="Address"
        multiline
        autoCapitalize="words"
        {...lock('address')}
      />
      <FormEntry control={control} name="phone" label="Phone" keypad="phone" {...lock('phone')} />
      <FormEntry control={control} name="email" label="E-mail" keypad="email" {...lock('email')} />
      <FormEntry control={control} name="code" label="Customer code" keypad="code" {...lock('code')} />
    </Panel>
  );
}

export function RouteSection({ form, lock, customer, routes }: SectionProps): ReactElement {
  const { control, formState, setValue } = form;
  const routeId = useWatch({ control, name: 'routeId' });
  const opened = formState.defaultValues;
  function chooseRoute(chosen: string): void {
    setValue('routeId', chosen, { shouldDirty: true });
    // A stop number means nothing on another route.
    setValue('stopOrder', chosen === opened?.routeId ? (opened.stopOrder ?? '') : '', { shouldDirty: true });
  }
  return (
    <Section title="Route and map">
      <Panel>
        <PickField
          label="Route"
          options={optionsOf(routes, opened?.routeId, 'No route')}
          value={routeId}
          onChange={chooseRoute}
          error={formState.errors.routeId?.message}
          {...lock('routeId', routes.length === 0 && !customer ? 'Routes are added in Settings.' : undefined)}
        />
        {routeId !== '' && (
          <FormEntry
            control={control}
            name="stopOrder"
            label="Stop order"
            keypad="digits"
            placeholder="Last stop"
            {...lock('stopOrder')}
          />
        )}
        <Row alignTop>
          <FormEntry grow control={control} name="lat" label="Latitude" keypad="signed" {...lock('lat')} />
          <FormEntry grow control={control} name="lng" label="Longitude" keypad="signed" {...lock('lng')} />
        </Row>
      </Panel>
    </Section>
  );
}

export function AccountSection({ form, lock, customer, levels }: SectionProps): ReactElement {
  const { control } = form;
  const taxable = useWatch({ control, name: 'taxable' });
  return (
    <Section title="Prices and account">
      <Panel>
        <FormPick
          control={control}
          name="priceLevelId"
          label="Price level"
          options={optionsOf(levels, form.formState.defaultValues?.priceLevelId, 'Base prices', levelLabelOf)}
          {...lock('priceLevelId')}
        />
        <TermsFields form={form} {...lock('terms')} />
        <FormEntry
          control={control}
          name="creditLimitCents"
          label="Credit limit"
          keypad="decimal"
          placeholder="No limit"
          {...lock('creditLimitCents')}
        />
        {customer ? (
          <FigureRow label="Balance" value={formatCents(customer.balanceCents)} />
        ) : (
          <FormEntry
            control={control}
            name="openingBalanceCents"
            label="Opening balance"
            keypad="signed"
            placeholder="0.00"
            hint="What they owe today, or a minus for credit. Sales and payments move it from then on."
          />
        )}
        <FormSwitch control={control} name="taxable" label="Taxable" {...lock('taxable')} />
        {(taxable || form.formState.errors.taxRates) && (
          <FormEntry
            control={control}
            name="taxRates"
            label="Own tax rate (%)"
            keypad="decimal"
            placeholder="The company’s rate"
            {...lock('taxRates')}
          />
        )}
      </Panel>
    </Section>
  );
}

import type { ReactElement } from 'react';

import { FormSwitch, Loaded, Panel } from '@/components/ui';
import { RecordGone, RecordPage } from '@/features/records/components/RecordPage';
import { useFieldLocks } from '@/features/records/hooks/useFieldLocks';
import { useDevice } from '@/hooks/useDevice';
import type { ScreenProps } from '@/navigation/types';

import { AccountSection, ContactSection, RouteSection } from '../components/customerSections';
import type { CustomerFormData } from '../data/customerForm';
import { useCustomerForm, useCustomerFormData } from '../hooks/useCustomerForm';

function CustomerFields({ data, routeId }: { data: CustomerFormData; routeId?: string }): ReactElement {
  const { customer, routes } = data;
  const { user } = useDevice();
  const startingRoute = routes.find(({ id }) => id === (routeId ?? user?.routeId));
  const form = useCustomerForm(customer, startingRoute?.id ?? null);
  const lock = useFieldLocks('customers', customer);
  const section = { ...data, form, lock };
  return (
    <RecordPage noun="customer" form={form} deletable={customer !== null && !lock('active').readOnly}>
      <ContactSection {...section} />
      <RouteSection {...section} />
      <AccountSection {...section} />
      {customer && (
        <Panel>
          <FormSwitch
            control={form.control}
            name="active"
            label="Active"
            {...lock('active', 'An inactive customer keeps its history and leaves the route.')}
          />
        </Panel>
      )}
    </RecordPage>
  );
}

export function CustomerEditScreen({ route: { params } }: ScreenProps<'CustomerEdit'>): ReactElement {
  return (
    <Loaded from={useCustomerFormData(params?.customerId)}>
      {(data) =>
        params?.customerId && !data.customer ? (
          <RecordGone noun="customer" />
        ) : (
          <CustomerFields data={data} routeId={params?.routeId} />
        )
      }
    </Loaded>
  );
}

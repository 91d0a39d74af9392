import { formatCents } from '@route-sales/core';
import type { ReactElement, ReactNode } from 'react';

import { EntryRow, StatusTag } from '@/components/ui';

import type { ListedCustomer } from '../data/searchCustomers';

interface CustomerRowProps {
  customer: ListedCustomer;
  /** A button in place of the balance, for a row without `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  onPressIn?: () => void;
}

export function oneLineAddress(address: string): string {
  return address.replace(/,?\s*\n\s*/g, ', ');
}

function tagOf({ active, balanceCents }: ListedCustomer): ReactNode {
  if (!active) return <StatusTag label="Inactive" />;
  if (balanceCents === 0) return null;
  return balanceCents > 0 ? <StatusTag label="Owes" tone="warning" /> : <StatusTag label="Credit" tone="info" />;
}

export function CustomerRow({ customer, trailing, ...link }: CustomerRowProps): ReactElement {
  const { name, address, routeName, stopOrder, balanceCents } = customer;
  const stop = routeName && stopOrder > 0 ? `${routeName} · Stop ${stopOrder}` : routeName;
  return (
    <EntryRow
      title={name}
      subtitle={[oneLineAddress(address), stop].filter(Boolean).join('\n')}
      value={trailing || balanceCents === 0 ? null : formatCents(balanceCents)}
      status={!trailing && tagOf(customer)}
      trailing={trailing}
      {...link}
    />
  );
}

import { type Payment, changeCents, formatCents, paymentTitle, shareOf, wholeCentsOf } from '@route-sales/core';
import { format } from 'date-fns';
import type { ReactElement } from 'react';

import { EntryRow, StatusTag, type StatusTagProps } from '@/components/ui';

const STATUS_TAGS: Record<Payment['status'], StatusTagProps | null> = {
  approved: null,
  pending: { label: 'Pending', tone: 'warning' },
  declined: { label: 'Declined', tone: 'danger' },
  voided: { label: 'Void', tone: 'neutral' },
};

interface PaymentRowProps {
  payment: Payment;
  /** Shows only the part of the payment that went to this document. */
  documentId?: string;
  onPress?: () => void;
  variant?: 'card' | 'grouped';
}

export function PaymentRow({ payment, documentId, onPress, variant }: PaymentRowProps): ReactElement {
  const wholeCents = wholeCentsOf(payment);
  const cents = documentId ? shareOf(payment, documentId) : wholeCents;
  const tag = STATUS_TAGS[payment.status];
  const details = [
    format(payment.createdAt, 'MMM d, h:mm a'),
    changeCents(payment) > 0 && `change ${formatCents(changeCents(payment))}`,
    payment.cardRef && `approval ${payment.cardRef}`,
    Math.abs(cents) !== Math.abs(wholeCents) && `part of ${formatCents(wholeCents)}`,
  ];
  return (
    <EntryRow
      title={paymentTitle(payment)}
      subtitle={details.filter(Boolean).join(' · ')}
      value={formatCents(cents)}
      status={tag && <StatusTag {...tag} />}
      onPress={payment.status === 'approved' ? onPress : undefined}
      variant={variant}
    />
  );
}

import { formatCents } from '@route-sales/core';
import type { ReactElement } from 'react';

import { ActionButton, Notice } from '@/components/ui';
import { type Action, useAction } from '@/hooks/useAction';

import type { StoredPayment } from '../data/paymentRecords';
import type { PendingCard } from '../data/pendingCards';
import { useCards, usePendingCards } from '../hooks/useCards';
import { TerminalSheet } from './TerminalSheet';

export function PendingCardNotice({
  card,
  check,
}: {
  card: PendingCard;
  check: Action<[StoredPayment]>;
}): ReactElement {
  return (
    <Notice
      tone="warning"
      title="Card payment pending"
      message={`${formatCents(card.amountCents)} from ${card.customerName} has no answer yet. Check it before charging again.`}
    >
      <ActionButton label="Check card payment" variant="secondary" busy={check.busy} onPress={() => check.run(card)} />
    </Notice>
  );
}

/** The card payments that wait for an outcome, each with the way to resolve it. */
export function PendingCards({ customerId }: { customerId?: string }): ReactElement {
  const { data = [] } = usePendingCards();
  const cards = useCards();
  const check = useAction('Could not check the card', cards.check);
  return (
    <>
      {data
        .filter((card) => !customerId || card.customerId === customerId)
        .map((card) => (
          <PendingCardNotice key={card.id} {...{ card, check }} />
        ))}
      {cards.prompt && <TerminalSheet {...cards.prompt} />}
    </>
  );
}

import { changeCents, documentTitle, formatCents, paymentTitle } from '@route-sales/core';
import { useEffect, useState } from 'react';

import { useEnsureDay } from '@/features/route/hooks/useEnsureDay';
import { type Action, useAction } from '@/hooks/useAction';
import { useDataContext } from '@/hooks/useDataContext';
import { type Loadable, useStored } from '@/hooks/useStored';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { showToast } from '@/store/feedback';

import type { StoredPayment } from '../data/paymentRecords';
import { type PaymentTarget, type Position, getPosition } from '../data/position';
import { type Tender, takePayment } from '../data/takePayment';
import { type TerminalPrompt, useCards } from './useCards';

export interface PaymentFlow {
  position: Loadable<Position>;
  /** The id that the next payment will have. It changes only once that payment is saved. */
  paymentId: string;
  take: (tender: Tender) => Promise<void>;
  checkCard: Action<[StoredPayment]>;
  /** Goes on to print or e-mail the invoice as it stands. */
  handOver: () => void;
  terminalPrompt: TerminalPrompt | null;
}

function receivedMessage(payment: StoredPayment): string {
  if (changeCents(payment) > 0) return `Give ${formatCents(changeCents(payment))} change`;
  if (payment.method === 'credit') return 'Credit applied';
  return `${paymentTitle(payment)}: ${formatCents(payment.amountCents)} saved`;
}

/** Each part of a split payment is saved as it is taken, so leaving the screen loses nothing. */
export function usePaymentFlow(target: PaymentTarget): PaymentFlow {
  const context = useDataContext();
  const navigation = useRootNavigation();
  const ensureDay = useEnsureDay();
  const cards = useCards();
  const position = useStored(getPosition, target);
  const [paymentId, setPaymentId] = useState(() => context.newId());
  const { documentId } = target;

  const unpaid = position.data?.chargeable && position.data.document ? documentTitle(position.data.document) : null;
  useEffect(
    () =>
      navigation.addListener('beforeRemove', ({ data }) => {
        if (unpaid && data.action.type !== 'REPLACE') showToast(`${unpaid} is saved and still unpaid`);
      }),
    [navigation, unpaid],
  );

  function handOver(): void {
    if (documentId) navigation.replace('Handover', { kind: 'document', id: documentId });
  }

  async function moveOnFrom(payment: StoredPayment): Promise<void> {
    const approved = payment.status === 'approved';
    const finished = approved && !(await context.database.read((db) => getPosition(db, target))).chargeable;
    const leaving = finished && navigation.isFocused();
    const hasReceipt = documentId !== null || payment.method !== 'credit';
    // The hand-over screen says this itself, and a card has its own announcement.
    if (!(leaving && hasReceipt) && payment.method !== 'card') showToast(receivedMessage(payment));
    if (!finished) setPaymentId(context.newId());
    if (!leaving) return;
    if (documentId) handOver();
    else if (hasReceipt) navigation.replace('Handover', { kind: 'payment', id: payment.id });
    else navigation.goBack();
  }

  async function take(tender: Tender): Promise<void> {
    if (!(await ensureDay())) return;
    const request = { ...target, ...tender, id: paymentId };
    if (tender.method === 'card') return moveOnFrom(await cards.charge(request, Boolean(position.data?.isSample)));
    return moveOnFrom(await takePayment(context, request));
  }

  const checkCard = useAction('Could not check the card', (pending: StoredPayment) =>
    cards.check(pending).then(moveOnFrom),
  );
  return { position, paymentId, take, checkCard, handOver, terminalPrompt: cards.prompt };
}

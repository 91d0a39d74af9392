import { useState } from 'react';

import { type Action, useAction } from '@/hooks/useAction';
import { useCommands } from '@/hooks/useDataContext';
import { useDevice } from '@/hooks/useDevice';
import { type Loadable, useStored } from '@/hooks/useStored';
import type { CardOutcome, CardReader, CardReaderKind } from '@/services/cardReader/cardReader';
import { practiceReader } from '@/services/cardReader/practiceReader';
import { type TerminalQuestion, terminalReader } from '@/services/cardReader/terminalReader';
import { showToast, tell } from '@/store/feedback';

import { chargeCard, checkCard, setCardReader } from '../data/cards';
import type { StoredPayment } from '../data/paymentRecords';
import { type PendingCard, listPendingCards } from '../data/pendingCards';
import type { PaymentRequest } from '../data/takePayment';

const COMMANDS = { chargeCard, checkCard, setCardReader };

export interface TerminalPrompt extends TerminalQuestion {
  answer: (outcome: CardOutcome) => void;
}

export interface Cards {
  charge: (request: PaymentRequest, isSample: boolean) => Promise<StoredPayment>;
  check: (payment: StoredPayment) => Promise<StoredPayment>;
  /** Set while the driver is asked what the terminal said. Show it with `TerminalSheet`. */
  prompt: TerminalPrompt | null;
}

function announce(payment: StoredPayment): StoredPayment {
  if (payment.status === 'approved') showToast('Card approved');
  if (payment.status === 'declined')
    void tell('Card declined', 'Nothing was paid. Try another card or another way to pay.');
  return payment;
}

export function useCards(): Cards {
  const { cardReader } = useDevice();
  const commands = useCommands(COMMANDS);
  const [prompt, setPrompt] = useState<TerminalPrompt | null>(null);

  function askDriver(question: TerminalQuestion): Promise<CardOutcome> {
    return new Promise<CardOutcome>((answer) => setPrompt({ ...question, answer })).finally(() => setPrompt(null));
  }
  // Asking the driver always works, so a pending payment can be resolved after its reader was changed.
  function readerFor(isSample: boolean): CardReader {
    return cardReader === 'practice' && isSample ? practiceReader : terminalReader(askDriver);
  }
  return {
    prompt,
    charge: (request, isSample) => commands.chargeCard(readerFor(isSample), request).then(announce),
    check: (payment) => commands.checkCard(readerFor(payment.isSample), payment.id).then(announce),
  };
}

export function usePendingCards(): Loadable<PendingCard[]> {
  return useStored(listPendingCards);
}

export function useChooseCardReader(): Action<[CardReaderKind | null]> {
  return useAction('Could not change the reader', useCommands(COMMANDS).setCardReader);
}

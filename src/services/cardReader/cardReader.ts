export interface CardOutcome {
  status: 'approved' | 'declined' | 'pending';
  /** The approval code. Never a card number. */
  reference: string | null;
}

export interface CardReader {
  /** True for a reader that moves no money. */
  practiceOnly: boolean;
  /** How long to wait for an answer before leaving the payment pending; null waits for the driver. */
  timeoutMs: number | null;
  charge(amountCents: number): Promise<CardOutcome>;
  /** Finds out what became of a charge that was left pending. It never charges again. */
  check(amountCents: number): Promise<CardOutcome>;
}

export const NO_ANSWER: CardOutcome = { status: 'pending', reference: null };

export const CARD_READER_LABELS = { terminal: 'Separate terminal', practice: 'Practice reader' } as const;

export type CardReaderKind = keyof typeof CARD_READER_LABELS;

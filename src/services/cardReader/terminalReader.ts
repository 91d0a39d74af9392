import type { CardOutcome, CardReader } from './cardReader';

export interface TerminalQuestion {
  step: 'charge' | 'check';
  amountCents: number;
}

/** The company's own card terminal: the driver charges on it and reports what it said. */
export function terminalReader(askDriver: (question: TerminalQuestion) => Promise<CardOutcome>): CardReader {
  return {
    practiceOnly: false,
    timeoutMs: null,
    charge: (amountCents) => askDriver({ step: 'charge', amountCents }),
    check: (amountCents) => askDriver({ step: 'check', amountCents }),
  };
}

import type { CardOutcome, CardReader } from './cardReader';

const DECLINED_CENTS = 51;
const SILENT_CENTS = 52;
const APPROVED: CardOutcome = { status: 'approved', reference: 'PRACTICE' };

export const PRACTICE_READER_HELP = `Amounts ending in .${DECLINED_CENTS} are declined, and .${SILENT_CENTS} time out.`;

/** Canned answers, chosen by the cents of the amount so that a trainee can try each outcome. */
export const practiceReader: CardReader = {
  practiceOnly: true,
  timeoutMs: 1_500,
  charge(amountCents) {
    if (amountCents % 100 === SILENT_CENTS) return new Promise(() => undefined);
    return Promise.resolve(amountCents % 100 === DECLINED_CENTS ? { status: 'declined', reference: null } : APPROVED);
  },
  check: () => Promise.resolve(APPROVED),
};

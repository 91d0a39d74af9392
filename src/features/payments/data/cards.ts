import { RuleError } from '@route-sales/core';

import { reviseActivity } from '@/features/records/data/activityRecords';
import { updateDevice } from '@/features/records/data/device';
import { type CardOutcome, type CardReader, type CardReaderKind, NO_ANSWER } from '@/services/cardReader/cardReader';
import type { DataContext } from '@/services/database/database';

import { type StoredPayment, findPayment, getPayment } from './paymentRecords';
import { type PaymentRequest, recordPayment } from './takePayment';

function requireFit(reader: CardReader, payment: StoredPayment): void {
  if (reader.practiceOnly && !payment.isSample) throw new RuleError('The practice reader cannot take a real payment');
}

/** A reader that fails or stays silent may still have charged the card, so neither counts as a decline. */
function answerOf(call: Promise<CardOutcome>, timeoutMs: number | null): Promise<CardOutcome> {
  return new Promise((resolve) => {
    const timer = timeoutMs === null ? undefined : setTimeout(() => resolve(NO_ANSWER), timeoutMs);
    void call.then(resolve, () => resolve(NO_ANSWER)).finally(() => clearTimeout(timer));
  });
}

function recordOutcome({ database }: DataContext, paymentId: string, outcome: CardOutcome): Promise<StoredPayment> {
  return database.write(async (tx) => {
    const payment = await getPayment(tx, paymentId);
    if (payment.status !== 'pending' || outcome.status === 'pending') return payment;
    await reviseActivity(tx, 'payments', payment, { status: outcome.status, cardRef: outcome.reference });
    return getPayment(tx, paymentId);
  });
}

/** The payment is on disk before the reader is called, and a repeated request never calls it again. */
export async function chargeCard(
  context: DataContext,
  reader: CardReader,
  request: Omit<PaymentRequest, 'method'>,
): Promise<StoredPayment> {
  const earlier = await context.database.write(async (tx) => {
    const found = await findPayment(tx, request.id);
    if (!found) requireFit(reader, await recordPayment(tx, context, { ...request, method: 'card' }));
    return found;
  });
  if (earlier) return earlier;
  return recordOutcome(context, request.id, await answerOf(reader.charge(request.amountCents), reader.timeoutMs));
}

export async function checkCard(context: DataContext, reader: CardReader, paymentId: string): Promise<StoredPayment> {
  const payment = await context.database.read((db) => getPayment(db, paymentId));
  if (payment.status !== 'pending') return payment;
  requireFit(reader, payment);
  return recordOutcome(context, paymentId, await answerOf(reader.check(payment.amountCents), reader.timeoutMs));
}

export function setCardReader({ database }: DataContext, cardReader: CardReaderKind | null): Promise<void> {
  return database.write((tx) => updateDevice(tx, { cardReader }));
}
